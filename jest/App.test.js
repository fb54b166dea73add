// The main journey. Two people take turns on the fake phone, and only its native modules are fakes.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from './app';
import { appStore, network } from './fakes';
import { createAccount, newEmail } from './members';
import { finishHere, reachPlace } from './onboarding';
import { server, setUpServer } from './server';
import { confirm, openTab, press, sees, type } from './user';

setUpServer();

async function signIn(email) {
  await type('E-mail address', email);
  await press('Continue with e-mail');
  await sees('Check your e-mail');
  await type('Sign-in code', await server.codeFor(email));
  await press('Sign in');
}

async function signUp(email, name) {
  await signIn(email);
  await reachPlace({ name, seeking: 'Women', bio: 'Tide pools and long lunches.' });
  await finishHere();
}

async function signOut() {
  await openTab('My Profile');
  await press('Settings');
  await press('Sign out');
  await sees('Sign out?');
  confirm('Sign out');
}

async function say(text) {
  await type('Message', text);
  await press('Send');
  await sees(/Sent$/);
}

test('two people sign up, and one buys credits and sends a rose, which opens their chat', async () => {
  const [ada, bo] = [newEmail(), newEmail()];
  // Outside the demo the app buys from the phone's own store.
  network.amendReplies('GET /api/config', { demo: false });
  await launchApp();
  appStore.issueReceipt = async ({ productId }) => {
    const { token } = await createAccount({ email: ada });
    const body = { productId, platform: Platform.OS };
    return (await server.call('POST', '/demo/receipts', { body, token })).receipt;
  };

  await signUp(bo, 'Bo');
  await signOut();
  await signUp(ada, 'Ada');
  await press('Send a gift to Bo');
  await type('Add a note (optional)', 'For the tide pools');
  await press('Get credits for the rose');
  await press('Buy 30 credits, $2.99');
  await press('Back to your gift');
  await press('Send rose · 10 credits');
  await sees('Your gift is waiting');
  await openTab('Gifts');
  await screen.findByLabelText('20 credits');
  await signOut();

  await signIn(bo);
  await openTab('Gifts');
  await press('Accept Ada’s gift');
  await sees('Ada sent you a rose');
  await say('Low tide is at six');
  await press('Back');
  await signOut();

  await signIn(ada);
  await openTab('Matches');
  await press(/Low tide is at six/);
  await sees('You sent a rose');
  await sees('For the tide pools');
  await say('See you there');
}, 180_000);
