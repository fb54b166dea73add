import { useNavigation } from '@react-navigation/native';
import { useAcceptGiftMutation } from '../../redux/gifts/giftsApi';
import { useAppDispatch } from '../../redux/hooks';
import { errorShown } from '../../redux/toasts/slice';

/**
 * Accepts a gift, and says why if it cannot.
 * @param {(matchId: string) => void} onMatched not called if the member has moved on meanwhile
 */
export function useAcceptGift(onMatched) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [acceptGift, { isLoading, originalArgs }] = useAcceptGiftMutation();

  /** @param {string} giftId */
  async function accept(giftId) {
    const { data, error } = await acceptGift(giftId);
    if (!data) dispatch(errorShown(error));
    else if (navigation.isFocused()) onMatched(data.match.id);
  }

  return { accept, acceptingId: isLoading ? originalArgs : undefined };
}
