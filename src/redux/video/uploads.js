// These are thunks and not endpoints, because an endpoint would put the file in the store.
import { api } from '../api';
import { meChanged } from '../me/slice';

/** @import { OwnVideo } from '../../common/rules' */
/** @import { Request } from '../../utils/network/http' */
/** @import { Thunk } from '../types' */

/** @typedef {Pick<Request, 'file' | 'onProgress' | 'signal'>} Upload */

/**
 * @param {string} url
 * @param {Upload & Pick<Request, 'params'>} upload
 * @returns {Thunk<Promise<unknown>>}
 */
const send =
  (url, upload) =>
  (dispatch, _getState, { network }) =>
    network
      .request({ url, method: 'POST', ...upload })
      // Also after a failure, since the server may have kept a file whose answer was lost.
      .finally(() => dispatch(api.util.invalidateTags(['Me'])));

/** @type {(upload: Upload) => Thunk<Promise<void>>} */
export const uploadVideo = (upload) => async (dispatch) => {
  const video = /** @type {OwnVideo} */ (await dispatch(send('/me/video', upload)));
  dispatch(meChanged({ video }));
};

/** @type {(upload: Upload, posePrompt: string | undefined) => Thunk<Promise<void>>} */
export const uploadSelfie = (upload, posePrompt) => async (dispatch) => {
  await dispatch(send('/me/verification', { ...upload, params: { posePrompt } }));
  dispatch(meChanged({ verification: { status: 'pending', reason: null } }));
};
