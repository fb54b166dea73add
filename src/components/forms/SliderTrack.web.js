import { size, useTheme } from '../../common/theme';

/**
 * The library's browser slider has no keyboard or screen reader support; the browser's own has both.
 * @type {typeof import('./SliderTrack').SliderTrack}
 */
export const SliderTrack = ({ label, valueText, onChange, ...range }) => {
  const { colors } = useTheme();
  const filled = `${(100 * (range.value - range.min)) / (range.max - range.min)}%`;
  const track = `linear-gradient(to right, ${colors.accent} ${filled}, ${colors.border} ${filled})`;
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: size.touch, background: `${track} center / 100% 4px no-repeat` }}
    />
  );
};
