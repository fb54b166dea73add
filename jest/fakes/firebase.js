import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { ask, isGranted, permissions } from './permissions';
import { controls, subscribe } from './support';
import { system } from './system';

const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };
const newToken = () => `fcm-${randomUUID()}`;

/** Set `configured` to false for a build without Firebase's files. */
export const firebase = controls(() => ({ configured: true }));

export const crashlytics = controls(() => ({ started: false, userId: '', errors: [] }));

export const messaging = controls(
  () => ({
    token: null,
    launchedBy: null,
    backgroundHandler: null,
    tapListeners: new Set(),
    tokenListeners: new Set(),
  }),
  {
    /** The member taps a notification while the app is in the background. */
    tap(data) {
      // As RNFBMessaging+UNUserNotificationCenter.m does, until `getInitialNotification` takes it.
      if (Platform.OS === 'ios') messaging.launchedBy = { data };
      messaging.tapListeners.forEach((listener) => listener({ data }));
    },
    /** The member taps a notification while the app is closed. Call it before mounting the app. */
    launchFrom(data) {
      messaging.launchedBy = { data };
    },
    rotateToken() {
      messaging.token = newToken();
      messaging.tokenListeners.forEach((listener) => listener(messaging.token));
    },
  },
);

function instance() {
  if (!firebase.configured) throw new Error("No Firebase App '[DEFAULT]' has been created.");
  return {};
}

export const appLibrary = { getApps: () => (firebase.configured ? [{ name: '[DEFAULT]' }] : []) };

export const crashlyticsLibrary = {
  getCrashlytics() {
    const created = instance();
    crashlytics.started = true;
    return created;
  },
  async setUserId(_instance, userId) {
    if (typeof userId !== 'string') throw new Error('The supplied userId must be a string value.');
    crashlytics.userId = userId;
  },
  recordError(_instance, error) {
    if (error instanceof Error) crashlytics.errors.push(error);
  },
};

async function hasPermission() {
  const allowedByDefault = Platform.OS === 'android' && system.androidVersion < 33;
  const allowed = permissions.status.notifications ? isGranted('notifications') : allowedByDefault;
  if (allowed) return AuthorizationStatus.AUTHORIZED;
  const unasked = Platform.OS === 'ios' && !permissions.status.notifications;
  return unasked ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED;
}

export const messagingLibrary = {
  AuthorizationStatus,
  getMessaging: instance,
  hasPermission,
  async requestPermission() {
    // On Android the library says yes without asking anyone.
    if (Platform.OS === 'android') return AuthorizationStatus.AUTHORIZED;
    ask('notifications');
    return hasPermission();
  },
  setBackgroundMessageHandler: (_instance, handler) => void (messaging.backgroundHandler = handler),
  getToken: async () => (messaging.token ??= newToken()),
  async deleteToken() {
    messaging.token = null;
  },
  onTokenRefresh: (_instance, listener) => subscribe(messaging.tokenListeners, listener),
  onNotificationOpenedApp: (_instance, listener) => subscribe(messaging.tapListeners, listener),
  async getInitialNotification() {
    const { launchedBy } = messaging;
    messaging.launchedBy = null;
    return launchedBy;
  },
};
