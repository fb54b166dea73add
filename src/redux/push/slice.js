import { createAction, createSlice } from '@reduxjs/toolkit';

/** Saved, so that the app brings up the system's prompt only once. */
export const pushSlice = createSlice({
  name: 'push',
  initialState: { asked: false },
  reducers: { pushAsked: () => ({ asked: true }) },
  selectors: { selectPushAsked: (push) => push.asked },
});

export const { pushAsked } = pushSlice.actions;
export const { selectPushAsked } = pushSlice.selectors;

export const pushAllowed = createAction('push/allowed');
export const pushTokenChanged = createAction('push/tokenChanged');
