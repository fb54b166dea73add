import { StyleSheet, View } from 'react-native';
import { sendGiftStrings } from '../../common/strings/gifts';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { Appear } from '../../components/basics/Appear';
import { CharityChip } from '../../components/gifts/CharityChip';
import { GiftBurst } from '../../components/gifts/GiftArt';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/basics/Text';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { EmptyState } from '../../components/feedback/StateViews';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { useGetGiftQuery } from '../../redux/gifts/giftsApi';

/** @import { Card, Gift } from '../../common/rules' */

const GIFT_SIZE = 168;

/**
 * The reply to sending can arrive long after the gift did, so the gift's present state is asked.
 * @param {{ gift: Gift, person: Card, onDone: () => void }} props
 */
export function GiftSent({ gift: sent, person, onDone }) {
  const gift = useGetGiftQuery(sent.id).data ?? sent;
  if (gift.status === 'sent') return <OnItsWay gift={gift} person={person} onDone={onDone} />;
  return (
    <Screen title={navigationStrings.titles.SendGift}>
      <EmptyState
        art={<GiftMedallion giftTypeId={gift.giftTypeId} size={120} />}
        title={sendGiftStrings.wasSent(gift.giftTypeId)}
        message={sendGiftStrings.outcome(gift, person.displayName)}
        action={{ label: sendGiftStrings.goBack, onPress: onDone }}
      />
    </Screen>
  );
}

/** @param {Parameters<typeof GiftSent>[0]} props */
function OnItsWay({ gift, person, onDone }) {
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
