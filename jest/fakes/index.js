// The controls of the fake phone. Each has a `reset`, which runs before every test.
export { appStore } from './appStore';
export { camera } from './camera';
export { datePicker } from './datePicker';
export { crashlytics, firebase, messaging } from './firebase';
export { gallery } from './gallery';
export { geolocation } from './geolocation';
export { network } from './network';
export { permissions } from './permissions';
export { shareSheet } from './shareSheet';
export { appleAccount, googleAccount } from './signIn';
export { asyncStorage, keychain } from './storage';
export { system } from './system';
export { videoPlayers } from './video';
