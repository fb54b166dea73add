/**
 * A photo or video on this device, picked or recorded, that has not been uploaded yet.
 * @typedef {object} LocalFile
 * @property {string} uri Shows it in an image or a video player.
 * @property {string} name
 * @property {string} type Its MIME type.
 * @property {number} [size] In bytes, when known.
 * @property {Blob} [blob] Its content, in a browser. Phones read it from `uri`.
 */

/** @typedef {LocalFile & { durationSec: number | null }} LocalVideo */

/**
 * The body of an upload.
 * @param {LocalFile} file
 */
export function toFormData({ uri, name, type, blob }) {
  const form = new FormData();
  // React Native's FormData takes a description of the file where a browser's takes a Blob.
  form.append('file', blob ?? /** @type {Blob} */ (/** @type {unknown} */ ({ uri, name, type })));
  return form;
}

const ONE_DAY_SEC = 24 * 60 * 60;

/**
 * A broken header gives a length of zero, infinity or centuries. Such a length counts as unknown,
 * and the server measures it.
 * @param {number} seconds
 */
export const plausibleDuration = (seconds) =>
  seconds > 0 && seconds < ONE_DAY_SEC ? seconds : null;
