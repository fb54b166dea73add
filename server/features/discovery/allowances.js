import { sql } from 'kysely';
import { HOUR, SECOND } from '../../platform/clock.js';
import { PREPARED } from '../../platform/database/prepared.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Scope } from '../../platform/context.js' */

const MESSAGES = {
  card_limit: (/** @type {string} */ most, /** @type {string} */ wait) =>
    `Discover shows up to ${most} profiles a day. There will be more ${wait}.`,
  like_limit: (/** @type {string} */ most, /** @type {string} */ wait) =>
    `You’ve sent today’s ${most} likes. You can like again ${wait}.`,
};

/**
 * @param {Scope} scope
 * @param {keyof typeof MESSAGES} code
 * @param {{ perDay: number, renewsAt: Date }} allowance
 */
export function limitReached({ now }, code, { perDay, renewsAt }) {
  const waitMs = +renewsAt - +now;
  const hours = Math.ceil(waitMs / HOUR);
  const wait = hours > 1 ? `in ${hours} hours` : 'within the hour';
  return new Refusal(code, {
    message: MESSAGES[code](perDay.toLocaleString('en'), wait),
    retryAfterSeconds: Math.ceil(waitMs / SECOND),
  });
}

/**
 * Counts cards against a viewer's day, and refuses if none is left.
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {{ wanted: number, perDay: number }} amounts
 * @returns {Promise<number>} how many may be shown
 */
export async function allowCards(scope, viewerId, { wanted, perDay }) {
  if (wanted === 0) return 0;
  /** @type {import('kysely').RawBuilder<{ granted: number, renewsAt: Date }>} */
  const use = sql`
    select * from use_allowance(${viewerId}, 'cards', ${wanted}, ${perDay}, ${scope.now}) ${PREPARED}`;
  const [{ granted, renewsAt }] = (await use.execute(scope.db)).rows;
  if (granted === 0) throw limitReached(scope, 'card_limit', { perDay, renewsAt });
  return granted;
}
