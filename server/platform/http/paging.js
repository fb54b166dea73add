import { Type } from 'typebox';
import { MAX_PAGE_SIZE } from '../../../src/common/rules/index.js';
import { Nullable } from './schemas.js';

/** @typedef {{ cursor?: string, limit: number }} PageRequest */

/**
 * The query fields of a list. A cursor is the last item's sort key, by default a row number.
 * @param {{ size?: number, cursorPattern?: string }} [options]
 */
export function pageFields({ size = 20, cursorPattern = '\\d{1,15}' } = {}) {
  return {
    cursor: Type.Optional(Type.String({ pattern: `^(?:${cursorPattern})?$` })),
    limit: Type.Integer({ minimum: 1, maximum: MAX_PAGE_SIZE, default: size }),
  };
}

/**
 * @template {import('typebox').TSchema} Item
 * @param {Item} item
 */
export function PageOf(item) {
  return Type.Object({ items: Type.Array(item), nextCursor: Nullable(Type.String()) });
}

/**
 * @template Row
 * @param {Row[]} rows fetched with `limit + 1`: the extra row only shows that there is more
 * @param {number} limit
 * @param {(row: Row) => string | number} cursorOf
 */
export function toPage(rows, limit, cursorOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(cursorOf(items[limit - 1])) : null };
}

/**
 * A page of a list that is held in memory. The cursor is a position in it.
 * @template Item
 * @param {readonly Item[]} items
 * @param {PageRequest} page
 */
export function pageOfList(items, { cursor, limit }) {
  const start = Number(cursor ?? 0);
  return toPage(items.slice(start), limit, () => start + limit);
}
