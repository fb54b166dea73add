import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import pg from 'pg';
import { eventually } from '../serve/deployment.js';

/** A conversion that failed is tried again after some minutes. */
const CONVERSION_SECONDS = 300;

const sortedBy = (key, items) => items.toSorted((a, b) => (a[key] < b[key] ? -1 : 1));

/** Compares what was acknowledged with what the database has and what each device shows. */
export async function checkOutcome({ acknowledged, chats, deployment, servers }) {
  const db = new pg.Client(deployment.postgres.url);
  await db.connect();
  const rows = async (query, ...values) => (await db.query(query, values)).rows;
  const MESSAGES = 'select seq, id, client_id as "clientId", body from messages';
  const same = (stored, expected, what) =>
    assert.ok(
      isDeepStrictEqual(stored, expected),
      `The ${stored.length} stored ${what} are not the ${expected.length} acknowledged`,
    );

  same(sortedBy('id', await rows(MESSAGES)), sortedBy('id', acknowledged.messages), 'messages');
  const gifts = await rows('select id, sender_id as "senderId", status from gifts');
  same(sortedBy('id', gifts), sortedBy('id', acknowledged.gifts), 'gifts');
  const packs = await rows("select user_id from credit_ledger where kind = 'pack'");
  same(packs.map((row) => row.user_id).sort(), acknowledged.purchases.toSorted(), 'purchases');

  for (const { matchId, pair } of chats) {
    const stored = await rows(`${MESSAGES} where match_id = $1 order by seq`, matchId);
    for (const { id, history, untilAnswered } of pair) {
      // Nothing prompts the device here: it has to have caught up by itself.
      await eventually('a device shows its whole chat', () =>
        isDeepStrictEqual(sortedBy('seq', [...history.values()]), stored),
      );
      const bought = acknowledged.purchases.filter((buyerId) => buyerId === id).length;
      const given = acknowledged.gifts.filter(({ senderId }) => senderId === id).length;
      const { balance } = await untilAnswered((client) => client.get('/me'));
      assert.equal(balance, 30 * bought - 10 * given);
    }
  }
  await checkNotices(rows, chats);
  await db.end();

  for (const url of acknowledged.photos) {
    const response = await fetch(servers[0].url + url);
    assert.ok(response.ok && (await response.arrayBuffer()).byteLength, 'A photo was lost');
  }
  const lastVideos = new Map(acknowledged.videos.map(({ id, device }) => [device, id]));
  for (const [{ untilAnswered }, id] of lastVideos) {
    const convertedUrl = async () => {
      const { video } = await untilAnswered((client) => client.get('/me'));
      assert.deepEqual([video.id, video.status], [id, 'in_review']);
      return video.url;
    };
    const url = await eventually('a video is converted', convertedUrl, CONVERSION_SECONDS);
    assert.ok(
      (await (await fetch(servers[0].url + url)).arrayBuffer()).byteLength > 1000,
      'A video was lost',
    );
  }
  assert.ok(acknowledged.mails.every((email) => deployment.mail.codes.has(email)));
  for (const { child, log } of servers) {
    assert.equal(child.exitCode, null, `A server ended by itself:\n${log.slice(-2000)}`);
    assert.equal(/.*went wrong on our side.*/.exec(log)?.[0], undefined);
  }
  await deployment.command(['admin', 'audit']);
}

/** Each gift and each match made one notice, and its member's device showed it once. */
async function checkNotices(rows, chats) {
  const gifts = await rows('select id, recipient_id from gifts');
  const matches = await rows('select id from matches');
  const idsIn = (items, key) => items.map((item) => item[key]).sort();
  const shownOf = (kind, devices) =>
    devices.flatMap(({ shownNotices }) => shownNotices).filter((notice) => notice.kind === kind);
  const devices = chats.flatMap(({ pair }) => pair);

  await eventually('every notice is seen', async () => {
    const unseen = await rows("select from notices where seen_at is null and kind <> 'message'");
    return unseen.length === 0;
  });
  assert.deepEqual(idsIn(shownOf('match', devices), 'matchId'), idsIn(matches, 'id'));
  for (const device of devices) {
    const received = gifts.filter((gift) => gift.recipient_id === device.id);
    assert.deepEqual(idsIn(shownOf('gift', [device]), 'giftId'), idsIn(received, 'id'));
    assert.equal(new Set(idsIn(device.shownNotices, 'id')).size, device.shownNotices.length);
  }
}
