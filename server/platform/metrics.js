import { once } from 'node:events';
import { createServer } from 'node:http';
import { Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from './clock.js';
import { poolOf } from './database/connect.js';
import { SetupError } from './errors.js';

/** @import { Context } from './context.js' */
/** @import { Api } from './http/server.js' */

/**
 * @typedef {object} Sources
 * @property {Api} http before any route is added
 * @property {() => number} countSockets
 * @property {() => Promise<Record<string, Date | null>>} oldestInQueues
 */

const PREFIX = 'gift_dating_';
const LATENCY_BUCKETS = [0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

/**
 * Prometheus metrics, on a port of their own so that the public proxy never exposes them.
 * @param {Context} context
 * @param {Sources} sources
 */
export function createMetrics(context, sources) {
  const { config, log } = context;
  const registry = new Registry();
  timeRequests(registry, sources.http);
  addGauges(registry, context, sources);

  const server = createServer(async (request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    const text = await registry.metrics();
    response.writeHead(200, { 'content-type': registry.contentType }).end(text);
  });

  return {
    async listen() {
      await once(server.listen(config.METRICS_PORT, config.METRICS_HOST), 'listening').catch(
        (error) => {
          throw new SetupError(`Cannot serve metrics on METRICS_PORT: ${error.message}.`);
        },
      );
      const { port } = /** @type {import('node:net').AddressInfo} */ (server.address());
      log.info({ port }, 'Serving metrics');
    },
    close: () => server.close().closeAllConnections(),
  };
}

/**
 * @param {Registry} registry
 * @param {Api} http
 */
function timeRequests(registry, http) {
  const latency = new Histogram({
    name: `${PREFIX}request_duration_seconds`,
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: LATENCY_BUCKETS,
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    latency.observe(labels, reply.elapsedTime / SECOND);
    done();
  });
}

/**
 * @param {Registry} registry
 * @param {Context} context
 * @param {Sources} sources
 */
function addGauges(registry, { clock, db, log }, { countSockets, oldestInQueues }) {
  /**
   * A gauge that cannot be read is left out, so that the rest still show during an outage.
   * @param {string} name
   * @param {string} help
   * @param {string} label
   * @param {() => Promise<[label: string, value: number][]>} read
   */
  function gauge(name, help, label, read) {
    new Gauge({
      name: PREFIX + name,
      help,
      labelNames: [label],
      registers: [registry],
      async collect() {
        const values = await read().catch((err) => log.warn({ err }, `Cannot read ${name}`));
        this.reset();
        for (const [key, value] of values ?? []) this.set({ [label]: key }, value);
      },
    });
  }

  new Gauge({
    name: `${PREFIX}sockets`,
    help: 'Signed-in sockets on this process',
    registers: [registry],
    collect() {
      this.set(countSockets());
    },
  });
  // This one comes before those that query, so that it does not count them.
  gauge('pool', 'Database connections, and queries waiting for one', 'state', async () => {
    const pool = poolOf(db);
    if (!pool) return [];
    return Object.entries({
      max: pool.options.max,
      busy: pool.totalCount - pool.idleCount,
      idle: pool.idleCount,
      waiting: pool.waitingCount,
    });
  });
  gauge('job_last_success_timestamp_seconds', 'On any process; 0 if never', 'task', async () => {
    const runs = await db.selectFrom('jobRuns').select(['name', 'succeededAt']).execute();
    return runs.map(({ name, succeededAt }) => [name, Number(succeededAt) / SECOND]);
  });
  gauge('queue_oldest_age_seconds', 'The longest wait; 0 if empty', 'queue', async () =>
    Object.entries(await oldestInQueues()).map(([queue, since]) => [
      queue,
      since ? Math.max(0, +clock.now() - +since) / SECOND : 0,
    ]),
  );
}
