import { expect, expectAccessible, ok, portrait, signIn, test } from './fixtures.js';

const EMPTY = 'No one new nearby — widen your filters.';
const KM_PER_DEGREE = 111.195;

const away = (town, km) => ({ lat: town.lat + km / KM_PER_DEGREE });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const topCard = (page) => page.getByTestId('top-card');
const shiftOf = (page) =>
  topCard(page).evaluate((card) => new DOMMatrix(getComputedStyle(card).transform).m41);
const expectOnTop = (page, name) =>
  expect(topCard(page).getByRole('heading', { name })).toBeVisible();

/** Puts the mouse down on the top card's photo and moves it sideways, without letting go. */
async function pull(page, distance) {
  await topCard(page).hover({ position: { x: 180, y: 200 } });
  const { x, y } = await topCard(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 180 + distance, y + 210, { steps: 12 });
  await expect.poll(async () => (await shiftOf(page)) / distance).toBeGreaterThan(0.5);
}

async function swipe(page, distance) {
  await pull(page, distance);
  await page.mouse.up();
}

test('two people 5 km apart see each other, and a like for a like matches them', async ({
  member,
  open,
  town,
}) => {
  const ada = await member({ displayName: 'Ada' });
  const ben = await member({ displayName: 'Ben', gender: 'man', ...away(town, 5) });
  const [adas, bens] = [await open(ada), await open(ben)];
  for (const [page, other] of [
    [adas, 'Ben'],
    [bens, 'Ada'],
  ]) {
    await expectOnTop(page, other);
    await expect(topCard(page).getByText('5 km', { exact: true })).toBeVisible();
  }
  await expectAccessible(adas);

  await swipe(adas, 170);
  await expect(adas.getByText(EMPTY)).toBeVisible();
  await expectAccessible(adas);
  await swipe(bens, 170);
  await expect(bens.getByText('You and Ada liked each other.')).toBeVisible();
  await expect(adas.getByText('You and Ben liked each other.')).toBeVisible();
  await expectAccessible(bens);

  for (const [page, other] of [
    [adas, 'Ben'],
    [bens, 'Ada'],
  ]) {
    await button(page, 'Keep browsing').click();
    await page.getByRole('tab', { name: /Matches/ }).click();
    await expect(page.getByRole('button', { name: new RegExp(other) })).toBeVisible();
  }
  expect((await ok(ada.get('/matches'))).items).toMatchObject([{ origin: 'mutual_like' }]);
});

test('a short drag springs back, taps turn photos, and arrow keys decide', async ({
  member,
  open,
  town,
}) => {
  const me = await member();
  const ada = await member({ displayName: 'Ada' });
  const { path } = await ok(ada.upload('/me/photos', await portrait()));
  await ok(ada.patch('/me/profile', { photoPaths: [...ada.profile.photoPaths, path] }));
  const bea = await member({ displayName: 'Bea', ...away(town, 5) });
  const page = await open(me);
  const { photos } = await ok(me.get(`/profiles/${ada.id}`));
  async function expectPhoto(index) {
    const drawn = (at) => topCard(page).locator(`img[src*="${photos[at].url.split('?')[0]}"]`);
    await expect(drawn(index)).toBeInViewport({ ratio: 0.9 });
    await expect(drawn(1 - index)).not.toBeInViewport({ ratio: 0.1 });
    await expect(topCard(page).getByRole('img', { name: `Photo ${index + 1} of 2` })).toBeVisible();
  }

  await swipe(page, 36);
  await expect.poll(() => shiftOf(page)).toBeCloseTo(0, 0);
  await expectPhoto(0);
  await topCard(page).click({ position: { x: 330, y: 200 } });
  await expectPhoto(1);
  await topCard(page).click({ position: { x: 30, y: 200 } });
  await expectPhoto(0);

  // A drag that starts on a button is still only a drag.
  const { x, y } = await button(page, 'View Ada’s profile').boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 16, y + 20, { steps: 6 });
  await page.mouse.up();
  await expect.poll(() => shiftOf(page)).toBeCloseTo(0, 0);
  await expect(page).toHaveURL(/discover/);

  await page.keyboard.press('ArrowDown');
  await expect(page.getByText('You share 1 cause')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expectOnTop(page, 'Ada');
  await page.keyboard.press('ArrowLeft');
  await expectOnTop(page, 'Bea');
  await page.keyboard.press('ArrowRight');
  await expect.poll(async () => (await ok(me.get('/discover'))).items).toEqual([]);

  const likeMe = (them) => ok(them.post('/swipes', { targetId: me.id, action: 'like' }));
  expect((await likeMe(ada)).match).toBeNull();
  expect((await likeMe(bea)).match).not.toBeNull();
});

