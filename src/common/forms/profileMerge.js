/** @import { ProfileValues } from './profile' */

/** @type {(one: unknown, other: unknown) => boolean} */
export const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** @type {<Value>(base: Value, mine: Value, theirs: Value) => Value} */
const mergeValue = (base, mine, theirs) => (isSame(base, mine) ? theirs : mine);

/**
 * What either side added is in, and what either removed is out. The order is mine if I changed it.
 * @template Item
 * @param {Item[]} base
 * @param {Item[]} mine
 * @param {Item[]} theirs
 * @param {(item: Item) => unknown} keyOf
 */
function mergeList(base, mine, theirs, keyOf = (item) => item) {
  if (isSame(base.map(keyOf), mine.map(keyOf))) return theirs;
  /** @type {(list: Item[], item: Item) => boolean} */
  const has = (list, item) => list.some((other) => keyOf(other) === keyOf(item));
  return [
    ...mine.filter((item) => has(theirs, item) || !has(base, item)),
    ...theirs.filter((item) => !has(mine, item) && !has(base, item)),
  ];
}

/**
 * @template {object} Fields
 * @param {Fields} base
 * @param {Fields} mine
 * @param {Fields} theirs
 * @returns {Fields}
 */
function mergeFields(base, mine, theirs) {
  const names = /** @type {(keyof Fields)[]} */ (Object.keys({ ...mine, ...theirs }));
  const merged = names.map((name) => [name, mergeValue(base[name], mine[name], theirs[name])]);
  return Object.fromEntries(merged);
}

/**
 * A three-way merge: the edits that a form has made since `base`, laid over a newer profile.
 * @param {ProfileValues} base
 * @param {ProfileValues} mine
 * @param {ProfileValues} theirs
 * @returns {ProfileValues}
 */
export const mergeProfiles = (base, mine, theirs) => ({
  ...mergeFields(base, mine, theirs),
  causeNotes: mergeFields(base.causeNotes, mine.causeNotes, theirs.causeNotes),
  causeIds: mergeList(base.causeIds, mine.causeIds, theirs.causeIds),
  seekingGenders: mergeList(base.seekingGenders, mine.seekingGenders, theirs.seekingGenders),
  photos: mergeList(base.photos, mine.photos, theirs.photos, (photo) => photo.path),
});
