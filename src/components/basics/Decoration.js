import { View } from 'react-native';
import { webProps } from '../browser/webProps';

/**
 * Something only to look at: touch, the keyboard and screen readers all pass it by.
 * @param {import('react-native').ViewProps} props
 */
export function Decoration({ style, ...rest }) {
  return (
    <View
      aria-hidden
      {...webProps({ inert: true })}
      {...rest}
      style={[{ pointerEvents: 'none' }, style]}
    />
  );
}
