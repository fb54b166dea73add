import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { MINUTE } from '../platform/clock.js';
import { Refusal } from '../platform/errors.js';
import { workQueue } from '../platform/workQueue.js';
import { checkArguments, convertArguments } from './ffmpegArguments.js';

const TIME_LIMIT = 15 * MINUTE;
const CHECK_TIME_LIMIT = MINUTE / 2;
const KEPT_ERROR_CHARACTERS = 2000;

/** @param {string} command */
export const isFfmpegInstalled = (command) =>
  promisify(execFile)(command, ['-version']).then(
    () => true,
    () => false,
  );

/**
 * Makes H.264/AAC MP4s of at most 720p, at a low priority.
 * @param {string} command
 * @returns {import('./types.js').Transcoder}
 */
export function ffmpegTranscoder(command) {
  const enqueue = workQueue({
    atOnce: 2,
    maxWaiting: 16,
    whenFull: 'Many videos are being checked right now. Try again in a minute.',
  });

  /**
   * @param {string[]} args
   * @param {{ timeout: number, signal?: AbortSignal }} limits
   */
  async function run(args, { timeout, signal }) {
    const child = spawn(command, args, { signal, killSignal: 'SIGKILL' });
    const timer = setTimeout(() => child.kill('SIGKILL'), timeout);
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    let errors = '';
    child.stdout.resume();
    child.stderr.on('data', (text) => (errors = (errors + text).slice(-KEPT_ERROR_CHARACTERS)));
    const [code] = await once(child, 'close').finally(() => clearTimeout(timer));
    if (code === 0) return;

    const cause = new Error(`ffmpeg ended with ${code ?? child.signalCode}: ${errors}`);
    if (child.killed) {
      const message = 'That video took too long to prepare. Try a shorter or smaller one.';
      throw new Refusal('invalid_video', { message }, { cause });
    }
    // ffmpeg ends with 255 when it is told to stop, as on Ctrl-C.
    const isTheFilesFault = code !== null && code !== 255 && !/No space/.test(errors);
    throw isTheFilesFault ? new Refusal('invalid_video', {}, { cause }) : cause;
  }

  return {
    check: (source, facts) =>
      enqueue(() => run(checkArguments(source, facts), { timeout: CHECK_TIME_LIMIT })),
    prepare: (source, target, facts, signal) =>
      run(convertArguments(source, target, facts), { timeout: TIME_LIMIT, signal }),
  };
}
