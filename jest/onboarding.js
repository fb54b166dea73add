// Onboarding's steps, as a new member takes them.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import { datePicker, gallery, geolocation } from './fakes';
import { photoOnPhone } from './files';
import { here } from './members';
import { press, sees, type } from './user';

export async function fillBasics({ name = '  Noor ', age = 30, seeking = 'Men' } = {}) {
  await type('First name', name);
  await press('Birth date');
  await waitFor(() => datePicker.choose(subYears(new Date(), age)));
  fireEvent(screen.getByLabelText('Gender'), 'valueChange', 'woman');
  await press(seeking, 'checkbox');
  await press('Continue');
}

export async function reachPhotos({ bio = 'Tide pools 🌊', goal, ...basics } = {}) {
  await fillBasics(basics);
  if (goal) await press(goal, 'radio');
  await type('Bio', bio);
  await press('Continue');
  await sees('Show your best side');
}

export async function reachCauses(details) {
  await reachPhotos(details);
  gallery.willPick(await photoOnPhone());
  await press('Add photos');
  await screen.findByLabelText('Photo 1 of 1');
  await press('Continue');
}

export async function reachPlace(details) {
  await reachCauses(details);
  await press(/Oceans/, 'checkbox');
  await press('Continue');
  await sees('Where are you?');
}

export async function finishHere() {
  geolocation.position = here();
  await press('Use my location');
  await sees('Your current location');
  await finish();
}

export async function finish() {
  await press(/I agree/, 'checkbox');
  await press('Start meeting people');
}
