import { Platform } from 'react-native';

/** The server that phone builds talk to, such as `https://dating.example.com`. */
const SERVER_ADDRESS = /** @type {string} */ ('');

// The Android emulator reaches the computer that runs it at this address.
const DEBUG_ADDRESS = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:4000`;

if (!__DEV__ && !SERVER_ADDRESS.startsWith('https://')) {
  throw new Error('A release build needs an https:// SERVER_ADDRESS in src/common/config.js.');
}

export const SERVER_URL = (SERVER_ADDRESS || DEBUG_ADDRESS).replace(/\/+$/, '');

/** The key that a demo started with `--host` prints. Only a real phone in debug needs it. */
export const DEMO_KEY = /** @type {string | null} */ (null);
