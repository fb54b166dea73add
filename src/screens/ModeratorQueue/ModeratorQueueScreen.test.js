import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { launchApp } from '../../../jest/app';
import { network, videoPlayers } from '../../../jest/fakes';
import { createAccount, createMember, sendGift } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { press, type } from '../../../jest/user';
import { sampleVideo } from '../../../jest/videos';
import { MODERATION_QUEUES } from '../../common/rules';

setUpServer();

const itemAbout = (name) => screen.findByRole('heading', { name: new RegExp(`^${name}, \\d+`) });
const eventually = (member, expected) =>
  waitFor(async () => expect(await member.call('GET', '/me')).toMatchObject(expected));

let colleague;
beforeAll(async () => void (colleague = await createAccount({ moderator: true })));

// The queues are the whole server's, so each test leaves them empty.
afterEach(async () => {
  for (const queue of MODERATION_QUEUES) {
    const { items } = await colleague.call('GET', `/moderation/${queue}?limit=100`);
    for (const { id } of items)
      await colleague.call('POST', `/moderation/${queue}/${id}/approve`, {});
  }
});

async function withVideo(displayName) {
  const member = await createMember({ displayName });
  return { ...member, video: await member.upload('/me/video', sampleVideo().bytes) };
}

async function openQueue(tab) {
  await launchApp({ as: await createAccount({ moderator: true }) });
  await press(tab, 'tab');
}

