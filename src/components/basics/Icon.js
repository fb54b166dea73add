import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '../../common/theme';

/** @typedef {import('react').ComponentProps<typeof Ionicons>['name']} IconName */

/**
 * A picture beside a label, which screen readers skip.
 * @param {{ name: IconName, size?: number, color?: import('../../common/theme').ColorName }} props
 */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
