/** @import { Money } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * The pledge in force, which is the latest.
 * @param {Pick<Scope, 'db'>} scope
 */
export function selectPledge({ db }) {
  return db.selectFrom('pledges').selectAll().orderBy('id', 'desc').limit(1);
}

/**
 * @param {{ currency?: string | null, perCredit?: number | null }} [pledge]
 * @returns {Money | null}
 */
export const perCreditOf = ({ currency, perCredit } = {}) =>
  currency && perCredit ? { amount: perCredit, currency } : null;

/** @param {Pick<Scope, 'db'>} scope */
export const currentPledge = async (scope) =>
  perCreditOf(await selectPledge(scope).executeTakeFirst());

/**
 * Sets what is given for each credit from now on. Gifts already sent keep theirs.
 * @param {Scope} scope
 * @param {Money | null} perCredit null ends pledging
 */
export async function setPledge({ db, now }, perCredit) {
  await db
    .insertInto('pledges')
    .values({ currency: perCredit?.currency, perCredit: perCredit?.amount, createdAt: now })
    .execute();
}
