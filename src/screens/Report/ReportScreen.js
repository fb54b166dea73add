import { useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { safetyStrings } from '../../common/strings/safety';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/feedback/StateViews';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { useGetBlockPreviewQuery } from '../../redux/safety/safetyApi';
import { BlockDialog } from '../shared/BlockDialog';
import { ReportForm } from './ReportForm';

/** @import { ReportReason } from '../../common/rules' */

/** @type {ReportReason[]} */
const DANGEROUS = ['abuse', 'child_safety'];

/**
 * It never reads the person's profile, which is closed to someone whom they blocked or unmatched.
 * @param {import('../../common/routes').ScreenProps<'Report'>} props
 */
export function ReportScreen({ navigation, route }) {
  const { userId, displayName = safetyStrings.thisPerson, ...start } = route.params;
  const person = { userId, displayName };
  const [sent, setSent] = useState(/** @type {ReportReason | null} */ (null));
  const [blocking, setBlocking] = useState(false);
  const isBlocked = useGetBlockPreviewQuery(userId).data?.blocked;
  useAnnouncement(sent ? safetyStrings.thanksTitle : undefined);

  if (!sent) return <ReportForm person={person} start={start} onSent={setSent} />;

  /** Their profile or chat may lie underneath, and must not come back into view. */
  function leaveBlocked() {
    setBlocking(false);
    const cameFromList = navigation.getState().routes.at(-2)?.name === 'PastConnections';
    if (cameFromList) navigation.goBack();
    else navigation.popToTop();
  }

  const block = {
    icon: /** @type {const} */ ('ban-outline'),
    label: safetyStrings.blockToo(displayName),
    onPress: () => setBlocking(true),
  };
  const done = { label: safetyStrings.done, onPress: navigation.goBack };
  const [main, other] = DANGEROUS.includes(sent) ? [block, done] : [done, block];
  const footer = isBlocked ? (
    <Button {...done} />
  ) : (
    <>
      <Button variant="secondary" {...other} />
      <Button {...main} />
    </>
  );

  return (
    <Screen title={navigationStrings.titles.Report} footer={footer}>
      <EmptyState
        icon="shield-checkmark-outline"
        title={safetyStrings.thanksTitle}
        message={safetyStrings.thanksMessage}
      />
      {blocking && (
        <BlockDialog person={person} onBlocked={leaveBlocked} onCancel={() => setBlocking(false)} />
      )}
    </Screen>
  );
}
