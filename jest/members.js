// Other people, acting over HTTP.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PLAIN_PROFILE, townAt } from '../e2e/people';
import { server } from './server';

// Each test happens in a town of its own.
let town = 0;
beforeEach(() => void town++);
export const here = () => townAt(town);

export const newEmail = () => `${randomUUID()}@example.com`;

export const samplePhoto = () =>
  sharp({ create: { width: 60, height: 80, channels: 3, background: '#c98a9f' } })
    .jpeg()
    .toBuffer();

/** An account with no profile. `call(method, route, body)` acts as it, on a route under /api. */
export async function createAccount({ email = newEmail(), moderator = false } = {}) {
  await server.call('POST', '/api/auth/email', { body: { email } });
  const { user, accessToken: token } = await server.call('POST', '/api/auth/email/verify', {
    body: { email, code: await server.codeFor(email) },
  });
  if (moderator) await server.call('POST', '/demo/moderators', { body: { email } });

  return {
    id: user.id,
    email,
    token,
    call: (method, route, body) => server.call(method, `/api${route}`, { body, token }),
    grantCredits: (amount) => server.call('POST', '/demo/credits', { body: { amount }, token }),

    upload(route, bytes) {
      const boundary = randomUUID();
      const head = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`;
      return server.call('POST', `/api${route}`, {
        token,
        headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
        body: Buffer.concat([Buffer.from(head), bytes, Buffer.from(`\r\n--${boundary}--\r\n`)]),
      });
    },
  };
}

/** A member who sees, and is seen by, the others of this test. Any profile field can be given. */
export async function createMember({ email, moderator, credits, ...fields } = {}) {
  const account = await createAccount({ email, moderator });
  const { path } = await account.upload('/me/photos', await samplePhoto());
  const profile = await account.call('PUT', '/me/profile', {
    ...PLAIN_PROFILE,
    photoPaths: [path],
    consent: true,
    ...here(),
    ...fields,
  });
  if (credits) await account.grantCredits(credits);
  return { ...account, profile };
}

export async function matchMembers(one, other) {
  await one.call('POST', '/swipes', { targetId: other.id, action: 'like' });
  const { match } = await other.call('POST', '/swipes', { targetId: one.id, action: 'like' });
  return match;
}

/** A rose for the first charity, unless `details` says otherwise. The sender needs the credits. */
export async function sendGift(sender, recipient, details) {
  const { items: charities } = await sender.call('GET', '/charities');
  return sender.call('POST', '/gifts', {
    recipientId: recipient.id,
    giftTypeId: 'rose',
    charityId: charities[0].id,
    clientId: randomUUID(),
    ...details,
  });
}
