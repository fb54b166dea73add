import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAREWELLS } from '../../../src/common/rules/index.js';
import { DAY, HOUR, MINUTE } from '../../platform/clock.js';
import { createLog } from '../../platform/log.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { MAIL_AFTER } from './add.js';

const server = await startServer({ log: createLog('silent') });
const { clock, inbox } = server;

const noticesOf = async (member) => (await ok(member.get('/notices'))).items;
const linksIn = ({ text }) => text.match(/http\S+/g);

async function mailAfter(wait, member) {
  clock.advance(wait);
  await server.runJobs();
  return inbox.mailTo(member.email);
}

async function matchedPair() {
  const [ada, bo] = [await server.member(), await server.member({ displayName: 'Bolanle' })];
  return { ada, bo, matchId: (await server.match(ada, bo)).id };
}

const giftTo = async (member) => ok(server.gift(await server.member({ credits: 10 }), member));

test('a match made while the app is closed is stored, mailed once, and new until opened', async () => {
  const { ada, bo, matchId } = await matchedPair();
  const [notice] = await noticesOf(ada);
  assert.deepEqual(notice, {
    id: notice.id,
    kind: 'match',
    createdAt: clock.now().toISOString(),
    seenAt: null,
    title: 'You have a new match',
    path: `/matches/${matchId}`,
    isCurrent: true,
    person: { userId: bo.id, displayName: 'Bolanle' },
    matchId,
    origin: 'mutual_like',
  });
  assert.deepEqual(await noticesOf(bo), []);

  assert.deepEqual(await mailAfter(MINUTE, ada), []);
  const [mail] = await mailAfter(MAIL_AFTER, ada);
  assert.equal(linksIn(mail)[0], `${server.url}/matches/${matchId}`);
  assert.doesNotMatch(mail.subject, /match|dating/i);
  assert.doesNotMatch(mail.text, /Bolanle/);
  assert.equal((await mailAfter(DAY, ada)).length, 1);

  assert.equal((await ok(ada.get('/me/badges'))).newMatches, 1);
  await (await ada.connect()).emitWithAck('message:read', { matchId });
  assert.equal((await ok(ada.get('/me/badges'))).newMatches, 0);
  assert.equal((await ok(bo.get('/me/badges'))).newMatches, 1);
  assert.equal((await noticesOf(ada))[0].isCurrent, false);
});

test('an open app hears of a notice, and of its being seen, which cancels its mail', async () => {
  const ada = await server.member();
  const socket = await ada.connect();
  await giftTo(ada);
  const notice = await socket.next('notice:new');
  assert.deepEqual(await noticesOf(ada), [notice]);

  const seenAt = clock.now().toISOString();
  await ok(ada.post(`/notices/${notice.id}/seen`));
  assert.deepEqual(await socket.next('notice:seen'), { id: notice.id, seenAt });
  assert.deepEqual(await mailAfter(HOUR, ada), []);
  await ok(ada.post(`/notices/${notice.id}/seen`));
  assert.deepEqual(await noticesOf(ada), [{ ...notice, seenAt }]);
  await refused((await server.signIn()).post(`/notices/${notice.id}/seen`), 404, 'not_found');
});

test('a notice goes with someone who blocks, unmatches or leaves', async () => {
  const ways = [
    ({ ada, bo }) => bo.post('/blocks', { targetId: ada.id }),
    ({ bo, matchId }) => bo.delete(`/matches/${matchId}`),
    ({ bo }) => bo.delete('/me'),
  ];
  for (const leave of ways) {
    const pair = await matchedPair();
    await ok(leave(pair));
    assert.deepEqual([await noticesOf(pair.ada), await mailAfter(HOUR, pair.ada)], [[], []]);
  }
});

test('a farewell reaches the other person by name, until its sender blocks or leaves', async () => {
  const { ada, bo, matchId } = await matchedPair();
  await refused(bo.delete(`/matches/${matchId}?farewell=Get+lost`), 422, 'invalid');
  await ok(bo.delete(`/matches/${matchId}?farewell=met_someone`));
  await refused(bo.delete(`/matches/${matchId}?farewell=not_a_match`), 404, 'match_closed');
  assert.deepEqual(
    (await noticesOf(ada)).map(({ kind, sentence, person }) => [
      kind,
      sentence,
      person.displayName,
    ]),
    [['farewell', FAREWELLS.met_someone, 'Bolanle']],
  );
  await ok(bo.delete('/me'));
  assert.deepEqual(await noticesOf(ada), []);
});

