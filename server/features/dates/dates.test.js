import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { DAY, HOUR, after } from '../../platform/clock.js';
import { reviewing } from '../../testing/reviews.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const { moderator, report, say } = await reviewing(server);

const inDays = (days) => after(server.clock.now(), days * DAY).toISOString();
const terms = (changes) => ({ place: 'Café Lumen', startsAt: inDays(2), ...changes });
const dateNotices = async (member) =>
  (await ok(member.get('/notices'))).items.filter(({ kind }) => kind === 'date').reverse();
const events = async (member) => (await dateNotices(member)).map(({ event }) => event);

async function couple() {
  const [ada, ben] = [
    await server.member({ displayName: 'Ada' }),
    await server.member({ displayName: 'Ben' }),
  ];
  const match = await server.match(ada, ben);
  return { ada, ben, match, date: `/matches/${match.id}/date` };
}

async function agreed(changes) {
  const pair = await couple();
  await ok(pair.ada.put(pair.date, terms(changes)));
  return { ...pair, plan: await ok(pair.ben.post(`${pair.date}/accept`)) };
}

async function pass(time) {
  server.clock.advance(time);
  await server.runJobs();
}

test('one proposes, the other proposes another, and the first agrees', async () => {
  const { ada, ben, match, date } = await couple();
  const socket = await ben.connect();
  await refused(ada.get(date), 404, 'not_found');
  assert.equal((await ok(ada.put(date, terms()))).status, 'proposed');
  assert.deepEqual(await socket.next('date:updated'), { matchId: match.id });
  socket.close();
  await refused(ada.post(`${date}/accept`), 409, 'own_proposal');

  const other = terms({ place: '  The old\nlighthouse ' });
  await ok(ben.put(date, other));
  await ok(ada.post(`${date}/accept`));
  assert.deepEqual(await ok(ben.get(date)), {
    matchId: match.id,
    status: 'agreed',
    place: 'The old lighthouse',
    startsAt: other.startsAt,
    proposedBy: ben.id,
  });
  assert.deepEqual([await events(ada), await events(ben)], [['changed'], ['proposed', 'agreed']]);
});

test('accepting never agrees to a plan that changed meanwhile', async () => {
  const { ada, ben, date } = await couple();
  await ok(ada.put(date, terms()));
  const { place, startsAt } = await ok(ben.get(date));
  await ok(ada.put(date, terms({ place: 'My flat' })));
  await refused(ben.post(`${date}/accept`, { place, startsAt }), 409, 'date_changed');
  await refused(ben.post(`${date}/accept`), 409, 'date_changed');
  assert.equal((await ok(ben.get(date))).status, 'proposed');

  await ok(ada.delete(date));
  await ok(ada.put(date, terms({ place: 'A car park' })));
  await refused(ben.post(`${date}/accept`), 409, 'date_changed');
  await ok(ben.get(date));
  assert.equal((await ok(ben.post(`${date}/accept`))).place, 'A car park');
});

test('a change that races an acceptance is never left agreed', async () => {
  const { ada, ben, date } = await couple();
  for (let round = 0; round < 5; round++) {
    const { place, startsAt } = await ok(ada.put(date, terms({ place: `Café ${round}` })));
    await Promise.all([
      ben.post(`${date}/accept`, { place, startsAt }),
      ok(ada.put(date, terms({ place: 'Elsewhere' }))),
    ]);
    assert.equal((await ok(ada.get(date))).status, 'proposed');
  }
});

test('bad input names its cause and leaves the plan as it was', async () => {
  const { ada, date, plan } = await agreed();
  for (const [changes, problem] of [
    [{ place: ' \u2800' }, /where/],
    [{ place: 'x'.repeat(121) }, /120/],
    [{ place: 'Go kill yourself' }, /rephrase/],
    [{ startsAt: inDays(-1) }, /has passed/],
    [{ startsAt: inDays(400) }, /next year/],
    [{ startsAt: inDays(1).slice(0, 16) }, /zone/],
    [{ startsAt: '2999-02-30T19:00:00Z' }, /day and a time/],
    [{ startsAt: 'Friday' }, /day and a time/],
  ]) {
    const { fields } = await refused(ada.put(date, terms(changes)), 422, 'invalid');
    assert.match(fields[Object.keys(changes)[0]], problem);
  }
  assert.deepEqual(await ok(ada.get(date)), plan);
});

test('a decline and a cancellation are told apart, and a plan goes with its match', async () => {
  const { ada, ben, match, date } = await agreed();
  await ok(ben.delete(date));
  await ok(ada.put(date, terms()));
  await ok(ben.delete(date));
  assert.deepEqual(await events(ada), ['agreed', 'cancelled', 'declined']);

  await ok(ada.put(date, terms()));
  await ok(ben.post(`${date}/accept`));
  await ok(ben.delete(`/matches/${match.id}`));
  await refused(ada.get(date), 404, 'match_closed');
  await server.runJobs();
  const left = server.db.selectFrom('datePlans').selectAll().where('matchId', '=', match.id);
  assert.deepEqual(await left.execute(), []);
  await pass(4 * DAY);
  assert.deepEqual(await events(ada), []);
});

