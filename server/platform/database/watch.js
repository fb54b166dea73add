import { EventEmitter } from 'node:events';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { SECOND } from '../clock.js';
import { SetupError } from '../errors.js';
import { sqlState } from './sql.js';

/** @import { Logger } from 'pino' */
/** @import { Context } from '../context.js' */

/**
 * `reconnected` follows a gap in which the other two may have been missed.
 * @typedef {EventEmitter<{ session_ended: [string], member_changed: [string], reconnected: [] }>} Signals
 */
/** @typedef {{ signals: Signals, close: () => Promise<void> }} DatabaseWatch */

const CHANNELS = /** @type {const} */ (['session_ended', 'member_changed']);
const LOCK_NOT_AVAILABLE = '55P03';
const TIMEOUT_MS = 8 * SECOND;
const NEEDS_REDIS =
  'Another server process is using this database. Several need `serve`, each with REDIS_URL.';

/**
 * A connection that stays open while a server runs. It receives notifications from other processes,
 * and holds a lock that only servers with Redis share: without Redis, a second one would
 * deliver events to its own members alone.
 * @param {string} url
 * @param {{ isShared: boolean, log: Logger }} options
 * @returns {Promise<DatabaseWatch>}
 */
export async function watchDatabase(url, { isShared, log }) {
  /** @type {Signals} */
  const signals = new EventEmitter();
  let isClosed = false;

  async function connect() {
    const next = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    // The heartbeat below finds a lost connection.
    next.on('error', () => {});
    next.on('notification', ({ channel, payload = '' }) =>
      signals.emit(/** @type {(typeof CHANNELS)[number]} */ (channel), payload),
    );
    try {
      await next.connect();
      // The keep-alives free the lock of a machine that vanished.
      await next.query(`
        set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3;
        set lock_timeout = '3s';
        select pg_advisory_lock${isShared ? '_shared' : ''}(hashtextextended('serving', 0));
        ${CHANNELS.map((channel) => `listen ${channel};`).join(' ')}
      `);
      return next;
    } catch (error) {
      next.end();
      throw error;
    }
  }

  let client = await connect().catch((error) => {
    if (sqlState(error) === LOCK_NOT_AVAILABLE) throw new SetupError(NEEDS_REDIS);
    throw new SetupError(`Cannot connect to PostgreSQL: ${error.message || error.code}.`);
  });

  async function reconnect() {
    if (isClosed) return;
    client.end();
    try {
      client = await connect();
      if (isClosed) return client.end();
      log.info('The database is available again');
      signals.emit('reconnected');
    } catch (err) {
      if (sqlState(err) !== LOCK_NOT_AVAILABLE)
        return log.warn({ err }, 'The database is unavailable');
      log.fatal(NEEDS_REDIS);
      process.exit(1);
    }
  }

  async function heartbeat() {
    while (!isClosed) {
      await client.query('select').catch(reconnect);
      await sleep(SECOND, undefined, { ref: false });
    }
  }
  heartbeat();

  return {
    signals,
    close() {
      isClosed = true;
      return client.end();
    },
  };
}

/**
 * For a process that has no sockets, such as an operator's command: has the servers tell each
 * member concerned to fetch what changed.
 * @param {Context} context
 */
export function forwardSocketEvents({ db, events }) {
  /** @type {Set<string>} */
  const gathered = new Set();
  /** @type {Promise<void> | undefined} */
  let sending;

  /** Deleting one account can concern thousands, so a commit's events share one query. */
  async function sendGathered() {
    await setImmediate();
    const userIds = [...gathered];
    gathered.clear();
    sending = undefined;
    await sql`select pg_notify('member_changed', unnest(${userIds}::text[]))`.execute(db);
  }

  events.on('socketEvent', ({ userId }) => {
    gathered.add(userId);
    return (sending ??= sendGathered());
  });
}
