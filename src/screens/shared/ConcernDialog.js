import { chatStrings as strings } from '../../common/strings/chat';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';

/**
 * Asks before words are sent that the other person would be warned of.
 * @param {{ concern: 'abuse' | 'money', onEdit: () => void, onSend: () => void }} props
 */
export function ConcernDialog({ concern, onEdit, onSend }) {
  return (
    <ConfirmDialog
      visible
      destructive
      title={strings.areYouSure}
      message={strings.concerns[concern]}
      cancelLabel={strings.editMessage}
      confirmLabel={strings.sendAnyway}
      onCancel={onEdit}
      onConfirm={onSend}
    />
  );
}
