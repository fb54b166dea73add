import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY, HOUR, after } from '../../platform/clock.js';
import { NEEDS_POSTGRES, adminOf } from '../../testing/admin.js';
import { reviewing } from '../../testing/reviews.js';
import { ok } from '../../testing/server.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { dailySales } from './days.js';

const server = await startServerWithStores();
const { apple, play, clock } = server;
const review = await reviewing(server);
const overview = () => ok(review.moderator.get('/moderation/overview'));

const NOTHING = {
  signUps: 0,
  giftsSent: 0,
  giftsAccepted: 0,
  matches: 0,
  replies: 0,
  datesAgreed: 0,
};
const members = (count, profile) =>
  Promise.all(Array.from({ length: count }, () => server.member(profile)));

async function agreeDate(proposer, other, { id }) {
  const startsAt = after(clock.now(), 3 * DAY).toISOString();
  await ok(proposer.put(`/matches/${id}/date`, { place: 'The pier', startsAt }));
  await ok(other.get(`/matches/${id}/date`));
  await ok(other.post(`/matches/${id}/date/accept`));
}

test('each event counts once, on its own UTC day, and outlasts the account', async () => {
  clock.set('2030-07-01T23:59:00Z');
  const [ada, bo, cy] = await members(3, { credits: 30 });
  const gift = await ok(server.gift(ada, bo));
  await ok(server.gift(cy, bo));
  const unanswered = await server.match(ada, cy);
  await review.say(ada, unanswered, 'Hello', 'Anyone there?');

  clock.set('2030-07-02T00:01:00Z');
  const { match } = await ok(bo.post(`/gifts/${gift.id}/accept`));
  await review.say(bo, match, 'Thank you');
  await review.say(ada, match, 'My pleasure', 'Coffee?');
  await review.say(bo, match, 'Yes');
  await agreeDate(ada, bo, match);
  // Moving it makes no second date, and one that is called off does not count.
  clock.advance(HOUR);
  await agreeDate(bo, ada, match);
  await agreeDate(ada, cy, unanswered);
  await ok(cy.delete(`/matches/${unanswered.id}/date`));

  const expected = [
    { ...NOTHING, date: '2030-06-30' },
    { ...NOTHING, date: '2030-07-01', signUps: 3, giftsSent: 2, matches: 1 },
    { ...NOTHING, date: '2030-07-02', giftsAccepted: 1, matches: 1, replies: 1, datesAgreed: 1 },
  ];
  const { days } = await overview();
  assert.equal(days.length, 30);
  assert.deepEqual(days.slice(-3), expected);

  clock.advance(5 * DAY);
  await server.runJobs();
  for (const member of [ada, bo, cy]) await ok(member.delete('/me'));
  assert.deepEqual((await overview()).days.slice(-8, -5), expected);
});

test('cities show only groups of five or more, rounded down', async () => {
  const LYON = { lat: 45.76, lng: 4.84 };
  await members(6, { gender: 'man', seekingGenders: ['woman'] });
  await members(4, { gender: 'woman', seekingGenders: ['woman', 'man'] });
  await members(1, { gender: 'woman', seekingGenders: ['man'] });
  await members(1, { ...LYON, gender: 'nonbinary' });
  assert.deepEqual((await overview()).cities, [
    {
      name: 'Paris',
      members: 10,
      groups: [
        { gender: 'man', seeks: 'woman', members: 5 },
        { gender: 'woman', seeks: 'man', members: 5 },
      ],
    },
  ]);
});

test('the oldest waiting item is the oldest of any queue, however urgent the others', async () => {
  assert.equal((await overview()).oldestWaiting, null);
  const [ada, bo] = await members(2);
  const since = clock.now().toISOString();
  await review.report(ada, bo, { reason: 'spam' });
  clock.advance(HOUR);
  await review.report(bo, ada, { reason: 'underage' });
  await review.askToVerify(ada);
  assert.deepEqual((await overview()).oldestWaiting, { queue: 'reports', since, minutes: 60 });
});

test('sales count refunds on their own day, and leave out test purchases', async () => {
  clock.set(new Date(Date.now() - DAY).toISOString());
  const ada = await server.signIn();
  const sale = await server.buy(apple, ada);
  await server.buy(play, ada, { productId: 'credits_100' });
  await server.buy(apple, ada, { sandbox: true });
  clock.advance(DAY);
  await server.deliver(apple.refund(sale));
  const sales = await dailySales(server.context.scope(), 2);
  assert.deepEqual(
    sales.map(({ date, ...figures }) => figures),
    [
      { packsSold: 2, creditsSold: 130, creditsRefunded: 0 },
      { packsSold: 0, creditsSold: 0, creditsRefunded: 30 },
    ],
  );
});

test('the operator gets the figures as a table or as CSV', NEEDS_POSTGRES, async () => {
  const admin = adminOf(server);
  const [table, csv, wrong] = await Promise.all([
    admin('figures'),
    admin('figures', '--csv', '--days', '7'),
    admin('figures', '--days', 'many'),
  ]);
  assert.match(table.stdout, /^Total +1( +0){5} +2 +130 +30$/m);
  assert.match(table.stdout, /^Paris +man +woman +5$/m);
  const rows = parse(csv.stdout, { bom: true, columns: true });
  assert.equal(rows.length, 7);
  assert.deepEqual(rows.map((row) => row['Credits sold']).filter(Number), ['130']);
  assert.match(wrong.stderr, /whole number from 1 to/);
});
