import { createMigrate, persistReducer } from 'redux-persist';
import { SAVED, rootReducer } from './reducer';
import { rowStorage } from './storage/rowStorage';

/** @import { AsyncStorage } from '@react-native-async-storage/async-storage' */
/** @import { MigrationManifest } from 'redux-persist' */

/** Raise this when a saved slice changes shape, and add the step that leads to it below. */
const VERSION = 1;

/** @type {MigrationManifest} */
const MIGRATIONS = {};

/** @param {AsyncStorage} storage */
export function persistedReducer(storage) {
  return persistReducer(
    {
      key: 'gift-dating',
      version: VERSION,
      storage: rowStorage(storage),
      // The storage makes its own JSON. The library's types lack the second option.
      ...{ serialize: false, deserialize: false },
      whitelist: SAVED,
      migrate: createMigrate(MIGRATIONS),
      // Giving up on a slow disk would start the app empty and then overwrite what was saved.
      timeout: 0,
    },
    rootReducer,
  );
}
