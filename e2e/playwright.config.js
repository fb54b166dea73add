import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, findHeadlessShell } from '../scripts/setup/programs.mjs';

/** The headless shell can only always allow the camera, so these tests need the full browser. */
const ASKS_FOR_CAMERA = 'video.spec.js';

const CHEAPER = [
  // Without a graphics card, plain software drawing is much the cheaper.
  '--disable-gpu',
  '--in-process-gpu',
  // A test's page closes before optimised code would pay for itself.
  '--js-flags=--max-opt=1 --no-flush-bytecode',
  // A context's pages share a renderer, and so the app's compiled code.
  '--process-per-site',
];

const launching = (executablePath, ...args) => ({
  launchOptions: {
    executablePath,
    args: ['--use-fake-device-for-media-stream', ...CHEAPER, ...args],
  },
});

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  reporter: 'list',
  // One more than the cores, since a test often waits for an animation or a timer.
  workers: Math.min(availableParallelism() + 1, 5),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  // A wait ends as soon as it is met; these only have to outlast a busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'shell',
      testIgnore: ASKS_FOR_CAMERA,
      use: launching(findHeadlessShell() ?? findChromium(), '--use-fake-ui-for-media-stream'),
    },
    { name: 'chromium', testMatch: ASKS_FOR_CAMERA, use: launching(findChromium()) },
  ],
});
