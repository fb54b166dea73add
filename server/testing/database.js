import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, readdir, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { prepareDatabase } from '../app.js';
import { connectPostgres } from '../platform/database/connect.js';
import { openEmbedded } from '../platform/database/embedded.js';
import { createLog } from '../platform/log.js';

/** With this set, to a server on which tests may create databases, they run on real PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const log = createLog('error');

/** Preparing a database takes seconds, so it is done once for each version of the schema. */
async function templateName() {
  const hash = createHash('sha256');
  const folder = new URL('../platform/database/migrations/', import.meta.url);
  for (const file of await readdir(folder)) hash.update(await readFile(new URL(file, folder)));
  for (const file of ['importCities.js', 'names.js']) {
    hash.update(await readFile(new URL(`../features/places/${file}`, import.meta.url)));
  }
  return `gift_dating_${hash.digest('hex').slice(0, 16)}`;
}

/** A new database, migrated and holding the cities. `close` also removes it. */
export async function createTestDatabase() {
  const template = await templateName();
  return POSTGRES_URL ? copyOnPostgres(template) : copyEmbedded(template);
}

async function copyEmbedded(template) {
  const file = join(tmpdir(), `${template}.tar`);
  if (!existsSync(file)) {
    const { db, engine } = await openEmbedded();
    await prepareDatabase(db, 'test');
    await engine.exec('checkpoint');
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, (await engine.dumpDataDir('none')).stream());
    await rename(draft, file);
    await db.destroy();
  }
  const { db } = await openEmbedded({ loadDataDir: new Blob([await readFile(file)]) });
  return { db, close: () => db.destroy() };
}

async function copyOnPostgres(template) {
  const admin = new pg.Client(POSTGRES_URL);
  const urlOf = (name) => new URL(`/${name}`, POSTGRES_URL).href;
  await admin.connect();
  await admin.query('select pg_advisory_lock(1)');
  const known = await admin.query('select from pg_database where datname = $1', [template]);
  if (!known.rowCount) {
    const draft = `draft_${randomUUID().replaceAll('-', '')}`;
    await admin.query(`create database ${draft}`);
    const db = connectPostgres(urlOf(draft), log);
    await prepareDatabase(db, 'test').finally(() => db.destroy());
    await admin.query(`alter database ${draft} rename to ${template}`);
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${name} template ${template}`);
  await admin.query('select pg_advisory_unlock(1)');

  const db = connectPostgres(urlOf(name), log);
  async function close() {
    await db.destroy();
    await admin.query(`drop database ${name}`);
    await admin.end();
  }
  return { db, url: urlOf(name), close };
}
