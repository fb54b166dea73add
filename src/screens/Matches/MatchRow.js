import { View } from 'react-native';
import { lastActivity } from '../../common/rules';
import { matchesStrings as strings, unlessAbusive } from '../../common/strings/chat';
import { makeStyles } from '../../common/theme';
import { AvatarWithGift } from '../../components/people/AvatarWithGift';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { VerifiedBadge } from '../../components/people/VerifiedBadge';
import { selectDraft } from '../../redux/chat/drafts';
import { selectLastUnsent } from '../../redux/chat/outbox';
import { useAppSelector } from '../../redux/hooks';
import { formatWhen } from '../../utils/format';
import { Count } from './Count';

/** @import { Match } from '../../common/rules' */
/** @import { RootState } from '../../redux/types' */

/** @type {(state: RootState, matchId: string) => string} */
function selectUnsentPreview(state, matchId) {
  const unsent = selectLastUnsent(state, matchId);
  if (unsent) return unsent.failure ? strings.failed(unsent.body) : strings.sending(unsent.body);
  const draft = selectDraft(state, matchId).trim();
  return draft && strings.draft(draft);
}

/** @type {(match: Match, unsent: string) => string} */
function previewOf({ lastMessage, unreadCount, gift, profile }, unsent) {
  const isTheirs = lastMessage?.senderId === profile.userId;
  if (unsent && !(isTheirs && unreadCount > 0)) return unsent;
  if (!lastMessage) return gift ? strings.newByGift(gift.giftTypeId) : strings.newByLike;
  return isTheirs ? unlessAbusive(lastMessage.body) : strings.mine(lastMessage.body);
}

/** @param {{ match: Match, now: Date, onPress: () => void }} props */
export function MatchRow({ match, now, onPress }) {
  const styles = useStyles();
  const unsent = useAppSelector((state) => selectUnsentPreview(state, match.id));
  const preview = previewOf(match, unsent);
  const { profile, lastMessage, unreadCount } = match;
  const when = formatWhen(lastActivity(match), now);
  const isUnread = unreadCount > 0;
  const quietInk = lastMessage ? 'textMuted' : 'accent';
  const spoken = [
    profile.displayName,
    isUnread && strings.unread(unreadCount),
    match.isNew && strings.new,
    preview,
    when,
  ];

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
          {(isUnread || match.isNew) && <Count value={unreadCount || strings.new} />}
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
}));
