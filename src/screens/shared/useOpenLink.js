import { Linking } from 'react-native';
import { charityStrings } from '../../common/strings/charity';
import { useAppDispatch } from '../../redux/hooks';
import { toastShown } from '../../redux/toasts/slice';
import { resolveUrl } from '../../utils/network/resolveUrl';

/** Opens an address outside the app, and says so if it cannot. */
export function useOpenLink() {
  const dispatch = useAppDispatch();
  return (/** @type {string} */ url) =>
    void Linking.openURL(resolveUrl(url)).catch(() =>
      dispatch(toastShown(charityStrings.cannotOpen, 'error')),
    );
}
