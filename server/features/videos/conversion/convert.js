import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { lockUsers } from '../../../platform/database/locks.js';
import { FILES, ORIGINAL, storageKey } from '../../media/library.js';
import { withScratchFolder } from '../../media/scratch.js';
import { addNotice } from '../../notices/add.js';
import { withdrawRequest } from '../../verification/requests.js';
import { deleteVideo } from '../videos.js';

/** @import { Context, Tx } from '../../../platform/context.js' */
/** @import { Conversion } from './queue.js' */

/**
 * Replaces the stored original by the file that is served. It can be cut short and repeated.
 * @param {Context} context
 * @param {Conversion} conversion
 * @param {AbortSignal} signal
 */
export async function convertFile({ adapters: { storage, transcoder } }, conversion, signal) {
  const { path, facts, attempts } = conversion;
  const [original, served] = [storageKey(path, ORIGINAL), storageKey(path, FILES.video[0])];
  if (attempts > 1) {
    if ((await storage.size(served)) !== null) return storage.remove(original);
    // Clears what a process that was killed while storing it has left.
    await storage.remove(served);
  }
  await withScratchFolder(async (folder) => {
    const [source, target] = [join(folder, 'original'), join(folder, 'converted')];
    await pipeline(await storage.read(original), createWriteStream(source), { signal });
    await transcoder.prepare(source, target, facts, signal);
    await storage.putFile(served, target);
  });
  await storage.remove(original);
}

/**
 * Hands a converted upload to the moderators, or tells its owner that it failed. Either happens only
 * if it is still that member's current one.
 * @param {Context} context
 * @param {string} path
 * @param {{ failed: boolean }} outcome
 */
export async function finishConversion({ transact, adapters }, path, { failed }) {
  const isRemoved = await transact(async (tx) => {
    const inUse = tx.db
      .selectFrom('media')
      .select(['kind', 'ownerId'])
      .where((eb) => eb.and({ path, state: 'in_use' }));
    const owner = await inUse.executeTakeFirst();
    if (owner?.ownerId) await lockUsers(tx, [owner.ownerId]);
    const media = await inUse.executeTakeFirst();
    const unfinished = await tx.db
      .deleteFrom('videoConversions')
      .where('path', '=', path)
      .returning('path')
      .executeTakeFirst();
    if (media?.ownerId && unfinished) {
      await (failed ? giveUp : sendToReview)(tx, media.ownerId, media.kind === 'selfie');
    }
    return !media;
  });
  // Its erasure may have come before the converted file was stored.
  if (isRemoved) await adapters.storage.remove(storageKey(path, FILES.video[0]));
}

/** @type {(tx: Tx, userId: string, isSelfie: boolean) => Promise<void>} */
async function sendToReview({ db, notify }, userId, isSelfie) {
  const update = isSelfie
    ? db.updateTable('verificationRequests').set({ status: 'pending' }).where('userId', '=', userId)
    : db.updateTable('profileVideos').set({ status: 'in_review' }).where('userId', '=', userId);
  await update.execute();
  notify(userId, 'me:changed', {});
}

/** @type {(tx: Tx, userId: string, isSelfie: boolean) => Promise<void>} */
async function giveUp(tx, userId, isSelfie) {
  await (isSelfie ? withdrawRequest : deleteVideo)(tx, userId);
  await addNotice(tx, userId, 'video_failed', { review: isSelfie ? 'verification' : 'video' });
}
