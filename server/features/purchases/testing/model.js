// The rules of credits and money, written again with no database and none of the server's code.

const DAY = 86_400_000;
const PACKS = { credits_30: 30, credits_100: 100, credits_300: 300 };
export const COSTS = { kitten: 5, puppy: 5, rose: 10, cocktail: 20, diamond: 50 };

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const add = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

/**
 * What all members share: `tallies` by charity, `monthly` totals by month and name, `pledged` money
 * by charity, currency and month, the `pledge` in force, and the charities that are `closed`.
 */
export function createBooks(clock) {
  const [tallies, monthly, pledged] = [new Map(), new Map(), new Map()];
  const now = () => clock.now().getTime();
  const month = () => clock.now().toISOString().slice(0, 7);
  const count = (name, amount) => add(monthly, `${month()} ${name}`, amount);
  return { tallies, monthly, pledged, pledge: null, closed: new Set(), now, month, count };
}

/** One member's credits. Each method gives what the server should answer. */
export class Account {
  balance = 0;
  /** The part of the balance that came from test purchases. */
  test = 0;
  waiting = [];
  sentAt = [];
  /** How often the rarer rules came into play. */
  seen = new Map();

  constructor(books) {
    this.books = books;
  }

  #overdue() {
    return this.waiting.filter((gift) => gift.at + 7 * DAY <= this.books.now());
  }

  #close(gift, status) {
    this.waiting = this.waiting.filter((other) => other !== gift);
    gift.status = status;
    const { books } = this;
    const { charityId, cost, pledge } = gift;
    if (status === 'expired') {
      this.balance += cost;
      this.test += gift.test;
      add(books.tallies, charityId, -cost);
      return;
    }
    books.count(charityId, cost);
    if (pledge)
      add(books.pledged, `${charityId} ${pledge.currency} ${books.month()}`, pledge.amount);
  }

  /** An account was deleted, so these waiting gifts are refunded. */
  cancel(isAffected) {
    for (const gift of this.waiting.filter(isAffected)) this.#close(gift, 'expired');
  }

  expireOverdue() {
    for (const gift of this.#overdue()) {
      this.#close(gift, 'expired');
      add(this.seen, 'gifts expired by time', 1);
    }
  }

  send(gift) {
    if (this.books.closed.has(gift.charityId)) return 'not_found';
    const now = this.books.now();
    this.sentAt = this.sentAt.filter((time) => time > now - DAY);
    if (this.sentAt.length >= 20) return 'gift_limit';
    const due = sum(this.#overdue().map(({ cost }) => cost));
    if (this.balance + due < gift.cost) return 'insufficient_credits';
    this.expireOverdue();
    this.balance -= gift.cost;
    gift.test = Math.min(this.test, gift.cost);
    this.test -= gift.test;
    const { amount = 0, currency } = this.books.pledge ?? {};
    const pledged = amount * (gift.cost - gift.test);
    gift.pledge = pledged ? { amount: pledged, currency } : null;
    if (gift.test && gift.test < gift.cost) add(this.seen, 'gifts of mixed credits', 1);
    this.sentAt.push(now);
    this.waiting.push(Object.assign(gift, { at: now, status: 'sent' }));
    add(this.books.tallies, gift.charityId, gift.cost);
    return 'ok';
  }

  answer(gift, status) {
    if (gift.status === 'sent' && !this.#overdue().includes(gift)) this.#close(gift, status);
    return gift.status === status ? 'ok' : 'gift_closed';
  }

  /** The server has learnt that `units` of a sale stand refunded. */
  learn(sale, units) {
    sale.unitsKnown = units;
    const pack = PACKS[sale.productId];
    if (!sale.granted) {
      if (units === sale.quantity) return 'purchase_refunded';
      Object.assign(sale, { granted: true, taken: [], uncovered: 0 });
      this.balance += pack * sale.quantity;
      if (sale.sandbox) this.test += pack * sale.quantity;
      if (sale.sandbox) this.books.count('sandbox', pack * sale.quantity);
    }
    const uncoveredBefore = sale.uncovered;
    const more = pack * units - sale.taken.length - sale.uncovered;
    if (more > 0) this.#take(sale, more);
    if (more < 0) this.#giveBack(sale, -more);
    this.books.count('uncovered', sale.uncovered - uncoveredBefore);
    return 'ok';
  }

  #take(sale, credits) {
    this.expireOverdue();
    while (this.balance < credits && this.waiting.length) {
      this.#close(this.waiting.at(-1), 'expired');
      add(this.seen, 'gifts expired by a refund', 1);
    }
    const taken = Math.min(credits, this.balance);
    // Credit by credit: the sale's own kind while there is any, and then the other.
    for (let count = 0; count < taken; count += 1) {
      const isTest = sale.sandbox ? this.test > 0 : this.test === this.balance;
      this.balance -= 1;
      this.test -= Number(isTest);
      sale.taken.push(isTest);
    }
    sale.uncovered += credits - taken;
    add(this.seen, taken < credits ? 'refunds not covered' : 'refunds covered', 1);
  }

  #giveBack(sale, credits) {
    const forgiven = Math.min(credits, sale.uncovered);
    sale.uncovered -= forgiven;
    // The other kind comes back first.
    sale.taken.sort((one, other) => Number(one === sale.sandbox) - Number(other === sale.sandbox));
    for (const isTest of sale.taken.splice(0, credits - forgiven)) {
      this.balance += 1;
      this.test += Number(isTest);
    }
    add(this.seen, 'refunds reversed', 1);
  }
}
