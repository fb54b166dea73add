import assert from 'node:assert/strict';
import { test } from 'node:test';
import { snap } from '../places/grid.js';
import { PROFILE, SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const edit = (member, changes) => member.patch('/me/profile', changes);
const problems = async (answer) => (await refused(answer, 422, 'invalid')).fields;

test('a new account has no profile, and cannot browse until it has one', async () => {
  const ada = await server.signIn();
  assert.equal((await ok(ada.get('/me'))).profile, null);
  await refused(ada.get('/discover'), 409, 'profile_required');
  await refused(edit(ada, { bio: 'Hello' }), 409, 'profile_required');
});

test('a new profile has the default filters and only a snapped position', async () => {
  const exact = { lat: 48.856614, lng: 2.352222 };
  const ada = await server.member(exact);
  const { ageMin, ageMax, maxDistanceKm, verifiedOnly, city } = (await ok(ada.get('/me'))).profile;
  assert.deepEqual(
    [ageMin, ageMax, maxDistanceKm, verifiedOnly, city],
    [18, 99, 50, false, 'Paris'],
  );
  const row = await server.db
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', ada.id)
    .executeTakeFirst();
  assert.deepEqual({ lat: row.lat, lng: row.lng }, snap(exact));
  assert.doesNotMatch(JSON.stringify(row), /48\.8566|2\.3522/);
});

test('every problem is named at once, and nothing is saved', async () => {
  const ada = await server.signIn();
  const wrong = {
    displayName: ' ',
    birthDate: '2013-01-01',
    seekingGenders: [],
    photoPaths: [],
    causeIds: [],
    bio: 'x'.repeat(501),
  };
  const fields = await problems(ada.put('/me/profile', { ...PROFILE, ...wrong }));
  assert.deepEqual(Object.keys(fields).sort(), Object.keys(wrong).sort());
  assert.equal((await ok(ada.get('/me'))).profile, null);
});

test('a member must be 18 on the UTC date, and a 29 February birthday falls on 1 March', async () => {
  const [ada, viewer] = [await server.member(), await server.member()];
  server.clock.set('2034-02-28T23:59:59Z');
  assert.match((await problems(edit(ada, { birthDate: '2016-02-29' }))).birthDate, /18 or older/);
  server.clock.set('2034-03-01T00:00:00Z');
  assert.equal((await ok(edit(ada, { birthDate: '2016-02-29' }))).birthDate, '2016-02-29');
  assert.equal((await ok(viewer.get(`/profiles/${ada.id}`))).age, 18);
  server.clock.set('2035-02-28T23:59:59Z');
  assert.equal((await ok(viewer.get(`/profiles/${ada.id}`))).age, 18);
  for (const birthDate of ['1990-02-30', '12/04/1990', '0090-01-01', '']) {
    assert.ok((await problems(edit(ada, { birthDate }))).birthDate);
  }
});

test('text is trimmed and counted as a person sees it, in any script', async () => {
  const ada = await server.member();
  const family = '👨‍👩‍👧‍👦';
  const saved = await ok(
    edit(ada, { displayName: family.repeat(30), bio: "  مرحبا <b>'; --\r\nZoe\u0308 " }),
  );
  assert.deepEqual([saved.displayName, saved.bio], [family.repeat(30), "مرحبا <b>'; --\nZoë"]);
  for (const displayName of [
    family.repeat(31),
    `a${'\u200d'.repeat(2000)}`,
    '\u2800',
    '\u200b',
    'a\0',
    '\ud800',
  ]) {
    assert.ok((await problems(edit(ada, { displayName }))).displayName);
  }
});

test('abuse is refused, a likely scam is saved and flagged, and the rest passes', async () => {
  const bio = 'Rape crisis volunteer. I also campaign against human trafficking.';
  const ada = await server.member({ displayName: 'Dick', bio });
  const flags = () =>
    server.db.selectFrom('flags').select(['field', 'text']).where('userId', '=', ada.id).execute();
  assert.match((await problems(edit(ada, { bio: 'Go kill yourself' }))).bio, /rephrase/);
  assert.deepEqual(await flags(), []);

  const scam = { work: 'Message me on Telegram', causeNotes: { animals: 'Send me bitcoin' } };
  assert.equal((await ok(edit(ada, scam))).work, scam.work);
  await ok(edit(ada, scam));
  assert.deepEqual(await flags(), [
    { field: 'work', text: scam.work },
    { field: 'causeNotes.animals', text: scam.causeNotes.animals },
  ]);
});

test('filters stay within their ranges, and unknown fields change nothing', async () => {
  const ada = await server.member({ ageMax: 40 });
  for (const wrong of [
    { ageMin: 17 },
    { ageMin: 41 },
    { maxDistanceKm: 161 },
    { maxDistanceKm: '5' },
    { lat: null },
    { lat: 1 },
    { causeIds: ['cake'] },
  ]) {
    assert.deepEqual(Object.keys(await problems(edit(ada, wrong))), Object.keys(wrong));
  }
  await ok(edit(ada, { verification: 'verified', approvedVideoPath: 'x' }));
  assert.equal((await ok(ada.get('/me'))).verification.status, 'none');
});

test("a profile takes only its owner's photos, and one taken down is no longer served", async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  assert.ok((await problems(edit(ada, { photoPaths: ben.profile.photoPaths }))).photoPaths);
  const [first] = ada.profile.photos;
  const second = await ok(ada.upload('/me/photos', SMALL_PHOTO));
  await ok(edit(ada, { photoPaths: [second.path] }));
  assert.equal((await fetch(server.url + first.url)).status, 404);
  assert.ok((await problems(edit(ada, { photoPaths: [second.path, first.path] }))).photoPaths);
});

