import { useState } from 'react';
import { DECLINE_REASONS, DECLINE_REASON_IDS } from '../../common/rules';
import { giftsStrings } from '../../common/strings/gifts';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Card as Surface } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useDeclineGiftMutation } from '../../redux/gifts/giftsApi';
import { useAppDispatch } from '../../redux/hooks';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';

/** @import { Card, DeclineReason, Gift } from '../../common/rules' */

/** @param {{ gift: Gift, sender: Card, onClose: () => void }} props */
export function DeclineSheet({ gift, sender, onClose }) {
  const dispatch = useAppDispatch();
  const [decline, { isLoading, error }] = useDeclineGiftMutation();
  const [reason, setReason] = useState(/** @type {DeclineReason | undefined} */ (undefined));

  async function confirm() {
    const { data } = await decline({ giftId: gift.id, reason });
    if (!data) return;
    dispatch(toastShown(giftsStrings.declined, 'success'));
    onClose();
  }

  const footer = (
    <>
      <Banner tone="error" message={error && toFailure(error).message} />
      <Button variant="danger" label={giftsStrings.decline} busy={isLoading} onPress={confirm} />
    </>
  );
  return (
    <Sheet
      visible
      title={giftsStrings.declineTitle(sender.displayName)}
      footer={footer}
      onClose={() => !isLoading && onClose()}
    >
      <Text color="textMuted">{giftsStrings.declineMessage(gift.charity.name)}</Text>
      <Surface padded={false} role="radiogroup" aria-label={giftsStrings.declineReason}>
        {[undefined, ...DECLINE_REASON_IDS].map((id) => (
          <ListRow
            key={id ?? 'none'}
            role="radio"
            aria-checked={id === reason}
            disabled={isLoading}
            title={id ? DECLINE_REASONS[id] : giftsStrings.noReason}
            trailing={
              <Icon
                name={id === reason ? 'radio-button-on' : 'radio-button-off'}
                color={id === reason ? 'accent' : 'borderStrong'}
              />
            }
            onPress={() => setReason(id)}
          />
        ))}
      </Surface>
    </Sheet>
  );
}
