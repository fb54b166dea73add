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
 * The SQLSTATE of a failed query.
 * @param {unknown} error
 */
export function sqlState(error) {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export const DEADLOCK = '40P01';
export const UNIQUE_VIOLATION = '23505';
