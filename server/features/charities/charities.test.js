import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../platform/clock.js';
import { SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { editCharity } from './charities.js';

const server = await startServer();

const sharesOf = (page) =>
  page.items.map(({ charity, credits, giftCount }) => [charity.name, credits, giftCount]);

async function send(sender, { id: charityId }, giftTypeId, answer) {
  const recipient = await server.member();
  const { id } = await ok(server.gift(sender, recipient, { charityId, giftTypeId }));
  if (answer) await ok(recipient.post(`/gifts/${id}/${answer}`));
  return () => ok(recipient.post(`/gifts/${id}/accept`));
}

test('a new server has no charities', async () => {
  assert.deepEqual((await ok((await server.signIn()).get('/charities'))).items, []);
});

test('sent, accepted and declined gifts count, in the tally and as mine; expired ones do not', async () => {
  const [ada, ben] = [await server.member({ credits: 100 }), await server.member({ credits: 5 })];
  const [otters, books] = [
    await server.charity({ name: 'Otters' }),
    await server.charity({ name: 'Books' }),
  ];
  await send(ada, otters, 'kitten', 'accept');
  await send(ada, otters, 'rose', 'decline');
  await send(ada, books, 'diamond');
  await send(ben, otters, 'puppy');
  const tally = async ({ id }) => (await ok(ada.get(`/charities/${id}`))).tally;
  assert.deepEqual([await tally(otters), await tally(books)], [20, 50]);

  const first = await ok(ada.get('/me/charities?limit=1'));
  const second = await ok(ada.get(`/me/charities?limit=1&cursor=${first.nextCursor}`));
  assert.deepEqual([first, second].map(sharesOf), [[['Books', 50, 1]], [['Otters', 15, 2]]]);
  assert.equal(second.nextCursor, null);
  assert.equal((await fetch(server.url + first.items[0].charity.logoUrl)).status, 200);

  server.clock.advance(7 * DAY);
  assert.deepEqual(sharesOf(await ok(ada.get('/me/charities'))), [['Otters', 15, 2]]);
  await server.runJobs();
  assert.deepEqual([await tally(otters), await tally(books)], [15, 0]);
  assert.deepEqual((await ok(ben.get('/me/charities'))).items, []);
});

test('a deactivated charity takes no new gifts and keeps its history', async () => {
  const ada = await server.member({ credits: 30 });
  const closed = await server.charity({ name: 'Closed' });
  const accept = await send(ada, closed, 'rose');
  await editCharity(server.context, closed.id, { active: false });

  await refused(
    server.gift(ada, await server.member(), { charityId: closed.id }),
    404,
    'not_found',
  );
  await accept();
  assert.ok(!(await ok(ada.get('/charities'))).items.some(({ id }) => id === closed.id));
  const { active, tally } = await ok(ada.get(`/charities/${closed.id}`));
  assert.deepEqual([active, tally], [false, 10]);
  assert.deepEqual(sharesOf(await ok(ada.get('/me/charities'))), [['Closed', 10, 1]]);
});

test('a new logo replaces the old, and a bad one changes nothing', async () => {
  const ada = await server.signIn();
  const { id, name } = await server.charity();
  const read = () => ok(ada.get(`/charities/${id}`));
  const statusOf = async ({ logoUrl }) => (await fetch(server.url + logoUrl)).status;
  const before = await read();
  await assert.rejects(editCharity(server.context, id, { name: 'New', logo: Buffer.from('text') }));
  assert.deepEqual([(await read()).name, await statusOf(before)], [name, 200]);
  await editCharity(server.context, id, { logo: SMALL_PHOTO });
  assert.deepEqual([await statusOf(before), await statusOf(await read())], [404, 200]);
});
