import { giftsStrings } from '../../common/strings/gifts';
import { useDeclineGiftMutation } from '../../redux/gifts/giftsApi';
import { RequestDialog } from '../shared/RequestDialog';

/** @import { Card, Gift } from '../../common/rules' */

/** @param {{ gift: Gift, sender: Card, onClose: () => void }} props */
export function DeclineDialog({ gift, sender, onClose }) {
  const [decline] = useDeclineGiftMutation();

  return (
    <RequestDialog
      destructive
      title={giftsStrings.declineTitle(sender.displayName)}
      message={giftsStrings.declineMessage(gift.charity.name)}
      confirmLabel={giftsStrings.decline}
      request={() => decline(gift.id)}
      doneMessage={giftsStrings.declined}
      onDone={onClose}
      onCancel={onClose}
    />
  );
}
