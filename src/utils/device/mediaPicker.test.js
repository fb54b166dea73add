import { basename } from 'node:path';
import { gallery } from '../../../jest/fakes';
import { pickPhotos, pickVideo } from './mediaPicker';

// The picker never looks inside a file, so any file serves.
const path = __filename;

test('photos come back ready to show and to upload', async () => {
  gallery.willPick({ path }, { path, mime: 'image/heic' });
  const file = { uri: `file://${path}`, name: basename(path), size: expect.any(Number) };
  expect(await pickPhotos(6)).toEqual({
    status: 'picked',
    photos: [
      { ...file, type: 'image/jpeg' },
      { ...file, type: 'image/heic' },
    ],
    leftOut: 0,
  });
});

test('room for one photo still gives a list', async () => {
  gallery.willPick({ path });
  expect((await pickPhotos(1)).photos).toHaveLength(1);
});

test('photos past the limit are counted, not kept', async () => {
  gallery.willPick({ path }, { path }, { path });
  const { photos, leftOut } = await pickPhotos(2);
  expect([photos.length, leftOut]).toEqual([2, 1]);
});

test.each([
  [30_400, 30.4],
  [70_000, 70],
  [null, null],
  [0, null],
  [-1, null],
  [2 ** 31, null],
])('a video of %s ms lasts %s seconds', async (duration, durationSec) => {
  gallery.willPick({ path, duration });
  expect((await pickVideo()).video).toMatchObject({ uri: `file://${path}`, durationSec });
});

test.each([
  ['photos', () => pickPhotos(6)],
  ['a video', pickVideo],
])('picking %s rejects only on a real failure', async (_what, pick) => {
  expect(await pick()).toEqual({ status: 'cancelled' });
  gallery.willFail('E_NO_LIBRARY_PERMISSION');
  expect(await pick()).toEqual({ status: 'denied' });
  gallery.willFail('E_NO_IMAGE_DATA_FOUND');
  await expect(pick()).rejects.toMatchObject({ code: 'E_NO_IMAGE_DATA_FOUND' });
});
