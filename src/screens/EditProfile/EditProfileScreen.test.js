import { execFileSync } from 'node:child_process';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { datePicker, gallery, geolocation, network } from '../../../jest/fakes';
import { photoOnPhone } from '../../../jest/files';
import { createAccount, createMember, samplePhoto } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { press, sees, type } from '../../../jest/user';

setUpServer();

const profileOf = async (member) => (await member.call('GET', '/me')).profile;
const editorIsGone = () =>
  waitFor(() => expect(screen.queryByLabelText('Bio')).not.toBeOnTheScreen());

async function edit(fields) {
  const member = await createMember(fields);
  const app = await launchApp({ as: member });
  fireEvent.press(await screen.findByLabelText('My Profile'));
  await press('Edit profile');
  return { member, ...app };
}

async function addPhoto() {
  gallery.willPick(await photoOnPhone());
  await press('Add photos');
  await screen.findByLabelText('Photo 2 of 2');
}

test('changes are saved, and My Profile shows them', async () => {
  const { member } = await edit();
  await type('First name', 'Robyn');
  await type('Bio', 'Night swims');
  await press('Change causes');
  await press(/Oceans/, 'checkbox');
  await press('Done');
  await addPhoto();
  await press('Photo 2 of 2');
  await press('Make this my main photo');
  await press('Save changes');

  await editorIsGone();
  await sees('Robyn');
  expect(await profileOf(member)).toMatchObject({
    bio: 'Night swims',
    causeIds: ['animals', 'oceans'],
    photoPaths: [expect.any(String), member.profile.photoPaths[0]],
  });
});

test('a failed save keeps what was typed, and leaving asks first', async () => {
  const { member } = await edit();
  await type('Bio', 'Night swims');
  network.failNext('PATCH /api/me/profile');
  await press('Save changes');
  await sees(/can’t reach the server/);

  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Night swims')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await editorIsGone();
  expect((await profileOf(member)).bio).toBe('');
});

test('a new location is saved with the rest', async () => {
  const { member } = await edit();
  geolocation.position = { lat: 48.8566, lng: 2.3522 };
  await type('Bio', 'On the move');
  await press('Use my location');
  await sees('Your current location');
  await press('Save changes');

  await editorIsGone();
  expect(await profileOf(member)).toMatchObject({ bio: 'On the move', city: 'Paris' });
});

test('details and cause lines are saved, and the preview shows them as others see them', async () => {
  const { member } = await edit({ smoking: 'yes' });
  const [charity] = (await member.call('GET', '/charities')).items;
  await press('A relationship', 'radio');
  await press('Smokes', 'radio');
  await type('Work', 'Midwife');
  await type('Animal welfare: why it matters to me', 'Three of them rescued me.');
  fireEvent(screen.getByLabelText('Height'), 'valueChange', '170');
  fireEvent(await screen.findByLabelText('Favourite charity'), 'valueChange', charity.id);
  await press('Save changes');
  await editorIsGone();

  await press('See what others see');
  const shown = ['A relationship', 'Midwife', '170 cm (5′ 7″)', 'Three of them rescued me.'];
  for (const text of [...shown, charity.name]) await sees(text);
  expect(screen.queryByText('Smokes')).not.toBeOnTheScreen();
});

test('what another device saves appears at once, around what is being typed', async () => {
  const { member } = await edit();
  await type('First name', 'Robyn');
  await member.call('PATCH', '/me/profile', { bio: 'From the laptop', displayName: 'Rob' });

  expect(await screen.findByDisplayValue('From the laptop')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Robyn')).toBeOnTheScreen();
});

test('saving keeps the photos that another device changed while the socket was down', async () => {
  const { member } = await edit();
  network.stopSockets();
  const { path } = await member.upload('/me/photos', await samplePhoto());
  await member.call('PATCH', '/me/profile', { photoPaths: [path] });
  await addPhoto();
  await press('Save changes');
  await editorIsGone();

  const { photoPaths } = await profileOf(member);
  expect(photoPaths).toEqual([expect.any(String), path]);
  expect(photoPaths).not.toContain(member.profile.photoPaths[0]);
});

test('text typed during a slow save is kept, and can be saved too', async () => {
  const { member } = await edit();
  await type('Bio', 'Night swims');
  const release = network.holdNextReply('PATCH /api/me/profile');
  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));
  await waitFor(() => expect(network.requests).toContain('PATCH /api/me/profile'));
  await type('Bio', 'Night swims and toast');
  release();

  await sees(/Save again to keep it too/);
  await press('Save changes');
  await editorIsGone();
  expect((await profileOf(member)).bio).toBe('Night swims and toast');
});

describe('a verified member', () => {
  async function editVerified() {
    const { member, store } = await edit();
    const moderator = await createAccount({ moderator: true });
    const selfie =
      '-v error -f lavfi -i color=size=64x64:duration=2 -movflags frag_keyframe -f mp4 -';
    await member.call('POST', '/me/verification/pose');
    const { id } = await member.upload(
      '/me/verification',
      execFileSync('ffmpeg', selfie.split(' ')),
    );
    await moderator.call('POST', `/moderation/verifications/${id}/approve`, {});
    await waitFor(() => expect(store.getState().me.verification.status).toBe('verified'));
    return member;
  }

  test('is warned before a new birth date costs the badge', async () => {
    const member = await editVerified();
    await press('Birth date');
    await waitFor(() => datePicker.choose(new Date(1990, 0, 2)));
    await press('Save changes');
    await sees('This removes your verified badge');
    expect((await profileOf(member)).birthDate).toBe('1994-05-17');

    await press('Save anyway');
    await editorIsGone();
    expect(await member.call('GET', '/me')).toMatchObject({
      profile: { birthDate: '1990-01-02' },
      verification: { status: 'none' },
    });
    expect(await screen.findByLabelText(/^Verification\. Earn the badge/)).toBeOnTheScreen();
  });

  test('is warned before removing the last verified photo, but not for adding one', async () => {
    await editVerified();
    await addPhoto();
    await press('Save changes');
    await editorIsGone();
    expect(await screen.findByLabelText(/^Verification\. Verified/)).toBeOnTheScreen();

    await press('Edit profile');
    await press('Photo 1 of 2');
    await press('Remove photo');
    await press('Save changes');
    await sees('This removes your verified badge');
  });
});
