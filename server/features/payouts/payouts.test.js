import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { addMonths, monthOf } from '../../../src/common/rules/index.js';
import { DAY } from '../../platform/clock.js';
import { ok, refused } from '../../testing/server.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { PDF, pay } from '../../testing/stores/payouts.js';
import { setPledge } from '../pledges/pledges.js';
import { prepareReceipt } from './receipts.js';
import { voidPayout } from './record.js';

const server = await startServerWithStores();
const { member, clock, stranger, context } = server;

const euros = (amount) => ({ amount, currency: 'EUR' });
const pledge = (perCredit) => setPledge(context.scope(), perCredit);
const page = async (path) => (await fetch(server.url + path)).text();
const totalsOf = async ({ id }) =>
  (await ok(stranger.get('/impact'))).charities.filter((row) => row.id === id);

/** Moves to the 2nd of the next month, and gives the month that has just ended. */
function closeMonth() {
  const month = monthOf(clock.now());
  clock.set(`${addMonths(month, 1)}-02T12:00:00Z`);
  return month;
}

async function answeredRose(charity, { from, action = 'accept' } = {}) {
  const [ada, ben] = [from ?? (await member({ credits: 10 })), await member()];
  const gift = await ok(server.gift(ada, ben, { charityId: charity.id }));
  await ok(ben.post(`/gifts/${gift.id}/${action}`));
  return { ada, ben, gift };
}

beforeEach(() => pledge(euros(5)));

test('a gift keeps the pledge that it was sent under, or has none', async () => {
  const ada = await member({ credits: 30 });
  const first = await ok(server.gift(ada, await member()));
  await pledge({ amount: 8, currency: 'JPY' });
  const second = await ok(server.gift(ada, await member()));
  await pledge(null);
  assert.deepEqual(await ok(ada.get('/pledge')), { perCredit: null, testCredits: 0 });
  await ok(server.gift(ada, await member()));
  assert.deepEqual([first.pledge, second.pledge], [euros(50), { amount: 80, currency: 'JPY' }]);
  assert.deepEqual(
    (await ok(ada.get('/gifts?box=sent'))).items.map((gift) => gift.pledge),
    [null, second.pledge, first.pledge],
  );
});

test('test credits pledge nothing, are spent first, and come back as such', async () => {
  const ada = await member();
  await server.buy(server.apple, ada);
  await server.buy(server.apple, ada, { sandbox: true });
  const send = async (giftTypeId) => ok(server.gift(ada, await member(), { giftTypeId }));
  assert.equal((await send('cocktail')).pledge, null);
  assert.deepEqual((await send('cocktail')).pledge, euros(50));
  assert.equal((await ok(ada.get('/pledge'))).testCredits, 0);
  clock.advance(7 * DAY);
  await server.runJobs();
  assert.equal((await ok(ada.get('/pledge'))).testCredits, 30);
});

test('only answered gifts of finished months are owed, and then become overdue', async () => {
  const charity = await server.charity();
  clock.set('2031-01-10T00:00:00Z');
  await answeredRose(charity);
  await answeredRose(charity, { action: 'decline' });
  await ok(server.gift(await member({ credits: 10 }), await member(), { charityId: charity.id }));
  clock.set('2031-01-31T23:59:59Z');
  assert.deepEqual(await totalsOf(charity), []);

  const owed = {
    id: charity.id,
    name: charity.name,
    currency: 'EUR',
    owed: 100,
    paid: 0,
    extra: 0,
  };
  clock.set('2031-04-01T23:59:59Z');
  assert.deepEqual(await totalsOf(charity), [{ ...owed, overdue: 0, dueOn: '2031-04-01' }]);
  clock.advance(1000);
  assert.deepEqual(await totalsOf(charity), [{ ...owed, overdue: 100, dueOn: '2031-04-01' }]);
  assert.match(await page('/impact'), /€1 overdue since 1 April 2031/);
});

