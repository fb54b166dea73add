import { Type } from 'typebox';
import { checkEmail, cleanCode, cleanEmail } from '../../../src/common/rules/index.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { ANYONE, UNMETERED } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { emailIdentity } from './accounts.js';
import { redeemCode, sendCode } from './codes.js';
import { refresh, signIn, signOut } from './sessions.js';
import { Tokens } from './schemas.js';
import { deliverTokens, forgetRefreshToken, refreshTokenOf } from './tokenReply.js';

const RefreshBody = Type.Object({ refreshToken: Type.Optional(Type.String()) });

/** @param {string} typed */
function readEmail(typed) {
  assertValid({ email: checkEmail(typed) });
  return cleanEmail(typed);
}

/** @type {import('../index.js').Routes} */
export function authRoutes(api, context) {
  const { transact } = context;

  api.post('/auth/email', {
    schema: {
      summary: 'Mail a sign-in code',
      security: ANYONE,
      body: Type.Object({ email: Type.String() }),
      response: { 202: Type.Object({}) },
    },
    async handler({ body }, reply) {
      await sendCode(context, readEmail(body.email));
      return reply.code(202).send({});
    },
  });

  api.post('/auth/email/verify', {
    schema: {
      summary: 'Sign in, or sign up, with a mailed code',
      security: ANYONE,
      body: Type.Object({ email: Type.String(), code: Type.String() }),
      response: { 200: Tokens },
    },
    async handler({ body }, reply) {
      const email = readEmail(body.email);
      const tokens = await transact(async (tx) => {
        const isRight = await redeemCode(tx, email, cleanCode(body.code));
        return isRight ? signIn(tx, emailIdentity(email)) : null;
      });
      if (!tokens) throw new Refusal('invalid_code');
      return deliverTokens(reply, tokens);
    },
  });

  api.post('/auth/refresh', {
    config: UNMETERED,
    schema: {
      summary: 'Trade a refresh token for new tokens',
      security: ANYONE,
      body: RefreshBody,
      response: { 200: Tokens },
    },
    async handler(request, reply) {
      const tokens = await transact((tx) => refresh(tx, refreshTokenOf(request)));
      if (!tokens) throw new Refusal('unauthorized');
      return deliverTokens(reply, tokens);
    },
  });

  api.post('/auth/sign-out', {
    schema: {
      summary: 'End the session that a refresh token belongs to',
      security: ANYONE,
      body: RefreshBody,
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await transact((tx) => signOut(tx, refreshTokenOf(request)));
      forgetRefreshToken(reply);
      return reply.code(204).send(null);
    },
  });
}
