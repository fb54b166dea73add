import { readFile, readdir } from 'node:fs/promises';
import { CompiledQuery, Migrator, sql } from 'kysely';
import { SetupError } from '../errors.js';
import { takeLock } from './locks.js';

/** @import { Migration } from 'kysely' */
/** @import { Database } from './tables.js' */

const FOLDER = new URL('migrations/', import.meta.url);

/**
 * Brings a database to this release's schema. Processes that start together take turns.
 * @param {Database} db
 */
export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}

async function getMigrations() {
  /** @type {Record<string, Migration>} */
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    migrations[file.replace('.sql', '')] = {
      async up(db) {
        await db.executeQuery(CompiledQuery.raw(await readFile(new URL(file, FOLDER), 'utf8')));
      },
    };
  }
  return migrations;
}

/**
 * Marks a new database with its purpose and refuses one that was made for another, so that
 * sample members and free credits never mix with real ones.
 * @param {Database} db
 * @param {string} purpose
 */
export async function claimDatabase(db, purpose) {
  const marked = await db.transaction().execute(async (trx) => {
    await takeLock(trx, 'installation');
    await sql`create table if not exists installation (purpose text not null)`.execute(trx);
    await sql`
      insert into installation select ${purpose} where not exists (select from installation)
    `.execute(trx);
    const { rows } = await sql`select purpose from installation`.execute(trx);
    return /** @type {{ purpose: string }} */ (rows[0]).purpose;
  });
  if (marked !== purpose) {
    throw new SetupError(`This database is marked as "${marked}". Use another for "${purpose}".`);
  }
}
