import { StyleSheet, View } from 'react-native';
import { CREDIT_PACKS, CREDIT_PACK_IDS, GIFT_COSTS } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';
import { storeStrings } from '../../common/strings/store';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { ListRow } from '../../components/lists/ListRow';
import { Banner } from '../../components/feedback/Banner';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { Text } from '../../components/basics/Text';
import { useIsCramped } from '../../components/layout/useIsCramped';
import { selectIsOnline } from '../../redux/connection/slice';
import {
  packChosen,
  restoreAsked,
  selectIsPurchasing,
  selectProgress,
  selectShop,
  shopAsked,
} from '../../redux/credits/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { PhoneApps } from './PhoneApps';

/** @import { CreditPackId, GiftTypeId } from '../../common/rules' */

/** @type {Record<CreditPackId, GiftTypeId>} the gift by which each pack's size is explained */
const EXAMPLES = { credits_30: 'rose', credits_100: 'cocktail', credits_300: 'diamond' };

export function Packs() {
  const dispatch = useAppDispatch();
  const shop = useAppSelector(selectShop);
  const progress = useAppSelector(selectProgress);
  const isPurchasing = useAppSelector(selectIsPurchasing);
  const isOnline = useAppSelector(selectIsOnline);
  const isCramped = useIsCramped();

  if (shop.kind === 'connecting') return <SkeletonRows count={CREDIT_PACK_IDS.length} />;
  if (shop.kind === 'none') return <PhoneApps />;
  if (!('prices' in shop)) {
    return (
      <Banner
        message={isOnline ? storeStrings.unreachable : storeStrings.offline}
        action={{ label: commonStrings.retry, onPress: () => dispatch(shopAsked()) }}
      />
    );
  }

  const onSale = CREDIT_PACK_IDS.filter((id) => id in shop.prices);
  const buying = isPurchasing && 'productId' in progress ? progress.productId : null;
  const restoring = progress.step === 'restoring';
  return (
    <View style={styles.packs}>
      <Text variant="heading" heading={2}>
        {storeStrings.packs}
      </Text>
      {!isOnline && <Banner message={storeStrings.offline} />}
      {shop.kind === 'sandbox' && <Banner icon="flask-outline" message={storeStrings.sandbox} />}
      {onSale.length === 0 && <Banner message={storeStrings.noPacks} />}
      {onSale.map((id) => (
        <Card key={id} padded={false}>
          <ListRow
            leading={!isCramped && <GiftMedallion giftTypeId={EXAMPLES[id]} size={48} />}
            title={commonStrings.credits(CREDIT_PACKS[id])}
            subtitle={storeStrings.buys(EXAMPLES[id], CREDIT_PACKS[id] / GIFT_COSTS[EXAMPLES[id]])}
            trailing={
              <Button
                variant="tinted"
                compact
                label={shop.prices[id]}
                spokenLabel={storeStrings.buy(CREDIT_PACKS[id], shop.prices[id])}
                busy={buying === id}
                disabled={!isOnline || (isPurchasing && buying !== id)}
                onPress={() => dispatch(packChosen(id))}
              />
            }
          />
        </Card>
      ))}
      <Button
        variant="quiet"
        compact
        label={storeStrings.restore}
        busy={restoring}
        disabled={!isOnline || (isPurchasing && !restoring)}
        onPress={() => dispatch(restoreAsked())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ packs: { gap: space.sm } });
