// Conditions on a row of `notices`. They are checked each time that it is read or sent.
import { sql } from 'kysely';
import { hasLeftOrBlocked, isGone } from '../profiles/visibility.js';
import { KINDS } from './kinds.js';

/** @import { RawBuilder } from 'kysely' */

const kinds = Object.entries(KINDS);
/** @param {'outlivesMatch' | 'outlivesPerson'} option */
const kindsWith = (option) => kinds.filter(([, rules]) => rules[option]).map(([kind]) => kind);
const [member, person] = [sql.ref('notices.userId'), sql.ref('notices.aboutId')];

/** @type {RawBuilder<boolean>} */
export const isPersonGone = sql`case
  when notices.about_id is null then false
  when notices.kind = any(${kindsWith('outlivesMatch')}) then ${hasLeftOrBlocked(member, person)}
  else ${isGone(member, person)}
end`;

/** @type {RawBuilder<boolean>} */
export const isShown = sql`(notices.kind = any(${kindsWith('outlivesPerson')}) or not ${isPersonGone})`;

/**
 * @param {Date} now
 * @returns {RawBuilder<boolean>}
 */
export function isCurrent(now) {
  const cases = kinds.flatMap(([kind, rules]) =>
    rules.isCurrent ? sql`when ${sql.lit(kind)} then (${rules.isCurrent(now)}) is true` : [],
  );
  return sql`case notices.kind ${sql.join(cases, sql` `)} else true end`;
}

/**
 * Whether its member still has to be told.
 * @param {Date} now
 * @returns {RawBuilder<boolean>}
 */
export const isNews = (now) => sql`(notices.seen_at is null and ${isShown} and ${isCurrent(now)})`;
