import assert from 'node:assert/strict';
import { cpSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY } from './platform/clock.js';
import {
  RELEASES,
  mediaUrlsIn,
  migrationChecksums,
  resume,
  startReleaseServer,
  withoutSignatures,
} from './testing/releases/index.js';
import { ok, refused } from './testing/server.js';

/** `answer` without the fields that were added since `saved` was. */
function asOf(saved, answer) {
  if (!saved || !answer || typeof saved !== 'object') return answer;
  if (Array.isArray(answer)) return answer.map((item, index) => asOf(saved[index], item));
  return Object.fromEntries(Object.keys(saved).map((key) => [key, asOf(saved[key], answer[key])]));
}

async function open(version) {
  const read = (file) => readFileSync(join(RELEASES, version, file), 'utf8');
  const saved = JSON.parse(read('server.json'));
  const server = await startReleaseServer(read('database.sql'));
  cpSync(join(RELEASES, version, 'media'), server.mediaDir, { recursive: true });
  const people = {};
  for (const [who, token] of Object.entries(saved.refreshTokens)) {
    people[who] = await resume(server, token);
  }
  return { version, saved, server, people };
}

for (const { version, saved, server, people } of await Promise.all(
  readdirSync(RELEASES).map(open),
)) {
  const { ada, ben } = people;

  test(`the migrations of ${version} are unchanged, and new ones come after them`, () => {
    const released = Object.entries(saved.migrations);
    assert.deepEqual(Object.entries(migrationChecksums()).slice(0, released.length), released);
  });

  test(`members of ${version} are still signed in, and see what they saw`, async () => {
    const urls = [];
    for (const { who, path, body } of saved.answers) {
      const answer = await ok(people[who].get(path));
      assert.deepEqual({ [path]: asOf(body, withoutSignatures(answer)) }, { [path]: body });
      urls.push(...mediaUrlsIn(answer));
    }
    assert.ok(['card.jpg', 'logo.png', 'video.mp4'].every((file) => urls.join().includes(file)));
    for (const url of new Set(urls)) {
      const response = await fetch(server.url + url);
      assert.deepEqual([url, response.status, (await response.blob()).size > 0], [url, 200, true]);
    }
  });

  test(`accounts and bars of ${version} hold at sign-in`, async () => {
    assert.equal((await server.signIn(saved.adaEmail)).id, ada.id);
    for (const email of [saved.barredEmail, saved.barredEmail.replace('@', '+again@')]) {
      await ok(server.stranger.post('/auth/email', { email }));
      const code = server.inbox.latestCode(email);
      await refused(server.stranger.post('/auth/email/verify', { email, code }), 403, 'blocked');
    }
  });

  test(`chats, likes, purchases and gifts of ${version} carry on`, async () => {
    const { matchId, transactionId } = saved;
    const socket = await ben.connect();
    const [last] = (await ok(ben.get(`/matches/${matchId}/messages`))).items;
    const say = (clientId) => socket.emitWithAck('message:send', { matchId, clientId, body: 'Hi' });
    assert.equal((await say(last.clientId)).id, last.id);
    assert.equal((await say('new')).seq, last.seq + 1);

    const { match } = await ok(ben.post('/swipes', { targetId: saved.admirerId, action: 'like' }));
    assert.equal(match.origin, 'mutual_like');

    const { balance } = await ok(ada.get('/credits'));
    const again = await server.apple.sell(ada.id, { transactionId });
    assert.equal((await ok(server.redeem(ada, again))).balance, balance);
    await server.buy(server.play, ada);
    assert.equal((await ok(ada.get('/credits'))).balance, balance + 30);

    server.clock.advance(8 * DAY);
    await server.runJobs();
    await refused(ada.post(`/gifts/${saved.waitingGiftId}/accept`), 409, 'gift_closed');
    await server.assertBooksAgree();
  });
}

test('credits from the test purchases of 1.0.0 are test credits after the upgrade', async () => {
  const dump = readFileSync(join(RELEASES, '1.0.0/database.sql'), 'utf8');
  const server = await startReleaseServer(
    `${dump}; update public.store_purchases set sandbox = true where id like 'android:%'`,
  );
  const holders = server.db.selectFrom('users').select(['balance', 'testBalance']);
  const credits = () => holders.where('balance', '>', 0).orderBy('balance').execute();
  const buyer = { balance: 10, testBalance: 0 };
  assert.deepEqual(await credits(), [buyer, { balance: 20, testBalance: 20 }]);
  server.clock.advance(8 * DAY);
  await server.runJobs();
  assert.deepEqual(await credits(), [buyer, { balance: 30, testBalance: 30 }]);
  await server.assertBooksAgree();
});
