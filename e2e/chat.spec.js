import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, ok, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const sendBox = (page) => page.getByRole('textbox', { name: 'Message' });
const offlineNotice = (page) => page.getByRole('status').getByText('You’re offline');
const bubble = (page, text) => page.getByRole('article').getByText(text, { exact: true });

async function write(page, text) {
  await sendBox(page).fill(text);
  await sendBox(page).press('Enter');
}

async function scrollBackTo(page, target) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

async function matchUp(one, other) {
  await ok(one.post('/swipes', { targetId: other.id, action: 'like' }));
  const { match } = await ok(other.post('/swipes', { targetId: one.id, action: 'like' }));
  const path = `/matches/${match.id}`;
  return {
    path,
    stored: async () =>
      (await ok(one.get(`${path}/messages`))).items.map(({ body }) => body).reverse(),
    async say(speaker, bodies) {
      const socket = await speaker.connect();
      for (const body of bodies) {
        await socket.emitWithAck('message:send', {
          matchId: match.id,
          clientId: randomUUID(),
          body,
        });
      }
    },
  };
}

const numbered = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => `No. ${first + index}`);

test('a match, its messages, their reading and its end all reach open screens', async ({
  member,
  open,
}) => {
  const [ada, bo] = [await member({ displayName: 'Ada' }), await member({ displayName: 'Bo' })];
  const bos = await open(bo, { path: '/matches' });
  await expect(bos.getByText('Send a gift to get a conversation going.')).toBeVisible();
  await expectAccessible(bos);

  const chat = await matchUp(bo, ada);
  await expect(bos.getByText('You liked each other. Say hello.')).toBeVisible();
  const adas = await open(ada, { path: chat.path });
  const openers = adas.getByRole('group', { name: 'Not sure how to start?' }).getByRole('button');
  await expect(openers).toHaveCount(3);
  await expectAccessible(adas);
  await openers.first().click();
  await expect(sendBox(adas)).toHaveValue(/Animal welfare/);

  await sendBox(adas).fill('Two');
  await adas.keyboard.press('Shift+Enter');
  await adas.keyboard.type('lines');
  await adas.keyboard.press('Enter');
  await expect(adas.getByText(/· Sent$/)).toBeVisible();
  expect(await chat.stored()).toEqual(['Two\nlines']);
  const row = bos.getByRole('button', { name: /^Ada, 1 unread, Two lines/ });
  await expect(row).toBeVisible();
  await expectAccessible(bos);

  await row.click();
  await expect(adas.getByText(/· Read$/)).toBeVisible();
  await write(bos, 'One line');
  await expect(bubble(adas, 'One line')).toBeVisible();
  await expectAccessible(adas);

  await button(adas, 'Chat options').click();
  await expectAccessible(adas);
  await button(adas, 'Unmatch').click();
  await adas
    .getByRole('dialog', { name: 'Unmatch Bo?' })
    .getByRole('button', { name: 'Unmatch' })
    .click();
  await expect(adas.getByText('No matches yet')).toBeVisible();
  await expect(bos.getByText('This chat has ended')).toBeVisible();
  await expectAccessible(bos);
});

test('a message written offline shows "sending", and is then delivered exactly once', async ({
  member,
  open,
}) => {
  const [ada, bo] = [await member(), await member()];
  const chat = await matchUp(ada, bo);
  const [adas, bos] = [await open(ada, chat), await open(bo, chat)];
  await expect(sendBox(adas)).toBeVisible();

  await adas.context().setOffline(true);
  await expect(offlineNotice(adas)).toBeVisible();
  await write(adas, 'From the plane');
  await expect(adas.getByText('sending', { exact: true })).toBeVisible();
  await write(bos, 'Safe flight');
  await expect.poll(chat.stored).toEqual(['Safe flight']);

  await adas.context().setOffline(false);
  await expect(bubble(adas, 'Safe flight')).toBeVisible();
  await expect(adas.getByText(/· Read$/)).toBeVisible();
  await expect(bubble(bos, 'From the plane')).toHaveCount(1);
  expect(await chat.stored()).toEqual(['Safe flight', 'From the plane']);
});

