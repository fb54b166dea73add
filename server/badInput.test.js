// Every route and socket event gets requests that are good but for one part.
// BAD_INPUT_RUNS and BAD_INPUT_SEED give a longer run, or another one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ERRORS, MAX_JSON_BYTES } from '../src/common/rules/index.js';
import { OutgoingMessage, ReadMark } from './features/chat/schemas.js';
import { badRequests, goodRequest, operationsOf, send } from './testing/badInput/requests.js';
import { CLOSED, badFrames, badHandshakes, openSocket } from './testing/badInput/sockets.js';
import { anyJson, fieldsOf, withBadField } from './testing/badInput/values.js';
import { startWorld } from './testing/badInput/world.js';
import { ok } from './testing/server.js';

const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 800);
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SOCKET_SHARE = 0.2;
const EVENTS = { 'message:send': OutgoingMessage, 'message:read': ReadMark };
const SOCKET_TESTS = 2 * Object.keys(EVENTS).length + 1;

const { server, odd, goodValues } = await startWorld();
const operations = operationsOf(await ok(server.stranger.get('/openapi.json')));
const outcomes = {};
const count = (outcome) => (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);
let seed = SEED * 1000;

/** `attempt` gets a function that draws from an arbitrary. It changes the server, so no shrinking. */
function forAll(share, attempt) {
  const property = fc.asyncProperty(fc.gen(), async (draw) => {
    await attempt((arbitrary) => draw(() => arbitrary));
    const errors = server.logged.splice(0).filter((line) => /"level":"(error|fatal)"/.test(line));
    assert.deepEqual(errors, []);
  });
  return fc.assert(property, {
    seed: seed++,
    numRuns: Math.ceil(RUNS * share),
    endOnFailure: true,
  });
}

async function joined({ accessToken }) {
  const socket = await openSocket(server.url);
  assert.ok((await socket.join(JSON.stringify({ token: accessToken }))).sid);
  return socket;
}

test('bad socket handshakes', async () => {
  const { caller } = await goodValues('handshake');
  await forAll(SOCKET_SHARE / SOCKET_TESTS, async (draw) => {
    const socket = await openSocket(server.url);
    const answer = await socket.join(draw(badHandshakes(caller.accessToken)));
    socket.close();
    if (answer.data) assert.equal(answer.data.code, 'unauthorized');
    count(answer.sid ? 'handshake taken' : 'handshake refused');
  });
});

for (const [name, schema] of Object.entries(EVENTS)) {
  test(`bad payloads of ${name}`, async () => {
    const { caller } = await goodValues(name);
    let socket = await joined(caller);
    await forAll(SOCKET_SHARE / SOCKET_TESTS, async (draw) => {
      const badField = withBadField(schema, await goodValues(name), odd.ids);
      const json = draw(fc.oneof({ weight: 9, arbitrary: badField }, anyJson));
      const answer = await socket.emit(name, json);
      if (answer !== CLOSED) return void count(answer.error ? 'event refused' : 'event taken');
      assert.ok(Buffer.byteLength(json) > MAX_JSON_BYTES - 100, 'Only its size may end a socket');
      count('socket closed');
      socket = await joined(caller);
    }).finally(() => socket.close());
  });

  test(`after a broken ${name} frame, the socket works or is closed`, async () => {
    await forAll(SOCKET_SHARE / SOCKET_TESTS, async (draw) => {
      const values = await goodValues(name);
      const [socket, payload] = [await joined(values.caller), fieldsOf(schema, values)];
      socket.send(draw(badFrames(name, payload)));
      const answer = await socket.emit(name, JSON.stringify(payload));
      socket.close();
      assert.equal(answer.error, undefined);
      count(answer === CLOSED ? 'socket closed' : 'frame passed over');
    });
  });
}

const weightOf = ({ parameters, schema, method }) =>
  1 +
  2 * (parameters.length + Object.keys(schema?.properties ?? {}).length) +
  3 * (method === 'POST');
const totalWeight = operations.reduce((sum, operation) => sum + weightOf(operation), 0);
// Deletions also reach the shared match and the odd callers, which the other operations need.
const lateness = ({ name, method }) => (method === 'DELETE') + (name === 'DELETE /api/me');

for (const operation of operations.toSorted((a, b) => lateness(a) - lateness(b))) {
  test(`bad requests to ${operation.name}`, async () => {
    const good = await send(server.url, goodRequest(operation, await goodValues(operation.name)));
    assert.ok(good.status < 300, `Give this operation good values in world.js: ${good.text}`);

    let values;
    await forAll(((1 - SOCKET_SHARE) * weightOf(operation)) / totalWeight, async (draw) => {
      values ??= await goodValues(operation.name);
      const { status, text } = await send(server.url, draw(badRequests(operation, values, odd)));
      assert.ok(status < 500, `${status} ${text} ${server.logged.splice(0)}`);
      if (status < 300) values = undefined;
      else if (status !== 416) assert.ok(JSON.parse(text).code in ERRORS, text);
      count(status);
    });
  });
}

test('afterwards the jobs run and the books agree', async (t) => {
  await server.runJobs();
  await server.assertBooksAgree();
  const total = Object.values(outcomes).reduce((sum, times) => sum + times);
  t.diagnostic(`${total} bad inputs from seed ${SEED}: ${JSON.stringify(outcomes)}`);
});
