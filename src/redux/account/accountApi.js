import { settingsStrings } from '../../common/strings/settings';
import { reportError } from '../../utils/device/crashReports';
import { saveJson } from '../../utils/device/saveFile';
import { revokeGoogleAccess } from '../../utils/device/socialSignIn';
import { toCalendarDate } from '../../utils/format';
import { api } from '../api';
import { attempt } from '../attempt';
import { fetchProviders } from '../config/configApi';
import { signOut } from '../session/sessionApi';
import { toastShown } from '../toasts/slice';

/** @import { Mutation } from '../api' */

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<null>} */
    downloadData: build.mutation(
      attempt(async (_arg, { network }) => {
        const data = await network.request({ url: '/me/export' });
        await saveJson(`gift-dating-${toCalendarDate(new Date())}`, JSON.stringify(data, null, 2));
      }),
    ),

    /** @type {Mutation<null>} */
    deleteAccount: build.mutation(
      attempt(async (_arg, { network, dispatch }) => {
        // First, since signing out forgets the Google account. Its failure must not stop a deletion.
        await revokeGoogleAccess(await fetchProviders(network)).catch(reportError);
        await network.request({ url: '/me', method: 'DELETE', endsSignIn: true });
        dispatch(signOut());
        // Said here, because signing out cancels this mutation before its caller hears the end.
        dispatch(toastShown(settingsStrings.deletion.done));
      }),
    ),
  }),
});

export const { useDownloadDataMutation, useDeleteAccountMutation } = accountApi;
