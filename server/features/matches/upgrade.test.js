import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { RELEASES, resume, startReleaseServer } from '../../testing/releases/index.js';
import { reviewing } from '../../testing/reviews.js';
import { ok } from '../../testing/server.js';

const read = (file) => readFileSync(join(RELEASES, '1.0.0', file), 'utf8');
const { barredEmail, refreshTokens } = JSON.parse(read('server.json'));

/** A chat of the member whom a moderator of 1.0.0 blocked, closed this long before that block. */
const closedChat = (name, interval) => `
  insert into matches (user_a_id, user_b_id, origin, status, created_at, closed_at, active_at)
  select least(user_id, other), greatest(user_id, other), 'mutual_like', 'unmatched', at, at, at
  from decisions,
    (select user_id as other from profiles where display_name = '${name}') partner,
    lateral (select created_at - interval '${interval}' as at) closing
  where action = 'account blocked';`;

// The saved member deleted their account before the block. Here they had not.
const server = await startReleaseServer(`${read('database.sql')}
  set search_path = public;
  update users
  set status = 'blocked', deleted_at = null, email = '${barredEmail}', auth_subject = 'email:${barredEmail}'
  where id in (select user_id from decisions where action = 'account blocked');
  ${closedChat('Ada', '0')}
  ${closedChat('Ben', '1 day')}`);

test('lifting a block of 1.0.0 brings back the chat that it closed, and no earlier unmatch', async () => {
  const [ada, ben] = [
    await resume(server, refreshTokens.ada),
    await resume(server, refreshTokens.ben),
  ];
  const blocked = await server.db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'blocked')
    .executeTakeFirstOrThrow();
  const hasChat = async (member) =>
    (await ok(member.get('/matches'))).items.some(({ profile }) => profile.userId === blocked.id);
  assert.equal(await hasChat(ada), false);

  await ok((await reviewing(server)).act('unblock', blocked));
  assert.deepEqual([await hasChat(ada), await hasChat(ben)], [true, false]);
});
