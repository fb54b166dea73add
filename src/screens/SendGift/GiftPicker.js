import { useIsFocused } from '@react-navigation/native';
import { View, useWindowDimensions } from 'react-native';
import { GIFT_COSTS, GIFT_TYPE_IDS } from '../../common/rules';
import { giftNames, sendGiftStrings } from '../../common/strings/gifts';
import { makeStyles, size, space } from '../../common/theme';
import { GiftArt } from '../../components/gifts/GiftArt';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';

/** @import { GiftTypeId } from '../../common/rules' */

/** @param {{ value: GiftTypeId, balance: number, disabled: boolean, onChange: (id: GiftTypeId) => void }} props */
export function GiftPicker({ value, balance, disabled, onChange }) {
  const styles = useStyles();
  const inView = useIsFocused();
  const rowWidth = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const artSize = Math.floor(rowWidth / GIFT_TYPE_IDS.length) - space.md;

  return (
    <View role="radiogroup" aria-label={sendGiftStrings.chooseGift} style={styles.row}>
      {GIFT_TYPE_IDS.map((id) => {
        const cost = GIFT_COSTS[id];
        const affordable = cost <= balance;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === value}
            aria-label={sendGiftStrings.option(id, cost)}
            accessibilityHint={affordable ? undefined : sendGiftStrings.needsCredits}
            disabled={disabled}
            onPress={() => onChange(id)}
            style={[styles.gift, id === value && styles.chosen]}
          >
            <GiftArt giftTypeId={id} size={artSize} playing={inView} />
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {giftNames[id].title}
            </Text>
            <View style={styles.cost}>
              <Icon
                name={affordable ? 'sparkles' : 'add-circle-outline'}
                size={12}
                color="credit"
              />
              <Text variant="label" color="credit" maxFontSizeMultiplier={1.4}>
                {cost}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  row: { flexDirection: 'row', gap: space.xxs },
  gift: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.lg,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.surface, boxShadow: shadow.card },
  cost: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
}));
