import { selectCard, selectLastPassed } from './deckSlice';
import { swipeQueued } from './swipesSlice';

/** @import { Card } from '../../common/rules' */
/** @import { Thunk } from '../types' */

/**
 * @param {Pick<Card, 'userId' | 'displayName'>} person
 * @param {import('./swipesSlice').SwipeAction} action
 * @returns {Thunk}
 */
export const decide =
  ({ userId, displayName }, action) =>
  (dispatch, getState) => {
    // A card in the deck looks undecided, so passing on it must not erase another device's like.
    const keepLike = action === 'pass' && Boolean(selectCard(getState(), userId));
    dispatch(
      swipeQueued({ targetId: userId, name: displayName, action, ...(keepLike && { keepLike }) }),
    );
  };

/** @returns {Thunk} */
export const undoLastPass = () => (dispatch, getState) => {
  const card = selectLastPassed(getState());
  if (card)
    dispatch(swipeQueued({ targetId: card.userId, name: card.displayName, action: 'undo' }));
};
