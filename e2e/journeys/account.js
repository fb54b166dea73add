import { randomUUID } from 'node:crypto';
import { clip } from '../../server/testing/videos.js';
import { expect } from '../fixtures.js';
import { chooseCity, choosePhotos, fillBasics, jpeg } from '../steps/signUp.js';
import { button, meOf, sees } from './steps.js';

const newEmail = () => `${randomUUID()}@example.com`;
const onStep = (page, step) =>
  expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();

export const ACCOUNT_JOURNEYS = {
  'signing up, and out': {
    sends: [
      'POST /auth/email',
      'POST /auth/email/verify',
      'POST /me/photos',
      'PUT /me/profile',
      'POST /auth/sign-out',
    ],
    async run({ start, tap }) {
      const page = await start();
      await page.getByLabel('E-mail address').fill(newEmail());
      await tap(button(page, 'Continue with e-mail'));
      await tap(button(page, 'Use this code'));
      await fillBasics(page);
      await tap(button(page, 'Continue'));
      await onStep(page, 2);
      await tap(button(page, 'Continue'));
      await choosePhotos(page, await jpeg(0));
      await expect(button(page, 'Photo 1 of 1')).toBeVisible();
      await tap(button(page, 'Back'));
      await onStep(page, 2);
      await button(page, 'Continue').click();
      await onStep(page, 3);
      await tap(button(page, 'Continue'));
      await page.getByRole('checkbox', { name: /^Animal welfare/ }).click();
      await tap(button(page, 'Continue'));
      await chooseCity(page, 'Portland, Maine, United States');
      await page.getByRole('checkbox', { name: /^I agree/ }).click();
      await tap(button(page, 'Start meeting people'));
      await expect(page).toHaveURL('/discover');

      await page.goto('/settings');
      await tap(page.getByRole('button', { name: /^Sign out/ }));
      await sees(page, 'Sign out?');
      await tap(button(page, 'Sign out'));
      await expect(page.getByLabel('E-mail address')).toBeVisible();
    },
  },

  'changing the profile and settings, and deleting the account': {
    sends: [
      'PATCH /me/profile',
      'PATCH /me/profile',
      'POST /me/email',
      'POST /me/email/verify',
      'PATCH /me/notifications',
      'DELETE /me',
      'POST /auth/sign-out',
    ],
    async run({ member, start, tap }) {
      const ada = await member();
      const page = await start(ada, { path: '/me' });
      await tap(button(page, 'Edit profile'));
      await page.getByLabel('Bio').fill('Night swims');
      await tap(button(page, 'Save changes'));
      await expect(page).toHaveURL('/me');
      await sees(page, 'Night swims');

      await tap(button(page, 'Settings'));
      const pause = page.getByRole('switch', { name: /^Pause/ });
      await tap(pause);
      await expect(pause).toBeChecked();
      await expect.poll(async () => (await meOf(ada)).profile.paused).toBe(true);

      const email = newEmail();
      await tap(page.getByRole('button', { name: /^Change e-mail/ }));
      await page.getByLabel('New e-mail address').fill(email);
      await tap(button(page, 'Send a code'));
      await tap(button(page, 'Use this code'));
      await sees(page, `Signed in as ${email}`);

      await tap(page.getByRole('button', { name: /^Notifications/ }));
      const reminders = page.getByRole('switch', { name: 'Reminders' });
      await tap(reminders);
      await expect
        .poll(async () => (await ada.get('/me/notifications')).body.reminders)
        .toBe(false);
      await expect(reminders).not.toBeChecked();
      await tap(button(page, 'Back'));

      await tap(button(page, 'Delete account'));
      await tap(button(page, 'Delete my account'));
      await sees(page, 'Your account has been deleted.');
      await expect(page.getByText(/sign-in has expired/)).toBeHidden();
    },
  },

  'a video and a verification': {
    sends: [
      'POST /me/video',
      'DELETE /me/video',
      'POST /me/verification/pose',
      'POST /me/verification',
    ],
    async run({ member, start, tap }) {
      const permissions = ['camera', 'microphone'];
      const page = await start(await member(), { path: '/me/video', permissions });
      const choosing = page.waitForEvent('filechooser');
      await tap(button(page, 'Choose a video'));
      const file = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: await clip() };
      await (await choosing).setFiles(file);
      await tap(button(page, 'Upload'));
      await sees(page, /^In review$/);
      await tap(button(page, 'Delete video'));
      await tap(button(page, 'Delete'));
      await expect(button(page, 'Record a video')).toBeVisible();

      await page.goto('/me/verification');
      await tap(button(page, 'Get verified'));
      await tap(button(page, 'Start recording'));
      await sees(page, /0:(0\d|1[0-2]) left/);
      await tap(button(page, 'Stop recording'));
      await tap(button(page, 'Send for review'));
      await sees(page, /^Pending$/);
    },
  },
};
