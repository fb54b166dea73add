// Runs the server's tests, or the given files. With --postgres they run on a throwaway real
// PostgreSQL, where concurrent requests really race.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startPostgres } from './services/postgres.mjs';

const { values, positionals } = parseArgs({
  options: { postgres: { type: 'boolean' } },
  allowPositionals: true,
});

const files = positionals.length
  ? positionals
  : ['server'].flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => join(folder, file)),
    );

const postgres = values.postgres ? await startPostgres({ fsync: 'off' }) : undefined;
const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], {
  stdio: 'inherit',
  env: { ...process.env, ...(postgres && { TEST_DATABASE_URL: postgres.url }) },
});
postgres?.remove();
if (!postgres && !process.env.TEST_DATABASE_URL) {
  console.warn(
    "\nOn the embedded database the operator's commands are skipped, and no requests really race." +
      '\nTo test those too: npm run test:server -- --postgres\n',
  );
}
process.exit(status ?? 1);
