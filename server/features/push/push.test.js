import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NOTIFICATION_SWITCHES } from '../../../src/common/rules/index.js';
import { HOUR, MINUTE, SECOND } from '../../platform/clock.js';
import { createLog } from '../../platform/log.js';
import { fcmError, startFcm } from '../../testing/fcm.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { endAllSessions } from '../auth/sessions.js';
import { markRead } from '../chat/markRead.js';
import { PUSH_AFTER, addNotice } from '../notices/add.js';
import { noticeJobs } from '../notices/jobs.js';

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

function pushWhatIsDue() {
  clock.advance(PUSH_AFTER);
  return server.runJobs();
}

const sentTo = ({ token }) => fcm.accepted.filter((message) => message.token === token);
async function pushesTo(member) {
  await pushWhatIsDue();
  return sentTo(member).map(({ data }) => data);
}

const addReview = (tx, { id }) => addNotice(tx, id, 'review', { review: 'video', approved: true });
const review = (member) => context.transact((tx) => addReview(tx, member));
const REVIEW = { kind: 'review', path: '/me/video', review: 'video' };
const aboutChat = (kind, matchId) => ({ kind, path: `/matches/${matchId}`, matchId });
const hasDevice = async ({ token }) =>
  (await db.selectFrom('devices').select('token').where('token', '=', token).execute()).length > 0;

test('a gift and its match reach the other person, and never the one who acted', async () => {
  const [ada, bo] = [await memberWithPhone({ credits: 10 }), await memberWithPhone()];
  const gift = await ok(server.gift(ada, bo));
  await pushWhatIsDue();
  const { match } = await ok(bo.post(`/gifts/${gift.id}/accept`));
  assert.deepEqual(await pushesTo(bo), [{ kind: 'gift', path: '/gifts?box=received' }]);
  assert.deepEqual(await pushesTo(ada), [aboutChat('match', match.id)]);
});

test('a push waits a moment, goes once, and puts its mail off', async () => {
  const ada = await memberWithPhone();
  await review(ada);
  await server.runJobs();
  assert.deepEqual(sentTo(ada), []);
  assert.deepEqual(await pushesTo(ada), [REVIEW]);
  clock.advance(HOUR);
  assert.deepEqual([await pushesTo(ada), server.inbox.mailTo(ada.email)], [[REVIEW], []]);
  clock.advance(12 * HOUR);
  await server.runJobs();
  assert.equal(server.inbox.mailTo(ada.email).length, 1);
});

test("a chat's waiting messages make one push, without their text", async () => {
  const [ada, bo] = [await memberWithPhone(), await memberWithPhone()];
  const { id: matchId } = await server.match(ada, bo);
  fcm.refusals.set(ada.token, fcmError(503, 'UNAVAILABLE'));
  const socket = await bo.connect();
  for (const body of ['lighthouse one', 'lighthouse two', 'lighthouse three']) {
    await socket.emitWithAck('message:send', { matchId, clientId: randomUUID(), body });
    await pushWhatIsDue();
  }
  bo.disconnect();
  fcm.refusals.clear();
  clock.advanceReal(MINUTE);
  await pushWhatIsDue();

  const messages = sentTo(ada).filter(({ data }) => data.kind === 'message');
  assert.deepEqual(
    messages.map(({ data }) => data),
    [aboutChat('message', matchId)],
  );
  assert.equal(messages[0].android.notification.tag, `message:${matchId}`);
  assert.equal(messages[0].apns.headers['apns-collapse-id'], `message:${matchId}`);
  assert.doesNotMatch(JSON.stringify(fcm.accepted), /lighthouse/);
  assert.deepEqual(sentTo(bo), []);
});

test('an open socket cancels nothing, and seeing the notice does, also before a retry', async () => {
  const [ada, bo, cy] = [await memberWithPhone(), await memberWithPhone(), await memberWithPhone()];
  const see = async (member) => {
    const { items } = await ok(member.get('/notices'));
    await ok(member.post(`/notices/${items[0].id}/seen`));
  };
  await ada.connect();
  fcm.refusals.set(cy.token, fcmError(500, 'INTERNAL'));
  await Promise.all([review(ada), review(bo), review(cy)]);
  await see(bo);
  await pushWhatIsDue();
  fcm.refusals.clear();
  await see(cy);
  clock.advanceReal(MINUTE);
  assert.deepEqual([await pushesTo(ada), sentTo(bo), sentTo(cy)], [[REVIEW], [], []]);
});

test('each side of a chat is pushed only what it has left unread for a while', async () => {
  const [ada, bo] = [await memberWithPhone(), await memberWithPhone()];
  const { id: matchId } = await server.match(ada, bo);
  const [adas, bos] = [await ada.connect(), await bo.connect()];
  await bos.emitWithAck('message:send', { matchId, clientId: 'a', body: 'Hi' });
  clock.advance(PUSH_AFTER);
  await adas.emitWithAck('message:read', { matchId });
  await adas.emitWithAck('message:send', { matchId, clientId: 'a', body: 'Hello' });
  await server.runJobs();
  assert.deepEqual([sentTo(ada), sentTo(bo)], [[], []]);
  assert.deepEqual(
    [await pushesTo(ada), await pushesTo(bo)],
    [[], [aboutChat('message', matchId)]],
  );

  await adas.emitWithAck('message:send', { matchId, clientId: 'b', body: 'Still there?' });
  assert.equal((await pushesTo(bo)).length, 2);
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
  await pushWhatIsDue();

  for (const { id } of [suitor, pest]) await ok(ada.post('/blocks', { targetId: id }));
  await context.transact((tx) => markRead(tx, bo.id, { matchId: chats[1].id }));
  fcm.refusals.clear();
  clock.advanceReal(MINUTE);
  assert.deepEqual(await pushesTo(ada), []);
  assert.deepEqual(await pushesTo(bo), []);
});

test('a process with no push service leaves a push to the others, and drops it when overdue', async () => {
  const [withoutPush] = noticeJobs(() => server.url, undefined);
  assert.ok(!server.app.jobs.all.some(({ name }) => name === withoutPush.name));
  const ada = await memberWithPhone();
  for (const wait of [PUSH_AFTER, PUSH_AFTER + MINUTE]) {
    await review(ada);
    clock.advance(wait);
    await withoutPush.run(context);
    assert.deepEqual(await pushesTo(ada), [REVIEW]);
  }
});

test('work that is rolled back sends none', async () => {
  const ada = await memberWithPhone();
  const failing = context.transact(async (tx) => {
    await addReview(tx, ada);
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
    const allOn = Object.fromEntries(NOTIFICATION_SWITCHES.map((name) => [name, true]));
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
  await pushWhatIsDue();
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
  assert.deepEqual(await pushesTo(control), [REVIEW]);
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
  await pushWhatIsDue();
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
    await pushWhatIsDue();
    assert.equal(await hasDevice(ada), isKept, JSON.stringify(refusal));
  }
  const waiting = () => db.selectFrom('pushQueue').select('id').execute();
  assert.equal((await waiting()).length, 3);
  for (let round = 0; round < 9; round++) {
    clock.advanceReal(120 * MINUTE);
    await pushWhatIsDue();
  }
  assert.deepEqual(await waiting(), []);
});

test('a malformed device or switch is refused', async () => {
  const ada = await server.signIn();
  await refused(ada.put('/me/device', { token: '', platform: 'ios' }), 422, 'invalid');
  await refused(ada.put('/me/device', { token: 'a', platform: 'web' }), 422, 'invalid');
  await refused(ada.patch('/me/notifications', { gifts: 'no' }), 422, 'invalid');
});
