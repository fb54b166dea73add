import { randomUUID } from 'node:crypto';
import { expect, portrait, signIn } from '../fixtures.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const jpeg = async (number) => ({
  name: `portrait-${number}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await portrait(),
});

export async function choosePhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(files);
}

export async function fillBasics(
  page,
  {
    displayName = 'Noor',
    birthDate = '1995-03-09',
    gender = 'Woman',
    seeking = ['Women', 'Men'],
  } = {},
) {
  await page.getByLabel('First name').fill(displayName);
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByLabel('Gender').selectOption({ label: gender });
  for (const name of seeking) await page.getByRole('checkbox', { name, exact: true }).click();
}

/**
 * Takes a page from Welcome to Discover, and gives the new member's `email`. `place` is the
 * device's `{lat, lng}`, or `{city}` as the search lists it: "Portland, Maine, United States".
 * `photo` picks the face, and `onStep` runs on each step once it is filled in.
 */
export async function signUp(page, details) {
  const { email = `${randomUUID()}@example.com`, place, onStep, ...rest } = details;
  const { bio = 'Tide pools and long lunches.', causes = ['Animal welfare'], photo = 0 } = rest;
  async function leaveStep(name = 'Continue') {
    await onStep?.(page);
    await button(page, name).click();
  }

  await signIn(page, email);
  await fillBasics(page, rest);
  await leaveStep();

  await page.getByLabel('Bio').fill(bio);
  await leaveStep();

  await choosePhotos(page, await jpeg(photo));
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await leaveStep();

  for (const name of causes)
    await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
  await leaveStep();

  await (place.city ? chooseCity(page, place.city) : shareLocation(page, place));
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await leaveStep('Start meeting people');
  await expect(page).toHaveURL(details.landsOn ?? /\/discover$/);
  return { email };
}

export async function chooseCity(page, city) {
  await button(page, 'Choose a city').click();
  await page.getByLabel('City name').fill(city.split(',')[0]);
  await button(page, city).click();
}

async function shareLocation(page, { lat, lng }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await button(page, 'Use my location').click();
  await expect(page.getByText('Your current location')).toBeVisible();
}
