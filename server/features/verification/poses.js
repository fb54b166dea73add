import { randomInt } from 'node:crypto';
import { POSE_MINUTES } from '../../../src/common/rules/index.js';
import { MINUTE, after } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Scope } from '../../platform/context.js' */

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
 * Picks a pose, in place of any earlier one.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function issuePose({ db, now }, userId) {
  const pose = {
    prompt: `${oneOf(GESTURES)}, then ${oneOf(MOVES)}`,
    expiresAt: after(now, POSE_MINUTES * MINUTE),
  };
  await db
    .insertInto('poses')
    .values({ userId, ...pose })
    .onConflict((earlier) => earlier.column('userId').doUpdateSet(pose))
    .execute();
  return { posePrompt: pose.prompt, expiresAt: pose.expiresAt.toISOString() };
}

/**
 * A pose lasts until its time or a decision, so an upload whose answer was lost can be sent again.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function requirePose({ db, now }, userId) {
  const { prompt } = await db
    .selectFrom('poses')
    .select('prompt')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => new Refusal('pose_expired'));
  return prompt;
}
