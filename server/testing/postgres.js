import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { CITY_DATA_VERSION, importCities } from '../features/places/importCities.js';
import { defaultConfig } from '../platform/config.js';
import { connectPostgres } from '../platform/database/connect.js';
import { createLog } from '../platform/log.js';

/** With this set, to a server on which tests may create databases, they run on real PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const log = createLog('error');

/** Loading the cities takes seconds, so each database is a copy of one that has them. */
export async function createOnPostgres() {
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

  return {
    url: urlOf(name),
    connect() {
      const db = connectPostgres(urlOf(name), log, defaultConfig());
      return { db, disconnect: () => db.destroy() };
    },
    remove: () => admin.query(`drop database ${name}`).finally(() => admin.end()),
  };
}
