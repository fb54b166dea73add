import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../common/rules';
import { causesStrings } from '../../common/strings/causes';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { TextLink } from '../../components/buttons/TextLink';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { Screen } from '../../components/layout/Screen';
import { useScrollEdge } from '../../components/layout/useScrollEdge';
import { ListCell } from '../../components/lists/ListCell';
import { useGetCharitiesQuery, useGetMyCharitiesQuery } from '../../redux/charities/charitiesApi';
import { useLiveFigures } from '../shared/useLiveFigures';
import { usePledgeTerms } from '../shared/usePledgeTerms';
import { CharityCard } from './CharityCard';
import { MyShare } from './MyShare';

/** @param {import('../../common/routes').ScreenProps<'Causes'>} props */
export function CausesScreen({ navigation }) {
  const edge = useScrollEdge();
  const fresh = useLiveFigures();
  const charities = useGetCharitiesQuery(undefined, fresh);
  const sent = useGetMyCharitiesQuery('sent', fresh);
  const received = useGetMyCharitiesQuery('received', fresh);
  const perCredit = usePledgeTerms()?.perCredit;
  const open = (/** @type {string} */ charityId) => navigation.navigate('Charity', { charityId });

  const header = (
    <View style={styles.header}>
      <MyShare box="sent" query={sent} onOpen={open} />
      <MyShare box="received" query={received} onOpen={open} />
      <View style={styles.title}>
        <Text variant="heading" heading={2}>
          {causesStrings.all}
        </Text>
        <Text variant="small" color="textMuted">
          {perCredit ? (
            <>
              {causesStrings.howPledgesWork(formatMoney(perCredit))}{' '}
              <TextLink url="/impact" label={causesStrings.impact} />
            </>
          ) : (
            causesStrings.howItWorks
          )}
        </Text>
      </View>
    </View>
  );
  const notLoaded = charities.error ? (
    <ErrorState error={charities.error} onRetry={charities.refetch} />
  ) : (
    <SkeletonRows />
  );

  return (
    <Screen title={navigationStrings.titles.Causes} scroll={false} padded={false}>
      {charities.data ? (
        <FlashList
          {...edge}
          CellRendererComponent={ListCell}
          data={charities.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <CharityCard
                charity={item}
                share={sent.data?.find(({ charity }) => charity.id === item.id)}
                onPress={() => open(item.id)}
              />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon="ribbon-outline"
              title={causesStrings.emptyTitle}
              message={causesStrings.emptyMessage}
            />
          }
        />
      ) : (
        notLoaded
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  title: { gap: space.xs, marginTop: space.md },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
