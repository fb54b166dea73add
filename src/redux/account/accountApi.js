import { settingsStrings } from '../../common/strings/settings';
import { reportError } from '../../utils/device/crashReports';
import { saveFile } from '../../utils/device/saveFile';
import { revokeGoogleAccess } from '../../utils/device/socialSignIn';
import { toCalendarDate } from '../../utils/format';
import { api } from '../api';
import { attempt } from '../attempt';
import { fetchProviders } from '../config/configApi';
import { signOut } from '../session/sessionApi';
import { toastShown } from '../toasts/slice';

/** @import { Mutation } from '../api' */

/** The download holds a video, and the link may be slow. */
const DOWNLOAD_TIMEOUT_MS = 30 * 60_000;

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<null>} */
    downloadData: build.mutation(
      attempt(async (_arg, { network }) => {
        const zip = await network.request({
          url: '/me/export.zip',
          asBlob: true,
          timeoutMs: DOWNLOAD_TIMEOUT_MS,
        });
        const name = `gift-based-dating-${toCalendarDate(new Date())}`;
        await saveFile(
          { name, extension: 'zip', type: 'application/zip' },
          /** @type {Blob} */ (zip),
        );
      }),
    ),

    /** @type {Mutation<unknown, { email: string }>} */
    requestEmailChange: build.mutation({
      query: (body) => ({ url: '/me/email', method: 'POST', body }),
      invalidatesTags: ['DemoInbox'],
    }),

    /** @type {Mutation<unknown, { email: string, code: string }>} */
    changeEmail: build.mutation({
      query: (body) => ({ url: '/me/email/verify', method: 'POST', body }),
      invalidatesTags: ['Me'],
    }),

    /** @type {Mutation<null>} */
    deleteAccount: build.mutation(
      attempt(async (_arg, { network, dispatch }) => {
        // First, since signing out forgets the Google account. Its failure must not stop a deletion.
        await revokeGoogleAccess(await fetchProviders(network)).catch(reportError);
        await network.request({ url: '/me', method: 'DELETE', endsSignIn: true });
        dispatch(signOut());
        // Said here, because signing out cancels this mutation before its caller gets the result.
        dispatch(toastShown(settingsStrings.deletion.done));
      }),
    ),
  }),
});

export const {
  useChangeEmailMutation,
  useRequestEmailChangeMutation,
  useDownloadDataMutation,
  useDeleteAccountMutation,
} = accountApi;
