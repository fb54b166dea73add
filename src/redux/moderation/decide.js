import { moderationStrings } from '../../common/strings/moderation';
import { toFailure } from '../../utils/network/errors';
import { api } from '../api';
import { toastShown } from '../toasts/slice';
import { moderationApi } from './moderationApi';
import { decisionAnswered, decisionFailed, decisionMade } from './slice';

/** @import { Thunk } from '../types' */

/**
 * Moves on at once, and brings the item back if the server does not take the decision.
 * @param {import('./slice').Decision} decision
 * @returns {Thunk<Promise<void>>}
 */
export const decide = (decision) => async (dispatch) => {
  const { member } = decision.item;
  dispatch(decisionMade(decision));
  const { error } = await dispatch(
    moderationApi.endpoints.sendDecision.initiate(decision, { track: false }),
  );
  dispatch(decisionAnswered(decision));

  if (error) {
    const { code, message, outcome = 'blocked' } = toFailure(error);
    if (code === 'already_decided') dispatch(toastShown(moderationStrings.gone(member, outcome)));
    else if (code === 'not_found' && decision.action !== 'block') {
      dispatch(toastShown(moderationStrings.gone(member, 'withdrawn')));
    } else if (code === 'unconfirmed') {
      // If it did not arrive, the next claim deals the item again.
      dispatch(toastShown(message, 'error'));
    } else {
      dispatch(decisionFailed({ ...decision, message }));
      dispatch(toastShown(moderationStrings.broughtBack(member), 'error'));
    }
  }
  dispatch(api.util.invalidateTags(['Moderation']));
};
