import { plausibleDuration } from './localFile';

/** @import { LocalFile } from './localFile' */
/** @import { PhotosResult, VideoResult } from './types' */

// Extensions are listed too, since some systems have no MIME type for HEIC or MOV.
const PHOTOS = 'image/jpeg,image/png,image/webp,image/avif,image/heic,image/heif,.heic,.heif';
const VIDEOS = 'video/mp4,video/quicktime,video/webm,.mov';

/**
 * @param {string} accept
 * @param {boolean} multiple
 * @returns {Promise<File[]>} Empty when the dialog is cancelled.
 */
function chooseFiles(accept, multiple) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  // Safari sends no events from an input outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

/**
 * @param {File} file
 * @returns {LocalFile}
 */
const toLocalFile = (file) => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  type: file.type,
  size: file.size,
  blob: file,
});

/**
 * @param {string} uri
 * @returns {Promise<number | null>} Null too for a format that this browser cannot play.
 */
const measure = (uri) =>
  new Promise((resolve) => {
    const video = document.createElement('video');
    video.onloadedmetadata = video.onerror = () => resolve(plausibleDuration(video.duration));
    video.preload = 'metadata';
    video.src = uri;
  });

/**
 * @param {number} limit
 * @returns {Promise<PhotosResult>}
 */
export async function pickPhotos(limit) {
  const files = await chooseFiles(PHOTOS, limit > 1);
  if (files.length === 0) return { status: 'cancelled' };
  const photos = files.slice(0, limit).map(toLocalFile);
  return { status: 'picked', photos, leftOut: files.length - photos.length };
}

/** @returns {Promise<VideoResult>} */
export async function pickVideo() {
  const [file] = await chooseFiles(VIDEOS, false);
  if (!file) return { status: 'cancelled' };
  const video = toLocalFile(file);
  return { status: 'picked', video: { ...video, durationSec: await measure(video.uri) } };
}
