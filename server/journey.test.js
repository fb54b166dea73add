import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, startServer } from './testing/server.js';

const server = await startServer();

test('two people sign up, find each other, exchange a rose and chat', async () => {
  const ada = await server.member({ credits: 30 });
  const ben = await server.member({ displayName: 'Ben', gender: 'man', lat: 48.895 });
  const [adaSocket, benSocket] = [await ada.connect(), await ben.connect()];

  const [card] = (await ok(ada.get('/discover'))).items;
  assert.deepEqual([card.displayName, card.distanceKm, card.city], ['Ben', 5, 'Paris']);
  assert.equal((await fetch(server.url + card.photos[0].url)).status, 200);

  const gift = await ok(server.gift(ada, ben, { note: 'Hello' }));
  assert.equal((await ok(ada.get('/credits'))).balance, 20);
  const [received] = (await ok(ben.get('/gifts?box=received'))).items;
  assert.equal(received.profile.userId, ada.id);
  assert.deepEqual(await benSocket.next('gift:received'), { ...gift, ...received });

  const { match } = await ok(ben.post(`/gifts/${gift.id}/accept`));
  assert.equal((await adaSocket.next('gift:updated')).status, 'accepted');
  assert.equal((await adaSocket.next('match:new')).profile.userId, ben.id);

  const hello = { matchId: match.id, clientId: 'one', body: 'Hi Ben' };
  const receipt = await adaSocket.emitWithAck('message:send', hello);
  assert.equal((await benSocket.next('message:new')).id, receipt.id);
  const [chat] = (await ok(ben.get('/matches'))).items;
  assert.deepEqual(
    [chat.origin, chat.gift.note, chat.lastMessage.body, chat.unreadCount],
    ['gift', 'Hello', 'Hi Ben', 1],
  );

  benSocket.emit('message:read', { matchId: match.id });
  assert.equal((await adaSocket.next('message:read')).throughSeq, 1);
  const [message] = (await ok(ada.get(`/matches/${match.id}/messages`))).items;
  assert.equal(message.readAt, server.clock.now().toISOString());
});
