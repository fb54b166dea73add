import { chatStrings } from '../../common/strings/chat';
import { navigationStrings } from '../../common/strings/navigation';
import { EmptyState, ErrorState, LoadingState } from '../../components/feedback/StateViews';
import { Screen } from '../../components/layout/Screen';
import { useGetDateOverviewQuery } from '../../redux/dates/datesApi';
import { useAppSelector } from '../../redux/hooks';
import { useGetMatchQuery } from '../../redux/matches/matchesApi';
import { selectHasEnded } from '../../redux/matches/slice';
import { DateForm } from './DateForm';

/** @param {import('../../common/routes').ScreenProps<'PlanDate'>} props */
export function PlanDateScreen({ navigation, route }) {
  const { matchId } = route.params;
  const match = useGetMatchQuery(matchId);
  const overview = useGetDateOverviewQuery(matchId);
  const hasEnded = useAppSelector((state) => selectHasEnded(state, matchId));

  if (match.data && overview.data && !hasEnded) {
    return (
      <DateForm
        match={match.data}
        plan={overview.data.plan}
        onSent={() => navigation.popTo('Chat', { matchId })}
      />
    );
  }
  const failed = [match, overview].filter(({ error, isFetching }) => error && !isFetching);
  const retry = () => failed.forEach(({ refetch }) => refetch());
  const waiting =
    failed.length > 0 ? <ErrorState error={failed[0].error} onRetry={retry} /> : <LoadingState />;
  return (
    <Screen title={navigationStrings.titles.PlanDate}>
      {hasEnded ? (
        <EmptyState
          icon="leaf-outline"
          title={chatStrings.endedTitle}
          message={chatStrings.endedMessage}
        />
      ) : (
        waiting
      )}
    </Screen>
  );
}
