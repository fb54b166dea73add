import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { POSTGRES_URL } from './database.js';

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

/** `runAdmin` on a test server's database and media. */
export async function adminOf({ db, mediaDir }) {
  const [{ name }] = (await sql`select current_database() as name`.execute(db)).rows;
  const DATABASE_URL = POSTGRES_URL && new URL(`/${name}`, POSTGRES_URL).href;
  return (...args) => runAdmin({ DATABASE_URL, MEDIA_DIR: mediaDir }, ...args);
}
