import { View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { makeStyles } from '../../common/theme';
import { Avatar } from '../../components/people/Avatar';
import { CauseChips } from '../../components/people/CauseChips';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { GiftQuote } from '../../components/gifts/GiftQuote';
import { Quote } from '../../components/basics/Quote';
import { Text } from '../../components/basics/Text';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { GiftCharity } from '../shared/GiftCharity';

/** @param {{ match: import('../../common/rules').Match }} props how the two met: the first bubble */
export function Beginning({ match: { gift, profile } }) {
  const styles = useStyles();
  const myCauseIds = useAppSelector((state) => selectProfile(state)?.causeIds);

  if (!gift) {
    const shared = profile.causeIds.filter((id) => myCauseIds?.includes(id));
    return (
      <View style={styles.liked}>
        <Avatar photo={profile.photos[0]} size={96} />
        <Text variant="heading" align="center">
          {chatStrings.liked}
        </Text>
        <CauseChips causeIds={shared.slice(0, 1)} viewerCauseIds={shared} />
      </View>
    );
  }

  const title =
    gift.senderId === profile.userId
      ? chatStrings.giftFrom(profile.displayName, gift.giftTypeId)
      : chatStrings.giftFromMe(gift.giftTypeId);
  return (
    <View style={styles.row}>
      <View role="article" aria-label={title} style={styles.gift}>
        <GiftMedallion giftTypeId={gift.giftTypeId} size={96} playing />
        <Text variant="label" color="accent" align="center">
          {title}
        </Text>
        <GiftQuote quote={gift.quote} />
        {gift.note && (
          <Quote align="center" style={styles.note}>
            {gift.note}
          </Quote>
        )}
        <GiftCharity gift={gift} centered />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  liked: { alignItems: 'center', gap: space.sm, padding: space.xl },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  gift: {
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  note: { alignSelf: 'stretch' },
}));
