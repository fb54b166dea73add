import { AppNotReleased } from '../../adapters/appStore/history.js';
import { DAY, HOUR, before } from '../../platform/clock.js';
import { PLATFORMS, STORE_NAMES, applyReport } from './intake.js';

/** @import { StorePlatform } from '../../adapters/storeTypes.js' */
/** @import { Context } from '../../platform/context.js' */

/** Google refuses to look back more than 30 days. */
const FURTHEST_BACK = 29 * DAY;
/** A store's history can lag, and reading a report twice is harmless. */
const OVERLAP = 2 * HOUR;

/**
 * One job for each store, so that one being down does not hold up the other.
 * @type {import('../../platform/jobs.js').Job[]}
 */
export const catchUpJobs = PLATFORMS.map((platform) => ({
  name: `catch up with ${STORE_NAMES[platform]}`,
  everySeconds: 3600,
  run: (context) =>
    catchUp(context, platform).catch((error) => {
      if (!(error instanceof AppNotReleased)) throw error;
      context.log.warn(error.message);
    }),
}));

/**
 * Applies whatever a store reported since the last complete run, in case a notification was lost.
 * @param {Context} context
 * @param {StorePlatform} platform
 */
async function catchUp(context, platform) {
  const { adapters, clock, db } = context;
  const store = adapters.stores?.[platform];
  if (!store) return;
  const readUntil = clock.realNow();
  const last = await db
    .selectFrom('storeCatchUps')
    .select('readUntil')
    .where('platform', '=', platform)
    .executeTakeFirst();
  const earliest = before(readUntil, FURTHEST_BACK);
  const resumeAt = last && before(last.readUntil, OVERLAP);
  const from = resumeAt && resumeAt > earliest ? resumeAt : earliest;

  for await (const report of store.reportsBetween(from, readUntil)) {
    await applyReport(context, report);
  }
  await db
    .insertInto('storeCatchUps')
    .values({ platform, readUntil })
    .onConflict((known) => known.column('platform').doUpdateSet({ readUntil }))
    .execute();
}
