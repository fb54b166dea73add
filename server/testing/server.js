import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import sharp from 'sharp';
import { diskStorage } from '../adapters/storage/disk.js';
import { buildApp } from '../app.js';
import { createInbox } from '../demo/inbox.js';
import { POLICY_LINKS } from '../demo/policies.js';
import { emailIdentity } from '../features/auth/accounts.js';
import { signIn as startSession } from '../features/auth/sessions.js';
import { addCharity } from '../features/charities/charities.js';
import { postEntry } from '../features/credits/ledger.js';
import { preparePhoto, storePhoto } from '../features/media/receivePhoto.js';
import { loadConfig } from '../platform/config.js';
import { createLog } from '../platform/log.js';
import { createClient, ok } from './client.js';
import { createTestDatabase } from './database.js';
import { cachingTranscoder } from './transcoder.js';

export { ok, refused } from './client.js';

export const SMALL_PHOTO = await sharp({
  create: { width: 30, height: 40, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

/** A valid profile, but for its photos. */
export const PROFILE = {
  displayName: 'Ada',
  birthDate: '1996-04-12',
  gender: 'woman',
  seekingGenders: ['woman', 'man', 'nonbinary'],
  bio: 'Tide pools and long lunches.',
  causeIds: ['animals'],
  lat: 48.85,
  lng: 2.35,
};

const newEmail = () => `${randomUUID()}@example.com`;

/** Product time stands still until a test moves it. Real time runs, and can be moved too. */
function createTestClock() {
  let now = Date.parse('2030-06-15T12:00:00Z');
  let realAheadMs = 0;
  let realStoppedAt;
  return {
    now: () => new Date(now),
    realNow: () => new Date((realStoppedAt ?? Date.now()) + realAheadMs),
    set: (time) => void (now = Date.parse(time)),
    advance: (milliseconds) => void (now += milliseconds),
    advanceReal: (milliseconds) => void (realAheadMs += milliseconds),
    stopReal: (time = Date.now()) => void (realStoppedAt = time),
  };
}

/**
 * The production app on a loopback port, with its own database, closed when the file's tests end.
 * Its jobs run only through `runJobs`. `env` and `adapters` add to or replace the defaults,
 * and `dump` is SQL that the database starts from.
 */
export async function startServer({ env, adapters, log, dump } = {}) {
  const database = await createTestDatabase({ dump });
  const mediaDir = await mkdtemp(join(tmpdir(), 'gift-dating-test-'));
  const clock = createTestClock();
  const inbox = createInbox();
  const app = await buildApp({
    config: loadConfig({
      ...POLICY_LINKS,
      PORT: '0',
      APP_SECRET: randomUUID(),
      ADDRESS_REQUESTS_PER_MINUTE: '1000000',
      ADDRESS_CODES_PER_HOUR: '1000000',
      ...env,
    }),
    db: database.db,
    clock,
    adapters: {
      mail: inbox,
      storage: diskStorage(mediaDir),
      transcoder: cachingTranscoder(),
      ...adapters,
    },
    log: log ?? createLog(process.env.LOG_LEVEL ?? 'error'),
    appFlags: { demo: false },
  });
  const url = `http://127.0.0.1:${await app.listen()}`;
  const { context } = app;
  const stranger = createClient(url);
  after(async () => {
    await app.close();
    await database.close();
    await rm(mediaDir, { recursive: true });
  });

  const clientOf = (email, { user, accessToken, refreshToken }) =>
    Object.assign(createClient(url, accessToken), { id: user.id, email, refreshToken });

  /** A client signed in with a mailed code, with `id`, `email` and `refreshToken`. */
  async function signIn(email = newEmail()) {
    await ok(stranger.post('/auth/email', { email }));
    const code = inbox.latestCode(email);
    return clientOf(email, await ok(stranger.post('/auth/email/verify', { email, code })));
  }

  const grant = (member, delta) =>
    context.transact((tx) => postEntry(tx, { userId: member.id, delta, kind: 'grant' }));

  let photo;
  /**
   * A signed-in client with a `profile`, and with credits if asked for. The tests make thousands,
   * so they skip the mailed code, and their photo is encoded once.
   */
  async function member({ credits, ...profile } = {}) {
    const email = newEmail();
    const tokens = await context.transact((tx) => startSession(tx, emailIdentity(email)));
    const client = clientOf(email, tokens);
    photo ??= preparePhoto(context, SMALL_PHOTO);
    const path = await storePhoto(context, client.id, await photo);
    client.profile = await ok(
      client.put('/me/profile', { ...PROFILE, photoPaths: [path], ...profile }),
    );
    if (credits) await grant(client, credits);
    return client;
  }

  const charity = (details) =>
    addCharity(context, {
      name: `Charity ${randomUUID()}`,
      cause: 'animals',
      description: 'A charity for tests.',
      logo: SMALL_PHOTO,
      ...details,
    });

  let defaultCharity;
  /** Asks to send a rose, or what `order` says, and gives the answer. */
  async function gift(sender, recipient, order) {
    return sender.post('/gifts', {
      recipientId: recipient.id,
      giftTypeId: 'rose',
      charityId: order?.charityId ?? (await (defaultCharity ??= charity())).id,
      clientId: randomUUID(),
      ...order,
    });
  }

  /** Has two members like each other, and gives the match as the second sees it. */
  async function match(first, second) {
    await ok(first.post('/swipes', { targetId: second.id, action: 'like' }));
    return (await ok(second.post('/swipes', { targetId: first.id, action: 'like' }))).match;
  }

  return {
    app,
    url,
    context,
    db: database.db,
    databaseUrl: database.url,
    clock,
    inbox,
    mediaDir,
    stranger,
    runJobs: app.jobs.runAll,
    signIn,
    member,
    grant,
    charity,
    gift,
    match,
  };
}
