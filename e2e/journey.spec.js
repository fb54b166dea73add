import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures.js';
import { pressKey, typeInto } from './steps/keyboard.js';
import { button, jpeg, signUp } from './steps/signUp.js';

const tab = (page, name) => page.getByRole('tab', { name });
const messages = (page) => page.getByRole('region', { name: 'Messages' });
const messageBox = (page) => page.getByRole('textbox', { name: 'Message' });

/** The picture itself came from the server, and not only its frame. */
const expectUploadedPhoto = (page) =>
  expect
    .poll(() =>
      page
        .locator('img[src*="/api/media/"]')
        .evaluateAll((images) => images.some(({ naturalWidth }) => naturalWidth > 0)),
    )
    .toBe(true);

test('two people sign up, find each other, send a rose for a charity, accept it and chat', async ({
  open,
  town,
}) => {
  const [ada, bo] = [await open(), await open()];
  await signUp(ada, { displayName: 'Ada', place: town, photo: 1 });
  await signUp(bo, { displayName: 'Bo', gender: 'Man', place: town, photo: 2 });
  await expect(button(bo, 'Like Ada')).toBeVisible();
  await expectUploadedPhoto(bo);

  await button(ada, 'Look again').click();
  await button(ada, 'Send a gift to Bo').click();
  const charity = ada.getByRole('radio', { name: /Animal welfare/ }).first();
  await charity.click();
  const [charityName] = (await charity.innerText()).split('\n');
  await ada.getByLabel('Add a note').fill('For the tide pools');
  await button(ada, 'Get credits for the rose').click();
  await button(ada, 'Buy 30 credits, Free').click();
  await button(ada, 'Back to your gift').click();
  await button(ada, 'Send rose · 10 credits').click();
  await expect(ada).toHaveURL(/\/discover$/);
  await expect(ada.getByText('Your gift is waiting')).toBeVisible();

  await tab(bo, 'Gifts, 1 new').click();
  await button(bo, 'Accept Ada’s gift').click();
  const opening = messages(bo).getByRole('article').first();
  for (const text of ['Ada sent you a rose', 'For the tide pools', charityName]) {
    await expect(opening).toContainText(text);
  }
  await messageBox(bo).fill('Thank you! Low tide is at six.');
  await button(bo, 'Send').click();

  await tab(ada, 'Gifts').click();
  await expect(button(ada, '20 credits')).toBeVisible();
  await tab(ada, 'Matches, 1 new').click();
  await ada.getByRole('button', { name: /Low tide is at six/ }).click();
  await messageBox(ada).fill('See you there');
  await button(ada, 'Send').click();
  await expect(messages(bo).getByText('See you there')).toBeVisible();

  await ada.reload();
  for (const text of ['You sent a rose', 'Low tide is at six', 'See you there']) {
    await expect(messages(ada)).toContainText(text);
  }
});

async function signUpByKeyboard(page, displayName) {
  const next = (name = 'Continue') => pressKey(button(page, name));
  const tick = (name) => pressKey(page.getByRole('checkbox', { name }), 'Space');

  await typeInto(page.getByLabel('E-mail address'), `${randomUUID()}@example.com\n`);
  const [code] = /\d{6}/.exec(await page.getByText(/Your code is/).innerText());
  await typeInto(page.getByLabel('Sign-in code'), `${code}\n`);

  await typeInto(page.getByLabel('First name'), displayName);
  // The day and the month are alike, so the order in which the browser asks does not matter.
  await typeInto(page.getByLabel('Birth date'), '03031995');
  await pressKey(page.getByLabel('Gender'), 'ArrowDown');
  await tick('Women');
  await next();

  await typeInto(page.getByLabel('Bio'), 'Tide pools and long lunches.');
  await next();

  const chooser = page.waitForEvent('filechooser');
  await next('Add photos');
  await (await chooser).setFiles(await jpeg(displayName.length));
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await next();

  await tick(/^Animal welfare/);
  await next();

  await next('Choose a city');
  await typeInto(page.getByLabel('City name'), 'Reykjavik');
  await pressKey(page.getByRole('button', { name: /^Reykjav.k, .*Iceland$/ }).first());
  await tick(/^I agree/);
  await next('Start meeting people');
  await expect(page).toHaveURL(/\/discover$/);
}

test('the same journey by keyboard alone', async ({ open }) => {
  const [bo, ada] = [await open(), await open()];
  await signUpByKeyboard(bo, 'Bo');
  await signUpByKeyboard(ada, 'Ada');

  await pressKey(button(ada, 'Send a gift to Bo'));
  await typeInto(ada.getByLabel('Add a note'), 'For the tide pools');
  await pressKey(button(ada, 'Get credits for the rose'));
  await pressKey(button(ada, 'Buy 30 credits, Free'), 'Space');
  await pressKey(button(ada, 'Back to your gift'));
  await pressKey(button(ada, 'Send rose · 10 credits'));
  await expect(ada).toHaveURL(/\/discover$/);

  await pressKey(tab(bo, 'Gifts, 1 new'));
  await pressKey(button(bo, 'Accept Ada’s gift'));
  await expect(messages(bo)).toContainText('For the tide pools');
  await typeInto(messageBox(bo), 'Low tide is at six\n');

  await pressKey(tab(ada, 'Matches, 1 new'));
  await pressKey(ada.getByRole('button', { name: /Low tide is at six/ }));
  await typeInto(messageBox(ada), 'See you there\n');
  await expect(messages(bo).getByText('See you there')).toBeVisible();
});
