import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp, reaches } from '../../../jest/app';
import { read, say, storedMessages } from '../../../jest/chat';
import { network, system } from '../../../jest/fakes';
import { createMember, matchMembers, sendGift } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { openTab, press, sees, type } from '../../../jest/user';
import * as input from '../../components/buttons/repeatedInput';
import { matchEnded } from '../../redux/matches/slice';
import { signedIn } from '../../redux/session/slice';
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

test('a tap that was on its way when the chats changed places is ignored', async () => {
  const { me, them, match } = await openMatches();
  const other = await createMember({ displayName: 'Omar' });
  await matchMembers(me, other);
  await screen.findByLabelText(/^Omar,/);
  const replaced = jest.spyOn(input, 'recordReplacement');
  await say(them, match, 'Hello');
  await screen.findByLabelText(/^Noor, 1 unread/);
  expect(replaced).toHaveBeenCalledTimes(1);
  await say(them, match, 'Still on top');
  await screen.findByLabelText(/^Noor, 2 unread/);
  expect(replaced).toHaveBeenCalledTimes(1);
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
  expect(screen.queryByText('Not sure how to start?')).not.toBeOnTheScreen();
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
  const { them, gift, match, app } = await openChat();
  const anywhere = { includeHiddenElements: true };
  // A draft is saved after a longer wait than a chat is marked read.
  async function staysUnreadThrough(draft) {
    fireEvent.changeText(screen.getByLabelText('Message', anywhere), draft);
    await reaches(app, { drafts: { [match.id]: draft } });
    expect(app.store.getState().chats[match.id]).toMatchObject([{ readAt: null }]);
  }
  await press(gift.charity.name);
  await say(them, match, 'Behind another screen');
  await screen.findAllByLabelText('Noor: Behind another screen', anywhere);
  await staysUnreadThrough('Covered');

  system.setAppState('background');
  await press('Back');
  await staysUnreadThrough('In the background');

  system.setAppState('active');
  await waitFor(async () => expect((await storedMessages(them, match))[0].readAt).not.toBeNull());
});

test('what is read offline is read at once, and for both people on reconnecting', async () => {
  const { them, match, app } = await openMatches();
  await say(them, match, 'Before the tunnel');
  await reaches(app, { badges: { unreadChats: 1 }, chats: { [match.id]: [{ seq: 1 }] } });
  await app.close();

  network.goOffline();
  const offline = await launchApp();
  await screen.findByLabelText('Matches, 1 new');
  await openTab('Matches');
  await press(/^Noor, 1 unread/);
  await reaches(offline, { reads: { [match.id]: 1 } });
  await press('Back');
  await screen.findByLabelText(/^Noor, Before the tunnel/);
  expect(screen.queryByLabelText('Matches, 1 new')).not.toBeOnTheScreen();
  await offline.close();

  await say(them, match, 'Not seen yet');
  network.goOnline();
  await launchApp();
  await waitFor(async () => {
    const stored = await storedMessages(them, match);
    expect(stored.map(({ readAt }) => Boolean(readAt))).toEqual([true, false]);
  });
});

test('Matches groups chats by whose turn it is, and its times move on', async () => {
  const { me, match } = await openMatches();
  await sees('Your turn (1)');
  await say(me, match, 'Thank you');
  await sees('Their turn (1)');
  expect(screen.queryByText(/Your turn/)).not.toBeOnTheScreen();
  await sees('Now');

  jest.useFakeTimers({ now: Date.now() + 15 * 86_400_000, advanceTimers: true });
  try {
    act(() => system.setAppState('inactive'));
    expect(screen.getByText('Gone quiet')).toBeOnTheScreen();
    expect(screen.queryByText('Now')).not.toBeOnTheScreen();
  } finally {
    jest.useRealTimers();
  }
});

test('earlier messages that fail to load say so, and load on a retry', async () => {
  const { them, match, app } = await openMatches();
  await app.close();
  await say(them, match, ...Array.from({ length: 51 }, (_, index) => `No. ${index + 1}`));
  await reaches(await launchApp(), { chats: { [match.id]: { length: 50 } } });
  network.goOffline();
  await openTab('Matches');
  await press(/^Noor,/);
  const failure = /^Earlier messages didn’t load/;
  await screen.findByLabelText('Message');
  if (!screen.queryByText(failure)) await press('Load earlier messages');
  await sees(failure);

  network.goOnline();
  await press('Try again');
  await waitFor(() => expect(screen.queryByText(failure)).not.toBeOnTheScreen());
  await waitFor(() => expect(screen.queryByText('Load earlier messages')).not.toBeOnTheScreen());
});

