import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { whoseTurn } from '../../common/rules';
import { matchesStrings } from '../../common/strings/chat';
import { giftsStrings } from '../../common/strings/gifts';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { useReplacementGuard } from '../../components/buttons/useReplacementGuard';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/feedback/StateViews';
import { useAppSelector } from '../../redux/hooks';
import { useGetMatchesInfiniteQuery } from '../../redux/matches/matchesApi';
import { selectRecentMatches } from '../../redux/matches/slice';
import { itemsOf } from '../../redux/paging';
import { useNow } from '../../utils/useNow';
import { byTurn } from './byTurn';
import { MatchRow } from './MatchRow';
import { NoticesButton } from './NoticesButton';

/** Pages that are fetched without scrolling, so that "Your turn" is complete. */
const EAGER_PAGES = 5;

/** A chat that moves goes to the top of its group. Later pages only add to the end. */
const WATCHED_ROWS = 20;

/** @param {import('./byTurn').TurnRow[]} rows */
const orderOf = (rows) =>
  rows
    .slice(0, WATCHED_ROWS)
    .map(({ match, heading }) => `${heading?.turn} ${match.id}`)
    .join();

function useChatsByTurn() {
  const query = useGetMatchesInfiniteQuery();
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  const saved = useAppSelector(selectRecentMatches);
  const now = useNow();
  const rows = useMemo(
    () => byTurn(currentData ? itemsOf(currentData) : saved, now),
    [currentData, saved, now],
  );

  // Pages go by activity, so once a chat has gone quiet, later pages only add to the list's end.
  const pages = currentData?.pages ?? [];
  const oldest = pages.at(-1)?.items.at(-1);
  const isIncomplete =
    hasNextPage && pages.length < EAGER_PAGES && !(oldest && whoseTurn(oldest, now) === 'quiet');
  const shouldFetch = useIsFocused() && isIncomplete && !isFetching && !error;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [fetchNextPage, shouldFetch, pages.length]);

  const source = { ...query, currentData: currentData && { pages: [{ items: rows }] } };
  return { source, rows, now };
}

/** @param {import('../../common/routes').TabProps<'Matches'>} props */
export function MatchesScreen({ navigation }) {
  const { source, rows, now } = useChatsByTurn();
  useReplacementGuard(orderOf(rows));
  return (
    <Screen
      title={navigationStrings.titles.Matches}
      actions={<NoticesButton onPress={() => navigation.navigate('Notices')} />}
      scroll={false}
      padded={false}
    >
      <PagedList
        query={source}
        saved={rows}
        keyExtractor={({ match }) => match.id}
        renderItem={({ item: { match, heading } }) => (
          <>
            {heading && (
              <Text variant="label" color="textMuted" heading={2} style={styles.heading}>
                {matchesStrings.turns[heading.turn](heading.count)}
              </Text>
            )}
            <MatchRow
              match={match}
              now={now}
              onPress={() => navigation.navigate('Chat', { matchId: match.id })}
            />
          </>
        )}
        empty={
          <EmptyState
            art={<GiftMedallion giftTypeId="puppy" size={120} />}
            title={matchesStrings.emptyTitle}
            message={matchesStrings.empty}
            action={{
              label: giftsStrings.discover,
              onPress: () => navigation.navigate('Discover'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
