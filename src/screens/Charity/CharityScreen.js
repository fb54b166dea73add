import { StyleSheet, View } from 'react-native';
import { charityStrings as strings } from '../../common/strings/charity';
import { giftsStrings } from '../../common/strings/gifts';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { ErrorState } from '../../components/feedback/StateViews';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { useGetCharityImpactQuery, useGetCharityQuery } from '../../redux/charities/charitiesApi';
import { useGetGiftsTowardInfiniteQuery } from '../../redux/gifts/giftsApi';
import { useAppSelector } from '../../redux/hooks';
import { selectUserId } from '../../redux/session/slice';
import { useLiveFigures } from '../shared/useLiveFigures';
import { About } from './About';
import { MonthChart } from './MonthChart';
import { Payouts } from './Payouts';
import { Standing } from './Standing';

/** @param {import('../../common/routes').ScreenProps<'Charity'>} props */
export function CharityScreen({ navigation, route }) {
  const { charityId } = route.params;
  const fresh = useLiveFigures();
  const charity = useGetCharityQuery(charityId, fresh);
  const impact = useGetCharityImpactQuery(charityId, fresh);
  const gifts = useGetGiftsTowardInfiniteQuery(charityId, { refetchOnMountOrArgChange: true });
  const myId = useAppSelector(selectUserId);
  const title = navigationStrings.titles.Charity;

  if (!charity.data || !impact.data) {
    const error = charity.error ?? impact.error;
    const retry = () => [charity, impact].forEach(({ refetch }) => refetch());
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows />}
      </Screen>
    );
  }

  const { totals, through, payouts } = impact.data;
  const books = impact.data;
  const header = (
    <View style={styles.header}>
      <About charity={charity.data} />
      {totals.length > 0 && <Standing totals={totals} through={through} />}
      {totals.map(({ currency }) => (
        <MonthChart key={currency} impact={books} currency={currency} />
      ))}
      {payouts.length > 0 && <Payouts payouts={payouts} />}
      <Text variant="heading" heading={2} style={styles.section}>
        {strings.myGifts}
      </Text>
    </View>
  );
  return (
    <Screen title={title} scroll={false} padded={false}>
      <PagedList
        query={gifts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: gift }) => (
          <ListRow
            leading={<GiftMedallion giftTypeId={gift.giftTypeId} size={44} />}
            title={strings.giftTitle(gift, gift.senderId === myId)}
            subtitle={
              strings.moneyLine(gift) ??
              (gift.withdrawnFor ? giftsStrings.withdrawn : giftsStrings.statuses[gift.status])
            }
            onPress={() => navigation.navigate('GiftWay', { giftId: gift.id })}
          />
        )}
        ListHeaderComponent={header}
        loading={<SkeletonRows count={1} />}
        empty={
          <Text color="textMuted" style={styles.empty}>
            {strings.noGifts}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  section: { marginTop: space.sm },
  empty: { paddingHorizontal: space.lg, paddingBottom: space.xl },
});
