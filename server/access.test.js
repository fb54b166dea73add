import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { Socket } from 'socket.io';
import { ERRORS } from '../src/common/rules/index.js';
import { EVENT_RULES, ROUTE_RULES } from './testing/accessRules.js';
import { reviewing } from './testing/reviews.js';
import { ok } from './testing/server.js';
import { startServerWithStores } from './testing/stores/index.js';

const server = await startServerWithStores();
const review = await reviewing(server);
const charity = await server.charity();

const PRIVATE_FIELDS = [
  ...['lat', 'lng', 'encryptedPosition', 'birthDate', 'email', 'authSubject', 'lastActiveAt'],
  ...['seekingGenders', 'ageMin', 'ageMax', 'maxDistanceKm', 'verifiedOnly', 'balance', 'swipes'],
];
const OWNER = { birthDate: '1987-09-23', lat: 48.8713, lng: 2.3319, credits: 7_654_321 };

async function listRoutes() {
  const { paths } = await ok(server.stranger.get('/openapi.json'));
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
}

/** Whatever the server listens for on a new socket. */
async function listEvents() {
  const listening = mock.method(Socket.prototype, 'on');
  (await (await server.signIn()).connect()).close();
  const names = listening.mock.calls.map((call) => call.arguments[0]);
  listening.mock.restore();
  return names.filter((name) => !['error', 'disconnect'].includes(name));
}

async function gatherCast() {
  const [owner, partner, blockedBy, blockedAccount, stranger, moderator, admirer] =
    await Promise.all(
      [OWNER, ...Array(6).fill({ credits: 30 })].map((profile) => server.member(profile)),
    );
  for (const suitor of [blockedBy, blockedAccount, partner]) {
    const gift = await ok(server.gift(suitor, owner));
    suitor.match = owner.match = (await ok(owner.post(`/gifts/${gift.id}/accept`))).match;
  }
  owner.waitingGift = await ok(server.gift(admirer, owner));
  await review.say(owner, owner.match, 'For my partner only');
  await ok(owner.post('/blocks', { targetId: blockedBy.id }));
  await ok(review.blockAccount(blockedAccount));
  await review.makeModerator(moderator);
  const people = { owner, partner, blockedBy, blockedAccount, stranger, moderator, admirer };
  return { ...people, signedOut: server.stranger, server, review, charity };
}

let readers;
/** Reads share their people. Anything else changes them, so it gets new ones. */
const castFor = (name) => (name.startsWith('GET ') ? (readers ??= gatherCast()) : gatherCast());

/** Fails if an answer holds another member's private field, by name or by value. */
function assertNothingPrivate(answer, role, { caller, owner }, { isOwnData, isReportList }) {
  const text = JSON.stringify(answer, (key, value) => {
    assert.ok(isOwnData || !PRIVATE_FIELDS.includes(key), `${role} was sent ${key}`);
    return value;
  });
  if (caller === owner) return;
  const { lat, lng } = owner.profile;
  const secrets = [owner.email, OWNER.birthDate, `:${lat}`, `:${lng}`, `:${OWNER.credits}`];
  if (!['partner', 'moderator'].includes(role)) secrets.push('For my partner only');
  // Past Connections keeps a thumbnail, so that whoever blocks first can be recognised and reported.
  if (role === 'blockedBy' && !isReportList) secrets.push(owner.profile.photoPaths[0]);
  for (const secret of secrets) assert.ok(!text.includes(secret), `${role} was sent ${secret}`);
}

/** Has each caller `attempt` what the rule describes, and compares all the statuses at once. */
function check(name, [expected, describe = () => ({})], attempt) {
  const isOwnData = /^\w+ \/(me\b|credits|purchases|openapi)/.test(name);
  const isReportList = name === 'GET /reportable';
  test(name, async () => {
    const people = await castFor(name);
    const actual = {};
    for (const role of Object.keys(expected)) {
      const cast = { ...people, caller: people[role] };
      const { status, body } = await attempt(cast.caller, await describe(cast));
      actual[role] = status;
      assertNothingPrivate(body, role, cast, { isOwnData, isReportList });
    }
    assert.deepEqual(actual, expected);
  });
}

const [routes, events] = [await listRoutes(), await listEvents()];

test('every route and socket event has a rule in testing/accessRules.js', () => {
  assert.deepEqual(Object.keys(ROUTE_RULES).sort(), routes.toSorted());
  assert.deepEqual(Object.keys(EVENT_RULES).sort(), events.toSorted());
});

for (const [route, rule] of Object.entries(ROUTE_RULES)) {
  const [method, template] = route.split(' ');
  check(route, rule, (caller, { body, query = '', ...params }) => {
    const path = template.replace(/{(\w+)}/g, (_, name) => params[name]);
    return caller.request(method, `${path}?${query}`, body);
  });
}

for (const [event, rule] of Object.entries(EVENT_RULES)) {
  check(event, rule, async (caller, payload) => {
    const body = await caller.connect().then(
      async (socket) => ({ ...(await socket.emitWithAck(event, payload)), heard: socket.unheard }),
      (refusal) => ({ error: refusal.data }),
    );
    caller.disconnect();
    return { status: body.error ? ERRORS[body.error.code][0] : 200, body };
  });
}
