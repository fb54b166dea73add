import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../platform/clock.js';
import { NEEDS_POSTGRES, adminOf } from '../../testing/admin.js';
import { reviewing } from '../../testing/reviews.js';
import { PROFILE, SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { storeMessages } from '../chat/storeMessages.js';

const server = await startServer({ env: { REPORTS_PER_DAY: '3' } });
const review = await reviewing(server);
const { decide, download, itemOf, report, say } = review;
const reportable = async (member) =>
  (await ok(member.get('/reportable'))).items.map((item) => [item.userId, item.connection]);

async function chatAfterGift(note) {
  const [her, him] = [await server.member(), await server.member({ credits: 10 })];
  const gift = await ok(server.gift(him, her, { note }));
  const { match } = await ok(her.post(`/gifts/${gift.id}/accept`));
  return { her, him, match };
}

test('a report copies 1,000 messages and the gift note, and padding cannot push out one that is pointed at', async () => {
  const { her, him, match } = await chatAfterGift('Answer me');
  await say(him, match, 'A threat');
  const [threat] = (await ok(her.get(`/matches/${match.id}/messages`))).items;
  const padding = Array.from({ length: 1010 }, (_, index) => `Line ${index + 1}`);
  const drafts = padding.map((body) => ({
    matchId: match.id,
    senderId: him.id,
    clientId: body,
    body,
  }));
  await storeMessages(server.context.scope(), drafts);
  await say(her, match, 'Stop');
  const filed = await report(her, him, {
    reason: 'abuse',
    text: '  He will not stop ',
    messageIds: [threat.id],
  });
  await say(him, match, 'Afterwards');

  const { userId, text, evidence, reports } = await itemOf('reports', filed);
  assert.deepEqual([userId, text, evidence.giftNote], [him.id, 'He will not stop', 'Answer me']);
  const lines = evidence.messages.map(({ fromTarget, body }) => [fromTarget, body]);
  assert.deepEqual(
    [lines.length, lines[0], lines[1], lines.at(-1)],
    [1000, [true, 'A threat'], [true, 'Line 13'], [false, 'Stop']],
  );
  const [{ messageCount, evidence: excerpt }] = reports;
  assert.deepEqual(
    [messageCount, excerpt.messages.length, excerpt.messages[0].pointedAt],
    [1000, 21, true],
  );
  const whole = await ok(review.moderator.get(`/moderation/reports/${filed.id}`));
  assert.deepEqual(whole.evidence.messages, evidence.messages);
});

test('blocking first or deleting the account does not prevent a report', async () => {
  for (const escape of [
    (him, her) => him.post('/blocks', { targetId: her.id }),
    (him) => him.delete('/me'),
  ]) {
    const { her, him, match } = await chatAfterGift();
    await say(him, match, 'A threat');
    await ok(escape(him, her));
    server.clock.advance(29 * DAY);
    await server.runJobs();
    assert.deepEqual(await reportable(her), [[him.id, 'match']]);
    const { evidence } = await itemOf('reports', await report(her, him));
    assert.equal(evidence.messages[0].body, 'A threat');
  }
});

test('someone is listed once, however many gifts they sent and whether or not a match ended', async () => {
  const [her, him] = [await server.member(), await server.member({ credits: 30 })];
  await ok(server.gift(him, her));
  server.clock.advance(8 * DAY);
  await ok(server.gift(him, her));
  assert.deepEqual(await reportable(her), [[him.id, 'gift']]);
  await ok(her.delete(`/matches/${(await server.match(her, him)).id}`));
  assert.deepEqual(await reportable(her), [[him.id, 'match']]);
});

test('past matches and gifts either way are listed for 30 days', async () => {
  const { her, him, match } = await chatAfterGift();
  assert.deepEqual(await reportable(her), []);
  await ok(her.delete(`/matches/${match.id}`));
  server.clock.advance(DAY);
  const sender = await server.member({ credits: 10 });
  await ok(her.post(`/gifts/${(await ok(server.gift(sender, her))).id}/decline`));

  assert.deepEqual(await reportable(her), [
    [sender.id, 'gift'],
    [him.id, 'match'],
  ]);
  assert.deepEqual(await reportable(sender), [[her.id, 'gift_sent']]);
  const { nextCursor } = await ok(her.get('/reportable?limit=1'));
  assert.equal((await ok(her.get(`/reportable?cursor=${nextCursor}`))).items[0].userId, him.id);
  server.clock.advance(29 * DAY);
  assert.deepEqual(await reportable(her), [[sender.id, 'gift']]);
  server.clock.advance(DAY);
  assert.deepEqual(await reportable(her), []);
});

test('evidence is kept until 90 days after the report is resolved', async () => {
  const { her, him } = await chatAfterGift('Kept a while');
  const filed = await report(her, him, { text: 'In my words' });
  async function keptAfter(days) {
    server.clock.advance(days * DAY);
    await server.runJobs();
    const [row] = await server.db
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', filed.id)
      .execute();
    return [row.evidence?.giftNote ?? null, row.text];
  }
  assert.deepEqual(await keptAfter(100), ['Kept a while', 'In my words']);
  await ok(decide('reports', filed, 'approve'));
  assert.deepEqual(await keptAfter(89), ['Kept a while', 'In my words']);
  assert.deepEqual(await keptAfter(1), [null, null]);
});

test('a bad report is refused by field', async () => {
  const [her, him] = [await server.member(), await server.member()];
  for (const [field, value] of [
    ['reason', 'rude'],
    ['text', 'x'.repeat(1001)],
    ['targetId', her.id],
  ]) {
    const answer = her.post('/reports', { targetId: him.id, reason: 'other', [field]: value });
    assert.deepEqual(Object.keys((await refused(answer, 422, 'invalid')).fields), [field]);
  }
});

test('past the daily limit, the answer names it', async () => {
  const [her, him] = [await server.member(), await server.member()];
  for (const reason of ['fake', 'underage', 'other']) await report(her, him, { reason });
  const answer = her.post('/reports', { targetId: him.id, reason: 'spam' });
  assert.match((await refused(answer, 429, 'rate_limited')).message, /3 reports a day/);
});

test('the limit is the mailbox’s, and a repeated report is filed once', async () => {
  const [her, him] = [await server.member(), await server.member()];
  assert.deepEqual(await report(her, him), await report(her, him));
  const alias = await join(her.email.replace('@', '+2@'));
  await report(alias, him);
  await refused(alias.post('/reports', { targetId: him.id, reason: 'fake' }), 429, 'rate_limited');
});

async function join(email, details) {
  const member = await server.signIn(email);
  const { path } = await ok(member.upload('/me/photos', SMALL_PHOTO));
  member.profile = await ok(
    member.put('/me/profile', { ...PROFILE, photoPaths: [path], ...details }),
  );
  return member;
}

async function waitDays(days) {
  server.clock.advance(days * DAY);
  await server.runJobs();
}

/** What a moderator can read of a report, with the status of each of its files. */
async function evidenceOf({ id }) {
  const { messages, profile } = (await ok(review.moderator.get(`/moderation/reports/${id}`)))
    .evidence;
  const urls = [profile?.photos[0].url, profile?.videoUrl].filter(Boolean);
  const files = await Promise.all(urls.map(async (url) => (await download(url)).status));
  return [profile?.displayName, profile?.bio, profile?.details, messages[0]?.body, files];
}

test('editing, removing and deleting change no evidence while the report is open', async () => {
  const { her, him, match } = await chatAfterGift();
  await ok(him.patch('/me/profile', { displayName: 'Rex', bio: 'As it was', work: 'Pilot' }));
  const video = await review.approvedVideo(him);
  await say(him, match, 'A threat');
  const filed = await report(her, him);
  const asFiled = ['Rex', 'As it was', ['Pilot'], 'A threat', [200, 200]];

  const { path } = await ok(him.upload('/me/photos', SMALL_PHOTO));
  await ok(
    him.patch('/me/profile', { displayName: 'Saint', bio: '', work: '', photoPaths: [path] }),
  );
  await ok(him.delete('/me/video'));
  await waitDays(2);
  assert.deepEqual(await evidenceOf(filed), asFiled);
  assert.equal((await itemOf('reports', filed)).member.displayName, 'Saint');
  assert.equal((await download(video.url)).status, 404);

  for (const member of [him, her]) await ok(member.delete('/me'));
  await waitDays(100);
  assert.deepEqual(await evidenceOf(filed), asFiled);

  await ok(decide('reports', filed, 'approve'));
  await waitDays(1);
  await waitDays(1);
  assert.deepEqual(await evidenceOf(filed), [undefined, undefined, undefined, undefined, []]);
  for (const kept of [video.storagePath, him.profile.photoPaths[0]]) {
    assert.deepEqual(await review.storedFiles(kept), []);
  }
});

test('child safety evidence is held, whatever is decided or deleted', async (t) => {
  const { her, him, match } = await chatAfterGift();
  await say(him, match, 'About a child');
  const filed = await report(her, him, { reason: 'child_safety' });
  await ok(decide('reports', filed, 'reject', { reason: 'Unclear' }));
  await ok(him.delete('/me'));
  await waitDays(400);
  assert.deepEqual((await evidenceOf(filed)).slice(-2), ['About a child', [200]]);

  await t.test('until the operator releases it', NEEDS_POSTGRES, async () => {
    const admin = adminOf(server);
    assert.match((await admin('evidence', 'list')).stdout, new RegExp(filed.id));
    const release = () => admin('evidence', 'release', filed.id, '--reason', 'Police are done');
    assert.equal((await release()).code, 0);
    assert.match((await release()).stderr, /No report with the id/);
    await waitDays(1);
    assert.deepEqual((await evidenceOf(filed)).slice(-2), [undefined, []]);
  });
});

test('someone who was only seen is listed with the face they had, after they block or leave', async () => {
  for (const leave of [
    (him, her) => him.post('/blocks', { targetId: her.id }),
    (him) => him.delete('/me'),
  ]) {
    const [her, him] = [await server.member(), await server.member()];
    await ok(her.post('/swipes', { targetId: him.id, action: 'pass' }));
    server.clock.advance(DAY);
    const { path } = await ok(him.upload('/me/photos', SMALL_PHOTO));
    await ok(him.patch('/me/profile', { photoPaths: [path, ...him.profile.photoPaths] }));
    await ok(leave(him, her));

    const [{ userId, connection, thumbnailUrl }] = (await ok(her.get('/reportable'))).items;
    assert.deepEqual([userId, connection], [him.id, 'seen']);
    assert.ok(thumbnailUrl.includes(him.profile.photoPaths[0]));
    assert.equal((await download(thumbnailUrl)).status, 200);
    assert.equal((await download(thumbnailUrl.replace('thumbnail', 'card'))).status, 404);
    await report(her, him);
  }
});

test('three credible mailboxes in a week take a member out of Discover until a moderator decides', async () => {
  const place = { lat: -30, lng: 20 };
  const him = await server.member(place);
  const viewer = await server.member({ ...place, credits: 10 });
  const isDealt = async ({ id }) =>
    (await ok(viewer.get('/discover'))).items.some(({ userId }) => userId === id);
  async function matched(reason, email) {
    const reporter = await join(email);
    await server.match(reporter, him);
    await report(reporter, him, { reason });
    return reporter;
  }

  await matched('abuse');
  await waitDays(8);
  const second = await matched('fake');
  await matched('fake', second.email.replace('@', '+2@'));
  await matched('spam');
  await report(await server.member(), him, { reason: 'abuse' });
  const verified = await server.member();
  await review.verify(verified);
  const filed = await report(verified, him, { reason: 'underage' });
  assert.equal(await isDealt(him), true);

  await matched('child_safety');
  assert.equal(await isDealt(him), false);
  await refused(server.gift(viewer, him), 404, 'not_found');
  const [notice] = (await ok(him.get('/notices'))).items;
  assert.deepEqual([notice.kind, notice.parts], ['removal', ['discover']]);
  assert.equal((await ok(him.get('/matches'))).items.length, 5);

  // Otherwise a block would hit only the new mailbox, and spare the other accounts on this one.
  const moving = await refused(
    him.post('/me/email', { email: 'away@example.org' }),
    422,
    'invalid',
  );
  assert.match(moving.fields.email, /moderator/);

  await ok(him.delete('/me'));
  const again = await join(him.email, place);
  assert.equal(await isDealt(again), false);
  await ok(decide('reports', filed, 'reject', { reason: 'A vendetta' }));
  assert.equal(await isDealt(again), true);
});

test('reversing a dismissal takes the member out of Discover again', async () => {
  const [him, viewer] = [await server.member(), await server.member()];
  let filed;
  for (let count = 0; count < 3; count += 1) {
    const reporter = await server.member();
    await server.match(reporter, him);
    filed = await report(reporter, him, { reason: 'fake' });
  }
  await ok(decide('reports', filed, 'reject', { reason: 'Looks real' }));
  await ok(viewer.get(`/profiles/${him.id}`));
  await ok(review.reverse(him));
  await refused(viewer.get(`/profiles/${him.id}`), 404, 'not_found');
});
