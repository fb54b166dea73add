/**
 * A table that is looked up by a value from the server. A newer server may send one that this
 * version does not know, which then gives `fallback`.
 * @template {object} Table
 * @param {Table} table
 * @param {Table[keyof Table]} fallback
 * @returns {Table}
 */
export const withFallback = (table, fallback) =>
  new Proxy(table, { get: (known, key) => (key in known ? Reflect.get(known, key) : fallback) });
