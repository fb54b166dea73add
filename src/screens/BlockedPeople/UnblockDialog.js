import { safetyStrings } from '../../common/strings/safety';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch } from '../../redux/hooks';
import { useUnblockMemberMutation } from '../../redux/safety/safetyApi';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';

/** @param {{ person: import('../../common/rules').BlockedMember, onClose: () => void }} props */
export function UnblockDialog({ person, onClose }) {
  const dispatch = useAppDispatch();
  const [unblock, { isLoading, error }] = useUnblockMemberMutation();

  async function confirm() {
    if ((await unblock(person.userId)).error) return;
    dispatch(toastShown(safetyStrings.unblocked(person.displayName), 'success'));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={safetyStrings.unblockTitle(person.displayName)}
      message={safetyStrings.unblockMessage}
      confirmLabel={safetyStrings.unblock}
      busy={isLoading}
      error={error && toFailure(error).message}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
