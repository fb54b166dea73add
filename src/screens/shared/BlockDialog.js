import { safetyStrings } from '../../common/strings/safety';
import { useBlockMemberMutation, useGetBlockPreviewQuery } from '../../redux/safety/safetyApi';
import { RequestDialog } from './RequestDialog';

/**
 * @param {object} props
 * @param {{ userId: string, displayName: string }} props.person
 * @param {() => void} props.onBlocked
 * @param {() => void} props.onCancel
 */
export function BlockDialog({ person, onBlocked, onCancel }) {
  const [block] = useBlockMemberMutation();
  const { data: preview } = useGetBlockPreviewQuery(person.userId);
  // A block never waits for the network, so until the answer comes the warning is a general one.
  const cost = preview ? safetyStrings.forfeit(preview.forfeitedCredits) : safetyStrings.anyForfeit;

  return (
    <RequestDialog
      destructive
      title={safetyStrings.blockTitle(person.displayName)}
      message={`${safetyStrings.blockMessage}\n\n${cost}`.trim()}
      confirmLabel={safetyStrings.block}
      request={() => block(person.userId)}
      doneMessage={safetyStrings.blocked(person.displayName)}
      onDone={onBlocked}
      onCancel={onCancel}
    />
  );
}