test('whoever accepted a gift or owes a first reply is reminded once, after two days', async () => {
  const say = async (member, matchId) =>
    (await member.connect()).emitWithAck('message:send', { matchId, clientId: 'a', body: 'Hi' });
  const [giver, accepter] = [await server.member({ credits: 10 }), await server.member()];
  const gift = await ok(server.gift(giver, accepter));
  const { match } = await ok(accepter.post(`/gifts/${gift.id}/accept`));
  const [silent, unanswered, answered] = await Promise.all([1, 2, 3].map(matchedPair));
  await say(unanswered.bo, unanswered.matchId);
  await say(answered.bo, answered.matchId);
  await say(answered.ada, answered.matchId);

  const others = [giver, silent.ada, silent.bo, unanswered.bo, answered.ada, answered.bo];
  const remindersOf = async (member) =>
    (await noticesOf(member)).filter(({ kind }) => kind === 'reply_reminder');
  async function countsAfter(wait) {
    await mailAfter(wait, giver);
    const lists = await Promise.all([accepter, unanswered.ada, ...others].map(remindersOf));
    return lists.map(({ length }) => length).join('');
  }
  assert.equal(await countsAfter(2 * DAY - MINUTE), '00000000');
  assert.equal(await countsAfter(MINUTE), '11000000');
  await say(giver, match.id);
  assert.equal(await countsAfter(3 * DAY), '11000000');
  await say(accepter, match.id);
  assert.equal((await remindersOf(accepter))[0].isCurrent, false);
});

test('a member gets at most one mail an hour, with all that waits and no message text', async () => {
  const { ada, bo, matchId } = await matchedPair();
  await mailAfter(MAIL_AFTER, ada);
  await giftTo(ada);
  const message = { matchId, clientId: 'a', body: 'At the lighthouse?' };
  await (await bo.connect()).emitWithAck('message:send', message);

  assert.equal((await mailAfter(HOUR - MINUTE, ada)).length, 1);
  const [latest, ...earlier] = await mailAfter(MINUTE, ada);
  assert.equal(earlier.length, 1);
  assert.match(latest.text, /You have a gift[^]*You have a new message/);
  assert.doesNotMatch(latest.text, /lighthouse|new match/);
});

test('a mail that fails is sent in the next hour', async (t) => {
  const { ada } = await matchedPair();
  const broken = t.mock.method(inbox, 'send', () => Promise.reject(new Error('SMTP failed')));
  assert.deepEqual(await mailAfter(MAIL_AFTER, ada), []);
  broken.mock.restore();
  assert.equal((await mailAfter(HOUR, ada)).length, 1);
  assert.equal((await mailAfter(HOUR, ada)).length, 1);
});

test('a kind that is switched off is still listed, and is not mailed', async () => {
  const ada = await server.member();
  await ok(ada.patch('/me/notifications', { gifts: false, matches: false }));
  const settings = await ok(ada.patch('/me/notifications', { matches: true }));
  assert.deepEqual([settings.gifts, settings.matches], [false, true]);
  await giftTo(ada);
  assert.deepEqual([(await noticesOf(ada)).length, await mailAfter(HOUR, ada)], [1, []]);
});

test('one POST unsubscribes, while opening the link or forging it does nothing', async () => {
  const { ada } = await matchedPair();
  const [mail] = await mailAfter(MAIL_AFTER, ada);
  const url = mail.unsubscribeUrl;
  assert.equal(linksIn(mail).at(-1), url);
  const form = new FormData();
  form.append('List-Unsubscribe', 'One-Click');
  const post = async (address, body) => (await fetch(address, { method: 'POST', body })).status;
  const isMailOn = async () => (await ok(ada.get('/me/notifications'))).mail;

  assert.match(await (await fetch(url)).text(), /<form method="post">/);
  assert.equal(await post(url.slice(0, -1), form), 404);
  assert.equal(await isMailOn(), true);
  for (const body of [form, new URLSearchParams(form)]) {
    await ok(ada.patch('/me/notifications', { mail: true }));
    assert.deepEqual([await post(url, body), await isMailOn()], [200, false]);
  }
  await giftTo(ada);
  assert.equal((await mailAfter(2 * HOUR, ada)).length, 1);
});

test('notices are forgotten after 90 days', async () => {
  const { ada } = await matchedPair();
  const matchNotices = async () => (await noticesOf(ada)).filter(({ kind }) => kind === 'match');
  await mailAfter(89 * DAY, ada);
  assert.equal((await matchNotices()).length, 1);
  await mailAfter(DAY, ada);
  assert.deepEqual(await matchNotices(), []);
});
