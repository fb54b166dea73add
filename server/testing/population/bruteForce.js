import { sql } from 'kysely';

/** @import { Position } from '../../features/places/grid.js' */
/** @import { Database } from '../../platform/database/tables.js' */

// Discover's rules written out again from the product's description, to check the real search
// against. It shares no code, formula or index with it, on purpose.

const EARTH_RADIUS_KM = 6371.0088;
const THIRTY_DAYS = 30 * 24 * 60 * 60 * 1000;

/** @typedef {Awaited<ReturnType<typeof readPeople>>[number]} Person */

/**
 * Reads everyone once, and gives the function that lists all whom a viewer is shown, in order.
 * @param {Database} db
 * @param {Date} now
 */
export async function loadBruteForce(db, now) {
  const people = await readPeople(db, now);
  const byId = new Map(people.map((person) => [person.userId, person]));
  const hidden = await readHidden(db, now);

  /**
   * @param {string} viewerId
   * @param {Position} [from] by default the viewer's cell
   */
  return function shownTo(viewerId, from) {
    const me = /** @type {Person} */ (byId.get(viewerId));
    const origin = from ? pointAt(from) : me.point;
    const ranked = [];
    for (const them of people) {
      if (!them.isShown || them === me || !wants(me, them) || !wants(them, me)) continue;
      if (me.verifiedOnly && them.verification !== 'verified') continue;
      const km = Math.round(greatCircleKm(origin, them.point));
      if (km > me.maxDistanceKm || hidden.get(viewerId)?.has(them.userId)) continue;
      const shared = them.causeIds.filter((cause) => me.causeIds.includes(cause)).length;
      ranked.push({ id: them.userId, score: shared * 100 - km, activeAt: them.activeAt });
    }
    return ranked
      .sort((a, b) => b.score - a.score || b.activeAt - a.activeAt || (a.id < b.id ? -1 : 1))
      .map(({ id }) => id);
  };
}

/** @type {(one: Person, other: Person) => boolean} */
const wants = (one, other) =>
  other.age >= one.ageMin && other.age <= one.ageMax && one.seekingGenders.includes(other.gender);

/** @param {Position} position */
function pointAt(position) {
  const [lat, lng] = [position.lat, position.lng].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
}

/**
 * From the straight line between two points on the unit sphere.
 * @type {(a: number[], b: number[]) => number}
 */
const greatCircleKm = (a, b) =>
  2 *
  EARTH_RADIUS_KM *
  Math.asin(Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2) / 2);

/**
 * @param {Database} db
 * @param {Date} now
 */
async function readPeople(db, now) {
  const today = now.toISOString().slice(0, 10);
  const rows = await db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'birthDate', 'gender', 'seekingGenders', 'causeIds', 'lat', 'lng', 'paused'])
    .select(['maxDistanceKm', 'ageMin', 'ageMax', 'verifiedOnly', 'verification', 'status'])
    .select(['hasVisiblePhoto', 'absence', 'restrictedAt', 'suspendedUntil'])
    .select(sql`(extract(epoch from last_active_at) * 1000000)::bigint`.as('activeMicroseconds'))
    .execute();
  return rows.map((row) => {
    const hadBirthday = today.slice(5) >= row.birthDate.slice(5);
    return {
      userId: row.userId,
      isShown:
        row.status === 'active' &&
        row.hasVisiblePhoto &&
        !(row.paused || row.absence === 'away' || row.restrictedAt || row.suspendedUntil),
      age: parseInt(today) - parseInt(row.birthDate) - (hadBirthday ? 0 : 1),
      point: pointAt(row),
      activeAt: Number(row.activeMicroseconds),
      gender: row.gender,
      seekingGenders: row.seekingGenders,
      causeIds: row.causeIds,
      maxDistanceKm: row.maxDistanceKm,
      ageMin: row.ageMin,
      ageMax: row.ageMax,
      verifiedOnly: row.verifiedOnly,
      verification: row.verification,
    };
  });
}

/**
 * @param {Database} db
 * @param {Date} now
 */
async function readHidden(db, now) {
  /** @type {Map<string, Set<string>>} */
  const hidden = new Map();
  /** @type {(viewerId: string, otherId: string) => unknown} */
  const hide = (viewerId, otherId) =>
    hidden.set(viewerId, (hidden.get(viewerId) ?? new Set()).add(otherId));

  for (const swipe of await db.selectFrom('swipes').selectAll().execute()) {
    if (+now - +swipe.createdAt < THIRTY_DAYS) hide(swipe.swiperId, swipe.targetId);
  }
  const blocks = db.selectFrom('blocks').select(['blockerId as one', 'blockedId as other']);
  const matches = db.selectFrom('matches').select(['userAId as one', 'userBId as other']);
  for (const { one, other } of await blocks.unionAll(matches).execute()) {
    hide(one, other);
    hide(other, one);
  }
  return hidden;
}
