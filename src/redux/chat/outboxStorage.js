/** @import { AsyncStorage } from '@react-native-async-storage/async-storage' */
/** @import { Storage } from 'redux-persist' */
/** @import { Unsent } from './outbox' */

const PREFIX = 'outbox/';

/** @param {{ session?: string }} saved as redux-persist writes it: each slice is JSON of its own */
const prefixOf = ({ session = '{}' }) => `${PREFIX}${JSON.parse(session).userId}/`;

/**
 * A browser's tabs share one storage, and each writes its whole state over the others'. This gives
 * every unsent message a key of its own, which only a tab that knows the message will remove.
 * @param {AsyncStorage} storage
 * @returns {Storage}
 */
export function withOutboxApart(storage) {
  /** @type {Map<string, string | null>} what this tab has read or written, by key */
  let known = new Map();
  /** @type {string | undefined} */
  let ownPrefix;

  /** @param {string} prefix */
  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();

  return {
    async getItem(/** @type {string} */ key) {
      const json = await storage.getItem(key);
      if (!json) return null;
      const saved = JSON.parse(json);
      ownPrefix = prefixOf(saved);
      // Client ids grow with time, so the order of the keys is the order of writing.
      const keys = await keysUnder(ownPrefix);
      const values = await storage.getMany(keys);
      known = new Map(Object.entries(values));
      const outbox = `[${keys.flatMap((name) => values[name] ?? []).join()}]`;
      return JSON.stringify({ ...saved, outbox });
    },

    async setItem(/** @type {string} */ key, /** @type {string} */ json) {
      const { outbox = '[]', ...saved } = JSON.parse(json);
      const [before, prefix] = [ownPrefix, prefixOf(saved)];
      ownPrefix = prefix;
      const held = new Map(
        JSON.parse(outbox).map((/** @type {Unsent} */ unsent) => [
          prefix + unsent.clientId,
          JSON.stringify(unsent),
        ]),
      );
      const changed = [...held].filter(([name, value]) => known.get(name) !== value);
      const gone = [...known.keys()].filter((name) => !held.has(name));

      await Promise.all([
        storage.setMany({ ...Object.fromEntries(changed), [key]: JSON.stringify(saved) }),
        gone.length > 0 && storage.removeMany(gone),
      ]);
      known = held;
      // Signing out leaves nothing of the account behind, whichever tab wrote it.
      if (before && before !== prefix) await storage.removeMany(await keysUnder(before));
    },

    removeItem: (/** @type {string} */ key) => storage.removeItem(key),
  };
}
