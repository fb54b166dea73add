import { size } from '../common/theme';

/**
 * The library's browser slider has no keyboard or screen reader support; the browser's own has both.
 * @type {typeof import('./SliderTrack').SliderTrack}
 */
export const SliderTrack = ({ label, valueText, onChange, ...range }) => (
  <input
    type="range"
    aria-label={label}
    aria-valuetext={valueText}
    {...range}
    onChange={(event) => onChange(event.target.valueAsNumber)}
    style={{ height: size.touch, margin: 0, cursor: 'pointer' }}
  />
);
