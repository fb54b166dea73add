import { anyOf } from '../../platform/database/sql.js';
import { storePosition } from './position.js';

const BATCH_SIZE = 500;

/**
 * Moves the profiles that 1.0.0 stored on a finer grid to their cells. A migration cannot, because
 * it has no key to encrypt with.
 * @param {import('../../platform/context.js').Context} context
 */
export async function encryptOldPositions({ db, transact }) {
  for (;;) {
    const waiting = await db.selectFrom('oldPositions').selectAll().limit(BATCH_SIZE).execute();
    if (!waiting.length) return;
    await transact(async (tx) => {
      const userIds = waiting.map(({ userId }) => userId);
      await tx.db.deleteFrom('oldPositions').where('userId', '=', anyOf(userIds)).execute();
      for (const { userId, ...position } of waiting) {
        await tx.db
          .updateTable('profiles')
          .set(storePosition(tx, position))
          .where('userId', '=', userId)
          .where('encryptedPosition', 'is', null)
          .execute();
      }
    });
  }
}
