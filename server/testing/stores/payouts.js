import { randomUUID } from 'node:crypto';
import { monthOf } from '../../../src/common/rules/index.js';
import { acceptGift } from '../../features/gifts/answer.js';
import { sendGift } from '../../features/gifts/send.js';
import { recordPayout } from '../../features/payouts/record.js';
import { setPledge } from '../../features/pledges/pledges.js';
import { DAY, before, utcDate } from '../../platform/clock.js';

export const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

/** Records a payout made today, in euros and with a PDF unless `details` says otherwise. */
export const pay = ({ context }, charity, month, amount, details) =>
  context.transact((tx) =>
    recordPayout(tx, {
      ...{ charity, month, amount, currency: 'EUR', paidOn: utcDate(tx.now), reference: 'REF-1' },
      receipt: { contentType: 'application/pdf', contents: PDF },
      ...details,
    }),
  );

/** Pledges EUR 0.05, and pays for one rose that was accepted in an earlier month. */
export async function payLastMonth(server) {
  const { context, clock } = server;
  const [ada, ben] = [await server.member({ credits: 10 }), await server.member()];
  const charity = await server.charity();
  const now = before(clock.now(), 31 * DAY);
  await setPledge(context.scope(), { amount: 5, currency: 'EUR' });
  await context.transact(async (tx) => {
    const order = { recipientId: ben.id, giftTypeId: 'rose', charityId: charity.id };
    const { id } = await sendGift({ ...tx, now }, ada.id, { ...order, clientId: randomUUID() });
    await acceptGift({ ...tx, now }, ben.id, id);
  });
  return pay(server, charity, monthOf(now), 50);
}
