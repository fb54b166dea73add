import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { withdrawAccount } from '../account/withdraw.js';
import { restoreMatches } from '../matches/lifecycle.js';
import { createMessageWriter } from './messageWriter.js';

const server = await startServer();

async function chat() {
  const [ada, ben] = [await server.member(), await server.member()];
  const { id: matchId } = await server.match(ada, ben);
  const say = (socket, body, clientId = randomUUID()) =>
    socket.emitWithAck('message:send', { matchId, clientId, body });
  async function history() {
    const messages = [];
    let cursor = '';
    do {
      const page = await ok(ben.get(`/matches/${matchId}/messages?limit=30&cursor=${cursor}`));
      messages.unshift(...page.items.reverse());
      cursor = page.nextCursor;
    } while (cursor);
    return messages;
  }
  return {
    ada,
    ben,
    matchId,
    say,
    history,
    adaSocket: await ada.connect(),
    benSocket: await ben.connect(),
  };
}

test("a message reaches the other person and the sender's other devices, trimmed", async () => {
  const { ada, say, history, adaSocket, benSocket } = await chat();
  const laptop = await ada.connect();
  await say(adaSocket, '  Hello 👋 "\\" <b>\n');
  const [stored] = await history();
  assert.equal(stored.body, 'Hello 👋 "\\" <b>');
  assert.deepEqual(
    [await benSocket.next('message:new'), await laptop.next('message:new')],
    [stored, stored],
  );
});

test('the device that sent a message does not hear it', async () => {
  const { say, adaSocket, benSocket } = await chat();
  await say(adaSocket, 'Hello');
  await say(benSocket, 'Hello yourself');
  assert.equal((await adaSocket.next('message:new')).body, 'Hello yourself');
});

test('a repeat gets the first answer and is delivered once', async () => {
  const { say, history, adaSocket, benSocket } = await chat();
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => say(adaSocket, 'Hello', 'same')),
  );
  server.clock.advance(MINUTE);
  answers.push(await say(adaSocket, 'Changed', 'same'));
  assert.equal(new Set(answers.map((answer) => JSON.stringify(answer))).size, 1);
  await say(benSocket, 'The same id from another sender', 'same');
  await say(adaSocket, 'Last');
  assert.equal((await history()).length, 3);
  const heard = [await benSocket.next('message:new'), await benSocket.next('message:new')];
  assert.deepEqual(
    heard.map(({ body }) => body),
    ['Hello', 'Last'],
  );
});

test("messages that cross are numbered without gaps, each sender's in order", async () => {
  const { ada, say, history, adaSocket, benSocket } = await chat();
  const numbers = Array.from({ length: 50 }, (_, i) => String(i));
  await Promise.all(numbers.flatMap((body) => [say(adaSocket, body), say(benSocket, body)]));
  const messages = await history();
  assert.deepEqual(
    messages.map(({ seq }) => seq),
    Array.from({ length: 100 }, (_, i) => i + 1),
  );
  assert.deepEqual(
    messages.filter(({ senderId }) => senderId === ada.id).map(({ body }) => body),
    numbers,
  );
});

test('servers that store the same messages at once keep one copy of each', async () => {
  const { ada, matchId, history } = await chat();
  const writers = Array.from({ length: 3 }, () => createMessageWriter(server.context));
  for (let i = 0; i < 20; i++) {
    const draft = { matchId, senderId: ada.id, clientId: `c${i}`, body: 'Hi' };
    const stored = await Promise.all(writers.map((write) => write(draft)));
    assert.deepEqual(
      stored.map(({ seq }) => seq),
      [i + 1, i + 1, i + 1],
    );
  }
  assert.equal((await history()).length, 20);
});

