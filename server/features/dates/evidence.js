// A place is free text that reaches the other person, so a report shows it as it does a message.
import { sql } from 'kysely';
import { concernAbout } from '../../../src/common/rules/index.js';

/** @import { Scope } from '../../platform/context.js' */

const MAX_FLAGGED_PLACES = 10;

/**
 * A place that draws a warning outlives its plan, so that replacing it hides nothing.
 * @param {Scope} scope
 * @param {import('./sides.js').Side} side of the member who proposed it
 * @param {string} place
 */
export async function keepIfFlagged({ db }, { matchId, userId }, place) {
  if (!concernAbout(place)) return;
  await sql`
    insert into date_sides (match_id, user_id, flagged_places)
    values (${matchId}, ${userId}, array[${place}])
    on conflict (match_id, user_id) do update
    set flagged_places = date_sides.flagged_places || excluded.flagged_places
    where not date_sides.flagged_places @> excluded.flagged_places
      and cardinality(date_sides.flagged_places) < ${MAX_FLAGGED_PLACES}`.execute(db);
}

/**
 * The places that one member proposed to another: those that drew a warning, then the present one.
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} otherId
 */
export async function placesProposed({ db }, userId, otherId) {
  const match = db
    .selectFrom('matchSides')
    .select('id')
    .where((eb) => eb.and({ userId, otherId }));
  const side = await db
    .selectFrom('dateSides')
    .select('flaggedPlaces')
    .where('matchId', '=', match)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const plans = await db
    .selectFrom('datePlans')
    .select('place')
    .where('matchId', '=', match)
    .where('proposedBy', '=', userId)
    .execute();
  return [...new Set([...(side?.flaggedPlaces ?? []), ...plans.map(({ place }) => place)])];
}
