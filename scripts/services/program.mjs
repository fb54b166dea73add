import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** @import { ChildProcess, SpawnOptions } from 'node:child_process' */

const START_WITHIN_MS = 120_000;

/** @type {Set<ChildProcess>} */
const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/**
 * Starts a program that cannot outlive this process, and waits until it is ready.
 * @param {string[]} command
 * @param {{ isReady: () => Promise<unknown>, onOutput?: (text: string) => void } & SpawnOptions} options
 */
export async function startProgram([program, ...args], { isReady, onOutput, ...options }) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  running.add(child);
  let lastOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      lastOutput = (lastOutput + text).slice(-4000);
      onOutput?.(text);
    });
  }
  const exited = once(child, 'close')
    .then(([code]) => /** @type {number | null} */ (code))
    .catch((error) => ((lastOutput = error.message), null))
    .finally(() => running.delete(child));

  const deadline = Date.now() + START_WITHIN_MS;
  while (!(await isReady().catch(() => false))) {
    if (!running.has(child) || Date.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(`${program} did not start:\n${lastOutput}`);
    }
    await sleep(100);
  }
  return {
    child,
    exited,
    /** @param {NodeJS.Signals} [signal] */
    stop: (signal = 'SIGKILL') => (child.kill(signal), exited),
  };
}
