import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { PHOTO_WIDTHS } from '../../../src/common/rules/index.js';
import { anyOf } from '../../platform/database/sql.js';

/** @import { Context, Scope } from '../../platform/context.js' */
/** @import { Media } from '../../platform/database/tables.js' */

/** A video as it was uploaded. It is never served, and is erased once it is converted. */
export const ORIGINAL = 'original';

/**
 * The files that each kind of upload is stored as, the main one first.
 * @type {Record<Media['kind'], string[]>}
 */
export const FILES = {
  photo: ['card.jpg', 'thumbnail.jpg', ...PHOTO_WIDTHS.map((width) => `${width}.webp`)],
  logo: ['logo.png'],
  video: ['video.mp4', ORIGINAL],
  selfie: ['video.mp4', ORIGINAL],
};

/**
 * @param {string} path
 * @param {string} file
 */
export const storageKey = (path, file) => `${path}.${file}`;

/**
 * Records an upload before its files are written, so that the sweep finds them after a crash.
 * @param {Scope} scope
 * @param {Media['kind']} kind
 * @param {string | null} ownerId
 */
export async function registerMedia({ db, now }, kind, ownerId) {
  const path = `${kind}s/${randomUUID()}`;
  await db
    .insertInto('media')
    .values({ path, kind, ownerId, state: 'uploaded', stateSince: now })
    .execute();
  return path;
}

/**
 * @param {Context} context
 * @param {'photo' | 'logo'} kind
 * @param {string | null} ownerId
 * @param {Record<string, Buffer>} files
 * @returns {Promise<string>} the upload's path
 */
export async function storeImage(context, kind, ownerId, files) {
  const path = await registerMedia(context.scope(), kind, ownerId);
  await putFiles(context, path, files);
  return path;
}

/**
 * @param {Context} context
 * @param {string} path
 * @param {Record<string, Buffer>} files by name
 */
export async function putFiles({ adapters: { storage } }, path, files) {
  await Promise.all(
    Object.entries(files).map(([file, contents]) => storage.put(storageKey(path, file), contents)),
  );
}

/**
 * Leaves removed media as it is.
 * @param {Scope} scope
 * @param {string[]} paths
 * @param {Media['state']} state
 */
export function setMediaState({ db, now }, paths, state) {
  return db
    .updateTable('media')
    .set({ state, stateSince: sql`case state when ${state} then state_since else ${now} end` })
    .where('path', '=', anyOf(paths))
    .where('state', '<>', 'removed')
    .returning(['path', 'kind', 'ownerId'])
    .execute();
}
