import { createHash } from 'node:crypto';

let seed;
const draws = new Map();

export const seedRandom = (value) => void (seed = value);

/**
 * A whole number below `limit`. Each purpose has a sequence of its own, so a seed gives the same
 * faults and pauses however the members' requests interleave.
 */
export function randomInt(purpose, limit) {
  draws.set(purpose, (draws.get(purpose) ?? 0) + 1);
  const hash = createHash('sha256').update(`${seed} ${purpose} ${draws.get(purpose)}`);
  return hash.digest().readUInt32BE() % limit;
}
