import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { chromium, expect } from '@playwright/test';
import { findChromium } from '../../scripts/setup/programs.mjs';
import { createClient, ok } from '../../server/testing/client.js';
import { SHORT_CLIP } from '../../server/testing/reviews.js';
import { PROFILE } from '../../server/testing/server.js';
import { signIn } from '../fixtures.js';
import { spaceOutInput } from '../steps/taps.js';

// Decoding it needs a worker file and a WebAssembly module, which a package could leave out.
const HEIC = await readFile(new URL('../../server/testing/sideways.heic', import.meta.url));

async function signUp(url, displayName) {
  const [client, email] = [createClient(url), `${displayName}@example.com`.toLowerCase()];
  await ok(client.post('/auth/email', { email }));
  const { code } = await ok(client.get(`/demo/inbox?email=${email}`));
  const { accessToken, user } = await ok(client.post('/auth/email/verify', { email, code }));
  Object.assign(client, { accessToken, email, id: user.id });
  const { path } = await ok(client.upload('/me/photos', HEIC));
  await ok(client.put('/me/profile', { ...PROFILE, displayName, photoPaths: [path] }));
  return client;
}

/** Ada buys credits and sends a rose over HTTP. Ben accepts it, and answers her from a browser. */
export async function mainJourney(url) {
  const [ada, ben] = [await signUp(url, 'Ada'), await signUp(url, 'Ben')];
  await ok(ada.upload('/me/video', SHORT_CLIP));
  const { items: cards } = await ok(ada.get('/discover?limit=100'));
  const sample = cards.find(({ userId }) => userId !== ben.id);
  assert.ok(cards.some(({ userId }) => userId === ben.id));
  assert.equal((await fetch(url + sample.photos[0].url)).status, 200);

  const receipt = await ok(ada.post('/demo/receipts', { productId: 'credits_30' }));
  assert.equal((await ok(ada.post('/purchases', receipt))).balance, 30);
  const [{ id: charityId }] = (await ok(ada.get('/charities'))).items;
  const order = { recipientId: ben.id, giftTypeId: 'rose', charityId, clientId: 'first' };
  const gift = await ok(ada.post('/gifts', order));
  const socket = await ada.connect();
  const { match } = await ok(ben.post(`/gifts/${gift.id}/accept`));
  assert.equal((await socket.next('match:new')).id, match.id);
  await socket.emitWithAck('message:send', { matchId: match.id, clientId: 'hi', body: 'Hi Ben' });

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await spaceOutInput(page);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    const script = page.waitForResponse(/\/assets\/index.*\.js$/);
    await page.goto(url);
    const headers = (await script).headers();
    assert.deepEqual([headers['content-encoding'], headers.vary], ['br', 'accept-encoding']);

    await signIn(page, ben.email);
    await page.getByRole('tab', { name: /Matches/ }).click();
    await page.getByRole('button', { name: /^Ada,/ }).click();
    await page.getByLabel('Message', { exact: true }).fill('Hi Ada');
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    assert.equal((await socket.next('message:new')).body, 'Hi Ada');
    await expect(page.getByText('Hi Ben').last()).toBeVisible();
    assert.deepEqual(errors, []);
  } finally {
    socket.close();
    await browser.close();
  }
}
