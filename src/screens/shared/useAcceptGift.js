import { useAcceptGiftMutation } from '../../redux/gifts/giftsApi';
import { useAppDispatch } from '../../redux/hooks';
import { errorShown } from '../../redux/toasts/slice';

/**
 * Accepts a gift, and says why if it cannot.
 * @param {(matchId: string) => void} onMatched
 */
export function useAcceptGift(onMatched) {
  const dispatch = useAppDispatch();
  const [acceptGift, { isLoading, originalArgs }] = useAcceptGiftMutation();

  /** @param {string} giftId */
  async function accept(giftId) {
    const { data, error } = await acceptGift(giftId);
    if (data) onMatched(data.match.id);
    else dispatch(errorShown(error));
  }

  return { accept, acceptingId: isLoading ? originalArgs : undefined };
}