test('a payout covers the months carried over, and wrong ones are refused clearly', async () => {
  const charity = await server.charity({ name: 'Otters' });
  clock.set('2032-01-10T00:00:00Z');
  await answeredRose(charity);
  closeMonth();
  await answeredRose(charity);
  await assert.rejects(pay(server, charity, '2032-02', 100), /February 2032 is not over yet/);
  closeMonth();
  for (const [month, amount, details, message] of [
    ['2032-02', 99, {}, /€0.99 is less than the €1 owed to Otters for January and February 2032/],
    ['2031-12', 100, {}, /Otters is owed nothing up to December 2031/],
    ['2032-02', 100, { currency: 'USD' }, /is owed €1, and no USD/],
    ['2032-02', 100, { paidOn: '2032-02-29' }, /before the end of February/],
    ['2032-02', 100, { paidOn: '2032-03-04' }, /in the future/],
  ]) {
    await assert.rejects(pay(server, charity, month, amount, details), message);
  }

  const tries = await Promise.allSettled([1, 2].map(() => pay(server, charity, '2032-02', 120)));
  assert.deepEqual(tries.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  await assert.rejects(pay(server, charity, '2032-01', 50), /already paid to Otters on 2 March/);
  const { totals, months, payouts } = await ok(stranger.get(`/impact/${charity.id}`));
  assert.deepEqual([totals[0].owed, totals[0].paid, totals[0].extra], [0, 100, 20]);
  assert.deepEqual(
    months.map(({ status }) => status),
    ['paid', 'paid'],
  );
  assert.deepEqual([payouts[0].amount, payouts[0].months], [120, ['2032-01', '2032-02']]);
});

test('currencies are owed and paid apart', async () => {
  const charity = await server.charity();
  const ada = await member({ credits: 20 });
  await answeredRose(charity, { from: ada });
  await pledge({ amount: 13, currency: 'KWD' });
  await answeredRose(charity, { from: ada });
  await pay(server, charity, closeMonth(), 130, { currency: 'KWD' });
  assert.deepEqual(
    (await totalsOf(charity)).map(({ currency, owed, paid }) => [currency, owed, paid]),
    [
      ['EUR', 50, 0],
      ['KWD', 0, 130],
    ],
  );
  const [{ raised }] = (await ok(ada.get('/me/charities'))).items;
  assert.deepEqual(raised, [euros(50), { amount: 130, currency: 'KWD' }]);
  assert.match(await page(`/impact/${charity.id}`), /KWD\s0\.130/);
});

test('both people follow a gift to its receipt, told once, until the payout is voided', async () => {
  const charity = await server.charity();
  const ada = await member({ credits: 20 });
  await answeredRose(charity, { from: ada });
  const { ben, gift } = await answeredRose(charity, { from: ada });
  const month = closeMonth();
  const { id, paidOn } = await pay(server, charity, month, 100);
  const told = async (who) =>
    (await ok(who.get('/notices'))).items.filter(({ kind }) => kind === 'payout');
  const receiptUrl = `/api/receipts/${id}`;

  for (const [who, giftCount] of [
    [ada, 2],
    [ben, 1],
  ]) {
    const seen = await ok(who.get(`/gifts/${gift.id}`));
    assert.deepEqual([seen.paidOn, seen.payout], [paidOn, { id, ...euros(100), receiptUrl }]);
    assert.deepEqual(
      (await told(who)).map((notice) => [notice.payoutId, notice.giftCount, notice.path]),
      [[id, giftCount, `/gifts/${gift.id}`]],
    );
    assert.equal((await ok(who.get(`/charities/${charity.id}/gifts`))).items.length, giftCount);
  }
  const [inHisName] = (await ok(ben.get('/me/charities?box=received'))).items;
  assert.deepEqual([inHisName.credits, inHisName.raised], [10, [euros(50)]]);
  const published = JSON.stringify(await ok(stranger.get('/impact'))) + (await page('/impact'));
  for (const secret of [ada.id, ben.id, gift.id, 'Ada']) assert.ok(!published.includes(secret));

  const cancel = () => context.transact((tx) => voidPayout(tx, id, 'Wrong receipt'));
  await cancel();
  await assert.rejects(cancel(), /already void/);
  await refused(stranger.get(`/receipts/${id}`), 404, 'not_found');
  assert.deepEqual([(await ok(ben.get(`/gifts/${gift.id}`))).paidOn, await told(ben)], [null, []]);
  assert.deepEqual((await ok(stranger.get(`/impact/${charity.id}`))).payouts, []);
  await pay(server, charity, month, 100);
  await server.assertBooksAgree();
});

test('a gift that its sender gave up by blocking tells its recipient nothing', async () => {
  const [ada, ben, charity] = [
    await member({ credits: 10 }),
    await member(),
    await server.charity(),
  ];
  const { id } = await ok(server.gift(ada, ben, { charityId: charity.id, note: 'Hello' }));
  await ok(ada.post('/blocks', { targetId: ben.id }));
  await pay(server, charity, closeMonth(), 50);
  const { status, paidOn, note, profile } = await ok(ben.get(`/gifts/${id}`));
  assert.deepEqual([status, paidOn, note, profile], ['expired', null, null, null]);
  for (const path of ['/notices', '/me/charities?box=received', `/charities/${charity.id}/gifts`]) {
    assert.deepEqual((await ok(ben.get(path))).items, []);
  }
  assert.ok((await ok(ada.get(`/gifts/${id}`))).paidOn);
});

test('a receipt cannot run script, and a picture loses its metadata', async () => {
  const photo = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'white' } })
    .withExif({ IFD0: { Artist: 'The treasurer' } })
    .png()
    .toBuffer();
  async function served(file) {
    const charity = await server.charity();
    await answeredRose(charity);
    const receipt = await prepareReceipt(file);
    const { id } = await pay(server, charity, closeMonth(), 50, { receipt });
    const answer = await fetch(`${server.url}/api/receipts/${id}`);
    assert.match(answer.headers.get('content-security-policy'), /default-src 'none'.*sandbox$/);
    assert.equal(answer.headers.get('x-content-type-options'), 'nosniff');
    return [answer.headers.get('content-disposition'), Buffer.from(await answer.arrayBuffer())];
  }
  const [asPdf, pdf] = await served(PDF);
  assert.deepEqual([asPdf.split(';')[0], pdf], ['attachment', PDF]);
  const [asPicture, picture] = await served(photo);
  const { width, exif } = await sharp(picture).metadata();
  assert.deepEqual([asPicture.split(';')[0], width, exif], ['inline', 60, undefined]);

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script/></svg>';
  for (const file of [svg, '<html></html>', '%PDF-1.4 cut short', '']) {
    await assert.rejects(prepareReceipt(Buffer.from(file)), /must be a whole PDF/);
  }
});

test('the public pages need no script, have a preview, and keep text as text', async () => {
  const markup = '<script>alert("hi")</script> & Co';
  const charity = await server.charity({ name: markup, description: markup });
  await answeredRose(charity);
  await pay(server, charity, closeMonth(), 50, { note: markup, reference: markup });
  for (const path of ['/impact', `/impact/${charity.id}`]) {
    const html = await page(path);
    assert.doesNotMatch(html, /<script/);
    assert.match(html, /&#60;script&#62;alert/);
    assert.match(html, /property="og:description"\s+content="[^"]*paid/);
    const image = await fetch(/property="og:image"\s+content="([^"]+)"/.exec(html)[1]);
    assert.equal((await sharp(await image.arrayBuffer()).metadata()).width, 1200);
  }
  assert.equal((await fetch(`${server.url}/impact/nobody`)).status, 404);
});
