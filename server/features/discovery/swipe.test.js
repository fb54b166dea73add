import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const swipe = (from, to, action = 'like') => from.post('/swipes', { targetId: to.id, action });
const pair = () => Promise.all([server.member({ credits: 30 }), server.member({ credits: 30 })]);
const matchesOf = async (member) => (await ok(member.get('/matches'))).items;

test('a like and a like back make a match that both see', async () => {
  const [ada, ben] = await pair();
  const socket = await ada.connect();
  assert.equal((await ok(swipe(ada, ben))).match, null);
  const { match } = await ok(swipe(ben, ada));
  assert.deepEqual([match.origin, match.profile.userId], ['mutual_like', ada.id]);
  assert.equal((await socket.next('match:new')).profile.userId, ben.id);
  assert.equal((await matchesOf(ada))[0].id, match.id);
  assert.equal((await ok(swipe(ben, ada))).match.id, match.id);
});

test('simultaneous likes make exactly one match', async () => {
  for (let round = 0; round < 10; round++) {
    const [ada, ben] = await pair();
    await Promise.all([swipe(ada, ben), swipe(ben, ada), swipe(ada, ben), swipe(ben, ada)].map(ok));
    assert.equal((await matchesOf(ada)).length, 1);
  }
});

test('a like stays valid until it is replaced', async () => {
  const [[ada, ben], [cat, dan]] = [await pair(), await pair()];
  await ok(swipe(ada, ben));
  await ok(swipe(cat, dan));
  await ok(swipe(cat, dan, 'pass'));
  server.clock.advance(90 * DAY);
  assert.ok((await ok(swipe(ben, ada))).match);
  assert.equal((await ok(swipe(dan, cat))).match, null);
});

test("outside either person's filters a profile is 404 to reading, liking and gifting", async () => {
  for (const filter of [{ seekingGenders: ['man'] }, { ageMax: 25 }, { ageMin: 60 }]) {
    const [ada, ben] = await pair();
    await ok(swipe(ada, ben));
    await ok(ada.patch('/me/profile', filter));
    for (const [from, to] of [
      [ada, ben],
      [ben, ada],
    ]) {
      await refused(from.get(`/profiles/${to.id}`), 404, 'not_found');
      await refused(swipe(from, to), 404, 'not_found');
      await refused(server.gift(from, to), 404, 'not_found');
    }
  }
});

test('a gift keeps two people visible to each other when filters change', async () => {
  const [ada, ben] = await pair();
  const gift = await ok(server.gift(ada, ben));
  await ok(ben.patch('/me/profile', { ageMin: 90 }));
  assert.equal((await ok(ben.get(`/profiles/${ada.id}`))).giftFromThemId, gift.id);
  assert.equal((await ok(ada.get(`/profiles/${ben.id}`))).giftPending, true);
});

test('someone who is not listed takes no new likes or gifts, and keeps their connections', async () => {
  const { now } = server.context.scope();
  const account = (id, change) => server.db.updateTable('users').set(change).where('id', '=', id);
  const profile = (id, change) =>
    server.db.updateTable('profiles').set(change).where('userId', '=', id);
  const place = { lat: -40, lng: 60, credits: 30 };
  const [stranger, friend] = [await server.member(place), await server.member(place)];
  for (const [update, change] of [
    [profile, { paused: true }],
    [profile, { hasVisiblePhoto: false }],
    [account, { absence: 'away' }],
    [account, { restrictedAt: now }],
    [account, { suspendedUntil: now }],
  ]) {
    const member = await server.member(place);
    await server.match(member, friend);
    await update(member.id, change).execute();
    const { items } = await ok(stranger.get('/discover'));
    assert.deepEqual(
      items.map((card) => card.userId),
      [friend.id],
    );
    await refused(swipe(stranger, member), 404, 'not_found');
    await refused(server.gift(stranger, member), 404, 'not_found');
    await ok(friend.get(`/profiles/${member.id}`));
  }
});

test('nobody can swipe on themselves, or on an account without a profile', async () => {
  const ada = await server.member();
  await refused(swipe(ada, ada), 404, 'not_found');
  await refused(swipe(ada, await server.signIn()), 404, 'not_found');
});

test('a mutual like accepts the gift that is waiting', async () => {
  const [ada, ben] = await pair();
  const gift = await ok(server.gift(ada, ben));
  const match = await server.match(ada, ben);
  assert.deepEqual(
    [match.origin, match.gift.id, match.gift.status],
    ['mutual_like', gift.id, 'accepted'],
  );
  assert.equal((await ok(ben.post(`/gifts/${gift.id}/accept`))).match.id, match.id);
});

test('people who unmatched lose the chat and never meet again', async () => {
  const [ada, ben] = await pair();
  const { id } = await server.match(ada, ben);
  const socket = await ben.connect();
  await refused((await server.member()).delete(`/matches/${id}`), 404, 'match_closed');
  await ok(ada.delete(`/matches/${id}`));
  assert.deepEqual(await socket.next('match:closed'), { matchId: id });
  server.clock.advance(400 * DAY);
  for (const [from, to] of [
    [ada, ben],
    [ben, ada],
  ]) {
    assert.deepEqual(await matchesOf(from), []);
    await refused(from.get(`/matches/${id}/messages`), 404, 'match_closed');
    await refused(swipe(from, to), 404, 'not_found');
    await refused(server.gift(from, to), 404, 'not_found');
    const { items } = await ok(from.get('/discover?limit=100'));
    assert.ok(items.length > 0 && items.every((card) => card.userId !== to.id));
  }
});
