import { DECLINE_REASONS } from '../../common/rules';
import { giftsStrings } from '../../common/strings/gifts';
import { useDeclineGiftMutation } from '../../redux/gifts/giftsApi';
import { KindWordSheet } from '../shared/KindWordSheet';

/** @import { Card, Gift } from '../../common/rules' */

const LABELS = {
  choice: giftsStrings.declineReason,
  none: giftsStrings.noReason,
  confirm: giftsStrings.decline,
  done: giftsStrings.declined,
};

/** @param {{ gift: Gift, sender: Card, onClose: () => void }} props */
export function DeclineSheet({ gift, sender, onClose }) {
  const [decline] = useDeclineGiftMutation();
  return (
    <KindWordSheet
      title={giftsStrings.declineTitle(sender.displayName)}
      message={giftsStrings.declineMessage(gift.charity.name)}
      sentences={DECLINE_REASONS}
      labels={LABELS}
      request={(reason) => decline({ giftId: gift.id, reason })}
      onDone={onClose}
      onCancel={onClose}
    />
  );
}
