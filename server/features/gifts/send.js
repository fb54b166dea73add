import { sql } from 'kysely';
import {
  GIFT_COSTS,
  GIFT_LIFETIME_DAYS,
  checkGiftNote,
  cleanText,
  pledgeFor,
  screenText,
} from '../../../src/common/rules/index.js';
import { DAY, after } from '../../platform/clock.js';
import { lockUsers } from '../../platform/database/locks.js';
import { Refusal, assertValid, invalid } from '../../platform/errors.js';
import { postEntry } from '../credits/ledger.js';
import { raiseFlag } from '../flags/flags.js';
import { loadGifts, selectGifts, toGift } from '../giftRecords/records.js';
import { addNotice } from '../notices/add.js';
import { perCreditOf, selectPledge } from '../pledges/pledges.js';
import { loadCards } from '../profiles/cards.js';
import { requireVisible } from '../profiles/visibility.js';
import { findRefusal, selectEligibility } from './eligibility.js';
import { expireOverdueGifts } from './settle.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Gift, GiftOrder } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

const CHARITY_CLOSED = 'That charity no longer takes gifts. Choose another.';
const QUOTE_CHANGED = 'They have changed that line. Choose it again, or send without it.';

/**
 * Sends a gift and debits its cost. A repeated `clientId` gets the first gift and costs nothing.
 * @param {Tx} tx
 * @param {string} senderId
 * @param {GiftOrder} order
 * @returns {Promise<Gift>}
 */
export async function sendGift(tx, senderId, order) {
  const { recipientId, giftTypeId, charityId, clientId, quote = null } = order;
  const note = cleanText(order.note ?? '');
  const creditsSpent = GIFT_COSTS[giftTypeId];
  assertValid({ note: checkGiftNote(note) });

  await lockUsers(tx, [senderId, recipientId]);
  let facts = await loadFacts(tx, senderId, order);
  if (facts.repeatId) return (await loadGifts(tx, [facts.repeatId]))[0];
  if (facts.hasOverdueGifts) {
    await expireOverdueGifts(tx, [senderId, recipientId]);
    facts = await loadFacts(tx, senderId, order);
  }

  const recipient = await requireVisible(tx, senderId, recipientId);
  if (!facts.charityIsActive) {
    throw new Refusal('not_found', {
      message: CHARITY_CLOSED,
      fields: { charityId: CHARITY_CLOSED },
    });
  }
  const refusal = findRefusal(tx, recipient, facts);
  if (refusal) throw refusal;
  if (quote && facts.causeNotes?.[quote.causeId] !== quote.text) {
    throw invalid({ quote: QUOTE_CHANGED });
  }
  if (facts.balance < creditsSpent) throw new Refusal('insufficient_credits');

  const testCredits = Math.min(facts.testBalance, creditsSpent);
  const pledge = pledgeFor(creditsSpent, { perCredit: perCreditOf(facts), testCredits });
  const inserted = tx.db.with('gifts', (db) =>
    db
      .insertInto('gifts')
      .values({
        senderId,
        recipientId,
        giftTypeId,
        charityId,
        clientId,
        creditsSpent,
        testCredits,
        pledgeId: pledge && facts.pledgeId,
        pledgeCurrency: pledge?.currency,
        pledgeAmount: pledge?.amount,
        quote,
        note: note || null,
        createdAt: tx.now,
        expiresAt: after(tx.now, GIFT_LIFETIME_DAYS * DAY),
      })
      .returningAll(),
  );
  // Within this statement `gifts` is the new row alone, so one query inserts it and reads it back.
  const db = /** @type {Tx['db']} */ (/** @type {unknown} */ (inserted));
  const gift = toGift(tx, await selectGifts({ db }).executeTakeFirstOrThrow());
  await postEntry(tx, {
    userId: senderId,
    delta: -creditsSpent,
    testDelta: -testCredits,
    kind: 'gift',
    giftId: gift.id,
  });

  const screening = screenText(note);
  if (screening.outcome === 'flag') {
    const { category } = screening;
    await raiseFlag(tx, senderId, { kind: 'text', field: 'giftNote', text: note, category });
  }
  // With the sender's card, the recipient's app can list it without asking for anything.
  const profile = (await loadCards(tx, recipientId, [senderId])).get(senderId) ?? null;
  tx.notify(recipientId, 'gift:received', { ...gift, profile, matchId: null });
  await addNotice(tx, recipientId, 'gift', { giftId: gift.id, aboutId: senderId });
  return gift;
}

/**
 * All that sending needs to know, in one query.
 * @param {Tx} tx
 * @param {string} senderId
 * @param {GiftOrder} order
 */
function loadFacts(tx, senderId, { recipientId, charityId, clientId }) {
  const { db, now } = tx;
  /** @type {RawBuilder<boolean>} */
  const hasOverdueGifts = sql`exists (
    select from gifts
    where sender_id in (${senderId}, ${recipientId}) and status = 'sent' and expires_at <= ${now}
  )`;
  return selectEligibility(tx, senderId, recipientId)
    .leftJoin(selectPledge(tx).as('pledge'), (join) => join.onTrue())
    .select(['pledge.id as pledgeId', 'pledge.currency', 'pledge.perCredit'])
    .select([
      'sender.balance',
      'sender.testBalance',
      hasOverdueGifts.as('hasOverdueGifts'),
      db
        .selectFrom('gifts')
        .select('id')
        .where((eb) => eb.and({ senderId, clientId }))
        .as('repeatId'),
      db.selectFrom('charities').select('active').where('id', '=', charityId).as('charityIsActive'),
      db
        .selectFrom('profiles')
        .select('causeNotes')
        .where('userId', '=', recipientId)
        .as('causeNotes'),
    ])
    .executeTakeFirstOrThrow();
}
