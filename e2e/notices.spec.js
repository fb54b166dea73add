import { expect, expectAccessible, ok, signIn, test } from './fixtures.js';

const advance = ({ api }, advanceSeconds) => ok(api.post('/demo/clock', { advanceSeconds }));
const mailTo = async ({ api }, { email }) => (await ok(api.get(`/demo/mail?email=${email}`))).items;
const like = (member, { id }) => ok(member.post('/swipes', { targetId: id, action: 'like' }));
const isSeen = async (member) => (await ok(member.get('/notices'))).items[0].seenAt !== null;

test('a like that is returned after the app closes is mailed once, and seen on opening', async ({
  demo,
  member,
  open,
}) => {
  const [ada, bo] = [await member({ displayName: 'Ada' }), await member({ displayName: 'Bo' })];
  const before = await open(ada);
  const liked = before.waitForResponse('**/api/swipes');
  await before.getByRole('button', { name: /^Like/ }).click();
  await liked;
  await before.close();
  await like(bo, ada);
  await advance(demo, 3600);
  await advance(demo, 3600);
  const mails = await mailTo(demo, ada);
  expect(mails).toHaveLength(1);

  const page = await before.context().newPage();
  await page.goto('/');
  await expect(page.getByText('You matched with Bo.')).toBeVisible();
  await page.getByLabel('Matches, 1 new').click();
  await expect(page.getByRole('heading', { name: 'Your turn (1)' })).toBeVisible();
  await page.getByRole('button', { name: 'Notices' }).click();
  await expect(page.getByRole('button', { name: /You matched with Bo/ })).toBeVisible();
  await expectAccessible(page);

  const links = mails[0].text.match(/http\S+/g);
  const elsewhere = await open(null, { path: links[0] });
  await signIn(elsewhere, ada.email);
  await expect(elsewhere.getByText('You liked each other', { exact: true })).toBeVisible();
  await elsewhere.goto(links.at(-1));
  await expectAccessible(elsewhere);
  await elsewhere.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(elsewhere.getByText('You are unsubscribed')).toBeVisible();
  expect((await ok(ada.get('/me/notifications'))).mail).toBe(false);
});

test('a tab that nobody is using does not swallow a notice', async ({ demo, member, open }) => {
  const [ada, bo] = [await member(), await member()];
  // A context's clock cannot be given back.
  const page = await open(ada, { singleUse: true });
  await page.clock.install();
  await page.goto('/matches');
  await expect(page.getByText('No matches yet')).toBeVisible();
  await page.clock.fastForward('02:30');

  await like(ada, bo);
  await like(bo, ada);
  await expect(page.getByRole('button', { name: 'Notices, 1 new' })).toBeVisible();
  await advance(demo, 3600);
  expect(await mailTo(demo, ada)).toHaveLength(1);

  await page.mouse.move(100, 100);
  await expect.poll(() => isSeen(ada)).toBe(true);
});
