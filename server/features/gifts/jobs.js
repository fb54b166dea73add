import { refundGifts } from './settle.js';

const BATCH_SIZE = 100;

/** @type {import('../../platform/jobs.js').Job} */
export const expireGifts = {
  name: 'expire gifts',
  everySeconds: 30,
  async run({ transact }) {
    let found;
    do {
      found = await transact(async (tx) => {
        const overdue = await tx.db
          .selectFrom('gifts')
          .select(['id', 'senderId'])
          .where('status', '=', 'sent')
          .where('expiresAt', '<=', tx.now)
          .orderBy('expiresAt')
          .limit(BATCH_SIZE)
          .execute();
        await refundGifts(tx, overdue);
        return overdue.length;
      });
    } while (found === BATCH_SIZE);
  },
};
