import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { DECLINE_REASONS } from '../../common/rules';
import { charityStrings } from '../../common/strings/charity';
import { giftsStrings } from '../../common/strings/gifts';
import { giftWayStrings } from '../../common/strings/giftWay';
import { radius, size, space } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Chip } from '../../components/buttons/Chip';
import { Touchable } from '../../components/buttons/Touchable';
import { PagedList } from '../../components/lists/PagedList';
import { useIsCramped } from '../../components/layout/useIsCramped';
import { useGetGiftsInfiniteQuery } from '../../redux/gifts/giftsApi';
import { formatDay } from '../../utils/format';
import { GiftRow } from './GiftRow';
import { TimeLeft } from './TimeLeft';

/** @import { ListedGift } from '../../common/rules' */

/** @type {Partial<Record<ListedGift['status'], 'accent' | 'success'>>} */
const TONES = { sent: 'accent', accepted: 'success' };

/** Lines the money up with the row's words, past its margin, portrait and gap. */
const WORDS_INSET = space.lg + 60 + space.lg;

/** @param {ListedGift} gift */
function remarkOn(gift) {
  if (gift.withdrawnFor) return giftsStrings.withdrawnFor[gift.withdrawnFor];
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
  const isCramped = useIsCramped();
  const { profile, matchId, status, withdrawnFor, declineReason } = gift;
  const sentence = declineReason && DECLINE_REASONS[declineReason];
  const open = (/** @type {string} */ userId) =>
    matchId
      ? navigation.navigate('Chat', { matchId })
      : navigation.navigate('ProfileDetail', { userId });

  const ink = gift.paidOn ? 'success' : 'accent';
  const money = status === 'expired' ? undefined : charityStrings.moneyLine(gift);

  return (
    <>
      <GiftRow
        gift={gift}
        icon={matchId ? 'chatbubble-outline' : 'chevron-forward'}
        onPress={profile ? () => open(profile.userId) : undefined}
      >
        <View style={styles.status}>
          <Chip
            tone={TONES[status]}
            label={withdrawnFor ? giftsStrings.withdrawn : giftsStrings.statuses[status]}
          />
          {status === 'sent' ? (
            <TimeLeft gift={gift} />
          ) : (
            <Text variant="small" color="textMuted">
              {remarkOn(gift)}
            </Text>
          )}
        </View>
        {sentence && <Text variant="small">{giftsStrings.inQuotes(sentence)}</Text>}
      </GiftRow>
      {money && (
        <Touchable
          accessibilityHint={giftWayStrings.follow}
          onPress={() => navigation.navigate('GiftWay', { giftId: gift.id })}
          style={[styles.money, isCramped && styles.wholeWidth]}
        >
          <Icon name={gift.paidOn ? 'receipt-outline' : 'heart-outline'} size={16} color={ink} />
          <Text variant="label" color={ink} style={styles.moneyWords}>
            {money}
          </Text>
          <Icon name="chevron-forward" size={14} color={ink} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
  money: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -space.md,
    marginStart: WORDS_INSET,
    marginEnd: space.lg,
    borderRadius: radius.sm,
  },
  wholeWidth: { marginStart: space.lg },
  moneyWords: { flexShrink: 1 },
});
