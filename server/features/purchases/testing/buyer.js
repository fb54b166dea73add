import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../platform/errors.js';
import { deleteAccount } from '../../account/withdraw.js';
import { creditsOf } from '../../credits/ledger.js';
import { acceptGift, declineGift } from '../../gifts/answer.js';
import { sendGift } from '../../gifts/send.js';
import { receiveNotification, redeemReceipt } from '../intake.js';
import { Account, COSTS } from './model.js';

/** Only the latest few of anything are picked, so that operations keep meeting each other. */
const RECENT = 5;

export const outcomeOf = (work) =>
  work.then(
    () => 'ok',
    (error) => (error instanceof Refusal ? error.body.code : Promise.reject(error)),
  );

/**
 * A member who acts at random, on the server and on the model alike. The stores' notifications
 * wait in a pile, from which they arrive late, twice, out of order or never.
 */
export function createBuyer({ server, books, dice, id, thiefId, charityIds, recipientAt }) {
  const { context, apple, play } = server;
  const account = new Account(books);
  const [sales, gifts, pile] = [[], [], []];
  let giftsSent = 0;
  let notificationsMade = 0;

  const keep = (list, item) => list.push(item) > RECENT && list.shift();
  const expect = async (work, expected) => assert.equal(await outcomeOf(work), expected);
  const post = async (sale, notification, units) =>
    keep(pile, { sale, units, order: (notificationsMade += 1), ...(await notification) });

  /** Google is asked for the present state each time; Apple's word is only what it signed. */
  function unitsLearnt(sale, { units, order } = {}) {
    if (sale.store === play) return sale.unitsRefunded;
    if (units === undefined || order < sale.newestHeard) return sale.unitsKnown;
    sale.newestHeard = order;
    return units;
  }

  async function buy() {
    const store = dice.pick([apple, play]);
    const fields = {
      productId: dice.chance(0.95) ? 'credits_30' : dice.pick(['credits_100', 'credits_300']),
      quantity: dice.chance(0.8) ? 1 : dice.pick([2, 3]),
      sandbox: dice.chance(0.2),
    };
    const sold = await store.sell(id, fields);
    const sale = { ...fields, store, sold, unitsRefunded: 0, unitsKnown: 0, newestHeard: 0 };
    keep(sales, sale);
    await post(sale, store.charge(sold));
    if (dice.chance(0.7)) await redeem(sale);
  }

  const redeem = (sale = dice.pick(sales)) =>
    expect(redeemReceipt(context, id, sale.sold.claim), account.learn(sale, unitsLearnt(sale)));

  function steal() {
    const { store, sold, granted, quantity, unitsRefunded } = dice.pick(sales);
    const isNobodys = store === play && !granted && unitsRefunded === quantity;
    const claiming = redeemReceipt(context, thiefId, sold.claim);
    return expect(claiming, isNobodys ? 'purchase_refunded' : 'wrong_account');
  }

  /** Refunds some more of a sale, or reverses Apple's refund. */
  async function refund() {
    const sale = dice.pick(sales);
    const { store, sold, quantity, unitsRefunded } = sale;
    const reverse = store === apple && unitsRefunded > 0 && dice.chance(0.7);
    if (!reverse && unitsRefunded === quantity) return redeem(sale);
    const units = reverse ? 0 : dice.pick([unitsRefunded + 1, quantity]);
    sale.unitsRefunded = units;
    await post(sale, reverse ? store.reverse(sold) : store.refund(sold, units), units);
    if (dice.chance(0.6)) await deliver(pile.at(-1));
  }

  async function deliver(notification = dice.pick(pile)) {
    const { sale, body, headers } = notification;
    await receiveNotification(context, sale.sold.claim.platform, { body, ...headers });
    account.learn(sale, unitsLearnt(sale, notification));
  }

  async function give() {
    const order = {
      giftTypeId: dice.pick(Object.keys(COSTS)),
      charityId: dice.pick(charityIds),
      recipientId: await recipientAt(giftsSent),
      clientId: randomUUID(),
    };
    const gift = { ...order, cost: COSTS[order.giftTypeId] };
    const expected = account.send(gift);
    const sending = context.transact((tx) => sendGift(tx, id, order));
    await expect(sending, expected);
    if (expected !== 'ok') return;
    giftsSent += 1;
    assert.deepEqual((await sending).pledge, gift.pledge);
    keep(gifts, Object.assign(gift, { id: (await sending).id }));
  }

  async function giveAgain() {
    const gift = dice.pick(gifts);
    assert.equal((await context.transact((tx) => sendGift(tx, id, gift))).id, gift.id);
  }

  async function answer() {
    const gift = dice.pick(gifts);
    const [status, act] = dice.pick([
      ['accepted', acceptGift],
      ['declined', declineGift],
    ]);
    const answering = context.transact((tx) => act(tx, gift.recipientId, gift.id));
    await expect(answering, account.answer(gift, status));
  }

  const possible = () => [
    ...Array(2).fill(buy),
    ...Array(7).fill(give),
    ...(sales.length ? [redeem, steal, refund, refund, deliver, deliver] : []),
    ...(gifts.length ? [giveAgain, answer, answer, answer] : []),
  ];

  async function checkBalance(after) {
    const { balance, testBalance } = await creditsOf(context.scope(), id);
    assert.ok(balance >= 0);
    assert.deepEqual([balance, testBalance], [account.balance, account.test], `After ${after}`);
  }

  return {
    account,
    checkBalance,
    /** Another member has deleted their account. */
    lose(recipientId) {
      account.cancel((gift) => gift.recipientId === recipientId);
      gifts.splice(0, RECENT, ...gifts.filter((gift) => gift.recipientId !== recipientId));
    },
    /** Deletes the account, after which the store still refunds a purchase of it. */
    async leave() {
      await context.transact((tx) => deleteAccount(tx, id));
      account.cancel(() => true);
      const sale = sales.find(({ granted, unitsRefunded }) => granted && !unitsRefunded);
      if (sale) {
        sale.unitsRefunded = sale.quantity;
        await post(sale, sale.store.refund(sale.sold, sale.quantity), sale.quantity);
        await deliver(pile.at(-1));
      }
      await checkBalance('leaving');
    },
    /** Does one random thing, checks the balance, and gives the thing's name. */
    async step() {
      const operation = dice.pick(possible());
      await operation();
      await checkBalance(operation.name);
      return operation.name;
    },
  };
}