test('optional details are cleaned, shown on the card, and can be cleared', async () => {
  const [ada, ben, { id }] = await Promise.all([
    server.member(),
    server.member(),
    server.charity(),
  ]);
  const details = {
    lookingFor: 'relationship',
    children: 'open',
    smoking: 'no',
    drinking: 'sometimes',
    work: 'Vet nurse',
    heightCm: 171,
    causeNotes: { mental_health: 'A helpline once picked up for me.' },
    favouriteCharityId: id,
  };
  const causeNotes = { animals: ' ', mental_health: 'A helpline once\npicked up for me. ' };
  await ok(edit(ada, { ...details, causeIds: ['animals', 'mental_health'], causeNotes }));
  const card = await ok(ben.get(`/profiles/${ada.id}`));
  assert.deepEqual(card, { ...card, ...details });

  const cleared = await ok(edit(ada, { causeIds: ['animals'], smoking: null, heightCm: null }));
  assert.deepEqual(
    [cleared.causeNotes, cleared.smoking, cleared.heightCm, cleared.work],
    [{}, null, null, 'Vet nurse'],
  );
});

test('a wrong detail is named', async () => {
  const ada = await server.member();
  for (const [field, changes] of Object.entries({
    'causeNotes.animals': { causeNotes: { animals: 'a'.repeat(141) } },
    work: { work: 'Go kill yourself' },
    heightCm: { heightCm: 17 },
    children: { children: 'twelve' },
    favouriteCharityId: { favouriteCharityId: ada.id },
  })) {
    assert.deepEqual(Object.keys(await problems(edit(ada, changes))), [field]);
  }
});

test('an old draft cannot replace a finished profile, and other devices hear of a change', async () => {
  const ada = await server.member({ createOnly: true });
  const draft = { ...PROFILE, photoPaths: ada.profile.photoPaths, bio: 'Old', createOnly: true };
  await refused(ada.put('/me/profile', draft), 409, 'profile_exists');
  assert.equal((await ok(ada.get('/me'))).profile.bio, PROFILE.bio);

  const socket = await ada.connect();
  await ok(edit(ada, { paused: true }));
  assert.deepEqual(await socket.next('me:changed'), {});
});

test('consent is recorded when it is given, and its refusal makes no profile', async () => {
  const consentOf = async (member) => (await ok(member.get('/me/export'))).user.consentedAt;
  const asked = await server.member({ consent: true });
  assert.equal(await consentOf(asked), server.clock.now().toISOString());
  assert.equal(await consentOf(await server.member()), null);
  const refusing = { ...PROFILE, photoPaths: [], consent: false };
  assert.ok((await problems((await server.signIn()).put('/me/profile', refusing))).consent);
});

test('a profile saved without consent needs it until it is given', async () => {
  const needsConsent = async (member) => (await ok(member.get('/me'))).needsConsent;
  assert.equal(await needsConsent(await server.signIn()), false);
  const member = await server.member();
  assert.ok((await problems(edit(member, { consent: false }))).consent);
  assert.equal(await needsConsent(member), true);
  await ok(edit(member, { consent: true }));
  assert.equal(await needsConsent(member), false);
});

test('a birth date under 18 flags the account, however it is given', async () => {
  const flagsOf = ({ id }) =>
    server.db.selectFrom('flags').select('kind').where('userId', '=', id).execute();
  const birthDate = `${server.clock.now().getUTCFullYear() - 17}-01-01`;
  for (const give of [
    (member) => member.post('/me/age-check', { birthDate }),
    (member) => member.put('/me/profile', { ...PROFILE, photoPaths: [], birthDate }),
    (member) => edit(member, { birthDate }),
  ]) {
    const member = await server.member();
    assert.match((await problems(give(member))).birthDate, /18 or older/);
    await problems(give(member));
    assert.deepEqual(await flagsOf(member), [{ kind: 'underage' }]);
  }
  const adult = await server.signIn();
  await ok(adult.post('/me/age-check', { birthDate: PROFILE.birthDate }));
  await problems(adult.post('/me/age-check', { birthDate: '1890-01-01' }));
  assert.deepEqual(await flagsOf(adult), []);
});
