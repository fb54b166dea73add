import { useWatch } from 'react-hook-form';
import { editProfileStrings } from '../../common/strings/myProfile';
import { LeaveGuard } from '../shared/LeaveGuard';

/**
 * Watches the form here, so that a keystroke does not render the whole screen.
 * @param {{ control: import('../../common/forms/profile').ProfileControl, hasUnsaved: () => boolean }} props
 */
export function DiscardGuard({ control, hasUnsaved }) {
  useWatch({ control });
  return <LeaveGuard when={hasUnsaved()} {...editProfileStrings.discard} />;
}
