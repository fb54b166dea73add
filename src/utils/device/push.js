import {
  AuthorizationStatus,
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  hasPermission,
  onNotificationOpenedApp,
  onTokenRefresh,
  requestPermission,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import { PermissionsAndroid, Platform } from 'react-native';
import { hasFirebase } from './firebase';
import { phonePlatform } from './phonePlatform';

/** @import { PushData, PushDevice } from './types' */

const ANDROID_13 = 33;

let isLaunchRead = false;

export const pushAvailable = hasFirebase;

/** Call it at launch. Android runs a task for each notification, and the system shows them itself. */
export function startPush() {
  isLaunchRead = false;
  setBackgroundMessageHandler(getMessaging(), async () => {});
}

export async function hasPushPermission() {
  if (!pushAvailable()) return false;
  const status = await hasPermission(getMessaging());
  return status === AuthorizationStatus.AUTHORIZED || status === AuthorizationStatus.PROVISIONAL;
}

/** Shows the system's prompt, if it still will, and says whether notifications are allowed. */
export async function requestPushPermission() {
  if (!pushAvailable()) return false;
  if (Platform.OS !== 'android') {
    await requestPermission(getMessaging());
  } else if (Platform.Version >= ANDROID_13) {
    // Firebase's request answers yes on Android without asking.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return hasPushPermission();
}

/**
 * The body of `PUT /me/device`. Rejects while Firebase cannot be reached.
 * @returns {Promise<PushDevice | null>}
 */
export async function getPushDevice() {
  if (!pushAvailable()) return null;
  return { token: await getToken(getMessaging()), platform: phonePlatform };
}

/**
 * @param {(device: PushDevice) => void} listener
 * @returns {() => void} Stops listening.
 */
export function onPushDeviceChange(listener) {
  if (!pushAvailable()) return () => {};
  return onTokenRefresh(getMessaging(), (token) => listener({ token, platform: phonePlatform }));
}

/** Makes the token useless, so that nothing arrives for an account that has signed out. */
export async function deletePushToken() {
  if (pushAvailable()) await deleteToken(getMessaging());
}

/**
 * Null for a notification that leads nowhere, such as one sent from Firebase's console.
 * @param {{ data?: Record<string, unknown> } | null} message
 */
const readData = (message) =>
  typeof message?.data?.path === 'string' ? { path: message.data.path } : null;

/**
 * The notification whose tap launched the app. It is read once after `startPush`, because Firebase
 * on iOS also keeps each later tap as the initial one, and the next sign-in would replay it.
 */
export async function takeLaunchPush() {
  if (isLaunchRead || !pushAvailable()) return null;
  isLaunchRead = true;
  return readData(await getInitialNotification(getMessaging()));
}

/**
 * Taps that bring the running app to the front.
 * @param {(data: PushData) => void} listener
 * @returns {() => void} Stops listening.
 */
export function onPushTap(listener) {
  if (!pushAvailable()) return () => {};
  return onNotificationOpenedApp(getMessaging(), (message) => {
    const data = readData(message);
    if (data) listener(data);
  });
}
