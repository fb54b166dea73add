import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { freePort } from '../../scripts/services/freePort.mjs';
import { startPostgres } from '../../scripts/services/postgres.mjs';
import { startProgram } from '../../scripts/services/program.mjs';
import { startRedis } from '../../scripts/services/redis.mjs';
import { startSeaweedFs } from '../../scripts/services/seaweedfs.mjs';
import { createChain, rootOf, signWith } from '../../server/demo/store/chain.js';
import { createClient, ok } from '../../server/testing/client.js';
import { PROFILE, SMALL_PHOTO } from '../../server/testing/server.js';
import { startMailServer } from './mailServer.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));
const WITH_STAND_INS = fileURLToPath(new URL('serverWithStandIns.js', import.meta.url));
const STORE_APP = { bundleId: 'example.giftdating', appAppleId: 1 };
const LINKS = ['TERMS', 'PRIVACY', 'COMMUNITY_RULES', 'CHILD_SAFETY', 'SUPPORT'];

/** Gives the first truthy result of `check`. */
export async function eventually(what, check, seconds = 60) {
  for (const deadline = Date.now() + seconds * 1000; Date.now() < deadline; await sleep(50)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Gave up waiting until ${what}`);
}

/** PostgreSQL, Redis, S3 and SMTP on loopback, and the means to run servers on them. */
export async function startDeployment({ postgresSettings } = {}) {
  const [storage, redis, mail, chain] = await Promise.all([
    startSeaweedFs(),
    startRedis(),
    startMailServer(),
    createChain(),
  ]);
  const postgres = await startPostgres(postgresSettings);
  const folder = mkdtempSync(join(tmpdir(), 'gift-dating-deployment-'));
  const servers = [];
  const settings = {
    PATH: process.env.PATH,
    TMPDIR: folder,
    APP_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'https://dating.example',
    TRUST_PROXY: 'loopback',
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    SMTP_URL: mail.url,
    MAIL_FROM: 'Gift Based Dating <hello@dating.example>',
    ...storage.settings,
    ...Object.fromEntries(LINKS.map((name) => [`${name}_URL`, `https://dating.example/${name}`])),
    TEST_STORE: JSON.stringify({ ...STORE_APP, root: rootOf(chain).toString('base64') }),
  };

  /** Runs `gift-dating` to its end, and rejects if it fails. */
  const command = (args, env) =>
    promisify(execFile)(process.execPath, [CLI, ...args], {
      env: { ...settings, ...env },
      timeout: 120_000,
    });

  /** A server process that can be stopped, and started again on its port. */
  async function startServer({ env, standIns = false } = {}) {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const server = { url, log: '', stranger: createClient(url) };
    servers.push(server);
    server.start = async () => {
      const entry = standIns ? [WITH_STAND_INS] : [CLI, 'serve'];
      const program = await startProgram([process.execPath, ...entry], {
        env: { ...settings, PORT: String(port), ...env },
        isReady: async () => (await fetch(`${url}/api/health`)).ok,
        onOutput: (text) => (server.log += text),
      });
      return Object.assign(server, program);
    };
    return server.start();
  }

  async function signIn({ url, stranger }, email = `${randomUUID()}@example.com`) {
    await ok(stranger.post('/auth/email', { email }));
    const code = mail.codes.get(email);
    const tokens = await ok(stranger.post('/auth/email/verify', { email, code }));
    const { user, accessToken, refreshToken } = tokens;
    return Object.assign(createClient(url, accessToken), { id: user.id, email, refreshToken });
  }

  let transactions = 0;
  return {
    postgres,
    redis,
    storage,
    mail,
    folder,
    command,
    startServer,
    signIn,
    async signUp(server) {
      const member = await signIn(server);
      member.photo = await ok(member.upload('/me/photos', SMALL_PHOTO));
      await ok(member.put('/me/profile', { ...PROFILE, photoPaths: [member.photo.path] }));
      return member;
    },
    async addCharity(env) {
      const logo = join(folder, 'logo.jpg');
      writeFileSync(logo, SMALL_PHOTO);
      const details = ['--cause', 'animals', '--description', 'For tests.', '--logo', logo];
      await command(['admin', 'charity', 'add', '--name', 'Imaginary Otters', ...details], env);
    },
    /** The body of `POST /purchases` for a new pack of 30 credits. */
    async receiptFor({ id }) {
      const receipt = await signWith(chain, {
        transactionId: String(++transactions),
        bundleId: STORE_APP.bundleId,
        environment: 'Production',
        type: 'Consumable',
        productId: 'credits_30',
        quantity: 1,
        purchaseDate: Date.now(),
        signedDate: Date.now(),
        appAccountToken: id,
      });
      return { platform: 'ios', receipt };
    },
    async remove() {
      await Promise.all(servers.map((server) => server.stop?.()));
      await Promise.all([redis.crash(), storage.remove(), mail.crash()]);
      postgres.remove();
      rmSync(folder, { recursive: true });
    },
  };
}
