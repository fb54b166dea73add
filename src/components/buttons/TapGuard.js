import { StyleSheet, View } from 'react-native';
import { recordInput } from './repeatedInput';

/** @param {import('react-native').GestureResponderEvent} event */
function takesTouch({ nativeEvent: { pageX, pageY, timestamp } }) {
  return recordInput({ x: pageX, y: pageY, at: timestamp });
}

/**
 * Takes the second half of a double tap before any button gets it, since what is under the finger
 * by then may be the next screen, card or step. A tap elsewhere, or later, is not delayed.
 * @param {{ children: import('react').ReactNode }} props
 */
export function TapGuard({ children }) {
  return (
    <View testID="tap-guard" onStartShouldSetResponderCapture={takesTouch} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
