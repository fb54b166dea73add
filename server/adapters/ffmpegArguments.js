/** @import { VideoFacts } from './types.js' */

/** Filtering and encoding at 720p are the lesser work, and take less CPU on one thread each. */
const DECODING_THREADS = 2;
const MAX_SOURCE_PIXELS = 8192 * 4352;
const [SHORT_SIDE, LONG_SIDE] = [720, 1280];
const MAX_FRAME_RATE = 30;
const SMOOTH_FRAME_RATE = 24;
const MAX_BITS_PER_SECOND = 4_000_000;
/** H.264's Baseline, Main and High profiles, which every phone decodes. */
const COMMON_H264 = /^avc1\.(42|4d|64)/i;

const FIT_720P = [
  `scale=w='min(iw,if(gt(iw,ih),${LONG_SIDE},${SHORT_SIDE}))'`,
  `h='min(ih,if(gt(iw,ih),${SHORT_SIDE},${LONG_SIDE}))'`,
  'force_original_aspect_ratio=decrease:force_divisible_by=2:out_range=tv:flags=area',
].join(':');

/** In 10-bit luma: what is above `knee` is fitted into `room`, which ends near `WHITE_NITS`. */
const HDR = {
  hlg: { transfer: 'arib-std-b67', knee: 633, room: 175 },
  pq: { transfer: 'smpte2084', knee: 520, room: 80 },
};
const WHITE_NITS = 235;

const words = (/** @type {string} */ text) => text.split(' ');

/**
 * A lookup table and one conversion, which take a third of the time of the `tonemap` filter.
 * @param {keyof typeof HDR} hdr
 */
function toneMap(hdr) {
  const { transfer, knee, room } = HDR[hdr];
  const excess = `max(val-${knee},0)`;
  return [
    `format=yuv420p10le,lutyuv=y='min(val,${knee})+${room}*${excess}/(${room}+${excess})'`,
    `zscale=tin=${transfer}:pin=2020:min=2020_ncl:rin=tv:npl=${WHITE_NITS}:t=709:p=709:m=709:r=tv`,
  ];
}

/**
 * @param {string} source
 * @param {VideoFacts} facts
 * @param {string[]} [decoding] more options for the decoder
 */
function input(source, { container }, decoding = []) {
  return [
    ...words('-nostdin -loglevel error -max_error_rate 0.1 -filter_threads 1'),
    // Naming the container stops ffmpeg from reading an upload as a playlist of other files or URLs.
    ...words(`-protocol_whitelist file -f ${container === 'mp4' ? 'mov' : 'matroska'}`),
    ...words(`-threads ${DECODING_THREADS} -max_pixels ${MAX_SOURCE_PIXELS}`),
    ...decoding,
    ...['-i', `file:${source}`],
  ];
}

/**
 * Decodes the first frame.
 * @param {string} source
 * @param {VideoFacts} facts
 */
export const checkArguments = (source, facts) => [
  ...input(source, facts),
  ...words('-map 0:V:0 -frames:v 1 -abort_on empty_output -f null -'),
];

/**
 * @param {string} source
 * @param {string} target
 * @param {VideoFacts} facts
 */
export function convertArguments(source, target, facts) {
  const filters = [
    // First, so that no work is spent on frames that are dropped.
    ...(facts.frameRate > MAX_FRAME_RATE + 1 ? [`fps=${MAX_FRAME_RATE}`] : []),
    FIT_720P,
    ...(facts.hdr ? toneMap(facts.hdr) : []),
    'format=yuv420p',
  ];
  const picture = isFitToServe(facts)
    ? '-c:v copy'
    : `-vf ${filters.join(',')} -fpsmax ${MAX_FRAME_RATE} -c:v libx264 -preset veryfast -crf 24 -maxrate 3M -bufsize 6M`;
  const length = `-t ${facts.seconds + 0.1}`;
  return [
    ...input(source, facts, decodingShortcuts(facts)),
    ...words(`-map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1 ${length}`),
    // Some cameras write their position into the picture stream's SEI units, which are type 6.
    ...words(`${picture} -threads 1 -bsf:v filter_units=remove_types=6`),
    // The largest videos cost most, so they get the quickest motion search.
    ...(isLarge(facts) ? words('-subq 1') : []),
    ...words('-c:a aac -b:a 128k -ac 2 -ar 48000 -movflags +faststart -f mp4'),
    `file:${target}`,
    // A line for each frame, to the server. If that is killed, the write fails and ffmpeg ends too.
    ...words(`-map 0:V:0 -c copy ${length} -flush_packets 1 -f framecrc pipe:1`),
  ];
}

/** @param {VideoFacts} facts */
const isLarge = ({ width, height }) => Math.min(width, height) >= 2 * SHORT_SIDE;

/**
 * Decoding is most of the cost of a large video.
 * @param {VideoFacts} facts
 */
function decodingShortcuts(facts) {
  const { frameRate, skippableShare } = facts;
  const canSkip =
    frameRate > MAX_FRAME_RATE + 1 && frameRate * (1 - skippableShare) >= SMOOTH_FRAME_RATE;
  return [
    // Shrinking hides the block edges that the loop filter would smooth.
    ...(isLarge(facts) ? words('-skip_loop_filter:v all') : []),
    ...(skippableShare && canSkip ? words('-skip_frame:v noref') : []),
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
