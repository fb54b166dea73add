import { buffer } from 'node:stream/consumers';
import { lockUsers } from '../../platform/database/locks.js';
import { queuePhotos, screenPhotos } from '../screening/screen.js';
import { decodePhoto } from './images/render.js';
import { putFiles, storageKey } from './library.js';
import { nextAttempt, processPhoto, recordProcessing } from './processPhoto.js';

/** @import { Context } from '../../platform/context.js' */

/** About half of one core, and a short wait at shutdown. */
const BATCH_SIZE = 10;

/**
 * Converts and screens the photos that an earlier release stored, or on which the classifier failed.
 * @type {import('../../platform/jobs.js').Job}
 */
export const processStoredPhotos = {
  name: 'process stored photos',
  everySeconds: 5,
  async run(context) {
    const due = await context.db
      .selectFrom('media')
      .select(['path', 'ownerId'])
      .where('processAfter', '<=', context.clock.now())
      .where('state', '<>', 'removed')
      .orderBy('processAfter')
      .limit(BATCH_SIZE)
      .execute();
    for (const { path, ownerId } of due) {
      await processStored(context, path, String(ownerId)).catch(async (err) => {
        context.log.error({ err, path }, 'A stored photo could not be processed');
        const processAfter = nextAttempt(context.scope());
        await context.db
          .updateTable('media')
          .set({ processAfter })
          .where('path', '=', path)
          .execute();
      });
    }
  },
};

/**
 * @param {Context} context
 * @param {string} path
 * @param {string} ownerId
 */
async function processStored(context, path, ownerId) {
  const { storage } = context.adapters;
  const card = await buffer(await storage.read(storageKey(path, 'card.jpg')));
  const processed = await processPhoto(context, await decodePhoto(card));
  await putFiles(context, path, processed.webps);

  const state = await context.transact(async (tx) => {
    await lockUsers(tx, [ownerId]);
    const found = await recordProcessing(tx, path, processed);
    const held = found === 'in_use' ? await screenPhotos(tx, ownerId, [path]) : [];
    await queuePhotos(tx, ownerId, held, held);
    if (held.length) tx.notify(ownerId, 'me:changed', {});
    return found;
  });
  // It was removed meanwhile, and its erasure may have missed the new files.
  if (!state || state === 'removed') {
    const files = Object.keys(processed.webps);
    await Promise.all(files.map((file) => storage.remove(storageKey(path, file))));
  }
}
