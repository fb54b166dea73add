import { expect, expectAccessible, ok, signIn, test } from './fixtures.js';
import { pressKey } from './steps/keyboard.js';
import { button, signUp } from './steps/signUp.js';

async function match(one, other) {
  await ok(one.post('/swipes', { targetId: other.id, action: 'like' }));
  return (await ok(other.post('/swipes', { targetId: one.id, action: 'like' }))).match;
}

/** Each address, and a heading or button that only its finished screen shows. */
const SCREENS = {
  '/discover': 'Like Bo',
  '/gifts': 'No gifts waiting',
  '/matches': /^Cy, /,
  '/me': 'Edit profile',
  '/people/STRANGER': 'Report or block',
  '/people/FRIEND': 'Open chat',
  '/people/STRANGER/gift': 'For Bo',
  '/people/STRANGER/report': 'Send report',
  '/matches/MATCH': 'Chat options',
  '/matches/MATCH/new': 'Say hello',
  '/matches/MATCH/date': 'Propose this date',
  '/store': 'Add credits',
  '/causes': 'All charities',
  '/me/edit': 'Save changes',
  '/me/video': 'Record a video',
  '/me/verification': 'Get verified',
  '/settings': 'Contact support',
  '/settings/blocked': 'You haven’t blocked anyone',
  '/settings/past-connections': /^(No past connections|Report Cy)$/,
  '/moderation': 'No verifications waiting',
  '/moderation/members/STRANGER': 'Suspend',
};

const landmark = (page, name) =>
  button(page, name)
    .or(page.getByRole('heading', { name, exact: true }))
    .or(page.getByRole('link', { name, exact: true }));

test('every screen opens from its address, is accessible, and survives a reload', async ({
  member,
  open,
}) => {
  test.slow();
  const ada = await member({ moderator: true });
  const [bo, cy] = [await member({ displayName: 'Bo' }), await member({ displayName: 'Cy' })];
  const ids = { STRANGER: bo.id, FRIEND: cy.id, MATCH: (await match(ada, cy)).id };
  const page = await open(ada);

  for (const [address, name] of Object.entries(SCREENS)) {
    await test.step(address, async () => {
      const path = address.replace(/[A-Z]+/, (key) => ids[key]);
      await page.goto(path);
      await expect(landmark(page, name)).toBeVisible();
      await expectAccessible(page);
      await page.reload();
      await expect(landmark(page, name)).toBeVisible();
      await expect(page).toHaveURL(path);
    });
  }
});

test('a link survives sign-in, and a reload on the way', async ({ member, open }) => {
  const [ada, bo] = [await member(), await member({ displayName: 'Bo' })];
  const path = `/matches/${(await match(ada, bo)).id}`;
  const page = await open(undefined, { path });
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await signIn(page, ada.email);
  await expect(button(page, 'Chat options')).toBeVisible();
  await expect(page).toHaveURL(path);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: /Matches/ })).toBeVisible();
});

test('a link survives onboarding', async ({ open, town }) => {
  const page = await open(undefined, { path: '/causes' });
  await signUp(page, { place: town, landsOn: '/causes' });
  await expect(landmark(page, 'All charities')).toBeVisible();
});

test('the browser’s back and forward retrace tabs and screens', async ({ member, open }) => {
  const page = await open(await member());
  await page.getByRole('tab', { name: 'My Profile' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Blocked people').click();
  await expect(page).toHaveURL('/settings/blocked');

  for (const path of ['/settings', '/me', '/discover']) {
    await page.goBack();
    await expect(page).toHaveURL(path);
  }
  await expect(button(page, 'Filters')).toBeVisible();
  await page.goForward();
  await expect(button(page, 'Edit profile')).toBeVisible();
});

test('the browser’s back asks before it drops an edit', async ({ member, open }) => {
  const page = await open(await member(), { path: '/me' });
  await button(page, 'Edit profile').click();
  await page.getByLabel('Bio').fill('Half a thought');
  await page.goBack();
  await button(page, 'Keep editing').click();

  await expect(page.getByLabel('Bio')).toHaveValue('Half a thought');
  await expect(page).toHaveURL('/me/edit');
});

test('going back returns the keyboard’s focus to where it was', async ({ member, open }) => {
  const page = await open(await member(), { path: '/me' });
  await pressKey(button(page, /^Causes/));
  await pressKey(button(page, 'Back'));

  await expect(button(page, /^Causes/)).toBeFocused();
});

test('Tab follows the order on screen after a row has moved', async ({ member, open }) => {
  const ada = await member();
  await match(ada, await member({ displayName: 'Bo' }));
  const page = await open(ada, { path: '/matches' });
  await expect(button(page, /^Bo, /)).toBeVisible();
  await match(ada, await member({ displayName: 'Cy' }));

  await button(page, /^Cy, /).focus();
  await page.keyboard.press('Tab');
  await expect(button(page, /^Bo, /)).toBeFocused();
});
