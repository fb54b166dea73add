import { clip } from '../server/testing/videos.js';
import { expect, expectAccessible, ok, test } from './fixtures.js';
import { emptyQueues } from './queues.js';

test.beforeEach(emptyQueues);

const CAMERA = { permissions: ['camera', 'microphone'] };
const DESKTOP = { viewport: { width: 1280, height: 800 } };

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function choose(page, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await choosing).setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer });
}

/** Films until the timer shows `until`, and gives the camera's tracks. */
async function film(page, until) {
  await button(page, 'Start recording').click();
  const tracks = await page.locator('video').evaluateHandle((video) => video.srcObject.getTracks());
  await expect(page.getByText(until)).toBeVisible();
  await button(page, 'Stop recording').click();
  return tracks;
}

async function expectPlaying(video) {
  await expect
    .poll(() => video.evaluate(({ currentTime, videoWidth }) => currentTime > 0 && videoWidth > 0))
    .toBe(true);
}

test('70 seconds are refused before upload; 30 are reviewed, and then another member plays them', async ({
  member,
  open,
}) => {
  const ada = await member({ displayName: 'Ada' });
  const ben = await member({ displayName: 'Ben' });
  const page = await open(ada, { path: '/me/video' });
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/api/me/video') && uploads.push(request));
  await expect(page.getByText('Let them hear your voice')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Choose a video', await clip({ seconds: 70 }));
  await expect(page.getByText(/70 seconds long, and the limit is 60/)).toBeVisible();
  expect(uploads).toEqual([]);

  await choose(page, 'Choose a video', await clip({ seconds: 30 }));
  await expect(button(page, 'Upload')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Upload').click();
  await expect(page.getByText('In review', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect((await ok(ben.get(`/profiles/${ada.id}`))).videoUrl).toBeNull();

  const desk = await open(await member({ moderator: true, profile: null }), DESKTOP);
  await desk.getByRole('tab', { name: 'Videos 1' }).click();
  await expectPlaying(desk.getByRole('group', { name: 'Profile video' }).locator('video'));
  await button(desk, 'Approve').click();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();

  const viewer = await open(ben);
  await viewer.getByRole('button', { name: /video/i }).click();
  await expectPlaying(viewer.locator('video'));
});

test('a recording survives a failed upload, frees the camera, and can be deleted', async ({
  member,
  open,
}) => {
  const ada = await member();
  const page = await open(ada, { path: '/me/video', ...CAMERA });
  await button(page, 'Record a video').click();
  await expect(button(page, 'Start recording')).toBeEnabled();
  await expectAccessible(page);
  const tracks = await film(page, /0:5[0-7] left/);
  await expect(button(page, 'Upload')).toBeVisible();
  await expect
    .poll(() => tracks.evaluate((all) => all.map(({ readyState }) => readyState)))
    .toEqual(['ended', 'ended']);

  await page.route('**/api/me/video', (route) => route.abort(), { times: 1 });
  await button(page, 'Upload').click();
  await expect(page.getByText(/Your video is still here/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Stay').click();
  await button(page, 'Retry').click();
  await expect(page.getByText('In review', { exact: true })).toBeVisible({ timeout: 90_000 });

  await button(page, 'Delete video').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Record a video')).toBeVisible();
  expect((await ok(ada.get('/me'))).video).toBeNull();
});

test('a refused camera says how to allow it, and works once it is allowed', async ({
  member,
  open,
}) => {
  const page = await open(await member(), { path: '/me/verification', permissions: [] });
  await button(page, 'Get verified').click();
  await expect(page.getByText(/allow the camera for this site/)).toBeVisible();
  await expectAccessible(page);

  await page.context().grantPermissions(['camera']);
  await button(page, 'Try again').click();
  await expect(button(page, 'Start recording')).toBeEnabled();
});

test('a rejected verification shows its reason and no badge; a second try earns it', async ({
  member,
  open,
}) => {
  const ada = await member({ displayName: 'Ada' });
  const ben = await member({ displayName: 'Ben' });
  const page = await open(ada, { path: '/me/verification', ...CAMERA });
  await expect(page.getByText('Not verified')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Get verified').click();
  const pose = await page.getByRole('heading', { name: /, then / }).textContent();
  await film(page, /0:(0\d|1[0-2]) left/);
  await button(page, 'Send for review').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible({ timeout: 90_000 });

  const desk = await open(await member({ moderator: true, profile: null }), DESKTOP);
  await expect(desk.getByText(pose)).toBeVisible();
  // A busy machine films only a frame or two, so this asks for a picture and not for playback.
  const selfie = desk.getByRole('group', { name: 'Selfie video' }).locator('video');
  await expect.poll(() => selfie.evaluate(({ videoWidth }) => videoWidth)).toBeGreaterThan(0);
  await button(desk, 'Reject').click();
  await desk.getByLabel('Another reason', { exact: true }).fill('Too dark to see your face.');
  await button(desk.getByRole('dialog'), 'Reject').click();

  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await expect(page.getByText('Too dark to see your face.')).toBeVisible();
  await expectAccessible(page);
  const viewer = await open(ben, { path: `/people/${ada.id}` });
  const badge = viewer.getByRole('img', { name: 'Verified' });
  await expect(viewer.getByRole('heading', { name: /Ada/ }).last()).toBeVisible();
  await expect(badge).toHaveCount(0);

  // Left to run, the recording stops by itself within the server's limit.
  await button(page, 'Try again').click();
  await button(page, 'Start recording').click();
  await button(page, 'Send for review').click({ timeout: 60_000 });
  await button(desk, 'Approve').click({ timeout: 90_000 });
  await expect(page.getByText('You’re verified')).toBeVisible();
  await viewer.reload();
  await expect(badge.last()).toBeVisible();
});
