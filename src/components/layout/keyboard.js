import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

/** @import { ReactNode, Ref } from 'react' */
/** @import { ScrollView, ScrollViewProps, ViewProps } from 'react-native' */

/** How much of the bottom of the screen the keyboard covers just now. */
export const keyboardHeight = () =>
  KeyboardController.isVisible() ? KeyboardController.state().height : 0;

/** @param {{ children: ReactNode }} props */
export function KeyboardRoot({ children }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/**
 * Scrolls the focused field clear of the keyboard, and of `clearance` points above it.
 * @param {ScrollViewProps & { clearance: number, ref: Ref<ScrollView> }} props
 */
export function KeyboardScrollView({ clearance, ref, ...rest }) {
  return (
    <KeyboardAwareScrollView
      ref={
        /** @type {Ref<import('react-native-keyboard-controller').KeyboardAwareScrollViewRef>} */ (
          ref
        )
      }
      bottomOffset={clearance}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

/**
 * Stays just above the keyboard. `inset` is its own bottom padding, which the keyboard may cover.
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
