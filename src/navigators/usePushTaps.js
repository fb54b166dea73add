import { useEffect, useEffectEvent } from 'react';
import { reportError } from '../utils/device/crashReports';
import { onPushTap, takeLaunchPush } from '../utils/device/push';

/** @import { NavigationContainerRef } from '@react-navigation/native' */
/** @import { StackParams } from '../common/routes' */
/** @import { PushData } from '../utils/device/types' */

/** Returns to the screen if it is open already, and does not stack a second. */
const BACK_TO = { pop: true };

/**
 * @param {NavigationContainerRef<StackParams>} navigation
 * @param {PushData} push
 */
function open(navigation, { kind, matchId, review }) {
  if (kind === 'review') {
    navigation.navigate(review === 'video' ? 'Video' : 'Verification', undefined, BACK_TO);
  } else if (kind !== 'gift' && matchId) {
    navigation.navigate('Chat', { matchId }, BACK_TO);
  } else {
    navigation.navigate('Tabs', { screen: kind === 'gift' ? 'Gifts' : 'Matches' }, BACK_TO);
  }
}

/**
 * Opens the screen that a tapped notification is about, also when the tap launched the app.
 * @param {NavigationContainerRef<StackParams>} navigation
 * @param {{ ready: boolean, hasProfile: boolean }} gate with no profile, a tap only opens the app
 */
export function usePushTaps(navigation, { ready, hasProfile }) {
  const follow = useEffectEvent((/** @type {PushData | null} */ push) => {
    if (push && hasProfile) open(navigation, push);
  });

  useEffect(() => {
    if (!ready) return undefined;
    takeLaunchPush().then(follow, reportError);
    return onPushTap(follow);
  }, [ready]);
}
