import ImagePicker from 'react-native-image-crop-picker';
import { plausibleDuration } from './localFile';

/** @import { ImageOrVideo } from 'react-native-image-crop-picker' */
/** @import { LocalFile } from './localFile' */
/** @import { NothingPicked, PhotosResult, VideoResult } from './types' */

/**
 * @param {ImageOrVideo} asset
 * @returns {LocalFile}
 */
const toLocalFile = ({ path, mime, size }) => ({
  // iOS gives a photo's path without a scheme.
  uri: path.startsWith('/') ? `file://${path}` : path,
  name: path.slice(path.lastIndexOf('/') + 1),
  type: mime,
  size,
});

/**
 * @param {Error & { code?: string }} error
 * @returns {NothingPicked}
 */
function nothingPicked(error) {
  if (error.code === 'E_PICKER_CANCELLED') return { status: 'cancelled' };
  if (error.code === 'E_NO_LIBRARY_PERMISSION') return { status: 'denied' };
  throw error;
}

/**
 * @param {number} limit
 * @returns {Promise<PhotosResult>}
 */
export const pickPhotos = (limit) =>
  ImagePicker.openPicker({
    mediaType: 'photo',
    multiple: limit > 1,
    maxFiles: limit,
    // iOS converts HEIC; Android hands it over as it is, and the server reads it.
    forceJpg: true,
  }).then((picked) => {
    const photos = [picked].flat().map(toLocalFile);
    const kept = photos.slice(0, limit);
    return { status: 'picked', photos: kept, leftOut: photos.length - kept.length };
  }, nothingPicked);

/** @returns {Promise<VideoResult>} */
export const pickVideo = () =>
  ImagePicker.openPicker({
    mediaType: 'video',
    // iOS always exports a copy, by default far below the 720p that members are served.
    compressVideoPreset: '1280x720',
  }).then((asset) => {
    const durationSec = plausibleDuration((asset.duration ?? 0) / 1000);
    return { status: 'picked', video: { ...toLocalFile(asset), durationSec } };
  }, nothingPicked);
