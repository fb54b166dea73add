import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../../testing/server.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { editCharity } from './charities.js';
import { monthlyStatement } from './statement.js';

// Months are UTC, wherever the operator is.
process.env.TZ = 'Pacific/Auckland';

const server = await startServerWithStores();
const { apple, clock, db } = server;

const linesOf = async (month) =>
  (await monthlyStatement(db, month)).charities.map(({ name, gifts, credits }) =>
    [name, gifts, credits].join(' '),
  );

test('a gift counts once, in the UTC month in which it was accepted or declined', async () => {
  const otters = await server.charity({ name: 'Otters' });
  await server.charity({ name: 'Quiet' });
  const ada = await server.member({ credits: 200 });
  clock.set('2030-12-30T00:00:00Z');
  const send = async (giftTypeId) => {
    const recipient = await server.member();
    const { id } = await ok(server.gift(ada, recipient, { giftTypeId, charityId: otters.id }));
    return (answer) => ok(recipient.post(`/gifts/${id}/${answer}`));
  };
  const [kitten, rose, cocktail] = [
    await send('kitten'),
    await send('rose'),
    await send('cocktail'),
  ];
  await send('diamond');

  clock.set('2030-12-31T23:59:59.999Z');
  await kitten('accept');
  await rose('decline');
  clock.set('2031-01-01T00:00:00.000Z');
  await cocktail('accept');
  await kitten('accept');
  assert.deepEqual(await linesOf('2030-12'), ['Otters 2 15', 'Quiet 0 0']);

  clock.set('2031-01-20T00:00:00Z');
  await server.runJobs();
  await editCharity(server.context, otters.id, { active: false });
  assert.deepEqual(await linesOf('2030-12'), ['Otters 2 15', 'Quiet 0 0']);
  assert.deepEqual(await linesOf('2031-01'), ['Otters 1 20', 'Quiet 0 0']);
  assert.deepEqual(await linesOf('2031-02'), ['Quiet 0 0']);
  const { gifts, credits } = await monthlyStatement(db, '2030-12');
  assert.deepEqual([gifts, credits], [2, 15]);
});

test('sandbox credits and uncovered refunds show in their month, which never changes', async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  clock.set('2031-03-10T00:00:00Z');
  await server.buy(server.play, ben, { sandbox: true, productId: 'credits_100' });
  const sale = await server.buy(apple, ada);
  await ok(ben.post(`/gifts/${(await ok(server.gift(ada, ben))).id}/accept`));
  clock.set('2031-04-10T00:00:00Z');
  await server.deliver(apple.refund(sale));
  clock.set('2031-05-10T00:00:00Z');
  await server.deliver(apple.reverse(sale));

  const figures = [];
  for (const month of ['2031-03', '2031-04', '2031-05']) {
    const { credits, sandboxCredits, uncoveredRefunds } = await monthlyStatement(db, month);
    figures.push([credits, sandboxCredits, uncoveredRefunds]);
  }
  assert.deepEqual(figures, [
    [10, 100, 0],
    [0, 0, 10],
    [0, 0, -10],
  ]);
});