test('reading clears the unread count and tells both people', async () => {
  const { ben, matchId, say, history, adaSocket, benSocket } = await chat();
  const unread = async () => [
    (await ok(ben.get(`/matches/${matchId}`))).unreadCount,
    (await ok(ben.get('/me/badges'))).unreadChats,
  ];
  await say(adaSocket, 'One');
  await say(benSocket, 'Two');
  await say(adaSocket, 'Three');
  assert.deepEqual(await unread(), [2, 1]);
  await benSocket.emitWithAck('message:read', { matchId });
  const receipt = {
    matchId,
    readerId: ben.id,
    throughSeq: 3,
    readAt: server.clock.now().toISOString(),
  };
  assert.deepEqual(
    [await adaSocket.next('message:read'), await benSocket.next('message:read')],
    [receipt, receipt],
  );
  assert.deepEqual(await unread(), [0, 0]);
  assert.deepEqual(
    (await history()).map(({ readAt }) => readAt),
    [receipt.readAt, null, receipt.readAt],
  );
});

test('reading through a message leaves later ones unread, and an older mark undoes nothing', async () => {
  const { ben, matchId, say, history, adaSocket, benSocket } = await chat();
  for (const body of ['One', 'Two', 'Three']) await say(adaSocket, body);
  async function unreadAfter(throughSeq) {
    assert.deepEqual(await benSocket.emitWithAck('message:read', { matchId, throughSeq }), {});
    const { unreadCount } = await ok(ben.get(`/matches/${matchId}`));
    return [unreadCount, (await history()).filter(({ readAt }) => !readAt).length];
  }
  assert.deepEqual(await unreadAfter(2), [1, 1]);
  assert.deepEqual(await unreadAfter(1), [1, 1]);
  assert.deepEqual(await unreadAfter(1e20), [0, 0]);
});

const needsLocks = { skip: !server.databaseUrl && 'PGlite has one connection, and so no locks' };

const whileLocked = (matchId, work) =>
  server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('matches').select('id').where('id', '=', matchId).forUpdate().execute();
    return work();
  });

test(
  'a locked chat delays no other, and its own messages keep their order',
  needsLocks,
  async () => {
    const [locked, free] = [await chat(), await chat()];
    const numbers = Array.from({ length: 100 }, (_, i) => String(i));
    const answers = [];
    await whileLocked(locked.matchId, async () => {
      for (const body of numbers.slice(0, 90)) {
        answers.push(locked.say(locked.adaSocket, body));
        if (body.endsWith('9')) assert.ok((await free.say(free.adaSocket, body)).id);
      }
    });
    answers.push(...numbers.slice(90).map((body) => locked.say(locked.adaSocket, body)));
    await Promise.all(answers);
    assert.deepEqual(
      (await locked.history()).map(({ body }) => body),
      numbers,
    );
  },
);

test('a lock that lasts too long is answered as unavailable', needsLocks, async () => {
  const { ada, matchId } = await chat();
  const write = createMessageWriter(server.context, { maxWaiting: 1, maxLockMs: 20 });
  const draft = { matchId, senderId: ada.id, clientId: 'a', body: 'Hi' };
  await whileLocked(matchId, () => assert.rejects(write(draft), { status: 503 }));
  assert.equal((await write(draft)).seq, 1);
});

test('messages past the limit on waiting are answered as unavailable', async () => {
  const { ada, matchId } = await chat();
  const write = createMessageWriter(server.context, { maxWaiting: 2, maxLockMs: MINUTE });
  const send = (clientId) =>
    write({ matchId, senderId: ada.id, clientId, body: 'Hi' }).then(
      ({ seq }) => seq,
      ({ body }) => body.code,
    );
  assert.deepEqual(await Promise.all([...'abcd'].map(send)), [1, 2, 3, 'unavailable']);
  assert.equal(await send('d'), 4);
});

const blockAccount = ({ id }) =>
  server.context.transact((tx) => withdrawAccount(tx, id, 'blocked'));
const liftBlock = ({ id }) =>
  server.context.transact(async (tx) => {
    await tx.db.updateTable('users').set({ status: 'active' }).where('id', '=', id).execute();
    await restoreMatches(tx, id);
  });

