// A new renderer compiles the whole app again, which is a quarter of a short test's time. So a
// context is emptied and used again, and an idle page keeps its renderer alive between tests.
import { spaceOutInput } from './steps/taps.js';

/**
 * `take(options)` gives `{context, keep, release}`: a context that holds nothing of an earlier test
 * but cached files, and `keep(key, value)`, which fills its `localStorage`. A context with options,
 * or one that is `singleUse`, is new and is closed afterwards.
 */
export function browserProfiles(browser, url) {
  const idle = [];

  async function create(options) {
    const context = await browser.newContext({ baseURL: url, ...options });
    await spaceOutInput(context);
    const idlePage = await context.newPage();
    await idlePage.goto('/api/config');
    return { context, idlePage };
  }

  async function empty({ context, idlePage }) {
    const pages = context.pages().filter((page) => page !== idlePage);
    await Promise.all(pages.map((page) => page.close()));
    await Promise.all([
      idlePage.evaluate(() => localStorage.clear()),
      context.clearCookies(),
      context.clearPermissions(),
      context.setGeolocation(null),
      context.setOffline(false),
      context.unrouteAll({ behavior: 'ignoreErrors' }),
    ]);
  }

  return {
    async take({ singleUse, ...options }) {
      const isReusable = !singleUse && Object.keys(options).length === 0;
      const profile = (isReusable && idle.pop()) || (await create(options));
      return {
        context: profile.context,
        keep: (...entry) =>
          profile.idlePage.evaluate((pair) => localStorage.setItem(...pair), entry),
        release: () =>
          isReusable ? empty(profile).then(() => idle.push(profile)) : profile.context.close(),
      };
    },
    close: () => Promise.all(idle.map(({ context }) => context.close())),
  };
}
