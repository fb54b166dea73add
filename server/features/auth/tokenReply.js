import { REFRESH_COOKIE_HEADER } from '../../../src/common/rules/index.js';
import { REFRESH_LIFETIME } from './sessions.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Tokens } from '../../../src/common/rules/index.js' */

const COOKIE = 'refresh_token';
const COOKIE_SCOPE = /** @type {const} */ ({
  path: '/api/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
});

/**
 * Another site cannot send this header, so requiring it also keeps the cookie from being misused.
 * @param {Pick<FastifyRequest, 'headers'>} request
 */
const usesCookie = (request) => REFRESH_COOKIE_HEADER in request.headers;

/**
 * A browser gets its refresh token as a cookie that scripts cannot read.
 * @param {Pick<FastifyReply, 'request' | 'setCookie'>} reply
 * @param {Required<Tokens>} tokens
 * @returns {Tokens}
 */
export function deliverTokens(reply, tokens) {
  if (!usesCookie(reply.request)) return tokens;
  const { refreshToken, ...rest } = tokens;
  reply.setCookie(COOKIE, refreshToken, { ...COOKIE_SCOPE, maxAge: REFRESH_LIFETIME / 1000 });
  return rest;
}

/** @param {Pick<FastifyRequest, 'headers' | 'cookies'> & { body: { refreshToken?: string } }} request */
export function refreshTokenOf(request) {
  return (usesCookie(request) ? request.cookies[COOKIE] : request.body.refreshToken) ?? '';
}

/** @param {Pick<FastifyReply, 'request' | 'clearCookie'>} reply */
export function forgetRefreshToken(reply) {
  if (usesCookie(reply.request)) reply.clearCookie(COOKIE, COOKIE_SCOPE);
}
