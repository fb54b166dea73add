import { Linking } from 'react-native';

export const canOpenSystemSettings = /** @type {boolean} */ (true);

/** Opens this app's page in the phone's settings, where a refused permission can be granted. */
export const openSystemSettings = () => Linking.openSettings();
