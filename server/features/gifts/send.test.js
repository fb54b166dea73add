import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GIFT_COSTS } from '../../../src/common/rules/index.js';
import { DAY, HOUR } from '../../platform/clock.js';
import { lockUsers } from '../../platform/database/locks.js';
import { NEEDS_POSTGRES } from '../../testing/admin.js';
import { reviewing } from '../../testing/reviews.js';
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
    (await refused(gift(ada, ben, { note: 'go kill yourself' }), 422, 'invalid')).fields.note,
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

test('the check says what sending would, with the time that is really left', async () => {
  const [ada, ben] = [await member({ credits: 300 }), await member()];
  const check = async (who) => (await ok(ada.get(`/gift-checks/${who.id}`))).refusal;
  const hoursLeft = async (who) => {
    const { code, retryAfterSeconds } = await check(who);
    await refused(gift(ada, who), code === 'gift_limit' ? 429 : 409, code);
    return [code, retryAfterSeconds / 3600];
  };
  assert.equal(await check(ben), null);
  const { id } = await ok(gift(ada, ben));
  clock.advance(2 * DAY);
  assert.deepEqual(await hoursLeft(ben), ['gift_pending', 5 * 24]);
  await ok(ben.post(`/gifts/${id}/decline`));
  clock.advance(18 * DAY);
  assert.deepEqual(await hoursLeft(ben), ['gift_declined', 12 * 24]);
  assert.match((await check(ben)).message, /in 12 days/);

  const [last, ...others] = await crowd(21);
  for (const recipient of others) await ok(gift(ada, recipient));
  clock.advance(21 * HOUR);
  assert.deepEqual(await hoursLeft(last), ['gift_limit', 3]);
  await ok(ben.patch('/me/profile', { paused: true }));
  assert.equal((await check(ben)).code, 'not_found');
});

test('a member can take gifts from verified members only', async () => {
  const [ada, ben] = [await member({ credits: 10 }), await member()];
  await ok(ben.patch('/me/profile', { giftsFromVerifiedOnly: true }));
  await refused(gift(ada, ben), 409, 'gift_verified_only');
  const review = await reviewing(server);
  await review.verify(ada);
  await ok(gift(ada, ben));
});

test('a member whom reports have restricted neither sends nor gets new gifts', async () => {
  const [ada, ben] = [await member({ credits: 10 }), await member({ credits: 10 })];
  const restrictedAt = clock.now();
  await server.db.updateTable('users').set({ restrictedAt }).where('id', '=', ada.id).execute();
  await refused(gift(ada, ben), 409, 'gift_restricted');
  await refused(gift(ben, ada), 404, 'not_found');
});

test('a gift quotes a cause line only as the recipient wrote it, and keeps it', async () => {
  const quote = { causeId: 'mental_health', text: 'A helpline got my brother through.' };
  const ada = await member({ credits: 10 });
  const ben = await member({
    causeIds: [quote.causeId],
    causeNotes: { [quote.causeId]: quote.text },
  });
  const forged = gift(ada, ben, { quote: { ...quote, text: 'Something else' } });
  assert.match((await refused(forged, 422, 'invalid')).fields.quote, /changed that line/);
  await ok(gift(ada, ben, { quote }));
  await ok(ben.patch('/me/profile', { causeNotes: {} }));
  assert.deepEqual((await ok(ben.get('/gifts?box=received'))).items[0].quote, quote);
});

test('a note that may be a scam is sent and flagged, and one on a hard cause is just sent', async () => {
  const ada = await member({ credits: 20 });
  const note = 'Message me on WhatsApp about my crypto investment';
  await ok(gift(ada, await member(), { note }));
  await ok(gift(ada, await member(), { note: 'I volunteer against human trafficking too' }));
  const flags = server.db.selectFrom('flags').where('userId', '=', ada.id);
  assert.deepEqual(await flags.select(['field', 'text']).execute(), [
    { field: 'giftNote', text: note },
  ]);
});

test(
  'gifts that wait for one member hold one connection between them',
  NEEDS_POSTGRES,
  async () => {
    const [ben, other, ...senders] = await crowd(32);
    await Promise.all(senders.map((sender) => server.grant(sender, 10)));
    const { id: charityId } = await server.charity();
    let arrived = 0;
    const allArrived = new Promise((resolve) => {
      server.app.http.server.on('request', () => ++arrived === senders.length && resolve());
    });
    let rush;
    await server.context.transact(async (tx) => {
      await lockUsers(tx, [ben.id]);
      rush = Promise.all(senders.map((sender) => ok(gift(sender, ben, { charityId }))));
      await allArrived;
      // With the pool full these would wait for the lock, which is held until they are answered.
      for (let turn = 0; turn < 5; turn += 1) await ok(other.get('/credits'));
    });
    assert.equal((await rush).length, senders.length);
  },
);
