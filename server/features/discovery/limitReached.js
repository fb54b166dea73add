import { HOUR, SECOND } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Scope } from '../../platform/context.js' */

const MESSAGES = {
  card_limit: (/** @type {string} */ most, /** @type {string} */ wait) =>
    `Discover shows up to ${most} profiles a day. There will be more ${wait}.`,
  like_limit: (/** @type {string} */ most, /** @type {string} */ wait) =>
    `You’ve sent today’s ${most} likes. You can like again ${wait}.`,
};

/**
 * @param {Scope} scope
 * @param {keyof typeof MESSAGES} code
 * @param {{ perDay: number, renewsAt: Date }} allowance
 */
export function limitReached({ now }, code, { perDay, renewsAt }) {
  const waitMs = +renewsAt - +now;
  const hours = Math.ceil(waitMs / HOUR);
  const wait = hours > 1 ? `in ${hours} hours` : 'within the hour';
  return new Refusal(code, {
    message: MESSAGES[code](perDay.toLocaleString('en'), wait),
    retryAfterSeconds: Math.ceil(waitMs / SECOND),
  });
}
