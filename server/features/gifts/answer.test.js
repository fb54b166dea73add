import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { expireGifts } from './jobs.js';

const server = await startServer();
const { member, clock } = server;

/** A rose that is waiting, and a way to read its status, the sender's balance and the tally. */
async function waitingRose(recipient) {
  const [ada, ben, charity] = [
    await member({ credits: 10 }),
    recipient ?? (await member()),
    await server.charity(),
  ];
  const { id } = await ok(server.gift(ada, ben, { charityId: charity.id }));
  const outcome = async () => [
    (await ok(ada.get('/gifts?box=sent'))).items.find((gift) => gift.id === id).status,
    (await ok(ada.get('/credits'))).balance,
    (await ok(ada.get(`/charities/${charity.id}`))).tally,
  ];
  const answer = (action, who = ben, body) => who.post(`/gifts/${id}/${action}`, body);
  return { id, ada, ben, outcome, answer };
}

test('accepting makes one match, however often and by the recipient only', async () => {
  const { ada, ben, outcome, answer } = await waitingRose();
  assert.equal((await ok(ben.get('/me/badges'))).giftsWaiting, 1);
  await refused(answer('accept', ada), 404, 'not_found');
  const [first, second] = await Promise.all([ok(answer('accept')), ok(answer('accept'))]);
  assert.deepEqual([first.match.origin, first.match.id], ['gift', second.match.id]);
  await refused(answer('decline'), 409, 'gift_closed');
  assert.deepEqual(await outcome(), ['accepted', 0, 10]);
  assert.deepEqual((await ok(ben.get('/gifts?box=received&status=sent'))).items, []);
});

test('a declined gift is never refunded, and still counts', async () => {
  const { ada, outcome, answer } = await waitingRose();
  const socket = await ada.connect();
  assert.equal((await ok(answer('decline'))).status, 'declined');
  assert.equal((await socket.next('gift:updated')).status, 'declined');
  await refused(answer('accept'), 409, 'gift_closed');
  clock.advance(8 * DAY);
  await server.runJobs();
  assert.deepEqual(await outcome(), ['declined', 0, 10]);
});

test('a decline can carry one of the fixed sentences, and no other', async () => {
  const { ada, ben, answer } = await waitingRose();
  await refused(answer('decline', ben, { reason: 'You bore me' }), 422, 'invalid');
  await ok(answer('decline', ben, { reason: 'seeing_someone' }));
  await ok(answer('decline'));
  assert.equal((await ok(ada.get('/gifts?box=sent'))).items[0].declineReason, 'seeing_someone');
});

test('a sender who blocks is told that they gave the gift up, and the recipient is not', async () => {
  const { ada, ben, outcome, answer } = await waitingRose();
  const socket = await ben.connect();
  await ok(ada.post('/blocks', { targetId: ben.id }));
  assert.deepEqual(await outcome(), ['declined', 0, 10]);
  assert.equal((await ok(ada.get('/gifts?box=sent'))).items[0].withdrawnFor, 'block');

  const heard = await socket.next('gift:updated');
  await ok(ada.delete(`/blocks/${ben.id}`));
  const [listed] = (await ok(ben.get('/gifts?box=received'))).items;
  for (const { status, withdrawnFor, respondedAt } of [heard, listed]) {
    assert.deepEqual([status, withdrawnFor, respondedAt], ['expired', null, null]);
  }
  assert.match((await refused(answer('decline'), 409, 'gift_closed')).message, /expired/);
});

test('to its sender, a gift whose recipient blocks them is an ordinary decline', async () => {
  const { ada, ben } = await waitingRose();
  await ok(ben.post('/blocks', { targetId: ada.id }));
  const [{ status, withdrawnFor }] = (await ok(ada.get('/gifts?box=sent'))).items;
  assert.deepEqual([status, withdrawnFor], ['declined', null]);
});

