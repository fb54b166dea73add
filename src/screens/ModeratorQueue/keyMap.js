/** A desktop's keys. Digits mark a report's photos, and choose a reason once one is asked for. */
export const KEYS = /** @type {const} */ ({
  approve: 'a',
  reject: 'r',
  block: 'b',
  skip: 's',
  play: 'p',
  nextQueue: 't',
  removeBio: 'i',
  removeVideo: 'v',
  write: 'w',
});
