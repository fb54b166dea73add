import { matchesStrings } from '../../common/strings/chat';
import { giftsStrings } from '../../common/strings/gifts';
import { navigationStrings } from '../../common/strings/navigation';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/feedback/StateViews';
import { useAppSelector } from '../../redux/hooks';
import { useGetMatchesInfiniteQuery } from '../../redux/matches/matchesApi';
import { selectRecentMatches } from '../../redux/matches/slice';
import { MatchRow } from './MatchRow';

/** @param {import('../../common/routes').TabProps<'Matches'>} props */
export function MatchesScreen({ navigation }) {
  const matches = useGetMatchesInfiniteQuery();
  const saved = useAppSelector(selectRecentMatches);
  return (
    <Screen title={navigationStrings.titles.Matches} scroll={false} padded={false}>
      <PagedList
        query={matches}
        saved={saved}
        keyExtractor={(match) => match.id}
        renderItem={({ item }) => (
          <MatchRow
            match={item}
            onPress={() => navigation.navigate('Chat', { matchId: item.id })}
          />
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
