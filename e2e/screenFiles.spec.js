// A browser fetches most screens after the first one.
import { expect, expectAccessible, test } from './fixtures.js';
import { button } from './steps/signUp.js';

test('the screens are fetched ahead in a few files, and then open with no spinner', async ({
  member,
  open,
}) => {
  const scripts = [];
  const prepare = (page) =>
    page.on('requestfinished', (request) => {
      if (request.resourceType() === 'script') scripts.push(request.url());
    });
  const page = await open(await member(), { prepare });
  await expect.poll(() => scripts.join()).toContain('memberScreens');
  await page.evaluate(
    (url) => import(url).then(() => {}),
    scripts.find((url) => /memberScreens/.test(url)),
  );
  expect(scripts.length).toBeLessThan(20);

  const shownAtOnce = await page.getByRole('tab', { name: /Profile/ }).evaluate(async (tab) => {
    tab.click();
    await new Promise(requestAnimationFrame);
    return document.body.innerText;
  });
  expect(shownAtOnce).toContain('Edit profile');
});

const cutOffScreens = (page) => page.route('**/memberScreens*', (route) => route.abort());

test('a screen whose file did not arrive says so, and Try again opens it', async ({
  member,
  open,
}) => {
  const page = await open(await member(), { prepare: cutOffScreens });
  await page.getByRole('tab', { name: /Matches/ }).click();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('offline, a screen without its file opens when the connection returns', async ({
  member,
  open,
}) => {
  const page = await open(await member(), { prepare: cutOffScreens });
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: /Matches/ }).click();
  await expect(page.getByText('We can’t reach the server').last()).toBeVisible();

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByText('No matches yet')).toBeVisible();
});
