// Runs the tests of the server and the scripts, or the given files. With --postgres they run on a throwaway real
// PostgreSQL, where concurrent requests really race.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { parseArgs } from 'node:util';
import { usePostgresForTests } from './services/postgres.mjs';

const WORKER = join(import.meta.dirname, '../server/testing/worker.js');

const { values, positionals } = parseArgs({
  options: {
    postgres: { type: 'boolean' },
    workers: { type: 'string', default: String(Math.min(availableParallelism(), 4)) },
  },
  allowPositionals: true,
});

const files = positionals.length
  ? positionals
  : ['server', 'scripts'].flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => /\.test\.m?js$/.test(file))
        .map((file) => join(folder, file)),
    );

if (values.postgres) await usePostgresForTests();
const claims = mkdtempSync(join(tmpdir(), 'gift-dating-claims-'));
process.env.TEST_QUEUE = JSON.stringify({ files, claims });

const workers = Math.min(Number(values.workers), files.length);
const results = run({ files: Array(workers).fill(WORKER), concurrency: workers });
results.on('test:fail', () => (process.exitCode = 1));
await pipeline(results, new spec(), process.stdout, { end: false });

if (readdirSync(claims).length < files.length) {
  console.error('A worker ended early, and some files were not run.');
  process.exitCode = 1;
}
rmSync(claims, { recursive: true });
if (!process.env.TEST_DATABASE_URL) {
  console.warn(
    "\nOn the embedded database the operator's commands are skipped, and no requests really race." +
      '\nTo test those too: npm run test:server -- --postgres\n',
  );
}
