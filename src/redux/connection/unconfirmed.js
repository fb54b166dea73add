import { createAction } from '@reduxjs/toolkit';
import { REQUEST_OUTCOME_HOURS } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';
import { outcomeRequest } from '../../utils/network/lostReplies';
import { TAGS, api } from '../api';
import { selectUserId } from '../session/slice';
import { toastShown } from '../toasts/slice';
import { cameOnline, selectIsOnline } from './slice';

/** @import { PayloadActionCreator } from '@reduxjs/toolkit' */
/** @import { RequestOutcome } from '../../common/rules' */

const TONES = /** @type {const} */ ({ done: 'success', not_done: 'error', unknown: 'info' });
const ASK_EVERY_MS = 5000;
/** Well within the time for which the server remembers. */
const ASK_FOR_MS = (REQUEST_OUTCOME_HOURS / 2) * 3_600_000;

/**
 * The connection was lost with a changing request under way. The payload is the request's key.
 * @type {PayloadActionCreator<string>}
 */
export const requestUnconfirmed = createAction('connection/requestUnconfirmed');

/**
 * Finds out what became of such a request once the server is back, and tells the member.
 * @param {import('../types').Listen} listen
 */
export function listenToUnconfirmed(listen) {
  listen({
    actionCreator: requestUnconfirmed,
    async effect({ payload: key }, { condition, dispatch, getState, extra: { network } }) {
      const userId = selectUserId(getState());
      const until = Date.now() + ASK_FOR_MS;
      for (;;) {
        await condition(cameOnline.match, ASK_EVERY_MS);
        if (Date.now() > until || selectUserId(getState()) !== userId) return;
        if (!selectIsOnline(getState())) continue;
        const answer = await network.request(outcomeRequest(key)).catch(() => undefined);
        const status = /** @type {RequestOutcome | undefined} */ (answer)?.status;
        if (!status || status === 'running') continue;
        dispatch(api.util.invalidateTags([...TAGS]));
        return void dispatch(toastShown(commonStrings.outcomes[status], TONES[status]));
      }
    },
  });
}
