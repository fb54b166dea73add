import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';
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