test('a selfie is shown with its pose and the photos, and a common reason rejects it', async () => {
  const ada = await createMember({ displayName: 'Ada' });
  const { posePrompt } = await ada.call('POST', '/me/verification/pose');
  await ada.upload('/me/verification', sampleVideo().bytes);
  await openQueue('Verifications 1');

  expect(await screen.findByText(`Pose asked for: ${posePrompt}`)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
  await press('Reject');
  await press('The face isn’t clearly visible.');

  expect(await screen.findByText('No verifications waiting')).toBeOnTheScreen();
  await eventually(ada, { verification: { reason: 'The face isn’t clearly visible.' } });
});

test('the next video loads paused, and Approve decides only the one on screen', async () => {
  const [ada, ben] = [await withVideo('Ada'), await withVideo('Ben')];
  await openQueue('Videos 2');
  await itemAbout('Ada');
  await waitFor(() => expect(videoPlayers.mounted.size).toBe(2));
  act(() => void videoPlayers.load());
  const players = screen.getAllByTestId('video', { includeHiddenElements: true });
  expect(players.map(({ props }) => props.paused)).toEqual([false, true]);

  await press('Approve');
  expect(await itemAbout('Ben')).toBeOnTheScreen();
  await eventually(ada, { video: { status: 'approved' } });
  await eventually(ben, { video: { status: 'in_review' } });
});

test('a decision that is not saved comes back behind the next item, with its reason', async () => {
  const [ada] = [await withVideo('Ada'), await withVideo('Ben')];
  await openQueue('Videos 2');
  await press('Reject');
  fireEvent.changeText(screen.getByLabelText('Another reason'), 'Shows a phone number');
  network.failNext(/reject/);
  fireEvent(screen.getByLabelText('Another reason'), 'submitEditing');

  expect(await screen.findByText('Ada: not saved, and back in the queue.')).toBeOnTheScreen();
  await itemAbout('Ben');
  await press('Skip');
  expect(await screen.findByText(/Your last decision on this wasn’t saved/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled());
  await press('Reject');
  fireEvent(screen.getByLabelText('Another reason'), 'submitEditing');
  await eventually(ada, { video: { rejectReason: 'Shows a phone number' } });
});

test('an item that another moderator decided leaves, and says which way it went', async () => {
  const [ada] = [await withVideo('Ada'), await withVideo('Ben')];
  await openQueue('Videos 2');
  await itemAbout('Ada');
  await colleague.call('POST', `/moderation/videos/${ada.video.id}/reject`, { reason: 'Blank' });
  await press('Approve');

  expect(await screen.findByText(/Ada: already rejected by another moderator/)).toBeOnTheScreen();
  expect(await itemAbout('Ben')).toBeOnTheScreen();
  await eventually(ada, { video: { status: 'rejected' } });
});

test('a case shows every report and flag beside what was edited away, and is decided at once', async () => {
  const dee = await createMember({ displayName: 'Dee', bio: 'Wire me money', credits: 10 });
  const [ada, ben] = [await createMember(), await createMember()];
  await sendGift(dee, ada, { note: 'Hello there' });
  await ben.call('POST', '/reports', { targetId: dee.id, reason: 'fake', text: 'A stock photo' });
  await dee.call('PATCH', '/me/profile', { displayName: 'Saint' });
  await ada.call('POST', '/reports', { targetId: dee.id, reason: 'abuse', text: 'Will not stop' });
  await openQueue('Reports 1');

  await itemAbout('Saint');
  for (const text of [
    '2 open reports and 1 flag',
    'Will not stop',
    'A stock photo',
    'Hello there',
    'Dee',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('checkbox', { name: 'Remove bio' })).toBeChecked();
  await press('Remove photo 1', 'checkbox');
  await press('Uphold and remove 2');

  await eventually(dee, { profile: { bio: '', photos: [] } });
  expect(await screen.findByText('No reports waiting')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Flags' })).toBeOnTheScreen();
});

test('a skipped item goes to a colleague, or can be taken back', async () => {
  const ada = await createMember({ displayName: 'Ada', bio: 'Wire me money' });
  await openQueue('Flags 1');
  await itemAbout('Ada');
  expect((await colleague.call('POST', '/moderation/flags/claim')).items).toEqual([]);
  await press('Skip');
  await press('Take back what I skipped');
  await press('Keep it all');
  expect(await screen.findByText('No flags waiting')).toBeOnTheScreen();
  await eventually(ada, { profile: { bio: 'Wire me money' } });
});

test('a member is looked up, suspended, and the suspension is reversed', async () => {
  const zed = await createMember({ displayName: 'Zedekiah' });
  await openQueue('Members');
  await type('Name, e-mail address or id', 'zede');
  await press('Search');
  await press(/^Zedekiah/);
  await press('Suspend');
  await press('3 days', 'radio');
  await press('Spam or scam');
  expect(await screen.findByText('Suspended: Spam or scam')).toBeOnTheScreen();
  await expect(zed.call('GET', '/me')).rejects.toThrow('403');

  await press(/^Reverse: suspended/);
  await press('It was a mistake.');
  expect(await screen.findByText('Reversed')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Suspended: Spam or scam')).not.toBeOnTheScreen());
});

test('a moderator whose role is revoked loses the open report', async () => {
  const dee = await createMember({ displayName: 'Dee' });
  await (
    await createMember()
  ).call('POST', '/reports', { targetId: dee.id, reason: 'spam', text: 'Private words' });
  const me = await createAccount({ moderator: true });
  const { store } = await launchApp({ as: me });
  await press('Reports 1', 'tab');
  await screen.findByText('Private words');
  await server.call('DELETE', '/demo/moderators/me', { token: me.token });
  await press('Uphold and warn');

  await waitFor(() => expect(store.getState().me.user.role).toBe('member'));
  await waitFor(() => expect(JSON.stringify(store.getState())).not.toContain('Private words'));
  expect(
    screen.queryByText('Private words', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('blocking an account clears its items from every queue', async () => {
  const dee = await withVideo('Dee');
  await (await createMember()).call('POST', '/reports', { targetId: dee.id, reason: 'underage' });
  await openQueue('Reports 1');
  await press('Block account');
  await press('Under 18');

  expect(await screen.findByText('No reports waiting')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Videos' })).toBeOnTheScreen();
  await waitFor(() => expect(dee.call('GET', '/me')).rejects.toThrow('403'));
});

test('offline, the item stays and cannot be decided', async () => {
  await withVideo('Ada');
  await openQueue('Videos 1');
  await itemAbout('Ada');
  act(() => network.goOffline());

  await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled());
  act(() => network.goOnline());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled());
});

test('the Overview charts today’s figures and names the oldest waiting item', async () => {
  const [ada, bea] = [await createMember({ credits: 10 }), await createMember()];
  await sendGift(ada, bea);
  await bea.call('POST', '/reports', { targetId: ada.id, reason: 'spam' });
  const { days } = await colleague.call('GET', '/moderation/overview');
  await launchApp({ as: colleague });
  network.failNext(/overview/);
  await press('Overview', 'tab');
  await press('Try again');

  await screen.findByText('A report, for under a minute');
  const sent = days.map(({ giftsSent }) => giftsSent);
  expect(sent.at(-1)).toBeGreaterThan(0);
  screen.getByRole('img', { name: `Gifts sent by day, oldest first: ${sent.join(', ')}` });
});

test('a grid keeps only photos that loaded, holds its marks through a failed save, and says what was decided elsewhere', async () => {
  const decide = (verdicts) => colleague.call('POST', '/moderation/photos/decide', verdicts);
  const claim = async () => (await colleague.call('POST', '/moderation/photos/claim', {})).items;
  for (let items = await claim(); items.length; items = await claim()) {
    await decide({ keep: items.map(({ id }) => id) });
  }
  const ada = await createMember({ displayName: 'Ada' });
  await createMember({ displayName: 'Ben' });
  const [, bens] = await claim();
  await colleague.call('POST', '/moderation/photos/release');
  await launchApp({ as: await createAccount({ moderator: true }) });
  await press('Photos', 'tab');

  await screen.findByRole('button', { name: 'Skip 2' });
  const tile = screen.getByRole('button', { name: /^Photo 2, .?Ben.?, Unseen/ });
  fireEvent(tile.findByType(Image), 'load');
  await screen.findByRole('button', { name: 'Keep 1, skip 1' });

  await press(/^Photo 1, .?Ada/);
  await press('Remove');
  await press(/^Fake profile/);
  network.failNext('POST /api/moderation/photos/decide');
  await press('Keep 1, remove 1');
  await screen.findByText(/can’t reach the server/);
  await decide({ keep: [bens.id] });
  await press(/remove 1$/i);

  expect(await screen.findByText('No photos waiting')).toBeOnTheScreen();
  expect(screen.getByText(/decided or withdrawn meanwhile|already approved/)).toBeOnTheScreen();
  await eventually(ada, { profile: { photoPaths: [] } });
});
