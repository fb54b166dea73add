import { expect, expectAccessible, ok, portrait, signIn, test } from './fixtures.js';
import { pressKey } from './steps/keyboard.js';

const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function matched(member) {
  const [ada, dee] = [await member({ displayName: 'Ada' }), await member({ displayName: 'Dee' })];
  await ok(ada.post('/swipes', { targetId: dee.id, action: 'like' }));
  const { match } = await ok(dee.post('/swipes', { targetId: ada.id, action: 'like' }));
  return { ada, dee, match };
}

async function reportsAbout(member, { id }) {
  const moderator = await member({ moderator: true, profile: null });
  const { items } = await ok(moderator.get('/moderation/reports'));
  return items.filter(({ userId }) => userId === id);
}

test('a report from a chat carries its messages, and blocking too removes the chat', async ({
  member,
  open,
}) => {
  const { ada, dee, match } = await matched(member);
  const message = { matchId: match.id, clientId: crypto.randomUUID(), body: 'Lend me 500' };
  await (await dee.connect()).emitWithAck('message:send', message);
  const page = await open(ada, { path: `/matches/${match.id}` });
  await button(page, 'Chat options').click();
  await expectAccessible(page);
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: /Spam or scam/ }).click();
  await page.getByLabel('What happened? (optional)').fill('Asked for money <b>twice</b>');
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await button(page, 'Block Dee too').click();
  await expectAccessible(page);
  await button(page, 'Block').click();

  await page.getByRole('tab', { name: /Matches/ }).click();
  await expect(page.getByText('Send a gift to get a conversation going.')).toBeVisible();
  await expect(page.getByText('Lend me 500')).toHaveCount(0);
  expect(await reportsAbout(member, dee)).toMatchObject([
    {
      reason: 'spam',
      text: 'Asked for money <b>twice</b>',
      evidence: { messages: [{ fromTarget: true, body: 'Lend me 500' }] },
    },
  ]);
});

test('blocking from a profile takes the person out of Discover, and can be undone', async ({
  member,
  open,
}) => {
  const [ada, dee] = [await member(), await member({ displayName: 'Dee' })];
  const page = await open(ada, { path: `/people/${dee.id}` });
  await button(page, 'Report or block').click();
  await button(page, 'Block').click();
  await button(page.getByRole('dialog', { name: 'Block Dee?' }), 'Block').click();
  await expect(page.getByText(/No one new nearby/)).toBeVisible();
  expect((await dee.get(`/profiles/${ada.id}`)).status).toBe(404);

  await page.goto('/settings/blocked');
  await expect(button(page, 'Unblock Dee')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Dee').click();
  await button(page, 'Unblock').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await ok(dee.get(`/profiles/${ada.id}`));
});

test('someone who unmatched me is reported by keyboard alone', async ({ member, open }) => {
  const { ada, dee, match } = await matched(member);
  await ok(dee.delete(`/matches/${match.id}`));
  const page = await open(ada, { path: '/settings/past-connections' });
  await expect(button(page, 'Report Dee')).toBeVisible();
  await expectAccessible(page);

  await pressKey(button(page, 'Report Dee'), 'Enter');
  await pressKey(page.getByRole('radio', { name: /Abuse/ }), 'Space');
  await pressKey(button(page, 'Send report'), 'Enter');

  await expect(page.getByText('Thank you for telling us')).toBeVisible();
  expect(await reportsAbout(member, dee)).toMatchObject([{ reason: 'abuse' }]);
});

test('a member who edits their profile after a report is seen as they were, and stays out once blocked', async ({
  member,
  open,
}) => {
  const [ada, dee] = [
    await member(),
    await member({ displayName: 'Dee', bio: 'Only losers pass on me' }),
  ];
  const page = await open(ada, { path: `/people/${dee.id}` });
  await button(page, 'Report or block').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: /A child is at risk/ }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Thank you for telling us')).toBeVisible();
  const { path } = await ok(dee.upload('/me/photos', await portrait()));
  await ok(dee.patch('/me/profile', { displayName: 'Saint', bio: 'Kind', photoPaths: [path] }));

  const desk = await open(await member({ moderator: true, profile: null }));
  await desk.getByRole('tab', { name: /^Reports/ }).click();
  await expect(desk.getByRole('heading', { name: /^Saint/ })).toBeVisible();
  await expect(desk.getByText('Only losers pass on me')).toBeVisible();
  const asFiled = desk.locator(`img[src*="${dee.profile.photoPaths[0]}"]`);
  await expect.poll(() => asFiled.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
  await button(desk, 'Block account').click();
  await button(desk, 'Danger to a child').click();
  await expect.poll(async () => (await dee.get('/me')).status).toBe(403);

  const back = await open();
  await signIn(back, dee.email.replace('@', '+again@'));
  await expect(back.getByText('Your account is blocked')).toBeVisible();
});
