import { useEffect } from 'react';
import { selectRefusal } from '../redux/appeals/slice';
import { useAppSelector } from '../redux/hooks';
import { selectMe } from '../redux/me/slice';

/** @import { NavigationContainerRefWithCurrent } from '@react-navigation/native' */
/** @import { StackParams } from '../common/routes' */

/**
 * Keeps a moderator's warning on top until it is acknowledged, and explains a refused sign-in.
 * @param {NavigationContainerRefWithCurrent<StackParams>} navigation
 * @param {boolean} ready
 */
export function useSanctionScreens(navigation, ready) {
  const warningId = useAppSelector((state) => selectMe(state)?.warning?.id);
  const refusal = useAppSelector(selectRefusal);

  useEffect(() => {
    if (!ready || !warningId) return undefined;
    function show() {
      const exists = navigation.getRootState()?.routeNames.includes('Warning');
      if (exists && navigation.getCurrentRoute()?.name !== 'Warning') {
        navigation.navigate('Warning', undefined, { pop: true });
      }
    }
    show();
    return navigation.addListener('state', show);
  }, [navigation, ready, warningId]);

  useEffect(() => {
    if (ready && refusal) navigation.navigate('Appeal');
  }, [navigation, ready, refusal]);
}
