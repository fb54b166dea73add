// A browser makes room for its keyboard by itself.
import { ScrollView, View } from 'react-native';

/** @import * as Native from './keyboard' */

/** @type {typeof Native.keyboardHeight} */
export const keyboardHeight = () => 0;

/** @type {typeof Native.KeyboardRoot} */
export const KeyboardRoot = ({ children }) => <>{children}</>;

/** @type {typeof Native.KeyboardScrollView} */
export const KeyboardScrollView = ({ clearance, ...rest }) => <ScrollView {...rest} />;

/** @type {typeof Native.KeyboardFooter} */
export const KeyboardFooter = ({ inset, ...rest }) => <View {...rest} />;

/** @type {typeof Native.KeyboardAvoider} */
export const KeyboardAvoider = KeyboardFooter;
