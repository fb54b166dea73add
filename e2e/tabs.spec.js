import { expect, test } from './fixtures.js';

const HOLD_MS = 500;

test('two tabs that need a token at once take turns with one refresh cookie', async ({
  member,
  open,
}) => {
  const first = await open(await member());
  const context = first.context();
  const tabs = [first, await context.newPage()];
  const discover = (tab) => tab.getByRole('tab', { name: /Discover/ });
  await expect(discover(first)).toBeVisible();

  const refreshes = [];
  await context.route('**/api/auth/refresh', async (route) => {
    const { cookie } = await route.request().allHeaders();
    // Held, so that a tab that did not wait its turn would send the same cookie.
    await new Promise((resolve) => setTimeout(resolve, HOLD_MS));
    const response = await route.fetch();
    refreshes.push({ cookie, status: response.status() });
    await route.fulfill({ response });
  });

  // A page holds its access token in memory only, so each load needs a new one.
  for (let round = 0; round < 2; round++) {
    await Promise.all(
      tabs.map((tab) =>
        Promise.all([
          tab.waitForResponse((response) => response.url().endsWith('/api/me') && response.ok()),
          tab.goto('/'),
        ]),
      ),
    );
  }

  expect(refreshes.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(new Set(refreshes.map(({ cookie }) => cookie)).size).toBe(4);
  for (const tab of tabs) await expect(discover(tab)).toBeVisible();
});

test('signing out in one tab signs the other out too', async ({ member, open }) => {
  const first = await open(await member({ displayName: 'Ada' }), { path: '/settings' });
  const second = await first.context().newPage();
  await second.goto('/me');
  await expect(second.getByRole('heading', { name: /^Ada/ })).toBeVisible();

  await first.getByRole('button', { name: /^Sign out/ }).click();
  await first.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(second.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => second.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ada');
});
