import { Linking, Platform } from 'react-native';
import { updateStrings } from '../../common/strings/update';

/** @import { PublicConfig } from '../../common/rules' */

/**
 * How this device gets the latest version, if the server has said where from.
 * @param {PublicConfig['storeLinks'] | undefined} storeLinks
 * @returns {{ label: string, onPress: () => unknown } | undefined}
 */
export function updateAction(storeLinks) {
  const store = Platform.OS === 'ios' ? 'appStore' : 'playStore';
  const url = storeLinks?.[store];
  return url
    ? { label: updateStrings.actions[store], onPress: () => Linking.openURL(url) }
    : undefined;
}
