/** A card let go this far from its place, in points, is decided. */
export const COMMIT_DISTANCE = 110;

const SHORTEST_FLICK = 40;
const COAST_SECONDS = 0.12;

/**
 * What letting go of a card means, judged by where it would coast to. So a flick counts, and a
 * card thrown back toward its place does not.
 * @param {number} distance points to the right
 * @param {number} velocity points a second to the right
 * @returns {import('../../redux/discover/swipesSlice').SwipeAction | null}
 */
export function swipeOf(distance, velocity) {
  'worklet';
  const reach = (distance + velocity * COAST_SECONDS) * Math.sign(distance);
  if (Math.abs(distance) < SHORTEST_FLICK || reach < COMMIT_DISTANCE) return null;
  return distance > 0 ? 'like' : 'pass';
}
