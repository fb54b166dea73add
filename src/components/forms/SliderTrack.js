import NativeSlider from '@react-native-community/slider';
import { useTheme } from '../../common/theme';

/**
 * @typedef {object} SliderProps
 * @property {string} label
 * @property {number} value a whole number
 * @property {string} valueText the value with its unit, such as "50 km"
 * @property {number} min
 * @property {number} max
 * @property {(value: number) => void} onChange
 */

/** @param {SliderProps} props */
export function SliderTrack({ label, value, valueText, min, max, onChange }) {
  const { colors, size } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.accent}
      style={{ height: size.touch }}
    />
  );
}
