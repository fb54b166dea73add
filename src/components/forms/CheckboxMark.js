import CheckBox from '@react-native-community/checkbox';
import { useTheme } from '../../common/theme';

/** @param {{ checked: boolean }} props */
export function CheckboxMark({ checked }) {
  const { colors } = useTheme();
  return (
    <CheckBox
      value={checked}
      boxType="square"
      tintColors={{ true: colors.accent, false: colors.borderStrong }}
      tintColor={colors.borderStrong}
      onTintColor={colors.accent}
      onFillColor={colors.accent}
      onCheckColor={colors.onAccent}
    />
  );
}
