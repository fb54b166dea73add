import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createRandom } from '../../testing/population/random.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { loadCards } from '../profiles/cards.js';
import { encryptOldPositions } from './encryptOldPositions.js';
import { snap } from './grid.js';
import { importCities } from './importCities.js';

const server = await startServer();
const ada = await server.member();

async function search(text) {
  const { items } = await ok(ada.get(`/cities?q=${encodeURIComponent(text)}`));
  return items.map(({ name, region, country }) => `${name}, ${region}, ${country}`);
}

for (const [typed, expected] of [
  ['portland', /^Portland, Oregon, United States/],
  ['Portland, Maine', /^Portland, Maine/],
  ['portland me', /^Portland, Maine/],
  ['Portland, Maine, United States', /^Portland, Maine/],
  ['Paris, FR', /^Paris, .*France/],
  ['paris,texas', /^Paris, Texas/],
  ['London, UK', /^London, England/],
  ['  SAO   paulo ', /^São Paulo, .*Brazil/],
  ['München', /^Munich/],
  ['Mu\u0308nchen', /^Munich/],
  ['lodz', /^Łódź/],
  ['İSTANBUL', /^Istanbul/],
  ['Москва', /^Moscow/],
  ['東京', /^Tokyo/],
  ['القاهرة', /^Cairo/],
  ['st louis', /^St. Louis, Missouri/],
  ['new york', /^New York City/],
  ['Washington, D.C.', /^Washington, .*United States/],
  ['Vancouver, BC', /^Vancouver, British Columbia/],
  ['sydney nsw', /^Sydney, New South Wales/],
  ['Моск', /^Moscow/],
  ['san fr', /^San Francisco, California/],
  ['lon', /^London, England/],
  ['Istanbul, Turkey', /^Istanbul/],
  ['Berlin, Deutschland', /^Berlin, .*Germany/],
  ['Valencia, España', /^Valencia, .*Spain/],
  ['Reading, Berkshire', /^Reading, England/],
  ['Cambridge, Middlesex County', /^Cambridge, Massachusetts/],
  ['Montreal QC', /^Montréal, Quebec/],
  ['Windsor QC Canada', /^Windsor, Quebec/],
  ['Ft Worth', /^Fort Worth, Texas/],
  ['Mt. Vernon, NY', /^Mount Vernon, New York/],
  ['Austin, TX 78701', /^Austin, Texas/],
  ['10115 Berlin', /^Berlin, .*Germany/],
  ['Paris, Atlantis', /^Paris, .*France/],
  ['Hanoi', /^Hanoi, Hanoi, Vietnam/],
  ['Tromsø', /^Tromsø, Troms, Norway/],
]) {
  test(`"${typed}" finds its city first`, async () => {
    assert.match((await search(typed))[0], expected);
  });
}

test('wildcards, nonsense and nothing find nothing', async () => {
  for (const text of ['%', '_____', 'xqzzyq', '', ' , ']) assert.deepEqual(await search(text), []);
});

test('a bare name means the most populous, and a search result is saved by its id', async () => {
  const inFrance = await ok(ada.patch('/me/profile', { city: 'paris' }));
  assert.deepEqual(
    [inFrance.city, Math.round(inFrance.lat), Math.round(inFrance.lng)],
    ['Paris', 49, 2],
  );
  const [{ id }] = (await ok(ada.get('/cities?q=paris,+tx'))).items;
  assert.equal(Math.round((await ok(ada.patch('/me/profile', { cityId: id }))).lng), -96);
});

test("a city's own name beats a larger one's foreign or former name, and a village's does not", async () => {
  const meant = {
    Dili: 'Dili -9',
    Petrópolis: 'Petrópolis -23',
    Salisbury: 'Salisbury 51',
    Porto: 'Porto 41',
    Geneva: 'Genève 46',
    Roma: 'Rome 42',
    'New York': 'New York City 41',
    Frankfurt: 'Frankfurt am Main 50',
    León: 'León de los Aldama 21',
  };
  const found = {};
  for (const typed of Object.keys(meant)) {
    const { city, lat } = await ok(ada.patch('/me/profile', { city: typed }));
    found[typed] = `${city} ${Math.round(lat)}`;
  }
  assert.deepEqual(found, meant);
});

test('an unknown or unfinished city is a clear error', async () => {
  for (const city of ['Xqzzyq', 'Amsterd', '']) {
    const { fields } = await refused(ada.patch('/me/profile', { city }), 422, 'invalid');
    assert.match(fields.city, /do not know that city/);
  }
});

test('a bare postcode finds nothing, and saving one gives a hint', async () => {
  for (const city of ['78701', 'SW1A 1AA', '1012 AB', '۱۲۳۴۵']) {
    assert.deepEqual(await search(city), []);
    const { fields } = await refused(ada.patch('/me/profile', { city }), 422, 'invalid');
    assert.match(fields.city, /postcode/);
  }
});

