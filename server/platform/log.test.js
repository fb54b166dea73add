import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ok, refused, startServer } from '../testing/server.js';
import { createLog } from './log.js';

const lines = [];
const log = createLog('debug', { write: (line) => lines.push(line) });
const server = await startServer({ log });

test('the log holds no token, code, address, message or position, also when things fail', async () => {
  const place = { lat: 41.23456, lng: 17.65432 };
  const [ada, bo] = [await server.member(place), await server.member(place)];
  const { id: matchId, profile } = await server.match(ada, bo);
  const socket = await ada.connect();
  const say = (clientId) =>
    socket.emitWithAck('message:send', { matchId, clientId, body: 'meet at the lighthouse' });
  await say('stored');
  await fetch(server.url + profile.photos[0].url).then((response) => response.arrayBuffer());
  await ok(ada.get('/cities?q=Ouagadougou'));
  await refused(ada.get('/nowhere/Ouagadougou'), 404, 'not_found');
  const tokens = await ok(ada.post('/auth/refresh', { refreshToken: ada.refreshToken }));

  // The database's errors quote the row or the value that it refused.
  await sql`alter table messages add check (client_id <> 'refused')`.execute(server.db);
  assert.equal((await say('refused')).error.code, 'internal');
  await sql`select ${'lighthouse'}::uuid`.execute(server.db).catch((err) => log.error({ err }));

  const entries = lines.map((line) => JSON.parse(line));
  assert.deepEqual(
    entries.flatMap(({ err }) => err?.code ?? []),
    ['23514', '22P02'],
  );
  assert.ok(entries.some(({ req, status }) => req?.route === '/api/cities' && status === 200));
  const said = JSON.stringify(entries.map(({ pid: _pid, hostname: _hostname, ...rest }) => rest));
  const secrets = [
    ...[ada, tokens].flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]),
    ...[ada.email, server.inbox.latestCode(ada.email), '41.23', '17.65'],
    ...['lighthouse', 'Ouagadougou', 'signature'],
  ];
  assert.deepEqual(
    secrets.filter((secret) => said.replace(/"time":".*?"/g, '').includes(secret)),
    [],
  );
});
