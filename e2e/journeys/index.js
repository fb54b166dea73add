// Everything that a member or moderator can change, done through the screens. doubleTap.spec.js and
// lostReplies.spec.js run each journey, with `tap`, `strike` and `start` of their own.
import { ok } from '../fixtures.js';
import { ACCOUNT_JOURNEYS } from './account.js';
import { MEETING_JOURNEYS } from './meeting.js';
import { MODERATION_JOURNEYS } from './moderation.js';

/** Each has `run`, and in `sends` the changing requests that it must cause: these and no others. */
export const JOURNEYS = Object.entries({
  ...ACCOUNT_JOURNEYS,
  ...MEETING_JOURNEYS,
  ...MODERATION_JOURNEYS,
});

/** The app sends these by itself, any number of times, and repeats them until they are answered. */
const UNPROMPTED = /^POST .*\/(outcome|refresh|age-check|seen|claim|release)$/;

export const isUnprompted = (route) => UNPROMPTED.test(route);

/** Every changing route of the API, as "METHOD /path". */
export async function changingRoutes({ api }) {
  const { paths } = await ok(api.get('/openapi.json'));
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods)
      .filter((method) => method !== 'get')
      .map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
}

/** Adds each changing request of a page that a member caused to `sent`, with its `route`. */
export async function recordChanges(page, demo, sent) {
  const patterns = (await changingRoutes(demo)).map((route) => ({
    route,
    pattern: new RegExp(`^${route.replace(' ', ' /api').replace(/{\w+}/g, '[^/]+')}$`),
  }));
  page.on('request', (request) => {
    const line = `${request.method()} ${new URL(request.url()).pathname}`;
    const route = patterns.find(({ pattern }) => pattern.test(line))?.route;
    if (route && !isUnprompted(route)) sent.push({ route, request });
  });
}
