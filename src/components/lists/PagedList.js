import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { space } from '../../common/theme';
import { toFailure } from '../../utils/network/errors';
import { ListCell } from './ListCell';
import { Banner } from '../feedback/Banner';
import { SkeletonRows } from '../feedback/Skeleton';
import { Spinner } from '../feedback/Spinner';
import { ErrorState } from '../feedback/StateViews';
import { useScrollEdge } from '../layout/useScrollEdge';

/** @import { FlashListProps } from '@shopify/flash-list' */
/** @import { ReactElement } from 'react' */

/**
 * The part of an infinite query's result that a list needs.
 * @template Item
 * @typedef {object} PagedSource
 * @property {{ pages: { items: Item[] }[] }} [currentData]
 * @property {unknown} [error]
 * @property {boolean} isFetching
 * @property {boolean} hasNextPage
 * @property {() => unknown} fetchNextPage
 * @property {() => unknown} refetch
 */

/**
 * A virtualised list that pages as it scrolls, with its loading, empty and error states. Put it in
 * a Screen that does not scroll.
 * @template Item
 * @param {Omit<FlashListProps<Item>, 'data'> & {
 *   query: PagedSource<Item>,
 *   empty: ReactElement,
 *   loading?: ReactElement,
 *   saved?: Item[],
 * }} props `saved` is shown until the first page comes, and so while offline
 */
export function PagedList({ query, empty, loading = <SkeletonRows />, saved, ...list }) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const [refreshing, setRefreshing] = useState(false);
  const edge = useScrollEdge();
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items) ?? saved,
    [currentData, saved],
  );
  const failed = Boolean(error) && !isFetching;

  async function refresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  const notLoaded = failed ? <ErrorState error={error} onRetry={refetch} /> : loading;
  const more = (
    <View style={styles.more}>
      {failed ? (
        <Banner
          message={toFailure(error).message}
          action={{ label: commonStrings.retry, onPress: fetchNextPage }}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );

  return (
    <FlashList
      {...edge}
      data={items}
      CellRendererComponent={ListCell}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      // New rows arrive at the top of these lists and should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReachedThreshold={1}
      onEndReached={() => hasNextPage && !failed && fetchNextPage()}
      ListEmptyComponent={<View style={styles.grow}>{currentData ? empty : notLoaded}</View>}
      ListFooterComponent={hasNextPage ? more : null}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  more: { padding: space.lg },
});
