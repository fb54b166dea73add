import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, reaches, startStore } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createMember, matchMembers, sendGift } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { openTab, press, sees } from '../../../jest/user';
import { attentionChanged } from '../../redux/notices/attentionSlice';
import { selectNotices, selectUnseen } from '../../redux/notices/slice';
import { serverEvent } from '../../redux/realtime/events';

setUpServer();

const giftFrom = async (displayName, member) =>
  sendGift(await createMember({ displayName, credits: 10 }), member);

const allAreSeen = (member) =>
  waitFor(async () => {
    const { items } = await member.call('GET', '/notices');
    expect(items.filter(({ seenAt }) => !seenAt)).toEqual([]);
  });

const hasListed = ({ store }, count) =>
  waitFor(() => expect(selectNotices(store.getState())).toHaveLength(count));

test('a match made while the app was closed is told on opening, and is new until opened', async () => {
  const [me, them] = [await createMember(), await createMember({ displayName: 'Noor' })];
  await matchMembers(me, them);
  await launchApp({ as: me });
  await sees('You matched with Noor.');
  await allAreSeen(me);
  await screen.findByLabelText('Matches, 1 new');

  await openTab('Matches');
  await press('Notices');
  await press(/You matched with Noor/);
  await sees('You liked each other');
  await waitFor(async () => expect((await me.call('GET', '/me/badges')).newMatches).toBe(0));
});

test('a notice is shown once, though the server could not be told before the app closed', async () => {
  const me = await createMember();
  const first = await startStore({ as: me });
  act(() => void first.store.dispatch(attentionChanged(false)));
  await giftFrom('Noor', me);
  await hasListed(first, 1);
  expect(first.store.getState().toast).toBeNull();

  network.goOffline();
  first.store.dispatch(attentionChanged(true));
  await reaches(first, { toast: { message: 'Noor sent you a gift.' } });
  await first.close();
  network.goOnline();
  const second = await startStore();
  await allAreSeen(me);
  expect(second.store.getState().toast).toBeNull();
});

test('many notices are counted, and stay unseen until the list is opened', async () => {
  const me = await createMember();
  for (const name of ['Ada', 'Bo', 'Cy', 'Di']) await giftFrom(name, me);
  const { store } = await launchApp({ as: me });
  await sees(/You have 4 new notices/);
  await openTab('Matches');
  await press('Notices, 4 new');

  expect(await screen.findAllByText(/^New · /)).toHaveLength(4);
  await allAreSeen(me);
  expect(selectUnseen(store.getState())).toEqual([]);
  await press(/Bo sent you a gift/);
  await screen.findByRole('tab', { name: /^Received/ });
});

test('a kind that this version does not know is shown in the server’s words', async () => {
  const app = await launchApp({ as: await createMember() });
  await openTab('Matches');
  await press('Notices');
  await sees('Nothing yet');
  const createdAt = new Date().toISOString();
  const notice = { id: 'a', kind: 'novel', title: 'Something new', path: '/novel', createdAt };
  act(() => void app.store.dispatch(serverEvent['notice:new']({ ...notice, seenAt: createdAt })));
  await press(/Something new/);
  await sees('Something new');
});
