import { timingSafeEqual } from 'node:crypto';
import { UNUSED_UPLOAD_HOURS } from '../../../src/common/rules/index.js';
import { HOUR } from '../../platform/clock.js';
import { keyedHash } from '../../platform/keys.js';

/** @import { OwnPhoto, Photo } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** A URL stays the same for one window, so that it is cached, and expires at the end of the next. */
const WINDOW = 12 * HOUR;
const SIGNATURE_LENGTH = 22;

/**
 * An `owner` also gets a photo that is held for review. A `reporter` gets thumbnails only, also of a
 * deleted account, to recognise whom they report.
 * @typedef {'member' | 'owner' | 'reporter' | 'moderator'} Audience
 */
/** @typedef {{ expires: number, audience: Audience, signature: string }} Signature */

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Omit<Signature, 'signature'>} terms
 */
function sign({ keys }, path, { expires, audience }) {
  return keyedHash(keys.mediaUrls, `${path} ${expires} ${audience}`).slice(0, SIGNATURE_LENGTH);
}

/**
 * Signs an upload once, and gives the URL of any of its files.
 * @param {Scope} scope
 * @param {string} path
 * @param {Audience} [audience]
 * @param {number} [expiresAt] in milliseconds
 */
function signedUrls(
  scope,
  path,
  audience = 'member',
  expiresAt = (Math.floor(+scope.realNow / WINDOW) + 2) * WINDOW,
) {
  const expires = Math.floor(expiresAt / 1000);
  const signature = sign(scope, path, { expires, audience });
  const query = `expires=${expires}&audience=${audience}&signature=${signature}`;
  return (/** @type {string} */ file) => `/api/media/${path}/${file}?${query}`;
}

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Signature} signed
 */
export function isValidSignature(scope, path, signed) {
  const given = Buffer.from(signed.signature);
  const expected = Buffer.from(sign(scope, path, signed));
  return (
    signed.expires * 1000 > +scope.realNow &&
    given.length === expected.length &&
    timingSafeEqual(given, expected)
  );
}

/** @type {(urlOf: (file: string) => string) => Photo} */
const bothSizes = (urlOf) => ({ url: urlOf('card.jpg'), thumbnailUrl: urlOf('thumbnail.jpg') });

/**
 * @param {Scope} scope
 * @param {string} path
 * @param {Audience} [audience]
 */
export const photoUrls = (scope, path, audience) => bothSizes(signedUrls(scope, path, audience));

/**
 * Its URLs last as long as an unused upload does, since a draft profile has no way to renew them.
 * @param {Scope} scope
 * @param {string} path
 * @returns {OwnPhoto}
 */
export function newPhoto(scope, path) {
  const expiresAt = +scope.realNow + UNUSED_UPLOAD_HOURS * HOUR;
  return { path, ...bothSizes(signedUrls(scope, path, 'owner', expiresAt)) };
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
