import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from '../../../jest/app';
import { appleAccount, crashlytics, googleAccount, network } from '../../../jest/fakes';
import { fileOnPhone } from '../../../jest/files';
import { setUpServer } from '../../../jest/server';
import { press } from '../../../jest/user';
import { signOut } from '../../redux/session/sessionApi';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const kid = randomUUID();
const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;

setUpServer({
  providerKey: { ...publicKey.export({ format: 'jwk' }), kid },
  env: {
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
    APPLE_SIGN_IN_CLIENT_ID: 'app.example',
    APPLE_SIGN_IN_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_KEY_FILE: fileOnPhone('key.p8', appleKey.export({ type: 'pkcs8', format: 'pem' }))
      .path,
  },
});

const issuer = (fixed) => (claims) => {
  const payload = {
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    ...fixed,
    ...claims,
  };
  const signed = [{ alg: 'RS256', kid }, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
};
const googleToken = issuer({ iss: 'https://accounts.google.com', azp: 'phone-client' });
const appleToken = issuer({ iss: 'https://appleid.apple.com', aud: 'app.example' });

async function signInWithGoogle() {
  const app = await launchApp();
  googleAccount.issueToken = googleToken;
  await press('Continue with Google');
  await screen.findByLabelText('First name');
  return app;
}

test('signing out of the app signs out of Google too', async () => {
  const { store } = await signInWithGoogle();
  expect(googleAccount.signedIn).toBe(true);

  await store.dispatch(signOut());
  await waitFor(() => expect(googleAccount.signedIn).toBe(false));
});

test('deleting the account revokes Google’s access', async () => {
  await signInWithGoogle();
  await press('Settings');
  await press('Delete account');
  await press('Delete my account');

  await screen.findByText('Your account has been deleted.');
  expect(googleAccount.revoked).toBe(true);
});

test('a provider’s failure is explained, and recorded as a non-fatal error', async () => {
  await launchApp();
  googleAccount.issueToken = () => Promise.reject(new Error('DEVELOPER_ERROR'));
  await press('Continue with Google');

  expect(await screen.findByText(/That sign-in didn’t go through/)).toBeOnTheScreen();
  expect(crashlytics.errors).toMatchObject([{ message: 'DEVELOPER_ERROR' }]);
});

if (Platform.OS === 'ios') {
  test('Apple signs in with the server’s nonce', async () => {
    await launchApp();
    appleAccount.issueToken = appleToken;
    await press('Continue with Apple');

    expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
  });
} else {
  test('Apple is not offered', async () => {
    await launchApp();
    await screen.findByText('Continue with Google');

    expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen();
  });
}

test('signing in with a provider ends well though each reply is lost', async () => {
  await launchApp();
  const provider = Platform.OS === 'ios' ? 'Apple' : 'Google';
  googleAccount.issueToken = googleToken;
  appleAccount.issueToken = appleToken;
  network.loseNextReply('POST /api/auth/nonce');
  network.loseNextReply(`POST /api/auth/${provider.toLowerCase()}`);
  await press(`Continue with ${provider}`);
  expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
  expect(network.requests).toContain('POST /api/requests/outcome');
});
