import { safetyStrings } from '../../common/strings/safety';
import { useBlockMemberMutation } from '../../redux/safety/safetyApi';
import { RequestDialog } from './RequestDialog';

/**
 * @param {object} props
 * @param {{ userId: string, displayName: string }} props.person
 * @param {() => void} props.onBlocked
 * @param {() => void} props.onCancel
 */
export function BlockDialog({ person, onBlocked, onCancel }) {
  const [block] = useBlockMemberMutation();

  return (
    <RequestDialog
      destructive
      title={safetyStrings.blockTitle(person.displayName)}
      message={safetyStrings.blockMessage}
      confirmLabel={safetyStrings.block}
      request={() => block(person.userId)}
      doneMessage={safetyStrings.blocked(person.displayName)}
      onDone={onBlocked}
      onCancel={onCancel}
    />
  );
}
