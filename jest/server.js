// The real server, on a database in memory, for the app's tests.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const CLI = path.join(__dirname, '../server/cli.js');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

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
 * It has the sample charities, and sample members only when asked. `env` adds settings.
 */
export function setUpServer({ sampleMembers = false, env } = {}) {
  let child;

  beforeAll(async () => {
    const port = await freePort();
    const options = ['--port', port, '--data', ':memory:', ...(sampleMembers ? [] : ['--empty'])];
    child = spawn(process.execPath, [CLI, 'demo', ...options], { env: { ...process.env, ...env } });
    server.url = `http://127.0.0.1:${port}`;

    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    while (!(await server.call('GET', '/api/health').catch(() => null))) {
      if (child.exitCode !== null) throw new Error(`The server did not start:\n${output}`);
      await sleep(100);
    }
  });

  afterAll(() => void child.kill('SIGKILL'));
}
