import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './errors.js';

/** @import { Config } from './config.js' */
/** @typedef {ReturnType<typeof createRateLimits>} RateLimits */

const SECONDS_IN = { 'a minute': 60, 'an hour': 3600, 'a day': 86400 };

/**
 * Each limit is a function that counts one use by a member or address, or refuses it.
 * @param {Config} config
 */
export function createRateLimits(config) {
  /**
   * @param {number} points
   * @param {string} what
   * @param {keyof typeof SECONDS_IN} period
   */
  function limit(points, what, period) {
    const limiter = new RateLimiterMemory({ points, duration: SECONDS_IN[period] });
    return async (/** @type {string} */ who) => {
      try {
        await limiter.consume(who);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal('rate_limited', {
          message: `The limit is ${points} ${what} ${period}. Try again later.`,
          retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
        });
      }
    };
  }

  return {
    memberRequests: limit(config.MEMBER_REQUESTS_PER_MINUTE, 'requests', 'a minute'),
    addressRequests: limit(config.ADDRESS_REQUESTS_PER_MINUTE, 'requests', 'a minute'),
    messages: limit(config.MESSAGES_PER_MINUTE, 'messages', 'a minute'),
    uploads: limit(config.UPLOADS_PER_HOUR, 'uploads', 'an hour'),
    reports: limit(config.REPORTS_PER_DAY, 'reports', 'a day'),
  };
}
