// Run by scripts/save-release.mjs: fills a server with one of everything, and saves what it holds.
import { execFileSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { postgresProgram } from '../../../scripts/services/postgres.mjs';
import { SHORT_CLIP, reviewing } from '../reviews.js';
import { ok } from '../server.js';
import { migrationChecksums, startReleaseServer, withoutSignatures } from './index.js';

const folder = process.env.RELEASE_FOLDER;
const server = await startReleaseServer();

/** Plain statements, which both databases can load. The cities are not a release's own data. */
function dumpDatabase() {
  const options = ['--inserts', '--no-owner', '--exclude-table=cities|city_names'];
  return execFileSync(postgresProgram('pg_dump'), [...options, server.databaseUrl], {
    encoding: 'utf8',
  }).replace(/^(--( (Name|Data for|Dumped|PostgreSQL).*)?|\\.*|)\n/gm, '');
}

test('save the server', async () => {
  const { apple, play, gift } = server;
  const review = await reviewing(server);
  const { moderator } = review;
  const person = (displayName, details) => server.member({ displayName, ...details });
  const ada = await person('Ada', { causeIds: ['animals', 'oceans'] });
  const ben = await person('Ben', { gender: 'man', bio: 'مرحبا 🌊', lat: 48.895 });
  const [cy, dee, eli, fay] = await Promise.all(['Cy', 'Dee', 'Eli', 'Fay'].map((n) => person(n)));

  const { transaction } = await server.buy(apple, ada);
  await server.deliver(play.refund(await server.buy(play, ada)));
  await server.buy(play, cy);
  const accepted = await ok(gift(ada, ben, { note: 'For the otters' }));
  const { match } = await ok(ben.post(`/gifts/${accepted.id}/accept`));
  await review.say(ada, match, 'Hello');
  await review.say(ben, match, "It's a date 🌹");
  await ok(dee.post(`/gifts/${(await ok(gift(ada, dee))).id}/decline`));
  const waiting = await ok(gift(cy, ada));
  await ok(dee.post('/swipes', { targetId: ben.id, action: 'like' }));
  await ok(ada.put('/me/device', { token: 'device', platform: 'ios' }));
  await ok(ada.patch('/me/notifications', { matches: false }));

  await review.verify(ben);
  await review.approvedVideo(ben);
  await review.askToVerify(cy);
  await ok(dee.upload('/me/video', SHORT_CLIP));
  await review.report(ben, ada, { text: 'Too keen' });
  await ok(ada.post('/blocks', { targetId: eli.id }));
  await ok(fay.delete('/me'));
  await ok(review.blockAccount(fay));
  await server.runJobs();

  const asked = {
    ada: [
      ...['/me', '/me/notifications', '/me/charities', '/discover', '/credits', '/charities'],
      ...['/gifts?box=sent', '/gifts?box=received', '/blocks', '/matches'],
      `/matches/${match.id}/messages`,
    ],
    moderator: ['verifications', 'videos', 'reports'].map((queue) => `/moderation/${queue}`),
  };
  const people = { ada, ben, moderator };
  const answers = [];
  for (const [who, paths] of Object.entries(asked)) {
    for (const path of paths) {
      answers.push({ who, path, body: withoutSignatures(await ok(people[who].get(path))) });
    }
  }

  const facts = {
    migrations: migrationChecksums(),
    refreshTokens: Object.fromEntries(
      Object.entries(people).map(([who, { refreshToken }]) => [who, refreshToken]),
    ),
    matchId: match.id,
    waitingGiftId: waiting.id,
    admirerId: dee.id,
    barredEmail: fay.email,
    adaEmail: ada.email,
    transactionId: transaction.transactionId,
    answers,
  };
  writeFileSync(join(folder, 'server.json'), `${JSON.stringify(facts, null, 1)}\n`);
  writeFileSync(join(folder, 'database.sql'), dumpDatabase());
  cpSync(server.mediaDir, join(folder, 'media'), { recursive: true });
});
