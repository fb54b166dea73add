import { View } from 'react-native';
import { storeStrings } from '../../common/strings/store';
import { makeStyles } from '../../common/theme';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { Icon } from '../../components/basics/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/basics/Text';
import { formatDay, formatTime } from '../../utils/format';

const PICTURE = 40;

/** @param {{ entry: import('../../common/rules').LedgerEntry }} props */
export function LedgerRow({ entry }) {
  const { kind, delta, giftTypeId, createdAt } = entry;
  const styles = useStyles();
  const picture = giftTypeId ? (
    <GiftMedallion giftTypeId={giftTypeId} size={PICTURE} />
  ) : (
    <View style={styles.coin}>
      <Icon name={kind === 'store_refund' ? 'arrow-undo' : 'sparkles'} size={18} color="credit" />
    </View>
  );
  const time = `${formatDay(createdAt)}, ${formatTime(createdAt)}`;
  const isWithdrawal = kind === 'gift_refund' && entry.withdrawnFor === 'store_refund';
  const isEmptyRefund = kind === 'store_refund' && delta === 0;
  return (
    <ListRow
      leading={picture}
      title={isWithdrawal ? storeStrings.withdrawal : storeStrings.entries[kind]}
      subtitle={isEmptyRefund ? `${time}. ${storeStrings.alreadySpent}` : time}
      trailing={
        <Text variant="bodyStrong" color={delta > 0 ? 'credit' : 'textMuted'}>
          {storeStrings.change(delta)}
        </Text>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  coin: {
    width: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.creditSoft,
  },
}));
