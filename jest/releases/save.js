// Run by scripts/save-release.mjs: uses the app, goes offline, and saves what the phone then holds.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../app';
import { say } from '../chat';
import { asyncStorage, keychain, network } from '../fakes';
import { setUpServer } from '../server';
import { openTab, press, sees, type } from '../user';
import { createScene } from './scene';

setUpServer();

test('save the phone', async () => {
  const { me, noor, match, ids } = await createScene();
  await say(noor, match, 'See you at six');
  const app = await launchApp({ as: me });
  await screen.findAllByText(/Ines/);
  await openTab('Matches');
  await press(/^Noor,/);
  await screen.findByLabelText('Message');
  await waitFor(() => expect(JSON.stringify(app.store.getState().chats)).toContain('at six'));

  network.goOffline();
  await type('Message', 'From the plane');
  await press('Send');
  await sees('sending');
  await type('Message', 'Half a thought');
  await press('Back');
  await openTab('Discover');
  await press(/^Like/);
  await waitFor(() => expect(app.store.getState().swipes).toHaveLength(1));
  await app.close();

  const phone = {
    ids,
    keychain: [...keychain.items.values()].map(({ service, username }) => ({ service, username })),
    storage: Object.fromEntries(
      [...asyncStorage.databases].map(([name, items]) => [name, Object.fromEntries(items)]),
    ),
  };
  writeFileSync(
    join(process.env.RELEASE_FOLDER, 'phone.json'),
    `${JSON.stringify(phone, null, 1)}\n`,
  );
}, 180_000);
