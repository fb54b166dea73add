import { AGE_RANGE, ageOn } from '../../../src/common/rules/index.js';
import { lockActiveUser } from '../auth/accounts.js';
import { raiseFlag } from '../flags/flags.js';

/** @import { Context } from '../../platform/context.js' */

/**
 * Tells the moderators of a birth date under 18, since its owner can simply try an earlier one.
 * It has its own transaction, so the flag outlasts the refusal.
 * @param {Context} context
 * @param {string} userId
 * @param {string} [birthDate] as given
 */
export async function flagIfUnderage({ clock, transact }, userId, birthDate = '') {
  const age = ageOn(birthDate.trim(), clock.now());
  if (!(age >= 0 && age < AGE_RANGE.min)) return;
  await transact(async (tx) => {
    await lockActiveUser(tx, userId);
    await raiseFlag(tx, userId, { kind: 'underage', text: `Gave an age of ${age}` });
  });
}
