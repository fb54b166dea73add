import { createAction } from '@reduxjs/toolkit';

/** The saved state has been read back. It happens once. */
export const appLaunched = createAction('app/launched');
export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');
