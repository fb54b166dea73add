import { ERRORS } from '../../src/common/rules/index.js';
import { isOutage } from './database/outage.js';

/** @import { ErrorBody, ErrorCode } from '../../src/common/rules/index.js' */

/** An answer of "no" that the caller is meant to see. */
export class Refusal extends Error {
  /**
   * @param {ErrorCode} code
   * @param {Partial<Omit<ErrorBody, 'code'>>} [details]
   * @param {ErrorOptions} [options] a `cause` is logged, never sent
   */
  constructor(code, details = {}, options = undefined) {
    const [status, defaultMessage] = ERRORS[code];
    super(details.message ?? defaultMessage, options);
    this.status = status;
    /** @type {ErrorBody} */
    this.body = { ...details, code, message: this.message };
    if (code === 'blocked') this.body.status = 'blocked';
  }
}

/** A mistake in settings or on the command line. The operator sees its message and no stack. */
export class SetupError extends Error {}

/** @param {Record<string, string>} fields what is wrong with each */
export function invalid(fields) {
  return new Refusal('invalid', { message: Object.values(fields).join(' '), fields });
}

/**
 * Refuses with every problem at once, if there is any.
 * @param {Record<string, string | undefined>} checks each field's result from the rule book
 */
export function assertValid(checks) {
  const problems = Object.entries(checks).filter(([, problem]) => problem);
  if (problems.length) {
    throw invalid(/** @type {Record<string, string>} */ (Object.fromEntries(problems)));
  }
}

/**
 * Whether the caller is told to try again later, through no fault of their own.
 * @param {unknown} error
 */
export const isUnavailable = (error) =>
  error instanceof Refusal ? error.status === 503 : isOutage(error);

/**
 * What to tell the caller about any error. Faults on our side are logged and not described.
 * @param {unknown} error
 * @param {Pick<import('pino').Logger, 'error'>} log
 */
export function toRefusal(error, log) {
  const refusal =
    error instanceof Refusal
      ? error
      : new Refusal(isOutage(error) ? 'unavailable' : 'internal', {}, { cause: error });
  if (refusal.status >= 500) log.error({ err: refusal.cause ?? refusal }, refusal.message);
  return refusal;
}
