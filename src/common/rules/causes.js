/** A cause's position is its bit in stored masks: append only, up to 31. */
export const CAUSES = /** @type {const} */ ([
  { id: 'animals', name: 'Animal welfare' },
  { id: 'climate', name: 'Climate' },
  { id: 'oceans', name: 'Oceans' },
  { id: 'wildlife', name: 'Wildlife' },
  { id: 'education', name: 'Education' },
  { id: 'children', name: 'Children' },
  { id: 'hunger', name: 'Hunger relief' },
  { id: 'housing', name: 'Housing' },
  { id: 'health', name: 'Medical research' },
  { id: 'mental_health', name: 'Mental health' },
  { id: 'human_rights', name: 'Human rights' },
  { id: 'refugees', name: 'Refugees' },
  { id: 'lgbtq', name: 'LGBTQ+ equality' },
  { id: 'arts', name: 'Arts and culture' },
  { id: 'elders', name: 'Older people' },
  { id: 'water', name: 'Clean water' },
]);

/** @typedef {(typeof CAUSES)[number]['id']} CauseId */

export const CAUSE_IDS = CAUSES.map((cause) => cause.id);

/**
 * A cause that is newer than the app is named after its id.
 * @param {CauseId} id
 */
export function causeName(id) {
  const known = CAUSES.find((cause) => cause.id === id);
  return known?.name ?? id.charAt(0).toUpperCase() + id.slice(1).replace(/_/g, ' ');
}
