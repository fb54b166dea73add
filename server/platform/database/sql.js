import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */

/**
 * For `where(column, '=', anyOf(values))`: one parameter for any number of values, none included.
 * @template Value
 * @param {readonly Value[]} values
 */
export function anyOf(values) {
  return /** @type {RawBuilder<Value>} */ (sql`any(${values})`);
}

/**
 * A column's sum, which is 0 over no rows.
 * @param {string} column
 */
export function sumOf(column) {
  return /** @type {RawBuilder<number>} */ (sql`coalesce(sum(${sql.ref(column)}), 0)`);
}

/**
 * The SQLSTATE of a failed query.
 * @param {unknown} error
 */
export function sqlState(error) {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export const DEADLOCK = '40P01';
export const UNIQUE_VIOLATION = '23505';
