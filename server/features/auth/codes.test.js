import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { UnconfirmedMail } from '../../adapters/mail.js';
import { DAY, MINUTE } from '../../platform/clock.js';
import { createRateLimits } from '../../platform/rateLimits.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const { stranger, inbox, clock } = server;

const newEmail = () => `${randomUUID()}@example.com`;
const ask = (email) => stranger.post('/auth/email', { email });
const verify = (email, code) => stranger.post('/auth/email/verify', { email, code });
async function codeFor(email) {
  await ok(ask(email));
  return inbox.latestCode(email);
}
async function guessWrong(email, times) {
  for (let i = 0; i < times; i++) await refused(verify(email, '1'), 401, 'invalid_code');
}

test('a six-digit code signs in once, and the first sign-in records the terms', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  assert.match(code, /^\d{6}$/);
  const { user } = await ok(verify(email, code));
  await refused(verify(email, code), 401, 'invalid_code');
  const row = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirst();
  assert.deepEqual([user.role, row.termsAcceptedAt], ['member', clock.now()]);
});

test('case and spaces in the address and code do not matter', async () => {
  const { id } = await server.signIn('mixed@example.com');
  await ok(ask('  Mixed@Example.COM '));
  const spaced = inbox.latestCode('mixed@example.com').replace(/(...)/, ' $1 ');
  assert.equal((await ok(verify('MIXED@example.com\n', spaced))).user.id, id);
});

test('the answer is the same with and without an account', async () => {
  const { email } = await server.signIn();
  const answers = [await ask(email), await ask(newEmail())].map(({ status, body }) => ({
    status,
    body,
  }));
  assert.deepEqual(answers, [
    { status: 202, body: {} },
    { status: 202, body: {} },
  ]);
});

test('an address that could be read as several, or as a header, is refused', async () => {
  for (const email of [
    'ada',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ]) {
    assert.match((await refused(ask(email), 422, 'invalid')).fields.email, /like name@/);
  }
});

test('a code lasts ten minutes, and asking again leaves it valid', async () => {
  const email = newEmail();
  const [first, second] = [await codeFor(email), await codeFor(email)];
  clock.advanceReal(9 * MINUTE);
  await ok(verify(email, first));
  clock.advanceReal(MINUTE);
  await refused(verify(email, second), 401, 'invalid_code');
});

test('a code has five tries, also when they come at once', async () => {
  const [lucky, unlucky] = [newEmail(), newEmail()];
  const codes = [await codeFor(lucky), await codeFor(unlucky)];
  await guessWrong(lucky, 4);
  await ok(verify(lucky, codes[0]));
  await Promise.all(Array.from({ length: 5 }, () => guessWrong(unlucky, 1)));
  await refused(verify(unlucky, codes[1]), 401, 'invalid_code');
});

test('an address gets five codes in 15 minutes', async () => {
  const email = newEmail();
  const answers = await Promise.all(Array.from({ length: 8 }, () => ask(email)));
  assert.equal(answers.filter(({ status }) => status === 202).length, 5);
  assert.match((await refused(ask(email), 429, 'rate_limited')).message, /5 codes in 15 minutes/);
  clock.advanceReal(15 * MINUTE);
  await ok(ask(email));
});

test('after 20 wrong guesses in a day, codes are long and guesses cannot use them up', async () => {
  const email = newEmail();
  for (let round = 0; round < 4; round++) {
    assert.equal((await codeFor(email)).length, 6);
    await guessWrong(email, 5);
  }
  const long = await codeFor(email);
  assert.equal(long.length, 12);
  await guessWrong(email, 10);
  await ok(verify(email, long));
  clock.advanceReal(DAY);
  assert.equal((await codeFor(email)).length, 6);
});

test('a code that could not be mailed is an error, and does not count toward the limit', async (t) => {
  const email = newEmail();
  t.mock.method(server.context.log, 'child', () => ({ error() {}, info() {} }));
  const broken = t.mock.method(inbox, 'sendSignInCode', () =>
    Promise.reject(new Error('Mail is down')),
  );
  for (let i = 0; i < 6; i++) await refused(ask(email), 503, 'unavailable');
  broken.mock.restore();
  await ok(verify(email, await codeFor(email)));
});

test('aliases of a mailbox share its limit on codes, but no code or account', async () => {
  const aliases = [
    'ada.king@gmail.com',
    'adaking+1@gmail.com',
    'a.d.a.king@googlemail.com',
    'adaking@ｇｍａｉｌ.com',
  ];
  const ids = new Set();
  for (const alias of aliases) ids.add((await server.signIn(alias)).id);
  assert.equal(ids.size, 4);
  await refused(verify(aliases[0], await codeFor(aliases[1])), 401, 'invalid_code');
  await refused(ask('adaking+2@gmail.com'), 429, 'rate_limited');
  await ok(ask('ada.king@example.com'));
});

test('a code that the mail server acknowledged too late works, and counts', async (t) => {
  const email = newEmail();
  t.mock.method(inbox, 'sendSignInCode', async (to, code) => {
    await inbox.sendEmailChangeCode(to, code);
    throw new UnconfirmedMail('Timeout');
  });
  for (let i = 0; i < 5; i++) await ok(ask(email));
  await refused(ask(email), 429, 'rate_limited');
  await ok(verify(email, inbox.latestCode(email)));
});

test('a network address gets a limited number of codes an hour', async (t) => {
  const { config, limits } = server.context;
  const { addressCodes } = createRateLimits({ ...config, ADDRESS_CODES_PER_HOUR: 2 });
  t.mock.method(limits, 'addressCodes', addressCodes);
  const emails = [newEmail(), newEmail(), newEmail()];
  for (const email of emails.slice(0, 2)) await ok(ask(email));
  assert.match((await refused(ask(emails[2]), 429, 'rate_limited')).message, /2 codes for one/);
  assert.equal(inbox.latestCode(emails[2]), undefined);
});
