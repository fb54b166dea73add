import { randomUUID } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import pg from 'pg';
import { prepareDatabase } from '../app.js';
import { openEmbeddedDatabase } from '../demo/embeddedDatabase.js';
import { CITY_DATA_VERSION, importCities } from '../features/places/importCities.js';
import { defaultConfig } from '../platform/config.js';
import { connectPostgres } from '../platform/database/connect.js';
import { createLog } from '../platform/log.js';

/** With this set, to a server on which tests may create databases, they run on real PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const log = createLog('error');

/** A database that holds only the cities. `close` removes it. */
export const createEmptyDatabase = POSTGRES_URL ? createOnPostgres : createEmbedded;

/** A new database, loaded from any `dump`, migrated and holding the cities. `close` removes it. */
export async function createTestDatabase(dump) {
  const database = await createEmptyDatabase();
  if (dump) await database.db.executeQuery(CompiledQuery.raw(`${dump}; reset all`));
  await prepareDatabase(database.db, 'test');
  return database;
}

const KEEP_ONLY_CITIES = CompiledQuery.raw(`
  reset all;
  alter schema public rename to used;
  create schema public;
  alter table used.cities set schema public;
  alter table used.city_names set schema public;
  drop schema used cascade`);

let idleEmbedded;

/**
 * An embedded database takes over a second to start. From now on a closed one is emptied and used
 * again. They keep the process alive until the returned function is called.
 */
export function reuseDatabases() {
  idleEmbedded = [];
  return () => Promise.all(idleEmbedded.splice(0).map((db) => db.destroy()));
}

async function createEmbedded() {
  const db = idleEmbedded?.pop() ?? (await openEmbeddedDatabase());
  async function close() {
    if (!idleEmbedded) return db.destroy();
    await db.executeQuery(KEEP_ONLY_CITIES);
    idleEmbedded.push(db);
  }
  return { db, close };
}

/** Loading the cities takes seconds, so each database is a copy of one that has them. */
async function createOnPostgres() {
  const template = `gift_dating_cities_${CITY_DATA_VERSION}`;
  const admin = new pg.Client(POSTGRES_URL);
  const urlOf = (name) => new URL(`/${name}`, POSTGRES_URL).href;
  await admin.connect();
  await admin.query('select pg_advisory_lock(1)');
  const known = await admin.query('select from pg_database where datname = $1', [template]);
  if (!known.rowCount) {
    const draft = `draft_${randomUUID().replaceAll('-', '')}`;
    await admin.query(`create database ${draft}`);
    const db = connectPostgres(urlOf(draft), log);
    await importCities(db).finally(() => db.destroy());
    await admin.query(`alter database ${draft} rename to ${template}`);
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${name} template ${template}`);
  await admin.query('select pg_advisory_unlock(1)');

  const db = connectPostgres(urlOf(name), log, defaultConfig());
  async function close() {
    await db.destroy();
    await admin.query(`drop database ${name}`);
    await admin.end();
  }
  return { db, url: urlOf(name), close };
}
