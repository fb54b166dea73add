import { truncateSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '../../../jest/app';
import { camera, gallery, network, permissions, system, videoPlayers } from '../../../jest/fakes';
import { fileOnPhone } from '../../../jest/files';
import { createAccount, createMember } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { openTab, press } from '../../../jest/user';
import { sampleVideo, startFilming } from '../../../jest/videos';
import { MAX_VIDEO_BYTES } from '../../common/rules';

setUpServer();

const UPLOAD = 'POST /api/me/video';

async function openVideo() {
  const member = await createMember();
  await launchApp({ as: member });
  await openTab('My Profile');
  await press(/^Video\./);
  return { video: async () => (await member.call('GET', '/me')).video };
}

async function choose(file, button = 'Choose a video') {
  gallery.willPick(file);
  await press(button);
}

test('a video that is too long or too large is refused before any upload', async () => {
  await openVideo();
  await choose({ ...sampleVideo(), duration: 60_500 });
  expect(await screen.findByText(/61 seconds long, and the limit is 60/)).toBeOnTheScreen();

  const { path } = fileOnPhone('large.mp4', '');
  truncateSync(path, MAX_VIDEO_BYTES + 1);
  await choose({ path, duration: 30_000 });
  expect(await screen.findByText(/over 500 MB/)).toBeOnTheScreen();

  await choose({ ...sampleVideo(), duration: 60_499 });
  expect(await screen.findByRole('button', { name: 'Upload' })).toBeOnTheScreen();
  expect(network.requests).not.toContain(UPLOAD);
});

test('a length that the phone cannot read is left to the server, whose refusal offers no Retry', async () => {
  await openVideo();
  await choose({ ...sampleVideo(70), duration: null });
  await press('Upload');

  expect(await screen.findByText(/70 seconds long/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another' })).toBeOnTheScreen();
});

test('a failed upload keeps the file, and decisions arrive live through replacing and deleting', async () => {
  const moderator = await createAccount({ moderator: true });
  const { video } = await openVideo();
  const decide = async (verdict, body) =>
    moderator.call('POST', `/moderation/videos/${(await video()).id}/${verdict}`, body);

  await choose(sampleVideo(2));
  network.failNext(UPLOAD);
  await press('Upload');
  await press('Retry');
  await screen.findByText(/Only you and our moderators/);
  await decide('reject', { reason: 'It shows a phone number.' });
  expect(await screen.findByText('It shows a phone number.')).toBeOnTheScreen();

  await choose(sampleVideo(3));
  await press('Upload');
  await screen.findByText(/Only you and our moderators/);
  await decide('approve', {});
  await screen.findByText(/on your profile for others/);
  expect(await video()).toMatchObject({ durationSec: 3, status: 'approved' });

  act(() => void videoPlayers.fail());
  await press('Try again');
  expect(screen.getByTestId('video')).toBeOnTheScreen();

  await choose(sampleVideo(2), 'Choose another');
  expect(await screen.findByText(/approved video is deleted as soon as/)).toBeOnTheScreen();
  await press('Replace my video');
  await screen.findByText(/Only you and our moderators/);

  await press('Delete video');
  await press('Delete');
  await screen.findByText('Let them hear your voice');
  expect(await video()).toBeNull();
});

test('a recording stops short of the limit, frees the camera, and is not left without a question', async () => {
  const { video } = await openVideo();
  await press('Record a video');
  await startFilming();
  expect(camera.take.settings).toEqual({ maxDuration: 59 });
  await act(async () => camera.reachMaxDuration());

  await screen.findByRole('button', { name: 'Upload' });
  expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
  await press('Back');
  await press('Stay');
  await press('Upload');
  await waitFor(async () => expect(await video()).toMatchObject({ status: 'in_review' }));
});

test('a failed take can be tried again, and leaving the app keeps what was filmed', async () => {
  await openVideo();
  await press('Record a video');
  await startFilming();
  await act(async () => camera.failRecording());
  await screen.findByText(/That take didn’t record/);

  await startFilming();
  act(() => system.setAppState('background'));
  expect(await screen.findByRole('button', { name: 'Upload' })).toBeOnTheScreen();
});

test('a camera that cannot be opened says so, and can be tried again', async () => {
  camera.present = false;
  await openVideo();
  await press('Record a video');
  await screen.findByRole('button', { name: 'Try again' });

  camera.present = true;
  await press('Try again');
  await startFilming();
});

test.each(['camera', 'microphone'])(
  'a refused %s leads to settings, and works on return',
  async (name) => {
    permissions.refuse(name);
    await openVideo();
    await press('Record a video');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    permissions.set(name, 'granted');
    act(() => system.setAppState('active'));
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled(),
    );
  },
);
