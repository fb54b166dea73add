import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { discoverStrings as strings } from '../../common/strings/discover';
import { radius, space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { Skeleton } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { selectIsOnline } from '../../redux/connection/slice';
import { useGetDeckQuery } from '../../redux/discover/deckApi';
import { selectExpectsCards } from '../../redux/discover/deckSlice';
import { useAppSelector } from '../../redux/hooks';
import { formatDistance } from '../../utils/format';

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
 * @param {{ maxDistanceKm: number, onChangeFilters: () => void }} props
 */
export function NoCards({ maxDistanceKm, onChangeFilters }) {
  const online = useAppSelector(selectIsOnline);
  const expectsCards = useAppSelector(selectExpectsCards);
  const { error, isFetching, refetch } = useGetDeckQuery();
  // Newcomers can rank above the cursor, so an empty deck looks from the top whenever it is seen.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  if (online && expectsCards && (isFetching || !error)) return <DeckSkeleton />;
  return (
    <ScrollView contentContainerStyle={styles.grow}>
      {!online && <EmptyState icon="cloud-offline-outline" {...strings.offline} />}
      {online && error && <ErrorState error={error} onRetry={refetch} />}
      {online && !error && (
        <EmptyState
          art={<GiftMedallion giftTypeId="cocktail" size={120} />}
          title={strings.empty.title}
          message={strings.empty.message(formatDistance(maxDistanceKm))}
          action={{ label: strings.empty.widen, onPress: onChangeFilters }}
        >
          <Button
            variant="quiet"
            label={strings.empty.lookAgain}
            busy={isFetching}
            onPress={refetch}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  skeleton: { flex: 1, gap: space.md },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.md, overflow: 'hidden' },
});
