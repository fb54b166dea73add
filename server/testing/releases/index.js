// What each release left behind: a database, a media folder, and the answers that it gave.
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createClient } from '../client.js';
import { startServerWithStores } from '../stores/index.js';

export const RELEASES = join(import.meta.dirname, '../../../e2e/releases');
const MIGRATIONS = join(import.meta.dirname, '../../platform/database/migrations');

/** A checksum of each migration, by file name, in the order that they run. */
export function migrationChecksums() {
  const checksumOf = (file) =>
    createHash('sha256')
      .update(readFileSync(join(MIGRATIONS, file), 'utf8').replaceAll('\r\n', '\n'))
      .digest('hex');
  const files = readdirSync(MIGRATIONS).sort();
  return Object.fromEntries(files.map((file) => [file, checksumOf(file)]));
}

/** Every release is saved, and opened again, with one secret and at one instant. */
export async function startReleaseServer(dump) {
  const env = { APP_SECRET: 'the secret of the saved releases, for tests' };
  const server = await startServerWithStores({ env, dump });
  server.clock.stopReal(+server.clock.now());
  return server;
}

export async function resume({ url, stranger }, refreshToken) {
  const { body } = await stranger.post('/auth/refresh', { refreshToken });
  return Object.assign(createClient(url, body.accessToken), body.user);
}

const MEDIA_URL = /(\/api\/media\/[^?"]+)[^"]*/g;

export const mediaUrlsIn = (answer) => JSON.stringify(answer).match(MEDIA_URL) ?? [];

/** A later release is free to sign its URLs in another way. */
export const withoutSignatures = (answer) =>
  JSON.parse(JSON.stringify(answer).replace(MEDIA_URL, '$1'));
