import { createSlice } from '@reduxjs/toolkit';
import { CODE_MINUTES } from '../../common/rules';
import { sessionApi } from './sessionApi';
import { signedIn } from './slice';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** @typedef {{ email: string, since?: number, whyNotSent?: string }} AwaitedCode */

/** @type {AwaitedCode} */
const initialState = { email: '' };

/**
 * The sign-in code that Welcome waits for. It is saved, since a phone may close the app while its
 * owner reads their mail.
 */
export const awaitedCodeSlice = createSlice({
  name: 'awaitedCode',
  initialState,
  reducers: {
    /** @type {(awaited: AwaitedCode, action: PayloadAction<AwaitedCode>) => AwaitedCode} */
    codeAwaited: (_awaited, { payload }) => payload,
    codeAbandoned: ({ email }) => ({ email }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => initialState)
      .addMatcher(sessionApi.endpoints.requestCode.matchFulfilled, (_awaited, { meta }) => ({
        email: meta.arg.originalArgs.email,
        since: meta.fulfilledTimeStamp,
      })),
  selectors: { selectAwaitedCode: (awaited) => awaited },
});

export const { codeAwaited, codeAbandoned } = awaitedCodeSlice.actions;
export const { selectAwaitedCode } = awaitedCodeSlice.selectors;

/** @type {(awaited: AwaitedCode, now: number) => boolean} */
export const isStillValid = ({ since = 0 }, now) => now - since < CODE_MINUTES * 60_000;
