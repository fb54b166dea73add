import {
  EncodedPacketSink,
  FilePathSource,
  Input,
  LogLevel,
  Logging,
  MATROSKA,
  MP4,
  QTFF,
  WEBM,
} from 'mediabunny';
import { isCutOff } from './isCutOff.js';

/** @import { VideoFacts } from '../../adapters/types.js' */

const SAMPLED_FRAMES = 120;

// Its warnings about a damaged file would be lines of plain text in the JSON log.
Logging.level = LogLevel.Silent;

/**
 * Reads a video's facts from its streams, not from what its header claims.
 * @param {string} filePath
 * @returns {Promise<VideoFacts | 'cut off'>} rejects if the file is no video
 */
export default async function inspectVideo(filePath) {
  const input = new Input({
    source: new FilePathSource(filePath),
    // Browsers label a Matroska recording as WebM.
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    const format = await input.getFormat();
    const container = format === MP4 || format === QTFF ? 'mp4' : 'webm';
    if (isCutOff(filePath, container)) return 'cut off';

    const [picture] = await input.getVideoTracks();
    const tracks = [picture, ...(await input.getAudioTracks()).slice(0, 1)];
    const { packetCount, averageBitrate, averagePacketRate } = await picture.computePacketStats();
    if (!packetCount) throw new Error('The video has no frames');
    const start = Math.max(0, await input.getFirstTimestamp(tracks));
    const transfer = String((await picture.getColorSpace()).transfer);
    return {
      container,
      seconds: (await input.computeDuration(tracks)) - start,
      codec: (await picture.getCodecParameterString()) ?? '',
      width: await picture.getCodedWidth(),
      height: await picture.getCodedHeight(),
      bitsPerSecond: averageBitrate,
      frameRate: Number.isFinite(averagePacketRate) ? averagePacketRate : 0,
      skippableShare: await skippableShare(picture),
      hdr: transfer === 'hlg' || transfer === 'pq' ? transfer : null,
      isPlain: (await picture.getRotation()) === 0 && (await picture.getFirstTimestamp()) >= 0,
    };
  } finally {
    input.dispose();
  }
}

/**
 * The share of an HEVC video's first frames that no other frame refers to.
 * @param {import('mediabunny').InputVideoTrack} picture
 */
async function skippableShare(picture) {
  if ((await picture.getCodec()) !== 'hevc') return 0;
  let [frames, skippable] = [0, 0];
  for await (const { data } of new EncodedPacketSink(picture).packets()) {
    if (isSkippable(Buffer.from(data.buffer, data.byteOffset, data.length))) skippable += 1;
    frames += 1;
    if (frames === SAMPLED_FRAMES) break;
  }
  return frames && skippable / frames;
}

/**
 * A frame is a list of NAL units, each after its length. Types below 32 hold the picture, and the
 * even ones up to 14 are not referred to.
 * @param {Buffer} frame
 */
function isSkippable(frame) {
  for (let at = 0; at + 4 < frame.length; at += 4 + frame.readUInt32BE(at)) {
    const type = frame[at + 4] >> 1;
    if (type < 32) return type <= 14 && type % 2 === 0;
  }
  return false;
}
