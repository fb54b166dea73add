import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { Linking } from 'react-native';
import { launchApp } from '../../../jest/app';
import { keychain, network, permissions, shareSheet } from '../../../jest/fakes';
import { createAccount, createMember, newEmail } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { press, sees, type } from '../../../jest/user';

setUpServer();

async function openSettings(fields) {
  const member = await createMember(fields);
  await launchApp({ as: member });
  fireEvent.press(await screen.findByLabelText('My Profile'));
  await press('Settings');
  return member;
}

test('a notification switch is saved, and moves back when it cannot be', async () => {
  const member = await openSettings();
  await press(/^Notifications/);
  await press('Messages', 'switch');
  await waitFor(async () =>
    expect(await member.call('GET', '/me/notifications')).toMatchObject({
      messages: false,
      gifts: true,
    }),
  );

  network.failNext('PATCH /api/me/notifications');
  await press('Gifts', 'switch');
  await sees(/can’t reach the server/);
  expect(screen.getByRole('switch', { name: 'Gifts' })).toBeChecked();
});

test('refused notifications lead to the system’s settings', async () => {
  permissions.refuse('notifications');
  await openSettings();
  await press(/^Notifications/);
  await press('Turn on notifications');
  await press('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('pausing hides the member from Discover, and My Profile says so', async () => {
  const [member, other] = [await openSettings(), await createMember()];
  await press(/Pause my profile/, 'switch');
  await press('Back');

  await sees(/Your profile is paused/);
  const { items } = await other.call('GET', '/discover');
  expect(items.map(({ userId }) => userId)).not.toContain(member.id);
});

test('the data download is a ZIP with the photos in the share sheet, in any script', async () => {
  await openSettings({ bio: 'مرحبا 🌊' });
  await press(/Download my data/);

  await waitFor(() => expect(shareSheet.files).toHaveLength(1));
  const [{ type: fileType, bytes }] = shareSheet.files;
  const files = unzipSync(bytes);
  const { profile } = JSON.parse(strFromU8(files['data.json']));
  expect([fileType, profile.bio]).toEqual(['application/zip', 'مرحبا 🌊']);
  expect(files[profile.photos[0].file].length).toBeGreaterThan(0);
});

test('miles, and gifts from verified members only, are saved', async () => {
  const member = await openSettings();
  await press(/miles/, 'switch');
  await press(/verified members only/, 'switch');
  await waitFor(async () =>
    expect((await member.call('GET', '/me')).profile).toMatchObject({
      distanceUnit: 'mi',
      giftsFromVerifiedOnly: true,
    }),
  );
});

test('an address that is taken is explained and kept, and a free one replaces the old', async () => {
  const [, other, email] = [await openSettings(), await createAccount(), newEmail()];
  async function changeTo(address) {
    await type('New e-mail address', address);
    await press('Send a code');
    await sees('Check your e-mail');
    await type('Code', await server.codeFor(address));
    await press('Change my address');
  }
  await press('Change e-mail');
  await changeTo(other.email);
  await sees(/Another account uses that address/);
  await press('Use another address');
  expect(await screen.findByDisplayValue(other.email)).toBeOnTheScreen();

  await changeTo(email);
  await sees(`Signed in as ${email}`);
});

test('deletion warns about credits, survives a failure, and then signs out', async () => {
  const member = await openSettings({ credits: 25 });
  await press('Delete account');
  await sees(/You still have 25 credits/);
  network.failNext('DELETE /api/me');
  await press('Delete my account');
  await sees(/can’t reach the server/);

  await press('Delete my account');
  await sees('Your account has been deleted.');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  await expect(member.call('GET', '/me')).rejects.toThrow('401');
  await waitFor(() => expect(keychain.items.size).toBe(0));
});

test('someone with no profile can read the policies and sign out', async () => {
  await launchApp({ as: await createAccount() });
  await press('Settings');
  Linking.openURL.mockResolvedValue();
  await press('Child Safety Standards', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^http.*child/));
  expect(screen.queryByText('Blocked people')).not.toBeOnTheScreen();

  await press('Sign out');
  await sees('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
