import { readFile } from 'node:fs/promises';
import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import { strFromU8, unzipSync } from 'fflate';
import { expect, expectAccessible, ok, test } from './fixtures.js';
import { button, chooseCity, choosePhotos, fillBasics, jpeg, signUp } from './steps/signUp.js';

const profileOf = async (member) => (await ok(member.get('/me'))).profile;

test('signing up with a photo and the device’s location puts someone in Discover', async ({
  open,
  member,
  town,
}) => {
  test.slow();
  const neighbour = await member();
  await signUp(await open(), { displayName: 'Noor', place: town, onStep: expectAccessible });

  const { items } = await ok(neighbour.get('/discover'));
  expect(items).toMatchObject([{ displayName: 'Noor', distanceKm: 0, photos: [{}] }]);
});

test('a searched city serves in place of the location', async ({ open }) => {
  const page = await open();
  await signUp(page, { place: { city: 'Portland, Maine, United States' } });

  await page.goto('/me');
  await expect(page.getByText('Portland', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('with the location refused, the keyboard alone leads to a city', async ({ open, member }) => {
  const robin = await member();
  const page = await open(robin, { path: '/me/edit', permissions: [] });
  await button(page, 'Use my location').press('Enter');
  await expect(page.getByText('Search for your city instead')).toBeVisible();
  await expect(page.getByLabel('City name')).toBeFocused();

  await page.keyboard.type('sao paulo');
  await expect(button(page, 'São Paulo, São Paulo, Brazil')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await button(page, 'Save changes').press('Enter');
  await expect.poll(async () => (await profileOf(robin)).city).toBe('São Paulo');
});

test('acceptance check 1: a birth date 17 years ago blocks onboarding', async ({
  open,
  member,
}) => {
  const page = await open(await member({ profile: null }));
  await fillBasics(page, { birthDate: format(subYears(new Date(), 17), 'yyyy-MM-dd') });
  await button(page, 'Continue').click();

  await expect(page.getByRole('alert')).toHaveText('You must be 18 or older to join.');
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 5' })).toBeVisible();
  await expectAccessible(page);
});

test('a text file named .jpg and a lost connection cost nothing, nor does a reload', async ({
  open,
  member,
}) => {
  const page = await open(await member({ profile: null }));
  await fillBasics(page);
  await button(page, 'Continue').click();
  await page.getByLabel('Bio').fill('Night swims');
  await button(page, 'Continue').click();

  await choosePhotos(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('Milk'),
  });
  await expect(page.getByText('notes.jpg: That file is not a photo.')).toBeVisible();

  await page.context().setOffline(true);
  await choosePhotos(page, await jpeg(1));
  await expect(button(page, 'Retry portrait-1.jpg')).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await button(page, 'Retry portrait-1.jpg').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByLabel('Bio')).toHaveValue('Night swims');
});

test('every field can be edited, and leaving asks first', async ({ open, member }) => {
  const robin = await member();
  const page = await open(robin, { path: '/me' });
  await button(page, 'Edit profile').click();
  await fillBasics(page, { displayName: 'Robyn', gender: 'Non-binary', seeking: ['Men'] });
  await page.getByLabel('Bio').fill('مرحبا 🌊');
  await button(page, 'Change causes').click();
  await page.getByRole('checkbox', { name: /^Oceans/ }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await chooseCity(page, 'Lyon, Auvergne-Rhône-Alpes, France');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Robyn' })).toBeVisible();
  expect(await profileOf(robin)).toMatchObject({
    birthDate: '1995-03-09',
    gender: 'nonbinary',
    seekingGenders: ['woman', 'nonbinary'],
    bio: 'مرحبا 🌊',
    causeIds: ['animals', 'oceans'],
    city: 'Lyon',
  });
});

test('a profile leads with its details and lines, and goes when its owner does', async ({
  open,
  member,
}) => {
  const causeNotes = { animals: 'Three of them rescued me.' };
  const ada = await member({ lookingFor: 'life_partner', work: 'Midwife', causeNotes });
  const page = await open(await member(), { path: `/people/${ada.id}` });
  await expect(page.getByRole('article')).toHaveText(/A life partner.*Midwife.*Three of them/);
  await expectAccessible(page);

  await ok(ada.delete('/me'));
  await expect(page.getByText('This profile is no longer available')).toBeVisible({
    timeout: 30_000,
  });
});

test('photos are put in order by dragging, and by the keyboard', async ({ open, member }) => {
  const robin = await member();
  const page = await open(robin, { path: '/me/edit' });
  await choosePhotos(page, [await jpeg(4), await jpeg(5)]);
  const tile = (place) => button(page, `Photo ${place} of 3`);
  const [first] = robin.profile.photoPaths;
  const showsFirst = (place) => expect(tile(place).locator(`img[src*="${first}"]`)).toBeAttached();

  await tile(1).hover();
  const held = await tile(1).boundingBox();
  await page.mouse.down();
  await expect.poll(async () => (await tile(1).boundingBox()).width).toBeGreaterThan(held.width);
  const { x, y, width, height } = await tile(3).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await showsFirst(3);

  await tile(3).press('Enter');
  await expectAccessible(page);
  await button(page, 'Move earlier').press('Enter');
  await showsFirst(2);
  await button(page, 'Save changes').click();
  await expect.poll(async () => (await profileOf(robin)).photoPaths.indexOf(first)).toBe(1);
});

test('a member downloads their data and deletes their account', async ({ open, member }) => {
  const robin = await member({ credits: 12, bio: 'Night swims' });
  const page = await open(robin, { path: '/settings' });
  await expect(page.getByRole('link', { name: 'Privacy Policy' })).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const files = unzipSync(await readFile(await (await download).path()));
  const { profile } = JSON.parse(strFromU8(files['data.json']));
  expect(profile.bio).toBe('Night swims');
  expect(Object.keys(files)).toContain(profile.photos[0].file);

  await button(page, 'Delete account').click();
  await expect(page.getByText('You still have 12 credits')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect((await robin.get('/me')).status).toBe(401);
});
