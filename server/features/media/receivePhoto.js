import { MAX_PHOTO_BYTES } from '../../../src/common/rules/index.js';
import { memberOf } from '../../platform/http/access.js';
import { workQueue } from '../../platform/workQueue.js';
import { decodePhoto, renderJpegs } from './images/render.js';
import { storeImage } from './library.js';
import { processPhoto, recordProcessing } from './processPhoto.js';
import { receiveUpload } from './receiveUpload.js';

/** @import { Context } from '../../platform/context.js' */
/** @import { UploadRequest } from './receiveUpload.js' */

const LIMIT = { what: 'photo', maxBytes: MAX_PHOTO_BYTES, atOnce: 60 };

// The largest photos take hundreds of megabytes to decode.
const enqueue = workQueue({
  atOnce: 2,
  maxWaiting: 200,
  whenFull: 'Many photos are being prepared right now. Try again in a minute.',
});

/**
 * Takes a request's photo and stores it as it will be served. It is swept unless put to use.
 * @param {Context} context
 * @param {UploadRequest} request
 * @returns {Promise<string>} its path
 */
export async function receivePhoto(context, request) {
  const prepared = await receiveUpload(context, request, LIMIT, (filePath) =>
    enqueue(() => preparePhoto(context, filePath)),
  );
  return storePhoto(context, memberOf(request).id, prepared);
}

/**
 * @param {Context} context
 * @param {string | Buffer} source a file's path, or its contents
 */
export async function preparePhoto(context, source) {
  const pixels = await decodePhoto(source);
  const [jpegs, processed] = await Promise.all([
    renderJpegs(pixels),
    processPhoto(context, pixels),
  ]);
  return { jpegs, processed };
}

/**
 * @param {Context} context
 * @param {string} ownerId
 * @param {Awaited<ReturnType<typeof preparePhoto>>} prepared
 */
export async function storePhoto(context, ownerId, { jpegs, processed }) {
  const path = await storeImage(context, 'photo', ownerId, { ...jpegs, ...processed.webps });
  await context.transact((tx) => recordProcessing(tx, path, processed));
  return path;
}
