import { ERRORS } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';

/** @import { ErrorBody, ErrorCode } from '../../common/rules' */

/**
 * Why a call failed, as plain data with a message fit to show. `offline` means that no answer
 * came; unless the request was `repeatable`, it changed nothing. `unconfirmed` means that it may
 * have, and the server cannot be asked yet.
 * @typedef {Omit<ErrorBody, 'code'> & { code: ErrorCode | 'offline' | 'unconfirmed' | 'unexpected' }} Failure
 */

export class ApiError extends Error {
  /** @param {Failure} failure */
  constructor(failure) {
    super(failure.message);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

export const offlineError = () =>
  new ApiError({ code: 'offline', message: commonStrings.unreachable });

export const unconfirmedError = () =>
  new ApiError({ code: 'unconfirmed', message: commonStrings.unconfirmed });

export const signedOutError = () =>
  new ApiError({ code: 'unauthorized', message: ERRORS.unauthorized[1] });

/**
 * @param {unknown} value
 * @returns {value is Failure}
 */
export function isFailure(value) {
  const { code, message } = Object(value);
  // An Error from a library can have both fields, but its message is not written for members.
  return !(value instanceof Error) && typeof code === 'string' && typeof message === 'string';
}

/**
 * @param {unknown} error anything caught, or a query's `error`
 * @returns {Failure}
 */
export function toFailure(error) {
  if (error instanceof ApiError) return error.failure;
  return isFailure(error) ? error : { code: 'unexpected', message: commonStrings.unexpected };
}

/** @type {Failure['code'][]} */
const TEMPORARY = [
  'offline',
  'unconfirmed',
  'unauthorized',
  'update_required',
  'rate_limited',
  'internal',
  'unavailable',
];

/**
 * Whether the same call may succeed later, so that a queue should keep it.
 * @param {unknown} error
 */
export function isTemporary(error) {
  return TEMPORARY.includes(toFailure(error).code);
}
