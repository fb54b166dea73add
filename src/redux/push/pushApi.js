import { requestPushPermission } from '../../utils/device/push';
import { api } from '../api';
import { errorShown } from '../toasts/slice';
import { pushAllowed, pushAsked } from './slice';

/** @import { NotificationSettings } from '../../common/rules' */
/** @import { Mutation, Query } from '../api' */
/** @import { Thunk } from '../types' */

const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<NotificationSettings>} */
    getNotifications: build.query({
      query: () => '/me/notifications',
      providesTags: ['Notifications'],
    }),

    /** @type {Mutation<NotificationSettings, Partial<NotificationSettings>>} */
    setNotifications: build.mutation({
      query: (body) => ({ url: '/me/notifications', method: 'PATCH', body }),
      // The switch moves at once, and moves back if the server did not take it.
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const shown = dispatch(
          pushApi.util.updateQueryData('getNotifications', undefined, (settings) => {
            Object.assign(settings, changes);
          }),
        );
        await queryFulfilled.catch(({ error }) => {
          shown.undo();
          dispatch(errorShown(error));
        });
      },
    }),
  }),
});

export const { useGetNotificationsQuery, useSetNotificationsMutation } = pushApi;

/**
 * Shows the system's prompt, if it still will, and says whether notifications are allowed.
 * @returns {Thunk<Promise<boolean>>}
 */
export const askForPush = () => async (dispatch) => {
  dispatch(pushAsked());
  const allowed = await requestPushPermission();
  if (allowed) dispatch(pushAllowed());
  return allowed;
};
