import { MINUTE, after } from '../../platform/clock.js';
import { analysePhoto } from '../screening/analyse.js';
import { assignLook } from '../screening/looks.js';
import { renderPlaceholder, renderWebps } from './images/render.js';

/** @import { Context, Scope, Tx } from '../../platform/context.js' */
/** @import { Pixels } from './images/render.js' */

/** @param {Scope} scope */
export const nextAttempt = ({ now }) => after(now, 10 * MINUTE);

/**
 * All that is made of a photo besides its JPEGs.
 * @param {Context} context
 * @param {Pixels} pixels
 */
export async function processPhoto(context, pixels) {
  const [webps, placeholder, analysis] = await Promise.all([
    renderWebps(pixels),
    renderPlaceholder(pixels),
    analysePhoto(context, pixels),
  ]);
  return { webps, placeholder, ...analysis };
}

/**
 * @param {Tx} tx
 * @param {string} path whose files are stored
 * @param {Awaited<ReturnType<typeof processPhoto>>} processed
 * @returns {Promise<import('../../platform/database/tables.js').Media['state'] | undefined>} nothing
 *   if the photo was erased meanwhile
 */
export async function recordProcessing(tx, path, processed) {
  const { placeholder, explicitScore, isComplete, fingerprint } = processed;
  const photo = await tx.db
    .updateTable('media')
    .set({ placeholder, explicitScore, processAfter: isComplete ? null : nextAttempt(tx) })
    .where('path', '=', path)
    .returning('state')
    .executeTakeFirst();
  if (photo && fingerprint) await assignLook(tx, path, fingerprint);
  return photo?.state;
}
