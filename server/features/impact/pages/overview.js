import { html } from 'ghtml';
import {
  GIFT_COSTS,
  PAYOUT_DUE_DAYS,
  formatBookDay,
  formatMoney,
  formatMonth,
  formatSum,
  standingOf,
} from '../../../../src/common/rules/index.js';
import { figures, payoutList } from './parts.js';

/** @import { CharityTotals, Impact, Money } from '../../../../src/common/rules/index.js' */

/**
 * @param {Impact} impact
 * @returns {import('./layout.js').Page}
 */
export function overviewPage({ through, perCredit, charities, payouts }) {
  const summary = summarise(charities, through);
  const books = () =>
    html`!${figures(charities)}
      <h2>Each charity</h2>
      <ul class="card charities">
        !${charities.toSorted(overdueFirst).map(charityRow)}
      </ul>
      !${
        payouts.length
          ? html`<h2>Latest payments</h2>
              !${payoutList(payouts, { named: true })}`
          : ''
      }`;
  return {
    path: '/impact',
    title: 'Where the gifts go',
    description: summary,
    body: html`<h1>Where the gifts go</h1>
      <p class="lead">Every gift in the app counts toward a charity. ${summary}</p>
      !${charities.length ? books() : ''} !${perCredit ? howItWorks(perCredit) : ''}`,
  };
}

/**
 * @param {CharityTotals[]} charities
 * @param {string} through
 */
function summarise(charities, through) {
  if (!charities.length) return 'Figures appear here once a month with pledged gifts has ended.';
  const paid = formatSum(charities.map((row) => standingOf(row).paid));
  const owed = formatSum(charities.map(({ currency, owed: amount }) => ({ currency, amount })));
  const overdue = formatSum(charities.map((row) => standingOf(row).overdue));
  return [
    `For gifts up to the end of ${formatMonth(through)} we have paid ${paid || 'nothing yet'}`,
    owed ? `, and still owe ${owed}` : ', and owe nothing',
    overdue ? `, of which ${overdue} is overdue.` : '.',
  ].join('');
}

/** @type {(one: CharityTotals, other: CharityTotals) => number} */
const overdueFirst = (one, other) => Math.sign(other.overdue) - Math.sign(one.overdue);

/** @param {CharityTotals} totals */
function charityRow(totals) {
  const { paid, owed, overdue } = standingOf(totals);
  const dueOn = totals.dueOn && formatBookDay(totals.dueOn);
  const tags = /** @type {const} */ ([
    ['overdue', overdue, `overdue since ${dueOn}`],
    ['owed', owed, overdue.amount ? 'owed' : `owed, next due ${dueOn}`],
    ['paid', paid, 'paid'],
  ]).filter(([, money]) => money.amount);
  return html`<li>
    <a href="/impact/${totals.id}">${totals.name}</a>
    <p class="tags">
      !${tags.map(([status, money, words]) => html`<span class="${status}">${formatMoney(money)} ${words}</span> `)}
    </p>
  </li>`;
}

/** @param {Money} perCredit */
function howItWorks(perCredit) {
  const rose = formatMoney({ ...perCredit, amount: perCredit.amount * GIFT_COSTS.rose });
  return html`<h2>How it works</h2>
    <ol class="steps">
      <li>
        <h3>A member sends a gift</h3>
        <p>
          They choose its charity. We pledge ${formatMoney(perCredit)} for each credit, so ${rose}
          for a rose.
        </p>
      </li>
      <li>
        <h3>It is answered</h3>
        <p>
          Accepted or declined, we then owe its pledge. An unanswered gift is refunded, and free
          test credits pledge nothing.
        </p>
      </li>
      <li>
        <h3>We pay, and show it</h3>
        <p>
          A month is due within ${PAYOUT_DUE_DAYS} days of its end, and small sums may be paid
          together. Every receipt is published here.
        </p>
      </li>
    </ol>`;
}
