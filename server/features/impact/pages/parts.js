import { html } from 'ghtml';
import {
  PAYMENT_STATUSES,
  formatBookDay,
  formatMoney,
  formatMonths,
  standingOf,
  sumByCurrency,
} from '../../../../src/common/rules/index.js';

/** @import { CharityTotals, Payout } from '../../../../src/common/rules/index.js' */

export const STATUS_NAMES = { paid: 'Paid', owed: 'Owed, not yet due', overdue: 'Overdue' };

/** @param {CharityTotals[]} totals */
export function figures(totals) {
  const tiles = PAYMENT_STATUSES.map((status) => {
    const sums = sumByCurrency(totals.map((row) => standingOf(row)[status]));
    const amounts = sums.length ? sums : [{ amount: 0, currency: totals[0].currency }];
    return html`<div class="${sums.length ? status : ''}">
      <dt>${STATUS_NAMES[status]}</dt>
      !${amounts.map((money) => html`<dd>${formatMoney(money)}</dd>`)}
    </div>`;
  });
  return html`<dl class="figures">!${tiles}</dl>`;
}

/**
 * @param {Payout[]} payouts
 * @param {{ named: boolean }} options whether each says which charity it went to
 */
export function payoutList(payouts, { named }) {
  const items = payouts.map((payout) => {
    const { charityId, charityName, currency, amount, pledged, months, paidOn, note } = payout;
    const to = html` to <a href="/impact/${charityId}">${charityName}</a>`;
    const extra = `, which is ${formatMoney({ currency, amount: amount - pledged })} more than we pledged`;
    return html`<li>
      <div>
        <h3>${formatMoney(payout)}!${named ? to : ''}</h3>
        <p class="quiet">
          Paid on ${formatBookDay(paidOn)} for
          ${formatMonths(months)}${amount > pledged ? extra : ''}. Reference
          <bdi>${payout.reference}</bdi>.
        </p>
        !${note ? html`<blockquote dir="auto">${note}</blockquote>` : ''}
      </div>
      <a
        class="button"
        href="${payout.receiptUrl}"
        aria-label="Receipt for ${formatMoney(payout)} to ${charityName}, ${formatBookDay(paidOn)}"
        >Receipt</a
      >
    </li>`;
  });
  return html`<ul class="card payouts">
    !${items}
  </ul>`;
}
