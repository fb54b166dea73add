import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { causesStrings } from '../../common/strings/causes';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { ListCell } from '../../components/lists/ListCell';
import { Screen } from '../../components/layout/Screen';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { Text } from '../../components/basics/Text';
import { useScrollEdge } from '../../components/layout/useScrollEdge';
import {
  useGetCharitiesQuery,
  useGetCharityQuery,
  useGetMyCharitiesQuery,
} from '../../redux/charities/charitiesApi';
import { useLiveFigures } from '../shared/useLiveFigures';
import { CharityCard } from './CharityCard';
import { MyShare } from './MyShare';

/** @param {import('../../common/routes').ScreenProps<'Causes'>} props */
export function CausesScreen({ route }) {
  const charityId = route.params?.charityId;
  const edge = useScrollEdge();
  const fresh = useLiveFigures();
  const charities = useGetCharitiesQuery(undefined, fresh);
  const shares = useGetMyCharitiesQuery(undefined, fresh);
  const listed = charities.data?.find(({ id }) => id === charityId);
  // An old gift can name a charity that is no longer on the list.
  const retired = useGetCharityQuery(
    charityId && charities.data && !listed ? charityId : skipToken,
    fresh,
  );
  const opened = listed ?? retired.currentData;
  const shareOf = (/** @type {string} */ id) =>
    shares.data?.find(({ charity }) => charity.id === id);

  const header = (
    <View style={styles.header}>
      {opened && <CharityCard charity={opened} share={shareOf(opened.id)} featured />}
      <MyShare query={shares} />
      <View style={styles.title}>
        <Text variant="heading" heading={2}>
          {opened ? causesStrings.others : causesStrings.all}
        </Text>
        <Text variant="small" color="textMuted">
          {causesStrings.howItWorks}
        </Text>
      </View>
    </View>
  );
  const notLoaded =
    charities.error && !charities.isFetching ? (
      <ErrorState error={charities.error} onRetry={charities.refetch} />
    ) : (
      <SkeletonRows />
    );

  return (
    <Screen title={navigationStrings.titles.Causes} scroll={false} padded={false}>
      {charities.data ? (
        <FlashList
          // Nothing in the list takes the focus, so the keyboard needs the list itself to scroll it.
          tabIndex={0}
          {...edge}
          CellRendererComponent={ListCell}
          data={charities.data.filter((charity) => charity !== listed)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <CharityCard charity={item} share={shareOf(item.id)} />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListEmptyComponent={
            opened ? null : (
              <EmptyState
                icon="ribbon-outline"
                title={causesStrings.emptyTitle}
                message={causesStrings.emptyMessage}
              />
            )
          }
        />
      ) : (
        notLoaded
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  title: { gap: space.xs, marginTop: space.sm },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
