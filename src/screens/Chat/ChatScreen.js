import { chatStrings } from '../../common/strings/chat';
import { navigationStrings } from '../../common/strings/navigation';
import { describeNotice } from '../../common/strings/notices';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { useAppSelector } from '../../redux/hooks';
import { useGetMatchQuery } from '../../redux/matches/matchesApi';
import { selectHasEnded, selectRecentMatch } from '../../redux/matches/slice';
import { selectFarewell } from '../../redux/notices/slice';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';

/** @param {import('../../common/routes').ScreenProps<'Chat'>} props */
export function ChatScreen({ navigation, route }) {
  const { matchId } = route.params;
  const { data, error, isFetching, refetch } = useGetMatchQuery(matchId);
  const saved = useAppSelector((state) => selectRecentMatch(state, matchId));
  const hasEnded = useAppSelector((state) => selectHasEnded(state, matchId));
  const farewell = useAppSelector((state) => selectFarewell(state, matchId));
  const match = saved ?? data;
  const toMatches = () => navigation.popTo('Tabs', { screen: 'Matches' });

  if (match && !hasEnded) return <Conversation match={match} onLeft={toMatches} />;

  const notLoaded =
    error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <ChatSkeleton />;
  return (
    <Screen title={navigationStrings.titles.Chat} padded={false}>
      {hasEnded ? (
        <EmptyState
          icon="leaf-outline"
          title={chatStrings.endedTitle}
          message={farewell ? describeNotice(farewell).text : chatStrings.endedMessage}
          action={{ label: chatStrings.backToMatches, onPress: toMatches }}
        />
      ) : (
        notLoaded
      )}
    </Screen>
  );
}
