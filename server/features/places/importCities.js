import { sql } from 'kysely';
import { takeStartupLock } from '../../platform/database/locks.js';
import { readCities } from './geonames.js';

/** @import { Database } from '../../platform/database/tables.js' */

/** Raise this after changing the data, how it is read or these tables, and databases reload it. */
export const CITY_DATA_VERSION = '2';

const BATCH_SIZE = 10_000;

const CREATE_TABLES = sql.raw(`
  drop table if exists cities, city_names;
  create table cities (
    id integer primary key,
    name text not null,
    region text,
    district text,
    region_code text,
    country_code text not null,
    lat double precision not null,
    lng double precision not null,
    population integer not null
  );
  -- Every spelling of a city's name, without case, accents or punctuation.
  create table city_names (
    name text collate "C" not null,
    city_id integer not null,
    population integer not null,
    is_main boolean not null
  );
  comment on table cities is '${CITY_DATA_VERSION}'`);

/**
 * Loads GeoNames' cities into a database that has none, or another version of them. They are
 * reference data that nothing points to, so they stand outside the migrations.
 * @param {Database} db
 */
export function importCities(db) {
  return db.transaction().execute(async (trx) => {
    await takeStartupLock(trx, 'cities');
    const { version } = await trx
      .selectNoFrom(sql`obj_description(to_regclass('cities'), 'pg_class')`.as('version'))
      .executeTakeFirstOrThrow();
    if (version === CITY_DATA_VERSION) return;
    await CREATE_TABLES.execute(trx);

    let batch = [];
    for await (const city of readCities()) {
      if (batch.push(city) < BATCH_SIZE) continue;
      await insertCities(trx, batch);
      batch = [];
    }
    await insertCities(trx, batch);
    // Building the indexes last is several times faster than keeping them up row by row.
    await sql`
      create index on cities (lat, lng);
      create index on city_names (name);
      analyze cities, city_names
    `.execute(trx);
  });
}

/**
 * @param {Database} trx
 * @param {object[]} cities as `readCities` gives them
 */
function insertCities(trx, cities) {
  return sql`
    with batch as (
      select * from json_to_recordset(${JSON.stringify(cities)}::json) as batch (
        id int, name text, region text, district text, "regionCode" text, country text,
        lat float8, lng float8, population int, names text[], main int
      )
    ), stored as (
      insert into cities
      select id, name, region, district, "regionCode", country, lat, lng, population from batch
    )
    insert into city_names
    select spelling, id, population, place <= main
    from batch, unnest(names) with ordinality as spellings (spelling, place)
  `.execute(trx);
}
