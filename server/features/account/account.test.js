import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import sharp from 'sharp';
import { DAY, MINUTE } from '../../platform/clock.js';
import { reviewing } from '../../testing/reviews.js';
import { SMALL_PHOTO, ok, refused } from '../../testing/server.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { storeMessages } from '../chat/storeMessages.js';

const server = await startServerWithStores();
const review = await reviewing(server);

/** A member who has used every feature. All that they wrote holds `mark`. */
async function busyMember(mark, profile) {
  const her = await server.member({
    displayName: `${mark} name`,
    bio: `${mark} bio`,
    work: `${mark} work`,
    causeNotes: { animals: `${mark} line, on Telegram` },
    consent: true,
    ...profile,
  });
  await ok(her.patch('/me/profile', { displayName: `${mark} new name` }));
  await ok(her.patch('/me/profile', { displayName: `${mark} name` }));
  const oldEmail = her.email;
  her.email = `moved.${oldEmail}`;
  await ok(changeEmail(her, her.email));
  const [partner, admirer, crush, pest] = await Promise.all(
    [1, 2, 3, 4].map(() => server.member({ credits: 10 })),
  );
  const charity = await server.charity();
  const gift = (from, to, note, more) =>
    ok(server.gift(from, to, { note, charityId: charity.id, ...more }));

  await server.buy(server.apple, her);
  await server.buy(server.play, her);
  const opening = await gift(her, partner, `${mark} note`);
  const { match } = await ok(partner.post(`/gifts/${opening.id}/accept`));
  await review.say(her, match, `${mark} message`);
  await review.say(partner, match, 'Words of the partner');
  const startsAt = new Date(+server.clock.now() + 60 * DAY).toISOString();
  await ok(her.put(`/matches/${match.id}/date`, { place: `${mark} café`, startsAt }));
  await ok(partner.post(`/matches/${match.id}/date/accept`, {}));
  await ok(review.moderator.post(`/moderation/users/${her.id}/warn`, { reason: 'Mind the rules' }));
  await gift(her, crush, `${mark} waiting`);
  await gift(admirer, her, 'Words of the admirer', {
    quote: { causeId: 'animals', text: `${mark} line, on Telegram` },
  });
  await ok(her.post('/swipes', { targetId: pest.id, action: 'pass' }));
  await ok(pest.post('/swipes', { targetId: her.id, action: 'like' }));
  await review.report(her, pest, { text: `${mark} report` });
  await ok(her.post('/blocks', { targetId: pest.id }));
  await ok(pest.post('/blocks', { targetId: her.id }));
  const about = await review.report(partner, her, { text: 'Words of the reporter' });
  await ok(review.decide('reports', about, 'reject', { reason: 'Harmless' }));
  await ok(her.put('/me/device', { token: `${mark}-device`, platform: 'ios' }));
  await ok(her.patch('/me/notifications', { gifts: false }));
  await ok(her.upload('/me/photos', SMALL_PHOTO));
  await review.approvedVideo(her);
  await review.askToVerify(her);
  await review.makeModerator(her);
  await ok(review.decide('verifications', await review.askToVerify(crush), 'approve', {}, her));
  return { her, oldEmail, partner, admirer, crush, pest, charity };
}

/** The tables, of all in the catalogue but the cities, in which any row holds any of the traces. */
async function tablesHolding(traces) {
  const { rows: tables } = await sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not in ('cities', 'city_names') order by 1
  `.execute(server.db);
  const found = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select from ${sql.table(name)} entry
      where entry::text like any(${traces.map((trace) => `%${trace}%`)}) limit 1
    `.execute(server.db);
    if (rows.length) found.push(name);
  }
  return found;
}

test('deletion hides the account at once and frees its address', async () => {
  const { her, partner, admirer, crush } = await busyMember('Hide');
  const { video } = await ok(her.get('/me'));
  const disconnected = once(await her.connect(), 'disconnect');
  await ok(her.delete('/me'));

  await disconnected;
  await refused(her.get('/me'), 401, 'unauthorized');
  const { refreshToken } = her;
  await refused(server.stranger.post('/auth/refresh', { refreshToken }), 401, 'unauthorized');
  const { items } = await ok(crush.get('/discover?limit=100'));
  assert.ok(items.length && !items.some((card) => card.userId === her.id));
  assert.deepEqual((await ok(partner.get('/matches'))).items, []);
  assert.deepEqual((await ok(crush.get('/gifts?box=received'))).items, []);
  assert.equal((await ok(admirer.get('/me'))).balance, 10);
  for (const { url } of [video, ...her.profile.photos]) {
    assert.equal((await review.download(url)).status, 404);
  }
  assert.deepEqual(await review.storedFiles('selfies/'), []);

  const { user, profile, balance } = await ok((await server.signIn(her.email)).get('/me'));
  assert.deepEqual([user.id === her.id, user.role, profile, balance], [false, 'member', null, 0]);
});

