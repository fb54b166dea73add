import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';
import { toFailure } from '../../utils/network/errors';

/** @import { Failure } from '../../utils/network/errors' */

/** The refusal that a blocked or suspended member got at sign-in, while they read it. */
export const refusalSlice = createSlice({
  name: 'refusal',
  initialState: /** @type {Failure | null} */ (null),
  reducers: { refusalClosed: () => null },
  extraReducers: (builder) =>
    builder.addMatcher(isRejectedWithValue, (refusal, { payload }) => {
      const failure = toFailure(payload);
      return failure.code === 'blocked' && failure.reason ? failure : refusal;
    }),
  selectors: { selectRefusal: (refusal) => refusal },
});

export const { refusalClosed } = refusalSlice.actions;
export const { selectRefusal } = refusalSlice.selectors;
