// Functions, triggers, views and composite types are source code: when any changes, all are dropped
// and created again. Only what the sources created is dropped, never an operator's own objects.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { CompiledQuery, sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */
/** @import { Database } from './tables.js' */

/** @typedef {{ text: string, checksum: string }} Sources */

/**
 * Each object as `drop` names it. A trigger goes with its function.
 * @type {RawBuilder<{ object: string }>}
 */
const OBJECTS = sql`
  select 'function ' || oid::regprocedure as object
  from pg_proc where pronamespace = current_schema()::regnamespace
  union all
  select case relkind when 'v' then 'view ' else 'type ' end || oid::regclass
  from pg_class where relnamespace = current_schema()::regnamespace and relkind in ('v', 'c')`;

/**
 * @param {URL[]} files in the order in which they are applied
 * @returns {Promise<Sources>}
 */
export async function readSources(files) {
  const text = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
  return { text, checksum: createHash('sha256').update(text).digest('hex') };
}

/**
 * @param {Database} trx
 * @param {Sources} sources
 */
export async function sourcesAreApplied(trx, { checksum }) {
  await sql`
    create table if not exists sql_sources (checksum text not null, objects text[] not null)
  `.execute(trx);
  const applied = await trx.selectFrom('sqlSources').select('checksum').executeTakeFirst();
  return applied?.checksum === checksum;
}

/** @param {Database} trx */
export async function dropSources(trx) {
  const applied = await trx.deleteFrom('sqlSources').returning('objects').executeTakeFirst();
  for (const object of applied?.objects ?? []) {
    await sql.raw(`drop ${object.replace(' ', ' if exists ')} cascade`).execute(trx);
  }
}

/**
 * @param {Database} trx
 * @param {Sources} sources
 */
export async function applySources(trx, { text, checksum }) {
  const listObjects = async () => (await OBJECTS.execute(trx)).rows.map(({ object }) => object);
  const others = new Set(await listObjects());
  await trx.executeQuery(CompiledQuery.raw(text));
  const objects = (await listObjects()).filter((object) => !others.has(object));
  await trx.insertInto('sqlSources').values({ checksum, objects }).execute();
}
