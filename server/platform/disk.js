import { statfs } from 'node:fs/promises';

/**
 * Whether a folder's disk has this much room. One that cannot be read has none.
 * @param {string} folder
 * @param {number} megabytes
 */
export const hasRoom = (folder, megabytes) =>
  statfs(folder).then(
    ({ bavail, bsize }) => bavail * bsize >= megabytes * 1e6,
    () => false,
  );
