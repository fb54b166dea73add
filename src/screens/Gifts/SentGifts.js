import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { makeStyles } from '../../common/theme';
import { AvatarWithGift } from '../../components/people/AvatarWithGift';
import { Chip } from '../../components/buttons/Chip';
import { Icon } from '../../components/basics/Icon';
import { PagedList } from '../../components/lists/PagedList';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { useGetGiftsInfiniteQuery } from '../../redux/gifts/giftsApi';
import { formatDay } from '../../utils/format';
import { timeLeft } from './timeLeft';

/** @import { ListedGift } from '../../common/rules' */

const TONES = /** @type {const} */ ({
  sent: 'accent',
  accepted: 'success',
  declined: 'neutral',
  expired: 'neutral',
});

/** @param {ListedGift} gift */
function remarkOn(gift) {
  if (gift.status === 'sent') return timeLeft(gift);
  if (gift.status === 'expired') return giftsStrings.refunded(gift.creditsSpent);
  return formatDay(gift.respondedAt ?? gift.createdAt);
}

/** @param {{ empty: import('react').ReactElement }} props */
export function SentGifts({ empty }) {
  return (
    <PagedList
      query={useGetGiftsInfiniteQuery('sent')}
      keyExtractor={(gift) => gift.id}
      renderItem={({ item }) => <SentGift gift={item} />}
      empty={empty}
    />
  );
}

/** @param {{ gift: ListedGift }} props */
function SentGift({ gift }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const styles = useStyles();
  const { profile, matchId } = gift;

  const content = (
    <>
      <AvatarWithGift photo={profile?.photos[0]} giftTypeId={gift.giftTypeId} />
      <View style={styles.words}>
        <Text
          variant="heading"
          color={profile ? 'text' : 'textMuted'}
          align="left"
          numberOfLines={1}
        >
          {profile?.displayName ?? giftsStrings.gonePerson}
        </Text>
        <Text variant="small" color="textMuted" align="left">
          {giftsStrings.giftFor(gift.giftTypeId, gift.charity.name)}
        </Text>
        <View style={styles.status}>
          <Chip tone={TONES[gift.status]} label={giftsStrings.statuses[gift.status]} />
          <Text variant="small" color="textMuted">
            {remarkOn(gift)}
          </Text>
        </View>
      </View>
    </>
  );

  if (!profile) return <View style={styles.row}>{content}</View>;
  const open = () =>
    matchId
      ? navigation.navigate('Chat', { matchId })
      : navigation.navigate('ProfileDetail', { userId: profile.userId });
  return (
    <Touchable onPress={open} style={styles.row}>
      {content}
      <Icon name={matchId ? 'chatbubble-outline' : 'chevron-forward'} size={20} color="textMuted" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    outlineOffset: -space.xxs,
  },
  words: { flex: 1, gap: space.xxs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
}));
