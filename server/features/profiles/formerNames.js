import { sql } from 'kysely';
import { isPair } from './visibility.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { ProfileRow } from './ownProfile.js' */

/**
 * @param {Tx} tx
 * @param {ProfileRow} profile as it was before its owner renamed it
 */
export async function keepFormerName({ db, now }, { userId, displayName }) {
  await db.insertInto('formerNames').values({ userId, displayName, replacedAt: now }).execute();
}

/**
 * Someone's name as a member knows it: the one from when either blocked the other or their chat
 * ended, and otherwise the present one. A new name would tell a blocked person what to search for,
 * or could itself be a message.
 * @param {string | Expression<unknown>} viewerId
 * @param {Expression<unknown>} otherId with its table's name, as `viewerId` needs too
 * @returns {RawBuilder<string>}
 */
export function nameKnownTo(viewerId, otherId) {
  return sql`coalesce(
    (
      select former.display_name from former_names former
      where former.user_id = ${otherId} and replaced_at >= least(
        (select created_at from blocks where blocker_id = ${viewerId} and blocked_id = ${otherId}),
        (select created_at from blocks where blocker_id = ${otherId} and blocked_id = ${viewerId}),
        (select closed_at from matches where ${isPair(viewerId, otherId)})
      )
      order by replaced_at, former.seq limit 1
    ),
    (select present.display_name from profiles present where present.user_id = ${otherId})
  )`;
}
