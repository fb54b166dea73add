import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparingClient } from './prepared.js';

/** @import { PostgresPool } from 'kysely' */
/** @import { Logger } from 'pino' */
/** @import { Database } from './tables.js' */

const CONNECT_TIMEOUT_MS = 5000;

/**
 * The same on both databases: a bigint is a number, and a date is its text in any time zone.
 * @type {Record<number, (text: string) => unknown>}
 */
export const TYPE_PARSERS = {
  [pg.types.builtins.INT8]: Number,
  [pg.types.builtins.DATE]: String,
};

/**
 * @param {PostgresPool} pool
 * @returns {Database}
 */
export function databaseOver(pool) {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [
      new CamelCasePlugin({
        maintainNestedObjectKeys: true,
        underscoreBetweenUppercaseLetters: true,
      }),
    ],
  });
}

/**
 * @param {string} url
 * @param {Logger} log
 */
export function connectPostgres(url, log) {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(TYPE_PARSERS))
    types.setTypeParser(Number(oid), 'text', parse);
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  });
  // Without a listener, a dropped connection's error would end the process. The pool opens another.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return databaseOver(pool);
}
