import { differenceInMinutes } from 'date-fns';
import { GIFT_LIFETIME_DAYS } from '../../common/rules';
import { giftsStrings } from '../../common/strings/gifts';

/** @param {{ expiresAt: string }} gift */
export function timeLeft({ expiresAt }) {
  const hours = differenceInMinutes(expiresAt, new Date()) / 60;
  // A device whose clock is behind would otherwise promise more time than any gift has.
  return giftsStrings.timeLeft(Math.min(hours, GIFT_LIFETIME_DAYS * 24));
}
