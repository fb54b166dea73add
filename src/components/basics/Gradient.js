import LinearGradient from 'react-native-linear-gradient';

/**
 * Colours that blend from top to bottom. `locations` places each of them, from 0 to 1.
 * @param {import('react-native').ViewProps & { colors: string[], locations?: number[] }} props
 */
export function Gradient(props) {
  return <LinearGradient {...props} />;
}
