import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { thumbHashToRGBA } from 'thumbhash';
import { DAY, HOUR } from '../../platform/clock.js';
import { SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { ffmpeg } from '../../testing/videos.js';
import { photoUrls } from './urls.js';

const server = await startServer({ env: { UPLOADS_PER_HOUR: '12' } });
const download = async (url) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

/** As a phone held upright stores it: 12 megapixels on their side, the red sky to the left. */
function sidewaysPhoto() {
  const sky = { create: { width: 2016, height: 3024, channels: 3, background: 'red' } };
  return plain(4032, 3024, 'blue')
    .composite([{ input: sky, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
    .jpeg()
    .toBuffer();
}

// The same picture, tags and all, converted with libheif's heif-enc.
const convertedHeic = await readFile(new URL('../../testing/sideways.heic', import.meta.url));

/** Phones also state the turn in an `irot` box, which here takes the place of an optional one. */
function phoneHeic() {
  const file = Buffer.from(convertedHeic);
  file.write('irot\x03', file.indexOf('pixi'), 'latin1');
  return file;
}

/** Some Xiaomi phones start the EXIF block with a JPEG marker, which shifts all that follows. */
function heicWithMarkedExif() {
  const file = Buffer.from(convertedHeic);
  const tiff = file.toString('latin1').search(/II\*\0|MM\0\*/);
  file.copyWithin(tiff + 10, tiff, tiff + 128);
  file.write('\xff\xe1\x00\x80Exif\0\0', tiff, 'latin1');
  return file;
}

for (const [format, original] of Object.entries({
  JPEG: await sidewaysPhoto(),
  'HEIC from a phone': phoneHeic(),
  'HEIC from a converter': convertedHeic,
  'HEIC with a marker before its EXIF': heicWithMarkedExif(),
})) {
  test(`a sideways ${format} with GPS tags comes back upright and clean`, async () => {
    assert.ok((await sharp(original).metadata()).exif.length > 0);
    const photo = await ok((await server.signIn()).upload('/me/photos', original, 'IMG_0001.txt'));
    const card = await download(photo.url);
    const { width, height, exif, xmp, icc, orientation } = await sharp(card).metadata();
    assert.deepEqual(
      [width, height, exif, xmp, icc, orientation],
      [1080, 1440, ...Array(4).fill()],
    );

    const pixels = await sharp(card).raw().toBuffer();
    const [topRight, bottomLeft] = [1079 * 3, 1439 * 1080 * 3];
    assert.ok(pixels[topRight] > 200 && pixels[bottomLeft + 2] > 200, 'red above and blue below');
    const thumbnail = await sharp(await download(photo.thumbnailUrl)).metadata();
    assert.deepEqual([thumbnail.width, thumbnail.exif], [240, undefined]);
  });
}

/** Uploads a HEIC that heif-enc made of flat colours. */
async function uploadHeic(name, alter = () => {}) {
  const heic = await readFile(new URL(`../../testing/${name}.heic`, import.meta.url));
  alter(heic);
  return uploadPicture(heic);
}

function assertNear(colour, expected) {
  const errors = expected.map((value, channel) => Math.abs(colour[channel] - value));
  assert.ok(Math.max(...errors) <= 4, `Got ${colour}`);
}

/** The card's width and its first pixel. */
async function uploadPicture(file) {
  const { url } = await ok((await server.signIn()).upload('/me/photos', file));
  const { data, info } = await sharp(await download(url))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, colour: [...data.subarray(0, 3)] };
}

test('a Display P3 HEIC, as iPhones take, keeps its colours', async () => {
  assertNear((await uploadHeic('display-p3')).colour, [200, 60, 80]);
});

test('unreadable EXIF does not refuse a readable picture', async () => {
  const scramble = (heic) => {
    const tiff = heic.toString('latin1').search(/II\*\0|MM\0\*/);
    heic.fill(0xff, tiff, tiff + 32);
  };
  assert.equal((await uploadHeic('sideways', scramble)).width, 1080);
});

for (const [name, primaries, transfer] of [
  ['PQ', 'bt2020', 'smpte2084'],
  ['HLG', 'bt2020', 'arib-std-b67'],
  ['Display P3', 'smpte432', 'iec61966-2-1'],
]) {
  test(`an AVIF in ${name} keeps its colours`, async () => {
    const source = await plain(64, 64, { r: 180, g: 60, b: 80 }).png().toBuffer();
    const white = name === 'Display P3' ? '' : ':npl=203';
    const convert = `format=gbrpf32le,zscale=pin=bt709:tin=iec61966-2-1:p=${primaries}:t=${transfer}:m=bt2020nc:r=full${white},format=yuv444p10le`;
    const tags = `-color_primaries ${primaries} -color_trc ${transfer} -colorspace bt2020nc -color_range pc`;
    const avif = await ffmpeg(`-vf ${convert} ${tags} -c:v libaom-av1 -crf 0`, 'avif', source);
    assertNear((await uploadPicture(avif)).colour, [180, 60, 80]);
  });
}

test("of a HEIC's pictures only the main one, whose size was checked, is decoded", async () => {
  const makeSecondMain = (heic) => heic.writeUInt16BE(2, heic.indexOf('pitm') + 8);
  assert.equal((await uploadHeic('two-pictures')).width, 256);
  assert.equal((await uploadHeic('two-pictures', makeSecondMain)).width, 64);
});

test('PNG, WebP, AVIF, greyscale and CMYK are taken', async () => {
  const ada = await server.signIn();
  const image = () => plain(60, 80, 'teal');
  for (const file of [
    image().ensureAlpha(0.5).png(),
    image().webp(),
    image().avif(),
    image().toColourspace('b-w').jpeg(),
    image().toColourspace('cmyk').jpeg(),
    image().toColourspace('rgb16').png(),
  ]) {
    const { url } = await ok(ada.upload('/me/photos', await file.toBuffer()));
    const { format, width, space } = await sharp(await download(url)).metadata();
    assert.deepEqual([format, width, space], ['jpeg', 60, 'srgb']);
  }
});

test('what is not a whole photo gets a clear error', async () => {
  const ada = await server.signIn();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const contents of ['Shopping list', '', svg]) {
    const { message } = await refused(
      ada.upload('/me/photos', contents, 'me.jpg'),
      422,
      'invalid_photo',
    );
    assert.match(message, /not a photo/);
  }
  const whole = await sidewaysPhoto();
  const cutOff = ada.upload('/me/photos', whole.subarray(0, whole.length / 2));
  assert.match((await refused(cutOff, 422, 'invalid_photo')).message, /incomplete/);
  assert.match((await refused(ada.post('/me/photos', {}), 422, 'invalid')).message, /multipart/);
});

test('too many bytes, pixels or uploads are refused by name', async () => {
  const ada = await server.signIn();
  const heavy = ada.upload('/me/photos', Buffer.alloc(25 * 2 ** 20 + 1));
  assert.match((await refused(heavy, 413, 'too_large')).message, /25 MB/);
  const vast = ada.upload('/me/photos', await plain(11_000, 10_001, 'white').jpeg().toBuffer());
  assert.match((await refused(vast, 413, 'too_large')).message, /110 megapixels/);
  for (let i = 0; i < 10; i++) await ok(ada.upload('/me/photos', SMALL_PHOTO));
  assert.match(
    (await refused(ada.upload('/me/photos', SMALL_PHOTO), 429, 'rate_limited')).message,
    /12 uploads an hour/,
  );
});

test('a URL is signed for one photo, stays the same for hours, and lapses within a day', async () => {
  server.clock.advanceReal(12 * HOUR - (+server.clock.realNow() % (12 * HOUR)));
  const [ada, ben] = [await server.member(), await server.member()];
  const [{ url, path }] = ada.profile.photos;
  const status = async (address) => (await fetch(server.url + address)).status;
  for (const altered of [
    url.split('?')[0],
    url.replace(path, ben.profile.photoPaths[0]),
    url.replace('expires=1', 'expires=2'),
    url.replace('=owner', '=moderator'),
  ]) {
    assert.equal(await status(altered), 404);
  }
  server.clock.advanceReal(11 * HOUR);
  assert.equal((await ok((await server.signIn(ada.email)).get('/me'))).profile.photos[0].url, url);
  assert.equal(await status(url), 200);
  server.clock.advanceReal(DAY - 11 * HOUR);
  assert.equal(await status(url), 404);
});

test('a new photo can be shown for as long as it is kept', async () => {
  server.clock.advanceReal(DAY - HOUR - (+server.clock.realNow() % (12 * HOUR)));
  const { url } = await ok((await server.member()).upload('/me/photos', SMALL_PHOTO));
  server.clock.advanceReal(DAY - HOUR);
  assert.equal((await fetch(server.url + url)).status, 200);
  server.clock.advanceReal(HOUR + 1000);
  assert.equal((await fetch(server.url + url)).status, 404);
});

test('a photo is served as a WebP of the width asked for, and a card has its placeholder', async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  const { path } = await ok(ada.upload('/me/photos', await sidewaysPhoto()));
  await ok(ada.patch('/me/profile', { photoPaths: [path] }));
  const [{ url, placeholder }] = (await ok(ben.get(`/profiles/${ada.id}`))).photos;
  for (const [asked, served] of [
    [100, 360],
    [361, 720],
    [1080, 1080],
    [4000, 1080],
  ]) {
    const { format, width } = await sharp(await download(`${url}&width=${asked}`)).metadata();
    assert.deepEqual([format, width], ['webp', served]);
  }
  const { w, h, rgba } = thumbHashToRGBA(Buffer.from(placeholder, 'base64'));
  assert.ok(rgba[0] > 200 && rgba[4 * w * h - 2] > 200, 'red above and blue below');
});

test('a picture is read from storage once, and still stops at once when its owner leaves', async (t) => {
  const ada = await server.member();
  const { storage } = server.context.adapters;
  const calls = [t.mock.method(storage, 'read'), t.mock.method(storage, 'size')];
  const status = async () =>
    (await fetch(`${server.url}${ada.profile.photos[0].url}&width=720`)).status;
  assert.deepEqual([await status(), await status()], [200, 200]);
  assert.deepEqual(
    calls.map(({ mock }) => mock.callCount()),
    [1, 0],
  );
  await ok(ada.delete('/me'));
  assert.equal(await status(), 404);

  const forReporter = photoUrls(server.context.scope(), ada.profile.photoPaths[0], 'reporter');
  assert.equal((await fetch(server.url + forReporter.thumbnailUrl)).status, 200);
  assert.equal((await fetch(server.url + forReporter.url)).status, 404);
});
