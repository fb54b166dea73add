// A server with members, gifts, chats and review queues, and good values for every operation.
import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { appleSignIn } from '../../adapters/signIn/apple.js';
import { googleSignIn } from '../../adapters/signIn/google.js';
import { APPLE_ISSUER, startIdentityProvider } from '../identityProvider.js';
import { SHORT_CLIP, reviewing } from '../reviews.js';
import { PROFILE, SMALL_PHOTO, ok } from '../server.js';
import { startServerWithStores } from '../stores/index.js';
import { payLastMonth } from '../stores/payouts.js';
import { clip } from '../videos.js';
import { askAboutDate, planDate } from '../dates.js';

const RATES = [
  'MEMBER_REQUESTS_PER_MINUTE',
  'MESSAGES_PER_MINUTE',
  'UPLOADS_PER_HOUR',
  'DISCOVER_CARDS_PER_DAY',
  'POSES_PER_DAY',
];
const PHOTOS = [
  SMALL_PHOTO,
  await readFile(new URL('../sideways.heic', import.meta.url)),
  ...(await Promise.all(['png', 'webp', 'avif'].map((as) => sharp(SMALL_PHOTO)[as]().toBuffer()))),
];
const VIDEOS = [SHORT_CLIP, await clip({ format: 'webm', codec: '-c:v libvpx' })];

const newEmail = () => `${randomUUID()}@example.com`;

