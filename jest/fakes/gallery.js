import { statSync } from 'node:fs';
import { Platform } from 'react-native';
import { ask } from './permissions';
import { controls, nativeError } from './support';

export const gallery = controls(() => ({ picks: [], opened: [] }), {
  /**
   * Queues what the member picks next: `{ path, mime?, duration? }` of real files, with `duration`
   * in milliseconds. With nothing queued the member cancels.
   */
  willPick: (...files) => void gallery.picks.push(files),
  willFail: (code) => void gallery.picks.push(nativeError(code)),
});

function toAsset({ path, mime, duration = null }, mediaType) {
  const isVideo = mediaType === 'video';
  return {
    // iOS gives a photo's path without a scheme.
    path: Platform.OS === 'ios' && !isVideo ? path : `file://${path}`,
    mime: mime ?? (isVideo ? 'video/mp4' : 'image/jpeg'),
    size: statSync(path).size,
    duration,
  };
}

export const imagePickerModule = {
  async openPicker(options) {
    gallery.opened.push(options);
    // Android's photo picker needs no permission.
    if (Platform.OS === 'ios' && !ask('photos')) throw nativeError('E_NO_LIBRARY_PERMISSION');
    const pick = gallery.picks.shift() ?? nativeError('E_PICKER_CANCELLED');
    if (!Array.isArray(pick)) throw pick;
    const assets = pick.map((file) => toAsset(file, options.mediaType));
    return options.multiple ? assets : assets[0];
  },
};
