import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { NEEDS_POSTGRES, adminOf, runAdmin } from '../testing/admin.js';
import { SMALL_PHOTO, ok, startServer } from '../testing/server.js';
import { importCharities } from './charityImport.js';
import { readCharitySheet } from './charitySheet.js';

const server = await startServer();
const admin = adminOf(server);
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

const sheet = join(server.mediaDir, 'charities.csv');
const importing = async (contents, options = {}) => {
  await writeFile(sheet, contents);
  return importCharities(server.context, sheet, options);
};
const stored = (name) =>
  server.db.selectFrom('charities').selectAll().where('name', '=', name).executeTakeFirst();

test('a CSV reads the same however a spreadsheet saved it', () => {
  const rows = [
    ['Name', 'Cause', 'Description', 'Website', 'Registration no.'],
    ['Café Chat’s Rescue', 'Animal Welfare', 'Beds, "toys"; £5\na night.', 'chat.example', '00123'],
  ];
  const csv = (delimiter, end = '\n') =>
    stringify(rows, { delimiter, record_delimiter: end, quoted_match: /\n/ });
  for (const file of [
    Buffer.from(csv(',')),
    Buffer.from(`\ufeffsep=;\r\nOur charities;;\r\n\r\n${csv(';', '\r\n')};;;\r\n`),
    Buffer.from(`\ufeff${csv('\t')}`, 'utf16le'),
    // Windows-1252, which is Latin-1 but for such marks as this apostrophe.
    Buffer.from(csv(',', '\r').replace('’', '\x92'), 'latin1'),
  ]) {
    const {
      rows: [{ fields }, ...more],
      mistakes,
    } = readCharitySheet(file);
    assert.deepEqual([more, mistakes], [[], []]);
    assert.deepEqual(fields, {
      name: rows[1][0],
      cause: 'animals',
      description: rows[1][2],
      website: 'https://chat.example/',
      registrationNumber: '00123',
    });
  }
});

test('an import is all or nothing, and names the row of each mistake', async () => {
  const header = 'name,cause,description,website,registration number,logo\n';
  const good = 'Wells,water,"Digs\nwells.",,,logo.jpg\nBooks,education,Lends books.\n';
  const bad = [
    '',
    'Seals,seals,,javascript:alert(1),1.23E+11',
    'WELLS,water,Again.',
    'Bats,wildlife,Roosts.,,,notes.png',
    'Owls,wildlife,Barns, lofts, woods, and, more',
  ];
  const { message } = await importing(header + good + bad.join('\n')).catch((error) => error);
  assert.deepEqual(message.match(/Row \d: \S+/g), [
    ...['Row 5: cause', 'Row 5: description:', 'Row 5: website', 'Row 5: registration'],
    ...['Row 6: WELLS', 'Row 7: logo', 'Row 8: It'],
  ]);
  assert.equal(await stored('Wells'), undefined);
  await assert.rejects(importing(`${header}${good}Bats,arts,"Never closed`), /Row 4: a quote/);
  await assert.rejects(importing('name,cause\nBats,arts'), /Row 1 has no heading "description"/);
  await assert.rejects(importing(SMALL_PHOTO), /CSV/);

  assert.equal((await importing(header + good)).added, 2);
  const changed = 'name,cause,description,website\nBooks,arts,Lends more.,books.example';
  await assert.rejects(importing(changed), /Row 2: Books is already listed/);
  assert.equal((await importing(changed, { update: true })).updated, 1);
  const { cause, website } = await stored('Books');
  assert.deepEqual(
    [cause, website, (await stored('Wells')).website],
    ['arts', 'https://books.example/', null],
  );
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
