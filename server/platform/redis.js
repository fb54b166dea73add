import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { SECOND } from './clock.js';
import { SetupError } from './errors.js';

/** @import { Logger } from 'pino' */
/** @typedef {Awaited<ReturnType<typeof connectRedis>>} SharedRedis */

const CONNECTION = {
  lazyConnect: true,
  connectTimeout: 3 * SECOND,
  socketTimeout: 3 * SECOND,
  retryStrategy: () => SECOND / 2,
};
const ignore = () => {};

/**
 * Carries events and request counts between server processes. While Redis is unavailable its commands
 * fail at once and are never queued, and each process serves its own members alone.
 * @param {string} url
 * @param {Logger} log
 */
export async function connectRedis(url, log) {
  const commands = new Redis(url, {
    ...CONNECTION,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    maxRetriesPerRequest: 0,
    commandTimeout: SECOND,
  });
  // Its subscriptions must wait for the connection instead, however long that takes.
  const subscriber = new Redis(url, { ...CONNECTION, maxRetriesPerRequest: null });
  const clients = [commands, subscriber];
  const isReady = () => clients.every(({ status }) => status === 'ready');

  /** @type {NodeJS.ErrnoException | undefined} */
  let lastError;
  for (const client of clients) client.on('error', (error) => (lastError = error));
  await Promise.all(clients.map((client) => client.connect())).catch((error) => {
    clients.forEach((client) => client.disconnect());
    throw new SetupError(`Cannot connect to Redis: ${lastError?.message || error.message}.`);
  });

  // A subscriber sends nothing, so only a ping shows that its connection has gone silent.
  const heartbeat = setInterval(() => {
    if (isReady()) subscriber.ping().catch(ignore);
    else log.warn({ err: lastError }, 'Redis is unavailable');
  }, 5 * SECOND).unref();

  /** The adapter does not handle a failed publish, which would end the process. */
  const publisher = Object.assign(Object.create(commands), {
    publish: (/** @type {string} */ channel, /** @type {Buffer} */ message) =>
      commands.publish(channel, message).catch(ignore),
  });

  return {
    commands,
    adapter: createAdapter(publisher, subscriber, { key: 'gift-dating' }),
    isReady,
    /**
     * Calls back now and after each gap, once the subscriptions are in place.
     * @param {() => void} listener
     */
    onJoined(listener) {
      const confirm = () => void (isReady() && subscriber.ping().then(listener, ignore));
      for (const client of clients) client.on('ready', confirm);
      confirm();
    },
    close() {
      clearInterval(heartbeat);
      clients.forEach((client) => client.disconnect());
    },
  };
}
