import { View } from 'react-native';
import { GIFT_COSTS } from '../../common/rules';
import { storeStrings } from '../../common/strings/store';
import { makeStyles } from '../../common/theme';
import { GiftArt } from '../../components/gifts/GiftArt';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';

/** @import { GiftTypeId } from '../../common/rules' */

/** @type {(balance: number, forGift?: GiftTypeId) => string} */
function remarkOn(balance, forGift) {
  if (!forGift) return storeStrings.neverExpire;
  const missing = GIFT_COSTS[forGift] - balance;
  return missing > 0 ? storeStrings.missing(forGift, missing) : storeStrings.enough(forGift);
}

/** @param {{ balance: number, forGift?: GiftTypeId }} props `forGift` is the one being saved up for */
export function Balance({ balance, forGift }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <View accessible role="img" aria-label={storeStrings.balanceIs(balance)}>
          <Text variant="label" color="credit">
            {storeStrings.balance}
          </Text>
          <View style={styles.amount}>
            <Icon name="sparkles" size={24} color="credit" />
            <Text variant="display">{balance.toLocaleString('en')}</Text>
          </View>
        </View>
        <Text variant="small">{remarkOn(balance, forGift)}</Text>
      </View>
      {forGift && <GiftArt giftTypeId={forGift} size={84} playing />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.creditSoft,
  },
  words: { flex: 1, gap: space.xs },
  amount: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
