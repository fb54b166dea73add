import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { GIFT_LIFETIME_DAYS } from '../../common/rules';
import { giftsStrings } from '../../common/strings/gifts';
import { Text } from '../../components/basics/Text';
import { useNow } from '../../utils/useNow';

/** @param {{ gift: { expiresAt: string } }} props */
export function TimeLeft({ gift: { expiresAt } }) {
  const hours = differenceInMinutes(expiresAt, useNow()) / 60;
  return (
    <Text variant="small" color="textMuted">
      {/* A device whose clock is behind would otherwise promise more time than any gift has. */}
      {giftsStrings.timeLeft(Math.min(hours, GIFT_LIFETIME_DAYS * 24))}
    </Text>
  );
}
