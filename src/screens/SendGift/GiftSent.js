import { StyleSheet, View } from 'react-native';
import { sendGiftStrings } from '../../common/strings/gifts';
import { space } from '../../common/theme';
import { Appear } from '../../components/basics/Appear';
import { CharityChip } from '../../components/gifts/CharityChip';
import { GiftBurst } from '../../components/gifts/GiftArt';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/basics/Text';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';

/** @import { Card, Gift } from '../../common/rules' */

const GIFT_SIZE = 168;

/** @param {{ gift: Gift, person: Card, onDone: () => void }} props */
export function GiftSent({ gift, person, onDone }) {
  const news = sendGiftStrings.sent(gift.giftTypeId);
  useAnnouncement(news);
  return (
    <Screen scroll={false}>
      <View style={styles.moment}>
        <GiftBurst giftTypeId={gift.giftTypeId} size={GIFT_SIZE} onDone={onDone} />
        <Appear role="alert" aria-live="polite" style={styles.words}>
          <Text variant="title" heading={1} align="center">
            {news}
          </Text>
          <Text color="textMuted" align="center">
            {sendGiftStrings.sentTo(person.displayName)}
          </Text>
          <CharityChip charity={gift.charity} />
        </Appear>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  moment: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxxl },
  words: { marginTop: space.xl, alignSelf: 'stretch', alignItems: 'center', gap: space.md },
});
