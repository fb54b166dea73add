import { clip } from '../../server/testing/videos.js';
import { expect, ok } from '../fixtures.js';
import { emptyPhotoQueue, emptyQueues } from '../queues.js';
import { button, meOf, neighbours, sees } from './steps.js';

const reviewing = (page, name) =>
  expect(page.getByRole('heading', { name: new RegExp(`^${name}, \\d+`) })).toBeVisible();

export const MODERATION_JOURNEYS = {
  'working through a queue': {
    sends: [
      'POST /moderation/{queue}/{id}/approve',
      'POST /moderation/{queue}/{id}/approve',
      'POST /moderation/{queue}/{id}/reject',
      'POST /moderation/{queue}/{id}/reject',
      'POST /moderation/users/{userId}/block',
      'POST /moderation/{queue}/{id}/skip',
    ],
    async run({ member, town, start, tap, strike, settled }) {
      await emptyQueues({ member });
      const members = await neighbours({ member, town }, [
        'Ada',
        'Bo',
        'Cy',
        'Dee',
        'Eli',
        'Fay',
        'Gus',
      ]);
      const selfie = await clip();
      for (const one of members) {
        await ok(one.post('/me/verification/pose'));
        await ok(one.upload('/me/verification', selfie));
      }
      const page = await start(await member({ moderator: true, profile: null }));
      await reviewing(page, 'Ada');
      await tap(button(page, 'Approve'));
      await reviewing(page, 'Bo');
      await strike(page, 'a');
      await reviewing(page, 'Cy');
      await tap(button(page, 'Reject'));
      await page.getByLabel('Another reason', { exact: true }).fill('Too dark.');
      await tap(button(page, 'Reject'));
      await reviewing(page, 'Dee');
      await tap(button(page, 'Reject'));
      await tap(page.getByRole('button', { name: /^The face isn’t/ }));
      await reviewing(page, 'Eli');
      await tap(button(page, 'Block account'));
      await tap(page.getByRole('button', { name: /^Fake profile/ }));
      await reviewing(page, 'Fay');
      await tap(button(page, 'Skip'));
      await reviewing(page, 'Gus');

      await settled(6);
      await expect(page.getByText(/not saved|wasn’t saved/)).toHaveCount(0);
      expect((await meOf(members[6])).verification.status).toBe('pending');
    },
  },

  'confirming a grid of photos': {
    sends: ['POST /moderation/photos/decide'],
    async run({ member, start, tap }) {
      const moderator = await member({ moderator: true, profile: null });
      await emptyPhotoQueue(moderator);
      await member({ displayName: 'Ada' });
      const page = await start(moderator);
      await page.getByRole('tab', { name: 'Photos' }).click();
      await expect(button(page, 'Keep 1')).toBeVisible();
      // The next grid, which a second tap must not confirm unseen.
      await member({ displayName: 'Bo' });
      await tap(button(page, 'Keep 1'));
      await expect(button(page, /^Photo 1, .?Bo/)).toBeVisible();
      await expect(page.getByText(/decided or withdrawn meanwhile/)).toHaveCount(0);
    },
  },

  'acting on a member, who answers': {
    sends: [
      'POST /moderation/users/{userId}/remove',
      'POST /moderation/decisions/{id}/reverse',
      'POST /moderation/users/{userId}/warn',
      'POST /me/warnings/{id}/acknowledge',
      'POST /moderation/users/{userId}/suspend',
      'POST /auth/email',
      'POST /auth/email/verify',
      'POST /appeals',
      'POST /moderation/users/{userId}/unblock',
    ],
    async run({ member, start, tap }) {
      const dee = await member({ displayName: 'Dee', bio: 'Night swims' });
      const phone = await start(dee);
      const moderator = await member({ moderator: true, profile: null });
      const desk = await start(moderator, { path: `/moderation/members/${dee.id}` });
      async function take(step, reason, done) {
        await tap(button(desk, step));
        await tap(button(desk.getByRole('dialog'), reason));
        await sees(desk, done);
      }
      await desk.getByRole('checkbox', { name: 'Remove bio' }).click();
      await take(/^Remove \d/, /^Spam or scam/, 'Removed.');
      await take(/^Reverse/, /^It was a mistake/, 'Decision reversed.');
      await take('Warn', /^Spam or scam/, 'Warning sent.');
      await tap(button(phone, 'I understand'));
      await expect(phone).toHaveURL('/discover');

      await take('Suspend', /^Spam or scam/, 'Account suspended.');
      await phone.getByLabel('E-mail address').waitFor({ state: 'attached' });
      await phone.goto('/');
      await phone.getByLabel('E-mail address').fill(dee.email);
      await tap(button(phone, 'Continue with e-mail'));
      await tap(button(phone, 'Use this code'));
      await phone.getByLabel('Why is the decision wrong?').fill('I sold nothing.');
      await tap(button(phone, 'Send appeal'));
      await sees(phone, /Your appeal is with our moderators/);
      await take('Restore account', /^It was a mistake/, 'Account restored.');
    },
  },
};
