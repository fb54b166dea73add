import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { RELEASES, resume, startReleaseServer } from '../../testing/releases/index.js';
import { ok } from '../../testing/server.js';
import { accountsWithSamePhotos } from './looks.js';
import { disguised, picture } from './testing/pictures.js';

const read = (file) => readFileSync(join(RELEASES, '1.0.0', file), 'utf8');
const added = `photos/${crypto.randomUUID()}`;
// As 1.0.0 allowed: Ben, who is verified, has since put another photo first.
const server = await startReleaseServer(`${read('database.sql')}
  set search_path = public;
  insert into media select '${added}', user_id, 'photo', 'in_use', '2027-01-01'
  from profiles where display_name = 'Ben';
  update profiles set photo_paths = '${added}'::text || photo_paths where display_name = 'Ben';`);
const face = await picture('stored by 1.0.0');
cpSync(join(RELEASES, '1.0.0/media'), server.mediaDir, { recursive: true });
writeFileSync(join(server.mediaDir, `${added}.card.jpg`), face);
const { refreshTokens } = JSON.parse(read('server.json'));
const [ada, ben] = [
  await resume(server, refreshTokens.ada),
  await resume(server, refreshTokens.ben),
];

test('a photo that came after a badge of 1.0.0 is hidden, and waits to be compared', async () => {
  const { verified, photos } = await ok(ada.get(`/profiles/${ben.id}`));
  assert.deepEqual([verified, photos.length], [true, 1]);
  const { profile } = await ok(ben.get('/me'));
  assert.deepEqual(
    profile.photos.map(({ inReview }) => inReview),
    [true, false],
  );
  assert.deepEqual(await server.db.selectFrom('flags').select(['kind', 'photoPath']).execute(), [
    { kind: 'uncompared_photo', photoPath: added },
  ]);
});

test('photos of 1.0.0 are served as JPEG until a job has converted and hashed them', async () => {
  async function shown() {
    const [{ url, placeholder }] = (await ok(ada.get(`/profiles/${ben.id}`))).photos;
    const { headers } = await fetch(`${server.url}${url}&width=720`);
    return [headers.get('content-type'), Boolean(placeholder)];
  }
  assert.deepEqual(await shown(), ['image/jpeg', false]);
  await server.runJobs();
  assert.deepEqual(await shown(), ['image/webp', true]);

  const { path } = await ok(ada.upload('/me/photos', await disguised(face)));
  await ok(ada.patch('/me/profile', { photoPaths: [path] }));
  assert.deepEqual(await accountsWithSamePhotos(server.context.scope(), ada.id), [ben.id]);
});
