import { dueDayOf, formatBookDay, monthOf } from '../../common/rules';
import { giftsStrings } from '../../common/strings/gifts';
import { giftWayStrings as strings } from '../../common/strings/giftWay';
import { toCalendarDate } from '../../utils/format';

/** @import { ListedGift } from '../../common/rules' */

/** @typedef {{ state: 'done' | 'ahead' | 'ended', title: string, detail?: string }} Step */

const dayOf = (/** @type {string} */ time) => formatBookDay(toCalendarDate(new Date(time)));

/** @param {string} respondedAt */
function whenDue(respondedAt) {
  const day = dueDayOf(monthOf(new Date(respondedAt)));
  return day < new Date().toISOString().slice(0, 10) ? strings.overdue(day) : strings.dueBy(day);
}

/**
 * A gift's way: sent, answered and, if it has a pledge, paid.
 * @param {ListedGift} gift
 * @param {boolean} isMine
 * @returns {Step[]}
 */
export function stepsOf(gift, isMine) {
  const { status, withdrawnFor, respondedAt, pledge, paidOn } = gift;
  /** @type {Step} */
  const sent = {
    state: 'done',
    title: strings.sent(gift, isMine),
    detail: strings.sentDetail(dayOf(gift.createdAt), gift.creditsSpent),
  };
  /** @type {Step} */
  const answer = {
    state: respondedAt ? 'done' : 'ended',
    title: withdrawnFor ? giftsStrings.withdrawn : giftsStrings.statuses[status],
    detail: withdrawnFor
      ? giftsStrings.withdrawnFor[withdrawnFor]
      : dayOf(respondedAt ?? gift.expiresAt),
  };
  /** @type {Step[]} */
  const steps = [sent, status === 'sent' ? { state: 'ahead', title: strings.waiting } : answer];
  if (!pledge || status === 'expired') return steps;

  if (paidOn) {
    return [
      ...steps,
      { state: 'done', title: strings.paid(pledge), detail: formatBookDay(paidOn) },
    ];
  }
  const detail = respondedAt ? whenDue(respondedAt) : strings.afterAnswer;
  return [...steps, { state: 'ahead', title: strings.toPay(pledge), detail }];
}
