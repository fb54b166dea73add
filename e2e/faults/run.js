// Members chat, gift and buy through two servers while those are killed and their services fail.
// Nothing acknowledged may be lost or doubled. The defaults are the short run.
import { setTimeout as sleep } from 'node:timers/promises';
import { Command, InvalidArgumentError } from 'commander';
import { ok } from '../../server/testing/client.js';
import { startDeployment } from '../serve/deployment.js';
import { chat, trade, visit } from './activity.js';
import { createDevice } from './device.js';
import { causeFaults } from './faults.js';
import { seedRandom } from './random.js';
import { checkOutcome } from './verdict.js';

function readCount(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(text);
}
const options = new Command()
  .option('--kills <count>', 'rounds of a killed server and a failed service', readCount, 4)
  .option('--messages <count>', 'go on until this many are acknowledged', readCount, 3000)
  .option('--chats <count>', 'pairs of members', readCount, 10)
  .option('--minutes <count>', 'fail if it takes longer', readCount, 10)
  .option('--seed <number>', 'picks the servers to kill, and every pause', readCount, 1)
  .parse()
  .opts();
seedRandom(options.seed);

const UNLIMITED = Object.fromEntries(
  [
    'MESSAGES_PER_MINUTE',
    'MEMBER_REQUESTS_PER_MINUTE',
    'ADDRESS_REQUESTS_PER_MINUTE',
    'ADDRESS_CODES_PER_HOUR',
    'UPLOADS_PER_HOUR',
    'DISCOVER_CARDS_PER_DAY',
    'LIKES_PER_DAY',
  ].map((name) => [name, '1000000']),
);

const startedAt = Date.now();
const counts = {};
const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
const acknowledged = { messages: [], gifts: [], purchases: [], photos: [], videos: [], mails: [] };

async function runFaults(deployment) {
  const start = () => deployment.startServer({ standIns: true, env: UNLIMITED });
  const servers = await Promise.all([start(), start()]);
  const urls = servers.map(({ url }) => url);
  await deployment.addCharity();

  const chats = [];
  while (chats.length < options.chats) {
    const [first, second] = await Promise.all(servers.map(deployment.signUp));
    await ok(first.post('/swipes', { targetId: second.id, action: 'like' }));
    const { match } = await ok(second.post('/swipes', { targetId: first.id, action: 'like' }));
    const pair = [first, second].map((member) => createDevice(member, urls, count));
    chats.push({ matchId: match.id, pair });
  }
  const [visitor] = chats[0].pair;
  const [charity] = (await visitor.untilAnswered((client) => client.get('/charities'))).items;

  let areFaultsOver = false;
  const run = {
    acknowledged,
    charityId: charity.id,
    chats,
    count,
    deployment,
    servers,
    progress: () => Math.min(1, ((counts.kills ?? 0) + 1) / options.kills),
    isOver: () => areFaultsOver && acknowledged.messages.length >= options.messages,
  };
  const activity = chats.flatMap(({ matchId, pair }, index) => {
    // Gifts go one way only, so that no two members gift each other.
    const recipients = chats.slice(index + 1).flatMap((later) => later.pair);
    pair.forEach((device) => device.stayConnected(matchId));
    return pair.flatMap((device) => [chat(run, device, matchId), trade(run, device, recipients)]);
  });
  const faults = causeFaults(run, options.kills).then(() => (areFaultsOver = true));
  await Promise.all([faults, visit(run, visitor), ...activity]);
  await checkOutcome(run);
  chats.forEach(({ pair }) => pair.forEach((device) => device.close()));
}

const deployment = await startDeployment();
const failure = await Promise.race([
  runFaults(deployment).catch((error) => error),
  sleep(options.minutes * 60_000, new Error(`Not done after ${options.minutes} minutes`)),
  new Promise((resolve) => process.on('unhandledRejection', resolve)),
  new Promise((resolve) => process.on('SIGINT', () => resolve(new Error('Interrupted')))),
]);
for (const [name, items] of Object.entries(acknowledged))
  counts[`${name} acknowledged`] = items.length;
console.table({
  seed: options.seed,
  ...counts,
  seconds: Math.round((Date.now() - startedAt) / 1000),
});
console.log(failure ?? 'Nothing was lost or doubled, every history agrees, and the audit passes.');
await deployment.remove();
process.exit(failure ? 1 : 0);