test('lifting an account block restores the chats that it alone closed', async () => {
  const { ada, ben, matchId, say, history, adaSocket, benSocket } = await chat();
  await say(adaSocket, 'Before the block');
  const [unmatched, blocker, blocked] = await Promise.all([1, 2, 3].map(() => server.member()));
  const { id: endedId } = await server.match(ada, unmatched);
  await ok(unmatched.delete(`/matches/${endedId}`));
  await server.match(ada, blocker);
  const { id: laterId } = await server.match(ada, blocked);
  await blockAccount(ada);
  await blockAccount(blocked);
  await ok(blocker.post('/blocks', { targetId: ada.id }));
  await ok(blocker.delete(`/blocks/${ada.id}`));

  await liftBlock(ada);
  assert.deepEqual(await benSocket.next('match:restored'), { matchId });
  const again = await server.signIn(ada.email);
  const openIds = async () => (await ok(again.get('/matches'))).items.map(({ id }) => id).sort();
  assert.deepEqual(await openIds(), [matchId]);
  assert.equal((await history())[0].body, 'Before the block');
  assert.equal((await ok(ben.get('/me/badges'))).unreadChats, 1);
  await liftBlock(blocked);
  assert.deepEqual(await openIds(), [matchId, laterId].sort());
});

test("a closed chat's messages are erased after 90 days, and an open one's stay", async () => {
  const [closed, open] = [await chat(), await chat()];
  for (const { say, adaSocket } of [closed, open]) await say(adaSocket, 'Hello');
  await blockAccount(closed.ada);
  async function storedAfter(wait) {
    server.clock.advance(wait);
    await server.runJobs();
    const rows = await server.db.selectFrom('messages').select('matchId').execute();
    return [closed, open].map(({ matchId }) => rows.some((row) => row.matchId === matchId));
  }
  assert.deepEqual(await storedAfter(90 * DAY - MINUTE), [true, true]);
  assert.deepEqual(await storedAfter(MINUTE), [false, true]);

  await liftBlock(closed.ada);
  assert.equal((await closed.say(closed.benSocket, 'Welcome back')).seq, 1);
});

test('a stranger and an unmatched member are refused', async () => {
  const { ada, matchId, say, adaSocket } = await chat();
  const eve = await server.member();
  const eveSocket = await eve.connect();
  assert.equal((await say(eveSocket, 'Hi')).error.code, 'match_closed');
  assert.equal(
    (await eveSocket.emitWithAck('message:read', { matchId })).error.code,
    'match_closed',
  );
  await refused(eve.get(`/matches/${matchId}/messages`), 404, 'match_closed');
  await ok(ada.delete(`/matches/${matchId}`));
  assert.equal((await say(adaSocket, 'Hi')).error.code, 'match_closed');
});

test('a bad message is refused by name and does not spoil those around it', async () => {
  const { say, history, adaSocket } = await chat();
  const longest = '👩🏽‍🚀'.repeat(1000);
  const bodies = ['First', ' ', 'x'.repeat(1001), 'a\0', '\ud800', 7, longest];
  const answers = await Promise.all(bodies.map((body) => say(adaSocket, body)));
  assert.deepEqual(
    answers.map(({ error }) => Boolean(error?.fields.body)),
    [false, true, true, true, true, true, false],
  );
  assert.deepEqual(
    (await history()).map(({ body }) => body),
    ['First', longest],
  );
});

test('a member sends 300 messages a minute, and is told how long to wait', async () => {
  const { say, adaSocket } = await chat();
  const answers = await Promise.all(Array.from({ length: 301 }, () => say(adaSocket, 'Hi')));
  const [{ error }, ...others] = answers.filter((answer) => answer.error);
  assert.deepEqual([error.code, others], ['rate_limited', []]);
  assert.ok(error.retryAfterSeconds > 0 && error.message.includes('300 messages a minute'));
});

test('Matches pages by latest activity', async () => {
  const { ada, matchId, say, adaSocket } = await chat();
  const later = [];
  for (let i = 0; i < 4; i++) {
    server.clock.advance(MINUTE);
    later.unshift((await server.match(ada, await server.member())).id);
  }
  server.clock.advance(MINUTE);
  await say(adaSocket, 'Back on top');
  const first = await ok(ada.get('/matches?limit=3'));
  const second = await ok(ada.get(`/matches?limit=3&cursor=${first.nextCursor}`));
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    [matchId, ...later],
  );
  assert.deepEqual([first.items[0].lastMessage.body, second.nextCursor], ['Back on top', null]);
});
