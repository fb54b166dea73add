import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer({ env: { DISCOVER_CARDS_PER_DAY: '12', LIKES_PER_DAY: '2' } });
const namesIn = (page) => page.items.map((card) => card.displayName);

test('shows cards by shared causes and then distance, on whole kilometres', async () => {
  const at = (km) => ({ lat: 10 + km / 111.195, lng: 0 });
  const viewer = await server.member({ ...at(0), causeIds: ['animals', 'arts'], maxDistanceKm: 5 });
  await server.member({ ...at(0), displayName: 'None', causeIds: ['water'] });
  await server.member({ ...at(3), displayName: 'One, further', causeIds: ['arts'] });
  await server.member({ ...at(1), displayName: 'One', causeIds: ['animals'] });
  await server.member({ ...at(5), displayName: 'Two', causeIds: ['arts', 'animals'] });
  await server.member({ ...at(6), displayName: 'Too far', causeIds: ['arts', 'animals'] });

  const page = await ok(viewer.get('/discover'));
  assert.deepEqual(namesIn(page), ['Two', 'One', 'One, further', 'None']);
  assert.deepEqual(
    page.items.map((card) => card.distanceKm),
    [5, 1, 3, 0],
  );
  assert.equal(page.nextCursor, null);
});

test('a cursor holds its place through swipes, and a pass lapses after 30 days', async () => {
  const place = { lat: 20, lng: 20 };
  const viewer = await server.member(place);
  for (const displayName of ['D', 'C', 'B', 'A']) {
    server.clock.advance(1000);
    await server.member({ ...place, displayName });
  }
  const first = await ok(viewer.get('/discover?limit=2'));
  assert.deepEqual(namesIn(first), ['A', 'B']);
  await ok(viewer.post('/swipes', { targetId: first.items[1].userId, action: 'pass' }));
  const second = await ok(viewer.get(`/discover?limit=2&cursor=${first.nextCursor}`));
  assert.deepEqual([namesIn(second), second.nextCursor], [['C', 'D'], null]);
  assert.doesNotMatch(Buffer.from(first.nextCursor, 'base64url').toString(), /2030/);

  server.clock.advance(30 * DAY - 1);
  assert.deepEqual(namesIn(await ok(viewer.get('/discover?cursor='))), ['A', 'C', 'D']);
  server.clock.advance(1);
  assert.deepEqual(namesIn(await ok(viewer.get('/discover'))), ['A', 'B', 'C', 'D']);
});

test('lapsed passes are deleted, recent ones and blocks stay, and a lapsed like still counts', async () => {
  const place = { lat: 25, lng: 25 };
  const viewer = await server.member(place);
  const others = [];
  for (const displayName of ['Liked', 'Passed', 'Blocked']) {
    others.push(await server.member({ ...place, displayName }));
  }
  const [liked, passed, blocked] = others;
  await ok(viewer.post('/swipes', { targetId: liked.id, action: 'like' }));
  await ok(viewer.post('/blocks', { targetId: blocked.id }));
  server.clock.advance(1);
  await ok(viewer.post('/swipes', { targetId: passed.id, action: 'pass' }));

  server.clock.advance(30 * DAY - 1);
  await server.runJobs();
  const kept = server.db
    .selectFrom('discoveryHidden')
    .select('reason')
    .where('viewerId', '=', viewer.id);
  assert.deepEqual(await kept.orderBy('reason').execute(), [
    { reason: 'swiped' },
    { reason: 'blocked' },
  ]);
  assert.deepEqual(namesIn(await ok(viewer.get('/discover'))), ['Liked']);
  server.clock.advance(1);
  await server.runJobs();
  const swipes = server.db.selectFrom('swipes').select('action').where('swiperId', '=', viewer.id);
  assert.deepEqual(await swipes.execute(), [{ action: 'like' }]);
  const { match } = await ok(liked.post('/swipes', { targetId: viewer.id, action: 'like' }));
  assert.equal(match.origin, 'mutual_like');
});

test('refuses a cursor that it did not make, and a viewer without a profile', async () => {
  const viewer = await server.member({ lat: 30, lng: 30 });
  for (const cursor of ['20', 'a'.repeat(130), 'a'.repeat(500), '%00']) {
    const { fields } = await refused(viewer.get(`/discover?cursor=${cursor}`), 422, 'invalid');
    assert.deepEqual(Object.keys(fields), ['cursor']);
  }
  assert.deepEqual(await ok(viewer.get('/discover')), { items: [], nextCursor: null });
  const newcomer = await server.signIn();
  assert.equal((await newcomer.get('/discover')).body.code, 'profile_required');
});

const gather = (count, place) =>
  Promise.all(Array.from({ length: count }, () => server.member(place)));

