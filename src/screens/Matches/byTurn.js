import { lastActivity, whoseTurn } from '../../common/rules';

/** @import { Match } from '../../common/rules' */

/** @typedef {{ match: Match, heading?: { turn: ReturnType<typeof whoseTurn>, count: number } }} TurnRow */

const TURNS = /** @type {const} */ (['mine', 'theirs', 'quiet']);

/**
 * Groups chats by whose turn it is, the latest first in each. A group's first row has its heading.
 * @param {Match[]} matches
 * @param {Date} now
 * @returns {TurnRow[]}
 */
export function byTurn(matches, now) {
  const latestFirst = [...matches].sort(
    (one, other) => Date.parse(lastActivity(other)) - Date.parse(lastActivity(one)),
  );
  return TURNS.flatMap((turn) =>
    latestFirst
      .filter((match) => whoseTurn(match, now) === turn)
      .map((match, index, { length: count }) =>
        index === 0 ? { match, heading: { turn, count } } : { match },
      ),
  );
}
