// Replaces what is native and keeps the rest. Where a library's JavaScript can run under Node it
// does, on top of a fake native module; otherwise the fake stands in for the library.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { NativeModules } from 'react-native';
import { blobModules } from './fakes/blobs';
import { netInfoModule, networkingModule, webSocketModule } from './fakes/network';
import { geolocationModule } from './fakes/geolocation';
import { imagePickerModule } from './fakes/gallery';
import { permissionsModule } from './fakes/permissions';
import { appleAuthModule, googleSignInModule, settingsModule } from './fakes/signIn';
import { keychainModule } from './fakes/storage';
import { systemModules } from './fakes/system';

Object.assign(NativeModules, systemModules, blobModules, {
  Networking: networkingModule,
  PermissionsAndroid: permissionsModule,
  RNAppleAuthModule: appleAuthModule,
  RNCGeolocation: geolocationModule,
  RNCImageCropPicker: imagePickerModule,
  RNCNetInfo: netInfoModule,
  RNGoogleSignin: googleSignInModule,
  RNKeychainManager: keychainModule,
  SettingsManager: settingsModule,
  WebSocketModule: webSocketModule,
});

// The globals that React Native sets at launch. `fetch` stays Node's, for the tests' own use.
Object.assign(globalThis, {
  AbortController: require('abort-controller/dist/abort-controller').AbortController,
  Blob: require('react-native/Libraries/Blob/Blob').default,
  FileReader: require('react-native/Libraries/Blob/FileReader').default,
  FormData: require('react-native/Libraries/Network/FormData').default,
  WebSocket: require('react-native/Libraries/WebSocket/WebSocket').default,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
});
// The preset's clock is a mock that remembers each of its millions of calls.
globalThis.performance.now = () => Date.now();
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./fakes/system').AppState,
}));
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fakes/storage').asyncStorageLibrary,
);
jest.mock('@react-native-firebase/app', () => require('./fakes/firebase').appLibrary);
jest.mock(
  '@react-native-firebase/crashlytics',
  () => require('./fakes/firebase').crashlyticsLibrary,
);
jest.mock('@react-native-firebase/messaging', () => require('./fakes/firebase').messagingLibrary);
jest.mock('@react-native-community/datetimepicker', () => require('./fakes/datePicker').Inline);
jest.mock('react-native-modal-datetime-picker', () => require('./fakes/datePicker').Modal);
jest.mock('react-native-nitro-modules', () => require('./fakes/appStore').nitroLibrary);
jest.mock('react-native-share', () => require('./fakes/shareSheet').shareLibrary);
jest.mock('react-native-video', () => require('./fakes/video').videoLibrary);
jest.mock('react-native-vision-camera', () => require('./fakes/camera').cameraLibrary);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Node already has `crypto.getRandomValues`.
jest.mock('react-native-get-random-values', () => ({}));
