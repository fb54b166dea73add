/**
 * A desktop's keys. Digits mark a case's photos, and choose a reason once one is asked for. A case
 * has its own two verdicts, since "approve" could mean the report or the photo.
 */
export const KEYS = /** @type {const} */ ({
  approve: 'a',
  reject: 'r',
  uphold: 'u',
  dismiss: 'd',
  block: 'b',
  skip: 's',
  play: 'p',
  nextTab: 't',
  member: 'm',
  nextRule: 'l',
  reveal: 'x',
  confirm: 'c',
  write: 'w',
});

/** The key that marks each part of a profile for removal. */
export const PART_KEYS = /** @type {const} */ ({
  displayName: 'n',
  bio: 'i',
  details: 'o',
  giftNotes: 'g',
  video: 'v',
});
