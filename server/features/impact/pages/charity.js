import { html } from 'ghtml';
import {
  causeName,
  chartOf,
  formatMoney,
  formatMonth,
  monthName,
  standingOf,
} from '../../../../src/common/rules/index.js';
import { STATUS_NAMES, figures, payoutList } from './parts.js';

/** @import { CharityImpact } from '../../../../src/common/rules/index.js' */
/** @import { Page } from './layout.js' */

/**
 * @param {CharityImpact} impact
 * @returns {Page}
 */
export function charityPage(impact) {
  const { charity, totals, payouts, through } = impact;
  const { name, website, registrationNumber } = charity;
  const facts = [
    html`${causeName(charity.cause)}`,
    registrationNumber && html`Registration number <bdi>${registrationNumber}</bdi>`,
    website && html`<a href="${website}" rel="noreferrer">${new URL(website).host}</a>`,
    !charity.active && 'No longer takes gifts',
  ].filter(Boolean);
  const paid = totals.map((row) => formatMoney(standingOf(row).paid)).join(' and ');
  const books = () =>
    html`!${figures(totals)}
      <h2>Raised by month</h2>
      !${totals.map(({ currency }) => chart(impact, currency))}
      !${
        payouts.length
          ? html`<h2>Payments</h2>
              !${payoutList(payouts, { named: false })}`
          : ''
      }`;
  const nothingYet = html`<p class="quiet">
    No pledged gift had counted toward it by the end of ${formatMonth(through)}.
  </p>`;

  return {
    path: `/impact/${charity.id}`,
    title: name,
    description: payouts.length
      ? `We have paid ${name} ${paid}. See the receipts.`
      : charity.description,
    body: html`<img class="logo" src="${charity.logoUrl}" alt="" width="88" height="88" />
      <h1>${name}</h1>
      <p class="quiet">!${facts.join(' · ')}</p>
      <p class="lead" dir="auto">${charity.description}</p>
      !${totals.length ? books() : nothingYet}
      <p><a href="/impact">All charities</a></p>`,
  };
}

/** @returns {Page} */
export const unknownCharityPage = () => ({
  path: '/impact',
  title: 'No such charity',
  description: 'There is no charity at this address.',
  body: html`<h1>No such charity</h1>
    <p class="lead">The link may have been cut short. <a href="/impact">See all charities</a>.</p>`,
});

/**
 * @param {CharityImpact} impact
 * @param {string} currency
 */
function chart(impact, currency) {
  const bars = chartOf(impact, currency).map(
    ({ month, money, status, share }) =>
      html`<li>
        <span class="hidden">${formatMonth(month)}:</span>
        <b>${formatMoney(money)}</b>
        <span class="bar ${status}" style="--height: ${share.toFixed(3)}"></span>
        <span aria-hidden="true">${monthName(month).slice(0, 3)}</span>
        <small class="${status}"
          >${status && (status === 'owed' ? 'Owed' : STATUS_NAMES[status])}</small
        >
      </li>`,
  );
  return html`<ol class="card chart">
    !${bars}
  </ol>`;
}