test('a day has its number of cards, also for requests made at once, and then says when', async () => {
  const [viewer] = await gather(6, { lat: 35, lng: 35 });
  const answers = await Promise.all([1, 2, 3, 4].map(() => viewer.get('/discover')));
  const sizes = answers.map(({ body }) => body.items?.length ?? body.code);
  assert.deepEqual(sizes.sort(), [2, 5, 5, 'card_limit']);

  server.clock.advance(DAY - 5 * HOUR);
  const refusal = await refused(viewer.get('/discover'), 429, 'card_limit');
  assert.match(refusal.message, /12 profiles a day.*in 5 hours/);
  assert.equal(refusal.retryAfterSeconds, 5 * 3600);
  server.clock.advance(5 * HOUR);
  assert.equal((await ok(viewer.get('/discover'))).items.length, 5);
});

test('a day has its number of likes; repeats and passes are free, and a refusal tells of no admirer', async () => {
  const [me, ada, bea, admirer, other] = await gather(5, { lat: 40, lng: 40 });
  const swipe = (from, to, action = 'like') => from.post('/swipes', { targetId: to.id, action });
  await ok(swipe(admirer, me));
  for (const them of [ada, ada, ada, bea, bea]) await ok(swipe(me, them));
  for (const them of [admirer, other]) await refused(swipe(me, them), 429, 'like_limit');
  await ok(swipe(me, other, 'pass'));

  server.clock.advance(DAY);
  assert.ok((await ok(swipe(me, admirer))).match);
});

test('a pass can be undone and a like cannot, and a pass on a stale card keeps the like', async () => {
  const [me, passed, liked] = await gather(3, { lat: 45, lng: 45 });
  await ok(me.post('/swipes', { targetId: liked.id, action: 'like' }));
  for (const { id } of [passed, liked]) {
    await ok(me.post('/swipes', { targetId: id, action: 'pass', keepLike: true }));
  }
  const recheck = () => ok(me.get(`/discover/recheck?userIds=${passed.id},${liked.id}`));
  assert.deepEqual((await recheck()).items, []);

  for (const { id } of [passed, passed, liked]) await ok(me.delete(`/passes/${id}`));
  assert.deepEqual((await recheck()).items, [{ userId: passed.id, distanceKm: 0 }]);
  assert.ok((await ok(liked.post('/swipes', { targetId: me.id, action: 'like' }))).match);
});

const noticesOf = async (member, kind) =>
  (await ok(member.get('/notices'))).items.filter((notice) => notice.kind === kind);
async function wait(milliseconds) {
  server.clock.advance(milliseconds);
  await server.runJobs();
}

test('someone away is mailed once after 53 days, unlisted after 60, and back on opening', async () => {
  const [viewer, absent, fictional] = await gather(3, { lat: 50, lng: 50, credits: 30 });
  await server.db
    .updateTable('users')
    .set({ neverAway: true })
    .where('id', '=', fictional.id)
    .execute();
  const warnings = () =>
    server.inbox.mailTo(absent.email).filter(({ text }) => /60 days away/.test(text));
  const shown = async () =>
    (await ok(viewer.get('/discover'))).items.map((card) => card.userId).sort();
  const both = [absent.id, fictional.id].sort();

  await wait(53 * DAY - 1);
  assert.equal(warnings().length, 0);
  await wait(1);
  assert.equal(warnings().length, 1);
  await wait(7 * DAY - 1);
  assert.deepEqual(await shown(), both);
  await wait(1);
  assert.deepEqual([await shown(), warnings().length], [[fictional.id], 1]);
  await refused(server.gift(viewer, absent), 404, 'not_found');

  await ok(absent.get('/me'));
  await server.runJobs();
  assert.deepEqual(await shown(), both);
  await ok(server.gift(viewer, absent));
});

test('an alert tells when an empty deck has someone new, until it is turned off', async () => {
  const place = { lat: 55, lng: 55 };
  const me = await server.member({ ...place, seekingGenders: ['woman'] });
  const toldAfter = async (milliseconds) => {
    await wait(milliseconds);
    return (await noticesOf(me, 'someone_new')).length;
  };
  const pass = ({ id }) => ok(me.post('/swipes', { targetId: id, action: 'pass' }));
  await ok(me.put('/discover/alert', { enabled: true }));
  await server.member({ ...place, gender: 'man' });
  assert.equal(await toldAfter(HOUR), 0);

  const first = await server.member(place);
  assert.deepEqual([await toldAfter(HOUR), await toldAfter(DAY)], [1, 1]);
  await pass(first);
  assert.equal(await toldAfter(HOUR), 1);
  const second = await server.member(place);
  assert.equal(await toldAfter(HOUR), 2);

  await pass(second);
  assert.equal(await toldAfter(DAY), 2);
  await ok(me.put('/discover/alert', { enabled: false }));
  await server.member(place);
  assert.equal(await toldAfter(DAY), 2);
  assert.deepEqual(await ok(me.get('/discover/alert')), { enabled: false });
});
