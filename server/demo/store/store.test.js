import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createClient, ok, refused } from '../../testing/client.js';
import { startDemo } from '../startDemo.js';

const data = await mkdtemp(join(tmpdir(), 'gift-dating-store-'));
const start = () => startDemo({ port: 0, host: '127.0.0.1', data, empty: true }, {});
let demo = await start();
after(() => demo.close().then(() => rm(data, { recursive: true })));

const client = (token) => createClient(`http://127.0.0.1:${demo.port}`, token);

async function signIn(email) {
  await ok(client().post('/auth/email', { email }));
  const { code } = await ok(client().get(`/demo/inbox?email=${email}`));
  return client((await ok(client().post('/auth/email/verify', { email, code }))).accessToken);
}

for (const platform of [undefined, 'android']) {
  const name = platform ?? 'ios';

  test(`an ${name} sandbox receipt grants once, to its buyer, and can be refunded`, async () => {
    const [ada, eve] = [await signIn(`ada@${name}.example`), await signIn(`eve@${name}.example`)];
    const claim = await ok(ada.post('/demo/receipts', { productId: 'credits_100', platform }));
    assert.equal(claim.platform, name);
    const altered = { ...claim, receipt: claim.receipt.replace(/.(.{9})$/, '$1') };
    await refused(ada.post('/purchases', altered), 422, 'invalid_receipt');
    await refused(client().post('/demo/refunds', altered), 422, 'invalid_receipt');
    await refused(eve.post('/purchases', claim), 409, 'wrong_account');
    assert.deepEqual(await ok(ada.post('/purchases', claim)), { balance: 100 });
    assert.deepEqual(await ok(ada.post('/purchases', claim)), { balance: 100 });

    await ok(client().post('/demo/refunds', claim));
    await ok(client().post('/demo/refunds', claim));
    const { items } = await ok(ada.get('/credits'));
    assert.deepEqual(
      items.map(({ delta }) => delta),
      [-100, 100],
    );
  });
}

test('receipts outlast a restart and a moved clock, and have no cap', async () => {
  const ada = await signIn('ada@restart.example');
  const sell = (buyer, platform) =>
    ok(buyer.post('/demo/receipts', { productId: 'credits_300', platform }));
  const claims = [await sell(ada, 'ios'), await sell(ada, 'android')];
  await ok(ada.post('/demo/clock', { advanceSeconds: 10 * 365 * 86400 }));
  await demo.close();
  demo = await start();

  const back = client(ada.accessToken);
  claims.push(await sell(back, 'ios'), await sell(back, 'android'));
  for (const claim of claims) await ok(back.post('/purchases', claim));
  assert.equal((await ok(back.get('/credits'))).balance, 1200);
});
