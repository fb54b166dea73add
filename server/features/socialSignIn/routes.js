import { Type } from 'typebox';
import { Refusal } from '../../platform/errors.js';
import { ANYONE } from '../../platform/http/access.js';
import { signIn } from '../auth/sessions.js';
import { Tokens } from '../auth/schemas.js';
import { deliverTokens } from '../auth/tokenReply.js';
import { applyAppleEvent } from './appleNotifications.js';
import { keepAppleToken } from './appleTokens.js';
import { issueNonce, spendNonce } from './nonces.js';

/** @import { Credential, IdentityProvider } from '../../adapters/types.js' */

const SignedToken = Type.String({ maxLength: 8192 });
const Nonce = Type.String({ minLength: 1, maxLength: 100 });

/** @param {string} provider */
const notConfigured = (provider) =>
  new Refusal('not_configured', { message: `Signing in with ${provider} is not set up here.` });

/** @type {import('../index.js').Routes} */
export function socialSignInRoutes(api, context) {
  const { adapters, clock, scope, transact } = context;

  /**
   * @param {'apple' | 'google'} name
   * @param {IdentityProvider} provider
   * @param {Credential} credential
   */
  async function signInWith(name, provider, credential) {
    const { sub, email } = await provider.verify(credential, clock.realNow());
    const tokens = await transact(async (tx) => {
      if (credential.nonce) await spendNonce(tx, credential.nonce);
      return signIn(tx, { subject: `${name}:${sub}`, email });
    });
    return { sub, tokens };
  }

  api.post('/auth/nonce', {
    schema: {
      summary: 'A value to bind one Apple or Google sign-in to',
      security: ANYONE,
      response: { 200: Type.Object({ nonce: Nonce }) },
    },
    handler: async () => ({ nonce: await issueNonce(scope()) }),
  });

  api.post('/auth/apple', {
    schema: {
      summary: 'Sign in, or sign up, with Apple',
      security: ANYONE,
      body: Type.Object({
        idToken: SignedToken,
        nonce: Nonce,
        authorizationCode: Type.Optional(Type.String({ maxLength: 1000 })),
      }),
      response: { 200: Tokens },
    },
    async handler({ body }, reply) {
      const { appleSignIn: apple } = adapters;
      if (!apple) throw notConfigured('Apple');
      const { sub, tokens } = await signInWith('apple', apple, body);
      const code = body.authorizationCode;
      if (code) await keepAppleToken(context, apple, { userId: tokens.user.id, sub, code });
      return deliverTokens(reply, tokens);
    },
  });

  api.post('/auth/apple/notifications', {
    schema: {
      summary: "Sign in with Apple's server-to-server notifications",
      security: ANYONE,
      body: Type.Object({ payload: SignedToken }),
      response: { 200: Type.Object({}) },
    },
    async handler({ body }) {
      if (!adapters.appleSignIn) throw notConfigured('Apple');
      const event = await adapters.appleSignIn.readNotification(body.payload, clock.realNow());
      await transact((tx) => applyAppleEvent(tx, event));
      return {};
    },
  });

  api.post('/auth/google', {
    schema: {
      summary: 'Sign in, or sign up, with Google. A browser must send its nonce',
      security: ANYONE,
      body: Type.Object({ idToken: SignedToken, nonce: Type.Optional(Nonce) }),
      response: { 200: Tokens },
    },
    async handler({ body }, reply) {
      if (!adapters.googleSignIn) throw notConfigured('Google');
      const { tokens } = await signInWith('google', adapters.googleSignIn, body);
      return deliverTokens(reply, tokens);
    },
  });
}
