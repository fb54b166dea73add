import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { MINUTE } from '../platform/clock.js';
import { Refusal } from '../platform/errors.js';
import { workQueue } from '../platform/workQueue.js';

/** @import { Transcoder, VideoFacts } from './types.js' */

const run = promisify(execFile);

const THREADS = 2;
const TIME_LIMIT = 5 * MINUTE;
const MAX_SOURCE_PIXELS = 8192 * 4352;
const [SHORT_SIDE, LONG_SIDE] = [720, 1280];
const MAX_BITS_PER_SECOND = 4_000_000;
/** H.264's Baseline, Main and High profiles, which every phone decodes. */
const COMMON_H264 = /^avc1\.(42|4d|64)/i;

const FIT_720P = [
  `scale=w='min(iw,if(gt(iw,ih),${LONG_SIDE},${SHORT_SIDE}))'`,
  `h='min(ih,if(gt(iw,ih),${SHORT_SIDE},${LONG_SIDE}))'`,
  'force_original_aspect_ratio=decrease:force_divisible_by=2:out_range=tv',
].join(':');

/** @param {'hlg' | 'pq'} hdr */
const toneMap = (hdr) => [
  `zscale=tin=${hdr === 'hlg' ? 'arib-std-b67' : 'smpte2084'}:pin=2020:min=2020_ncl:t=linear:npl=100`,
  'format=gbrpf32le,zscale=p=709,tonemap=hable:desat=0,zscale=t=709:m=709:r=tv',
];

/** @param {string} command */
export const isFfmpegInstalled = (command) =>
  run(command, ['-version']).then(
    () => true,
    () => false,
  );

/**
 * Makes H.264/AAC MP4s of at most 720p, a few at a time and at a low priority.
 * @param {string} command
 * @returns {Transcoder}
 */
export function ffmpegTranscoder(command) {
  const enqueue = workQueue({
    atOnce: 2,
    maxWaiting: 16,
    whenFull: 'Many videos are being prepared right now. Try again in a few minutes.',
  });

  /** @param {string[]} args */
  async function convert(args) {
    const running = run(command, args, { timeout: TIME_LIMIT, killSignal: 'SIGKILL' });
    if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    await running.catch((cause) => {
      if (cause.killed) {
        const message = 'That video took too long to prepare. Try a shorter or smaller one.';
        throw new Refusal('invalid_video', { message }, { cause });
      }
      const isTheFilesFault = typeof cause.code === 'number' && !/No space/.test(cause.stderr);
      throw isTheFilesFault ? new Refusal('invalid_video', {}, { cause }) : cause;
    });
  }

  return {
    prepare: (source, target, facts) => enqueue(() => convert(argumentsFor(source, target, facts))),
  };
}

/**
 * @param {string} source
 * @param {string} target
 * @param {VideoFacts} facts
 */
function argumentsFor(source, target, facts) {
  const words = (/** @type {string} */ text) => text.split(' ');
  // Naming the container stops ffmpeg from reading an upload as a playlist of other files or URLs.
  const input = `-protocol_whitelist file -f ${facts.container === 'mp4' ? 'mov' : 'matroska'}`;
  const filters = [FIT_720P, ...(facts.hdr ? toneMap(facts.hdr) : []), 'format=yuv420p'];
  const picture = isFitToServe(facts)
    ? '-c:v copy'
    : `-vf ${filters.join(',')} -fpsmax 30 -c:v libx264 -preset veryfast -crf 24 -maxrate 3M -bufsize 6M`;
  return [
    ...words(`-nostdin -loglevel error -max_error_rate 0.1 -filter_threads ${THREADS}`),
    ...words(`${input} -threads ${THREADS} -max_pixels ${MAX_SOURCE_PIXELS} -i`),
    `file:${source}`,
    ...words(`-map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1 -t ${facts.seconds + 0.1}`),
    // Some cameras write their position into the picture stream's SEI units, which are type 6.
    ...words(`${picture} -threads ${THREADS} -bsf:v filter_units=remove_types=6`),
    ...words('-c:a aac -b:a 128k -ac 2 -ar 48000 -movflags +faststart -f mp4'),
    `file:${target}`,
  ];
}

/**
 * Whether the picture can be copied as it is.
 * @param {VideoFacts} facts
 */
function isFitToServe({ container, codec, width, height, isPlain, hdr, bitsPerSecond }) {
  return (
    container === 'mp4' &&
    COMMON_H264.test(codec) &&
    Math.min(width, height) <= SHORT_SIDE &&
    Math.max(width, height) <= LONG_SIDE &&
    bitsPerSecond <= MAX_BITS_PER_SECOND &&
    isPlain &&
    !hdr
  );
}
