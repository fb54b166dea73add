// The rules of credits, written again with no database and none of the server's code.

const DAY = 86_400_000;
const PACKS = { credits_30: 30, credits_100: 100, credits_300: 300 };
export const COSTS = { kitten: 5, puppy: 5, rose: 10, cocktail: 20, diamond: 50 };

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const add = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

/** What all members share: `tallies` by charity, and `monthly` totals by month and name. */
export function createBooks(clock) {
  const [tallies, monthly] = [new Map(), new Map()];
  const now = () => clock.now().getTime();
  const month = () => clock.now().toISOString().slice(0, 7);
  const count = (name, amount) => add(monthly, `${month()} ${name}`, amount);
  return { tallies, monthly, now, month, count };
}

/** One member's credits. Each method gives what the server should answer. */
export class Account {
  balance = 0;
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
    if (status !== 'expired') return this.books.count(gift.charityId, gift.cost);
    this.balance += gift.cost;
    add(this.books.tallies, gift.charityId, -gift.cost);
  }

  expireOverdue() {
    for (const gift of this.#overdue()) {
      this.#close(gift, 'expired');
      add(this.seen, 'gifts expired by time', 1);
    }
  }

  send(gift) {
    const now = this.books.now();
    this.sentAt = this.sentAt.filter((time) => time > now - DAY);
    if (this.sentAt.length >= 20) return 'gift_limit';
    const due = sum(this.#overdue().map(({ cost }) => cost));
    if (this.balance + due < gift.cost) return 'insufficient_credits';
    this.expireOverdue();
    this.balance -= gift.cost;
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
      Object.assign(sale, { granted: true, taken: 0, uncovered: 0 });
      this.balance += pack * sale.quantity;
      if (sale.sandbox) this.books.count('sandbox', pack * sale.quantity);
    }
    const uncoveredBefore = sale.uncovered;
    const more = pack * units - sale.taken - sale.uncovered;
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
    this.balance -= taken;
    sale.taken += taken;
    sale.uncovered += credits - taken;
    add(this.seen, taken < credits ? 'refunds not covered' : 'refunds covered', 1);
  }

  #giveBack(sale, credits) {
    const forgiven = Math.min(credits, sale.uncovered);
    sale.uncovered -= forgiven;
    sale.taken -= credits - forgiven;
    this.balance += credits - forgiven;
    add(this.seen, 'refunds reversed', 1);
  }
}
