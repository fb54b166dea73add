import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { freePort } from './freePort.mjs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/**
 * Debian keeps the server's programs off the PATH.
 * @param {string} name
 */
export function postgresProgram(name) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const paths = versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', name));
  return paths.findLast((path) => existsSync(path)) ?? name;
}

/** PostgreSQL refuses to run as root. */
export function postgresUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (/** @type {string} */ flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Runs a program as PostgreSQL's user, with PostgreSQL's programs on the PATH.
 * @param {string} program
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
export function runAsPostgres(program, args, env) {
  const PATH = [dirname(postgresProgram('pg_ctl')), process.env.PATH].join(delimiter);
  const options = { ...postgresUser(), cwd: tmpdir(), env: { ...process.env, PATH, ...env } };
  execFileSync(program, args, { ...options, stdio: 'pipe' });
}

/**
 * A throwaway PostgreSQL server on a free loopback port.
 * @param {Record<string, string>} [settings] for postgresql.conf
 */
export async function startPostgres(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'gift-dating-postgres-'));
  const user = postgresUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();

  const dataDir = join(folder, 'data');
  /** @type {(name: string, ...args: string[]) => void} */
  const run = (name, ...args) => runAsPostgres(name, ['-D', dataDir, ...args]);
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}='${value}'`)
    .join(' ');
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  /** Stops as a crash would, without a checkpoint. */
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir,
    start,
    crash,
    remove() {
      crash();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Until this process ends, the tests that it starts use a throwaway server. */
export async function usePostgresForTests() {
  const postgres = await startPostgres({
    fsync: 'off',
    full_page_writes: 'off',
    max_connections: '300',
  });
  process.env.TEST_DATABASE_URL = postgres.url;
  process.on('exit', postgres.remove);
}
