import { useWatch } from 'react-hook-form';
import { sendGiftStrings } from '../../common/strings/gifts';
import { LeaveGuard } from '../shared/LeaveGuard';

/**
 * Watches the note here, so that typing does not render the animated gifts.
 * @param {{ control: ReturnType<typeof import('./useGiftForm').useGiftForm>['form']['control'] }} props
 */
export function NoteGuard({ control }) {
  const note = useWatch({ control, name: 'note' });
  return <LeaveGuard when={note.trim() !== ''} {...sendGiftStrings.leave} />;
}