export async function startWorld() {
  const provider = await startIdentityProvider();
  const server = await startServerWithStores({
    env: Object.fromEntries(
      [...RATES, 'REFRESHES_PER_HOUR', 'REPORTS_PER_DAY'].map((name) => [name, '1000000']),
    ),
    adapters: {
      appleSignIn: appleSignIn(provider.appleSettings),
      googleSignIn: googleSignIn({ webClientId: 'web.example', keysUrl: provider.keysUrl }),
    },
  });
  // A long run outlasts an access token.
  server.clock.stopReal();
  const { apple, play, stranger, member } = server;
  const review = await reviewing(server);
  const charity = await server.charity();

  const [ada, ben, cy, editor] = [await member(), await member(), await member(), await member()];
  await server.buy(apple, ada);
  const gift = await ok(server.gift(ada, ben, { note: 'Hello' }));
  const { match } = await ok(ben.post(`/gifts/${gift.id}/accept`));
  await review.say(ada, match, 'One', 'Two', 'Three');
  await ok(server.gift(ada, cy));
  await review.verify(editor);
  await review.askToVerify(ben);
  const video = await ok(ben.upload('/me/video', SHORT_CLIP));
  const report = await review.report(cy, ben);

  const [newcomer, paused] = [await server.signIn(), await member({ paused: true })];
  const [shunned, blocked, deleted] = [await member(), await member(), await member()];
  const otherModerator = await review.makeModerator(await member());
  await ok(ada.post('/blocks', { targetId: shunned.id }));
  await ok(review.blockAccount(blocked));
  await ok(deleted.delete('/me'));
  const callers = [newcomer, paused, shunned, blocked, deleted, otherModerator];
  const ids = [...callers, gift, match, charity, video, report].map(({ id }) => id);

  const payout = await payLastMonth(server);
  const photo = new URL(ada.profile.photos[0].url, server.url);
  const [folder, id, file] = photo.pathname.split('/').slice(-3);
  const profile = { ...PROFILE, photoPaths: editor.profile.photoPaths, caller: editor };

  let turn = 0;
  const nextOf = (...choices) => choices[turn++ % choices.length];
  const newNonce = async () => (await ok(stranger.post('/auth/nonce'))).nonce;
  const idToken = (claims) => provider.sign({ sub: randomUUID(), ...claims });
  const newSession = async () => ({ refreshToken: (await server.signIn()).refreshToken });
  const flatten = ({ body, headers }) => ({ ...body, headers });
  const newTarget = async () => ({ targetId: (await member()).id });
  const newSubject = async () => ({ userId: (await member()).id });
  async function newBlocked() {
    const account = await server.signIn();
    await ok(review.blockAccount(account));
    return account;
  }
  async function newGift() {
    return { id: (await ok(server.gift(await member({ credits: 10 }), ada))).id };
  }
  async function newItem() {
    const queue = nextOf('reports', 'reports', 'reports', 'reports', 'videos', 'verifications');
    const owner = await member();
    const item = await {
      reports: () => review.report(cy, owner),
      videos: () => ok(owner.upload('/me/video', SHORT_CLIP)),
      verifications: () => review.askToVerify(owner),
    }[queue]();
    return { queue, id: item.id, remove: queue === 'reports' ? { bio: true } : undefined };
  }

  const newMatch = async () => ({ id: (await server.match(ada, await member())).id });
  const newDate = () => planDate(server, [ada, ben], match, 'agreed');
  const newCheckIn = async () => ({
    id: await askAboutDate(server, [ada, ben], match),
    ...{ met: true, feltSafe: true },
  });

  /** What an operation needs beyond the common values. A success may use it up. */
  const special = {
    'POST /api/auth/email': () => ({ email: newEmail() }),
    async 'POST /api/auth/email/verify'() {
      const email = newEmail();
      await ok(stranger.post('/auth/email', { email }));
      return { email, code: server.inbox.latestCode(email) };
    },
    'POST /api/auth/refresh': newSession,
    'POST /api/auth/sign-out': newSession,
    async 'POST /api/auth/apple'() {
      const nonce = await newNonce();
      const hashed = createHash('sha256').update(nonce).digest('hex');
      const claims = { iss: APPLE_ISSUER, aud: provider.appleSettings.clientId, nonce: hashed };
      return { nonce, idToken: await idToken(claims) };
    },
    'POST /api/auth/google': async () => ({
      idToken: await idToken({ iss: 'accounts.google.com', aud: 'web.example', azp: 'phone' }),
    }),
    'POST /api/auth/apple/notifications': async () => ({
      payload: await idToken({
        ...{ iss: APPLE_ISSUER, aud: provider.appleSettings.clientId },
        events: JSON.stringify({ type: 'consent-revoked', sub: randomUUID() }),
      }),
    }),
    'POST /api/requests/outcome': () => ({ key: randomUUID() }),
    'POST /api/me/email': async () => ({ caller: await server.signIn(), email: newEmail() }),
    async 'POST /api/me/email/verify'() {
      const [caller, email] = [await server.signIn(), newEmail()];
      await ok(caller.post('/me/email', { email }));
      return { caller, email, code: server.inbox.latestCode(email) };
    },
    'POST /api/me/age-check': () => ({ caller: newcomer, birthDate: PROFILE.birthDate }),
    'POST /api/notices/{id}/seen': async () => ({
      id: (await ok(ada.get('/notices'))).items[0].id,
    }),
    'GET /api/discover/recheck': () => ({ userIds: cy.id }),
    'PUT /api/discover/alert': () => ({ enabled: true }),
    'DELETE /api/me': async () => ({ caller: await member() }),
    'PUT /api/me/profile': () => profile,
    'PATCH /api/me/profile': () => ({ caller: editor }),
    'POST /api/me/photos': () => ({ files: PHOTOS }),
    'POST /api/me/video': () => ({ files: VIDEOS, caller: editor }),
    async 'POST /api/me/verification'() {
      const caller = await member();
      await ok(caller.post('/me/verification/pose'));
      return { files: VIDEOS, caller };
    },
    'GET /api/media/{folder}/{id}/{file}': () => ({
      ...{ folder, id, file },
      ...Object.fromEntries(photo.searchParams),
    }),
    'GET /api/charities/{id}': () => ({ id: charity.id }),
    'GET /api/impact/{id}': () => ({ id: charity.id }),
    'GET /api/receipts/{id}': () => ({ id: payout.id }),
    'POST /api/swipes': newTarget,
    'POST /api/blocks': newTarget,
    'POST /api/gifts': async () => ({ caller: await member({ credits: 50 }) }),
    'GET /api/gifts/{id}': newGift,
    'POST /api/gifts/{id}/accept': newGift,
    'POST /api/gifts/{id}/decline': async () => ({ ...(await newGift()), reason: 'not_a_match' }),
    'GET /api/matches/{id}/date': newDate,
    'PUT /api/matches/{id}/date': newDate,
    'POST /api/matches/{id}/date/accept': newDate,
    'GET /api/matches/{id}/date.ics': newDate,
    'GET /api/date-check-ins/{id}': newCheckIn,
    'PUT /api/date-check-ins/{id}': newCheckIn,
    'DELETE /api/matches/{id}/date': newMatch,
    'DELETE /api/matches/{id}': newMatch,
    'POST /api/purchases': async () => (await nextOf(apple, play).sell(ada.id)).claim,
    'POST /api/store-notifications/apple': async () =>
      flatten(await apple.charge(await apple.sell(ada.id))),
    'POST /api/store-notifications/google': async () =>
      flatten(await play.charge(await play.sell(ada.id))),
    'POST /api/moderation/{queue}/{id}/approve': newItem,
    'POST /api/moderation/{queue}/{id}/reject': newItem,
    'POST /api/moderation/{queue}/{id}/skip': newItem,
    'POST /api/moderation/{queue}/release': () => ({ queue: 'reports' }),
    'GET /api/moderation/reports/{id}': () => ({ id: report.id }),
    'POST /api/moderation/users/{userId}/block': newSubject,
    'POST /api/moderation/users/{userId}/suspend': async () => ({
      ...(await newSubject()),
      days: 3,
    }),
    'POST /api/moderation/users/{userId}/remove': async () => ({
      ...(await newSubject()),
      ...{ remove: { bio: true }, rule: 'other' },
    }),
    'POST /api/moderation/users/{userId}/unblock': async () => ({
      userId: (await newBlocked()).id,
    }),
    'POST /api/moderation/decisions/{id}/reverse': async () => ({
      id: (await review.history(await newBlocked()))[0].id,
    }),
    'POST /api/appeals': async () => ({
      token: (await review.trySignIn(await newBlocked())).body.appealToken,
      text: 'It was not me',
    }),
  };

  return {
    server,
    odd: { callers, ids: [...ids, ...ben.profile.photoPaths] },
    /** A caller, and a good value for each required field of an operation or event. */
    goodValues: async (name) => ({
      caller: name.includes('/moderation/') ? review.moderator : ada,
      ...{ id: match.id, matchId: match.id, body: 'Hello', clientId: randomUUID() },
      ...{ userId: ben.id, targetId: ben.id, recipientId: cy.id, action: 'like', reason: 'spam' },
      ...{ giftTypeId: 'rose', charityId: charity.id, box: 'sent' },
      ...{ q: 'Portland, Maine', token: 'device', platform: 'ios' },
      ...(await special[name]?.()),
    }),
  };
}
