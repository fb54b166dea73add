import { DAY, after } from '../../platform/clock.js';
import { addNotices } from '../notices/add.js';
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

/** @type {import('../../platform/jobs.js').Job} */
export const warnOfExpiringGifts = {
  name: 'warn of expiring gifts',
  everySeconds: 60,
  async run({ transact }) {
    let found;
    do {
      found = await transact(async (tx) => {
        const due = tx.db
          .selectFrom('gifts')
          .select('id')
          .where((eb) => eb.and({ status: 'sent', expiryWarned: false }))
          .where('expiresAt', '>', tx.now)
          .where('expiresAt', '<=', after(tx.now, DAY))
          .limit(BATCH_SIZE)
          .forNoKeyUpdate()
          .skipLocked();
        const warned = await tx.db
          .updateTable('gifts')
          .set({ expiryWarned: true })
          .where('id', 'in', due)
          .returning(['id', 'senderId', 'recipientId'])
          .execute();
        const notices = warned.map(({ id, senderId, recipientId }) => ({
          userId: recipientId,
          details: { giftId: id, aboutId: senderId },
        }));
        await addNotices(tx, 'gift_expiring', notices);
        return warned.length;
      });
    } while (found === BATCH_SIZE);
  },
};
