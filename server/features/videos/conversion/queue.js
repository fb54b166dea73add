// The conversions that are still to do. They are rows, so a restart loses none.
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_SELFIE_SECONDS } from '../../../../src/common/rules/index.js';
import { SECOND, after } from '../../../platform/clock.js';

/** @import { Context, Scope, Tx } from '../../../platform/context.js' */
/** @import { VideoConversions } from '../../../platform/database/tables.js' */
/** @import { StoredVideo } from '../../media/receiveVideo.js' */

/** @typedef {VideoConversions['queue']} Queue */
/** @typedef {NonNullable<Awaited<ReturnType<typeof claimNext>>>} Conversion */

/** A claim that is not renewed for this long was a killed process's. */
export const CLAIM_TIME = 15 * SECOND;
/** In pixels decoded: 15 seconds of 1080p, and 5 seconds of 720p. */
const [SHORT_WORK, BRIEF_WORK] = [1e9, 1.5e8];
const MAX_WAIT = 8 * SECOND;
const POLL_MS = 50;

/** @param {StoredVideo} video */
const workOf = ({ facts }) => facts.width * facts.height * facts.frameRate * facts.seconds;

/**
 * @param {Tx} tx
 * @param {StoredVideo} video
 */
export async function queueConversion(tx, video) {
  const { path, facts, durationSec } = video;
  const queue = durationSec <= MAX_SELFIE_SECONDS || workOf(video) <= SHORT_WORK ? 'short' : 'long';
  await tx.db
    .insertInto('videoConversions')
    .values({ path, facts, queue, createdAt: tx.realNow, availableAt: tx.realNow })
    .execute();
  tx.announce('videoQueued', { queue });
}

/**
 * Waits for a conversion that takes about a second, so that a small clip is answered ready to play.
 * @param {Context} context
 * @param {StoredVideo} video
 */
export async function waitIfBrief({ db }, video) {
  const deadline = performance.now() + (workOf(video) <= BRIEF_WORK ? MAX_WAIT : 0);
  const waiting = db.selectFrom('videoConversions').select('path').where('path', '=', video.path);
  while (performance.now() < deadline && (await waiting.executeTakeFirst())) await sleep(POLL_MS);
}

/**
 * @param {Scope} scope
 * @param {Queue} queue
 */
export function claimNext({ db, realNow }, queue) {
  const next = db
    .selectFrom('videoConversions')
    .select('path')
    .where('queue', '=', queue)
    .where('availableAt', '<=', realNow)
    .orderBy('createdAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('videoConversions')
    .set((eb) => ({ attempts: eb('attempts', '+', 1), availableAt: after(realNow, CLAIM_TIME) }))
    .where('path', '=', next)
    .returning(['path', 'facts', 'attempts'])
    .executeTakeFirst();
}

/**
 * Keeps every process from starting a conversion for a while.
 * @param {Scope} scope
 * @param {Pick<Conversion, 'path' | 'attempts'>} conversion
 * @param {number} milliseconds
 * @returns {Promise<boolean>} false if its video has been deleted or replaced
 */
export async function postpone({ db, realNow }, { path, attempts }, milliseconds) {
  const found = await db
    .updateTable('videoConversions')
    .set({ attempts, availableAt: after(realNow, milliseconds) })
    .where('path', '=', path)
    .returning('path')
    .executeTakeFirst();
  return Boolean(found);
}
