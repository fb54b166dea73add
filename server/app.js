import { authenticate } from './features/auth/accessTokens.js';
import { hashMissingMailboxes } from './features/auth/mailbox.js';
import { chatEvents } from './features/chat/events.js';
import { oldestInQueues } from './features/figures/oldestInQueues.js';
import { impactPageRoutes } from './features/impact/pages/routes.js';
import { JOBS, ROUTES } from './features/index.js';
import { unsubscribeRoutes } from './features/mail/unsubscribe.js';
import { noticeJobs } from './features/notices/jobs.js';
import { blockOldAliases } from './features/moderation/blockOldAliases.js';
import { encryptOldPositions } from './features/places/encryptOldPositions.js';
import { importCities } from './features/places/importCities.js';
import { recordRequestOutcomes } from './features/requests/hooks.js';
import { SQL_FILES } from './features/sqlFiles.js';
import { createVideoConverter } from './features/videos/conversion/converter.js';
import { createContext } from './platform/context.js';
import { claimDatabase, migrate } from './platform/database/migrate.js';
import { SetupError } from './platform/errors.js';
import { guardRoutes } from './platform/http/access.js';
import { createHttpServer } from './platform/http/server.js';
import { serveWebApp } from './platform/http/webApp.js';
import { createJobRunner } from './platform/jobs.js';
import { createRealtime } from './platform/realtime.js';

/** @import { AddressInfo } from 'node:net' */
/** @import { Parts } from './platform/context.js' */
/** @import { Database } from './platform/database/tables.js' */
/** @import { Api } from './platform/http/server.js' */

/** @typedef {Awaited<ReturnType<typeof buildApp>>} App */

/**
 * Makes a database, new or from any earlier release, ready to serve.
 * @param {Database} db
 * @param {string} purpose
 */
export async function prepareDatabase(db, purpose) {
  await claimDatabase(db, purpose);
  await migrate(db, SQL_FILES);
  await importCities(db);
}

/**
 * The whole server, over a prepared database that stays the caller's to close.
 * @param {Parts} parts
 */
export async function buildApp(parts) {
  const context = createContext(parts);
  await hashMissingMailboxes(context);
  await encryptOldPositions(context);
  await blockOldAliases(context);
  const identify = (/** @type {unknown} */ token) => authenticate(context.scope(), token);
  const http = await createHttpServer(context);
  const realtime = createRealtime(http.server, context, identify);
  const metrics =
    context.config.METRICS_PORT === undefined
      ? undefined
      : (await import('./platform/metrics.js')).createMetrics(context, {
          http,
          countSockets: realtime.countSockets,
          oldestInQueues: () => oldestInQueues(context.scope()),
        });
  const publicUrl = () => context.config.PUBLIC_URL ?? http.listeningOrigin;
  const converter = createVideoConverter(context);
  const jobs = createJobRunner(context, [
    ...JOBS,
    ...converter.jobs,
    ...noticeJobs(publicUrl, context.adapters.push),
  ]);

  /**
   * Routes added here need a signed-in member unless their schema says otherwise.
   * @param {string} prefix
   * @param {(api: Api) => void} define
   */
  async function addRoutes(prefix, define) {
    const plugin = async (/** @type {Api} */ api) => {
      guardRoutes(api, context, identify);
      recordRequestOutcomes(api, context);
      define(api);
    };
    await http.register(plugin, { prefix });
  }

  await addRoutes('/api', (api) => ROUTES.forEach((routes) => routes(api, context)));
  await addRoutes('/unsubscribe', (api) => unsubscribeRoutes(api, context));
  await addRoutes('/impact', (api) => impactPageRoutes(api, context));
  await serveWebApp(http);
  chatEvents(realtime, context);

  return {
    context,
    http,
    jobs,
    addRoutes,
    /** @returns {Promise<number>} the port */
    async listen() {
      const { HOST: host, PORT: port } = context.config;
      await http.listen({ host, port }).catch((error) => {
        if (error.code !== 'EADDRINUSE') throw error;
        throw new SetupError(`Port ${port} is taken. Stop what is using it, or choose another.`);
      });
      await metrics?.listen();
      return /** @type {AddressInfo} */ (http.server.address()).port;
    },
    async close() {
      metrics?.close();
      await Promise.all([realtime.close(), http.close(), jobs.stop(), converter.close()]);
    },
  };
}
