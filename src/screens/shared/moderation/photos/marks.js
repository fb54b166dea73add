/** @import { CommunityRule, PhotoItem, PhotoVerdicts } from '../../../../common/rules' */

/**
 * What the moderator has seen of a photo of the grid, and done to it.
 * @typedef {{ loaded?: boolean, revealed?: boolean, verdict?: 'keep' | { rule: CommunityRule, reason?: string } }} Mark
 */

/** @type {(item: PhotoItem, mark?: Mark) => boolean} */
export const isBlurred = (item, mark) => item.isLikelyExplicit && !mark?.revealed;

/**
 * An ordinary photo is kept by default. A held one, or one that they have not seen, is not.
 * @param {PhotoItem} item
 * @param {Mark} [mark]
 * @returns {'keep' | 'remove' | 'held' | 'blurred' | 'unloaded'}
 */
export function stateOf(item, mark) {
  if (mark?.verdict) return mark.verdict === 'keep' ? 'keep' : 'remove';
  if (item.isHeld) return 'held';
  if (isBlurred(item, mark)) return 'blurred';
  return mark?.loaded ? 'keep' : 'unloaded';
}

/**
 * @param {PhotoItem[]} items
 * @param {Record<string, Mark | undefined>} marks by id
 */
export function verdictsOf(items, marks) {
  /** @type {PhotoVerdicts} */
  const verdicts = { keep: [], remove: [], skip: [] };
  for (const item of items) {
    const { id } = item;
    const verdict = marks[id]?.verdict;
    if (typeof verdict === 'object') verdicts.remove.push({ id, ...verdict });
    else verdicts[stateOf(item, marks[id]) === 'keep' ? 'keep' : 'skip'].push(id);
  }
  return verdicts;
}
