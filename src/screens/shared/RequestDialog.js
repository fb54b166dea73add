import { useState } from 'react';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useAppDispatch } from '../../redux/hooks';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';

/** @typedef {Parameters<typeof ConfirmDialog>[0]} DialogProps */

/**
 * Asks before a request, and stays to say why if it fails. Mount it only while asking.
 * @param {Omit<DialogProps, 'visible' | 'busy' | 'error' | 'onConfirm'> & {
 *   request: () => Promise<{ error?: unknown }>,
 *   doneMessage?: string,
 *   onDone?: () => void,
 * }} props
 */
export function RequestDialog({ request, doneMessage, onDone, onCancel, ...dialog }) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(/** @type {Pick<DialogProps, 'busy' | 'error'>} */ ({}));

  async function confirm() {
    setState({ busy: true });
    const { error } = await request();
    if (error) return setState({ error: toFailure(error).message });
    if (doneMessage) dispatch(toastShown(doneMessage, 'success'));
    onDone?.();
  }

  return (
    <ConfirmDialog
      {...dialog}
      {...state}
      visible
      onConfirm={confirm}
      // A request cannot be cancelled, so the dialog stays to show how it ends.
      onCancel={() => !state.busy && onCancel()}
    />
  );
}
