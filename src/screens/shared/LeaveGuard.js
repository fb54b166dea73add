import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { commonStrings } from '../../common/strings/common';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useUnloadWarning } from '../../components/browser/useUnloadWarning';

/** @import { NavigationAction } from '@react-navigation/native' */

/**
 * Asks before any way of leaving a screen that holds something unsent.
 * @param {{ when: boolean, title: string, message: string, cancelLabel?: string, confirmLabel?: string }} props
 */
export function LeaveGuard({ when, ...question }) {
  const navigation = useNavigation();
  const route = useRoute();
  const [leaving, setLeaving] = useState(/** @type {NavigationAction | null} */ (null));
  useUnloadWarning(when);
  usePreventRemove(when, ({ data }) => {
    setLeaving(data.action);
    // The dialog is visible only while this screen is on top.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
  });
  if (leaving && !when) setLeaving(null);

  function leave() {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      destructive
      visible={Boolean(leaving)}
      cancelLabel={commonStrings.stay}
      confirmLabel={commonStrings.leave}
      {...question}
      onConfirm={leave}
      onCancel={() => setLeaving(null)}
    />
  );
}
