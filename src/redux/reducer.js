import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { refusalSlice } from './appeals/slice';
import { draftsSlice } from './chat/drafts';
import { outboxSlice } from './chat/outbox';
import { readsSlice } from './chat/reads';
import { chatsSlice } from './chat/slice';
import { outdatedSlice } from './config/slice';
import { connectionSlice } from './connection/slice';
import { purchasesSlice } from './credits/slice';
import { pinnedDateSlice } from './dates/slice';
import { matchesSlice } from './matches/slice';
import { deckSlice } from './discover/deckSlice';
import { likeLimitSlice } from './discover/likeLimitSlice';
import { matchNewsSlice } from './discover/matchNewsSlice';
import { swipesSlice } from './discover/swipesSlice';
import { meSlice } from './me/slice';
import { moderationSlice } from './moderation/slice';
import { attentionSlice } from './notices/attentionSlice';
import { badgesSlice } from './notices/badgesSlice';
import { noticesSlice } from './notices/slice';
import { profileDraftSlice } from './profile/draftSlice';
import { pushSlice } from './push/slice';
import { awaitedCodeSlice } from './session/awaitedCodeSlice';
import { sessionSlice, signedIn, signedOut } from './session/slice';
import { toastsSlice } from './toasts/slice';

/** @import { UnknownAction } from '@reduxjs/toolkit' */

const combined = combineSlices(
  api,
  connectionSlice,
  outdatedSlice,
  meSlice,
  sessionSlice,
  awaitedCodeSlice,
  toastsSlice,
  chatsSlice,
  draftsSlice,
  outboxSlice,
  readsSlice,
  attentionSlice,
  badgesSlice,
  noticesSlice,
  matchesSlice,
  pinnedDateSlice,
  purchasesSlice,
  moderationSlice,
  refusalSlice,
  profileDraftSlice,
  pushSlice,
  deckSlice,
  swipesSlice,
  likeLimitSlice,
  matchNewsSlice,
);

/** @typedef {ReturnType<typeof combined>} State */

/**
 * The slices that are saved on the device.
 * @type {(keyof State)[]}
 */
export const SAVED = [
  'me',
  'session',
  'awaitedCode',
  'chats',
  'drafts',
  'outbox',
  'reads',
  'badges',
  'notices',
  'matches',
  'profileDraft',
  'push',
  'deck',
  'swipes',
];

/**
 * Unsent work, which waits through an expired sign-in for the same account to come back.
 * @type {(keyof State)[]}
 */
const KEPT_AFTER_EXPIRY = ['swipes', 'drafts', 'outbox', 'profileDraft'];

/**
 * What is not an account's data. The API cache is emptied by its own action.
 * @type {(keyof State)[]}
 */
const ALWAYS_KEPT = ['api', 'connection', 'outdated', 'push', 'session'];

/**
 * @param {State} state
 * @param {UnknownAction} action
 * @returns {(keyof State)[] | undefined} the slices that survive, if the action clears the rest
 */
function survivors(state, action) {
  if (signedOut.match(action)) {
    return action.payload === 'expired' ? [...ALWAYS_KEPT, ...KEPT_AFTER_EXPIRY] : ALWAYS_KEPT;
  }
  const isOtherAccount = signedIn.match(action) && action.payload.id !== state.session.userId;
  return isOtherAccount ? ALWAYS_KEPT : undefined;
}

/**
 * Clears an account's data in one place, so that no slice can forget to.
 * @param {State | undefined} state
 * @param {UnknownAction} action
 */
export function rootReducer(state, action) {
  const kept = state && survivors(state, action);
  const before = kept ? Object.fromEntries(kept.map((name) => [name, state[name]])) : state;
  return combined(before, action);
}
