import { StyleSheet, View } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { makeStyles } from '../../common/theme';
import { Card as Surface } from '../../components/layout/Card';
import { CauseChips } from '../../components/people/CauseChips';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { GiftQuote } from '../../components/gifts/GiftQuote';
import { IconButton } from '../../components/buttons/IconButton';
import { NameLine } from '../../components/people/NameLine';
import { Photo } from '../../components/media/Photo';
import { PhotoShade } from '../../components/media/PhotoShade';
import { PlaceLine } from '../../components/people/PlaceLine';
import { Quote } from '../../components/basics/Quote';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { useIsCramped } from '../../components/layout/useIsCramped';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { GiftCharity } from '../shared/GiftCharity';
import { TimeLeft } from './TimeLeft';

/** @import { Card, Gift } from '../../common/rules' */

const BIO_LINES = 3;

/**
 * @param {{ gift: Gift, sender: Card, answers: import('react').ReactNode }
 *   & Record<'onOpen' | 'onMore', () => void>} props
 */
export function ReceivedGift({ gift, sender, answers, onOpen, onMore }) {
  const styles = useStyles();
  const name = sender.displayName;
  return (
    <Surface padded={false} style={styles.card}>
      <Sender sender={sender} onPress={onOpen} />
      <View style={styles.more}>
        <IconButton
          variant="onPhoto"
          icon="ellipsis-horizontal"
          label={giftsStrings.more(name)}
          onPress={onMore}
        />
      </View>
      <View style={styles.body}>
        <View style={styles.row}>
          <GiftMedallion giftTypeId={gift.giftTypeId} size={56} playing />
          <View style={styles.fill}>
            <Text variant="bodyStrong">{giftsStrings.sentYou(gift.giftTypeId)}</Text>
            <TimeLeft gift={gift} />
          </View>
        </View>
        <GiftQuote quote={gift.quote} />
        {gift.note && <Quote>{gift.note}</Quote>}
        {Boolean(sender.bio) && (
          <View>
            <Text variant="caption" color="textMuted">
              {giftsStrings.about(name)}
            </Text>
            <Text variant="small" numberOfLines={BIO_LINES}>
              {sender.bio}
            </Text>
          </View>
        )}
        <GiftCharity gift={gift} />
        {answers}
      </View>
    </Surface>
  );
}

/** @param {{ sender: Card, onPress: () => void }} props */
function Sender({ sender, onPress }) {
  const styles = useStyles();
  const isShort = useIsShortScreen();
  const isCramped = useIsCramped();
  const myCauseIds = useAppSelector((state) => selectProfile(state)?.causeIds);
  return (
    <Touchable
      accessibilityHint={giftsStrings.viewProfile(sender.displayName)}
      onPress={onPress}
      style={[styles.sender, isCramped && styles.tall]}
    >
      <Photo
        url={sender.photos[0]?.url}
        placeholder={sender.photos[0]?.placeholder}
        fallbackIcon="person"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.caption}>
        <PhotoShade />
        <NameLine card={sender} onPhoto />
        <PlaceLine city={sender.city} distanceKm={sender.distanceKm} />
        <CauseChips
          causeIds={sender.causeIds}
          viewerCauseIds={myCauseIds}
          limit={isShort ? 1 : 2}
          onPhoto
        />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: { borderRadius: radius.xl, overflow: 'hidden' },
  sender: {
    width: '100%',
    aspectRatio: 1.25,
    justifyContent: 'flex-end',
    outlineOffset: -space.xs,
  },
  tall: { aspectRatio: 0.85 },
  caption: { gap: space.xs, padding: space.lg, paddingTop: 0 },
  more: { position: 'absolute', top: space.md, end: space.md },
  body: { gap: space.md, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
}));
