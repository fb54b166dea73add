import assert from 'node:assert/strict';
import { test } from 'node:test';
import { remuxer } from '../../demo/remuxer.js';
import { reviewing } from '../../testing/reviews.js';
import { SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { clip, ffmpeg, probe } from '../../testing/videos.js';

const server = await startServer();
const { approvedVideo, download, storedFiles } = await reviewing(server);
const [owner, viewer] = [await server.member(), await server.member()];

const PLACE = '+48.8584+002.2945/';
const TAGS = `-metadata location=${PLACE} -metadata com.apple.quicktime.location.ISO6709=${PLACE} -metadata:s:v handler_name=${PLACE}`;
const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1';
const VP8 = '-c:v libvpx -deadline realtime -c:a libopus';
const hdr = (transfer) =>
  `${HEVC} -pix_fmt yuv420p10le -color_primaries bt2020 -colorspace bt2020nc -color_trc ${transfer}`;

/** The file that another member gets, which must be fit for any phone and hold no location. */
async function served(contents) {
  const { durationSec } = await approvedVideo(owner, contents);
  const { videoUrl } = await ok(viewer.get(`/profiles/${owner.id}`));
  const file = (await download(videoUrl)).contents;
  const facts = await probe(file);
  const { picture, sound } = facts;
  assert.deepEqual([picture.codec_name, picture.pix_fmt], ['h264', 'yuv420p']);
  assert.equal(sound?.codec_name ?? 'aac', 'aac');
  assert.ok(Number(picture.nb_read_frames) > 0);
  assert.ok(Math.abs(facts.format.duration - durationSec) < 0.6);
  assert.ok(file.indexOf('moov') < file.indexOf('mdat'), 'starts before it has loaded');
  assert.doesNotMatch(file.toString('latin1'), /48\.8584|loci|\xa9xyz|ISO6709/);
  return { ...facts, durationSec, file };
}

const frameHashes = async (contents) => String(await ffmpeg('-an', 'md5', contents));

test('an HEVC MOV with a location becomes H.264 of at most 720p', async () => {
  const extra = `${TAGS} -movflags use_metadata_tags`;
  const source = await clip({ codec: HEVC, format: 'mov', size: '1920x1080', extra });
  assert.ok(source.includes('48.8584'));
  const { picture, sound } = await served(source);
  assert.deepEqual([picture.width, picture.height, sound.codec_name], [1280, 720, 'aac']);
});

test('a rotated MP4 comes out upright', async () => {
  const source = await ffmpeg(
    '-c copy -metadata:s:v rotate=90',
    'mp4',
    await clip({ size: '1920x1080' }),
  );
  assert.ok((await probe(source)).picture.side_data_list[0].rotation);
  const { picture } = await served(source);
  assert.deepEqual([picture.width, picture.height, picture.side_data_list], [720, 1280, undefined]);
});

test('a silent video works', async () => {
  assert.equal((await served(await clip({ silent: true }))).sound, undefined);
});

test('a WebM of an odd size with no duration is measured from its stream', async () => {
  const source = await clip({
    seconds: 3,
    size: '65x49',
    codec: VP8,
    format: 'webm',
    extra: `-live 1 ${TAGS}`,
  });
  assert.equal((await probe(source)).format.duration, undefined);
  assert.equal((await served(source)).durationSec, 3);
});

for (const transfer of ['arib-std-b67', 'smpte2084']) {
  test(`HDR video (${transfer}) is mapped to ordinary colours, with its highlights kept apart`, async () => {
    const flat = 'color=0xb43c50:size=64x64:duration=1:rate=5,format=gbrpf32le';
    const toHdr = `zscale=pin=709:tin=709:p=2020:t=${transfer}:m=2020_ncl:r=tv:npl=203,format=yuv420p10le`;
    const highlights =
      "geq=lum='if(lt(Y,32),lum(X,Y),if(lt(X,32),700,940))':cb='if(lt(Y,16),cb(X,Y),512)':cr='if(lt(Y,16),cr(X,Y),512)'";
    const source = await ffmpeg(
      `-f lavfi -i ${flat} -vf ${toHdr},${highlights} ${hdr(transfer)}`,
      'mov',
    );
    const { picture, file } = await served(source);
    assert.deepEqual([picture.color_transfer, picture.color_primaries], ['bt709', 'bt709']);
    const pixels = await ffmpeg('-frames:v 1 -pix_fmt rgb24', 'rawvideo', file);
    const at = (x, y) => [...pixels.subarray(3 * (64 * y + x)).subarray(0, 3)];
    assert.ok(
      [180, 60, 80].every((value, channel) => Math.abs(at(8, 8)[channel] - value) < 16),
      `Got ${at(8, 8)}`,
    );
    assert.ok(at(16, 48)[0] > 200 && at(16, 48)[0] < at(48, 48)[0]);
  });
}

test('60 frames a second become 30 different ones, however the frames refer to each other', async () => {
  for (const frames of ['bframes=3:b-adapt=0', 'bframes=3:b-adapt=0:b-pyramid=0', 'bframes=0']) {
    const codec = HEVC.replace('log-level=none', `log-level=none:${frames}`);
    const source = await ffmpeg(
      `-f lavfi -i testsrc2=size=64x64:rate=60 -t 1 -pix_fmt yuv420p ${codec}`,
      'mov',
    );
    const { file, picture } = await served(source);
    const distinct = await ffmpeg('-vf mpdecimate=hi=64:lo=32 -vsync vfr', 'framecrc', file);
    assert.equal(picture.r_frame_rate, '30/1');
    assert.ok(String(distinct).match(/^0,/gm).length >= 28, frames);
  }
});

test('a picture that is already fit is not encoded again, but loses its hidden notes', async () => {
  const note = `-bsf:v h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+${PLACE}`;
  const source = await clip({ extra: `${TAGS} ${note}` });
  assert.equal(await frameHashes((await served(source)).file), await frameHashes(source));
});

test('length is rounded, and above 60 seconds is refused', async () => {
  assert.equal((await served(await clip({ seconds: 60.4, silent: true }))).durationSec, 60);
  const tooLong = owner.upload('/me/video', await clip({ seconds: 60.6, silent: true }));
  await refused(tooLong, 422, 'video_too_long');
});

test('a 70 s clip whose header says 30 s is refused', async () => {
  const mp4 = await clip({ seconds: 70, silent: true });
  for (const [box, offset] of [
    ['mvhd', 20],
    ['tkhd', 24],
    ['mdhd', 20],
    ['elst', 12],
  ]) {
    const at = mp4.lastIndexOf(box) + offset;
    mp4.writeUInt32BE(Math.round((mp4.readUInt32BE(at) * 3) / 7), at);
  }
  const webm = await clip({ seconds: 70, silent: true, codec: VP8, format: 'webm' });
  webm.writeDoubleBE(30_000, webm.indexOf(Buffer.from([0x44, 0x89, 0x88])) + 3);

  for (const source of [mp4, webm]) {
    assert.equal(Math.round((await probe(source)).format.duration), 30);
    const { message } = await refused(owner.upload('/me/video', source), 422, 'video_too_long');
    assert.equal(message, 'That video is 70 seconds long. The limit is 60.');
  }
});

test('a cut-off file is refused as incomplete, and the earlier video stays', async () => {
  const earlier = await approvedVideo(owner);
  const files = await storedFiles();
  for (const options of [
    {},
    { extra: '-movflags +faststart' },
    { extra: '-movflags frag_keyframe+empty_moov' },
    { codec: VP8, format: 'webm' },
    { codec: VP8, format: 'webm', extra: '-live 1' },
  ]) {
    const whole = await clip({ seconds: 5, ...options });
    const cut = whole.subarray(0, whole.length * 0.7);
    const { message } = await refused(owner.upload('/me/video', cut), 422, 'invalid_video');
    assert.match(message, /incomplete/);
  }
  assert.equal((await ok(owner.get('/me'))).video.id, earlier.id);
  assert.deepEqual(await storedFiles(), files);
});

test('a file is judged by its content, not its name', async () => {
  const noise = await clip();
  noise.fill(7, noise.indexOf('mdat') + 4, noise.indexOf('moov') - 4);
  for (const contents of [
    '',
    SMALL_PHOTO,
    '#EXTM3U\n#EXTINF:1,\nclip.ts\n#EXT-X-ENDLIST\n',
    await clip({ format: 'avi' }),
    await clip({ extra: '-vn' }),
    noise,
  ]) {
    await refused(owner.upload('/me/video', contents, 'clip.mp4'), 422, 'invalid_video');
  }
});

test('without ffmpeg the original is served, cleaned of its location', async (t) => {
  t.mock.method(server.context.adapters.transcoder, 'prepare', remuxer.prepare);
  for (const options of [{}, { codec: HEVC, format: 'mov' }, { codec: VP8, format: 'webm' }]) {
    const source = await clip({ ...options, extra: TAGS });
    const { url } = await ok(owner.upload('/me/video', source));
    const { contents } = await download(url);
    assert.doesNotMatch(contents.toString('latin1'), /48\.8584|loci|\xa9xyz/);
    assert.equal(await frameHashes(contents), await frameHashes(source));
    assert.ok((await probe(contents)).sound);
  }
});
