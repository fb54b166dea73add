import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { Type } from 'typebox';
import { SECOND } from '../../platform/clock.js';
import { hasRoom } from '../../platform/disk.js';
import { Refusal } from '../../platform/errors.js';
import { ANYONE, ANY_APP_VERSION, UNMETERED } from '../../platform/http/access.js';
import { PublicConfig } from './schemas.js';

const READY_WITHIN_MS = 3 * SECOND;

const Status = Type.Object({ status: Type.String() });
const Readiness = Type.Object({
  ...Status.properties,
  problems: Type.Optional(Type.Array(Type.String())),
});

/** @type {import('../index.js').Routes} */
export function serviceRoutes(api, { adapters, config, appFlags, db, redis }) {
  async function isDiskFull() {
    const folders = [tmpdir(), adapters.storage.folder].filter((folder) => folder !== undefined);
    const rooms = folders.map((folder) => hasRoom(folder, config.MIN_FREE_DISK_MB));
    return (await Promise.all(rooms)).includes(false);
  }

  api.get('/health', {
    config: UNMETERED,
    logLevel: 'warn',
    schema: {
      summary: 'Whether the process is alive',
      security: ANYONE,
      response: { 200: Status },
    },
    handler: async () => ({ status: 'ok' }),
  });

  api.get('/ready', {
    config: UNMETERED,
    logLevel: 'warn',
    schema: {
      summary: 'Whether the process can serve: "ok", or "degraded" with its `problems`',
      security: ANYONE,
      response: { 200: Readiness },
    },
    async handler() {
      const answered = await Promise.race([
        sql`select`.execute(db),
        sleep(READY_WITHIN_MS, false, { ref: false }),
      ]);
      if (!answered) throw new Refusal('unavailable');
      const problems = [
        ...(redis?.isReady() === false ? ['redis_unavailable'] : []),
        ...((await isDiskFull()) ? ['disk_full'] : []),
      ];
      return problems.length ? { status: 'degraded', problems } : { status: 'ok' };
    },
  });

  api.get('/openapi.json', {
    schema: {
      summary: 'This document',
      security: ANYONE,
      response: { 200: Type.Unknown({ type: 'object', additionalProperties: true }) },
    },
    handler: async () => api.swagger(),
  });

  api.get('/config', {
    config: ANY_APP_VERSION,
    schema: {
      summary: 'What the app needs before sign-in',
      security: ANYONE,
      response: { 200: PublicConfig },
    },
    handler: async () => ({
      ...appFlags,
      providers: {
        apple: Boolean(adapters.appleSignIn),
        google: adapters.googleSignIn?.clientIds ?? null,
      },
      minimumAppVersion: config.MINIMUM_APP_VERSION,
      storeLinks: {
        appStore: config.APP_STORE_URL ?? null,
        playStore: config.PLAY_STORE_URL ?? null,
      },
      links: {
        terms: config.TERMS_URL,
        privacy: config.PRIVACY_URL,
        communityRules: config.COMMUNITY_RULES_URL,
        childSafety: config.CHILD_SAFETY_URL,
        support: config.SUPPORT_URL,
      },
    }),
  });
}
