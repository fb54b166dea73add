import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { REFRESH_COOKIE_HEADER, REQUEST_KEY_HEADER } from '../../../src/common/rules/index.js';
import { MINUTE, before } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { claimKey } from './outcomes.js';

const server = await startServer();
const ada = await server.member();

const save = (key, bio) =>
  ada.request('PATCH', '/me/profile', { bio }, { [REQUEST_KEY_HEADER]: key });
const ask = (key) => server.stranger.post('/requests/outcome', { key });
const bio = async () => (await ok(ada.get('/me'))).profile.bio;

test('a request runs once, and its reply can be asked for but not read in the database', async () => {
  const key = randomUUID();
  const reply = await ok(save(key, 'Otters first'));
  await refused(save(key, 'Again'), 409, 'request_repeated');

  assert.deepEqual(await ok(ask(key)), { status: 'done', reply });
  assert.equal(await bio(), 'Otters first');
  const rows = await server.app.context.db.selectFrom('requestOutcomes').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`Otters|${key}`));
});

test('a request that was refused is not done, and one that was asked about cannot run late', async () => {
  const [tooLong, late] = [randomUUID(), randomUUID()];
  const reply = await refused(save(tooLong, 'x'.repeat(501)), 422, 'invalid');
  assert.deepEqual(await ok(ask(tooLong)), { status: 'not_done', reply });

  assert.deepEqual(await ok(ask(late)), { status: 'not_done' });
  await refused(save(late, 'Late'), 409, 'request_repeated');
  assert.notEqual(await bio(), 'Late');
});

test('a key that is no UUID is refused', async () => {
  assert.match((await refused(save('1', 'Hello'), 422, 'invalid')).message, /UUID/);
});

test("a browser's lost cookie comes with the outcome, and a deletion's outcome needs no account", async () => {
  const ben = await server.member();
  const [refresh, deletion] = [randomUUID(), randomUUID()];
  const { headers } = await server.stranger.post(
    '/auth/refresh',
    {},
    {
      [REQUEST_KEY_HEADER]: refresh,
      [REFRESH_COOKIE_HEADER]: '1',
      cookie: `refresh_token=${ben.refreshToken}`,
    },
  );
  assert.match(headers.get('set-cookie'), /^refresh_token=./);
  assert.equal((await ask(refresh)).headers.get('set-cookie'), headers.get('set-cookie'));

  await ok(ben.request('DELETE', '/me', undefined, { [REQUEST_KEY_HEADER]: deletion }));
  assert.deepEqual(await ok(ask(deletion)), { status: 'done', reply: null });
});

test('after a fault on our side, or a process that died, the outcome is not guessed', async () => {
  const [failed, abandoned] = [randomUUID(), randomUUID()];
  const unsetUp = { [REQUEST_KEY_HEADER]: failed };
  await refused(
    server.stranger.post('/auth/google', { idToken: 'x' }, unsetUp),
    503,
    'not_configured',
  );
  assert.deepEqual(await ok(ask(failed)), { status: 'unknown' });

  const scope = server.app.context.scope();
  await claimKey({ ...scope, realNow: before(scope.realNow, 3 * MINUTE) }, abandoned, 'running');
  assert.deepEqual(await ok(ask(abandoned)), { status: 'unknown' });
});
