import { sql } from 'kysely';
import { CAUSE_IDS, DEFAULT_FILTERS } from '../../../src/common/rules/index.js';
import { snap } from '../../features/places/grid.js';
import { causeMask } from '../../features/profiles/details.js';
import { DAY, before, utcDate } from '../../platform/clock.js';

/** @import { CauseId } from '../../../src/common/rules/index.js' */
/** @import { Position } from '../../features/places/grid.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Random } from './random.js' */

/** @typedef {ReturnType<typeof drawPerson>} Person named as the columns are */

const KM_PER_DEGREE = 111.2;
const BIO = 'Allotment keeper, slow runner and reader of long novels. Ask me about my bread. ';

/** The poles, the antimeridian, and where the equator meets the prime meridian. */
export const AWKWARD_PLACES = [
  { lat: 90, lng: 0 },
  { lat: -90, lng: 0 },
  { lat: 89.4, lng: 179 },
  { lat: -16.8, lng: 180 },
  { lat: 66, lng: -179.9 },
  { lat: 0, lng: 0 },
];

/**
 * Where someone lives in a city. 8% chose the city by name, and so stand on its exact centre.
 * @param {Random} random
 * @param {Position} centre
 * @param {number} meanKm from the centre
 */
export function drawHome(random, centre, meanKm) {
  if (random.chance(0.08)) return snap(centre);
  const km = (-meanKm / 2) * Math.log((1 - random.fraction()) * (1 - random.fraction()));
  const bearing = random.between(0, 2 * Math.PI);
  const north = centre.lat + (km / KM_PER_DEGREE) * Math.cos(bearing);
  const lat = Math.abs(north) > 90 ? Math.sign(north) * 180 - north : north;
  const east = ((km / KM_PER_DEGREE) * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180);
  return snap({ lat, lng: ((((centre.lng + east + 180) % 360) + 360) % 360) - 180 });
}

/**
 * A member with one to five causes, of which the first in the list are the most popular.
 * @param {Random} random
 * @param {Date} now
 * @param {Position} home
 */
export function drawPerson(random, now, home) {
  const years = 18.01 + 50 * random.fraction() ** 2;
  const gender = random.chance(0.04) ? 'nonbinary' : random.pick(['woman', 'man']);
  const [opposite, everyone] = [gender === 'man' ? 'woman' : 'man', ['woman', 'man', 'nonbinary']];
  /** @type {Set<CauseId>} */
  const causes = new Set();
  for (const count = random.integer(1, 5); causes.size < count;) {
    causes.add(random.pickUnevenly(CAUSE_IDS));
  }
  const keepsDefaultAges = random.chance(0.4);
  return {
    user_id: random.uuid(),
    status: random.chance(0.01) ? random.pick(['blocked', 'deleted']) : 'active',
    last_active_at: before(now, Math.floor(30 * DAY * random.fraction() ** 3)),
    birth_date: utcDate(before(now, years * 365.25 * DAY)),
    gender,
    seeking_genders: random.chance(0.85) ? [opposite] : random.pick([[gender], everyone]),
    cause_ids: [...causes],
    cause_mask: causeMask([...causes]),
    ...home,
    max_distance_km: random.chance(0.6) ? 50 : random.pick([1, 10, 25, 100, 160]),
    age_min: keepsDefaultAges
      ? DEFAULT_FILTERS.ageMin
      : Math.max(18, Math.floor(years) - random.integer(3, 10)),
    age_max: keepsDefaultAges ? DEFAULT_FILTERS.ageMax : Math.floor(years) + random.integer(3, 10),
    verified_only: random.chance(0.1),
    paused: random.chance(0.02),
    verification: random.chance(0.3) ? 'verified' : 'none',
  };
}

/**
 * Gives people an account, and a profile with four photos that have no files.
 * @param {Database} db
 * @param {Person[]} people
 */
export async function insertPeople(db, people) {
  const json = sql`${JSON.stringify(people)}::text::json`;
  await sql`
    insert into users (id, status, created_at, terms_accepted_at, last_active_at)
    select user_id, status, last_active_at, last_active_at, last_active_at
    from json_to_recordset(${json}) as person (user_id uuid, status text, last_active_at timestamptz)
  `.execute(db);
  const drawn = sql.raw(`user_id, birth_date, gender, seeking_genders, cause_ids, cause_mask,
    lat, lng, max_distance_km, age_min, age_max, verified_only, paused, verification`);
  await sql`
    insert into profiles (${drawn}, display_name, city, bio, photo_paths)
    select ${drawn}, 'Sam', 'Sampleton', ${BIO.repeat(2)},
      array(select 'photos/' || md5(user_id::text || photo) from generate_series(1, 4) photo)
    from json_populate_recordset(null::profiles, ${json})
  `.execute(db);
}

/**
 * @param {Database} db
 * @param {string} swiperId
 * @param {string[]} targetIds
 * @param {Date} time
 */
export async function insertPasses(db, swiperId, targetIds, time) {
  await sql`
    insert into swipes (swiper_id, target_id, action, created_at)
    select ${swiperId}, unnest(${targetIds}::uuid[]), 'pass', ${time} on conflict do nothing
  `.execute(db);
}
