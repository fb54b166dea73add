import { UNUSED_UPLOAD_HOURS } from '../../../src/common/rules/index.js';
import { HOUR, before } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { FILES, setMediaState, storageKey } from './library.js';
import { IS_PINNED } from './pins.js';

/** @import { Context, Tx } from '../../platform/context.js' */
/** @import { Job } from '../../platform/jobs.js' */

const BATCH_SIZE = 100;
const UNUSED_LIFETIME = UNUSED_UPLOAD_HOURS * HOUR;

/**
 * Stops serving uploads, for good. Their files are erased as soon as that is committed,
 * unless they are pinned.
 * @param {Tx} tx
 * @param {string[]} paths
 */
export async function removeMedia(tx, paths) {
  if (!paths.length) return;
  await setMediaState(tx, paths, 'removed');
  tx.announce('mediaRemoved', { paths });
}

/**
 * Erases files before their rows, so that the sweep finds whatever a failure leaves.
 * @param {Context} context
 * @param {{ paths?: string[], ownerId?: string }} [only]
 */
export async function eraseRemovedMedia({ db, adapters }, { paths, ownerId } = {}) {
  let query = db
    .selectFrom('media')
    .select(['path', 'kind'])
    .where('state', '=', 'removed')
    .where((eb) => eb.not(IS_PINNED));
  if (paths) query = query.where('path', '=', anyOf(paths));
  if (ownerId) query = query.where('ownerId', '=', ownerId);
  let batch;
  do {
    batch = await query.limit(BATCH_SIZE).execute();
    const keys = batch.flatMap(({ path, kind }) =>
      FILES[kind].map((file) => storageKey(path, file)),
    );
    await Promise.all(keys.map((key) => adapters.storage.remove(key)));
    const erased = batch.map(({ path }) => path);
    await db.deleteFrom('media').where('path', '=', anyOf(erased)).execute();
  } while (batch.length === BATCH_SIZE);
}

/** @type {Job} */
export const sweepMedia = {
  name: 'sweep media',
  everySeconds: 60,
  async run(context) {
    await context.db
      .updateTable('media')
      .set({ state: 'removed' })
      .where('state', '=', 'uploaded')
      .where('stateSince', '<=', before(context.clock.now(), UNUSED_LIFETIME))
      .execute();
    await eraseRemovedMedia(context);
  },
};
