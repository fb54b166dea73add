import { createMember, matchMembers } from '../members';
import { server } from '../server';

/**
 * The server's side of a saved phone: `me` has a chat with Noor, and Ines and Omar in Discover.
 * The `ids` are new on each server, so a saved phone has its own swapped for them.
 */
export async function createScene() {
  const me = await createMember({ displayName: 'Ada' });
  const noor = await createMember({ displayName: 'Noor' });
  const ines = await createMember({ displayName: 'Ines' });
  const omar = await createMember({ displayName: 'Omar', causeIds: ['arts'] });
  const match = await matchMembers(me, noor);
  await ines.call('POST', '/swipes', { targetId: me.id, action: 'like' });
  const ids = { me: me.id, noor: noor.id, ines: ines.id, omar: omar.id, match: match.id };
  return { me, noor, ines, match, ids };
}

export async function refreshTokenFor({ email }) {
  await server.call('POST', '/api/auth/email', { body: { email } });
  const body = { email, code: await server.codeFor(email) };
  return (await server.call('POST', '/api/auth/email/verify', { body })).refreshToken;
}
