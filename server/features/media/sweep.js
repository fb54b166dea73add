import { lstat, readdir, rm } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';
import { UNUSED_UPLOAD_HOURS } from '../../../src/common/rules/index.js';
import { HOUR, before } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { FILES, setMediaState, storageKey } from './library.js';
import { IS_PINNED } from './pins.js';
import { SCRATCH_PREFIX } from './receiveUpload.js';

/** @import { Context, Tx } from '../../platform/context.js' */
/** @import { Job } from '../../platform/jobs.js' */

const BATCH_SIZE = 100;
const UNUSED_LIFETIME = UNUSED_UPLOAD_HOURS * HOUR;
/** Longer than any upload takes. */
const SCRATCH_LIFETIME = 6 * HOUR;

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

/**
 * A process that is killed during an upload leaves its scratch folder behind. Each machine has its
 * own, so the job is named for the machine.
 * @type {Job}
 */
export const sweepScratchFolders = {
  name: `sweep scratch folders on ${hostname()}`,
  everySeconds: 3600,
  async run() {
    const names = (await readdir(tmpdir())).filter((name) => name.startsWith(SCRATCH_PREFIX));
    for (const folder of names.map((name) => join(tmpdir(), name))) {
      // An upload may finish, and take its folder away, at any moment.
      const found = await lstat(folder).catch(() => null);
      if (found && found.mtimeMs < Date.now() - SCRATCH_LIFETIME) {
        await rm(folder, { recursive: true, force: true });
      }
    }
  },
};
