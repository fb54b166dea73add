import { Type } from 'typebox';
import { Refusal } from '../../platform/errors.js';
import { ANYONE, UNMETERED, networkOf } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { emailIdentity } from './accounts.js';
import { readEmail, redeemCode, sendCode } from './codes.js';
import { REVIEW_DOMAIN, isReviewCode, reviewIdentity } from './reviewSignIns.js';
import { refresh, signIn, signOut } from './sessions.js';
import { Tokens } from './schemas.js';
import { deliverTokens, forgetRefreshToken, refreshTokenOf } from './tokenReply.js';

const RefreshBody = Type.Object({ refreshToken: Type.Optional(Type.String()) });

/** @type {import('../index.js').Routes} */
export function authRoutes(api, context) {
  const { limits, transact } = context;

  api.post('/auth/email', {
    schema: {
      summary: 'Mail a sign-in code',
      security: ANYONE,
      body: Type.Object({ email: Type.String() }),
      response: { 202: Type.Object({}) },
    },
    async handler({ body, ip }, reply) {
      const email = readEmail(body.email);
      if (!email.endsWith(REVIEW_DOMAIN)) await sendCode(context, { email }, networkOf(ip));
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
        if (email.endsWith(REVIEW_DOMAIN)) {
          return (await isReviewCode(tx, email, body.code))
            ? signIn(tx, reviewIdentity(email))
            : null;
        }
        const isRight = await redeemCode(tx, { email }, body.code);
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
      const tokens = await transact((tx) => refresh(tx, refreshTokenOf(request), limits.refreshes));
      if (tokens) return deliverTokens(reply, tokens);
      // Only refusals count for the address, which many members may share.
      await limits.addressRequests(networkOf(request.ip));
      throw new Refusal('unauthorized');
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
