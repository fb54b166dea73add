import { saveFile } from '../../utils/device/saveFile';
import { api } from '../api';
import { attempt } from '../attempt';
import { matchUrl } from '../matches/matchesApi';

/** @import { CheckInAnswers, DateCheckIn, DateOverview, DatePlan, DateProposal } from '../../common/rules' */
/** @import { Mutation, Query } from '../api' */

const CALENDAR_FILE = { name: 'date', extension: 'ics', type: 'text/calendar' };

const dateUrl = (/** @type {string} */ matchId) => `${matchUrl(matchId)}/date`;
const checkInUrl = (/** @type {string} */ id) => `/date-check-ins/${encodeURIComponent(id)}`;

/** @param {string} matchId */
export const dateOf = (matchId) => [/** @type {const} */ ({ type: 'Dates', id: matchId })];

// A refusal may mean that the plan has changed, so it is fetched again either way.
const datesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<DateOverview, string>} */
    getDateOverview: build.query({
      query: (matchId) => `${dateUrl(matchId)}/overview`,
      providesTags: (_overview, _error, matchId) => dateOf(matchId),
    }),

    /** @type {Mutation<DatePlan, DateProposal & { matchId: string }>} */
    proposeDate: build.mutation({
      query: ({ matchId, ...body }) => ({ url: dateUrl(matchId), method: 'PUT', body }),
      invalidatesTags: (_result, _error, { matchId }) => dateOf(matchId),
    }),

    /** @type {Mutation<DatePlan, DatePlan>} */
    acceptDate: build.mutation({
      query: ({ matchId, place, startsAt }) => ({
        url: `${dateUrl(matchId)}/accept`,
        method: 'POST',
        body: { place, startsAt },
      }),
      invalidatesTags: (_result, _error, { matchId }) => dateOf(matchId),
    }),

    /** @type {Mutation<null, DatePlan>} */
    dropDate: build.mutation({
      query: ({ matchId }) => ({ url: dateUrl(matchId), method: 'DELETE' }),
      invalidatesTags: (_result, _error, { matchId }) => dateOf(matchId),
    }),

    /** @type {Mutation<null, string>} */
    markDateSuggested: build.mutation({
      query: (matchId) => ({
        url: `${dateUrl(matchId)}/suggestion/seen`,
        method: 'POST',
        repeatable: true,
      }),
      invalidatesTags: (_result, error, matchId) => (error ? [] : dateOf(matchId)),
    }),

    /** @type {Mutation<null, string>} */
    addDateToCalendar: build.mutation(
      attempt(async (matchId, { network }) => {
        const file = await network.request({ url: `${dateUrl(matchId)}.ics`, asBlob: true });
        await saveFile(CALENDAR_FILE, /** @type {Blob} */ (file));
      }),
    ),

    /** @type {Query<DateCheckIn, string>} */
    getDateCheckIn: build.query({ query: checkInUrl, keepUnusedDataFor: 0 }),

    /** @type {Mutation<DateCheckIn, CheckInAnswers & { id: string }>} */
    answerDateCheckIn: build.mutation({
      query: ({ id, ...body }) => ({ url: checkInUrl(id), method: 'PUT', body }),
      invalidatesTags: (checkIn) => (checkIn ? dateOf(checkIn.matchId) : []),
    }),
  }),
});

export const {
  useGetDateOverviewQuery,
  useProposeDateMutation,
  useAcceptDateMutation,
  useDropDateMutation,
  useMarkDateSuggestedMutation,
  useAddDateToCalendarMutation,
  useGetDateCheckInQuery,
  useAnswerDateCheckInMutation,
} = datesApi;
