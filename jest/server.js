// The real server, in another process, for the app's tests.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { TEST_SETTINGS, runDemo } from '../e2e/demoProcess';

const COMMAND = [process.execPath, join(__dirname, '../server/cli.js')];
const LATER_CLOCK = `--import=${pathToFileURL(join(__dirname, 'laterClock.mjs'))}`;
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

/**
 * Gives this test file a server of its own, so that no other file sees its clock or its members.
 * It has the sample charities and no members. `env` adds settings.
 */
export function setUpServer({ env } = {}) {
  const settings = { ...TEST_SETTINGS, LOG_LEVEL: 'error', ...env };
  let demo;
  beforeAll(async () => {
    // Only a new process can load the stand-ins that NODE_OPTIONS names.
    demo = env?.NODE_OPTIONS
      ? await runDemo(COMMAND, ['--empty', '--data', ':memory:'], settings)
      : await startOnHost(settings);
    server.url = demo.url;
  }, START_TIMEOUT_MS);
  afterAll(() => demo.stop());
}

async function startOnHost(settings) {
  const { askDemoHost } = globalThis;
  return { url: await askDemoHost('start', settings), stop: () => askDemoHost('stop') };
}

/** As `setUpServer`, for a server that can be stopped, and started again with its data. */
export function setUpRestartableServer() {
  const data = mkdtempSync(join(tmpdir(), 'gift-dating-server-'));
  let demo;
  let port = '0';
  let minutesAhead = 0;

  /** With `minutesLater`, that much real time has passed for it, which is what tokens go by. */
  async function start({ minutesLater = 0, settings } = {}) {
    minutesAhead += minutesLater;
    const env = { NODE_OPTIONS: LATER_CLOCK, MINUTES_AHEAD: minutesAhead, ...settings };
    demo = await runDemo(COMMAND, ['--empty', '--data', data, '--port', port], env);
    server.url = demo.url;
    ({ port } = new URL(demo.url));
  }

  beforeAll(() => start(), START_TIMEOUT_MS);
  afterAll(async () => {
    await demo.stop();
    rmSync(data, { recursive: true });
  });
  return { start, stop: () => demo.stop() };
}
