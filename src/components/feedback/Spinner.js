import { ActivityIndicator } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { useTheme } from '../../common/theme';

/** @param {{ size?: 'small' | 'large', color?: import('../../common/theme').ColorName }} props */
export function Spinner({ size = 'small', color = 'accent' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={commonStrings.loading} size={size} color={colors[color]} />;
}
