import { controls, nativeError } from './support';

/** `items` maps a service to its `{ username, password }`. Set `undecryptable` for a lost key. */
export const keychain = controls(() => ({ items: new Map(), undecryptable: false }));

const inKeychain =
  (action) =>
  async (options, ...rest) =>
    action(options?.service ?? 'default', ...rest);

export const keychainModule = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: inKeychain((service, username, password) => {
    keychain.items.set(service, { service, username, password });
    keychain.undecryptable = false;
    return { service, storage: 'keychain' };
  }),
  getGenericPasswordForOptions: inKeychain((service) => {
    if (keychain.undecryptable) throw nativeError('E_STORAGE_ACCESS_ERROR');
    return keychain.items.get(service) ?? false;
  }),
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
