import { object, string } from 'yup';
import { ffmpegTranscoder, isFfmpegInstalled } from './adapters/ffmpeg.js';
import { smtpMail } from './adapters/mail.js';
import { signInAndPushAdapters } from './adapters/signInAndPush.js';
import { diskStorage } from './adapters/storage/disk.js';
import { STORE_SETTINGS, storeAdapters } from './adapters/stores.js';
import { buildApp, prepareDatabase } from './app.js';
import { systemClock } from './platform/clock.js';
import { SETTINGS, readSettings } from './platform/config.js';
import { connectPostgres } from './platform/database/connect.js';
import { SetupError } from './platform/errors.js';
import { createLog } from './platform/log.js';
import { closeOnSignal } from './platform/shutdown.js';

const PRODUCTION_SETTINGS = SETTINGS.concat(
  object({
    DATABASE_URL: string().required(),
    SMTP_URL: string().required(),
    MAIL_FROM: string().required(),
    MEDIA_DIR: string().required(),
    ...STORE_SETTINGS,
  }),
);

/**
 * The production server's parts, which the operator's commands share.
 * @param {Record<string, string | undefined>} env
 * @returns {Promise<import('./platform/context.js').Parts>}
 */
export async function openProduction(env) {
  const config = readSettings(PRODUCTION_SETTINGS, env);
  if (!(await isFfmpegInstalled(config.FFMPEG_PATH))) {
    throw new SetupError('Videos need ffmpeg. Install it, or set FFMPEG_PATH to the program.');
  }
  const log = createLog(config.LOG_LEVEL);
  const db = connectPostgres(config.DATABASE_URL, log);
  await prepareDatabase(db, 'production');
  const adapters = {
    stores: await storeAdapters(config),
    mail: smtpMail({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    storage: diskStorage(config.MEDIA_DIR),
    transcoder: ffmpegTranscoder(config.FFMPEG_PATH),
    ...(await signInAndPushAdapters(config)),
  };
  return { config, db, log, adapters, clock: systemClock, appFlags: { demo: false } };
}

/** @param {Record<string, string | undefined>} env */
export async function serve(env) {
  const parts = await openProduction(env);
  const app = await buildApp(parts);
  await app.listen();
  app.jobs.start();
  closeOnSignal(() => app.close().then(() => parts.db.destroy()));
}
