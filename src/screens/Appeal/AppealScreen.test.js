// How a member hears from a moderator, and answers.
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createAccount, createMember } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { press, sees, type } from '../../../jest/user';

setUpServer();

async function moderate(member, step, body) {
  const moderator = await createAccount({ moderator: true });
  await moderator.call('POST', `/moderation/users/${member.id}/${step}`, body);
}

test('each warning covers the open app until it is acknowledged', async () => {
  const me = await createMember();
  await launchApp({ as: me });
  await moderate(me, 'warn', { reason: 'Stop asking for addresses' });
  await sees('Stop asking for addresses');
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();

  network.failNext(/acknowledge/);
  await press('I understand');
  await sees(/can’t reach the server/);
  await press('I understand');
  await waitFor(() =>
    expect(screen.queryByText('Stop asking for addresses')).not.toBeOnTheScreen(),
  );
  expect((await me.call('GET', '/me')).warning).toBeNull();
  await sees(/No one new nearby/);
});

test('a suspended member is signed out, reads why at sign-in, and appeals', async () => {
  const me = await createMember();
  await launchApp({ as: me });
  await moderate(me, 'suspend', { reason: 'Spam or scam', days: 7 });
  await sees(/Sign in to see why, and to appeal/);
  await type('E-mail address', me.email);
  await press('Continue with e-mail');
  await press('Use this code');

  await sees('Your account is suspended');
  await sees('Spam or scam');
  await press('Send appeal');
  await sees('Tell us why the decision was wrong.');
  await type('Why is the decision wrong?', 'That was a joke between friends.');
  network.loseNextReply('POST /api/appeals');
  await press('Send appeal');
  await sees(/Your appeal is with our moderators/);
  await press('Done');
  await waitFor(() =>
    expect(screen.queryByText('Your account is suspended')).not.toBeOnTheScreen(),
  );
});
