import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GIFT_COSTS } from '../../../src/common/rules/index.js';
import { DAY, HOUR } from '../../platform/clock.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const { gift, member, clock } = server;
const balance = async (who) => (await ok(who.get('/credits'))).balance;
const crowd = (size) => Promise.all(Array.from({ length: size }, () => member()));

test('each gift debits its cost at once and counts toward its charity', async () => {
  const ada = await member({ credits: 100 });
  const { id: charityId } = await server.charity();
  assert.deepEqual(Object.values(GIFT_COSTS), [5, 5, 10, 20, 50]);
  for (const giftTypeId of Object.keys(GIFT_COSTS))
    await ok(gift(ada, await member(), { giftTypeId, charityId }));
  const { balance: left, items } = await ok(ada.get('/credits'));
  assert.deepEqual([left, items.map((entry) => entry.delta)], [10, [-50, -20, -10, -5, -5, 100]]);
  assert.equal((await ok(ada.get(`/charities/${charityId}`))).tally, 90);
});

test('a repeated clientId gives the first gift and costs nothing, also at the same instant', async () => {
  const [ada, ben] = [await member({ credits: 10 }), await member()];
  const gifts = await Promise.all(
    Array.from({ length: 10 }, () => ok(gift(ada, ben, { clientId: 'same' }))),
  );
  assert.equal(new Set(gifts.map(({ id }) => id)).size, 1);
  assert.equal(await balance(ada), 0);
});

test('50 simultaneous gifts from a 30-credit account never overspend', async () => {
  const ada = await member({ credits: 30 });
  const answers = await Promise.all((await crowd(50)).map((recipient) => gift(ada, recipient)));
  const count = (status) => answers.filter((answer) => answer.status === status).length;
  assert.deepEqual([count(200), count(402), await balance(ada)], [3, 47, 0]);
});

test('a second gift is refused while one waits, in either direction, before credits are checked', async () => {
  const [ada, ben] = [await member({ credits: 10 }), await member()];
  const { id } = await ok(gift(ada, ben));
  assert.equal(
    (await refused(gift(ada, ben), 409, 'gift_pending')).message,
    'You already have a gift waiting',
  );
  assert.equal((await refused(gift(ben, ada), 409, 'gift_from_them')).giftId, id);
});

test('gifts that cross make one gift', async () => {
  const [ada, ben] = [await member({ credits: 10 }), await member({ credits: 10 })];
  const answers = await Promise.all([gift(ada, ben), gift(ben, ada)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('sending is not a swipe: the card stays, marked', async () => {
  const place = { lat: -33.9, lng: 151.2 };
  const [ada, ben] = [await member({ ...place, credits: 10 }), await member(place)];
  await ok(gift(ada, ben));
  const { items } = await ok(ada.get('/discover'));
  assert.deepEqual(
    items.map((card) => [card.userId, card.giftPending]),
    [[ben.id, true]],
  );
});

test('a refused gift costs nothing', async () => {
  const [ada, ben, matched, paused] = [
    await member({ credits: 30 }),
    await member(),
    await member(),
    await member({ paused: true }),
  ];
  await server.match(ada, matched);
  const closed = await server.charity({ active: false });
  await refused(gift(ada, ben, { giftTypeId: 'diamond' }), 402, 'insufficient_credits');
  await refused(gift(ada, ben, { note: 'x'.repeat(141) }), 422, 'invalid');
  assert.match(
    (await refused(gift(ada, ben, { note: 'hey bitch' }), 422, 'invalid')).fields.note,
    /rephrase/,
  );
  assert.match(
    (await refused(gift(ada, ben, { charityId: closed.id }), 404, 'not_found')).message,
    /charity/,
  );
  await refused(gift(ada, matched), 409, 'already_matched');
  await refused(gift(ada, paused), 404, 'not_found');
  await refused(gift(ada, ada), 404, 'not_found');
  assert.equal(await balance(ada), 30);
  assert.deepEqual((await ok(ada.get('/gifts?box=sent'))).items, []);
});

test('a member sends 20 gifts in a rolling 24 hours, and Sent pages through them', async () => {
  const ada = await member({ credits: 200 });
  const [last, first, ...others] = await crowd(21);
  await ok(gift(ada, first));
  clock.advance(23 * HOUR);
  for (const recipient of others) await ok(gift(ada, recipient));
  await refused(gift(ada, first), 409, 'gift_pending');
  await refused(gift(ada, last), 429, 'gift_limit');
  clock.advance(HOUR);
  await refused(gift(ada, last), 402, 'insufficient_credits');

  const newer = await ok(ada.get('/gifts?box=sent&limit=15'));
  const older = await ok(ada.get(`/gifts?box=sent&limit=15&cursor=${newer.nextCursor}`));
  assert.deepEqual(
    [...newer.items, ...older.items].map((sent) => sent.profile.userId),
    [first, ...others].map(({ id }) => id).reverse(),
  );
  assert.equal(older.nextCursor, null);
});

test('a gift that was refunded still counts toward the day', async () => {
  const ada = await member({ credits: 10 });
  for (const recipient of await crowd(20)) {
    await ok(gift(ada, recipient));
    await ok(recipient.delete('/me'));
  }
  assert.equal(await balance(ada), 10);
  await refused(gift(ada, await member()), 429, 'gift_limit');
});

test('after a decline the sender waits 30 days, and the recipient need not', async () => {
  const [ada, ben] = [await member({ credits: 20 }), await member()];
  await ok(ben.post(`/gifts/${(await ok(gift(ada, ben))).id}/decline`));
  await refused(gift(ben, ada), 402, 'insufficient_credits');
  clock.advance(30 * DAY - 1);
  await refused(gift(ada, ben), 409, 'gift_declined');
  clock.advance(1);
  await ok(gift(ada, ben));
});
