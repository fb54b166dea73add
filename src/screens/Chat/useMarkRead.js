import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { markRead } from '../../redux/chat/markRead';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsPresent } from '../../redux/notices/attentionSlice';

/** @import { Match, Message } from '../../common/rules' */

/** A burst of messages is read once. */
const READ_AFTER_MS = 250;

/**
 * Marks a chat as opened and read while its latest messages are in front of the member.
 * @param {Match} match
 * @param {Message[]} messages
 * @param {boolean} showsLatest
 * @returns {boolean} whether a message is unread
 */
export function useMarkRead(match, messages, showsLatest) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const inView = useAppSelector(selectIsPresent) && isFocused && showsLatest;
  const theirLast = messages.filter(({ senderId }) => senderId === match.profile.userId).at(-1);
  const hasUnread = Boolean(theirLast && !theirLast.readAt);
  const isDue = inView && (hasUnread || match.isNew || match.unreadCount > 0);
  const lastSeq = messages.at(-1)?.seq ?? 0;
  const mark = useEffectEvent(() => dispatch(markRead(match, lastSeq)));

  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => mark(), READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isDue, lastSeq]);

  return hasUnread;
}
