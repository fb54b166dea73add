import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SignJWT, UnsecuredJWT } from 'jose';
import { REFRESH_COOKIE_HEADER } from '../../../src/common/rules/index.js';
import { appleSignIn } from '../../adapters/signIn/apple.js';
import { googleSignIn } from '../../adapters/signIn/google.js';
import { MINUTE } from '../../platform/clock.js';
import { createLog } from '../../platform/log.js';
import { createClient } from '../../testing/client.js';
import {
  APPLE_ISSUER,
  newSigningKey,
  startIdentityProvider,
} from '../../testing/identityProvider.js';
import { reviewing } from '../../testing/reviews.js';
import { ok, refused, startServer } from '../../testing/server.js';

const provider = await startIdentityProvider();
const google = { webClientId: 'web.example', iosClientId: 'ios.example' };
const newGoogle = () => googleSignIn({ ...google, keysUrl: provider.keysUrl });
const server = await startServer({
  adapters: { appleSignIn: appleSignIn(provider.appleSettings), googleSignIn: newGoogle() },
  log: createLog('silent'),
});
const { stranger, db, clock, context } = server;

const newNonce = async () => (await ok(stranger.post('/auth/nonce'))).nonce;
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const emailOf = async ({ user }) =>
  (await db.selectFrom('users').select('email').where('id', '=', user.id).execute())[0].email;
const setStatus = ({ user }, status) =>
  db.updateTable('users').set({ status }).where('id', '=', user.id).execute();

async function appleBody(claims, key) {
  const nonce = await newNonce();
  const defaults = {
    iss: APPLE_ISSUER,
    aud: 'app.example',
    sub: randomUUID(),
    nonce: sha256(nonce),
  };
  return { nonce, idToken: await provider.sign({ ...defaults, ...claims }, key) };
}
const withApple = async (claims, extra) =>
  stranger.post('/auth/apple', { ...(await appleBody(claims)), ...extra });

const ANDROID = { iss: 'accounts.google.com', aud: 'web.example', azp: 'android.example' };
const withGoogle = async (claims, nonce, headers) => {
  const idToken = await provider.sign({ ...ANDROID, sub: randomUUID(), ...claims });
  return stranger.post('/auth/google', { idToken, nonce }, headers);
};

test('only a configured provider is offered or accepted', async (t) => {
  assert.deepEqual((await ok(stranger.get('/config'))).providers, { apple: true, google });
  const configured = { ...context.adapters };
  t.after(() => Object.assign(context.adapters, configured));
  Object.assign(context.adapters, { appleSignIn: undefined, googleSignIn: undefined });
  assert.deepEqual((await ok(stranger.get('/config'))).providers, { apple: false, google: null });
  await refused(withApple(), 503, 'not_configured');
  await refused(withGoogle(), 503, 'not_configured');
});

test('an identity is the provider and its subject, never the e-mail address', async () => {
  const byMail = await server.signIn();
  const claims = { sub: randomUUID(), email: byMail.email, email_verified: 'true' };
  const first = await ok(withApple(claims));
  const again = await ok(withApple({ sub: claims.sub }));
  const atGoogle = await ok(withGoogle(claims));
  assert.equal(again.user.id, first.user.id);
  assert.equal(new Set([byMail.id, first.user.id, atGoogle.user.id]).size, 3);
  assert.equal(await emailOf(again), byMail.email);
  const me = await ok(createClient(server.url, first.accessToken).get('/me'));
  assert.equal(me.user.id, first.user.id);
});

test("a provider's address is kept in lower case, as the operator's commands look it up", async () => {
  const tokens = await ok(withGoogle({ email: 'Ada.King@Example.com', email_verified: true }));
  assert.equal(await emailOf(tokens), 'ada.king@example.com');
});

test('an address that the provider has not verified is not kept', async () => {
  const tokens = await ok(withGoogle({ email: 'a@example.com', email_verified: 'false' }));
  assert.equal(await emailOf(tokens), null);
});

