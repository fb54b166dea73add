import { clip } from '../server/testing/videos.js';
import { expect, expectAccessible, ok, test } from './fixtures.js';
import { emptyQueues } from './queues.js';

test.beforeEach(emptyQueues);

const DESKTOP = { viewport: { width: 1280, height: 800 } };

const heading = (page, name) => page.getByRole('heading', { name: new RegExp(`^${name}, \\d+`) });
const meOf = (member) => ok(member.get('/me'));

async function withVideos(member, names) {
  const video = await clip({ seconds: 20 });
  const members = [];
  for (const displayName of names) {
    members.push(await member({ displayName }));
    await ok(members.at(-1).upload('/me/video', video));
  }
  return members;
}

test('keys alone work through every queue, and a held key decides one item', async ({
  member,
  open,
}) => {
  const [ada, ben, cy] = await withVideos(member, ['Ada', 'Ben', 'Cy']);
  const dee = await member({ displayName: 'Dee', bio: 'Send me money' });
  await ok(ada.post('/reports', { targetId: dee.id, reason: 'spam', text: 'Asks for money' }));
  await ok(dee.post('/me/verification/pose'));
  await ok(dee.upload('/me/verification', await clip()));
  const page = await open(await member({ moderator: true, profile: null }), DESKTOP);
  const { keyboard } = page;

  await expect(heading(page, 'Dee')).toBeVisible();
  await expectAccessible(page);
  await keyboard.press('r');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await keyboard.press('2');
  await expect(page.getByText('No verifications waiting')).toBeVisible();

  await keyboard.press('t');
  await expect(heading(page, 'Ada')).toBeVisible();
  const [shown, next] = await page.locator('video').all();
  await expect(shown).toHaveJSProperty('paused', false);
  await expect.poll(() => next.evaluate(({ readyState }) => readyState)).toBeGreaterThan(0);
  await expect(next).toHaveJSProperty('paused', true);
  await keyboard.press('p');
  await expect(shown).toHaveJSProperty('paused', true);

  for (let repeat = 0; repeat < 5; repeat++) await keyboard.down('a');
  await keyboard.up('a');
  await expect(heading(page, 'Ben')).toBeVisible();
  await keyboard.press('s');
  await expect(heading(page, 'Cy')).toBeVisible();
  await keyboard.press('r');
  await keyboard.press('w');
  await keyboard.press('Enter');
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await keyboard.type('A bare wall for 20 seconds');
  await keyboard.press('Enter');
  await expect(heading(page, 'Ben')).toBeVisible();

  await page.getByRole('button', { name: 'Approve' }).focus();
  await keyboard.press('Enter');
  await expect(page.getByText('No videos waiting')).toBeVisible();

  await keyboard.press('t');
  await expect(page.getByText('Asks for money')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Remove bio' })).toBeChecked();
  await keyboard.press('n');
  await expect(page.getByRole('button', { name: 'Uphold and remove 2' })).toBeVisible();
  await expectAccessible(page);
  await keyboard.press('u');
  await expect(page.getByText('No reports waiting')).toBeVisible();

  await expect(async () => {
    expect((await meOf(ada)).video.status).toBe('approved');
    expect((await meOf(ben)).video.status).toBe('approved');
    expect((await meOf(cy)).video.rejectReason).toBe('A bare wall for 20 seconds');
    expect(await meOf(dee)).toMatchObject({
      profile: { displayName: 'Member', bio: '' },
      verification: { status: 'rejected', reason: 'The face isn’t clearly visible.' },
    });
  }).toPass();
});

test('blocking an account signs out its open app at once', async ({ member, open }) => {
  const [ada] = await withVideos(member, ['Ada']);
  const phone = await open(ada);
  await expect(phone.getByRole('tab', { name: /Discover/ })).toBeVisible();

  const page = await open(await member({ moderator: true, profile: null }));
  await page.getByRole('button', { name: 'Go to Videos' }).click();
  await expect(heading(page, 'Ada')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Block account' }).click();
  await page.getByRole('button', { name: 'Fake profile' }).click();

  await expect(phone.getByText(/blocked by a moderator/)).toBeVisible();
  await expect(page.getByText('No videos waiting')).toBeVisible();
});
