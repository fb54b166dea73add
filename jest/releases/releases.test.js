import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../app';
import { say, storedMessages } from '../chat';
import { asyncStorage, keychain, network } from '../fakes';
import { setUpServer } from '../server';
import { openTab, press, sees } from '../user';
import { createScene, refreshTokenFor } from './scene';

const RELEASES = join(__dirname, '../../e2e/releases');

setUpServer();

async function restorePhone(version, { me, ids }) {
  let json = readFileSync(join(RELEASES, version, 'phone.json'), 'utf8');
  for (const [name, id] of Object.entries(JSON.parse(json).ids)) {
    json = json.replaceAll(id, ids[name]);
  }
  const phone = JSON.parse(json);
  for (const [name, items] of Object.entries(phone.storage)) {
    asyncStorage.databases.set(name, new Map(Object.entries(items)));
  }
  const password = await refreshTokenFor(me);
  for (const item of phone.keychain) keychain.items.set(item.service, { ...item, password });
}

test.each(readdirSync(RELEASES))(
  'a phone last used with %s opens offline on what it saved, then sends what was waiting',
  async (version) => {
    const scene = await createScene();
    const { me, noor, ines, match } = scene;
    await say(noor, match, 'See you at six');
    await restorePhone(version, scene);

    network.goOffline();
    await launchApp();
    await screen.findAllByText(/Omar/);
    expect(screen.queryByText(/Ines/)).not.toBeOnTheScreen();
    await openTab('Matches');
    await press(/^Noor,/);
    await sees('See you at six');
    await sees('sending');
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();

    network.goOnline();
    await waitFor(async () => {
      const messages = await storedMessages(noor, match);
      expect(messages.map(({ body }) => body)).toEqual(['See you at six', 'From the plane']);
      const { items } = await ines.call('GET', '/matches');
      expect(items.map(({ profile }) => profile.userId)).toEqual([me.id]);
    });
  },
);
