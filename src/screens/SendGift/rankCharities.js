/** @import { Card, CauseId, Charity } from '../../common/rules' */

/** Why a charity is suggested, best first. */
const REASONS = /** @type {const} */ (['favourite', 'shared', 'theirs', 'none']);

/** @typedef {{ charity: Charity, reason: (typeof REASONS)[number] }} RankedCharity */

/**
 * The recipient's favourite first, then their causes, led by those that both people care about.
 * @param {Charity[]} charities
 * @param {Card} recipient
 * @param {CauseId[]} myCauseIds
 * @returns {RankedCharity[]}
 */
export function rankCharities(charities, recipient, myCauseIds) {
  /** @type {(charity: Charity) => RankedCharity['reason']} */
  function reasonFor({ id, cause }) {
    if (id === recipient.favouriteCharityId) return 'favourite';
    if (!recipient.causeIds.includes(cause)) return 'none';
    return myCauseIds.includes(cause) ? 'shared' : 'theirs';
  }
  return charities
    .map((charity) => ({ charity, reason: reasonFor(charity) }))
    .sort((one, other) => REASONS.indexOf(one.reason) - REASONS.indexOf(other.reason));
}
