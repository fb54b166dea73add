import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

/**
 * Runs fixed command lines in the project's root, one for each core at a time, and prints each
 * one's output when it ends. Put the longest first. If any fails, this process ends after the rest.
 * @param {string[]} commands
 * @param {number} [atOnce]
 */
export async function runSideBySide(commands, atOnce = availableParallelism()) {
  const waiting = [...commands];
  /** @type {string[]} */
  const failed = [];

  async function work() {
    for (let command; (command = waiting.shift());) {
      if (!(await succeeds(command))) failed.push(command);
    }
  }
  console.log(`\nRunning side by side: ${commands.join(', ')}`);
  await Promise.all(Array.from({ length: atOnce }, work));
  if (!failed.length) return;
  // Waits for the output, which exiting would cut off in a pipe.
  await new Promise((resolve) => process.stdout.write(`\nFailed: ${failed.join(', ')}\n`, resolve));
  process.exit(1);
}

/** @param {string} command */
async function succeeds(command) {
  const startedAt = Date.now();
  const cwd = new URL('../..', import.meta.url);
  const child = spawn(command, { cwd, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  /** @type {Buffer[]} */
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => output.push(data));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`\n$ ${command} (${seconds} s)\n${Buffer.concat(output)}`.trimEnd());
  return status === 0;
}
