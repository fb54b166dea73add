import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markRead } from '../../redux/chat/markRead';
import { selectIsForeground, selectIsSocketConnected } from '../../redux/connection/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

/** @import { Match, Message } from '../../common/rules' */

/** A burst of messages is read once. */
const GLANCE_MS = 250;

/**
 * Marks a chat as read while its latest messages are in front of the member.
 * @param {Match} match
 * @param {Message[]} messages
 * @param {boolean} showsLatest
 */
export function useMarkRead({ id, profile }, messages, showsLatest) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isPresent = useAppSelector(
    (state) => selectIsForeground(state) && selectIsSocketConnected(state),
  );
  const theirLast = messages.filter(({ senderId }) => senderId === profile.userId).at(-1);
  const unreadSeq = theirLast && !theirLast.readAt ? theirLast.seq : null;
  const inView = isFocused && isPresent && showsLatest;

  useEffect(() => {
    if (!unreadSeq || !inView) return undefined;
    const timer = setTimeout(() => dispatch(markRead(id)), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id, inView, unreadSeq]);

  return unreadSeq !== null;
}
