import { MAX_QUEUE_COUNT } from '../rules';
import { inSentence } from './inSentence';

export const photoReviewStrings = {
  grid: 'New photos',
  empty: 'No photos waiting',
  waiting: (/** @type {number} */ count) => `${count}${count < MAX_QUEUE_COUNT ? '' : '+'} waiting`,
  hint: 'Held photos need a verdict. The others are kept unless you remove them.',
  /** @type {(number: number, name: string, state: string) => string} */
  tile: (number, name, state) => `Photo ${number}, ${inSentence(name)}, ${state}`,
  states: { keep: 'Keep', remove: 'Remove', held: 'Held', blurred: 'Blurred', unloaded: 'Unseen' },
  photoOf: (/** @type {string} */ name) => `${inSentence(name)}’s photo`,
  verifiedPhotos: 'Verified photos. Is it the same person?',
  verifiedPhoto: (/** @type {number} */ number) => `Verified photo ${number}`,
  keep: 'Keep',
  remove: 'Remove',
  reveal: 'Unblur',
  memberPage: (/** @type {string} */ name) => `${inSentence(name)}’s page`,
  move: 'Move',
  confirm: 'Confirm',
  /** @param {{ keep: unknown[], remove: unknown[], skip: unknown[] }} verdicts */
  summary({ keep, remove, skip }) {
    const parts = Object.entries({ keep, remove, skip }).filter(([, photos]) => photos.length);
    const text = parts.map(([verdict, photos]) => `${verdict} ${photos.length}`).join(', ');
    return text.charAt(0).toUpperCase() + text.slice(1);
  },
  missed: (/** @type {number} */ count) =>
    `${count === 1 ? 'One photo' : `${count} photos`} had been decided or withdrawn meanwhile.`,
};
