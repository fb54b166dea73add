import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const namesIn = (page) => page.items.map((card) => card.displayName);

test('shows cards by shared causes and then distance, on whole kilometres', async () => {
  const at = (km) => ({ lat: 10 + km / 111.195, lng: 0 });
  const viewer = await server.member({ ...at(0), causeIds: ['animals', 'arts'], maxDistanceKm: 5 });
  await server.member({ ...at(0), displayName: 'None', causeIds: ['water'] });
  await server.member({ ...at(3), displayName: 'One, further', causeIds: ['arts'] });
  await server.member({ ...at(1), displayName: 'One', causeIds: ['animals'] });
  await server.member({ ...at(5.3), displayName: 'Two', causeIds: ['arts', 'animals'] });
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

test('clearing lapsed swipes keeps recent ones and blocks, and a lapsed like still counts', async () => {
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
