/** @import { DatePlan, Match } from '../../../common/rules' */

/**
 * Where a plan stands, for the member who is looking at it.
 * @param {DatePlan} plan
 * @param {Match} match
 */
export function stageOf({ status, proposedBy }, { profile }) {
  if (status === 'agreed') return 'agreed';
  return proposedBy === profile.userId ? 'invited' : 'waiting';
}
