import { DECLINE_WAIT_DAYS, MAX_GIFTS_PER_DAY } from './gifts.js';

/** Every error that the API gives: its HTTP status and its default message, fit to show. */
export const ERRORS = /** @type {const} */ ({
  bad_request: [400, 'The request could not be read.'],
  unauthorized: [401, 'Sign in to continue.'],
  invalid_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  invalid_token: [401, 'That sign-in could not be confirmed. Try again.'],
  insufficient_credits: [402, 'You need more credits for this gift.'],
  blocked: [403, 'This account has been blocked.'],
  forbidden: [403, 'You are not allowed to do that.'],
  not_found: [404, 'This is no longer available.'],
  match_closed: [404, 'This chat has ended.'],
  profile_required: [409, 'Finish your profile first.'],
  gift_pending: [409, 'You already have a gift waiting'],
  gift_from_them: [409, 'They already sent you a gift. Accept it to start chatting.'],
  already_matched: [409, 'You two have already matched.'],
  gift_declined: [409, `After a declined gift, you can send another in ${DECLINE_WAIT_DAYS} days.`],
  gift_closed: [409, 'This gift is no longer waiting.'],
  purchase_pending: [409, 'The store has not confirmed this payment yet.'],
  purchase_refunded: [409, 'The store refunded this purchase.'],
  wrong_account: [409, 'This purchase belongs to another account.'],
  pose_expired: [409, 'That pose has expired. Get a new one and record again.'],
  already_decided: [409, 'This item has already been decided.'],
  too_large: [413, 'That is too large.'],
  unsupported_type: [415, 'That content type is not supported.'],
  invalid: [422, 'Some details need another look.'],
  invalid_photo: [422, 'That file is not a photo. Use a JPEG, PNG, WebP, AVIF or HEIC.'],
  invalid_video: [422, 'That file is not a playable video. Use an MP4, MOV or WebM.'],
  video_too_long: [422, 'That video is too long.'],
  invalid_receipt: [422, 'The store did not confirm this purchase.'],
  rate_limited: [429, 'Too many requests. Try again shortly.'],
  gift_limit: [429, `You can send ${MAX_GIFTS_PER_DAY} gifts in 24 hours. Try again later.`],
  sandbox_limit: [429, 'This account has reached the limit for test purchases.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'The service is briefly unavailable. Try again in a moment.'],
  not_configured: [503, 'This is not set up on the server.'],
});

/** @typedef {keyof typeof ERRORS} ErrorCode */

/**
 * @typedef {object} ErrorBody
 * @property {ErrorCode} code
 * @property {string} message
 * @property {Record<string, string>} [fields] with `invalid`: what is wrong with each field
 * @property {'blocked'} [status] with `blocked`
 * @property {string} [giftId] with `gift_from_them`: the gift to accept
 * @property {number} [retryAfterSeconds] with `rate_limited`
 */
