import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createAccount, createMember, newEmail } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { press, type } from '../../../jest/user';

setUpServer();

const welcomeIsGone = () =>
  waitFor(() => expect(screen.queryByLabelText('Sign-in code')).not.toBeOnTheScreen());

async function askForCode(email) {
  await type('E-mail address', email);
  await press('Continue with e-mail');
  await screen.findByText('Check your e-mail');
}

test('a new account signs in with an untidy address and a code pasted with spaces', async () => {
  const email = newEmail();
  const { store } = await launchApp();
  await askForCode(`  ${email.toUpperCase()} `);
  await type('Sign-in code', ` ${(await server.codeFor(email)).replace(/(...)/, '$1 ')} `);
  await press('Sign in');

  await welcomeIsGone();
  await waitFor(() =>
    expect(store.getState().me).toMatchObject({ user: { email }, profile: null }),
  );
  expect(screen.queryByLabelText('Discover')).not.toBeOnTheScreen();
});

test('a returning member lands on the tabs, using the code that the demo shows', async () => {
  const member = await createMember();
  await launchApp();
  await askForCode(member.email);
  await press('Use this code');

  expect(await screen.findByLabelText('Discover')).toBeOnTheScreen();
});

test('reopening the app keeps the code step, and Persian digits sign in', async () => {
  const email = newEmail();
  const first = await launchApp();
  await askForCode(email);
  await first.close();

  const { store } = await launchApp();
  const code = await server.codeFor(email);
  await type(
    'Sign-in code',
    code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]),
  );
  await press('Sign in');
  await welcomeIsGone();
  expect(store.getState().awaitedCode.email).toBe('');
});

test('after five codes there is a box for one of them', async () => {
  const email = newEmail();
  for (let i = 0; i < 5; i++) await server.call('POST', '/api/auth/email', { body: { email } });
  await launchApp();
  await askForCode(email);
  expect(screen.getByText(/We sent no new code/)).toBeOnTheScreen();
  await type('Sign-in code', await server.codeFor(email));
  await press('Sign in');
  await welcomeIsGone();
});

test('a mistyped address is refused before anything is sent', async () => {
  await launchApp();
  await type('E-mail address', 'robin@example');
  await press('Continue with e-mail');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
  expect(network.requests).not.toContain('POST /api/auth/email');
});

test('a wrong code says so, and going back keeps the address', async () => {
  const email = newEmail();
  await launchApp();
  await askForCode(email);
  await type('Sign-in code', (await server.codeFor(email)) === '000000' ? '111111' : '000000');
  await press('Sign in');
  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();

  await press('Use another address');
  expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
});

test('with no connection the address stays, and works once the connection is back', async () => {
  const email = newEmail();
  await launchApp();
  network.goOffline();
  await type('E-mail address', email);
  await press('Continue with e-mail');
  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();

  network.goOnline();
  await press('Continue with e-mail');
  expect(await screen.findByText(new RegExp(`sent a code to ${email}`))).toBeOnTheScreen();
});

test('blocking an account signs its open app out and says why', async () => {
  const [member, moderator] = [await createMember(), await createAccount({ moderator: true })];
  await launchApp({ as: member });
  await moderator.call('POST', `/moderation/users/${member.id}/block`, { reason: 'Spam' });

  expect(await screen.findByText(/blocked by a moderator/)).toBeOnTheScreen();
  expect(await screen.findByRole('link', { name: 'Contact support' })).toBeOnTheScreen();
});

test('a blocked member who comes back with a plus tag is told why, and stays out', async () => {
  const [member, moderator] = [await createMember(), await createAccount({ moderator: true })];
  await moderator.call('POST', `/moderation/users/${member.id}/block`, {
    reason: 'Asked for money',
  });
  const { store } = await launchApp();
  await askForCode(member.email.replace('@', '+again@'));
  await press('Use this code');

  expect(await screen.findByText('Your account is blocked')).toBeOnTheScreen();
  expect(screen.getByText(/Asked for money/)).toBeOnTheScreen();
  expect(store.getState().session.userId).toBeNull();
});
