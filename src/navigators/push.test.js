import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, startStore } from '../../jest/app';
import { crashlytics, firebase, messaging, network, permissions } from '../../jest/fakes';
import { createMember, matchMembers, sendGift } from '../../jest/members';
import { setUpServer } from '../../jest/server';
import { openTab, press, sees, type } from '../../jest/user';
import { signOut } from '../redux/session/sessionApi';

setUpServer();

const registrations = () => network.requests.filter((line) => line === 'PUT /api/me/device');

test('permission is asked for after a first match and not at launch, and the token follows', async () => {
  const [member, other] = [await createMember(), await createMember()];
  const { store } = await startStore({ as: member });
  expect(permissions.prompts).toEqual([]);
  expect(messaging.token).toBeNull();

  await matchMembers(member, other);
  await waitFor(() => expect(registrations()).toHaveLength(1));
  expect(permissions.prompts).toEqual(['notifications']);

  messaging.rotateToken();
  await waitFor(() => expect(registrations()).toHaveLength(2));

  await store.dispatch(signOut());
  expect(messaging.token).toBeNull();
  expect(messaging.tokenListeners.size).toBe(0);
});

test('a tap that leads to a screen of a later version opens Notices', async () => {
  await launchApp({ as: await createMember() });
  await waitFor(() => expect(messaging.tapListeners.size).toBe(1));
  act(() => messaging.tap({ path: '/something/new' }));
  await sees('Nothing yet');
});

test('permission is asked for after a first like too', async () => {
  const [member] = [await createMember(), await createMember({ displayName: 'Sam' })];
  await launchApp({ as: member });
  await press('Like Sam');
  await waitFor(() => expect(permissions.prompts).toEqual(['notifications']));
});

test('a tap on a gift’s notification opens Gifts', async () => {
  const [member, sender] = [await createMember(), await createMember({ credits: 10 })];
  await sendGift(sender, member, { note: 'For the otters' });
  await launchApp({ as: member });
  await waitFor(() => expect(messaging.tapListeners.size).toBe(1));
  messaging.tap({ path: '/gifts' });

  expect(await screen.findByText(/For the otters/)).toBeOnTheScreen();
});

test('an open sheet makes way for the screen that a tap opens, and is there on return', async () => {
  const [member, other] = [await createMember(), await createMember()];
  const match = await matchMembers(member, other);
  await launchApp({ as: member });
  await press('Filters');
  await screen.findByRole('checkbox', { name: /Verified/ });
  act(() => messaging.tap({ path: `/matches/${match.id}` }));

  await screen.findByRole('button', { name: 'Send' });
  expect(screen.queryByText(/Verified/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('checkbox', { name: /Verified/ })).toBeOnTheScreen();
});

test('a tap that would close unsaved edits asks first, from under another screen too', async () => {
  const [member, other] = [await createMember(), await createMember()];
  const match = await matchMembers(member, other);
  await launchApp({ as: member });
  await openTab('My Profile');
  await press(/Edit profile/i);
  await type('Bio', 'Half a thought');
  act(() => messaging.tap({ path: `/matches/${match.id}` }));
  await screen.findByRole('button', { name: 'Send' });
  act(() => messaging.tap({ path: '/gifts' }));

  await sees('Discard your changes?');
  await press('Discard');
  await sees(/No gifts/i);
});

test('a tap that launches the app opens the chat', async () => {
  const [member, other] = [await createMember(), await createMember({ displayName: 'Sam' })];
  const match = await matchMembers(member, other);
  await (await startStore({ as: member })).close();
  messaging.launchFrom({ path: `/matches/${match.id}` });
  await launchApp();

  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  await waitFor(() => expect(network.requests).toContain(`GET /api/matches/${match.id}/messages`));
});

test('crash reports carry the member’s id, until they sign out', async () => {
  const member = await createMember();
  await (await startStore({ as: member })).close();
  crashlytics.reset();
  const { store } = await startStore();
  expect(crashlytics.userId).toBe(member.id);

  await store.dispatch(signOut());
  expect(crashlytics.userId).toBe('');
});

test('a build without Firebase runs all the same', async () => {
  firebase.configured = false;
  await launchApp({ as: await createMember() });

  expect(await screen.findByLabelText('My Profile')).toBeOnTheScreen();
  expect(registrations()).toEqual([]);
});
