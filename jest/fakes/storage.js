import { controls } from './support';

/** `items` maps a service to its `{ username, password }`. Set `failure` to make calls reject. */
export const keychain = controls(() => ({ items: new Map(), failure: null }));

function inKeychain(action) {
  return async (options, ...rest) => {
    if (keychain.failure) throw keychain.failure;
    return action(options?.service ?? 'default', ...rest);
  };
}

export const keychainModule = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: inKeychain((service, username, password) => {
    keychain.items.set(service, { service, username, password });
    return { service, storage: 'keychain' };
  }),
  getGenericPasswordForOptions: inKeychain((service) => keychain.items.get(service) ?? false),
  hasGenericPasswordForOptions: inKeychain((service) => keychain.items.has(service)),
  resetGenericPasswordForOptions: inKeychain((service) => {
    keychain.items.delete(service);
    return true;
  }),
};

/** Set `failure` to make writes reject, as on a full disk. */
export const asyncStorage = controls(() => ({ databases: new Map(), failure: null }), {
  /** Everything stored, in every database, as one string to search. */
  dump: () => JSON.stringify([...asyncStorage.databases.values()].flatMap((items) => [...items])),
});

function createAsyncStorage(name) {
  const items = () => {
    if (!asyncStorage.databases.has(name)) asyncStorage.databases.set(name, new Map());
    return asyncStorage.databases.get(name);
  };
  const storage = {
    getItem: async (key) => items().get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, items().get(key) ?? null])),
    getAllKeys: async () => [...items().keys()],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      if (asyncStorage.failure) throw asyncStorage.failure;
      Object.entries(entries).forEach(([key, value]) => items().set(key, value));
    },
    removeItem: (key) => storage.removeMany([key]),
    removeMany: async (keys) => keys.forEach((key) => items().delete(key)),
    clear: async () => items().clear(),
  };
  return storage;
}

export const asyncStorageLibrary = {
  __esModule: true,
  default: createAsyncStorage('legacy'),
  createAsyncStorage,
};
