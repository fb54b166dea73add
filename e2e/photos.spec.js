import { disguised } from '../server/features/screening/testing/pictures.js';
import { clip } from '../server/testing/videos.js';
import { expect, expectAccessible, ok, portrait, test } from './fixtures.js';
import { emptyPhotoQueue } from './queues.js';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function addAsMainPhoto(page, buffer) {
  await button(page, 'Edit profile').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await choosing).setFiles({ name: 'new.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Photo 2 of 2').click();
  await button(page, 'Make this my main photo').click();
  await button(page, /^Save/).click();
}

test("someone else's face gets no badge, and once removed does not go back up", async ({
  member,
  open,
}) => {
  const [ada, viewer] = [await member({ displayName: 'Ada' }), await member()];
  const moderator = await member({ moderator: true, profile: null });
  await ok(ada.post('/me/verification/pose'));
  const { id } = await ok(ada.upload('/me/verification', await clip()));
  await expect(() => ok(moderator.post(`/moderation/verifications/${id}/approve`, {}))).toPass();
  await emptyPhotoQueue(moderator);
  const stolen = await portrait();
  const [own, desk] = [await open(ada, { path: '/me' }), await open(moderator, DESKTOP)];

  await addAsMainPhoto(own, stolen);
  await expect(own.getByText(/One photo is in review/)).toBeVisible();
  const seen = await open(viewer, { path: `/people/${ada.id}` });
  await expect(seen.getByRole('img', { name: 'Verified' })).toBeVisible();
  await expect(seen.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(seen.locator(`img[src*="${ada.profile.photoPaths[0]}"]`)).toHaveCount(1);

  await desk.getByRole('tab', { name: 'Photos' }).click();
  await expect(button(desk, /^Photo 1, .?Ada.?, Held/)).toBeFocused();
  await expect(desk.getByRole('img', { name: 'Verified photo 1' })).toBeVisible();
  await expectAccessible(desk);
  await desk.keyboard.press('r');
  await expect(desk.getByRole('dialog')).toBeVisible();
  await desk.keyboard.press('2');
  await expect(button(desk, 'Remove 1')).toBeVisible();
  await desk.keyboard.press('c');
  await expect(desk.getByText('No photos waiting')).toBeVisible();
  await expect(own.getByText(/One photo is in review/)).toBeHidden();

  // On a new account, with no badge to wait for, it is held for looking like the removed one.
  const again = await member({ displayName: 'Bea' });
  const page = await open(again, { path: '/me' });
  await addAsMainPhoto(page, await disguised(stolen));
  await expect(page.getByText(/One photo is in review/)).toBeVisible();
  await button(page, 'Edit profile').click();
  await expect(button(page, 'Photo 1 of 2, In review')).toBeVisible();
  expect((await ok(viewer.get(`/profiles/${again.id}`))).photos).toHaveLength(1);
});

test("a refused photo's error is scrolled into view", async ({ member, open }) => {
  const page = await open(await member(), { path: '/me', viewport: { width: 320, height: 480 } });
  await button(page, 'Edit profile').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (
    await choosing
  ).setFiles({ name: 'list.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Milk') });
  await expect(page.getByText(/list\.jpg.*not a photo/).first()).toBeInViewport({ ratio: 1 });
});