for (const [name, signInWith] of Object.entries({ Apple: withApple, Google: withGoogle })) {
  test(`${name}: a wrong audience or issuer, an old token and a missing claim are refused`, async () => {
    const exp = Math.floor(Date.now() / 1000) - 120;
    const faults = [
      { aud: 'other' },
      { iss: 'other' },
      { exp },
      { exp: undefined },
      { sub: undefined },
    ];
    for (const claims of faults) await refused(signInWith(claims), 401, 'invalid_token');
  });

  test(`${name}: a blocked account stays out`, async () => {
    const sub = randomUUID();
    await setStatus(await ok(signInWith({ sub })), 'blocked');
    await refused(signInWith({ sub }), 403, 'blocked');
  });
}

test('a token that the provider did not sign is refused', async () => {
  const claims = { ...ANDROID, sub: 'x', exp: Math.floor(Date.now() / 1000) + 600 };
  const tokens = [
    'not a token',
    new UnsecuredJWT(claims).encode(),
    await provider.sign(claims, { ...newSigningKey(), kid: provider.key.kid }),
    await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
  ];
  for (const idToken of tokens) {
    await refused(stranger.post('/auth/google', { idToken }), 401, 'invalid_token');
  }
});

test('a nonce works once, also when it is sent many times at once', async () => {
  const body = await appleBody();
  const answers = await Promise.all([1, 2, 3, 4].map(() => stranger.post('/auth/apple', body)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401, 401, 401]);
});

test("a nonce must be ours, fresh, and the token's own", async () => {
  await refused(withApple({ nonce: sha256('mine') }, { nonce: 'mine' }), 401, 'invalid_token');
  await refused(withApple({}, { nonce: await newNonce() }), 401, 'invalid_token');
  const body = await appleBody();
  clock.advanceReal(10 * MINUTE);
  await refused(stranger.post('/auth/apple', body), 401, 'invalid_token');
  await server.runJobs();
  assert.deepEqual(await db.selectFrom('signInNonces').selectAll().execute(), []);
});

test("a browser's Google token needs its nonce, and gets a cookie", async () => {
  const nonce = await newNonce();
  const claims = { azp: 'web.example', nonce };
  await refused(withGoogle(claims), 401, 'invalid_token');
  const { body, headers } = await withGoogle(claims, nonce, { [REFRESH_COOKIE_HEADER]: '1' });
  assert.deepEqual(Object.keys(body), ['accessToken', 'user']);
  assert.match(headers.get('set-cookie'), /HttpOnly/);
  await refused(withGoogle(claims, nonce), 401, 'invalid_token');
});

test("an iPhone's Google token may carry a nonce that its SDK made", async () => {
  const claims = { iss: 'https://accounts.google.com', aud: 'ios.example', azp: 'ios.example' };
  await ok(withGoogle({ ...claims, nonce: 'made on the phone' }));
});

test('a new key is picked up, and the retired one stops working', async (t) => {
  await ok(withApple());
  const retired = provider.key;
  provider.key = newSigningKey();
  const pastCooldown = Date.now() + MINUTE;
  t.mock.method(Date, 'now', () => pastCooldown);
  await ok(withApple());
  await refused(stranger.post('/auth/apple', await appleBody({}, retired)), 401, 'invalid_token');
});

test('unreachable keys mean "try again", and leave the nonce unspent', async () => {
  context.adapters.googleSignIn = newGoogle();
  const nonce = await newNonce();
  provider.service.failWith = 503;
  await refused(withGoogle({ nonce }, nonce), 503, 'unavailable');
  provider.service.failWith = null;
  await ok(withGoogle({ nonce }, nonce));
});

