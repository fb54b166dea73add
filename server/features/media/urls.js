import { timingSafeEqual } from 'node:crypto';
import { HOUR } from '../../platform/clock.js';
import { keyedHash } from '../../platform/keys.js';

/** @import { OwnPhoto, Photo } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** A URL stays the same for one window, so that it is cached, and lapses at the end of the next. */
const WINDOW = 12 * HOUR;
const SIGNATURE_LENGTH = 22;

/** @typedef {'member' | 'moderator'} Audience */
/** @typedef {{ expires: number, audience: Audience, signature: string }} Pass */

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Omit<Pass, 'signature'>} terms
 */
function sign({ keys }, path, { expires, audience }) {
  return keyedHash(keys.mediaUrls, `${path} ${expires} ${audience}`).slice(0, SIGNATURE_LENGTH);
}

/**
 * Signs an upload once, and gives the URL of any of its files.
 * @param {Scope} scope
 * @param {string} path
 * @param {Audience} [audience]
 */
function signedUrls(scope, path, audience = 'member') {
  const expires = ((Math.floor(+scope.realNow / WINDOW) + 2) * WINDOW) / 1000;
  const signature = sign(scope, path, { expires, audience });
  const query = `expires=${expires}&audience=${audience}&signature=${signature}`;
  return (/** @type {string} */ file) => `/api/media/${path}/${file}?${query}`;
}

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Pass} pass
 */
export function isValidPass(scope, path, pass) {
  const given = Buffer.from(pass.signature);
  const expected = Buffer.from(sign(scope, path, pass));
  return (
    pass.expires * 1000 > +scope.realNow &&
    given.length === expected.length &&
    timingSafeEqual(given, expected)
  );
}

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Audience} [audience]
 * @returns {Photo}
 */
export function photoUrls(scope, path, audience) {
  const urlOf = signedUrls(scope, path, audience);
  return { url: urlOf('card.jpg'), thumbnailUrl: urlOf('thumbnail.jpg') };
}

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Audience} [audience]
 * @returns {OwnPhoto}
 */
export const photoWithPath = (scope, path, audience) => ({
  path,
  ...photoUrls(scope, path, audience),
});

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Audience} [audience]
 */
export const videoUrl = (scope, path, audience) => signedUrls(scope, path, audience)('video.mp4');

/**
 * @param {Scope} scope
 * @param {string} path
 */
export const logoUrl = (scope, path) => signedUrls(scope, path)('logo.png');
