import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { network, videoPlayers } from '../../../jest/fakes';
import { createAccount, createMember, sendGift } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { press } from '../../../jest/user';
import { sampleVideo } from '../../../jest/videos';

setUpServer();

const itemAbout = (name) => screen.findByRole('heading', { name: new RegExp(`^${name}, \\d+`) });
const eventually = (member, expected) =>
  waitFor(async () => expect(await member.call('GET', '/me')).toMatchObject(expected));

let colleague;
beforeAll(async () => void (colleague = await createAccount({ moderator: true })));

// The queues are the whole server's, so each test leaves them empty.
afterEach(async () => {
  for (const queue of ['verifications', 'videos', 'reports']) {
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

test('the next video loads paused, and a double tap approves only the one on screen', async () => {
  const [ada, ben] = [await withVideo('Ada'), await withVideo('Ben')];
  await openQueue('Videos 2');
  await itemAbout('Ada');
  act(() => void videoPlayers.load());
  const players = screen.getAllByTestId('video', { includeHiddenElements: true });
  expect(players.map(({ props }) => props.paused)).toEqual([false, true]);

  const sameInstant = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const approve = screen.getByRole('button', { name: 'Approve' });
  fireEvent.press(approve);
  fireEvent.press(approve);
  sameInstant.mockRestore();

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

test('an item that another moderator decided is passed with a word', async () => {
  const [ada] = [await withVideo('Ada'), await withVideo('Ben')];
  await openQueue('Videos 2');
  await itemAbout('Ada');
  await colleague.call('POST', `/moderation/videos/${ada.video.id}/reject`, { reason: 'Blank' });
  await press('Approve');

  expect(await screen.findByText(/Ada: already decided/)).toBeOnTheScreen();
  expect(await itemAbout('Ben')).toBeOnTheScreen();
  await eventually(ada, { video: { status: 'rejected' } });
});

test('a report shows its evidence and history, and approving removes what was marked', async () => {
  const dee = await createMember({ displayName: 'Dee', bio: 'Wire me money', credits: 10 });
  const [ada, ben] = [await createMember(), await createMember()];
  await sendGift(dee, ada, { note: 'Lend me 500?' });
  await ben.call('POST', '/reports', { targetId: dee.id, reason: 'fake' });
  await ada.call('POST', '/reports', { targetId: dee.id, reason: 'abuse', text: 'Will not stop' });
  await openQueue('Reports 2');

  expect(await screen.findByText('Will not stop')).toBeOnTheScreen();
  expect(screen.getByText('Lend me 500?')).toBeOnTheScreen();
  expect(screen.getByText(/Fake profile · Open/)).toBeOnTheScreen();
  await press('Remove bio', 'checkbox');
  await press('Remove photo 1', 'checkbox');
  await press('Approve and remove 2');

  await eventually(dee, { profile: { bio: '', photos: [] } });
  expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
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
