import ipaddr from 'ipaddr.js';
import { APP_VERSION_HEADER } from '../../../src/common/rules/index.js';
import { requireCurrentApp } from '../appVersion.js';
import { Refusal } from '../errors.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Api } from './server.js' */

/** @typedef {{ id: string, role: 'member' | 'moderator', sessionId: string, expiresAt: Date }} Member */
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

/**
 * Checks the app's version, sign-in, role and request rate before a body is read.
 * @param {Api} api
 * @param {Context} context
 * @param {Authenticate} authenticate
 */
export function guardRoutes(api, { config: settings, limits }, authenticate) {
  api.addHook('onRequest', async (request) => {
    const { schema, config } = request.routeOptions;
    if (!('anyAppVersion' in config))
      requireCurrentApp(settings, request.headers[APP_VERSION_HEADER]);
    if (schema?.security === ANYONE) {
      if (!('unmetered' in config)) await limits.addressRequests(networkOf(request.ip));
      return;
    }
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const member = await authenticate(token).catch(async (error) => {
      await limits.addressRequests(networkOf(request.ip));
      throw error;
    });
    await limits.memberRequests(member.id);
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