test('openers quote what the other person wrote on their profile', async () => {
  const me = await createMember();
  const [charity] = (await me.call('GET', '/charities')).items;
  const causeNotes = { animals: 'I grew up beside a shelter.' };
  const details = { displayName: 'Noor', causeNotes, favouriteCharityId: charity.id, work: 'Vet' };
  await matchMembers(await createMember(details), me);
  await launchApp({ as: me });
  await openTab('Matches');
  await press(/^Noor,/);
  await sees(/I grew up beside a shelter/);
  await sees(`How did ${charity.name} become your favourite?`);
  await sees(/“Vet”/);
});

test('hurtful words get "Are you sure?", and are sent if the writer insists', async () => {
  const { them, match } = await openChat();
  await send('Go kill yourself');
  await sees('Are you sure?');
  await press('Edit message');
  expect(screen.getByDisplayValue('Go kill yourself')).toBeOnTheScreen();
  await press('Send');
  await press('Send anyway');
  await sees(/· Sent$/);
  expect(await storedMessages(them, match)).toMatchObject([{ body: 'Go kill yourself' }]);
});

test('abuse arrives folded, also in Matches, and a request for money with a warning', async () => {
  const { them, match } = await openMatches();
  await say(them, match, 'Can you send me money by gift card?', 'Go kill yourself');
  await press(/^Noor, 2 unread, This message may be hurtful/);
  await sees(/^Never send money/);
  await sees('Can you send me money by gift card?');
  expect(screen.queryByText(/kill/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  await press('Show');
  await sees('Go kill yourself');
});

test('a tap on a message leads to Report, with that message chosen', async () => {
  const { them, match } = await openChat();
  await say(them, match, 'Something odd', 'Something plain');
  fireEvent.press(await screen.findByLabelText('Noor: Something odd'));
  await press('Report this message');
  expect(await screen.findByRole('checkbox', { name: /Something odd/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Something plain/ })).not.toBeChecked();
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

test('what was typed does not pass to the account that another tab signs in to', async () => {
  const { them, app } = await openChat();
  await type('Message', 'Never meant to be sent');
  await act(async () => app.store.dispatch(signedIn({ id: them.id, role: 'user' })));
  app.view.unmount();
  expect(app.store.getState().drafts).toEqual({});
});

test('typing does not render the list', async () => {
  const renders = jest.spyOn(list, 'MessageList');
  const { app, match } = await openChat();
  await waitFor(() => {
    const { api, reads, matches } = app.store.getState();
    const statuses = Object.values(api.queries).map(({ status }) => status);
    expect([matches.recent[0].isNew, reads, statuses.includes('pending')]).toEqual([
      false,
      {},
      false,
    ]);
  });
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

test('Unmatch asks first, can leave a kind word, and returns to Matches', async () => {
  const { them } = await openChat();
  await press('Chat options');
  await press('Unmatch');
  await sees('Unmatch Noor?');
  await press(/taking a break/, 'radio');
  fireEvent.press(screen.getAllByRole('button', { name: 'Unmatch' }).at(-1));

  await sees('No matches yet');
  expect((await them.call('GET', '/matches')).items).toEqual([]);
  const [notice] = (await them.call('GET', '/notices')).items;
  expect(notice.sentence).toMatch(/taking a break/);
});

test('the other person’s last word is shown where their chat was', async () => {
  const { them, match } = await openChat();
  await them.call('DELETE', `/matches/${match.id}?farewell=met_someone`);
  await sees('This chat has ended');
  await screen.findAllByText(/^Noor ended your chat: “I’ve met someone/);
});

test('a chat that was restored while the app was closed opens again', async () => {
  const { match, app } = await openMatches();
  await screen.findByLabelText(/^Noor,/);
  act(() => void app.store.dispatch(matchEnded(match.id)));
  await app.close();
  await launchApp();
  await openTab('Matches');
  await press(/^Noor,/);
  await sees('Noor sent you a rose');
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
