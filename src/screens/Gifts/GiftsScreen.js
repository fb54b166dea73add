import { StyleSheet, View } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { CreditsPill } from '../../components/gifts/CreditsPill';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { Screen } from '../../components/layout/Screen';
import { SegmentedTabs } from '../../components/buttons/SegmentedTabs';
import { EmptyState } from '../../components/feedback/StateViews';
import { useAppSelector } from '../../redux/hooks';
import { useGetBadgesQuery } from '../../redux/me/meApi';
import { selectBalance } from '../../redux/me/slice';
import { ReceivedGifts } from './ReceivedGifts';
import { SentGifts } from './SentGifts';

/** @import { GiftBox } from '../../redux/gifts/giftsApi' */

/** @param {import('../../common/routes').TabProps<'Gifts'>} props */
export function GiftsScreen({ navigation, route }) {
  const box = route.params?.box === 'sent' ? 'sent' : 'received';
  const balance = useAppSelector(selectBalance);
  const { data: badges } = useGetBadgesQuery();

  /** @type {{ value: GiftBox, label: string, count?: number }[]} */
  const tabs = [
    { value: 'received', label: giftsStrings.boxes.received, count: badges?.giftsWaiting },
    { value: 'sent', label: giftsStrings.boxes.sent },
  ];
  const empty = (
    <EmptyState
      art={<GiftMedallion giftTypeId={box === 'received' ? 'kitten' : 'rose'} size={120} />}
      {...giftsStrings.empty[box]}
      action={{ label: giftsStrings.discover, onPress: () => navigation.navigate('Discover') }}
    />
  );

  return (
    <Screen
      title={navigationStrings.titles.Gifts}
      actions={<CreditsPill credits={balance} onPress={() => navigation.navigate('Store')} />}
      scroll={false}
      padded={false}
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={tabs}
          value={box}
          onChange={(value) => navigation.setParams({ box: value })}
        />
      </View>
      {box === 'received' ? <ReceivedGifts empty={empty} /> : <SentGifts empty={empty} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