test('a position is named on its own side of a border, and by its country far from any town', async () => {
  const places = {
    Windsor: [42.317, -83.039],
    Detroit: [42.331, -83.046],
    'Jersey City': [40.7178, -74.0431],
    'New York City': [40.7128, -74.006],
    Camden: [39.94, -75.115],
    Washington: [38.9, -77.03],
    Tijuana: [32.53, -117.03],
    Kehl: [48.573, 7.815],
    London: [51.52, -0.1],
    Australia: [-25, 125],
    '': [30, -40],
  };
  for (const [name, [lat, lng]] of Object.entries(places)) {
    assert.equal((await ok(ada.patch('/me/profile', { lat, lng }))).city, name);
  }
});

test('a database that holds the cities of 1.0.0 gets the present ones', async () => {
  await sql`alter table cities drop column region; comment on table cities is null`.execute(
    server.db,
  );
  await importCities(server.db);
  assert.match((await search('Tromsø'))[0], /Troms,/);
  const { rows } = await sql`
    select avg((region is null)::int)::float8 as share from cities`.execute(server.db);
  assert.ok(rows[0].share < 0.005, `${rows[0].share} of places have no region`);
});

const KM_PER_DEGREE = 111.195;
/** A point so many kilometres from another, by flat geometry, which is close enough here. */
const offset = ({ lat, lng }, north, east) => ({
  lat: lat + north / KM_PER_DEGREE,
  lng: lng + east / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

test('all that others can read leaves a member anywhere in at least 0.4 km²', async () => {
  const home = { lat: 51.4613, lng: -0.1156 };
  // Their distances are staggered by 50 m, so that any move of that size changes one of them.
  const watchers = await Promise.all(
    Array.from({ length: 20 }, (_, step) => 3 + step / 20).flatMap((km) => [
      server.member(offset(home, km, 0)),
      server.member(offset(home, 0, km)),
    ]),
  );
  async function readingsAt(north, east) {
    await ok(ada.patch('/me/profile', offset(home, north, east)));
    const cards = await Promise.all(
      watchers.map(({ id }) => loadCards(server.context.scope(), id, [ada.id])),
    );
    return cards.map((card) => `${card.get(ada.id).distanceKm} ${card.get(ada.id).city}`).join();
  }
  const atHome = await readingsAt(0, 0);
  async function reach(north, east) {
    let [same, different] = [0, 1];
    while (different - same > 0.01) {
      const km = (same + different) / 2;
      if ((await readingsAt(north * km, east * km)) === atHome) same = km;
      else different = km;
    }
    return same;
  }

  const [north, south] = [await reach(1, 0), await reach(-1, 0)];
  const [east, west] = [await reach(0, 1), await reach(0, -1)];
  for (const up of [north, -south]) {
    for (const across of [east, -west]) assert.equal(await readingsAt(up, across), atHome);
  }
  const area = (north + south) * (east + west);
  assert.ok(area >= 0.4 && area < 0.5, `${area} km²`);
});

test('any two points 5 km apart show 5 km both ways, in Discover too, however often they move', async () => {
  const random = createRandom(14);
  const ben = await server.member({ maxDistanceKm: 5 });
  for (let round = 0; round < 30; round++) {
    const here = { lat: random.between(-60, 60), lng: random.between(-179, 179) };
    const bearing = random.between(0, 2 * Math.PI);
    await ok(ada.patch('/me/profile', here));
    await ok(ben.patch('/me/profile', offset(here, 5 * Math.cos(bearing), 5 * Math.sin(bearing))));
    const [card] = (await ok(ben.get('/discover'))).items;
    assert.deepEqual(
      [card.distanceKm, (await ok(ada.get(`/profiles/${ben.id}`))).distanceKm],
      [5, 5],
    );
  }
});

test('a position that 1.0.0 stored moves to its cell, and its owner keeps it', async () => {
  const old = { lat: 48.849, lng: 2.3512 };
  const profile = server.db.updateTable('profiles').where('userId', '=', ada.id);
  await profile.set({ ...old, encryptedPosition: null }).execute();
  await server.db
    .insertInto('oldPositions')
    .values({ ...old, userId: ada.id })
    .execute();
  await encryptOldPositions(server.context);

  const stored = server.db
    .selectFrom('profiles')
    .select(['lat', 'lng'])
    .where('userId', '=', ada.id);
  assert.deepEqual(await stored.execute(), [snap(old)]);
  const { lat, lng } = (await ok(ada.get('/me'))).profile;
  assert.deepEqual({ lat, lng }, old);
});
