import { Refusal, invalid } from '../../platform/errors.js';
import { findProfile, requireProfile } from '../profiles/ownProfile.js';

/**
 * Any member can be blocked or reported, also one who is hidden. Refusing would let someone escape
 * by blocking first or deleting their account, and would tell which of the two they did.
 * @param {import('../../platform/context.js').Scope} scope
 * @param {string} userId
 * @param {string} targetId
 */
export async function requireTarget(scope, userId, targetId) {
  if (userId === targetId) throw invalid({ targetId: 'That is your own profile.' });
  await requireProfile(scope, userId);
  if (!(await findProfile(scope, targetId))) throw new Refusal('not_found');
}
