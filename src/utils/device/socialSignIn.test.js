import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { appleAccount, googleAccount } from '../../../jest/fakes';
import {
  availableProviders,
  revokeGoogleAccess,
  signInWith,
  signOutOfGoogle,
} from './socialSignIn';

const settings = {
  apple: true,
  google: { webClientId: 'web-id', iosClientId: 'ios.apps.googleusercontent.com' },
};
const fetchNonce = async () => 'raw-nonce';

test.each([
  [settings, { ios: ['apple', 'google'], android: ['google'] }],
  [
    { apple: false, google: { webClientId: 'web-id', iosClientId: null } },
    { ios: [], android: ['google'] },
  ],
  [
    { apple: false, google: null },
    { ios: [], android: [] },
  ],
])('offers only what can work: %j', (configured, offered) => {
  expect(availableProviders(configured)).toEqual(offered[Platform.OS]);
});

if (Platform.OS === 'ios') {
  test.each([['app.giftdating'], ['com.googleusercontent.apps.another']])(
    'a build whose URL scheme is %s does not offer Google',
    (scheme) => {
      googleAccount.urlSchemes = [scheme];
      expect(availableProviders(settings)).toEqual(['apple']);
    },
  );

  test('Apple signs the nonce’s hash, and the server gets it raw', async () => {
    appleAccount.issueToken = ({ nonce }) => `token for ${nonce}`;
    expect(await signInWith('apple', settings, fetchNonce)).toEqual({
      idToken: `token for ${createHash('sha256').update('raw-nonce').digest('hex')}`,
      nonce: 'raw-nonce',
      authorizationCode: 'apple-authorization-code',
    });
  });
}

test('Google’s token is issued for the web client', async () => {
  googleAccount.issueToken = ({ aud }) => `token for ${aud}`;
  expect(await signInWith('google', settings, fetchNonce)).toEqual({ idToken: 'token for web-id' });
});

test.each(availableProviders(settings))('%s: cancelling is null, no token an error', async (id) => {
  expect(await signInWith(id, settings, fetchNonce)).toBeNull();
  appleAccount.issueToken = googleAccount.issueToken = () => null;
  await expect(signInWith(id, settings, fetchNonce)).rejects.toThrow('no identity token');
});

test('deletion revokes Google’s access, also after a relaunch', async () => {
  googleAccount.signedIn = true;
  await revokeGoogleAccess(settings);
  expect(googleAccount.revoked).toBe(true);
});

test('a later member’s deletion leaves an earlier member’s access alone', async () => {
  googleAccount.signedIn = true;
  await signOutOfGoogle(settings);
  await revokeGoogleAccess(settings);
  expect(googleAccount).toMatchObject({ signedIn: false, revoked: false });
});
