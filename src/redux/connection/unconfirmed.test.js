import { reaches, startStore } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createMember } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { commonStrings } from '../../common/strings/common';
import { profileApi } from '../profile/profileApi';

setUpServer();

const SAVE = 'PATCH /api/me/profile';
const saves = () => network.requests.filter((line) => line === SAVE);

async function start() {
  const member = await createMember();
  const app = await startStore({ as: member });
  const save = () =>
    app.store.dispatch(profileApi.endpoints.updateProfile.initiate({ bio: 'New' }));
  const storedBio = async () => (await member.call('GET', '/me')).profile.bio;
  return { app, save, storedBio };
}

test('a lost reply is fetched, and a request that never arrived is told as not done', async () => {
  const { save, storedBio } = await start();
  network.failNext(SAVE);
  expect((await save()).error.code).toBe('offline');
  expect(await storedBio()).not.toBe('New');

  network.loseNextReply(SAVE);
  expect((await save()).data.bio).toBe('New');
  expect(saves()).toHaveLength(2);
});

test('with no way to ask, the outcome is told on reconnecting, and a retry is not sent', async () => {
  const { app, save } = await start();
  network.goOfflineAfter(SAVE);
  expect((await save()).error.code).toBe('unconfirmed');

  network.goOnline();
  await reaches(app, {
    toast: { message: commonStrings.outcomes.done },
    me: { profile: { bio: 'New' } },
  });
  expect((await save()).data.bio).toBe('New');
  expect(saves()).toHaveLength(1);
});

test('while offline a change is not attempted, so it is never in doubt', async () => {
  const { app, save } = await start();
  network.goOffline();
  await reaches(app, { connection: { online: false } });
  expect((await save()).error.code).toBe('offline');
  expect(saves()).toEqual([]);
});
