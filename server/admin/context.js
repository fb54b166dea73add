import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { Type } from 'typebox';
import { STORAGE_SETTINGS, openStorage } from '../adapters/storage/index.js';
import { after, systemClock } from '../platform/clock.js';
import { defaultConfig, readSettings } from '../platform/config.js';
import { createContext } from '../platform/context.js';
import { connectPostgres } from '../platform/database/connect.js';
import { sqlState } from '../platform/database/sql.js';
import { forwardSocketEvents } from '../platform/database/watch.js';
import { Refusal, SetupError } from '../platform/errors.js';
import { createLog } from '../platform/log.js';

/** @import { Adapters } from '../adapters/types.js' */
/** @import { Context } from '../platform/context.js' */
/** @import { Database } from '../platform/database/tables.js' */

const UNDEFINED_TABLE = '42P01';

/**
 * Runs one operator's command on the database of a server or a demo. Beyond DATABASE_URL it asks
 * only for what the command `needs`: `storage` to write media, and `secret` to sign or hash
 * anything, since the context's keys are otherwise throwaway ones. Nothing signed with those gets
 * out: an event leaves as no more than the id of a member who should fetch afresh.
 * @param {(context: Context) => Promise<unknown>} work
 * @param {{ storage?: boolean, secret?: boolean }} [needs]
 */
export async function withContext(work, { storage = false, secret = false } = {}) {
  const settings = readSettings(
    {
      DATABASE_URL: Type.String(),
      APP_SECRET: Type.String(secret ? {} : { default: randomBytes(32).toString('hex') }),
    },
    process.env,
  );
  const media = storage && openStorage(readSettings(STORAGE_SETTINGS, process.env));
  const log = createLog('error', process.stderr);
  const db = connectPostgres(settings.DATABASE_URL, log);
  try {
    const demo = (await purposeOf(db)) === 'demo';
    const context = createContext({
      config: { ...defaultConfig(), ...settings },
      db,
      log,
      clock: demo ? await demoClock(db) : systemClock,
      adapters: /** @type {Adapters} */ ({ storage: media }),
      appFlags: { demo },
    });
    forwardSocketEvents(context);
    await work(context);
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(error.message) : error;
  } finally {
    await db.destroy();
  }
}

/**
 * A command never prepares a database: a mistyped URL would then look like an empty service.
 * @param {Database} db
 */
async function purposeOf(db) {
  const { rows } = await sql`select purpose from installation`.execute(db).catch((error) => {
    throw new SetupError(
      sqlState(error) === UNDEFINED_TABLE
        ? 'The database at DATABASE_URL is not set up. Start the server on it once, then try again.'
        : `Cannot use the database at DATABASE_URL: ${error.message || error.code}.`,
    );
  });
  return /** @type {{ purpose: string }} */ (rows[0]).purpose;
}

/**
 * A demo's time can be moved on, and a command must agree with it on which months are over.
 * @param {Database} db
 */
async function demoClock(db) {
  const { rows } = await sql`select json from demo_state where key = 'clock ahead'`.execute(db);
  const aheadMs = Number(Object(rows[0]).json ?? 0);
  return { ...systemClock, now: () => after(systemClock.now(), aheadMs) };
}