test("Apple's token is kept encrypted, and revoked after deletion once Apple answers", async () => {
  const [sub, stayer] = [randomUUID(), randomUUID()];
  const tokens = await ok(withApple({ sub }, { authorizationCode: provider.issueCode(sub) }));
  await ok(withApple({ sub: stayer }, { authorizationCode: provider.issueCode(stayer) }));
  const kept = () => db.selectFrom('appleTokens').select('sealedToken').execute();
  const parts = (await kept()).flatMap(({ sealedToken }) => sealedToken.split('.'));
  assert.ok(parts.every((part) => !Buffer.from(part, 'base64url').includes('refresh-')));

  await setStatus(tokens, 'deleted');
  provider.service.failWith = 503;
  await server.runJobs();
  provider.service.failWith = null;
  await server.runJobs();
  assert.deepEqual(provider.revoked, []);
  clock.advanceReal(MINUTE);
  await server.runJobs();
  await server.runJobs();
  assert.deepEqual(provider.revoked, [`refresh-${sub}`]);
  assert.equal((await kept()).length, 1);
});

const notify = async (events, key) => {
  const payload = await provider.sign({ iss: APPLE_ISSUER, aud: 'app.example', events }, key);
  return stranger.post('/auth/apple/notifications', { payload });
};
async function appleMember() {
  const sub = randomUUID();
  const tokens = await ok(withApple({ sub }, { authorizationCode: provider.issueCode(sub) }));
  return Object.assign(createClient(server.url, tokens.accessToken), { sub, id: tokens.user.id });
}

test('consent revoked at Apple signs the member out, and keeps their account', async () => {
  const { sub, id, get } = await appleMember();
  await ok(notify(JSON.stringify({ type: 'email-disabled', sub })));
  await ok(notify(JSON.stringify({ type: 'consent-revoked', sub: 'a stranger' })));
  await ok(get('/me'));
  await ok(notify(JSON.stringify({ type: 'consent-revoked', sub })));
  await refused(get('/me'), 401, 'unauthorized');
  assert.equal((await ok(withApple({ sub }))).user.id, id);
});

for (const type of ['account-deleted', 'account-delete']) {
  test(`Apple's ${type} deletes the account, and can be repeated`, async () => {
    const { sub, id } = await appleMember();
    await ok(notify({ type, sub }));
    await ok(notify({ type, sub }));
    const left = db.selectFrom('users').leftJoin('appleTokens', 'userId', 'id');
    assert.deepEqual(await left.select(['status', 'sealedToken']).where('id', '=', id).execute(), [
      { status: 'deleted', sealedToken: null },
    ]);
  });
}

test('a notification that Apple did not sign, or an identity token, changes nothing', async () => {
  const { sub, get } = await appleMember();
  const forged = { ...newSigningKey(), kid: provider.key.kid };
  await refused(notify({ type: 'account-deleted', sub }, forged), 401, 'invalid_token');
  const { idToken: payload } = await appleBody({ sub });
  await refused(stranger.post('/auth/apple/notifications', { payload }), 401, 'invalid_token');
  await ok(get('/me'));
});

test("a spent code, or another account's, signs in but keeps no token", async () => {
  for (const authorizationCode of ['spent', provider.issueCode('someone else')]) {
    const { user } = await ok(withApple({}, { authorizationCode }));
    const kept = db.selectFrom('appleTokens').selectAll().where('userId', '=', user.id);
    assert.deepEqual(await kept.execute(), []);
  }
});

test('a suspended member who had changed their address reads why, and can appeal', async () => {
  const claims = { sub: randomUUID(), email: 'first@example.org', email_verified: true };
  const { accessToken, user } = await ok(withGoogle(claims));
  const [member, email] = [createClient(server.url, accessToken), 'second@example.org'];
  await ok(member.post('/me/email', { email }));
  await ok(member.post('/me/email/verify', { email, code: server.inbox.latestCode(email) }));
  await ok((await reviewing(server)).act('suspend', user, { days: 3 }));

  const { reason, appealToken } = await refused(withGoogle(claims), 403, 'blocked');
  assert.equal(reason, 'Threats');
  await ok(stranger.post('/appeals', { token: appealToken, text: 'It was not me' }));
});
