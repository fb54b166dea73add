import { api } from '../api';
import { matchUrl } from '../matches/matchesApi';

/** @import { Message, Page } from '../../common/rules' */
/** @import { Query } from '../api' */

export const CHAT_PAGE_SIZE = 50;

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * The newest messages, or those below `beforeSeq`. The chats slice keeps what this fetches.
     * @type {Query<Page<Message>, { matchId: string, beforeSeq?: number }>}
     */
    getMessages: build.query({
      query: ({ matchId, beforeSeq }) => ({
        url: `${matchUrl(matchId)}/messages`,
        params: { cursor: beforeSeq, limit: CHAT_PAGE_SIZE },
      }),
      providesTags: (_page, _error, { matchId, beforeSeq }) =>
        beforeSeq ? [] : [{ type: 'Messages', id: matchId }],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetMessagesQuery, useLazyGetMessagesQuery } = chatApi;
