import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { sandboxAppStore } from '../demo/store/apple.js';
import { createChain, rootOf } from '../demo/store/chain.js';
import { sandboxPlay } from '../demo/store/google.js';
import { serve } from '../main.js';
import { readSettings } from '../platform/config.js';
import { createLog } from '../platform/log.js';
import { ok, refused, startServer } from '../testing/server.js';
import { startServerWithStores } from '../testing/stores/index.js';
import { STORE_SETTINGS, storeAdapters } from './stores.js';

const folder = mkdtempSync(join(tmpdir(), 'gift-dating-stores-'));
after(() => rmSync(folder, { recursive: true }));

function file(name, contents) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}

const read = (env) => readSettings(STORE_SETTINGS, env);
const demoChain = await createChain();
const demoShops = { ios: sandboxAppStore(demoChain), android: sandboxPlay('secret') };
const unconfigured = await startServer({
  adapters: { stores: await storeAdapters(read({})) },
  log: createLog('silent'),
});
const configured = await startServerWithStores({ env: { SANDBOX_CREDITS_PER_ACCOUNT: '0' } });

test('a store that is half set up names everything that it lacks', () => {
  assert.throws(
    () => read({ APP_STORE_BUNDLE_ID: 'example.app', APP_STORE_APP_ID: 'id123' }),
    ({ message }) =>
      ['ROOT_CERT_FILE', 'ISSUER_ID', 'KEY_ID', 'KEY_FILE'].every((name) =>
        message.includes(`APP_STORE_${name} is required`),
      ) &&
      message.includes('numeric Apple ID') &&
      !message.includes('PLAY'),
  );
  assert.throws(
    () => read({ PLAY_SERVICE_ACCOUNT_FILE: file('empty.json', '{}') }),
    ({ message }) =>
      ['PACKAGE_NAME is', 'PUSH_AUDIENCE is', 'PUSH_EMAIL is', 'SERVICE_ACCOUNT_FILE must'].every(
        (problem) => message.includes(`PLAY_${problem}`),
      ),
  );
});

test('one store can be set up without the other', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const private_key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const account = { project_id: 'example', client_email: 'play@project.example', private_key };
  const { ios, android } = await storeAdapters(
    read({
      PLAY_PACKAGE_NAME: 'example.app',
      PLAY_SERVICE_ACCOUNT_FILE: file('account.json', JSON.stringify(account)),
      PLAY_PUSH_AUDIENCE: 'https://api.example/google',
      PLAY_PUSH_EMAIL: 'push@project.example',
    }),
  );
  assert.equal(ios, undefined);
  await assert.rejects(android.readNotification({ body: {} }), { status: 401 });
});

test("production will not start with the demo's root certificate in Apple's place", async () => {
  await assert.rejects(
    serve({ APP_STORE_ROOT_CERT_FILE: file('root.cer', rootOf(demoChain)) }),
    /APP_STORE_ROOT_CERT_FILE must be .*Apple Root CA - G3/,
  );
});

for (const [platform, shop] of Object.entries(demoShops)) {
  const path = `/store-notifications/${platform === 'ios' ? 'apple' : 'google'}`;

  async function expectRefusals(server, ofReceipt, ofNotification) {
    const ada = await server.signIn();
    const receipt = await shop.sell('credits_30', ada.id);
    const { body, ...headers } = await shop.refund(receipt);
    await refused(ada.post('/purchases', { platform, receipt }), ...ofReceipt);
    await refused(server.stranger.post(path, body, headers), ...ofNotification);
    assert.equal((await ok(ada.get('/credits'))).balance, 0);
  }

  test(`${platform}: a store that is not set up refuses, and never grants`, () =>
    expectRefusals(unconfigured, [503, 'not_configured'], [503, 'not_configured']));

  test(`${platform}: a store that is set up does not trust the demo's`, () =>
    expectRefusals(configured, [422, 'invalid_receipt'], [401, 'unauthorized']));
}

test('a cap of 0 turns sandbox purchases off', async () => {
  const ada = await configured.signIn();
  const sale = await configured.apple.sell(ada.id, { sandbox: true });
  await refused(configured.redeem(ada, sale), 429, 'sandbox_limit');
});
