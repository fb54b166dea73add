import { CREDIT_PACKS, CREDIT_PACK_IDS } from '../../../src/common/rules/index.js';
import { lockUsers } from '../../platform/database/locks.js';
import { sumOf } from '../../platform/database/sql.js';
import { UUID_PATTERN } from '../../platform/http/schemas.js';
import { postEntry } from '../credits/ledger.js';

/** @import { ErrorCode } from '../../../src/common/rules/index.js' */
/** @import { Purchase } from '../../adapters/storeTypes.js' */
/** @import { Tx } from '../../platform/context.js' */

const USER_ID = new RegExp(`^${UUID_PATTERN}$`);

/**
 * Credits a purchase that has not been granted before. A blocked or deleted account gets nothing
 * that it could not spend: the purchase stays unfinished, and is granted if a block is lifted.
 * @param {Tx} tx with the purchase locked
 * @param {{ id: string, userId: string, purchase: Purchase, sandboxCap: number }} sale
 * @returns {Promise<{ credits: number } | { refusal: ErrorCode }>}
 */
export async function grantPurchase(tx, { id, userId, purchase, sandboxCap }) {
  const { productId, quantity, sandbox } = purchase;
  const pack = CREDIT_PACK_IDS.find((packId) => packId === productId);
  if (!pack || quantity < 1) return { refusal: 'invalid_receipt' };
  const credits = CREDIT_PACKS[pack] * quantity;

  const [user] = USER_ID.test(userId) ? await lockUsers(tx, [userId]) : [];
  if (user?.status !== 'active') {
    return { refusal: user?.status === 'blocked' ? 'blocked' : 'unauthorized' };
  }
  if (sandbox && (await sandboxCreditsOf(tx, userId)) + credits > sandboxCap) {
    return { refusal: 'sandbox_limit' };
  }

  await tx.db
    .updateTable('storePurchases')
    .set({ userId, credits, sandbox, grantedAt: tx.now })
    .where('id', '=', id)
    .execute();
  const testDelta = sandbox ? credits : 0;
  await postEntry(tx, { userId, delta: credits, testDelta, kind: 'pack', storeTransactionId: id });
  return { credits };
}

/**
 * @param {Tx} tx
 * @param {string} userId
 */
async function sandboxCreditsOf({ db }, userId) {
  const { credits } = await db
    .selectFrom('storePurchases')
    .select(sumOf('credits').as('credits'))
    .where('userId', '=', userId)
    .where('sandbox', '=', true)
    .executeTakeFirstOrThrow();
  return credits;
}
