import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { freePort } from '../scripts/services/freePort.mjs';
import { signInAndPushAdapters } from './adapters/signInAndPush.js';
import { POLICY_LINKS } from './demo/policies.js';
import { readProductionSettings } from './productionSettings.js';

const folder = mkdtempSync(join(tmpdir(), 'gift-dating-settings-'));
after(() => rmSync(folder, { recursive: true }));

const GOOD = {
  ...Object.fromEntries(
    Object.keys(POLICY_LINKS).map((name) => [name, 'https://dating.example/a']),
  ),
  APP_SECRET: randomBytes(32).toString('hex'),
  PUBLIC_URL: 'https://dating.example/',
  TRUST_PROXY: 'loopback, 10.0.0.0/8',
  DATABASE_URL: `postgres://app:hunter2@127.0.0.1:${await freePort()}/app`,
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Gift Based Dating <hello@dating.example>',
  MEDIA_DIR: folder,
};

const problemsWith = (env) =>
  readProductionSettings(env).then(
    () => [],
    ({ message }) => message.split('\n- ').slice(1),
  );

function fileWith(name, contents) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}
const pem = (...kind) =>
  generateKeyPairSync(...kind).privateKey.export({ type: 'pkcs8', format: 'pem' });

test('every missing setting is named at once, ffmpeg too', async () => {
  const problems = (await problemsWith({ FFMPEG_PATH: join(folder, 'none'), SMTP_URL: '' })).join();
  const required = Object.keys(GOOD).filter((name) => name !== 'TRUST_PROXY');
  for (const name of [...required, 'FFMPEG_PATH']) assert.match(problems, new RegExp(name));
});

test('a weak or malformed setting is named, and its value is not shown', async () => {
  assert.deepEqual(await problemsWith(GOOD), []);
  const wrong = {
    APP_SECRET: ['a1b2c3d4e5f6', 'ab'.repeat(32), 'please-change-me-before-going-live-1'],
    PUBLIC_URL: ['http://dating.example', 'https://dating.example/app', 'dating.example'],
    TRUST_PROXY: ['', 'true', '0.0.0.0/0', '10.0.0.0/33'],
    DATABASE_URL: [':memory:'],
    REDIS_URL: ['hunter2@127.0.0.1:6379'],
    SMTP_URL: ['mail.example:587'],
    SMTP_ALLOW_CLEAR_TEXT: ['perhaps'],
    MAIL_FROM: ['Gift Based Dating'],
    MEDIA_DIR: [join(folder, 'unmounted')],
    TERMS_URL: ['/demo/policies/terms', 'javascript:alert(1)'],
    MESSAGES_PER_MINUTE: ['many', '0'],
    FCM_SERVICE_ACCOUNT_FILE: [fileWith('empty.json', '{}')],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values) {
      const problems = await problemsWith({ ...GOOD, [name]: value });
      assert.deepEqual(
        problems.map((problem) => problem.split(' ')[0]),
        [name],
        `${name}=${value}`,
      );
      assert.ok(value.length < 2 || !problems[0].includes(value), problems[0]);
    }
  }
});

test('a service that is half set up names the rest', async () => {
  const half = {
    MEDIA_DIR: '',
    S3_BUCKET: 'media',
    APPLE_SIGN_IN_KEY_ID: 'A',
    GOOGLE_IOS_CLIENT_ID: 'g',
  };
  const problems = await problemsWith({ ...GOOD, ...half });
  assert.deepEqual(
    problems.map((problem) => problem.split(' ')[0]),
    [
      'APPLE_SIGN_IN_CLIENT_ID',
      'APPLE_SIGN_IN_KEY_FILE',
      'APPLE_SIGN_IN_TEAM_ID',
      'GOOGLE_WEB_CLIENT_ID',
      'S3_ACCESS_KEY_ID',
      'S3_ENDPOINT',
      'S3_SECRET_ACCESS_KEY',
    ],
  );
});

test('sign-in providers and push exist only when they are set up', async () => {
  const adaptersWith = async (env) =>
    Object.keys(await signInAndPushAdapters(await readProductionSettings({ ...GOOD, ...env })));
  const account = {
    project_id: 'p',
    client_email: 'a@p.example',
    private_key: pem('rsa', { modulusLength: 2048 }),
  };
  assert.deepEqual(await adaptersWith({}), []);
  const adapters = await adaptersWith({
    APPLE_SIGN_IN_CLIENT_ID: 'app.example',
    APPLE_SIGN_IN_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_KEY_FILE: fileWith('apple.p8', pem('ec', { namedCurve: 'P-256' })),
    GOOGLE_WEB_CLIENT_ID: 'web.example',
    FCM_SERVICE_ACCOUNT_FILE: fileWith('account.json', JSON.stringify(account)),
  });
  assert.deepEqual(adapters, ['appleSignIn', 'googleSignIn', 'push']);
});

for (const args of [
  ['serve'],
  ['demo', '--data', ':memory:', '--database-url', GOOD.DATABASE_URL],
]) {
  test(`${args[0]} says in one line that it cannot reach its database`, async () => {
    const cli = fileURLToPath(new URL('cli.js', import.meta.url));
    const env = { ...GOOD, PATH: process.env.PATH };
    await assert.rejects(promisify(execFile)(process.execPath, [cli, ...args], { env }), {
      code: 1,
      stderr: /^Cannot connect to PostgreSQL: connect ECONNREFUSED 127\.0\.0\.1:\d+\.\n$/,
    });
  });
}
