import { View } from 'react-native';
import { matchesStrings as strings } from '../../common/strings/chat';
import { makeStyles } from '../../common/theme';
import { AvatarWithGift } from '../../components/people/AvatarWithGift';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { VerifiedBadge } from '../../components/people/VerifiedBadge';
import { selectDraft } from '../../redux/chat/drafts';
import { selectLastUnsent } from '../../redux/chat/outbox';
import { useAppSelector } from '../../redux/hooks';
import { formatWhen } from '../../utils/format';

/** @import { Match } from '../../common/rules' */
/** @import { RootState } from '../../redux/types' */

const LARGEST_COUNT = 99;

/** @type {(state: RootState, match: Match) => string} */
function selectPreview(state, { id, lastMessage, unreadCount, gift, profile }) {
  if (lastMessage && unreadCount > 0 && lastMessage.senderId === profile.userId)
    return lastMessage.body;
  const unsent = selectLastUnsent(state, id);
  if (unsent) return unsent.failure ? strings.failed(unsent.body) : strings.sending(unsent.body);
  const draft = selectDraft(state, id).trim();
  if (draft) return strings.draft(draft);
  if (!lastMessage) return gift ? strings.newByGift(gift.giftTypeId) : strings.newByLike;
  return lastMessage.senderId === profile.userId
    ? lastMessage.body
    : strings.mine(lastMessage.body);
}

/** @param {{ match: Match, onPress: () => void }} props */
export function MatchRow({ match, onPress }) {
  const styles = useStyles();
  const preview = useAppSelector((state) => selectPreview(state, match));
  const { profile, lastMessage, unreadCount } = match;
  const when = formatWhen(lastMessage?.sentAt ?? match.createdAt);
  const isUnread = unreadCount > 0;
  const quietInk = lastMessage ? 'textMuted' : 'accent';
  const spoken = [profile.displayName, isUnread && strings.unread(unreadCount), preview, when];

  return (
    <Touchable aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <AvatarWithGift photo={profile.photos[0]} giftTypeId={match.gift?.giftTypeId} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {profile.displayName}
          </Text>
          {profile.verified && <VerifiedBadge size={16} />}
          <Text variant="caption" color={isUnread ? 'accent' : 'textMuted'} style={styles.when}>
            {when}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={isUnread ? 'label' : 'small'}
            color={isUnread ? 'text' : quietInk}
            align="left"
            numberOfLines={1}
            style={styles.preview}
          >
            {preview.replace(/\s+/g, ' ')}
          </Text>
          {isUnread && (
            <View style={styles.count}>
              <Text variant="caption" color="onAccent" align="center">
                {unreadCount > LARGEST_COUNT ? `${LARGEST_COUNT}+` : unreadCount}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    outlineOffset: -space.xxs,
  },
  words: {
    flex: 1,
    gap: space.xxs,
    paddingVertical: space.lg + space.xxs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  when: { marginStart: 'auto', flexShrink: 0 },
  preview: { flex: 1 },
  count: {
    minWidth: 20,
    paddingHorizontal: space.xs + space.xxs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