test('one tab does not erase what another has not sent', async ({ member, open }) => {
  const [ada, bo] = [await member(), await member()];
  const chat = await matchUp(ada, bo);
  const first = await open(ada, chat);
  await expect(sendBox(first)).toBeVisible();
  const context = first.context();
  const second = await context.newPage();
  await second.goto(chat.path);
  await expect(sendBox(second)).toBeVisible();

  await context.setOffline(true);
  for (const [index, tab] of [first, second].entries()) {
    await expect(offlineNotice(tab)).toBeVisible();
    await write(tab, `From tab ${index + 1}`);
    await tab.waitForFunction(
      (text) => JSON.stringify(localStorage).includes(text),
      `body\\":\\"From tab ${index + 1}`,
    );
    await tab.close();
  }
  await context.setOffline(false);
  await (await context.newPage()).goto('/matches');

  await expect.poll(chat.stored).toEqual(['From tab 1', 'From tab 2']);
});

test('a long chat opens at its end, keeps its place, and pages back to its beginning', async ({
  member,
  open,
}) => {
  const [ada, bo] = [await member(), await member()];
  const chat = await matchUp(ada, bo);
  await chat.say(bo, numbered(1, 130));
  const page = await open(ada, chat);
  const unread = async () => (await ok(ada.get(chat.path))).unreadCount;
  await expect(bubble(page, 'No. 130')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/cursor=81/, (route) => released.then(() => route.continue()));
  await scrollBackTo(page, button(page, 'Load earlier messages'));
  const earlierPage = page.waitForResponse(/cursor=81/);
  release();
  await earlierPage;
  await expect(bubble(page, 'No. 78')).toBeAttached();
  await expect(bubble(page, 'No. 83')).toBeInViewport();

  await scrollBackTo(page, page.getByText('You liked each other'));
  await chat.say(bo, ['Still there?']);
  await expect(bubble(page, 'No. 1')).toBeInViewport();
  expect(await unread()).toBe(1);

  await button(page, 'Go to the latest message').click();
  await expect(bubble(page, 'Still there?')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await page.context().setOffline(true);
  await expect(offlineNotice(page)).toBeVisible();
  await chat.say(bo, numbered(131, 200));
  await page.context().setOffline(false);
  await expect(bubble(page, 'No. 200')).toBeInViewport();
});

test('the list follows a burst of messages', async ({ member, open }) => {
  const [ada, bo] = [await member(), await member()];
  const chat = await matchUp(ada, bo);
  const page = await open(ada, chat);
  await chat.say(bo, ['Ready?']);
  await expect(bubble(page, 'Ready?')).toBeVisible();

  await Promise.all([chat.say(bo, numbered(1, 15)), chat.say(bo, numbered(16, 30))]);
  const last = (await chat.stored()).at(-1);
  await expect(bubble(page, last)).toBeInViewport();
  await expect(button(page, 'Go to the latest message')).toBeHidden();
  await expect.poll(async () => (await ok(ada.get(chat.path))).unreadCount).toBe(0);
});

test('a message is reported by keyboard', async ({ member, open }) => {
  const [ada, bo] = [await member(), await member()];
  const chat = await matchUp(ada, bo);
  await chat.say(bo, ['Where do you live?', 'Answer me']);
  const page = await open(ada, { path: chat.path });
  await expect(bubble(page, 'Answer me')).toBeVisible();
  await page.getByRole('article').filter({ hasText: 'Where do you live?' }).focus();
  for (const key of ['Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('checkbox', { name: /Where do you live/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Answer me/ })).not.toBeChecked();
});

test('a chat that a lifted block brings back returns to open screens', async ({ member, open }) => {
  const [ada, bo] = [await member(), await member({ displayName: 'Bo' })];
  const moderator = await member({ moderator: true, profile: null });
  const rule = (step) =>
    ok(moderator.post(`/moderation/users/${bo.id}/${step}`, { reason: 'Spam' }));
  const chat = await matchUp(ada, bo);
  await chat.say(bo, ['Hello']);
  const page = await open(ada, { path: chat.path });
  await expect(bubble(page, 'Hello')).toBeVisible();

  await rule('block');
  await expect(page.getByText('This chat has ended')).toBeVisible();
  await rule('unblock');
  await expect(bubble(page, 'Hello')).toBeVisible();
  await write(page, 'Welcome back');
  await expect.poll(chat.stored).toEqual(['Hello', 'Welcome back']);
});
