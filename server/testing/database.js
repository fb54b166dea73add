import { CompiledQuery, QueryNode, SelectModifierNode } from 'kysely';
import { openEmbeddedDatabase } from '../demo/embeddedDatabase.js';
import { importCities } from '../features/places/importCities.js';
import { SQL_FILES } from '../features/sqlFiles.js';
import { claimDatabase, migrate } from '../platform/database/migrate.js';
import { PREPARED } from '../platform/database/prepared.js';
import { POSTGRES_URL, createOnPostgres } from './postgres.js';

const run = async (db, text) => (await db.executeQuery(CompiledQuery.raw(text))).rows;

const KEEP_ONLY_CITIES = `
  alter schema public rename to used;
  create schema public;
  alter table used.cities set schema public;
  alter table used.city_names set schema public;
  drop schema used cascade`;

/** As a replica, so that the triggers that make a table append-only let it pass. */
const EMPTY_TABLES = `
  set local session_replication_role = replica;
  do $$ begin
    execute (
      select 'truncate ' || string_agg(tablename, ', ') || ' restart identity' from pg_tables
      where schemaname = 'public'
        and tablename not in ('cities', 'city_names', 'kysely_migration', 'sql_sources'));
  end $$`;

/** Differs once a table, index, constraint, function or trigger has been made or dropped. */
async function schemaFingerprint(db) {
  const text = 'select sum(objid::bigint)::text from pg_depend where objid >= 16384';
  return (await run(db, text))[0].sum;
}

let idle;

/**
 * Starting and migrating a database takes seconds. From now on a closed one is emptied and used
 * again. They keep the process alive until the returned function is called.
 */
export function reuseDatabases() {
  idle = [];
  return () => Promise.all(idle.splice(0).map((database) => database.remove()));
}

/**
 * A database that is loaded from any `dump`, migrated, and holds the cities. `close` removes it.
 * @returns {Promise<{ db, url, close }>} only one on PostgreSQL has a `url`
 */
export async function createTestDatabase({ dump, purpose = 'test' } = {}) {
  const database = idle?.pop() ?? (await (POSTGRES_URL ? createOnPostgres : createEmbedded)());
  const { db, disconnect } = database.connect();
  if (dump) await run(db, `${KEEP_ONLY_CITIES}; ${dump}; reset all`);
  await claimDatabase(db, purpose);
  await migrate(db, SQL_FILES);
  await importCities(db);
  const fingerprint = await schemaFingerprint(db);

  async function close() {
    if (!idle) return disconnect().then(database.remove);
    await run(db, 'reset all; drop table if exists demo_state');
    const isAsMigrated = !dump && fingerprint === (await schemaFingerprint(db));
    await run(db, isAsMigrated ? EMPTY_TABLES : KEEP_ONLY_CITIES);
    await disconnect();
    idle.push(database);
  }
  return { db, url: database.url, close };
}

/** Planning is much of the embedded database's time. On PostgreSQL, plans are made as in production. */
const PREPARE_EVERY_QUERY = {
  transformQuery({ node }) {
    if (!QueryNode.is(node)) return node;
    const mark = PREPARED.toOperationNode();
    const isSelect = node.kind === 'SelectQueryNode';
    const modifier = isSelect ? SelectModifierNode.createWithExpression(mark) : mark;
    return QueryNode.cloneWithEndModifier(node, modifier);
  },
  transformResult: async ({ result }) => result,
};

async function createEmbedded() {
  const db = (await openEmbeddedDatabase()).withPlugin(PREPARE_EVERY_QUERY);
  return { connect: () => ({ db, disconnect: async () => {} }), remove: () => db.destroy() };
}
