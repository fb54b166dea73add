import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { NEEDS_POSTGRES, adminOf, runAdmin } from '../testing/admin.js';
import { SMALL_PHOTO, ok, startServer } from '../testing/server.js';

const server = await startServer();
const admin = await adminOf(server);
const [logo, notALogo] = ['logo.jpg', 'notes.png'].map((name) => join(server.mediaDir, name));
await writeFile(logo, SMALL_PHOTO);
await writeFile(notALogo, 'Not a picture');

const details = (changes) =>
  Object.entries({ name: 'Otters', cause: 'wildlife', description: 'Rivers.', logo, ...changes })
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [`--${name}`, value]);

test('a charity is added, edited, deactivated and activated', NEEDS_POSTGRES, async () => {
  const ada = await server.signIn();
  const listed = async () => (await ok(ada.get('/charities'))).items;
  assert.match((await admin('charity', 'list')).stdout, /no charities yet/);

  const typed = { name: '  Otter   Trust ', cause: 'Animal Welfare' };
  const added = await admin('charity', 'add', ...details(typed));
  const [{ id, name, cause, logoUrl }] = await listed();
  assert.equal(added.stdout, `Added Otter Trust, with id ${id}\n`);
  assert.deepEqual([name, cause], ['Otter Trust', 'animals']);
  assert.equal((await fetch(server.url + logoUrl)).headers.get('content-type'), 'image/png');

  await admin('charity', 'edit', 'otter trust', '--description', 'Clean rivers.');
  await admin('charity', 'deactivate', id);
  assert.deepEqual(await listed(), []);
  assert.match((await admin('charity', 'list')).stdout, /Otter Trust +animals +deactivated +0\n/);
  await admin('charity', 'activate', id);
  assert.equal((await listed())[0].description, 'Clean rivers.');

  for (const [args, message] of [
    [['add', ...details({ name: 'OTTER TRUST' })], /already a charity called Otter Trust/],
    [['add', ...details({ logo: notALogo })], /Cannot use that logo/],
    [['deactivate', 'Nobody'], /No charity is called "Nobody"/],
  ]) {
    const { code, stderr } = await admin('charity', ...args);
    assert.deepEqual([code, message.test(stderr)], [1, true], stderr);
  }
  assert.equal((await listed()).length, 1);
});

test('wrong details are named before anything is opened', async () => {
  for (const [args, message] of [
    [['add', ...details({ cause: 'otters' })], /Choose one of: animals, /],
    [['add', ...details({ name: ' ' })], /cannot be empty/],
    [['add', ...details({ logo: join(server.mediaDir, 'none.png') })], /no such file/],
    [['add', ...details({ description: undefined })], /required option '--description/],
    [['edit', 'Otters'], /Say what to change/],
  ]) {
    const { code, stderr } = await runAdmin({}, 'charity', ...args);
    assert.deepEqual([code, message.test(stderr)], [1, true], stderr);
  }
});
