import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { discoverStrings as strings } from '../../common/strings/discover';
import { radius, space } from '../../common/theme';
import { Skeleton } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { selectIsOnline } from '../../redux/connection/slice';
import { useGetDeckQuery } from '../../redux/discover/deckApi';
import { selectExpectsCards } from '../../redux/discover/deckSlice';
import { useAppSelector } from '../../redux/hooks';
import { toFailure } from '../../utils/network/errors';
import { NobodyNew } from './NobodyNew';

function DeckSkeleton() {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.skeleton}>
      <Skeleton height="auto" round={radius.xl} style={styles.fill} />
      <View style={styles.buttons}>
        {[58, 140, 58].map((width, index) => (
          <Skeleton key={index} width={width} height={58} round={radius.pill} />
        ))}
      </View>
    </View>
  );
}

/**
 * Why the deck is empty, and what to do about it.
 * @param {{ filters: import('../../common/rules').Filters, onChangeFilters: () => void }} props
 */
export function NoCards({ filters, onChangeFilters }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const online = useAppSelector(selectIsOnline);
  const expectsCards = useAppSelector(selectExpectsCards);
  const { error, isFetching, refetch } = useGetDeckQuery();
  // Newcomers can rank above the cursor, so an empty deck looks from the top whenever it is seen.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function reason() {
    if (!online) return <EmptyState icon="cloud-offline-outline" {...strings.offline} />;
    if (!error) {
      const lookAgain = { busy: isFetching, onPress: refetch };
      return (
        <NobodyNew filters={filters} onChangeFilters={onChangeFilters} lookAgain={lookAgain} />
      );
    }
    const { code, message } = toFailure(error);
    if (code !== 'card_limit') return <ErrorState error={error} onRetry={refetch} />;
    const onPress = () => navigation.navigate('Tabs', { screen: 'Matches' });
    return (
      <EmptyState
        icon="moon-outline"
        title={strings.cardLimit.title}
        message={message}
        action={{ label: strings.cardLimit.action, onPress }}
      />
    );
  }

  if (online && expectsCards && (isFetching || !error)) return <DeckSkeleton />;
  return <ScrollView contentContainerStyle={styles.grow}>{reason()}</ScrollView>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  skeleton: { flex: 1, gap: space.md },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.md, overflow: 'hidden' },
});
