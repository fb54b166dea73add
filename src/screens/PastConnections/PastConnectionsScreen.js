import { navigationStrings } from '../../common/strings/navigation';
import { safetyStrings } from '../../common/strings/safety';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/feedback/StateViews';
import { useGetReportableInfiniteQuery } from '../../redux/safety/safetyApi';
import { formatDay } from '../../utils/format';
import { PeopleList } from '../shared/PeopleList';

/** @param {import('../../common/routes').ScreenProps<'PastConnections'>} props */
export function PastConnectionsScreen({ navigation }) {
  const people = useGetReportableInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={navigationStrings.titles.PastConnections} scroll={false} padded={false}>
      <PeopleList
        query={people}
        intro={safetyStrings.pastIntro}
        describe={({ connection, at }) =>
          `${safetyStrings.connections[connection]} · ${formatDay(at)}`
        }
        actionLabel={safetyStrings.report}
        onAction={({ userId, displayName }) =>
          navigation.navigate('Report', { userId, displayName })
        }
        empty={
          <EmptyState
            icon="time-outline"
            title={safetyStrings.noPastTitle}
            message={safetyStrings.pastIntro}
          />
        }
      />
    </Screen>
  );
}
