import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_MEMBERS } from '../server/demo/samples/members.js';
import { drawPhotos } from '../server/demo/samples/photos.js';
import { createClient, ok } from '../server/testing/client.js';
import { POSTGRES_URL, createOnPostgres } from '../server/testing/postgres.js';
import { browserProfiles } from './browserProfiles.js';
import { launchDemo } from './demoServer.js';
import { PLAIN_PROFILE, townAt } from './people.js';

export { expect, ok };

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Replaying a cached `data:` image for its inspector, Chromium reports it as a blocked connection. */
const breaksPolicy = (message) =>
  message.includes('Content Security Policy') && !message.startsWith("Connecting to 'data:image/");

let townsFounded = 0;

const DRAWINGS = [0, 1].flatMap((place) => SAMPLE_MEMBERS.map((one) => drawPhotos(one)[place]));
/** A third of their size, which leaves the server a ninth of the pixels to encode. */
const PORTRAIT_DENSITY = 24;
let drawn = 0;

/** A JPEG portrait unlike those before it, since a photo that is seen twice is flagged or held. */
export function portrait() {
  const number = drawn++;
  return sharp(Buffer.from(DRAWINGS[number % DRAWINGS.length]), { density: PORTRAIT_DENSITY })
    .rotate(90 * Math.floor(number / DRAWINGS.length))
    .jpeg()
    .toBuffer();
}

/** Fails on any serious or critical finding of axe, in light or in dark. */
export async function expectAccessible(page) {
  // Parsing axe takes longer than running it, so each document gets it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  // The two schemes differ only in their colours.
  const schemes = { dark: { runOnly: COLOR_RULES }, light: {} };
  for (const [colorScheme, rules] of Object.entries(schemes)) {
    await page.emulateMedia({ colorScheme });
    // The app hears of the change in one frame, and has drawn it by the next.
    await page.evaluate(() =>
      new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)),
    );
    // Text that is still fading in has too little contrast, so wait for the screen to settle.
    await expect(async () => {
      const violations = await page.evaluate(
        async (options) => (await window.axe.run(options)).violations,
        { ...rules, resultTypes: ['violations'] },
      );
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
      expect(findings).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}

export const test = base.extend({
  /** `test.use({ demoOptions: ['--data', ':memory:'] })` gives a file the sample members. */
  demoOptions: [['--data', ':memory:', '--empty'], { option: true, scope: 'worker' }],
  demoEnv: [{}, { option: true, scope: 'worker' }],

  /** One real server for each worker, whose tests run one after another. */
  demo: [
    async ({ demoOptions, demoEnv }, use) => {
      const database = POSTGRES_URL ? await createOnPostgres() : undefined;
      const options = database ? [...demoOptions, '--database-url', database.url] : demoOptions;
      const demo = await launchDemo(options, undefined, demoEnv);
      await use({ url: demo.url, api: createClient(demo.url) });
      await demo.stop();
      await database?.remove();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  profiles: [
    async ({ browser, demo }, use) => {
      const profiles = browserProfiles(browser, demo.url);
      await use(profiles);
      await profiles.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ demo }, use) => use(demo.url),

  /** `{lat, lng}` of a place too far from any other test's for their members to meet. */
  town: ({ demo: _demo }, use) => use(townAt(townsFounded++)),

  /**
   * `await member({displayName, credits, moderator, ...profile})` signs someone up over HTTP, and
   * gives their API client with `id` and `email`. With `profile: null` they get no profile.
   */
  member: async ({ demo: { url, api }, town }, use) => {
    const members = [];
    await use(async ({ credits, moderator, profile, ...fields } = {}) => {
      const email = `${randomUUID()}@example.com`;
      const { accessToken, user } = await ok(
        api.post('/auth/email/verify', await proofOf(api, email)),
      );
      const client = Object.assign(createClient(url, accessToken), { id: user.id, email });
      members.push(client);
      if (moderator) await ok(api.post('/demo/moderators', { email }));
      if (credits) await ok(client.post('/demo/credits', { amount: credits }));
      if (profile === null) return client;

      const { path } = await ok(client.upload('/me/photos', await portrait()));
      const details = { ...PLAIN_PROFILE, photoPaths: [path], consent: true };
      client.profile = await ok(client.put('/me/profile', { ...details, ...town, ...fields }));
      return client;
    });
    for (const client of members) client.disconnect();
  },

  /**
   * `await open(member, {path, viewport, prepare, singleUse, ...contextOptions})` gives a page in a
   * browser context of its own, already signed in. Without a member it stays signed out. `prepare`
   * gets the page before it loads. A page error fails the test. Each click and key counts as
   * deliberate, however quick.
   */
  open: async ({ profiles, demo, viewport: usualViewport }, use) => {
    const taken = [];
    const errors = [];
    await use(
      async (member, { path = '/', viewport = usualViewport, prepare, ...options } = {}) => {
        const profile = await profiles.take(options);
        taken.push(profile);
        if (member) await addSignIn(profile, demo, member);
        const page = await profile.context.newPage();
        await page.setViewportSize(viewport);
        page.on('pageerror', (error) => errors.push(error));
        page.on('console', (message) => {
          if (breaksPolicy(message.text())) errors.push(message.text());
        });
        await prepare?.(page);
        await page.goto(path);
        if (member) await expect(page.getByRole('button').first()).toBeVisible();
        return page;
      },
    );
    await Promise.all(taken.map((profile) => profile.release()));
    expect(errors).toEqual([]);
  },
});

async function proofOf(api, email) {
  await ok(api.post('/auth/email', { email }));
  return { email, ...(await ok(api.get(`/demo/inbox?email=${email}`))) };
}

/** What a browser keeps of a sign-in: a session of its own in a cookie, and whose it is. */
async function addSignIn({ context, keep }, { url, api }, { id, email }) {
  const { refreshToken } = await ok(api.post('/auth/email/verify', await proofOf(api, email)));
  const cookie = { name: 'refresh_token', value: refreshToken, path: '/api/auth', httpOnly: true };
  await context.addCookies([{ ...cookie, domain: new URL(url).hostname }]);
  const saved = JSON.stringify({
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
    session: JSON.stringify({ status: 'signedIn', userId: id }),
  });
  await keep('persist:gift-dating', saved);
}

/** Goes through Welcome with the code that the demo shows. */
export async function signIn(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('button', { name: 'Use this code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeHidden();
}
