// Who may do what, for access.test.js. Each route and socket event needs an entry here.
import { randomUUID } from 'node:crypto';
import { askAboutDate, planDate } from './dates.js';
import { MODERATION_QUEUES } from '../../src/common/rules/index.js';
import { SHORT_CLIP } from './reviews.js';
import { PROFILE, SMALL_PHOTO, ok } from './server.js';

/**
 * The status that each caller gets. The `owner` is whom the request is about. Their `partner` has a
 * chat with them, `blockedBy` had one until the owner blocked them, and `stranger` is just nearby.
 */
const everyone = (status) => ({
  signedOut: status,
  blockedAccount: status,
  blockedBy: status,
  stranger: status,
  moderator: status,
  partner: status,
  owner: status,
});
const members = (status, except) => ({
  ...everyone(status),
  signedOut: 401,
  blockedAccount: 403,
  ...except,
});
const moderators = (status) => members(403, { moderator: status });
const thePair = (status) => members(404, { partner: status, owner: status });
const whoeverSees = (except) => members(200, { blockedBy: 404, owner: 404, ...except });

const form = (contents) => {
  const body = new FormData();
  body.append('file', new Blob([contents]), 'upload');
  return { body };
};
const json = (body) => () => ({ body });
const onOwner =
  (fields) =>
  ({ owner }) => ({ body: { targetId: owner.id, ...fields } });
const theChat = ({ caller, owner }) => ({ id: (caller.match ?? owner.match).id });
const theDate =
  (status, { sendsTerms } = {}) =>
  async (cast) => {
    const { server, owner, partner } = cast;
    const terms = await planDate(server, [owner, partner], owner.match, status);
    return { ...theChat(cast), body: sendsTerms && terms };
  };
const theCheckIn =
  (body) =>
  async ({ server, owner, partner }) => ({
    id: await askAboutDate(server, [owner, partner], owner.match),
    body,
  });
const theGift = ({ owner }) => ({ id: owner.waitingGift.id });
const aReport = async ({ owner, partner, review }) => ({
  queue: 'reports',
  id: (await review.report(partner, owner)).id,
  body: { reason: 'Looked into it' },
});
const aFlag = ({ owner }) => ok(owner.patch('/me/profile', { bio: 'Please send me money' }));
const appealToken = async ({ review, blockedAccount }) =>
  (blockedAccount.appealToken ??= (await review.trySignIn(blockedAccount)).body.appealToken);
const anAppeal = async (cast) =>
  ok(cast.signedOut.post('/appeals', { token: await appealToken(cast), text: 'It was not me' }));
const aboutOwner = ({ owner }) => ({ userId: owner.id });
const onAdmirer =
  (fields) =>
  ({ admirer }) => ({ userId: admirer.id, body: { reason: 'Threats', ...fields } });
const queueWith = (addItem) => async (cast) => {
  if (cast.caller === cast.moderator) await addItem(cast);
  return {};
};

