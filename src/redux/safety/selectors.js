import { createSelector } from '@reduxjs/toolkit';

/** @import { RootState } from '../types' */

/** What one person wrote to the member, as far as this device holds it, oldest first. */
export const selectMessagesFrom = createSelector(
  [
    (/** @type {RootState} */ state) => state.chats,
    (_state, /** @type {string} */ userId) => userId,
  ],
  (chats, userId) =>
    Object.values(chats).flatMap((held) => held.filter(({ senderId }) => senderId === userId)),
);
