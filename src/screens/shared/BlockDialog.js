import { safetyStrings } from '../../common/strings/safety';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch } from '../../redux/hooks';
import { useBlockMemberMutation } from '../../redux/safety/safetyApi';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';

/**
 * @param {object} props
 * @param {{ userId: string, displayName: string }} props.person
 * @param {() => void} props.onBlocked
 * @param {() => void} props.onCancel
 */
export function BlockDialog({ person, onBlocked, onCancel }) {
  const dispatch = useAppDispatch();
  const [block, { isLoading, error }] = useBlockMemberMutation();

  async function confirm() {
    if ((await block(person.userId)).error) return;
    dispatch(toastShown(safetyStrings.blocked(person.displayName), 'success'));
    onBlocked();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={safetyStrings.blockTitle(person.displayName)}
      message={safetyStrings.blockMessage}
      confirmLabel={safetyStrings.block}
      busy={isLoading}
      error={error && toFailure(error).message}
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
}
