import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAREWELL_IDS } from '../../../src/common/rules/index.js';
import { DAY } from '../../platform/clock.js';
import { PROFILE, SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const block = (blocker, target) => blocker.post('/blocks', { targetId: target.id });
const like = (swiper, target) => swiper.post('/swipes', { targetId: target.id, action: 'like' });
const pair = () => Promise.all([server.member({ credits: 30 }), server.member({ credits: 30 })]);
const sees = async (viewer, other) =>
  (await ok(viewer.get('/discover?limit=100'))).items.some((card) => card.userId === other.id);

test('a block works both ways, everywhere, until it is lifted', async () => {
  const [her, him] = await pair();
  await ok(block(her, him));
  await ok(block(her, him));
  for (const [viewer, other] of [
    [her, him],
    [him, her],
  ]) {
    assert.equal(await sees(viewer, other), false);
    await refused(viewer.get(`/profiles/${other.id}`), 404, 'not_found');
    await refused(like(viewer, other), 404, 'not_found');
    await refused(server.gift(viewer, other), 404, 'not_found');
  }
  assert.deepEqual((await ok(him.get('/blocks'))).items, []);

  await ok(him.delete(`/blocks/${her.id}`));
  assert.equal(await sees(him, her), false);
  await ok(her.delete(`/blocks/${him.id}`));
  assert.deepEqual([await sees(her, him), await sees(him, her)], [true, true]);
});

test('a block declines a waiting gift in either direction, with no refund', async () => {
  for (const senderBlocks of [true, false]) {
    const [sender, recipient] = await pair();
    await ok(server.gift(sender, recipient));
    await ok(senderBlocks ? block(sender, recipient) : block(recipient, sender));
    const [gift] = (await ok(sender.get('/gifts?box=sent'))).items;
    assert.deepEqual([gift.status, gift.profile], ['declined', null]);
    assert.equal((await ok(sender.get('/me'))).balance, 20);
    assert.deepEqual((await ok(recipient.get('/gifts?box=received'))).items, []);
  }
});

test('block, unmatch and deletion look the same to the other person', async () => {
  const views = [];
  for (const leave of [
    (her, him) => block(her, him),
    (her, _him, match) => her.delete(`/matches/${match.id}`),
    (her) => her.delete('/me'),
  ]) {
    const [her, him] = await pair();
    const gift = await ok(server.gift(him, her));
    const { match } = await ok(her.post(`/gifts/${gift.id}/accept`));
    const socket = await him.connect();
    await ok(leave(her, him, match));

    const message = { matchId: match.id, clientId: 'again', body: 'Hello?' };
    const view = [await socket.emitWithAck('message:send', message), socket.unheard];
    for (const path of [
      `/profiles/${her.id}`,
      `/matches/${match.id}/messages`,
      '/matches',
      '/gifts?box=sent',
      '/reportable',
    ]) {
      view.push((await him.get(path)).body);
    }
    view.push((await block(him, her)).status);
    views.push(
      JSON.stringify(view)
        .replace(/[0-9a-f-]{36}|expires=\d+/g, '')
        .replace(/signature=[\w-]+/g, ''),
    );
  }
  assert.match(views[0], /match_closed.*match:closed/);
  assert.deepEqual(views, [views[0], views[0], views[0]]);
});

test('lifting a block revives neither the chat nor an earlier like', async () => {
  const [her, him] = await pair();
  const admirer = await server.member();
  await server.match(her, him);
  await ok(like(her, admirer));
  for (const other of [him, admirer]) {
    await ok(block(her, other));
    await ok(her.delete(`/blocks/${other.id}`));
  }
  assert.equal((await ok(like(admirer, her))).match, null);
  assert.deepEqual((await ok(her.get('/matches'))).items, []);
});

test('a block that races a gift or a like leaves no open chat and no waiting gift', async () => {
  for (let round = 0; round < 5; round += 1) {
    const [her, him] = await pair();
    await ok(like(her, him));
    await Promise.all([server.gift(him, her), like(him, her), ok(block(her, him))]);
    assert.deepEqual(await ok(her.get('/me/badges')), {
      giftsWaiting: 0,
      unreadChats: 0,
      newMatches: 0,
    });
    assert.deepEqual((await ok(him.get('/matches'))).items, []);
  }
});

test('my blocks are listed by name, newest first, in pages', async () => {
  const her = await server.member();
  for (const displayName of ['One', 'Two', 'Three']) {
    await ok(block(her, await server.member({ displayName })));
  }
  const first = await ok(her.get('/blocks?limit=2'));
  const second = await ok(her.get(`/blocks?limit=2&cursor=${first.nextCursor}`));
  const names = [...first.items, ...second.items].map((item) => item.displayName);
  assert.deepEqual([names, second.nextCursor], [['Three', 'Two', 'One'], null]);
});

test('nobody blocks themselves or someone who does not exist', async () => {
  const her = await server.member();
  await refused(block(her, her), 422, 'invalid');
  await refused(block(her, { id: crypto.randomUUID() }), 404, 'not_found');
});

test('pausing hides a member from Discover and new gifts, and keeps their chats', async () => {
  const [her, stranger] = await pair();
  const match = await server.match(await server.member(), her);
  await ok(her.patch('/me/profile', { paused: true }));
  assert.equal(await sees(stranger, her), false);
  await refused(server.gift(stranger, her), 404, 'not_found');
  await ok(her.get(`/matches/${match.id}/messages`));
  await ok(her.patch('/me/profile', { paused: false }));
  assert.equal(await sees(stranger, her), true);
});

async function join(email, details) {
  const member = await server.signIn(email);
  const { path } = await ok(member.upload('/me/photos', SMALL_PHOTO));
  await ok(member.put('/me/profile', { ...PROFILE, photoPaths: [path], ...details }));
  return member;
}

const canMeet = async (one, other) => (await one.get(`/profiles/${other.id}`)).status === 200;

test('a block holds for every account on the mailbox, and does not tell the blocker of them', async () => {
  const her = await server.member();
  const [him, alias] = [await join('rex.block@gmail.com'), await join('rexblock+2@gmail.com')];
  await server.match(her, alias);
  await ok(block(her, him));
  const later = await join('r.e.x.block+3@googlemail.com');
  for (const account of [him, alias, later]) {
    assert.deepEqual([await sees(account, her), await sees(her, account)], [false, false]);
    await refused(like(account, her), 404, 'not_found');
  }
  assert.deepEqual((await ok(her.get('/matches'))).items, []);
  const told = JSON.stringify([
    await ok(her.get('/blocks')),
    (await ok(her.get('/me/export'))).blocks,
  ]);
  assert.deepEqual(
    [him, alias, later].map(({ id }) => told.includes(id)),
    [true, false, false],
  );

  await ok(her.delete(`/blocks/${him.id}`));
  assert.deepEqual([await canMeet(him, her), await canMeet(later, her)], [true, true]);
});

test('Blocked People keeps the name from the moment of the block', async () => {
  const [her, him] = [await server.member(), await server.member({ displayName: 'Rex' })];
  await server.match(her, him);
  await ok(block(her, him));
  await ok(him.patch('/me/profile', { displayName: 'I know where you live' }));
  for (const path of ['/blocks', '/reportable']) {
    assert.equal((await ok(her.get(path))).items[0].displayName, 'Rex');
  }
  assert.equal((await ok(her.get('/blocks'))).items[0].wasMatched, true);
});

test('a member is told beforehand what a block would forfeit', async () => {
  const [her, him] = await pair();
  await ok(server.gift(her, him));
  const preview = (viewer, other) => ok(viewer.get(`/blocks/${other.id}`));
  assert.deepEqual(await preview(her, him), { blocked: false, forfeitedCredits: 10 });
  assert.deepEqual(await preview(him, her), { blocked: false, forfeitedCredits: 0 });
  await ok(block(her, him));
  assert.deepEqual(await preview(her, him), { blocked: true, forfeitedCredits: 0 });
  assert.equal((await preview(him, her)).blocked, false);
});

test('a block outlasts either member deleting their account and joining again', async () => {
  const [her, him] = await pair();
  await ok(block(her, him));
  await ok(her.delete('/me'));
  const herAgain = await join(her.email);
  assert.equal(await canMeet(him, herAgain), false);

  await ok(him.delete('/me'));
  server.clock.advance(30 * DAY);
  await server.runJobs();
  const himAgain = await join(him.email);
  assert.equal(await canMeet(himAgain, herAgain), false);
  const [entry] = (await ok(herAgain.get('/blocks'))).items;
  assert.equal(entry.displayName, 'Former member');
  await ok(herAgain.delete(`/blocks/${entry.userId}`));
  assert.equal(await canMeet(himAgain, herAgain), true);
});

test('after a block or an unmatch, neither person learns the other’s new name', async () => {
  const rename = (member, displayName) => {
    server.clock.advance(1000);
    return ok(member.patch('/me/profile', { displayName }));
  };
  const namesIn = async (member, path) =>
    (await ok(member.get(path))).items.map(({ displayName }) => displayName);

  const [her, him] = [await server.member({ displayName: 'Ann' }), await server.member()];
  await ok(like(him, her));
  await rename(her, 'Anna');
  server.clock.advance(1000);
  await ok(block(her, him));
  await rename(her, 'Hidden');
  await rename(her, 'Still hidden');
  assert.deepEqual(await namesIn(him, '/reportable'), ['Anna']);
  await ok(block(him, her));
  assert.deepEqual(await namesIn(him, '/blocks'), ['Anna']);

  const [ex, left] = [await server.member({ displayName: 'Rex' }), await server.member()];
  const match = await server.match(ex, left);
  await ok(ex.delete(`/matches/${match.id}?farewell=${FAREWELL_IDS[0]}`));
  await rename(ex, 'Write to me');
  assert.deepEqual(await namesIn(left, '/reportable'), ['Rex']);
  assert.equal((await ok(left.get('/notices'))).items[0].person.displayName, 'Rex');
});
