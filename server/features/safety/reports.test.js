import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../platform/clock.js';
import { reviewing } from '../../testing/reviews.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer({ env: { REPORTS_PER_DAY: '3' } });
const { decide, itemOf, report, say } = await reviewing(server);
const reportable = async (member) =>
  (await ok(member.get('/reportable'))).items.map((item) => [item.userId, item.connection]);

async function chatAfterGift(note) {
  const [her, him] = [await server.member(), await server.member({ credits: 10 })];
  const gift = await ok(server.gift(him, her, { note }));
  const { match } = await ok(her.post(`/gifts/${gift.id}/accept`));
  return { her, him, match };
}

test('a report copies the latest messages and the gift note', async () => {
  const { her, him, match } = await chatAfterGift('Answer me');
  await say(him, match, ...Array.from({ length: 60 }, (_, index) => `Line ${index + 1}`));
  await say(her, match, 'Stop');
  const filed = await report(her, him, { reason: 'abuse', text: '  He will not stop ' });
  await say(him, match, 'Afterwards');

  const { userId, text, evidence } = await itemOf('reports', filed);
  assert.deepEqual([userId, text, evidence.giftNote], [him.id, 'He will not stop', 'Answer me']);
  const lines = evidence.messages.map(({ fromTarget, body }) => [fromTarget, body]);
  assert.deepEqual(
    [lines.length, lines[0], lines.at(-1)],
    [50, [true, 'Line 12'], [false, 'Stop']],
  );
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

test('past matches and gift senders are listed for 30 days', async () => {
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
  assert.deepEqual(await reportable(sender), []);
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
