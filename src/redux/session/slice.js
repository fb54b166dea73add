import { createAction, createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { User } from '../../common/rules' */

/**
 * An expired session remembers whose it was, so that unsent work goes to that account alone.
 * A sign-out is `unconfirmed` until it has reached the server.
 * @typedef {{ status: 'signedIn' | 'expired', userId: string }
 *   | { status: 'signedOut' | 'blocked', userId: null, unconfirmed?: true }} Session
 */

export const sessionSlice = createSlice({
  name: 'session',
  initialState: /** @type {Session} */ ({ status: 'signedOut', userId: null }),
  reducers: {
    /** @type {(session: Session, action: PayloadAction<User>) => Session} */
    signedIn: (_session, { payload }) => ({ status: 'signedIn', userId: payload.id }),

    /** @type {(session: Session, action: PayloadAction<'chosen' | 'expired' | 'blocked'>) => Session} */
    signedOut({ userId }, { payload: reason }) {
      if (reason === 'expired' && userId) return { status: 'expired', userId };
      if (reason === 'chosen') return { status: 'signedOut', userId: null, unconfirmed: true };
      return { status: reason === 'blocked' ? 'blocked' : 'signedOut', userId: null };
    },

    /** @type {(session: Session) => Session} */
    signOutConfirmed: (session) =>
      'unconfirmed' in session ? { status: 'signedOut', userId: null } : session,
  },
  selectors: {
    selectSessionStatus: (session) => session.status,
    selectIsSignedIn: (session) => session.status === 'signedIn',
    selectIsSignOutPending: (session) => 'unconfirmed' in session,
    selectUserId: (session) => (session.status === 'signedIn' ? session.userId : null),
  },
});

export const { signedIn, signedOut, signOutConfirmed } = sessionSlice.actions;
export const { selectSessionStatus, selectIsSignedIn, selectIsSignOutPending, selectUserId } =
  sessionSlice.selectors;

/** Signed requests can now be sent: after a sign-in, and at launch for someone still signed in. */
export const sessionStarted = createAction('session/started');
