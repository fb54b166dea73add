import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { controls, subscribe } from './support';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const appStateListeners = new Set();

export const system = controls(
  () => {
    Linking.openSettings.mockClear();
    Linking.openURL.mockClear();
    return { appState: 'active', androidVersion: 36 };
  },
  {
    /** Moves the app to 'background', 'inactive' or 'active'. */
    setAppState(state) {
      system.appState = state;
      [...appStateListeners].forEach((listener) => listener(state));
    },
    /** Android's back button. */
    pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
  },
);

export const AppState = {
  isAvailable: true,
  get currentState() {
    return system.appState;
  },
  addEventListener: (type, listener) => ({
    remove: subscribe(type === 'change' ? appStateListeners : new Set(), listener),
  }),
};

export const systemModules = {
  DeviceEventManager: { invokeDefaultBackPressHandler() {} },
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
  PlatformConstants: {
    getConstants: () => ({
      isTesting: true,
      osVersion: '18.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      get Version() {
        return Platform.OS === 'android' ? system.androidVersion : undefined;
      },
    }),
  },
};
