import { timingSafeEqual } from 'node:crypto';
import { Type } from 'typebox';
import { ANYONE } from '../../platform/http/access.js';
import { keyedHash } from '../../platform/keys.js';
import { saveNotificationSettings } from '../notices/settings.js';

/** @import { FastifyReply } from 'fastify' */
/** @import { Keys } from '../../platform/keys.js' */

const PAGES = {
  ask: `<h1>Stop these e-mails?</h1>
    <p>You will still get sign-in codes, and news about the safety of your account.</p>
    <form method="post"><button>Unsubscribe</button></form>`,
  done: `<h1>You are unsubscribed</h1>
    <p>You can turn e-mail back on in <a href="/settings/notifications">Settings</a>.</p>`,
  invalid: `<h1>This link does not work</h1>
    <p>It may have been cut short. You can turn e-mail off in <a href="/settings/notifications">Settings</a>.</p>`,
};

/**
 * It never expires, and can only switch mail off.
 * @param {Keys} keys
 * @param {string} userId
 */
const tokenOf = (keys, userId) => `${userId}.${keyedHash(keys.unsubscribe, userId)}`;

/**
 * @param {Keys} keys
 * @param {string} publicUrl
 * @param {string} userId
 */
export const unsubscribeUrl = (keys, publicUrl, userId) =>
  new URL(`/unsubscribe?token=${tokenOf(keys, userId)}`, publicUrl).href;

/**
 * One-click unsubscribe (RFC 8058). Only a POST acts, since mail scanners open every link.
 * @type {import('../index.js').Routes}
 */
export function unsubscribeRoutes(api, { db, keys, scope }) {
  const schema = {
    security: ANYONE,
    querystring: Type.Object({ token: Type.String({ default: '' }) }),
  };

  /** @param {string} token */
  async function findMember(token) {
    const [userId] = token.split('.');
    const [given, expected] = [Buffer.from(token), Buffer.from(tokenOf(keys, userId))];
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined;
    return db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();
  }

  // A mail provider posts a form whose contents say nothing more.
  api.addContentTypeParser('*', { parseAs: 'string' }, (_request, _body, done) => done(null));

  api.get('', { schema }, async ({ query }, reply) =>
    sendPage(reply, (await findMember(query.token)) ? 'ask' : 'invalid'),
  );

  api.post('', { schema }, async ({ query }, reply) => {
    const member = await findMember(query.token);
    if (member) await saveNotificationSettings(scope(), member.id, { mail: false });
    return sendPage(reply, member ? 'done' : 'invalid');
  });
}

/**
 * @param {FastifyReply} reply
 * @param {keyof typeof PAGES} page
 */
function sendPage(reply, page) {
  return reply.code(page === 'invalid' ? 404 : 200).type('text/html; charset=utf-8')
    .send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>E-mail · Gift Based Dating</title>
<style>
  :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif; }
  body { max-width: 30rem; margin: 15vh auto; padding: 1rem; background: light-dark(#fbf5ec, #1b1019); color: light-dark(#2e1428, #f8eee8); }
  h1 { font: 600 1.7rem/1.2 Georgia, serif; }
  a { color: light-dark(#a81e55, #f58fb4); }
  button { padding: 0.8rem 1.5rem; border: 0; border-radius: 2rem; background: #a81e55; color: #fff; font: inherit; font-weight: 600; }
</style>
<main>${PAGES[page]}</main>
</html>`);
}
