import { useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { safetyStrings } from '../../common/strings/safety';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/feedback/StateViews';
import { useGetBlockedInfiniteQuery } from '../../redux/safety/safetyApi';
import { formatDate } from '../../utils/format';
import { PeopleList } from '../shared/PeopleList';
import { UnblockDialog } from './UnblockDialog';

/** @import { BlockedMember } from '../../common/rules' */

export function BlockedPeopleScreen() {
  const blocked = useGetBlockedInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [chosen, setChosen] = useState(/** @type {BlockedMember | null} */ (null));
  return (
    <Screen title={navigationStrings.titles.BlockedPeople} scroll={false} padded={false}>
      <PeopleList
        query={blocked}
        intro={safetyStrings.blockedIntro}
        describe={({ createdAt }) => safetyStrings.blockedOn(formatDate(createdAt))}
        actionLabel={safetyStrings.unblock}
        onAction={setChosen}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={safetyStrings.noBlocksTitle}
            message={safetyStrings.noBlocksMessage}
          />
        }
      />
      {chosen && <UnblockDialog person={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
