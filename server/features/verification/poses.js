import { randomInt } from 'node:crypto';
import { POSE_MINUTES } from '../../../src/common/rules/index.js';
import { MINUTE, after } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Context, Scope } from '../../platform/context.js' */

// A pose has two parts, so that no video found elsewhere is likely to show it. Each needs one hand
// only and names no side, since selfies are often mirrored.
const GESTURES = [
  'Give a thumbs up',
  'Hold up two fingers',
  'Hold up three fingers',
  'Hold up four fingers',
  'Touch your nose',
  'Touch your ear',
  'Touch your chin',
  'Put a hand on your head',
  'Cover one eye',
  'Wave at the camera',
];
const MOVES = [
  'nod twice',
  'turn your head to each side',
  'look up',
  'tilt your head to one shoulder',
  'close your eyes for a moment',
  'lean toward the camera',
];

const oneOf = (/** @type {string[]} */ choices) => choices[randomInt(choices.length)];

/**
 * Picks a pose, in place of any earlier one. They are rationed, or someone could ask until one
 * fitted a video of another person. Past the limit, the last one stands until its time is up.
 * @param {Context} context
 * @param {string} userId
 */
export async function issuePose({ limits, scope }, userId) {
  try {
    await limits.poses(userId);
  } catch (refusal) {
    return livePose(scope(), userId).executeTakeFirstOrThrow(() => /** @type {Error} */ (refusal));
  }
  const { db, now } = scope();
  const pose = {
    prompt: `${oneOf(GESTURES)}, then ${oneOf(MOVES)}`,
    expiresAt: after(now, POSE_MINUTES * MINUTE),
  };
  await db
    .insertInto('poses')
    .values({ userId, ...pose })
    .onConflict((earlier) => earlier.column('userId').doUpdateSet(pose))
    .execute();
  return pose;
}

/**
 * A pose lasts until its time or a decision, so an upload whose answer was lost can be sent again.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function requirePose(scope, userId) {
  const pose = await livePose(scope, userId).executeTakeFirstOrThrow(
    () => new Refusal('pose_expired'),
  );
  return pose.prompt;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
function livePose({ db, now }, userId) {
  return db
    .selectFrom('poses')
    .select(['prompt', 'expiresAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', now);
}
