import { moderationStrings } from '../../common/strings/moderation';
import { toFailure } from '../../utils/network/errors';
import { api } from '../api';
import { toastShown } from '../toasts/slice';
import { moderationApi } from './moderationApi';
import { decisionFailed, decisionMade, selectModeration } from './slice';

/** @import { Thunk } from '../types' */
/** @import { Decision } from './moderationApi' */

/** More is fetched while this many items are still in hand. */
const RUNNING_LOW = 10;

/**
 * Moves on at once, and brings the item back if the server does not take the decision.
 * @param {Decision} decision
 * @returns {Thunk<Promise<void>>}
 */
export const decide = (decision) => async (dispatch, getState) => {
  const { queue, item, action } = decision;
  dispatch(decisionMade(decision));
  const { error } = await dispatch(
    moderationApi.endpoints.sendDecision.initiate(decision, { track: false }),
  );

  if (error) {
    const name = item.member?.displayName ?? moderationStrings.erased;
    const { code, message } = toFailure(error);
    if (code === 'already_decided') dispatch(toastShown(moderationStrings.decidedElsewhere(name)));
    else if (code === 'not_found' && action !== 'block') {
      dispatch(toastShown(moderationStrings.withdrawn(name)));
    } else {
      dispatch(decisionFailed({ ...decision, message }));
      dispatch(toastShown(moderationStrings.broughtBack(name), 'error'));
    }
  }

  const inHand = selectModeration(getState()).queues[queue].length;
  // A block or a removal also changes other items about the same member.
  if (error || action === 'block' || decision.remove || inHand < RUNNING_LOW) {
    dispatch(api.util.invalidateTags(['Moderation']));
  }
};
