import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '../../platform/clock.js';
import { createLog } from '../../platform/log.js';
import { fcmError, startFcm } from '../../testing/fcm.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { endAllSessions } from '../auth/sessions.js';
import { markRead } from '../chat/markRead.js';

const fcm = await startFcm();
const server = await startServer({ adapters: { push: fcm.push }, log: createLog('silent') });
const { clock, context, db } = server;

const register = (client, token) => ok(client.put('/me/device', { token, platform: 'android' }));

async function memberWithPhone(profile) {
  const member = await server.member(profile);
  member.token = randomUUID();
  await register(member, member.token);
  return member;
}

const sentTo = ({ token }) => fcm.accepted.filter((message) => message.token === token);
async function pushesTo(member) {
  await server.runJobs();
  return sentTo(member).map(({ data }) => data);
}

const review = ({ id }) =>
  context.transact(async (tx) =>
    tx.notify(id, 'review:decided', { kind: 'video', approved: true }),
  );
const REVIEW = { kind: 'review', review: 'video' };
const hasDevice = async ({ token }) =>
  (await db.selectFrom('devices').select('token').where('token', '=', token).execute()).length > 0;

test('a gift and its match reach the other person, and never the one who acted', async () => {
  const [ada, bo] = [await memberWithPhone({ credits: 10 }), await memberWithPhone()];
  const gift = await ok(server.gift(ada, bo));
  await server.runJobs();
  const { match } = await ok(bo.post(`/gifts/${gift.id}/accept`));
  assert.deepEqual(await pushesTo(bo), [{ kind: 'gift' }]);
  assert.deepEqual(await pushesTo(ada), [{ kind: 'match', matchId: match.id }]);
});

test('a push goes out without waiting for a job', { timeout: 30_000 }, async () => {
  const ada = await memberWithPhone();
  await review(ada);
  while (!sentTo(ada).length) await sleep(50);
  assert.deepEqual(sentTo(ada)[0].data, REVIEW);
});

test("a chat's waiting messages make one push, without their text", async () => {
  const [ada, bo] = [await memberWithPhone(), await memberWithPhone()];
  const { id: matchId } = await server.match(ada, bo);
  fcm.refusals.set(ada.token, fcmError(503, 'UNAVAILABLE'));
  const socket = await bo.connect();
  for (const body of ['lighthouse one', 'lighthouse two', 'lighthouse three']) {
    await socket.emitWithAck('message:send', { matchId, clientId: randomUUID(), body });
    await server.runJobs();
  }
  bo.disconnect();
  fcm.refusals.clear();
  clock.advanceReal(MINUTE);
  await server.runJobs();

  const messages = sentTo(ada).filter(({ data }) => data.kind === 'message');
  assert.deepEqual(
    messages.map(({ data }) => data),
    [{ kind: 'message', matchId }],
  );
  assert.equal(messages[0].android.notification.tag, `message:${matchId}`);
  assert.equal(messages[0].apns.headers['apns-collapse-id'], `message:${matchId}`);
  assert.doesNotMatch(JSON.stringify(fcm.accepted), /lighthouse/);
  assert.deepEqual(sentTo(bo), []);
});

test('a member who is in the app, or opens it before a retry, gets none', async () => {
  const [ada, bo] = [await memberWithPhone(), await memberWithPhone()];
  await ada.connect();
  fcm.refusals.set(bo.token, fcmError(500, 'INTERNAL'));
  await Promise.all([review(ada), review(bo)]);
  await server.runJobs();
  fcm.refusals.clear();
  await bo.connect();
  clock.advanceReal(MINUTE);
  assert.deepEqual([await pushesTo(ada), await pushesTo(bo)], [[], []]);
});

test('a waiting push is dropped after a block, and once its messages are read', async () => {
  const [ada, bo] = [await memberWithPhone(), await memberWithPhone()];
  const [suitor, pest] = [await server.member({ credits: 10 }), await server.member()];
  for (const { token } of [ada, bo]) fcm.refusals.set(token, fcmError(503, 'UNAVAILABLE'));
  await ok(server.gift(suitor, ada));
  const chats = [await server.match(ada, pest), await server.match(bo, pest)];
  const socket = await pest.connect();
  for (const { id } of chats) {
    await socket.emitWithAck('message:send', { matchId: id, clientId: id, body: 'Hi' });
  }
  await server.runJobs();

  for (const { id } of [suitor, pest]) await ok(ada.post('/blocks', { targetId: id }));
  await context.transact((tx) => markRead(tx, bo.id, chats[1].id));
  fcm.refusals.clear();
  clock.advanceReal(MINUTE);
  assert.deepEqual(await pushesTo(ada), []);
  assert.deepEqual(await pushesTo(bo), [{ kind: 'match', matchId: chats[1].id }]);
});

test('work that is rolled back sends none', async () => {
  const ada = await memberWithPhone();
  const failing = context.transact(async (tx) => {
    tx.notify(ada.id, 'review:decided', { kind: 'video', approved: true });
    throw new Error('Rolled back');
  });
  await assert.rejects(failing, /Rolled back/);
  assert.deepEqual(await pushesTo(ada), []);
});

