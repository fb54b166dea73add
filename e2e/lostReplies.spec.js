import { REQUEST_KEY_HEADER } from '../src/common/rules/index.js';
import { expect, test } from './fixtures.js';
import { JOURNEYS, changingRoutes, isUnprompted, recordChanges } from './journeys/index.js';

/** Routes that the browser app never calls, and what covers their lost replies instead. */
const NOT_FROM_A_BROWSER = {
  'POST /auth/nonce': 'SocialSignIn.test.js',
  'POST /auth/apple': 'SocialSignIn.test.js',
  'POST /auth/google': 'SocialSignIn.test.js',
  'PUT /me/device': 'it is repeated on every connection, and shows nothing',
  'POST /auth/apple/notifications': 'Apple repeats it',
  'POST /store-notifications/apple': 'the store repeats it',
  'POST /store-notifications/google': 'the store repeats it',
};

/** A request without a key is one that the app may repeat. Its repeat looks the same. */
const identityOf = (url, headers, body) => headers[REQUEST_KEY_HEADER] ?? `${url} ${body ?? ''}`;

/**
 * Lets each changing request reach the server, and cuts its reply off. A repeat gets through, and
 * so does the question of what became of one. What the app polls for loses only its first reply.
 */
async function dropReplies(page) {
  const unanswered = new Set();
  const polled = new Set();
  function losesReply({ method, url, headers, postData }) {
    if (method === 'GET' || url.endsWith('/outcome')) return false;
    if (isUnprompted(`${method} ${url}`)) return !polled.has(url) && polled.add(url);
    const identity = identityOf(url, headers, postData);
    return !unanswered.delete(identity) && unanswered.add(identity);
  }

  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    const answer = losesReply(request)
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueResponse', { requestId });
    // The page may have moved on or closed, and taken the request with it.
    answer.catch(() => {});
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/*', resourceType: 'XHR', requestStage: 'Response' }],
  });
}

test('every changing route of the API is in a journey', async ({ demo }) => {
  const covered = [
    ...JOURNEYS.flatMap(([, { sends }]) => sends),
    ...Object.keys(NOT_FROM_A_BROWSER),
  ];
  const prompted = (await changingRoutes(demo)).filter((route) => !isUnprompted(route));
  expect([...new Set(covered)].sort()).toEqual(prompted.sort());
});

for (const [name, { sends, run }] of JOURNEYS) {
  test(`with every reply lost, the screen tells the truth: ${name}`, async ({
    demo,
    member,
    open,
    town,
  }) => {
    const sent = [];
    // Before it loads, or the first poll could get through, and a later one be lost under a tap.
    const prepare = (page) => Promise.all([recordChanges(page, demo, sent), dropReplies(page)]);
    const start = (who, options) => open(who, { ...options, prepare });
    function firstTries() {
      const identities = sent.map(({ request }) =>
        identityOf(request.url(), request.headers(), request.postData()),
      );
      return sent.filter(
        ({ request }, at) =>
          REQUEST_KEY_HEADER in request.headers() || identities[at] !== identities[at - 1],
      );
    }
    const settled = (count) => expect.poll(() => firstTries().length).toBeGreaterThanOrEqual(count);
    const tap = (target) => target.click();
    const strike = (page, key) => page.keyboard.press(key);
    await run({ demo, member, town, start, tap, strike, settled });

    await settled(sends.length);
    expect(firstTries().map(({ route }) => route)).toEqual(sends);
    const answered = () => firstTries().filter(({ request }) => !request.failure());
    await expect.poll(() => answered().map(({ route }) => route)).toEqual([]);
  });
}