/** Each entry is the statuses, then a function from the cast to `{body, query, ...pathParams}`. */
export const ROUTE_RULES = {
  'GET /health': [everyone(200)],
  'GET /ready': [everyone(200)],
  'GET /openapi.json': [everyone(200)],
  'GET /config': [everyone(200)],
  'POST /requests/outcome': [everyone(200), () => ({ body: { key: randomUUID() } })],
  'POST /auth/email': [everyone(202), () => ({ body: { email: `${randomUUID()}@example.com` } })],
  'POST /auth/email/verify': [
    everyone(401),
    ({ owner }) => ({ body: { email: owner.email, code: '000000' } }),
  ],
  'POST /auth/refresh': [
    members(200),
    ({ caller }) => ({ body: { refreshToken: caller.refreshToken } }),
  ],
  'POST /auth/sign-out': [
    everyone(204),
    ({ caller }) => ({ body: { refreshToken: caller.refreshToken } }),
  ],
  'POST /auth/nonce': [everyone(200)],
  'POST /auth/apple': [everyone(503), json({ idToken: 'unchecked', nonce: 'unchecked' })],
  'POST /auth/apple/notifications': [everyone(503), json({ payload: 'unchecked' })],
  'POST /auth/google': [everyone(503), json({ idToken: 'unchecked' })],
  'POST /store-notifications/apple': [everyone(401), json({ signedPayload: 'unsigned' })],
  'POST /store-notifications/google': [everyone(401), json({ message: { data: 'e30=' } })],
  'GET /media/{folder}/{id}/{file}': [
    everyone(404),
    ({ owner }) => ({
      folder: 'photos',
      id: owner.profile.photoPaths[0].split('/')[1],
      file: 'card.jpg',
    }),
  ],

  'GET /me': [members(200)],
  'DELETE /me': [members(204)],
  'GET /me/export': [members(200)],
  'GET /me/export.zip': [members(200)],
  'POST /me/email': [members(202), () => ({ body: { email: `${randomUUID()}@example.com` } })],
  'POST /me/email/verify': [
    members(401),
    ({ owner }) => ({ body: { email: owner.email, code: '000000' } }),
  ],
  'POST /me/age-check': [members(204), json({ birthDate: PROFILE.birthDate })],
  'GET /me/badges': [members(200)],
  'GET /me/charities': [members(200)],
  'PUT /me/device': [members(204), () => ({ body: { token: randomUUID(), platform: 'ios' } })],
  'GET /me/notifications': [members(200)],
  'PATCH /me/notifications': [members(200), json({ gifts: false })],
  'GET /notices': [members(200)],
  'POST /notices/{id}/seen': [
    members(404, { owner: 204 }),
    async ({ owner }) => ({ id: (await ok(owner.get('/notices'))).items[0].id }),
  ],
  'PUT /me/profile': [
    members(422, { owner: 200 }),
    ({ owner }) => ({ body: { ...PROFILE, photoPaths: owner.profile.photoPaths } }),
  ],
  'PATCH /me/profile': [members(200), json({ paused: true })],
  'POST /me/photos': [members(200), () => form(SMALL_PHOTO)],
  'POST /me/video': [members(200), () => form(SHORT_CLIP)],
  'DELETE /me/video': [members(204)],
  'POST /me/verification/pose': [members(200)],
  'POST /me/verification': [
    members(409, { owner: 200 }),
    ({ owner }) => ok(owner.post('/me/verification/pose')).then(() => form(SHORT_CLIP)),
  ],

  'GET /cities': [members(200), () => ({ query: 'q=Paris' })],
  'GET /causes': [members(200)],
  'GET /charities': [members(200)],
  'GET /charities/{id}': [members(200), ({ charity }) => ({ id: charity.id })],
  'GET /charities/{id}/gifts': [members(200), ({ charity }) => ({ id: charity.id })],
  'GET /pledge': [members(200)],
  'GET /impact': [everyone(200)],
  'GET /impact/{id}': [everyone(200), ({ charity }) => ({ id: charity.id })],
  'GET /receipts/{id}': [everyone(404), theGift],
  'GET /gift-types': [members(200)],
  'GET /credit-packs': [members(200)],
  'GET /credits': [members(200)],
  'POST /purchases': [
    members(409, { owner: 200 }),
    async ({ owner, server }) => ({ body: (await server.apple.sell(owner.id)).claim }),
  ],

  'GET /discover': [members(200), () => ({ query: 'limit=100' })],
  'GET /discover/alert': [members(200)],
  'PUT /discover/alert': [members(200), json({ enabled: true })],
  'GET /discover/recheck': [members(200), ({ owner }) => ({ query: `userIds=${owner.id}` })],
  'DELETE /passes/{userId}': [members(204), ({ owner }) => ({ userId: owner.id })],
  'GET /profiles/{userId}': [whoeverSees(), ({ owner }) => ({ userId: owner.id })],
  'POST /swipes': [whoeverSees(), onOwner({ action: 'like' })],
  'GET /gift-checks/{userId}': [whoeverSees(), ({ owner }) => ({ userId: owner.id })],
  'POST /gifts': [
    whoeverSees({ partner: 409 }),
    ({ owner, charity }) => ({
      body: { recipientId: owner.id, giftTypeId: 'rose', charityId: charity.id, clientId: 'new' },
    }),
  ],
  'GET /gifts': [members(200), () => ({ query: 'box=sent' })],
  'GET /gifts/{id}': [members(404, { owner: 200 }), theGift],
  'POST /gifts/{id}/accept': [members(404, { owner: 200 }), theGift],
  'POST /gifts/{id}/decline': [members(404, { owner: 200 }), theGift],
  'GET /matches': [members(200)],
  'GET /matches/{id}': [thePair(200), theChat],
  'GET /matches/{id}/messages': [thePair(200), theChat],
  'GET /matches/{id}/date': [thePair(200), theDate('proposed')],
  'PUT /matches/{id}/date': [thePair(200), theDate('proposed', { sendsTerms: true })],
  'POST /matches/{id}/date/accept': [thePair(200), theDate('agreed')],
  'DELETE /matches/{id}/date': [thePair(204), theChat],
  'GET /matches/{id}/date.ics': [thePair(200), theDate('agreed')],
  'GET /matches/{id}/date/overview': [thePair(200), theChat],
  'POST /matches/{id}/date/suggestion/seen': [thePair(204), theChat],
  'GET /date-check-ins/{id}': [members(404, { owner: 200 }), theCheckIn()],
  'PUT /date-check-ins/{id}': [
    members(404, { owner: 200 }),
    theCheckIn({ met: true, feltSafe: true }),
  ],
  // The partner goes first, which leaves the owner nothing to end.
  'DELETE /matches/{id}': [members(404, { partner: 204 }), theChat],

  'POST /blocks': [members(204, { owner: 422 }), onOwner()],
  'GET /blocks': [members(200)],
  'GET /blocks/{userId}': [members(200), ({ owner }) => ({ userId: owner.id })],
  'DELETE /blocks/{userId}': [members(204), ({ owner }) => ({ userId: owner.id })],
  'GET /reportable': [members(200)],
  'POST /reports': [members(200, { owner: 422 }), onOwner({ reason: 'spam' })],

  'GET /moderation/overview': [moderators(200)],
  'GET /moderation/counts': [moderators(200)],
  'GET /moderation/verifications': [
    moderators(200),
    queueWith(({ owner, review }) => review.askToVerify(owner)),
  ],
  'GET /moderation/videos': [
    moderators(200),
    queueWith(({ owner }) => ok(owner.upload('/me/video', SHORT_CLIP))),
  ],
  'GET /moderation/reports': [moderators(200), queueWith(aReport)],
  'POST /moderation/{queue}/{id}/approve': [moderators(204), aReport],
  'POST /moderation/{queue}/{id}/reject': [moderators(204), aReport],
  'POST /moderation/{queue}/{id}/skip': [moderators(204), aReport],
  'POST /moderation/{queue}/release': [moderators(204), () => ({ queue: 'reports' })],
  ...Object.fromEntries(
    MODERATION_QUEUES.map((queue) => [`POST /moderation/${queue}/claim`, [moderators(200)]]),
  ),
  'POST /moderation/photos/claim': [moderators(200)],
  'POST /moderation/photos/decide': [moderators(200)],
  'POST /moderation/photos/release': [moderators(204)],
  'GET /moderation/flags': [moderators(200), queueWith(aFlag)],
  'GET /moderation/appeals': [moderators(200), queueWith(anAppeal)],
  'GET /moderation/reports/{id}': [
    moderators(200),
    async (cast) => ({ id: (await aReport(cast)).id }),
  ],
  'GET /moderation/users': [moderators(200), ({ owner }) => ({ query: `q=${owner.email}` })],
  'GET /moderation/users/{userId}': [moderators(200), aboutOwner],
  'GET /moderation/users/{userId}/history': [moderators(200), aboutOwner],
  'GET /moderation/users/{userId}/reports': [moderators(200), aboutOwner],
  'POST /moderation/users/{userId}/warn': [moderators(204), onAdmirer()],
  'POST /moderation/users/{userId}/suspend': [moderators(204), onAdmirer({ days: 3 })],
  'POST /moderation/users/{userId}/block': [moderators(204), onAdmirer()],
  'POST /moderation/users/{userId}/remove': [
    moderators(204),
    onAdmirer({ remove: { bio: true }, rule: 'other' }),
  ],
  'POST /moderation/users/{userId}/unblock': [
    moderators(204),
    ({ blockedAccount }) => ({ userId: blockedAccount.id, body: { reason: 'A mistake' } }),
  ],
  'POST /moderation/decisions/{id}/reverse': [
    moderators(204),
    async ({ review, blockedAccount }) => ({
      id: (await review.history(blockedAccount))[0].id,
      body: { reason: 'A mistake' },
    }),
  ],
  // The token alone decides, and it allows one appeal.
  'POST /appeals': [
    { ...everyone(409), signedOut: 200 },
    async (cast) => ({ body: { token: await appealToken(cast), text: 'It was not me' } }),
  ],
  'POST /me/warnings/{id}/acknowledge': [members(204), () => ({ id: randomUUID() })],
};

/** The same for socket events, with a function from the cast to the payload. */
export const EVENT_RULES = {
  'message:send': [
    thePair(200),
    (cast) => ({ matchId: theChat(cast).id, clientId: 'new', body: 'Hi' }),
  ],
  'message:read': [thePair(200), (cast) => ({ matchId: theChat(cast).id })],
};