test('within 30 days no table and no file holds anything of the member', async () => {
  const place = { birthDate: '1983-11-27', lat: 48.9137, lng: 2.4471 };
  const { her, oldEmail, partner, pest, charity } = await busyMember('Zqxj', place);
  const { db } = server;
  const [user] = await db.selectFrom('users').selectAll().where('id', '=', her.id).execute();
  const media = await db.selectFrom('media').select('path').where('ownerId', '=', her.id).execute();
  const paths = media.map(({ path }) => path);
  const [stored] = await db
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', her.id)
    .execute();
  const traces = [
    her.id,
    oldEmail,
    her.email,
    user.subjectHash,
    user.mailboxHash,
    'Zqxj',
    place.birthDate,
    stored.lng,
    stored.encryptedPosition,
    ...paths,
  ];
  const files = async () =>
    (await Promise.all(paths.map((path) => review.storedFiles(path)))).flat();
  assert.ok((await tablesHolding(traces)).length >= 15);
  assert.equal((await files()).length, 12);
  const byNumber = async (table, column) =>
    (await db.selectFrom(table).selectAll().where(column, '=', user.number).execute()).length;
  const rowsByNumber = async () => [
    await byNumber('users', 'number'),
    await byNumber('discoveryIndex', 'memberNumber'),
    await byNumber('discoveryHidden', 'memberNumber'),
  ];
  assert.ok(!(await rowsByNumber()).includes(0));

  await ok(her.delete('/me'));
  const ledger = db.selectFrom('creditLedger').select(['id', 'delta', 'userId']).orderBy('id');
  const entries = await ledger.where('userId', '=', her.id).execute();
  server.clock.advance(30 * DAY);
  await server.runJobs();
  // A block of her goes on covering her mailbox, until it is lifted.
  assert.deepEqual(await tablesHolding([user.mailboxHash]), ['blocked_people']);
  const [{ userId }] = (await ok(pest.get('/blocks'))).items;
  await ok(pest.delete(`/blocks/${userId}`));
  assert.deepEqual(await tablesHolding(traces), []);
  assert.deepEqual(await files(), []);
  assert.deepEqual(await rowsByNumber(), [0, 0, 0]);

  const kept = await ledger
    .where(
      'id',
      'in',
      entries.map(({ id }) => id),
    )
    .execute();
  assert.deepEqual(
    kept.map(({ delta }) => delta),
    [30, 30, -10, -10, 10],
  );
  assert.equal((await ok(partner.get(`/charities/${charity.id}`))).tally, 10);
  await server.assertBooksAgree();
});

test('the download holds all that the member gave, and nobody else’s words', async () => {
  const { her, pest } = await busyMember('Own');
  const { body: data, headers } = await her.get('/me/export');
  assert.match(headers.get('content-disposition'), /^attachment/);
  assert.deepEqual(
    [data.user.email, data.profile.birthDate, data.profile.lat, data.verification.status],
    [her.email, her.profile.birthDate, her.profile.lat, 'pending'],
  );
  const text = JSON.stringify(data);
  for (const part of [
    'name',
    'bio',
    'work',
    'line',
    'café',
    'note',
    'waiting',
    'message',
    'report',
  ]) {
    assert.ok(text.includes(`Own ${part}`), part);
  }
  assert.doesNotMatch(text, /Words of the/);
  assert.deepEqual(
    data.swipes.map(({ targetId, action }) => [targetId, action]),
    [[pest.id, 'pass']],
  );
  const lists = [
    'giftsReceived',
    'matches',
    'credits',
    'purchases',
    'blocks',
    'reports',
    'devices',
  ];
  assert.deepEqual(
    lists.map((name) => data[name].length),
    [1, 1, 4, 2, 1, 1, 1],
  );
  assert.equal(data.notifications.gifts, false);
  for (const { url } of [data.video, ...data.profile.photos]) {
    assert.equal((await review.download(url)).status, 200);
  }
});

