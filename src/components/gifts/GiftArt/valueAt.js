/**
 * A track's value at a point in its timeline, eased between keyframes.
 * @param {import('./shapes').Track | undefined} track
 * @param {number} percent
 * @param {number} resting The value of a property that has no track.
 */
export function valueAt(track, percent, resting) {
  'worklet';
  if (!track) return resting;
  let from = 0;
  // Whole-number keys always come in ascending order.
  for (const key of Object.keys(track)) {
    const to = Number(key);
    if (to > percent) {
      const share = (percent - from) / (to - from);
      return track[from] + (track[to] - track[from]) * share * share * (3 - 2 * share);
    }
    from = to;
  }
  return track[from];
}
