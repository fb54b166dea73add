import { useEffect, useEffectEvent } from 'react';
import { reportError } from '../utils/device/crashReports';
import { onPushTap, takeLaunchPush } from '../utils/device/push';
import { openPath } from '../utils/openPath';
import { linkingFrom } from './linking';

/** @import { NavigationContainerRef } from '@react-navigation/native' */
/** @import { StackParams } from '../common/routes' */
/** @import { PushData } from '../utils/device/types' */

/**
 * Opens the screen that a tapped notification is about, also when the tap launched the app.
 * @param {NavigationContainerRef<StackParams>} navigation
 * @param {{ ready: boolean, hasProfile: boolean }} gate with no profile, a tap only opens the app
 */
export function usePushTaps(navigation, { ready, hasProfile }) {
  const follow = useEffectEvent((/** @type {PushData | null} */ push) => {
    if (!push || !hasProfile) return;
    if (!openPath(navigation, push.path, linkingFrom('Tabs').config))
      navigation.navigate('Notices');
  });

  useEffect(() => {
    if (!ready) return undefined;
    takeLaunchPush().then(follow, reportError);
    return onPushTap(follow);
  }, [ready]);
}
