import { createSlice, nanoid } from '@reduxjs/toolkit';
import { toFailure } from '../../utils/network/errors';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** @typedef {{ id: string, message: string, tone: 'info' | 'success' | 'error' }} Toast */

/** One short message at a time: a new one replaces the last. */
export const toastsSlice = createSlice({
  name: 'toast',
  initialState: /** @type {Toast | null} */ (null),
  reducers: {
    toastShown: {
      prepare: (/** @type {string} */ message, /** @type {Toast['tone']} */ tone = 'info') => ({
        payload: { id: nanoid(), message, tone },
      }),
      reducer: (_toast, /** @type {PayloadAction<Toast>} */ { payload }) => payload,
    },
    toastDismissed: () => null,
  },
  selectors: { selectToast: (toast) => toast },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const { selectToast } = toastsSlice.selectors;

/** @param {unknown} error anything caught, or a query's `error` */
export const errorShown = (error) => toastShown(toFailure(error).message, 'error');
