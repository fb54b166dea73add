import { randomInt } from 'node:crypto';
import { POSE_MINUTES, POSE_RENEWAL_MINUTES } from '../../../src/common/rules/index.js';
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
 * The member's pose. It stays the same, on every device, until it is due for renewal. New ones are
 * rationed, or someone could ask until one fitted a video of another person.
 * @param {Context} context
 * @param {string} userId
 */
export async function issuePose({ limits, scope }, userId) {
  const { db, now } = scope();
  const renewableBy = after(now, POSE_RENEWAL_MINUTES * MINUTE);
  const current = await livePose(scope(), userId).executeTakeFirst();
  if (current && current.expiresAt > renewableBy) return current;
  try {
    await limits.poses(userId);
  } catch (refusal) {
    if (current) return current;
    throw refusal;
  }
  const pose = {
    prompt: `${oneOf(GESTURES)}, then ${oneOf(MOVES)}`,
    expiresAt: after(now, POSE_MINUTES * MINUTE),
  };
  await db
    .insertInto('poses')
    .values({ userId, ...pose })
    // Of two requests at the same moment, the first decides.
    .onConflict((earlier) =>
      earlier.column('userId').doUpdateSet(pose).where('poses.expiresAt', '<=', renewableBy),
    )
    .execute();
  return livePose(scope(), userId).executeTakeFirstOrThrow();
}

/**
 * A pose lasts until its time or a decision, so an upload whose answer was lost can be sent again.
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} [filmed] the pose that the member was shown
 */
export async function requirePose(scope, userId, filmed) {
  const pose = await livePose(scope, userId).executeTakeFirst();
  if (!pose || (filmed ?? pose.prompt) !== pose.prompt) throw new Refusal('pose_expired');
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
