import { useEffect, useMemo } from 'react';
import {
  CHAT_PAGE_SIZE,
  useGetMessagesQuery,
  useLazyGetMessagesQuery,
} from '../../redux/chat/chatApi';
import { chatLeft, selectMessages } from '../../redux/chat/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { startsAtFirstMessage } from './rows';

/**
 * A chat's messages: what the device holds at once, then the newest page, then older ones on demand.
 * @param {import('../../common/rules').Match} match
 */
export function useHistory({ id: matchId, lastMessage }) {
  const dispatch = useAppDispatch();
  const held = useAppSelector((state) => selectMessages(state, matchId));
  const newest = useGetMessagesQuery({ matchId }, { refetchOnMountOrArgChange: true });
  const [fetchPage, older] = useLazyGetMessagesQuery();
  useEffect(() => () => void dispatch(chatLeft(matchId)), [dispatch, matchId]);

  const messages = useMemo(() => held ?? (lastMessage ? [lastMessage] : []), [held, lastMessage]);
  const hasEarlier = !startsAtFirstMessage(messages);
  const isFetching = newest.isFetching || older.isFetching;

  return {
    messages,
    hasEarlier,
    isFetching,
    // Less than a page would be shown only to be pushed aside a moment later.
    isLoading: newest.isLoading && hasEarlier && messages.length < CHAT_PAGE_SIZE,
    error: isFetching ? undefined : newest.error,
    earlierError: older.isFetching ? undefined : older.error,
    retry: newest.refetch,
    loadEarlier() {
      if (hasEarlier && !older.isFetching) fetchPage({ matchId, beforeSeq: messages[0].seq });
    },
  };
}
