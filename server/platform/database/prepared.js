import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';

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