test('a report shows the place that its target proposed, and earlier ones that drew a warning', async () => {
  const { ada, ben, date } = await couple();
  const scam = 'Send me money by Western Union first';
  const placesIn = async ({ id }) =>
    (await ok(moderator.get(`/moderation/reports/${id}`))).evidence.datePlaces;
  for (const place of ['The park', scam, 'The zoo', scam, 'My flat']) {
    await ok(ben.put(date, terms({ place })));
  }
  assert.deepEqual(await placesIn(await report(ada, ben)), [scam, 'My flat']);
  assert.deepEqual(await placesIn(await report(ben, ada)), []);

  await ok(ada.post('/blocks', { targetId: ben.id }));
  await pass(89 * DAY);
  assert.deepEqual(await placesIn(await report(ada, ben)), [scam]);
  await pass(DAY);
  const kept = await server.db.selectFrom('dateSides').select('flaggedPlaces').execute();
  assert.deepEqual(
    kept.flatMap(({ flaggedPlaces }) => flaggedPlaces),
    [],
  );
});

test('a proposal lapses when its time comes', async () => {
  const { ada, ben, date } = await couple();
  await ok(ada.put(date, terms()));
  server.clock.advance(2 * DAY);
  await refused(ben.post(`${date}/accept`), 404, 'not_found');
});

test('the calendar file keeps any place as text, and a change updates its entry', async () => {
  const place = `Ñandú; Bar, "2nd" \\ floor END:VEVENT ${'🌹'.repeat(40)}`;
  const { ada, ben, date, plan } = await agreed({ place });
  async function entry() {
    const headers = { authorization: `Bearer ${ada.accessToken}` };
    const response = await fetch(`${server.url}/api${date}.ics`, { headers });
    assert.match(response.headers.get('content-type'), /^text\/calendar/);
    const calendar = new ICAL.Component(ICAL.parse(await response.text()));
    return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  }
  const first = await entry();
  assert.deepEqual([first.summary, first.location], ['Date with Ben', place]);
  assert.equal(first.startDate.toUnixTime(), Math.floor(Date.parse(plan.startsAt) / 1000));

  await ok(ada.put(date, terms()));
  await refused(ada.get(`${date}.ics`), 404, 'not_found');
  await ok(ben.post(`${date}/accept`));
  const second = await entry();
  assert.deepEqual([second.uid, second.sequence], [first.uid, first.sequence + 1]);
});

test('a chat that has run both ways for five days suggests a date, once to each', async () => {
  const { ada, ben, match, date } = await couple();
  const suggested = () =>
    Promise.all([ada, ben].map(async (one) => (await ok(one.get(`${date}/overview`))).isSuggested));
  await say(ada, match, 'Hello');
  server.clock.advance(6 * DAY);
  await say(ben, match, 'Sorry, hello');
  server.clock.advance(5 * DAY - HOUR);
  assert.deepEqual(await suggested(), [false, false]);
  server.clock.advance(HOUR);
  assert.deepEqual(await suggested(), [true, true]);

  await ok(ada.post(`${date}/suggestion/seen`));
  assert.deepEqual(await suggested(), [false, true]);
  await ok(ada.put(date, terms()));
  await ok(ada.delete(date));
  assert.deepEqual(await suggested(), [false, false]);
});

test('the next day each is asked once, in private, whatever the other does after the date', async () => {
  const { ada, ben, date } = await agreed();
  await pass(2 * DAY + HOUR);
  assert.equal((await ok(ada.get(`${date}/overview`))).checkInId, null);
  await ok(ben.delete(date));
  await ok(ben.post('/blocks', { targetId: ada.id }));
  await pass(DAY);
  await server.runJobs();

  const [asked, ...others] = await dateNotices(ada);
  assert.deepEqual([asked.event, others], ['check_in', []]);
  const checkIn = `/date-check-ins/${asked.checkInId}`;
  const answers = { met: true, feltSafe: false };
  assert.deepEqual((await ok(ada.put(checkIn, answers))).person, {
    userId: ben.id,
    displayName: 'Ben',
  });
  await ok(ada.post('/reports', { targetId: ben.id, reason: 'abuse' }));

  await refused(ben.get(checkIn), 404, 'not_found');
  const feltSafe = async (member) =>
    (await ok(member.get('/me/export'))).dateCheckIns.map((row) => row.feltSafe);
  assert.deepEqual([await feltSafe(ada), await feltSafe(ben)], [[false], [null]]);
});