test('photos load one at a time from the top card, and a later one only on a pause', async ({
  member,
  open,
  town,
}) => {
  const me = await member();
  const files = [];
  for (const km of [0, 3, 6]) {
    const them = await member(away(town, km));
    const { path } = await ok(them.upload('/me/photos', await portrait()));
    await ok(them.patch('/me/profile', { photoPaths: [...them.profile.photoPaths, path] }));
    files.push([...them.profile.photoPaths, path]);
  }
  const page = await open();
  const events = [];
  await page.route('**/card.jpg?*', async (route) => {
    const card = files.findIndex((paths) =>
      paths.some((path) => route.request().url().includes(path)),
    );
    if (card < 0) return route.continue();
    const name = `${card}.${files[card].findIndex((path) => route.request().url().includes(path))}`;
    const isFirstTime = !events.includes(`ask ${name}`);
    if (isFirstTime) events.push(`ask ${name}`);
    const response = await route.fetch();
    if (isFirstTime) events.push(`got ${name}`);
    return route.fulfill({ response });
  });
  await signIn(page, me.email);

  const order = ['0.0', '1.0', '2.0', '0.1'];
  await expect.poll(() => events).toEqual(order.flatMap((name) => [`ask ${name}`, `got ${name}`]));
});

test('filters change who is in the deck, by keyboard alone', async ({ member, open, town }) => {
  const me = await member();
  await member({ displayName: 'Ada', birthDate: '2000-01-01' });
  await member({ displayName: 'Bea', birthDate: '1950-01-01', ...away(town, 120) });
  const page = await open(me);
  await expectOnTop(page, 'Ada');

  await button(page, 'Filters').press('Enter');
  await expectAccessible(page);
  await page.getByLabel('Maximum distance').press('End');
  for (let step = 0; step < 5; step++) await page.getByLabel('Minimum age').press('PageUp');
  await page.getByLabel('Minimum age').press('ArrowRight');
  await button(page, 'Show people').press('Enter');
  await expectOnTop(page, 'Bea');
  expect((await ok(me.get('/discover'))).items).toHaveLength(1);

  await button(page, 'Filters').press('Enter');
  await page.getByRole('checkbox', { name: /Verified only/ }).press('Space');
  await button(page, 'Show people').press('Enter');
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('with the server out of reach, saved cards reopen and swipes wait their turn', async ({
  member,
  open,
  town,
}) => {
  const me = await member();
  const people = [];
  for (const [index, displayName] of ['Ada', 'Bea', 'Cleo'].entries()) {
    people.push(await member({ displayName, ...away(town, 3 * index) }));
  }
  const page = await open(me);
  await expectOnTop(page, 'Ada');
  await page.route('**/api/**', (route) => route.abort());
  await swipe(page, 170);
  await expectOnTop(page, 'Bea');
  await expect(page.getByText(/Gifts need a connection/)).toBeVisible();

  await page.reload();
  await expectOnTop(page, 'Bea');
  await expect(button(page, 'Send a gift to Bea')).toBeDisabled();
  await expectAccessible(page);
  await swipe(page, -170);
  await expectOnTop(page, 'Cleo');

  const taken = [];
  page.on('response', (response) => {
    if (response.url().endsWith('/swipes') && response.ok())
      taken.push(response.request().postDataJSON());
  });
  await page.unrouteAll();
  await expect
    .poll(() => taken)
    .toEqual([
      { targetId: people[0].id, action: 'like' },
      { targetId: people[1].id, action: 'pass', keepLike: true },
    ]);
  await expect(button(page, 'Send a gift to Cleo')).toBeEnabled();
});

test('on a slow CPU a drag commits nothing, and the next cards need no network', async ({
  member,
  open,
  town,
}) => {
  const me = await member();
  const names = ['Ada', 'Bea', 'Cleo', 'Dara', 'Esme'];
  for (const [index, displayName] of names.entries())
    await member({ displayName, ...away(town, 3 * index) });
  const page = await open(me);
  await expectOnTop(page, 'Ada');
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => void window.commits++,
    };
  });
  await page.reload({ waitUntil: 'networkidle' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  const commits = () => page.evaluate(() => window.commits);

  // Launch has its own renders, so wait for a second without one.
  await expect(async () => {
    const earlier = await commits();
    await page.waitForTimeout(1000);
    expect(await commits()).toBe(earlier);
  }).toPass();
  const before = await commits();
  await pull(page, 170);
  expect(await commits()).toBe(before);

  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 600_000,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
  await page.mouse.up();
  for (const name of names.slice(1)) {
    await expectOnTop(page, name);
    await expect
      .poll(() =>
        topCard(page)
          .locator('img[src*="card.jpg"]')
          .evaluate((image) => image.naturalWidth),
      )
      .toBeGreaterThan(0);
    await button(page, `Pass on ${name}`).click();
  }
  expect(await commits()).toBeGreaterThan(before);
});
