import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '../../../jest/app';
import { network, permissions } from '../../../jest/fakes';
import { createAccount, createMember } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { openTab, press } from '../../../jest/user';
import { sampleVideo, startFilming } from '../../../jest/videos';
import { POSE_MINUTES } from '../../common/rules';

setUpServer();

async function start() {
  const member = await createMember();
  await launchApp({ as: member });
  await openTab('My Profile');
  await press(/^Verification\./);
  await press('Get verified');
  return member;
}

/** Films a selfie, and gives the pose that was shown. */
async function film() {
  const { props } = await screen.findByText(/, then /);
  await startFilming();
  await press('Stop recording');
  return props.children;
}

async function waitingItem(member) {
  await screen.findByText('Your selfie is with a moderator');
  const moderator = await createAccount({ moderator: true });
  // It joins the queue once a job has converted it.
  const { id, posePrompt } = await waitFor(async () => {
    const { items } = await moderator.call('GET', '/moderation/verifications');
    const item = items.find(({ userId }) => userId === member.id);
    expect(item).toBeDefined();
    return item;
  });
  const decide = (verdict, body) =>
    moderator.call('POST', `/moderation/verifications/${id}/${verdict}`, body);
  return { posePrompt, decide };
}

test('a rejection shows its reason, and a second selfie, sent with Retry, earns the badge', async () => {
  const member = await start();
  await film();
  await press('Send for review');
  await (await waitingItem(member)).decide('reject', { reason: 'Too dark to tell.' });
  expect(await screen.findByText('Too dark to tell.')).toBeOnTheScreen();

  await press('Try again');
  await film();
  network.failNext(/POST \/api\/me\/verification(\?|$)/);
  await press('Send for review');
  await press('Retry');
  await (await waitingItem(member)).decide('approve', {});

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  expect(permissions.prompts).not.toContain('microphone');
});

test('an expired pose is replaced, and the moderator is shown the new one', async () => {
  const member = await start();
  await film();
  await server.advanceClock(POSE_MINUTES * 60);
  await press('Send for review');
  await press('Get a new pose');
  const pose = await film();
  await press('Send for review');

  expect((await waitingItem(member)).posePrompt).toBe(pose);
});

test('a pose that does not load can be asked for again, and a refused camera leads to settings', async () => {
  permissions.refuse('camera');
  network.failNext(/pose/);
  await start();
  await press('Try again');
  await press('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('reopening the camera, or asking on another device, keeps the pose', async () => {
  const member = await start();
  const pose = (await screen.findByText(/, then /)).props.children;
  for (let count = 0; count < 10; count += 1) await member.call('POST', '/me/verification/pose');
  await press('Back');
  await press('Get verified');
  expect(await film()).toBe(pose);
  await member.call('POST', '/me/verification/pose');
  await press('Send for review');

  expect((await waitingItem(member)).posePrompt).toBe(pose);
});

test('a member who was verified on another device is told so, and the camera closes', async () => {
  const member = await start();
  await screen.findByText(/, then /);
  const { id } = await member.upload('/me/verification', sampleVideo().bytes);
  const moderator = await createAccount({ moderator: true });
  await moderator.call('POST', `/moderation/verifications/${id}/approve`, {});

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
});

test('with no photo left, the way on is to add one', async () => {
  const [member, reporter] = [await createMember(), await createMember()];
  const moderator = await createAccount({ moderator: true });
  const { id } = await reporter.call('POST', '/reports', { targetId: member.id, reason: 'fake' });
  const remove = { photoPaths: member.profile.photoPaths };
  await moderator.call('POST', `/moderation/reports/${id}/approve`, { remove });
  await launchApp({ as: member });
  await openTab('My Profile');
  await press(/^Verification\./);
  await press('Add a photo');

  expect(await screen.findByRole('button', { name: 'Add photos' })).toBeOnTheScreen();
});
