import { Pressable, StyleSheet } from 'react-native';
import { webProps } from '../browser/webProps';

/** @import { PressableProps, StyleProp, ViewStyle } from 'react-native' */

/**
 * The base of all that can be pressed: it has a role, and shows when it is pressed or disabled.
 * @param {Omit<PressableProps, 'style' | 'onPress'> & {
 *   onPress?: () => void,
 *   ref?: import('react').Ref<import('react-native').View>,
 *   style?: StyleProp<ViewStyle>,
 * }} props
 */
export function Touchable({ role = 'button', disabled, onPress, style, ...rest }) {
  /** @param {{ key: string, preventDefault: () => void }} event */
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      // In a browser, Space presses only buttons unless it is told otherwise.
      {...(role !== 'button' && role !== 'link' && webProps({ onKeyDown: pressOnSpace }))}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
