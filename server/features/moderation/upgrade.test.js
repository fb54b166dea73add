import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { RELEASES, resume, startReleaseServer } from '../../testing/releases/index.js';
import { reviewing } from '../../testing/reviews.js';
import { ok, refused } from '../../testing/server.js';

const read = (file) => readFileSync(join(RELEASES, '1.0.0', file), 'utf8');
const { admirerId, barredEmail, refreshTokens } = JSON.parse(read('server.json'));
const alias = barredEmail.replace('@', '+again@');

/** A chat of the member whom a moderator of 1.0.0 blocked, closed this long before that block. */
const closedChat = (name, interval) => `
  insert into matches (user_a_id, user_b_id, origin, status, created_at, closed_at, active_at)
  select least(user_id, other), greatest(user_id, other), 'mutual_like', 'unmatched', at, at, at
  from decisions,
    (select user_id as other from profiles where display_name = '${name}') partner,
    lateral (select created_at - interval '${interval}' as at) closing
  where action = 'account blocked';`;

// The saved member deleted their account before the block. Here they had not, and another
// member is their alias.
const server = await startReleaseServer(`${read('database.sql')}
  set search_path = public;
  update users
  set status = 'blocked', deleted_at = null, email = '${barredEmail}', auth_subject = 'email:${barredEmail}'
  where id in (select user_id from decisions where action = 'account blocked');
  update users set email = '${alias}', auth_subject = 'email:${alias}'
  where id = '${admirerId}';
  ${closedChat('Ada', '0')}
  ${closedChat('Ben', '1 day')}`);

test('a block of 1.0.0 takes the aliases too; lifting it brings back them and the chat that it closed', async () => {
  const [ada, ben] = [
    await resume(server, refreshTokens.ada),
    await resume(server, refreshTokens.ben),
  ];
  const blocked = await server.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', barredEmail)
    .executeTakeFirstOrThrow();
  const hasChat = async (member) =>
    (await ok(member.get('/matches'))).items.some(({ profile }) => profile.userId === blocked.id);
  assert.equal(await hasChat(ada), false);
  await refused(ben.get(`/profiles/${admirerId}`), 404, 'not_found');

  await ok((await reviewing(server)).act('unblock', blocked));
  assert.deepEqual([await hasChat(ada), await hasChat(ben)], [true, false]);
  await ok(ben.get(`/profiles/${admirerId}`));
});
