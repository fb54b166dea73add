import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GIFT_COSTS, GIFT_TYPE_IDS } from '../../common/rules';
import { navigationStrings } from '../../common/strings/navigation';
import { storeStrings } from '../../common/strings/store';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { Text } from '../../components/basics/Text';
import { selectIsOnline } from '../../redux/connection/slice';
import { useGetLedgerInfiniteQuery } from '../../redux/credits/creditsApi';
import { selectProgress, shopAsked, storeOpened } from '../../redux/credits/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectBalance } from '../../redux/me/slice';
import { Balance } from './Balance';
import { LedgerRow } from './LedgerRow';
import { Packs } from './Packs';
import { PledgeNote } from './PledgeNote';
import { ProgressBanner, hasBanner } from './ProgressBanner';

/** @param {import('../../common/routes').ScreenProps<'Store'>} props */
export function StoreScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const balance = useAppSelector(selectBalance);
  const isOnline = useAppSelector(selectIsOnline);
  const progress = useAppSelector(selectProgress);
  const ledger = useGetLedgerInfiniteQuery();
  // In a browser the parameter comes from the address bar.
  const forGift = GIFT_TYPE_IDS.find((id) => id === route.params?.forGift);
  const canReturn = forGift && balance >= GIFT_COSTS[forGift];

  useEffect(() => void dispatch(storeOpened()), [dispatch]);
  useEffect(() => void dispatch(shopAsked()), [dispatch, isOnline]);

  const header = (
    <View style={styles.header}>
      <Balance balance={balance} forGift={forGift} />
      <PledgeNote />
      <Packs />
      <Text variant="heading" heading={2}>
        {storeStrings.history}
      </Text>
    </View>
  );
  const footer = (hasBanner(progress) || canReturn) && (
    <>
      <ProgressBanner progress={progress} />
      {canReturn && <Button label={storeStrings.backToGift} onPress={navigation.goBack} />}
    </>
  );

  return (
    <Screen title={navigationStrings.titles.Store} scroll={false} padded={false} footer={footer}>
      <PagedList
        query={ledger}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={header}
        loading={<SkeletonRows count={2} />}
        empty={
          <Text color="textMuted" style={styles.empty}>
            {storeStrings.noHistory}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  empty: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
