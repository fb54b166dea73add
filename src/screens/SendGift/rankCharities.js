/** @import { CauseId, Charity } from '../../common/rules' */

/** @typedef {{ charity: Charity, bond: 'shared' | 'theirs' | 'none' }} RankedCharity */

const BONDS = ['shared', 'theirs', 'none'];

/**
 * The recipient's causes first, and among those the ones that both people care about.
 * @param {Charity[]} charities
 * @param {CauseId[]} theirs
 * @param {CauseId[]} mine
 * @returns {RankedCharity[]}
 */
export function rankCharities(charities, theirs, mine) {
  /** @type {(cause: CauseId) => RankedCharity['bond']} */
  function bondOf(cause) {
    if (!theirs.includes(cause)) return 'none';
    return mine.includes(cause) ? 'shared' : 'theirs';
  }
  return charities
    .map((charity) => ({ charity, bond: bondOf(charity.cause) }))
    .sort((one, other) => BONDS.indexOf(one.bond) - BONDS.indexOf(other.bond));
}
