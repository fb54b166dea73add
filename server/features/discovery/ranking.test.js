import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import {
  AGE_RANGE,
  CAUSE_COUNT,
  CAUSE_IDS,
  DISTANCE_RANGE_KM,
  GENDERS,
} from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { migrate } from '../../platform/database/migrate.js';
import { createTestDatabase } from '../../testing/database.js';
import { loadBruteForce } from '../../testing/population/bruteForce.js';
import { editAtRandom } from '../../testing/population/edits.js';
import {
  AWKWARD_PLACES,
  drawHome,
  drawPerson,
  insertPasses,
  insertPeople,
} from '../../testing/population/people.js';
import { createRandom } from '../../testing/population/random.js';
import { causeMask } from '../profiles/details.js';
import { SQL_FILES } from '../sqlFiles.js';
import { rank } from './ranking.js';
import { recheck } from './recheck.js';

const { db, close } = await createTestDatabase();
after(close);

const random = createRandom(7);
const START = new Date('2031-02-28T23:59:59Z');
const CITY = { lat: 51.5, lng: -0.12 };

// Each place is crowded enough for the ring search, while viewers with narrow filters stay below it.
const crowd = (count, centre, meanKm) =>
  Array.from({ length: count }, () => {
    const person = drawPerson(random, START, drawHome(random, centre, meanKm));
    person.last_active_at = before(START, random.integer(0, 3) * DAY);
    if (random.chance(0.6)) person.seeking_genders = ['woman', 'man', 'nonbinary'];
    if (random.chance(0.5)) person.max_distance_km = 160;
    if (random.chance(0.2)) {
      person.birth_date = random.pick(['2000-02-28', '2000-02-29', '2000-03-01', '2004-02-29']);
    }
    if (random.chance(0.2))
      [person.age_min, person.age_max] = random.pick([
        [18, 30],
        [27, 99],
        [31, 60],
      ]);
    return person;
  });
const crowds = [crowd(1500, CITY, 8), ...AWKWARD_PLACES.map((place) => crowd(500, place, 60))];
await insertPeople(db, crowds.flat());
const viewerIds = crowds
  .flatMap((people) => people.slice(0, people.length / 40))
  .map((person) => person.user_id);

const idsOf = (ranks) => ranks.map(({ userId }) => userId);

async function pointInCellOf(userId) {
  const { rows } = await sql`select lat, lng from profiles where user_id = ${userId}`.execute(db);
  const near = (degrees, most) =>
    Math.max(-most, Math.min(most, degrees + random.between(-0.003, 0.003)));
  return { lat: near(rows[0].lat, 90), lng: near(rows[0].lng, 180) };
}

async function assertExact(now) {
  const bruteForce = await loadBruteForce(db, now);
  for (const viewerId of viewerIds) {
    const count = random.pick([1, 2, 21, 21, 101]);
    const from = await pointInCellOf(viewerId);
    const ranks = await rank({ db, now }, viewerId, { count, from });
    assert.deepEqual(
      idsOf(ranks),
      bruteForce(viewerId, from).slice(0, count),
      `viewer ${viewerId}`,
    );
  }
  return bruteForce;
}

test('equals a brute force in a city, at the poles and across the antimeridian', async () => {
  const bruteForce = await assertExact(START);
  const sizes = viewerIds.map((viewerId) => bruteForce(viewerId).length);
  assert.ok(sizes.filter((size) => size > 250).length > 20, 'some viewers need the ring search');
  assert.ok(sizes.filter((size) => size > 0 && size < 100).length > 20, 'and some do not');
});

test('follows birthdays, 29 February among them, with no write', async () => {
  for (const day of ['2031-03-01', '2032-02-28', '2032-02-29']) await assertExact(new Date(day));
});

