import { LARGEST_ROW, fromRows, toRows } from './rows';

/** @import { AsyncStorage } from '@react-native-async-storage/async-storage' */
/** @import { Saved } from './rows' */

/** These say whose state it is. In version 1.0.0 their row held all the other slices too. */
const IN_ROOT = ['_persist', 'session'];

/** @type {(owner: string, row: string) => string} */
const keyOf = (owner, row) =>
  row.startsWith('outbox/') ? row.replace('/', `/${owner}/`) : `state/${owner}/${row}`;

/** @type {(owner: string, key: string) => string | undefined} */
function rowOf(owner, key) {
  const [area, keyOwner, ...row] = key.split('/');
  if (keyOwner !== owner) return undefined;
  return (area === 'outbox' ? [area, ...row] : row).join('/');
}

/** @param {Saved} saved */
const ownerOf = ({ session }) => String(session?.userId ?? null);

/** @type {(slices: object, convert: (slice: any) => unknown) => Saved} */
const mapSlices = (slices, convert) =>
  Object.fromEntries(Object.entries(slices).map(([name, slice]) => [name, convert(slice)]));

/**
 * Storage for redux-persist that keeps the state in many rows, and writes only those that changed.
 * A browser's tabs share it, so a tab removes only the rows that it knows, and never another tab's
 * unsent message.
 * @param {AsyncStorage} storage
 */
export function rowStorage(storage) {
  /** @type {Map<string, string | null>} what this tab has read or written, by key */
  let known = new Map();
  /** @type {string | undefined} */
  let knownOwner;
  /** @type {Map<string, { slice: unknown, rows: [string, string][] }>} */
  const laidOut = new Map();
  /** @type {Promise<unknown> | undefined} */
  let underWay;

  /** @param {string} owner */
  const keysOf = async (owner) =>
    (await storage.getAllKeys()).filter((key) => rowOf(owner, key)).sort();

  /** @type {(name: string, slice: unknown) => [string, string][]} */
  function rowsOf(name, slice) {
    const earlier = laidOut.get(name);
    if (earlier && earlier.slice === slice) return earlier.rows;
    // A row that could not be read back would take the whole state with it.
    const rows = toRows(name, slice).filter(([, json]) => json.length <= LARGEST_ROW);
    laidOut.set(name, { slice, rows });
    return rows;
  }

  /**
   * @param {string} owner
   * @param {Map<string, string>} wanted by key
   */
  async function write(owner, wanted) {
    const changed = [...wanted].filter(([key, json]) => known.get(key) !== json);
    const gone = [...known.keys()].filter((key) => !wanted.has(key));
    const before = knownOwner;
    // Removing frees room on a full disk, and must not wait for a write that fails there.
    await Promise.all([
      changed.length > 0 && storage.setMany(Object.fromEntries(changed)),
      gone.length > 0 && storage.removeMany(gone),
    ]).catch((error) => {
      gone.forEach((key) => known.set(key, null));
      throw error;
    });
    [known, knownOwner] = [wanted, owner];
    // Signing out leaves nothing of the account behind, whichever tab wrote it.
    if (before && before !== owner) await storage.removeMany(await keysOf(before));
  }

  return {
    /** @param {string} rootKey */
    async getItem(rootKey) {
      const rootJson = await storage.getItem(rootKey);
      if (!rootJson) return null;
      const root = mapSlices(JSON.parse(rootJson), JSON.parse);
      const owner = ownerOf(root);
      const keys = await keysOf(owner);
      const values = await storage.getMany(keys);
      [known, knownOwner] = [new Map([...Object.entries(values), [rootKey, rootJson]]), owner];
      const rows = keys.filter((key) => values[key]).map((key) => [rowOf(owner, key), values[key]]);
      return { ...root, ...fromRows(/** @type {[string, string][]} */ (rows)) };
    },

    /**
     * @param {string} rootKey
     * @param {Saved} saved
     */
    setItem(rootKey, saved) {
      const owner = ownerOf(saved);
      const wanted = new Map(
        Object.entries(saved)
          .filter(([name]) => !IN_ROOT.includes(name))
          .flatMap(([name, slice]) => rowsOf(name, slice))
          .map(([row, json]) => [keyOf(owner, row), json]),
      );
      const root = Object.fromEntries(IN_ROOT.map((name) => [name, JSON.stringify(saved[name])]));
      wanted.set(rootKey, JSON.stringify(root));
      // One at a time, since each is compared with what the last one left.
      const writing = underWay ? underWay.then(() => write(owner, wanted)) : write(owner, wanted);
      /** @type {Promise<unknown>} */
      const settled = writing
        .catch(() => {})
        .then(() => underWay === settled && (underWay = undefined));
      underWay = settled;
      return writing;
    },

    removeItem: (/** @type {string} */ key) => storage.removeItem(key),
  };
}
