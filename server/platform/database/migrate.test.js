import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { sql } from 'kysely';
import { SQL_FILES } from '../../features/sqlFiles.js';
import { createTestDatabase } from '../../testing/database.js';
import { migrate } from './migrate.js';

const { db, close } = await createTestDatabase();
const folder = mkdtempSync(join(tmpdir(), 'gift-dating-sql-'));
after(() => close().finally(() => rmSync(folder, { recursive: true })));

function migrateWith(text) {
  writeFileSync(join(folder, 'extra.sql'), text);
  return migrate(db, [...SQL_FILES, pathToFileURL(join(folder, 'extra.sql'))]);
}
const valueOf = async (expression) =>
  (await sql.raw(`select ${expression} as value`).execute(db)).rows[0].value;
const answering = (value) => `create function answer() returns integer return ${value};`;

test('a source is applied when it changes, and only then', async () => {
  await migrateWith(answering(1));
  const first = await valueOf(`'answer'::regproc::oid::text`);
  await migrateWith(answering(1));
  assert.equal(await valueOf(`'answer'::regproc::oid::text`), first);
  await migrateWith(answering(2));
  assert.equal(await valueOf('answer()'), 2);
});

test('a source that fails changes nothing', async () => {
  await migrateWith(answering(3));
  await assert.rejects(migrateWith(answering('nonsense')), /nonsense/);
  assert.equal(await valueOf('answer()'), 3);
});

test("a function that left the sources is dropped, and an operator's own stays", async () => {
  await migrateWith(answering(4));
  await sql`create function operators_own() returns integer return 5`.execute(db);
  await migrateWith('');
  assert.equal(await valueOf(`to_regproc('answer')`), null);
  assert.equal(await valueOf('operators_own()'), 5);
});

test('every SQL file outside the migrations is listed, and every function comes from one', async () => {
  const server = join(import.meta.dirname, '../..');
  const files = readdirSync(server, { recursive: true })
    .filter((file) => file.endsWith('.sql') && !file.includes('migrations'))
    .map((file) => join(server, file));
  assert.deepEqual(SQL_FILES.map((url) => fileURLToPath(url)).sort(), files.sort());

  const { rows } = await sql`
    select proname from pg_proc, sql_sources
    where pronamespace = 'public'::regnamespace and proname <> 'operators_own'
      and 'function ' || oid::regprocedure <> all(objects)`.execute(db);
  assert.deepEqual(rows, []);
});

test('the database of a later release is refused', async () => {
  await sql`insert into kysely_migration values ('999-future', '')`.execute(db);
  await assert.rejects(migrate(db, SQL_FILES), /A later release has upgraded this database/);
});
