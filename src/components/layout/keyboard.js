import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

/** @import { ReactNode } from 'react' */
/** @import { ScrollViewProps, ViewProps } from 'react-native' */

/** @param {{ children: ReactNode }} props */
export function KeyboardRoot({ children }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/**
 * Scrolls the focused field clear of the keyboard, and of `clearance` points above it.
 * @param {ScrollViewProps & { clearance: number }} props
 */
export function KeyboardScrollView({ clearance, ...rest }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

/**
 * Rides on top of the keyboard. `inset` is its own bottom padding, which the keyboard may cover.
 * @param {ViewProps & { inset: number }} props
 */
export function KeyboardFooter({ inset, ...rest }) {
  return <KeyboardStickyView offset={{ opened: inset }} {...rest} />;
}

/**
 * Shrinks to the room that the keyboard leaves. `inset` is as for KeyboardFooter.
 * @param {ViewProps & { inset: number }} props
 */
export function KeyboardAvoider({ inset, ...rest }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} {...rest} />;
}
