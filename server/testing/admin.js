import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { POSTGRES_URL } from './postgres.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Options for a test that runs a command on a database: no other process can open an embedded one. */
export const NEEDS_POSTGRES = { skip: !POSTGRES_URL && 'needs real PostgreSQL; use --postgres' };

/** Runs `gift-dating admin` with only these settings, and gives `{code, stdout, stderr}`. */
export function runAdmin(env, ...args) {
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI, 'admin', ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

let host;
const oneAtATime = pLimit(1);

async function runOnHost(env, args) {
  host ??= fork(new URL('adminHost.js', import.meta.url), { execArgv: [] }).on('exit', (code) =>
    host.emit('error', new Error(`The commands' process ended with ${code}`)),
  );
  // The host ends with this process, and holds it open only while a command runs.
  host.unref();
  host.channel.ref();
  host.send({ env, args: ['admin', ...args] });
  const [result] = await once(host, 'message');
  host.channel.unref();
  return result;
}

/** As `runAdmin`, on a test server's database and media, in a process that commands share. */
export function adminOf({ databaseUrl, mediaDir }) {
  const env = { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir };
  return (...args) => oneAtATime(() => runOnHost(env, args));
}