for (const [setting, kind] of Object.entries({
  gifts: 'gift',
  matches: 'match',
  messages: 'message',
  reviews: 'review',
})) {
  test(`the ${setting} switch silences that kind alone`, async () => {
    const [ada, bo] = [await memberWithPhone(), await server.member()];
    const allOn = { gifts: true, matches: true, messages: true, reviews: true };
    assert.deepEqual(await ok(ada.get('/me/notifications')), allOn);
    await ok(ada.patch('/me/notifications', { [setting]: false }));
    assert.deepEqual(await ok(ada.patch('/me/notifications', {})), { ...allOn, [setting]: false });

    await ok(server.gift(await server.member({ credits: 10 }), ada));
    const { id: matchId } = await server.match(ada, bo);
    await (await bo.connect()).emitWithAck('message:send', { matchId, clientId: 'a', body: 'Hi' });
    await review(ada);
    assert.deepEqual(
      (await pushesTo(ada)).map((data) => data.kind).sort(),
      ['gift', 'match', 'message', 'review'].filter((other) => other !== kind),
    );
  });
}

test('each signed-in device gets the push, and a renewed token replaces the old', async () => {
  const ada = await memberWithPhone();
  const tablet = await server.signIn(ada.email);
  await register(tablet, 'old');
  await register(tablet, 'renewed');
  await review(ada);
  assert.deepEqual(await pushesTo(ada), [REVIEW]);
  assert.deepEqual([sentTo({ token: 'old' }).length, sentTo({ token: 'renewed' }).length], [0, 1]);
});

test('a token moves to whoever registered it last, without the waiting pushes', async () => {
  const [ada, bo] = [await memberWithPhone(), await server.signIn()];
  fcm.refusals.set(ada.token, fcmError(503, 'UNAVAILABLE'));
  await review(ada);
  await server.runJobs();
  await register(bo, ada.token);
  fcm.refusals.clear();
  clock.advanceReal(MINUTE);
  await review(ada);
  assert.deepEqual(await pushesTo(ada), []);
  await review(bo);
  assert.deepEqual(await pushesTo(ada), [REVIEW]);
});

test('signing out, or having every session ended, detaches the device', async () => {
  const [ada, bo] = [await memberWithPhone(), await memberWithPhone()];
  await ok(ada.post('/auth/sign-out', { refreshToken: ada.refreshToken }));
  await context.transact((tx) => endAllSessions(tx, bo.id));
  const control = await memberWithPhone();
  await Promise.all([review(ada), review(bo), review(control)]);
  while (!sentTo(control).length) await sleep(50);
  assert.deepEqual([await pushesTo(ada), await pushesTo(bo)], [[], []]);
  assert.deepEqual([await hasDevice(ada), await hasDevice(bo)], [false, false]);
});

test('after a 429 it waits as long as it was told', async () => {
  const ada = await memberWithPhone();
  fcm.refusals.set(
    ada.token,
    fcmError(429, 'QUOTA_EXCEEDED', { headers: { 'retry-after': '300' } }),
  );
  await review(ada);
  await server.runJobs();
  fcm.refusals.clear();
  clock.advanceReal(200 * SECOND);
  assert.deepEqual(await pushesTo(ada), []);
  clock.advanceReal(100 * SECOND);
  assert.deepEqual(await pushesTo(ada), [REVIEW]);
});

test('a dead token is dropped; a fault of ours keeps it, and the push is given up in the end', async () => {
  const badToken = { message: 'The registration token is not a valid FCM registration token' };
  const cases = [
    [fcmError(404, 'UNREGISTERED'), false],
    [fcmError(400, 'INVALID_ARGUMENT', badToken), false],
    [fcmError(400, 'INVALID_ARGUMENT'), true],
    [fcmError(404), true],
    [fcmError(403, 'SENDER_ID_MISMATCH'), true],
  ];
  for (const [refusal, isKept] of cases) {
    const ada = await memberWithPhone();
    fcm.refusals.set(ada.token, refusal);
    await review(ada);
    await server.runJobs();
    assert.equal(await hasDevice(ada), isKept, JSON.stringify(refusal));
  }
  const waiting = () => db.selectFrom('pushQueue').select('id').execute();
  assert.equal((await waiting()).length, 3);
  for (let round = 0; round < 9; round++) {
    clock.advanceReal(120 * MINUTE);
    await server.runJobs();
  }
  assert.deepEqual(await waiting(), []);
});

test('a malformed device or switch is refused', async () => {
  const ada = await server.signIn();
  await refused(ada.put('/me/device', { token: '', platform: 'ios' }), 422, 'invalid');
  await refused(ada.put('/me/device', { token: 'a', platform: 'web' }), 422, 'invalid');
  await refused(ada.patch('/me/notifications', { gifts: 'no' }), 422, 'invalid');
});
