import { sql } from 'kysely';
import { anyOf } from '../../platform/database/sql.js';
import { isGone } from '../profiles/visibility.js';

/** @import { Scope } from '../../platform/context.js' */

/** @typedef {Record<string, unknown>} Row */

const PEOPLE = ['target', 'recipient', 'sender', 'other'];

/**
 * Puts `targetName` beside `targetId`, and likewise for the other people and charities in a
 * download. Someone who left, or was blocked or unmatched, has no name, as in the app.
 * @param {Scope} scope
 * @param {string} userId
 * @param {Row[]} rows of one list
 * @returns {Promise<Row[]>}
 */
export async function withNames({ db }, userId, rows) {
  const roles = [...PEOPLE, 'charity'].filter((role) => `${role}Id` in rows[0]);
  if (!roles.length) return rows;
  const ids = roles.flatMap((role) => rows.map((row) => /** @type {string} */ (row[`${role}Id`])));
  const named = await db
    .selectFrom('profiles')
    .select(['userId as id', 'displayName as name'])
    .where('userId', '=', anyOf(ids))
    .where((eb) => eb.not(isGone(userId, sql.ref('profiles.userId'))))
    .unionAll(db.selectFrom('charities').select(['id', 'name']).where('id', '=', anyOf(ids)))
    .execute();
  const names = new Map(named.map(({ id, name }) => [id, name]));
  /** @type {(row: Row, role: string) => [string, string | null]} */
  const nameOf = (row, role) => [`${role}Name`, names.get(String(row[`${role}Id`])) ?? null];
  return rows.map((row) => ({
    ...Object.fromEntries(roles.map((role) => nameOf(row, role))),
    ...row,
  }));
}
