import { clip } from '../server/testing/videos.js';
import { expect, expectAccessible, ok, signIn, test } from './fixtures.js';
import { emptyQueues } from './queues.js';
import { doubleStrike, doubleTap } from './steps/taps.js';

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
  await page.getByRole('button', { name: 'Take back what I skipped' }).press('Enter');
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

test('a video waits for a key where the browser would refuse to play it', async ({
  member,
  open,
}) => {
  await withVideos(member, ['Ada']);
  const page = await open(await member({ moderator: true, profile: null }), DESKTOP);
  // Playwright's own calls count as clicks, so the page is told that it has had none.
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'userActivation', { value: { hasBeenActive: false } }),
  );
  await page.reload();
  await page.getByRole('tab', { name: /^Videos/ }).click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  await expect(video).toHaveJSProperty('paused', true);
  await page.keyboard.press('p');
  await expect(video).toHaveJSProperty('paused', false);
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

test('two taps or keys decide one item, and a tap on a reason does not reach the next', async ({
  member,
  open,
}) => {
  const members = await withVideos(member, ['Ada', 'Ben', 'Cy', 'Dee']);
  const page = await open(await member({ moderator: true, profile: null }));
  await page.getByRole('tab', { name: 'Videos 4' }).click();

  await expect(heading(page, 'Ada')).toBeVisible();
  await doubleTap(page.getByRole('button', { name: 'Approve' }), 400);
  await expect(heading(page, 'Ben')).toBeVisible();
  await doubleStrike(page, 'a', 250);
  await expect(heading(page, 'Cy')).toBeVisible();
  await doubleTap(page.getByRole('button', { name: 'Reject' }), 120);
  await page.getByRole('textbox', { name: 'Another reason' }).fill('Blank');
  await doubleTap(page.getByRole('dialog').getByRole('button', { name: 'Reject' }), 400);

  await expect(page.getByRole('tab', { name: 'Videos 1' })).toBeVisible();
  await expect(heading(page, 'Dee')).toBeVisible();
  const statuses = await Promise.all(members.map(async (each) => (await meOf(each)).video.status));
  expect(statuses).toEqual(['approved', 'approved', 'rejected', 'in_review']);
});

test('three moderators clear 90 items, none shown to two, and a closed tab’s items return', async ({
  demo,
  member,
  open,
}) => {
  test.slow();
  // A refused birth date is the cheapest item to make.
  for (let count = 0; count < 90; count += 1) {
    const child = await member({ profile: null });
    await child.post('/me/age-check', { birthDate: `${new Date().getFullYear() - 15}-01-01` });
  }
  const dealt = new Map();
  async function openDesk() {
    const page = await open(await member({ moderator: true, profile: null }), DESKTOP);
    const ids = new Set();
    dealt.set(page, ids);
    page.on('response', async (response) => {
      if (!response.url().endsWith('/flags/claim')) return;
      const { items = [] } = await response.json().catch(() => ({}));
      for (const { id } of items) ids.add(id);
    });
    await page.getByRole('tab', { name: /^Flags/ }).click();
    await expect(page.getByRole('button', { name: 'Keep it all' })).toBeVisible();
    return page;
  }
  async function clear(page) {
    const [keep, done] = [
      page.getByRole('button', { name: 'Keep it all' }),
      page.getByText(/Nothing here for you|No flags waiting/),
    ];
    for (;;) {
      await expect(keep.or(done)).toBeVisible();
      if (await done.isVisible()) return;
      await page.keyboard.press('d');
    }
  }

  const closed = await openDesk();
  await expect.poll(() => dealt.get(closed).size).toBe(5);
  await closed.close();
  const team = [await openDesk(), await openDesk(), await openDesk()];
  await Promise.all(team.map(clear));
  const all = () => [...dealt.values()].flatMap((ids) => [...ids]);
  expect([all().length, new Set(all()).size]).toEqual([90, 90]);

  const [last] = team;
  for (const page of team.slice(1)) await page.close();
  await expect(last.getByRole('tab', { name: 'Flags 5' })).toBeVisible({ timeout: 20_000 });
  await ok(demo.api.post('/demo/clock', { advanceSeconds: 5 * 60 }));
  await expect(last.getByRole('button', { name: 'Keep it all' })).toBeVisible({ timeout: 20_000 });
  await clear(last);
  await expect(last.getByText('No flags waiting')).toBeVisible();
  expect([...dealt.get(closed)].every((id) => dealt.get(last).has(id))).toBe(true);
});

test('a member is warned, blocked, appeals and is restored with their chat', async ({
  member,
  open,
}) => {
  const [rex, ada] = [
    await member({ displayName: 'Rexford' }),
    await member({ displayName: 'Ada' }),
  ];
  await ok(ada.post('/swipes', { targetId: rex.id, action: 'like' }));
  const { match } = await ok(rex.post('/swipes', { targetId: ada.id, action: 'like' }));
  await (
    await ada.connect()
  ).emitWithAck('message:send', {
    matchId: match.id,
    clientId: 'first',
    body: 'Coffee on Sunday?',
  });
  const phone = await open(rex);
  const desk = await open(await member({ moderator: true, profile: null }), DESKTOP);
  const button = (page, name) => page.getByRole('button', { name, exact: true });

  await desk.getByRole('tab', { name: 'Members' }).click();
  await desk.getByLabel('Name, e-mail address or id').fill(rex.email);
  await desk.keyboard.press('Enter');
  await desk.getByRole('button', { name: /^Rexford/ }).click();
  await button(desk, 'Warn').click();
  await button(desk, 'Abuse or harassment').click();
  await expect(phone.getByRole('heading', { name: 'A warning from our moderators' })).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'I understand').click();
  await expect(phone.getByRole('tab', { name: /Matches/ })).toBeVisible();

  await expectAccessible(desk);
  await desk.keyboard.press('b');
  await desk.keyboard.press('2');
  await expect(phone.getByText(/Sign in to see why/)).toBeVisible();
  await signIn(phone, rex.email);
  await expect(phone.getByText('Fake profile')).toBeVisible();
  await phone.getByLabel('Why is the decision wrong?').fill('Those photos are of me.');
  await expectAccessible(phone);
  await button(phone, 'Send appeal').click();
  await button(phone, 'Done').click();

  const second = await open(await member({ moderator: true, profile: null }), DESKTOP);
  await second.getByRole('tab', { name: 'Appeals 1' }).click();
  await expect(second.getByText('Those photos are of me.')).toBeVisible();
  await expectAccessible(second);
  await button(second, 'Lift the block').click();
  await expect(second.getByText('No appeals waiting')).toBeVisible();

  const again = await open(rex, { path: `/matches/${match.id}` });
  await expect(again.getByText('Coffee on Sunday?').last()).toBeVisible();
});