test('a long history comes whole and in order, and so does an empty one', async () => {
  const her = await server.member();
  const chats = [];
  while (chats.length < 3) chats.push((await server.match(await server.member(), her)).id);
  chats.sort();
  // A page ends in the middle of a chat, and the next one at the end of another.
  const bodies = Array.from({ length: 1500 }, (_, index) => `"Line" ${index}\n`);
  const drafts = bodies.map((body, index) => ({
    matchId: chats[(index >= 700) + (index >= 1000)],
    senderId: her.id,
    clientId: body,
    body,
  }));
  await storeMessages(server.context.scope(), drafts);
  assert.deepEqual(
    (await ok(her.get('/me/export'))).messages.map(({ body }) => body),
    bodies,
  );

  const { profile, messages } = await ok((await server.signIn()).get('/me/export'));
  assert.deepEqual([profile, messages], [null, []]);
});

test('the ZIP holds the photos and video, and names beside ids', async () => {
  const { her, partner, charity } = await busyMember('Zip');
  await ok(partner.patch('/me/profile', { displayName: 'Zoë' }));
  const files = unzipSync(await ok(her.get('/me/export.zip')));
  const text = strFromU8(files['data.json']);
  const data = JSON.parse(text);
  assert.doesNotMatch(text, /\/api\/media/);
  const [gift] = data.giftsSent;
  assert.deepEqual(
    [gift.recipientId, gift.recipientName, gift.charityName, data.matches[0].otherName],
    [partner.id, 'Zoë', charity.name, 'Zoë'],
  );
  assert.equal(data.blocks[0].blockedName, 'Ada');
  assert.equal(data.swipes[0].targetName, null, 'someone who blocked her');

  const { profile, video } = await ok(her.get('/me'));
  assert.equal((await sharp(files[data.profile.photos[0].file]).metadata()).width, 30);
  const served = await fetch(server.url + video.url);
  assert.deepEqual(files[data.video.file], new Uint8Array(await served.arrayBuffer()));
  assert.equal(data.profile.bio, profile.bio);
});

test('a ZIP whose media cannot be read is broken off', async (t) => {
  const her = await server.member();
  t.mock.method(server.context.log, 'child', () => ({ error() {}, warn() {}, info() {} }));
  t.mock.method(server.context.adapters.storage, 'read', () => Promise.reject(new Error('Down')));
  await assert.rejects(ok(her.get('/me/export.zip')));
});

async function changeEmail(member, email) {
  await ok(member.post('/me/email', { email }));
  return member.post('/me/email/verify', { email, code: server.inbox.latestCode(email) });
}

test('a new address needs its own code, takes over sign-in, and the old one is warned', async () => {
  const her = await server.member();
  const email = 'new.address@example.com';
  await ok(server.stranger.post('/auth/email', { email }));
  const signInCode = { email, code: server.inbox.latestCode(email) };
  await refused(her.post('/me/email/verify', signInCode), 401, 'invalid_code');
  assert.deepEqual(server.inbox.mailTo(her.email), []);

  assert.equal((await ok(changeEmail(her, email))).user.email, email);
  await server.runJobs();
  const [warning, ...others] = server.inbox.mailTo(her.email);
  assert.match(warning.text, /If you did not make this change/);
  assert.deepEqual(others, []);
  assert.equal((await server.signIn(email)).id, her.id);
  assert.notEqual((await server.signIn(her.email)).id, her.id);
});

test('a taken or blocked address is refused, and only to someone who can read its mail', async () => {
  const [her, other, blocked] = [
    await server.member(),
    await server.signIn(),
    await server.signIn(),
  ];
  await ok(review.blockAccount(blocked));
  const problem = async (answer) => (await refused(answer, 422, 'invalid')).fields.email;
  assert.match(await problem(changeEmail(her, other.email)), /Another account/);
  assert.match(await problem(changeEmail(her, blocked.email.replace('@', '+1@'))), /blocked/);
  assert.match(await problem(her.post('/me/email', { email: her.email })), /already your/);
  assert.equal((await ok(her.get('/me'))).user.email, her.email);
});

test('a warning that could not be mailed is sent later', async (t) => {
  const her = await server.signIn();
  const down = t.mock.method(server.inbox, 'send', () => Promise.reject(new Error('Down')));
  await ok(changeEmail(her, 'later@example.com'));
  down.mock.restore();
  server.clock.advanceReal(10 * MINUTE);
  await server.runJobs();
  assert.equal(server.inbox.mailTo(her.email).length, 1);
});
