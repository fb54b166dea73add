import { randomUUID } from 'node:crypto';
import { openClassifier } from './adapters/classifier/index.js';
import { ffmpegTranscoder } from './adapters/ffmpeg.js';
import { smtpMail } from './adapters/mail.js';
import { signInAndPushAdapters } from './adapters/signInAndPush.js';
import { openStorage } from './adapters/storage/index.js';
import { storeAdapters } from './adapters/stores.js';
import { buildApp, prepareDatabase } from './app.js';
import { systemClock } from './platform/clock.js';
import { connectPostgres } from './platform/database/connect.js';
import { watchDatabase } from './platform/database/watch.js';
import { createLog, logProcessWarnings } from './platform/log.js';
import { closeOnSignal } from './platform/shutdown.js';
import { readProductionSettings } from './productionSettings.js';

/** @import { Adapters, Storage } from './adapters/types.js' */

/**
 * Runs the production server until it is told to stop.
 * @param {Record<string, string | undefined>} env
 * @param {Partial<Adapters>} [replacements] for tests, which cannot reach the real services
 */
export async function serve(env, replacements) {
  const config = await readProductionSettings(env);
  const log = createLog(config.LOG_LEVEL);
  logProcessWarnings(log);
  const mail = smtpMail(config);
  const adapters = {
    mail,
    storage: openStorage(config),
    stores: await storeAdapters(config),
    classifier: openClassifier(config),
    transcoder: ffmpegTranscoder(config.FFMPEG_PATH),
    ...(await signInAndPushAdapters(config)),
    ...replacements,
  };

  const { DATABASE_URL, REDIS_URL } = config;
  const redis = REDIS_URL
    ? await (await import('./platform/redis.js')).connectRedis(REDIS_URL, log)
    : undefined;
  const watch = await watchDatabase(DATABASE_URL, { isShared: Boolean(redis), log });
  const db = connectPostgres(DATABASE_URL, log, config);
  await prepareDatabase(db, 'production');

  const clock = systemClock;
  const appFlags = { demo: false };
  const app = await buildApp({ config, db, redis, watch, log, adapters, clock, appFlags });
  await app.listen();
  app.jobs.start();
  closeOnSignal(async () => {
    await app.close();
    redis?.close();
    await Promise.all([watch.close(), db.destroy()]);
  }, log);

  // Chat needs neither, so an outage of theirs must not keep a server from starting.
  mail.check().catch((err) => log.error({ err }, 'Mail cannot be sent. Check SMTP_URL'));
  checkStorage(adapters.storage).catch(({ cause }) =>
    log.error({ err: cause }, 'Media cannot be stored. Check the storage settings'),
  );
}

/** @param {Storage} storage */
async function checkStorage(storage) {
  const key = `check-${randomUUID()}`;
  await storage.put(key, Buffer.from('check'));
  await storage.remove(key);
}
