import { api } from '../api';

/** @import { Tag } from '../api' */
/** @import { Listen } from '../types' */

const GATHER_MS = 100;

/**
 * Refetches the queries with these tags after any of these actions. A burst causes one refetch.
 * Reconnecting needs no mention here, as it refetches every tag.
 * @param {Listen} listen
 * @param {(Tag | { type: Tag, id: string })[]} tags
 * @param {{ type: string }[]} actionCreators
 */
export function refetchOn(listen, tags, actionCreators) {
  let gathering = false;
  listen({
    predicate: (action) => !gathering && actionCreators.some(({ type }) => type === action.type),
    async effect(_action, { delay, dispatch }) {
      gathering = true;
      await delay(GATHER_MS);
      gathering = false;
      dispatch(api.util.invalidateTags(tags));
    },
  });
}
