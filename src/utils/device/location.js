import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { coarseFix } from './locationFix';

/**
 * Asks for permission if need be and takes one coarse fix.
 * @returns {Promise<import('./types').LocationResult>}
 */
export async function locate() {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) {
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    const answer = await PermissionsAndroid.request(PERMISSIONS.ACCESS_COARSE_LOCATION);
    if (answer !== RESULTS.GRANTED) return { status: 'denied' };
  }
  Geolocation.setRNConfiguration({
    // The library's own request on Android asks for the precise location too.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return coarseFix(Geolocation);
}
