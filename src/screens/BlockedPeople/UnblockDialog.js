import { safetyStrings } from '../../common/strings/safety';
import { useUnblockMemberMutation } from '../../redux/safety/safetyApi';
import { RequestDialog } from '../shared/RequestDialog';

/** @param {{ person: import('../../common/rules').BlockedMember, onClose: () => void }} props */
export function UnblockDialog({ person, onClose }) {
  const [unblock] = useUnblockMemberMutation();

  return (
    <RequestDialog
      title={safetyStrings.unblockTitle(person.displayName)}
      message={person.wasMatched ? safetyStrings.unblockPastMatch : safetyStrings.unblockMessage}
      confirmLabel={safetyStrings.unblock}
      request={() => unblock(person.userId)}
      doneMessage={safetyStrings.unblocked(person.displayName)}
      onDone={onClose}
      onCancel={onClose}
    />
  );
}
