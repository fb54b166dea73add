import Emittery from 'emittery';
import { DEADLOCK, sqlState } from './database/sql.js';
import { deriveKeys } from './keys.js';
import { createRateLimits } from './rateLimits.js';

/** @import { Logger } from 'pino' */
/** @import { ServerEvents } from '../../src/common/rules/index.js' */
/** @import { Adapters } from '../adapters/types.js' */
/** @import { Clock } from './clock.js' */
/** @import { Config } from './config.js' */
/** @import { Database } from './database/tables.js' */
/** @import { Keys } from './keys.js' */
/** @import { Caller } from './realtime.js' */

/**
 * A socket event for a member's devices. The other devices of the caller it is `from` hear it too.
 * @typedef {{ from?: Caller } & {
 *   [Name in keyof ServerEvents]: { userId: string, name: Name, payload: ServerEvents[Name] }
 * }[keyof ServerEvents]} SocketEvent
 */

/**
 * What has happened, announced only after it is committed.
 * @typedef {object} Events
 * @property {SocketEvent} socketEvent
 * @property {{ userId: string, sessionId?: string }} signedOut on every device, without a session
 * @property {{ userId: string, lat: number, lng: number }} placed a profile was made or moved
 * @property {{ paths: string[] }} mediaRemoved
 * @property {{ queue: 'short' | 'long' }} videoQueued
 */

/**
 * What logic needs to read: a database handle and one moment in time.
 * @typedef {{ db: Database, now: Date, realNow: Date, keys: Keys }} Scope
 */

/**
 * A scope inside a transaction. What it announces is held until the commit.
 * @typedef {Scope & {
 *   announce: <Name extends keyof Events>(name: Name, event: Events[Name]) => void,
 *   notify: <Name extends keyof ServerEvents>(userId: string, name: Name, payload: ServerEvents[Name]) => void,
 * }} Tx
 */

/**
 * What an entry point builds a server from.
 * @typedef {object} Parts
 * @property {Config} config
 * @property {Database} db
 * @property {import('./database/watch.js').DatabaseWatch} [watch] where other processes share it
 * @property {import('./redis.js').SharedRedis} [redis]
 * @property {Clock} clock
 * @property {Adapters} adapters
 * @property {Logger} log
 * @property {{ demo: boolean }} appFlags passed on to the app, and never acted on here
 */

/** @typedef {ReturnType<typeof createContext>} Context */

const DEADLOCK_ATTEMPTS = 5;

/**
 * What every feature is handed.
 * @param {Parts} parts
 */
export function createContext(parts) {
  const { config, db, clock, log } = parts;
  const keys = deriveKeys(config.APP_SECRET);
  /** @type {Emittery<Events>} */
  const events = new Emittery();

  /** @returns {Scope} */
  const scope = () => ({ db, now: clock.now(), realNow: clock.realNow(), keys });

  /**
   * A listener's failure cannot undo a commit, so it is logged and not passed on.
   * @template {keyof Events} Name
   * @param {Name} name
   * @param {Events[Name]} event
   */
  const announce = (name, event) =>
    events.emit(name, event).catch((err) => log.error({ err }, `A ${name} listener failed`));

  /**
   * Runs `work` in a transaction, then announces its events. `work` is run again after a deadlock,
   * so it must have no effect outside the database.
   * @template Result
   * @param {(tx: Tx) => Promise<Result>} work
   * @returns {Promise<Result>}
   */
  async function transact(work, attempt = 1) {
    /** @type {(() => Promise<void>)[]} */
    const held = [];
    /** @type {Tx['announce']} */
    const hold = (name, event) => void held.push(() => announce(name, event));
    /** @type {Tx['notify']} */
    const notify = (userId, name, payload) =>
      hold('socketEvent', /** @type {SocketEvent} */ ({ userId, name, payload }));
    try {
      const result = await db
        .transaction()
        .execute((trx) => work({ ...scope(), db: trx, announce: hold, notify }));
      await Promise.all(held.map((release) => release()));
      return result;
    } catch (error) {
      if (sqlState(error) !== DEADLOCK || attempt === DEADLOCK_ATTEMPTS) throw error;
      return transact(work, attempt + 1);
    }
  }

  return {
    ...parts,
    keys,
    events,
    limits: createRateLimits(config, parts.redis),
    scope,
    announce,
    transact,
  };
}
