import { DAY, after } from '../platform/clock.js';
import { ok } from './client.js';

/** Has the first of a pair propose a date, and the second accept it if asked. Gives its terms. */
export async function planDate({ clock }, [proposer, other], match, status) {
  const terms = { place: 'Café Lumen', startsAt: after(clock.now(), DAY).toISOString() };
  await ok(proposer.put(`/matches/${match.id}/date`, terms));
  if (status === 'agreed') await ok(other.post(`/matches/${match.id}/date/accept`, terms));
  return terms;
}

/** Gives the id of a question to the first of a pair, without moving the clock to the next day. */
export async function askAboutDate(server, pair, match) {
  await planDate(server, pair, match, 'agreed');
  const { id } = await server.db
    .updateTable('dateCheckIns')
    .set({ askedAt: server.clock.now() })
    .where((eb) => eb.and({ userId: pair[0].id, matchId: match.id }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
