import { FilePathSource, Input, LogLevel, Logging, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import { isCutOff } from './isCutOff.js';

/** @import { VideoFacts } from '../../adapters/types.js' */

// Its remarks on a damaged file would be lines of plain text in the JSON log.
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
    const { packetCount, averageBitrate } = await picture.computePacketStats();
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
      hdr: transfer === 'hlg' || transfer === 'pq' ? transfer : null,
      isPlain: (await picture.getRotation()) === 0 && (await picture.getFirstTimestamp()) >= 0,
    };
  } finally {
    input.dispose();
  }
}
