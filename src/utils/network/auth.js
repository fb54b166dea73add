import { signedOutError, toFailure } from './errors';

/** @import { Tokens, User } from '../../common/rules' */
/** @import { TokenStore } from '../device/tokenStore' */
/** @import { Request, Send } from './http' */

/**
 * @typedef {object} AuthEvents
 * @property {(user: User) => void} onSignedIn
 * @property {(reason: 'expired' | 'blocked') => void} onRefused the server ended the sign-in
 */

/**
 * One sign-in on this device. Work that outlives it is dropped by comparing identity.
 * @typedef {{ userId: string, accessToken?: string, refreshing?: Promise<string>, ending?: Promise<unknown> }} SignIn
 */

/** @typedef {ReturnType<typeof createAuth>} Auth */

/**
 * Holds the tokens and signs requests with them.
 * @param {Send} send
 * @param {TokenStore} tokenStore
 * @param {AuthEvents} events
 */
export function createAuth(send, tokenStore, { onSignedIn, onRefused }) {
  /** @type {SignIn | null} */
  let current = null;
  /** @type {Promise<void> | undefined} */
  let revoking;

  /** @param {Request} request */
  const post = async (request) =>
    /** @type {Tokens} */ (await send({ ...request, method: 'POST', headers: tokenStore.headers }));

  /** @param {Tokens} tokens */
  function begin({ user, accessToken }) {
    current = { userId: user.id, accessToken };
    onSignedIn(user);
  }

  /**
   * @param {SignIn} signIn
   * @param {'expired' | 'blocked'} reason
   */
  async function end(signIn, reason) {
    // The socket learns of a deletion before its reply comes.
    await signIn.ending?.catch(() => {});
    if (signIn !== current) return;
    current = null;
    onRefused(reason);
    await tokenStore.clear();
  }

  /** @param {SignIn} signIn */
  async function refresh(signIn) {
    try {
      const body = await tokenStore.read();
      if (!body) throw signedOutError();
      const tokens = await post({ url: '/auth/refresh', body, repeatable: true });
      if (signIn !== current) throw signedOutError();
      await tokenStore.save(tokens.refreshToken);
      if (tokens.user.id !== signIn.userId) {
        // Another tab changed accounts. Nothing meant for the old one may be sent as the new one.
        begin(tokens);
        throw signedOutError();
      }
      signIn.accessToken = tokens.accessToken;
      return tokens.accessToken;
    } catch (error) {
      const { code } = toFailure(error);
      if (code === 'unauthorized') await end(signIn, 'expired');
      if (code === 'blocked') await end(signIn, 'blocked');
      throw error;
    }
  }

  /**
   * A token to send. Callers that need a new one at the same time share one refresh.
   * @param {string} [refused] a token that the server has just turned down
   */
  async function accessToken(refused) {
    const signIn = current;
    if (!signIn) throw signedOutError();
    if (signIn.accessToken === refused) signIn.accessToken = undefined;
    if (signIn.accessToken) return signIn.accessToken;
    signIn.refreshing ??= tokenStore
      .exclusively(() => refresh(signIn))
      .finally(() => (signIn.refreshing = undefined));
    return signIn.refreshing;
  }

  /**
   * @param {Request} request
   * @param {string} [refused]
   * @returns {Promise<unknown>}
   */
  async function sendSigned(request, refused) {
    const signIn = current;
    const token = await accessToken(refused);
    try {
      const headers = { ...request.headers, authorization: `Bearer ${token}` };
      const sent = send({ ...request, headers });
      if (signIn && request.endsSignIn) signIn.ending = sent;
      const answer = await sent;
      if (signIn !== current) throw signedOutError();
      if (request.endsSignIn) current = null;
      return answer;
    } catch (error) {
      if (!signIn || signIn !== current) throw signedOutError();
      const { code } = toFailure(error);
      if (code === 'unauthorized' && !refused) return sendSigned(request, token);
      if (code === 'unauthorized') await end(signIn, 'expired');
      if (code === 'blocked') await end(signIn, 'blocked');
      throw error;
    }
  }

  async function revoke() {
    // A token that the phone can no longer decrypt must not stand in the way of every later sign-in.
    const body = await tokenStore.read().catch(() => null);
    if (body) await post({ url: '/auth/sign-out', body, repeatable: true });
    await tokenStore.clear();
  }

  return {
    accessToken,

    /** @type {Send} */
    request: (request) => (request.anonymous ? send(request) : sendSigned(request)),

    /** @param {Request} request to any route that answers with tokens */
    async signIn(request) {
      const tokens = await tokenStore.exclusively(() => post(request));
      await tokenStore.save(tokens.refreshToken);
      begin(tokens);
    },

    /** @param {string} userId who was signed in when the app last closed */
    resume(userId) {
      current = { userId };
    },

    /**
     * Stops signing requests at once. The refresh token is kept until the server has revoked it, so
     * after a failure, call this again. Calls at the same time share one request.
     */
    signOut() {
      current = null;
      revoking ??= tokenStore.exclusively(revoke).finally(() => (revoking = undefined));
      return revoking;
    },
  };
}
