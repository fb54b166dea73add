import { StyleSheet, View } from 'react-native';
import { causeName } from '../../common/rules';
import { giftWayStrings as strings } from '../../common/strings/giftWay';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { ErrorState } from '../../components/feedback/StateViews';
import { CharityLogo } from '../../components/gifts/CharityLogo';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { ListRow } from '../../components/lists/ListRow';
import { useGetGiftQuery } from '../../redux/gifts/giftsApi';
import { useAppSelector } from '../../redux/hooks';
import { selectUserId } from '../../redux/session/slice';
import { useLiveFigures } from '../shared/useLiveFigures';
import { useOpenLink } from '../shared/useOpenLink';
import { stepsOf } from './steps';
import { Timeline } from './Timeline';

/** @param {import('../../common/routes').ScreenProps<'GiftWay'>} props */
export function GiftWayScreen({ navigation, route }) {
  const { data: gift, error, refetch } = useGetGiftQuery(route.params.giftId, useLiveFigures());
  const isMine = useAppSelector(selectUserId) === gift?.senderId;
  const isShort = useIsShortScreen();
  const openLink = useOpenLink();
  const title = navigationStrings.titles.GiftWay;

  if (!gift) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={3} />}
      </Screen>
    );
  }

  const { charity, payout } = gift;
  const footer = payout && (
    <Button
      icon="receipt-outline"
      label={strings.receipt}
      onPress={() => openLink(payout.receiptUrl)}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <View style={styles.opening}>
        <GiftMedallion giftTypeId={gift.giftTypeId} size={isShort ? 72 : 112} playing />
        <Text variant="heading" heading={2} align="center">
          {strings.headline(gift, isMine)}
        </Text>
      </View>
      <Timeline steps={stepsOf(gift, isMine)} />
      <Card padded={false}>
        <ListRow
          leading={<CharityLogo charity={charity} />}
          title={charity.name}
          subtitle={causeName(charity.cause)}
          onPress={() => navigation.navigate('Charity', { charityId: charity.id })}
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {strings.ownRevenue}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center', gap: space.lg, padding: space.sm },
});
