import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { editProfileStrings } from '../../common/strings/myProfile';
import { ConfirmDialog } from '../../components/ConfirmDialog';

/** @import { NavigationAction } from '@react-navigation/native' */

/**
 * Asks before any way of leaving the screen loses what was typed.
 * @param {{ unsaved: boolean }} props
 */
export function DiscardGuard({ unsaved }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(/** @type {NavigationAction | null} */ (null));
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      {...editProfileStrings.discard}
      destructive
      visible={leaving !== null}
      onCancel={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
