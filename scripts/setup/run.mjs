import { spawnSync } from 'node:child_process';

/**
 * Runs a fixed command line in the project's root, and ends this process if it fails.
 * @param {string} command
 */
export function run(command) {
  console.log(`\n$ ${command}`);
  const cwd = new URL('../..', import.meta.url);
  const { status } = spawnSync(command, { cwd, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
