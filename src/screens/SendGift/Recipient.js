import { View } from 'react-native';
import { sendGiftStrings } from '../../common/strings/gifts';
import { makeStyles } from '../../common/theme';
import { Appear } from '../../components/Appear';
import { Avatar } from '../../components/Avatar';
import { Chip, ChipRow } from '../../components/Chip';
import { GiftMedallion } from '../../components/GiftMedallion';
import { Text } from '../../components/Text';

/** @import { FullCard, GiftTypeId } from '../../common/rules' */

const PORTRAIT = 124;
const GIFT = 76;
const LONG_NAME = 14;

/** @param {{ person: FullCard, giftTypeId: GiftTypeId }} props the person, with the gift held out */
export function Recipient({ person, giftTypeId }) {
  const styles = useStyles();
  return (
    <View style={styles.recipient}>
      <View style={styles.pair}>
        <Avatar photo={person.photos[0]} size={PORTRAIT} />
        <Appear key={giftTypeId} from={10} style={styles.gift}>
          <GiftMedallion giftTypeId={giftTypeId} size={GIFT} playing />
        </Appear>
      </View>
      <Text
        variant={person.displayName.length > LONG_NAME ? 'heading' : 'title'}
        heading={2}
        align="center"
      >
        {sendGiftStrings.recipient(person.displayName)}
      </Text>
      {person.usuallyReplies && (
        <ChipRow>
          <Chip tone="success" icon="chatbubble-ellipses" label={sendGiftStrings.usuallyReplies} />
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  recipient: { alignItems: 'center', gap: space.sm },
  pair: { flexDirection: 'row', alignItems: 'flex-end' },
  gift: {
    marginStart: -space.xxl,
    marginBottom: -space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
