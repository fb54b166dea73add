// An installed app outlives its server: these tests answer it as a later server might.
import { CAUSE_IDS, GIFT_TYPE_IDS } from '../src/common/rules/index.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { button } from './steps/signUp.js';

test.use({ demoOptions: ['--data', ':memory:'] });

/** Every value that the API's document lists for any field of a reply. */
function listedValues(document) {
  const values = new Set();
  JSON.stringify(document.paths, (key, value) => {
    if (key === 'enum') value.forEach((listed) => values.add(listed));
    return key === 'requestBody' || key === 'parameters' ? undefined : value;
  });
  // Without its role, a moderator would be shown no queue to check.
  values.delete('moderator');
  return [...values].filter((value) => typeof value === 'string');
}

/** Renames these values in every reply, and gives the replies by path as they were. */
async function answerWithUnknown(page, values) {
  const replies = new Map();
  await page.route(/\/api\/(?!auth|media)/, async (route) => {
    const response = await route.fetch();
    const text = await response.text();
    if (!text || !response.ok()) return route.fulfill({ response });
    replies.set(new URL(response.url()).pathname, JSON.parse(text));
    const json = JSON.parse(text, (_key, value) =>
      values.includes(value) ? `newer_${value}` : value,
    );
    return route.fulfill({ response, json });
  });
  return replies;
}

async function expectShown(page, path, tabs = []) {
  await page.goto(path);
  await expect(page.getByRole('button').first(), path).toBeVisible();
  for (const tab of [undefined, ...tabs]) {
    if (tab) await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('progressbar'), path).toHaveCount(0);
    const words = await page.locator('#root').innerText();
    expect.soft(words, `${path} ${tab ?? ''}`).not.toMatch(/The fault is ours|undefined|NaN/);
  }
}

async function signInAs(page, role) {
  await button(page, role).click();
  await expect(button(page, role)).toBeHidden();
}

for (const [what, pick] of [
  ['causes and gift types', () => [...CAUSE_IDS, ...GIFT_TYPE_IDS]],
  ['statuses, kinds and choices', listedValues],
]) {
  test(`no list or card fails on unknown ${what}`, async ({ demo, open }) => {
    const values = pick((await demo.api.get('/openapi.json')).body);
    const page = await open();
    const replies = await answerWithUnknown(page, values);
    await signInAs(page, 'Sample member');

    await expectShown(page, '/discover');
    await expect.poll(() => replies.has('/api/discover')).toBe(true);
    await expectShown(page, '/gifts', [/^Sent/]);
    await expectShown(page, '/matches');
    await expect.poll(() => replies.has('/api/matches')).toBe(true);
    const [{ userId }] = replies.get('/api/discover').items;
    const paidGift = replies.get('/api/gifts').items.find(({ paidOn }) => paidOn);
    const chats = replies.get('/api/matches').items.map(({ id }) => `/matches/${id}`);
    for (const path of [
      ...chats,
      `${chats[0]}/new`,
      `${chats[0]}/date`,
      `/people/${userId}`,
      `/people/${userId}/gift`,
      '/causes',
      `/causes/${paidGift.charityId}`,
      `/gifts/${paidGift.id}`,
      '/store',
      '/me',
      '/me/edit',
      '/me/preview',
      '/me/video',
      '/me/verification',
      '/settings',
      '/settings/past-connections',
      '/notices',
    ]) {
      await expectShown(page, path);
    }

    const desk = await open();
    await answerWithUnknown(desk, values);
    await signInAs(desk, 'Moderator');
    await expectShown(desk, '/moderation', [
      /^Videos/,
      /^Reports/,
      /^Flags/,
      /^Appeals/,
      /^Overview/,
    ]);
    await expectShown(desk, `/moderation/members/${userId}`);
    await Promise.all([page, desk].map((each) => each.unrouteAll({ behavior: 'ignoreErrors' })));
  });
}

test('an unknown error is told in the server’s words, and an unknown event is skipped', async ({
  open,
}) => {
  const page = await open();
  await signInAs(page, 'Sample member');
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((packet) => {
      socket.send(packet);
      if (packet.startsWith('40')) socket.send('42["newer:event",{}]');
    });
  });
  await page.route('**/api/credits*', (route) =>
    route.fulfill({ status: 409, json: { code: 'newer_code', message: 'Not on a Sunday.' } }),
  );
  await page.goto('/store');
  await expect(page.getByText('Not on a Sunday.')).toBeVisible();
});

test('a page that is older than the server allows offers to reload', async ({ open }) => {
  const page = await open();
  await page.route('**/api/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, minimumAppVersion: '99.0.0' } });
  });
  await page.reload();
  await expect(page.getByText('Time to update')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Reload the page').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