test('the recipient is told of a gift and warned a day before, and the sender of a refund', async () => {
  const { id, ada, ben } = await waitingRose();
  const noticesOf = async (who) => (await ok(who.get('/notices'))).items;
  const kindsOf = async (who) => (await noticesOf(who)).map(({ kind }) => kind);
  clock.advance(6 * DAY - 1);
  await server.runJobs();
  assert.deepEqual(await kindsOf(ben), ['gift']);
  clock.advance(1);
  await Promise.all([server.runJobs(), server.runJobs()]);
  assert.deepEqual(await kindsOf(ben), ['gift_expiring', 'gift']);
  assert.deepEqual(await kindsOf(ada), []);
  clock.advance(DAY);
  await server.runJobs();
  assert.deepEqual(
    (await noticesOf(ada)).map(({ kind, giftId, credits }) => [kind, giftId, credits]),
    [['gift_refunded', id, 10]],
  );
});

test('a gift expires at 168 hours exactly, and is refunded once', async () => {
  const { ada, outcome } = await waitingRose();
  const socket = await ada.connect();
  clock.advance(168 * HOUR - 1);
  await server.runJobs();
  assert.deepEqual(await outcome(), ['sent', 0, 10]);
  clock.advance(1);
  await Promise.all([server.runJobs(), server.runJobs()]);
  assert.deepEqual(await outcome(), ['expired', 10, 0]);
  assert.deepEqual(await socket.next('credits:changed'), { balance: 10 });
});

test('every action treats an overdue gift as expired before the job has run', async () => {
  const { ada, ben, outcome, answer } = await waitingRose();
  clock.advance(168 * HOUR);
  assert.equal((await outcome())[0], 'expired');
  assert.match((await refused(answer('accept'), 409, 'gift_closed')).message, /expired/);
  await refused(answer('decline'), 409, 'gift_closed');
  assert.equal((await ok(ben.get('/me/badges'))).giftsWaiting, 0);
  await ok(server.gift(ada, ben));
  assert.deepEqual(await outcome(), ['expired', 0, 0]);
});

test('accept racing expiry has one outcome', async () => {
  for (let round = 0; round < 15; round++) {
    const { ben, outcome, answer } = await waitingRose();
    // The job runs on a server whose clock is already past the expiry.
    const later = new Date(+clock.now() + 168 * HOUR);
    const transact = (work) => server.context.transact((tx) => work({ ...tx, now: later }));
    const expiry = sleep(round).then(() => expireGifts.run({ transact }));
    const [{ status }] = await Promise.all([answer('accept'), expiry]);
    const matches = (await ok(ben.get('/matches'))).items.length;
    assert.deepEqual(
      [status, matches, ...(await outcome())],
      status === 200 ? [200, 1, 'accepted', 0, 10] : [409, 0, 'expired', 10, 0],
    );
  }
});

test('"usually replies" takes 70% of five or more gifts in 90 days', async () => {
  const [ben, viewer] = [await member(), await member()];
  const replies = async () => (await ok(viewer.get(`/profiles/${ben.id}`))).usuallyReplies;
  for (let i = 0; i < 4; i++) await ok((await waitingRose(ben)).answer('decline'));
  await waitingRose(ben);
  assert.equal(await replies(), false, 'four answered and one still waiting');
  clock.advance(7 * DAY);
  assert.equal(await replies(), true, 'four of five');
  await waitingRose(ben);
  clock.advance(7 * DAY);
  assert.equal(await replies(), false, 'four of six');
  const { match } = await ok((await waitingRose(ben)).answer('accept'));
  assert.equal(await replies(), false, 'accepting without a word is no reply');
  const hello = { matchId: match.id, clientId: 'hello', body: 'Hello' };
  await (await ben.connect()).emitWithAck('message:send', hello);
  assert.equal(await replies(), true, 'five of seven');
  const { ada } = await waitingRose(ben);
  await ok(ada.post('/blocks', { targetId: ben.id }));
  await ok((await waitingRose(ben)).ada.delete('/me'));
  assert.equal(await replies(), true, 'gifts that their senders ended are left out');
  clock.advance(76 * DAY);
  assert.equal(await replies(), false, 'the first five are too old');
});

test('the database keeps the ledger append-only and balances from going negative', async () => {
  const ada = await member({ credits: 5 });
  await assert.rejects(server.grant(ada, -6), /balance/);
  await assert.rejects(server.db.deleteFrom('creditLedger').execute(), /append-only/);
  await assert.rejects(
    server.db.updateTable('creditLedger').set({ delta: 9 }).execute(),
    /append-only/,
  );
});
