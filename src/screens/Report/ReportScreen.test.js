// Reporting and blocking, with the lists in Settings that lead to them and undo them.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { say } from '../../../jest/chat';
import { network } from '../../../jest/fakes';
import { createAccount, createMember, matchMembers, sendGift } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { openTab, press, type } from '../../../jest/user';

setUpServer();

async function openSetting(name) {
  await openTab('My Profile');
  await press('Settings');
  await press(name);
}

/** The dialog's button has the same name as the one that opened it. */
async function confirm(name) {
  await screen.findByText(`${name} Dee?`);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

async function reportsAbout({ id }) {
  const moderator = await createAccount({ moderator: true });
  const { items } = await moderator.call('GET', '/moderation/reports');
  return items.filter(({ userId }) => userId === id);
}

test('a match who blocked me can still be reported, and nothing typed is lost on the way', async () => {
  const [me, dee] = [await createMember(), await createMember({ displayName: 'Dee' })];
  await matchMembers(me, dee);
  await dee.call('POST', '/blocks', { targetId: me.id });
  await launchApp({ as: me });
  await openSetting(/^Past connections/);
  await press('Report Dee');

  await type('What happened? (optional)', '  Said she is 16. ');
  await press('Send report');
  await screen.findByText('Choose what’s wrong.');
  await press(/^Under 18/, 'radio');
  await press('Back');
  await press('Stay');
  network.failNext('POST /api/reports');
  await press('Send report');
  await screen.findByText(/can’t reach the server/);
  network.loseNextReply('POST /api/reports');
  await press('Send report');

  await screen.findByText('Thank you for telling us');
  expect(await reportsAbout(dee)).toMatchObject([
    { reason: 'underage', text: 'Said she is 16.', reportCount: 1 },
  ]);
  await press('Block Dee too');
  await press('Block');
  expect(await screen.findByRole('button', { name: 'Report Dee' })).toBeOnTheScreen();
  expect((await me.call('GET', '/blocks')).items).toMatchObject([{ userId: dee.id }]);

  await press('Back');
  await press(/^Blocked people/);
  await press('Unblock Dee');
  await screen.findByText(/people who were matched don’t see each other again/);
});

test('blocking from a gift takes its sender out of Gifts and Discover, until they are unblocked', async () => {
  const [me, dee] = [await createMember(), await createMember({ displayName: 'Dee', credits: 10 })];
  await sendGift(dee, me);
  await launchApp({ as: me });
  await screen.findByText(/^Dee/);
  await openTab('Gifts');
  await press('More about Dee’s gift');
  await press('Block');
  await confirm('Block');

  await screen.findByText('You blocked Dee.');
  await waitFor(() =>
    expect(screen.queryAllByText(/^Dee/, { includeHiddenElements: true }).length).toBe(0),
  );

  await openSetting(/^Blocked people/);
  await press('Unblock Dee');
  await confirm('Unblock');
  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  expect((await me.call('GET', '/blocks')).items).toEqual([]);
});

test('someone I sent a gift is listed, and blocking them warns that it is given up', async () => {
  const [me, dee] = [
    await createMember({ credits: 10 }),
    await createMember({ displayName: 'Dee' }),
  ];
  await sendGift(me, dee);
  await launchApp({ as: me });
  await openSetting(/^Past connections/);
  await screen.findByText(/^You sent a gift/);
  await press('Report Dee');
  await press(/^Abuse/, 'radio');
  await press('Send report');

  await screen.findByText('Thank you for telling us');
  const [, main] = screen.getAllByRole('button', { name: /^(Done|Block Dee too)$/ });
  expect(main).toHaveTextContent(/Block Dee too/);
  fireEvent.press(main);
  await screen.findByText(/its 10 credits count toward its charity and don’t come back/);
});

test('a report that begins from a message points at it, and at others that are ticked', async () => {
  const [me, dee] = [await createMember(), await createMember({ displayName: 'Dee' })];
  await say(dee, await matchMembers(me, dee), 'First', 'Second', 'Third');
  await launchApp({ as: me });
  await openTab('Matches');
  await press(/^Dee/);
  fireEvent.press(await screen.findByLabelText('Dee: First'));
  await press('Report this message');
  await press(/^Third/, 'checkbox');
  await press(/^Something else/, 'radio');
  await press('Send report');

  await screen.findByText('Thank you for telling us');
  const [{ evidence }] = await reportsAbout(dee);
  expect(evidence.messages.map(({ pointedAt }) => Boolean(pointedAt))).toEqual([true, false, true]);
});

test('someone whose card I was looking at when they blocked me can be reported', async () => {
  const [me, dee] = [await createMember(), await createMember({ displayName: 'Dee' })];
  await launchApp({ as: me });
  const open = await screen.findByRole('button', { name: /Dee.*profile|profile.*Dee/i });
  await dee.call('POST', '/blocks', { targetId: me.id });
  fireEvent.press(open);
  await press('Report');
  await press(/^Fake/, 'radio');
  await press('Send report');
  await screen.findByText('Thank you for telling us');
  expect(await reportsAbout(dee)).toMatchObject([{ reason: 'fake' }]);
});
