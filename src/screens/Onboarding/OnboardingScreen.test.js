import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PLAIN_PROFILE } from '../../../e2e/people';
import { launchApp } from '../../../jest/app';
import { gallery, geolocation, network, permissions, system } from '../../../jest/fakes';
import { fileOnPhone, photoOnPhone } from '../../../jest/files';
import { createAccount, here, samplePhoto } from '../../../jest/members';
import {
  fillBasics,
  finish,
  finishHere,
  reachCauses,
  reachPhotos,
  reachPlace,
} from '../../../jest/onboarding';
import { server, setUpServer } from '../../../jest/server';
import { press, sees, type } from '../../../jest/user';
import { signOut } from '../../redux/session/sessionApi';

setUpServer();

const profileOf = async (account) => (await account.call('GET', '/me')).profile;

async function begin() {
  const account = await createAccount();
  return { account, ...(await launchApp({ as: account })) };
}

test('a new member finishes every step and lands on Discover', async () => {
  const { account, store } = await begin();
  await reachPlace();
  await finishHere();

  expect(await screen.findByLabelText('My Profile')).toBeOnTheScreen();
  const profile = await profileOf(account);
  expect(profile).toMatchObject({
    displayName: 'Noor',
    gender: 'woman',
    seekingGenders: ['man'],
    bio: 'Tide pools 🌊',
    causeIds: ['oceans'],
    photoPaths: [expect.any(String)],
  });
  expect(profile.lat).toBeCloseTo(here().lat, 2);
  expect(store.getState().profileDraft.values.displayName).toBe('');
});

test('someone born 17 years ago gets an age error and goes no further', async () => {
  await begin();
  await fillBasics({ age: 17 });

  await sees('You must be 18 or older to join.');
  expect(screen.queryByLabelText('Bio')).not.toBeOnTheScreen();
  await waitFor(() => expect(network.requests).toContain('POST /api/me/age-check'));
});

test('refusing the location leads to a search for the city', async () => {
  const { account } = await begin();
  await reachPlace();
  permissions.refuse('location');
  await press('Use my location');
  await sees(/Search for your city instead/);
  await type('City name', ' portland');
  await press('Portland, Maine, United States');
  await finish();

  await screen.findByLabelText('My Profile');
  expect(await profileOf(account)).toMatchObject({ city: 'Portland', lng: expect.closeTo(-70, 0) });
});

test('a failed upload holds the step, keeps its file, and goes up on Retry', async () => {
  await begin();
  await reachPhotos();
  network.failNext('POST /api/me/photos');
  gallery.willPick(await photoOnPhone('beach.jpg'), fileOnPhone('notes.jpg', 'Buy milk'));
  await press('Add photos');
  await sees(/notes\.jpg: That file is not a photo/);
  await press('Continue');
  await sees('Retry or remove the photo that did not upload.');

  await press('Retry beach.jpg');
  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(gallery.opened).toHaveLength(1);
});

test('refused words are shown on the step where they were typed', async () => {
  await begin();
  await fillBasics();
  await type('Bio', 'Go kill yourself');
  await press('Continue');
  await sees(/Please rephrase this/);
  expect(screen.getByDisplayValue('Go kill yourself')).toBeOnTheScreen();
});

test('a refusal at the end leads back to its step, with everything kept', async () => {
  const { account, store } = await begin();
  await reachPlace();
  const [{ path }] = store.getState().profileDraft.values.photos;
  await server.advanceClock(2 * 24 * 3600);
  await finishHere();

  await sees(/no longer available/);
  expect(store.getState().profileDraft.values).toMatchObject({
    photos: [{ path }],
    bio: 'Tide pools 🌊',
  });
  await press('Back');
  expect(await screen.findByDisplayValue('Tide pools 🌊')).toBeOnTheScreen();
  expect(await profileOf(account)).toBeNull();
});

test('the goal and a cause’s line are saved, and nothing is without consent', async () => {
  const { account } = await begin();
  await reachCauses({ goal: 'A life partner' });
  await press(/Oceans/, 'checkbox');
  await type('Oceans: why it matters to me', 'a'.repeat(141));
  await press('Continue');
  await sees('Use at most 140 characters.');
  await type('Oceans: why it matters to me', 'I learned to swim in one.');
  await press('Continue');
  geolocation.position = here();
  await press('Use my location');
  await sees('Your current location');
  await press('Start meeting people');
  await sees(/We need your agreement/);
  expect(network.requests).not.toContain('PUT /api/me/profile');

  await finish();
  await screen.findByLabelText('My Profile');
  expect(await account.call('GET', '/me/export')).toMatchObject({
    user: { consentedAt: expect.any(String) },
    profile: { lookingFor: 'life_partner', causeNotes: { oceans: 'I learned to swim in one.' } },
  });
});

test('finishing an old draft leaves the profile that another device made', async () => {
  const { account } = await begin();
  await reachPlace();
  network.stopSockets();
  const { path } = await account.upload('/me/photos', await samplePhoto());
  await account.call('PUT', '/me/profile', { ...PLAIN_PROFILE, ...here(), photoPaths: [path] });
  await finishHere();

  await sees(/already finished your profile/);
  await screen.findByLabelText('My Profile');
  expect((await profileOf(account)).displayName).toBe(PLAIN_PROFILE.displayName);
});

test('closing the app loses nothing, and the next account sees none of it', async () => {
  const first = await begin();
  await reachPlace();
  await first.close();

  const second = await launchApp();
  await sees('Where are you?');
  if (Platform.OS === 'android') system.pressBack();
  else await press('Back');
  expect(await screen.findByRole('checkbox', { name: /Oceans/ })).toBeChecked();

  await second.store.dispatch(signOut());
  await second.close();
  await begin();
  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('');
});

test('causes can be chosen while their charities are missing, and a retry brings them', async () => {
  network.failNext(/GET \/api\/charities/);
  await begin();
  await reachCauses();

  await sees(/The charities didn’t load/);
  await press(/Oceans/, 'checkbox');
  await press('Try again');
  await sees('Ripplenook Wells');
  expect(screen.queryByText(/didn’t load/)).not.toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Oceans/ })).toBeChecked();
});
