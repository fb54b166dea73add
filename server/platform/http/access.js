import ipaddr from 'ipaddr.js';
import { APP_VERSION_HEADER } from '../../../src/common/rules/index.js';
import { requireCurrentApp } from '../appVersion.js';
import { Refusal, isUnavailable } from '../errors.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Api } from './server.js' */

/** @typedef {{ id: string, role: 'member' | 'moderator', sessionId: string, expiresAt: Date }} Member */
/** @typedef {Context['limits']['memberRequests']} Limit */
/** @typedef {(token: unknown) => Promise<Member>} Authenticate */

// A route needs a signed-in member unless its schema's `security` is one of these. The OpenAPI
// document and the guard read the same field, so they cannot disagree.
/** @type {Record<string, string[]>[]} */
export const ANYONE = [];
export const MODERATORS = [{ bearer: ['moderator'] }];

/** A route `config` for what a signed-out app fetches in bulk, or must always reach. */
export const UNMETERED = { unmetered: true };

/** A route `config` for what an app needs in order to offer its update. */
export const ANY_APP_VERSION = { anyAppVersion: true };

/** @type {WeakMap<object, Member>} */
const members = new WeakMap();

/**
 * Who is calling a route that needs sign-in.
 * @param {Pick<FastifyRequest, 'id'>} request
 */
export function memberOf(request) {
  const member = members.get(request);
  if (!member) throw new Refusal('unauthorized');
  return member;
}

/** @type {WeakMap<object, Awaited<ReturnType<Limit>>[]>} */
const refunds = new WeakMap();

/**
 * Counts a request toward a limit, and takes that back if it ends in a 503.
 * @param {Pick<FastifyRequest, 'id'>} request
 * @param {Limit} limit
 * @param {string} who
 */
export async function countRequest(request, limit, who) {
  const refund = await limit(who);
  refunds.set(request, [...(refunds.get(request) ?? []), refund]);
}

/**
 * Checks the app's version, sign-in, role and request rate before a body is read.
 * @param {Api} api
 * @param {Context} context
 * @param {Authenticate} authenticate
 */
export function guardRoutes(api, { config: settings, limits }, authenticate) {
  api.addHook('onError', async (request, _reply, error) => {
    await Promise.allSettled((refunds.get(request) ?? []).map((refund) => refund(error)));
  });

  api.addHook('onRequest', async (request) => {
    const { schema, config } = request.routeOptions;
    if (!('anyAppVersion' in config))
      requireCurrentApp(settings, request.headers[APP_VERSION_HEADER]);
    if (schema?.security === ANYONE) {
      if ('unmetered' in config) return;
      await countRequest(request, limits.addressRequests, networkOf(request.ip));
      return;
    }
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const member = await authenticate(token).catch(async (error) => {
      if (!isUnavailable(error)) await limits.addressRequests(networkOf(request.ip));
      throw error;
    });
    await countRequest(request, limits.memberRequests, member.id);
    if (schema?.security === MODERATORS && member.role !== 'moderator') {
      throw new Refusal('forbidden', { message: 'Only moderators can do that.' });
    }
    members.set(request, member);
  });
}

/**
 * An IPv6 subscriber has a whole /64 of addresses to choose from, so those count as one.
 * @param {string} address
 */
export function networkOf(address) {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : address;
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : String(parsed);
}
