import { giftsStrings } from '../../common/strings/gifts';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeclineGiftMutation } from '../../redux/gifts/giftsApi';
import { useAppDispatch } from '../../redux/hooks';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';

/** @import { Card, Gift } from '../../common/rules' */

/** @param {{ gift: Gift, sender: Card, onClose: () => void }} props */
export function DeclineDialog({ gift, sender, onClose }) {
  const dispatch = useAppDispatch();
  const [decline, { isLoading, error }] = useDeclineGiftMutation();

  async function confirm() {
    if ((await decline(gift.id)).error) return;
    dispatch(toastShown(giftsStrings.declined));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={giftsStrings.declineTitle(sender.displayName)}
      message={giftsStrings.declineMessage(gift.charity.name)}
      confirmLabel={giftsStrings.decline}
      busy={isLoading}
      error={error && toFailure(error).message}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
