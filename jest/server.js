// The real server, in another process, for the app's tests.
import { TEST_SETTINGS } from '../e2e/testSettings';

const START_TIMEOUT_MS = 180_000;

/** The server of the current test file. `setUpServer` starts it. */
export const server = {
  url: '',

  /** Calls any route, by its whole path, and gives the answer's body. A refusal throws. */
  async call(method, route, { body, token, headers } = {}) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(`${server.url}${route}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  },

  /** The latest sign-in code that was mailed to an address. */
  async codeFor(email) {
    const { code } = await server.call('GET', `/demo/inbox?email=${encodeURIComponent(email)}`);
    return code;
  },

  advanceClock: (advanceSeconds) =>
    server.call('POST', '/demo/clock', { body: { advanceSeconds } }),
};

async function askDemoHost(command, details) {
  const response = await fetch(`${process.env.DEMO_HOST_URL}/${command}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'close' },
    body: JSON.stringify(details),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(`The demo host could not ${command}: ${answer.message}`);
  return answer;
}

/**
 * Gives this test file a server of its own, so that no other file sees its clock or its members.
 * It has the sample charities and no members. `env` adds settings, and `providerKey` is a JWK that
 * Apple and Google sign with. It can be stopped, and started again with its data.
 */
export function setUpServer({ env, providerKey } = {}) {
  let port;
  let minutesAhead = 0;

  /** With `minutesLater`, that much real time has passed for it, which is what tokens go by. */
  async function start({ minutesLater = 0, settings } = {}) {
    minutesAhead += minutesLater;
    ({ port } = await askDemoHost('start', {
      port,
      minutesAhead,
      providerKey,
      env: { ...TEST_SETTINGS, LOG_LEVEL: 'error', ...env, ...settings },
    }));
    server.url = `http://127.0.0.1:${port}`;
  }

  beforeAll(() => start(), START_TIMEOUT_MS);
  afterAll(() => askDemoHost('remove', { port }));
  return { start, stop: () => askDemoHost('stop', { port }) };
}
