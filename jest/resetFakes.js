import React from 'react';
import * as fakes from './fakes';

// As in the browser tests: on CI a test gets a second try, and its first failure is printed.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Reanimated's own stand-in draws a thousand frames a second.
const FRAME_MS = 16;
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), FRAME_MS);

// In development React saves a stack trace for each element, until it has made too many of late.
// That is an eighth of a screen test's time, and only adds detail to warnings.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// Each test starts on a new phone. Within a test, what a phone keeps survives remounting the app.
beforeEach(() => Object.values(fakes).forEach((fake) => fake.reset()));
afterAll(() => fakes.network.reset());

// Replies from a real server arrive when they will, so no test could wrap them in `act`. React then
// schedules those updates as it does on a phone; Testing Library's own events still use `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The carousel passes dependency arrays for its web build, and Reanimated warns at every render.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!String(message).includes('Dependencies should only be used on the web'))
    warn(message, ...rest);
};
