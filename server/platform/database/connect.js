import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { countSetting } from '../settingTypes.js';
import { PreparingClient } from './prepared.js';

/** @import { PostgresPool } from 'kysely' */
/** @import { Logger } from 'pino' */
/** @import { Database } from './tables.js' */

const CONNECT_TIMEOUT_MS = 5000;

export const POOL_SETTINGS = {
  DATABASE_POOL_SIZE: countSetting(10, { minimum: 2 }),
  DATABASE_STATEMENT_TIMEOUT_SECONDS: countSetting(30, { maximum: 86_400 }),
  DATABASE_LOCK_TIMEOUT_SECONDS: countSetting(5, { maximum: 86_400 }),
};

/** @type {WeakMap<Database, pg.Pool>} */
const pools = new WeakMap();

/** @param {Database} db the embedded one has no pool */
export const poolOf = (db) => pools.get(db);

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, 'text', Number);
types.setTypeParser(pg.types.builtins.DATE, 'text', String);

/** The same on both databases: a bigint is a number, and a date is its text in any time zone. */
export const CLIENT_OPTIONS = { Client: PreparingClient, types };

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
 * @param {Record<keyof typeof POOL_SETTINGS, number>} [settings] without them, nothing times out
 */
export function connectPostgres(url, log, settings) {
  const pool = new pg.Pool({
    ...CLIENT_OPTIONS,
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...(settings && {
      max: settings.DATABASE_POOL_SIZE,
      // As statements, because poolers refuse these as start-up parameters.
      onConnect: (/** @type {pg.ClientBase} */ client) =>
        client.query(`
          set statement_timeout = '${settings.DATABASE_STATEMENT_TIMEOUT_SECONDS}s';
          set lock_timeout = '${settings.DATABASE_LOCK_TIMEOUT_SECONDS}s'`),
    }),
  });
  // Without a listener, a dropped connection's error would end the process. The pool opens another.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = databaseOver(pool);
  pools.set(db, pool);
  return db;
}
