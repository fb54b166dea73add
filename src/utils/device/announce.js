import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader say this, after whatever it is saying now.
 * @param {string} message
 */
export function announce(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