test('pages through everyone once, in order, while the viewer swipes', async () => {
  await sql`
    update users set last_active_at = last_active_at + interval '1 microsecond' where id::text < '8'
  `.execute(db);
  const bruteForce = await loadBruteForce(db, START);
  for (const viewerId of viewerIds.filter((_, index) => index % 6 === 0)) {
    const seen = [];
    for (let page = []; ;) {
      const range = { count: random.pick([3, 21, 101]), after: page.at(-1) };
      page = await rank({ db, now: START }, viewerId, range);
      if (page.length === 0) break;
      seen.push(...idsOf(page));
      assert.deepEqual(seen, bruteForce(viewerId).slice(0, seen.length), `viewer ${viewerId}`);
      await insertPasses(
        db,
        viewerId,
        idsOf(page).filter(() => random.chance(0.7)),
        START,
      );
    }
    assert.deepEqual(seen, bruteForce(viewerId), `viewer ${viewerId}`);
  }
});

async function assertRecheckAgrees() {
  const bruteForce = await loadBruteForce(db, START);
  const everyone = crowds.flat().map((person) => person.user_id);
  for (const viewerId of viewerIds.filter((_, index) => index % 8 === 0)) {
    const kept = await recheck({ db, now: START }, viewerId, everyone);
    assert.deepEqual(idsOf(kept).sort(), bruteForce(viewerId).sort(), `viewer ${viewerId}`);
  }
}

test('follows edits, moves, swipes, matches, blocks and lifted blocks', async () => {
  const bruteForce = await loadBruteForce(db, START);
  for (const viewerId of viewerIds) {
    for (const userId of bruteForce(viewerId).slice(0, 5)) {
      await editAtRandom({ db, now: START }, random, { viewerId, userId });
    }
  }
  await assertExact(START);
  await assertRecheckAgrees();
  await sql`update users set status = 'active' where status = 'blocked'`.execute(db);
  await sql`update users set absence = 'none', restricted_at = null, suspended_until = null`.execute(
    db,
  );
  await sql`update profiles set paused = false, has_visible_photo = true`.execute(db);
  await assertExact(START);
});

test('rebuilds the tables that a migration emptied, as the triggers had them', async () => {
  const read = async () => {
    const { rows } = await sql`
      select entry::text from discovery_index entry
      union all select entry::text from discovery_hidden entry order by 1`.execute(db);
    return rows;
  };
  const kept = await read();
  await sql`truncate discovery_index, discovery_hidden`.execute(db);
  await db.updateTable('sqlSources').set({ checksum: 'outdated' }).execute();
  await migrate(db, SQL_FILES);
  assert.deepEqual(await read(), kept);
});

const numbers = new Map();

async function rowsOf(userId) {
  const select = sql`
    select xmin::text, ctid::text from discovery_index where member_number = ${numbers.get(userId)}`;
  return (await select.execute(db)).rows;
}

async function addPerson(details) {
  const person = {
    ...drawPerson(random, START, CITY),
    status: 'active',
    paused: false,
    verification: 'none',
    ...details,
  };
  await insertPeople(db, [person]);
  const { rows } = await sql`select number from users where id = ${person.user_id}`.execute(db);
  numbers.set(person.user_id, rows[0].number);
  assert.notDeepEqual(await rowsOf(person.user_id), []);
  return person.user_id;
}

test('a write that changes nothing indexed leaves the index alone', async () => {
  const userId = await addPerson();
  const rows = await rowsOf(userId);
  await sql`
    update profiles set bio = 'New', lat = lat, max_distance_km = 7, verification = 'pending'
    where user_id = ${userId}`.execute(db);
  await sql`update users set status = 'active', last_active_at = ${START} where id = ${userId}`.execute(
    db,
  );
  assert.deepEqual(await rowsOf(userId), rows);
});

test('deleting a profile, or its account, leaves nothing in the index', async () => {
  const [first, second] = [await addPerson(), await addPerson()];
  await sql`delete from profiles where user_id = ${first}`.execute(db);
  await sql`update users set id = gen_random_uuid() where id = ${first}`.execute(db);
  await sql`delete from users where id = ${second}`.execute(db);
  assert.deepEqual([await rowsOf(first), await rowsOf(second)], [[], []]);
});

