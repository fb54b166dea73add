import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';

/** @import { Database } from './tables.js' */

const MARK = '/* prepared */';

/**
 * End a query with this, and each connection parses and plans it once. It is for frequent queries
 * that take longer to plan than to run, and whose text and best plan never depend on the values.
 */
export const PREPARED = sql.raw(MARK);

/**
 * `anyOf` for a prepared query. It hides the number of ids, which would make PostgreSQL plan each
 * call afresh.
 * @param {readonly string[]} ids
 */
export const anyOfIds = (ids) =>
  /** @type {import('kysely').RawBuilder<string>} */ (
    sql`any(array(select unnest(${ids}::uuid[])))`
  );

/**
 * For a query on every request, which takes longer to build than to send. It is built once, with
 * any values, and the function that this gives sends it with others, in the same order.
 * @template Row
 * @param {(db: Database) => import('kysely').Compilable<Row>} build
 * @returns {(db: Database, ...parameters: unknown[]) => Promise<Row[]>}
 */
export function builtOnce(build) {
  /** @type {import('kysely').CompiledQuery<Row> | undefined} */
  let compiled;
  return async (db, ...parameters) =>
    (await db.executeQuery({ ...(compiled ??= build(db).compile()), parameters })).rows;
}

/** Kysely cannot name a statement, which is how pg is asked to prepare it. */
export class PreparingClient extends pg.Client {
  /**
   * @override
   * @param {any} text
   * @param {any[]} rest
   * @returns {any}
   */
  query(text, ...rest) {
    const isMarked = typeof text === 'string' && text.endsWith(MARK);
    const query = isMarked ? { text, name: createHash('sha1').update(text).digest('hex') } : text;
    return super.query(query, ...rest);
  }
}
