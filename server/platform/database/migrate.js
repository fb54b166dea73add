import { readFile, readdir } from 'node:fs/promises';
import { CompiledQuery, sql } from 'kysely';
import { SetupError } from '../errors.js';
import { takeStartupLock } from './locks.js';
import { applySources, dropSources, readSources, sourcesAreApplied } from './sqlSources.js';

/** @import { Database } from './tables.js' */

const FOLDER = new URL('migrations/', import.meta.url);

/**
 * Brings a database to this release's schema, in one transaction. Migrations hold tables and data,
 * and run with no function or trigger in place. Processes that start together run one at a time.
 * @param {Database} db
 * @param {URL[]} sourceFiles SQL that creates functions, triggers, views and composite types
 */
export async function migrate(db, sourceFiles) {
  const sources = await readSources(sourceFiles);
  await db.transaction().execute(async (trx) => {
    await takeStartupLock(trx, 'migration');
    const pending = await pendingMigrations(trx);
    if ((await sourcesAreApplied(trx, sources)) && !pending.length) return;
    await dropSources(trx);
    for (const name of pending) {
      const text = await readFile(new URL(`${name}.sql`, FOLDER), 'utf8');
      await trx.executeQuery(CompiledQuery.raw(text));
      await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(
        trx,
      );
    }
    await applySources(trx, sources);
  });
}

/**
 * Kysely's Migrator cannot join a transaction, so only its table is used.
 * @param {Database} trx
 */
async function pendingMigrations(trx) {
  await sql`
    create table if not exists kysely_migration (name text primary key, timestamp text not null)
  `.execute(trx);
  const { rows } = await sql`select name from kysely_migration`.execute(trx);
  const applied = rows.map((row) => /** @type {{ name: string }} */ (row).name);
  const known = (await readdir(FOLDER)).map((file) => file.replace('.sql', '')).sort();
  if (applied.some((name) => !known.includes(name))) {
    throw new SetupError('A later release has upgraded this database. Start that release instead.');
  }
  return known.filter((name) => !applied.includes(name));
}

/**
 * Marks a new database with its purpose and refuses one that was made for another, so that
 * sample members and free credits never mix with real ones.
 * @param {Database} db
 * @param {string} purpose
 */
export async function claimDatabase(db, purpose) {
  const marked = await db.transaction().execute(async (trx) => {
    await takeStartupLock(trx, 'installation');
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
