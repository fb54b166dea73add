import { setTimeout as sleep } from 'node:timers/promises';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp } from '../../../jest/app';
import { read, say, storedMessages } from '../../../jest/chat';
import { network, system } from '../../../jest/fakes';
import { createMember, matchMembers, sendGift } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { openTab, press, sees, type } from '../../../jest/user';
import * as list from './MessageList';

setUpServer();

async function openMatches() {
  const me = await createMember();
  const them = await createMember({ displayName: 'Noor', credits: 10 });
  const gift = await sendGift(them, me, { note: 'For the shelter' });
  const { match } = await me.call('POST', `/gifts/${gift.id}/accept`);
  const app = await launchApp({ as: me });
  await openTab('Matches');
  return { me, them, gift, match, app };
}

async function openChat() {
  const chat = await openMatches();
  await press(/^Noor,/);
  await sees('Noor sent you a rose');
  return chat;
}

async function send(text) {
  await type('Message', text);
  await press('Send');
}

test('Matches starts empty, and follows new matches and messages live', async () => {
  const [me, them] = [await createMember(), await createMember({ displayName: 'Noor' })];
  await launchApp({ as: me });
  await openTab('Matches');
  await sees('Send a gift to get a conversation going.');

  const match = await matchMembers(me, them);
  await sees('You liked each other. Say hello.');
  await say(them, match, 'Hello', 'Anyone home?');
  expect(await screen.findByLabelText(/^Noor, 2 unread, Anyone home\?/)).toBeOnTheScreen();
  await read(me, match);
  expect(await screen.findByLabelText(/^Noor, Anyone home\?/)).toBeOnTheScreen();
});

test('an opener fills the send box, and the message goes from sent to read', async () => {
  const { them, gift, match } = await openChat();
  const opener = `What drew you to ${gift.charity.name}?`;
  await sees('For the shelter');
  await sees(/We both picked Animal welfare/);
  await press(opener);
  await screen.findByDisplayValue(opener);
  await press('Send');

  await sees(/· Sent$/);
  await sees('Today');
  expect(screen.queryByText('Not sure how to start?')).toBeNull();
  expect(await storedMessages(them, match)).toMatchObject([{ body: opener }]);
  await read(them, match);
  await sees(/· Read$/);
});

test('offline a message shows "sending", and what was missed arrives with the connection', async () => {
  const { them, match } = await openChat();
  network.goOffline();
  await send('From the plane');
  await sees('sending');
  await say(them, match, 'Safe flight');
  network.goOnline();

  await sees('Safe flight');
  await sees(/· Sent$/);
  expect(await storedMessages(them, match)).toHaveLength(2);
});

test('a chat is marked read only while it is in view', async () => {
  const { them, gift, match } = await openChat();
  const isRead = async () => (await storedMessages(them, match)).every(({ readAt }) => readAt);
  await press(gift.charity.name);
  await say(them, match, 'Behind another screen');
  await screen.findAllByText('Behind another screen', { includeHiddenElements: true });
  await sleep(1000);
  expect(await isRead()).toBe(false);

  system.setAppState('background');
  await press('Back');
  await sleep(1000);
  expect(await isRead()).toBe(false);

  system.setAppState('active');
  await waitFor(async () => expect(await isRead()).toBe(true));
});

test('matches, messages and a draft are there after a cold start with no connection', async () => {
  const { them, match, app } = await openChat();
  await say(them, match, 'See you at six');
  await sees('See you at six');
  await type('Message', 'Half a thought');
  await app.close();

  network.goOffline();
  await launchApp();
  await openTab('Matches');
  await press(/^Noor,/);
  await sees('See you at six');
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('typing does not render the list', async () => {
  const renders = jest.spyOn(list, 'MessageList');
  const { app, match } = await openChat();
  await sleep(500);
  expect(renders).toHaveBeenCalled();
  renders.mockClear();

  for (const text of ['H', 'He', 'Hey']) await type('Message', text);
  await waitFor(() => expect(app.store.getState().drafts[match.id]).toBe('Hey'));
  expect(renders).not.toHaveBeenCalled();
});

test('a message that is too long stays in the box, and one that is refused can be deleted', async () => {
  await openChat();
  await type('Message', 'x'.repeat(1001));
  await sees('Use at most 1000 characters.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await send('Half an emoji \ud83d');
  await sees(/^Not sent\./);
  await press('Delete');
  await sees('Not sure how to start?');
});

test('a screen reader says what arrives, and neither what was there nor what I write', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const { them, match } = await openMatches();
  await say(them, match, 'Earlier');
  await press(/^Noor, 1 unread/);
  await send('Hello');
  await sees('Hello');
  await say(them, match, 'One', 'Two');

  await waitFor(() =>
    expect(announce.mock.calls.map(([said]) => said)).toEqual(['Noor: One', 'Noor: Two']),
  );
});

test('Unmatch asks first and returns to Matches', async () => {
  const { them } = await openChat();
  await press('Chat options');
  await press('Unmatch');
  await sees('Unmatch Noor?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Unmatch' }).at(-1));

  await sees('No matches yet');
  expect((await them.call('GET', '/matches')).items).toEqual([]);
});

test('when the other person leaves, the chat closes and its messages go', async () => {
  const { them, match, app } = await openChat();
  await say(them, match, 'Goodbye');
  await type('Message', 'Wait');
  await them.call('DELETE', `/matches/${match.id}`);

  await sees('This chat has ended');
  expect(app.store.getState().chats).toEqual({});
  expect(app.store.getState().drafts).toEqual({});
  await press('Back to Matches');
  await sees('No matches yet');
});
