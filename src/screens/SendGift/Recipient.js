import { View } from 'react-native';
import { sendGiftStrings } from '../../common/strings/gifts';
import { makeStyles } from '../../common/theme';
import { Appear } from '../../components/basics/Appear';
import { Avatar } from '../../components/people/Avatar';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { Text } from '../../components/basics/Text';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';

/** @import { FullCard, GiftTypeId } from '../../common/rules' */

const ROOMY = { portrait: 124, gift: 76 };
const SHORT = { portrait: 64, gift: 40 };
const LONG_NAME = 14;

/** @param {{ person: FullCard, giftTypeId: GiftTypeId }} props the person, with the gift held out */
export function Recipient({ person, giftTypeId }) {
  const styles = useStyles();
  // On a short screen the name moves beside the portrait, so that the charity is still in view.
  const isShort = useIsShortScreen();
  const sizes = isShort ? SHORT : ROOMY;
  return (
    <View style={[styles.recipient, isShort && styles.row]}>
      <View style={styles.pair}>
        <Avatar photo={person.photos[0]} size={sizes.portrait} />
        <Appear
          key={giftTypeId}
          from={10}
          style={[styles.gift, { marginStart: -sizes.portrait / 4 }]}
        >
          <GiftMedallion giftTypeId={giftTypeId} size={sizes.gift} playing />
        </Appear>
      </View>
      <View style={[styles.words, !isShort && styles.recipient]}>
        <Text
          variant={person.displayName.length > LONG_NAME ? 'heading' : 'title'}
          heading={2}
          align={isShort ? 'left' : 'center'}
        >
          {sendGiftStrings.recipient(person.displayName)}
        </Text>
        {person.usuallyReplies && (
          <ChipRow>
            <Chip
              tone="success"
              icon="chatbubble-ellipses"
              label={sendGiftStrings.usuallyReplies}
            />
          </ChipRow>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  recipient: { alignItems: 'center', gap: space.sm },
  row: { flexDirection: 'row' },
  words: { flexShrink: 1, maxWidth: '100%', gap: space.xs },
  pair: { flexDirection: 'row', alignItems: 'flex-end' },
  gift: {
    marginBottom: -space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
