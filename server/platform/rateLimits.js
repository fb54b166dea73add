import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal, isUnavailable } from './errors.js';

/** @import { Config } from './config.js' */
/** @typedef {ReturnType<typeof createRateLimits>} RateLimits */

const SECONDS_IN = { 'a minute': 60, 'an hour': 3600, 'a day': 86400 };

/**
 * Each limit is a function that counts one use by a member or address, or refuses it. With Redis
 * the processes count together, and while it is unavailable each counts alone.
 *
 * It gives a function to call with the error if the work then fails. That takes the use back after
 * an outage, so that retrying through one never ends in a 429, and throws the error again.
 * @param {Config} config
 * @param {import('./redis.js').SharedRedis} [redis]
 */
export function createRateLimits(config, redis) {
  /**
   * @param {keyof Config & `${string}_PER_${'MINUTE' | 'HOUR' | 'DAY'}`} setting
   * @param {string} what
   * @param {keyof typeof SECONDS_IN} period
   */
  function limit(setting, what, period) {
    const points = config[setting];
    const rule = { points, duration: SECONDS_IN[period], keyPrefix: `gift-dating:${setting}` };
    const local = new RateLimiterMemory(rule);
    const limiter = redis
      ? new RateLimiterRedis({ ...rule, storeClient: redis.commands, insuranceLimiter: local })
      : local;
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
      return async (/** @type {unknown} */ error) => {
        if (isUnavailable(error)) await limiter.reward(who);
        throw error;
      };
    };
  }

  return {
    memberRequests: limit('MEMBER_REQUESTS_PER_MINUTE', 'requests', 'a minute'),
    addressRequests: limit('ADDRESS_REQUESTS_PER_MINUTE', 'requests', 'a minute'),
    addressCodes: limit('ADDRESS_CODES_PER_HOUR', 'codes for one network', 'an hour'),
    refreshes: limit('REFRESHES_PER_HOUR', 'renewals of a sign-in', 'an hour'),
    messages: limit('MESSAGES_PER_MINUTE', 'messages', 'a minute'),
    uploads: limit('UPLOADS_PER_HOUR', 'uploads', 'an hour'),
    reports: limit('REPORTS_PER_DAY', 'reports', 'a day'),
    poses: limit('POSES_PER_DAY', 'poses', 'a day'),
  };
}
