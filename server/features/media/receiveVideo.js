import { Piscina } from 'piscina';
import {
  MAX_SELFIE_SECONDS,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_SECONDS,
} from '../../../src/common/rules/index.js';
import { MINUTE } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';
import { memberOf } from '../../platform/http/access.js';
import { ORIGINAL, registerMedia, storageKey } from './library.js';
import { receiveUpload } from './receiveUpload.js';

/** @import { VideoFacts } from '../../adapters/types.js' */
/** @import { Context } from '../../platform/context.js' */
/** @import { UploadRequest } from './receiveUpload.js' */

/** @typedef {{ path: string, durationSec: number, facts: VideoFacts }} StoredVideo */

const LIMIT = { what: 'video', maxBytes: MAX_VIDEO_BYTES, atOnce: 3 };
const MAX_SECONDS = { video: MAX_VIDEO_SECONDS, selfie: MAX_SELFIE_SECONDS };

// A file's own tables say how much there is to parse, so that happens where it can be stopped.
const inspector = new Piscina({
  filename: new URL('inspectVideo.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 4 },
});

/**
 * Checks a request's video and stores it as it came. It is swept unless put to use.
 * @param {Context} context
 * @param {UploadRequest} request
 * @param {'video' | 'selfie'} kind
 */
export function receiveVideo(context, request, kind) {
  return receiveUpload(context, request, LIMIT, (filePath) =>
    storeVideo(context, kind, memberOf(request).id, filePath),
  );
}

/**
 * @param {Context} context
 * @param {'video' | 'selfie'} kind
 * @param {string} ownerId
 * @param {string} filePath in a scratch folder
 * @returns {Promise<StoredVideo>}
 */
async function storeVideo({ adapters, scope }, kind, ownerId, filePath) {
  const facts = await inspect(filePath);
  const durationSec = Math.round(facts.seconds);
  if (durationSec > MAX_SECONDS[kind]) {
    const message = `That video is ${durationSec} seconds long. The limit is ${MAX_SECONDS[kind]}.`;
    throw new Refusal('video_too_long', { message });
  }
  await adapters.transcoder.check?.(filePath, facts);
  const path = await registerMedia(scope(), kind, ownerId);
  await adapters.storage.putFile(storageKey(path, ORIGINAL), filePath);
  return { path, durationSec, facts };
}

/**
 * @param {string} filePath
 * @returns {Promise<VideoFacts>}
 */
async function inspect(filePath) {
  const facts = await inspector
    .run(filePath, { signal: AbortSignal.timeout(MINUTE) })
    .catch((cause) => Promise.reject(new Refusal('invalid_video', {}, { cause })));
  if (facts === 'cut off') {
    const message = 'That video is incomplete: the file ends too early. Record or choose it again.';
    throw new Refusal('invalid_video', { message });
  }
  return facts;
}
