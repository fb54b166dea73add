// Google is a stand-in on both sides: a route answers the popup, and the server is given our key.
import { randomUUID } from 'node:crypto';
import { SignJWT, exportJWK, generateKeyPair } from 'jose';
import { expect, expectAccessible, test } from './fixtures.js';
import { button } from './steps/signUp.js';

const { publicKey, privateKey } = await generateKeyPair('RS256');

test.use({
  demoEnv: {
    NODE_OPTIONS: `--import=${new URL('providerKeys.mjs', import.meta.url)}`,
    PROVIDER_KEYS: JSON.stringify([await exportJWK(publicKey)]),
    GOOGLE_WEB_CLIENT_ID: 'web-client',
  },
});

const tokenFor = ({ nonce, client_id }) =>
  new SignJWT({ nonce, aud: client_id, sub: randomUUID(), iss: 'https://accounts.google.com' })
    .setProtectedHeader({ alg: 'RS256' })
    .setExpirationTime('10m')
    .sign(privateKey);

/** Presses the button, and sends the popup back with what `answer` makes of its request. */
async function continueWithGoogle(page, answer) {
  await page.context().route('https://accounts.google.com/**', async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const fragment = new URLSearchParams({ state: asked.state, ...(await answer(asked)) });
    const body = `<script>location.replace('${asked.redirect_uri}#${fragment}')</script>`;
    await route.fulfill({ contentType: 'text/html', body });
  });
  const opening = page.waitForEvent('popup');
  await button(page, 'Continue with Google').click();
  const popup = await opening;
  await expect.poll(() => popup.isClosed()).toBe(true);
}

test('Google’s popup signs a new member in, and closes itself', async ({ open }) => {
  const page = await open();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await expectAccessible(page);
  await continueWithGoogle(page, async (asked) => ({ id_token: await tokenFor(asked) }));

  await expect(page.getByLabel('First name')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('First name')).toBeVisible();
});

test('backing out of the popup says nothing, and a failure says what to do', async ({ open }) => {
  const page = await open();
  await continueWithGoogle(page, () => ({ error: 'access_denied' }));
  await expect(button(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await continueWithGoogle(page, () => ({ error: 'server_error' }));
  await expect(page.getByRole('alert')).toContainText('Try again, or continue with e-mail');
});