test('someone hidden for several reasons stays hidden until the last one goes', async () => {
  const viewerId = viewerIds[0];
  const top = async () => idsOf(await rank({ db, now: START }, viewerId, { count: 1 }))[0];
  const otherId = await top();
  const swipe = { swiperId: viewerId, targetId: otherId };
  const blocks = [
    { blockerId: viewerId, blockedId: otherId },
    { blockerId: otherId, blockedId: viewerId },
  ];
  await db
    .insertInto('swipes')
    .values({ ...swipe, action: 'pass', createdAt: START })
    .onConflict((old) => old.columns(['swiperId', 'targetId']).doUpdateSet({ createdAt: START }))
    .execute();
  for (const block of blocks) {
    await db
      .insertInto('blocks')
      .values({ ...block, createdAt: START })
      .execute();
  }

  const undos = [
    ...blocks.map((block) => db.deleteFrom('blocks').where((eb) => eb.and(block))),
    db.deleteFrom('swipes').where((eb) => eb.and(swipe)),
  ];
  for (const undo of undos) {
    assert.notEqual(await top(), otherId);
    await undo.execute();
  }
  assert.equal(await top(), otherId);
});

test('an account blocked during a move stays out of the index', async () => {
  for (let round = 0; round < 20; round++) {
    const userId = await addPerson();
    await Promise.all([
      sql`update profiles set lat = 12 where user_id = ${userId}`.execute(db),
      sql`update users set status = 'blocked' where id = ${userId}`.execute(db),
    ]);
    assert.deepEqual(await rowsOf(userId), []);
  }
});

// The SQL cannot import the rule book. These fail when the rule book changes and the SQL has not.

const OPEN_TO_ALL = {
  seeking_genders: [...GENDERS],
  age_min: AGE_RANGE.min,
  age_max: AGE_RANGE.max,
  max_distance_km: DISTANCE_RANGE_KM.max,
  verified_only: false,
};
const withCauses = (causeIds) => ({ cause_ids: causeIds, cause_mask: causeMask(causeIds) });

test('every gender in the rule book finds and is found by every other, and only if sought', async () => {
  const home = { lat: -30, lng: 20, ...OPEN_TO_ALL };
  const people = [];
  for (const gender of GENDERS) {
    for (const sought of GENDERS) {
      people.push({
        gender,
        sought,
        id: await addPerson({ ...home, gender, seeking_genders: [sought] }),
      });
    }
  }
  for (const { gender, sought } of people) {
    const viewerId = await addPerson({ ...home, gender, seeking_genders: [sought] });
    const found = idsOf(await rank({ db, now: START }, viewerId, { count: 100 }));
    const mutual = people.find((other) => other.gender === sought && other.sought === gender);
    assert.deepEqual(found, [mutual.id], `${gender} seeking ${sought}`);
    await sql`delete from users where id = ${viewerId}`.execute(db);
  }
});

test('every cause in the rule book counts, up to the most that a member may pick', async () => {
  for (let first = 0; first < CAUSE_IDS.length; first += CAUSE_COUNT.max) {
    const causeIds = [...CAUSE_IDS, ...CAUSE_IDS].slice(first, first + CAUSE_COUNT.max);
    const twin = { ...CITY, ...OPEN_TO_ALL, ...withCauses(causeIds) };
    const [viewerId, twinId] = [await addPerson(twin), await addPerson(twin)];
    const ranks = await rank({ db, now: START }, viewerId, { count: 21 });
    assert.equal(ranks.find(({ userId }) => userId === twinId)?.score, 100 * CAUSE_COUNT.max);
  }
});

test("the database's checks allow what the rule book allows, and no more", async () => {
  const causes = (count) => withCauses(CAUSE_IDS.slice(0, count));
  const allowed = [
    causes(CAUSE_COUNT.min),
    causes(CAUSE_COUNT.max),
    { max_distance_km: DISTANCE_RANGE_KM.min },
    OPEN_TO_ALL,
  ];
  const refused = [
    causes(CAUSE_COUNT.min - 1),
    causes(CAUSE_COUNT.max + 1),
    { max_distance_km: DISTANCE_RANGE_KM.min - 1 },
    { max_distance_km: DISTANCE_RANGE_KM.max + 1 },
    { age_min: AGE_RANGE.min - 1 },
    { age_max: AGE_RANGE.max + 1 },
    { gender: 'not in the rule book' },
    { seeking_genders: [...GENDERS, 'one more'] },
  ];
  for (const details of allowed) await addPerson(details);
  for (const details of refused) await assert.rejects(addPerson(details), /check constraint/);
});
