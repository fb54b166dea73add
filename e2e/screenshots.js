// Renews the README's pictures from the demo: `npm run build && node e2e/screenshots.js`.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, expect as strictExpect } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../scripts/setup/programs.mjs';
import { launchDemo } from './demoServer.js';
import { spaceOutInput } from './steps/taps.js';

const FOLDER = join(import.meta.dirname, '../docs/images');
const PHONE = { width: 402, height: 890 };
const DESK = { width: 1280, height: 820 };
const BEZEL = 9;
const GAP = 36;
const CORNER = 36;

const expect = strictExpect.configure({ timeout: 90_000 });

async function enter(browser, url, as, viewport) {
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2, reducedMotion: 'reduce' });
  await spaceOutInput(page);
  await page.goto(url);
  await page.getByRole('button', { name: as }).click();
  return page;
}

/** A picture of the page, once `ready` shows and nothing more changes. */
async function capture(page, ready) {
  await expect(ready.first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.mouse.move(0, 0);
  let previous;
  let latest = await page.screenshot();
  do {
    await page.waitForTimeout(3000);
    [previous, latest] = [latest, await page.screenshot()];
  } while (!latest.equals(previous));
  return latest;
}

async function phoneScreens(page) {
  const button = (name) => page.getByRole('button', { name });
  const tab = (name) => page.getByRole('tab', { name });
  const toast = page.getByText(/new notices/);
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  const screens = [await capture(page, button(/^Like /))];

  await button(/^Send a gift to/).click();
  await page.getByLabel('Add a note').fill('Show me the boat when it floats?');
  await page.getByLabel('Add a note').blur();
  screens.push(await capture(page, button(/^Send rose/)));
  await page.getByLabel('Add a note').clear();
  await button('Back').click();

  await tab('Gifts').click();
  await button(/^Idris/).click();
  screens.push(await capture(page, button(/^Accept /)));

  await tab('Matches').click();
  await button(/cake/).click();
  screens.push(await capture(page, button('Chat options')));
  await button('Back').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await tab('Discover').click();
  await button(/^Pass on/).click();
  screens.push(await capture(page, button(/^Like /)));
  return screens;
}

/** The screens side by side, each in a plain frame. */
function strip(screens) {
  const { width, height } = PHONE;
  const step = width + 2 * BEZEL + GAP;
  const phones = screens.map(
    (screen, index) => `
      <g transform="translate(${GAP + BEZEL + index * step} ${GAP + BEZEL})">
        <use href="#glass" stroke="#2E1428" stroke-width="${2 * BEZEL}"/>
        <image width="${width}" height="${height}" clip-path="url(#screen)"
          href="data:image/png;base64,${screen.toString('base64')}"/>
      </g>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg"
      width="${GAP + screens.length * step}" height="${height + 2 * (BEZEL + GAP)}">
      <clipPath id="screen"><rect id="glass" width="${width}" height="${height}" rx="${CORNER / 2}"/></clipPath>
      <rect width="100%" height="100%" rx="${CORNER}" fill="#F9E2E8"/>
      ${phones.join('')}
    </svg>`;
  return sharp(Buffer.from(svg), { density: 96, unlimited: true });
}

const save = (picture, name) =>
  picture.webp({ quality: 85, smartSubsample: true }).toFile(join(FOLDER, name));

await mkdir(FOLDER, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
const demo = await launchDemo(['--data', ':memory:']);
try {
  const phone = await enter(browser, demo.url, 'Sample member', PHONE);
  await save(strip(await phoneScreens(phone)), 'screens.webp');

  const desk = await enter(browser, demo.url, 'Moderator', DESK);
  await desk.getByRole('tab', { name: 'Reports' }).click();
  const queue = await capture(desk, desk.getByText(/open report/));
  await save(sharp(queue).resize(1.5 * DESK.width), 'moderator.webp');
} finally {
  await browser.close();
  await demo.stop();
}
