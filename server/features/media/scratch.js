import { randomUUID } from 'node:crypto';
import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR } from '../../platform/clock.js';

export const SCRATCH_PREFIX = 'gift-dating-upload-';

/** In a container, a restarted server has the process id of the one before. */
const OWN_PREFIX = `${SCRATCH_PREFIX}${process.pid}-${randomUUID().slice(0, 8)}-`;
/** Longer than any upload or conversion takes. */
const LIFETIME = 6 * HOUR;

/**
 * Lends `use` a temporary folder.
 * @template Result
 * @param {(folder: string) => Promise<Result>} use
 */
export async function withScratchFolder(use) {
  const folder = await mkdtemp(join(tmpdir(), OWN_PREFIX));
  try {
    return await use(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** @param {string} name of a scratch folder */
function hasProcessEnded(name) {
  const pid = Number.parseInt(name.slice(SCRATCH_PREFIX.length), 10);
  if (pid === process.pid) return !name.startsWith(OWN_PREFIX);
  try {
    // Signal 0 only asks whether the process exists.
    return !process.kill(pid, 0);
  } catch (error) {
    return /** @type {NodeJS.ErrnoException} */ (error).code === 'ESRCH';
  }
}

/**
 * A process that is killed leaves its scratch folders behind. Each machine has its own, so the job
 * is named for the machine.
 * @type {import('../../platform/jobs.js').Job}
 */
export const sweepScratchFolders = {
  name: `sweep scratch folders on ${hostname()}`,
  everySeconds: 15,
  async run() {
    for (const name of await readdir(tmpdir())) {
      if (!name.startsWith(SCRATCH_PREFIX)) continue;
      const folder = join(tmpdir(), name);
      // An upload may finish, and remove its folder, at any moment.
      const found = await lstat(folder).catch(() => null);
      if (found && (hasProcessEnded(name) || found.mtimeMs < Date.now() - LIFETIME)) {
        await rm(folder, { recursive: true, force: true });
      }
    }
  },
};
