import { MINUTE } from '../../../platform/clock.js';
import { Refusal } from '../../../platform/errors.js';
import { convertFile, finishConversion } from './convert.js';
import { CLAIM_TIME, claimNext, postpone } from './queue.js';

/** @import { Context } from '../../../platform/context.js' */
/** @import { Job } from '../../../platform/jobs.js' */
/** @import { Conversion, Queue } from './queue.js' */

/** A fault of ours is retried after 1, 2, 3 and 4 minutes. */
const MAX_ATTEMPTS = 5;

/**
 * Converts uploaded videos, one at a time from each queue.
 * @param {Context} context
 */
export function createVideoConverter(context) {
  const { scope, events, log } = context;
  const closing = new AbortController();
  /** @type {Map<string, AbortController>} */
  const converting = new Map();
  /** @type {Record<Queue, Promise<void>>} */
  const workers = { short: Promise.resolve(), long: Promise.resolve() };

  /** @param {Conversion} conversion */
  async function convertWhileWanted(conversion) {
    const cancel = new AbortController();
    converting.set(conversion.path, cancel);
    const renewal = setInterval(async () => {
      // An unreachable database is no reason to throw the work away.
      const isWanted = await postpone(scope(), conversion, CLAIM_TIME).catch(() => true);
      if (!isWanted) cancel.abort();
    }, CLAIM_TIME / 3);
    try {
      await convertFile(context, conversion, AbortSignal.any([cancel.signal, closing.signal]));
    } catch (error) {
      if (!cancel.signal.aborted) throw error;
    } finally {
      clearInterval(renewal);
      converting.delete(conversion.path);
    }
  }

  /** @param {Conversion} conversion */
  async function attempt(conversion) {
    const { path, attempts } = conversion;
    try {
      if (attempts > MAX_ATTEMPTS) throw new Error('Its conversion was cut off every time');
      await convertWhileWanted(conversion);
    } catch (err) {
      if (closing.signal.aborted) return postpone(scope(), { path, attempts: attempts - 1 }, 0);
      const isTheFilesFault = err instanceof Refusal && err.status < 500;
      log[isTheFilesFault ? 'info' : 'warn']({ err, path, attempts }, 'A video was not converted');
      return isTheFilesFault || attempts >= MAX_ATTEMPTS
        ? finishConversion(context, path, { failed: true })
        : postpone(scope(), conversion, attempts * MINUTE);
    }
    return finishConversion(context, path, { failed: false });
  }

  /** @param {Queue} queue */
  async function convertAll(queue) {
    while (!closing.signal.aborted) {
      const conversion = await claimNext(scope(), queue);
      if (!conversion) return;
      await attempt(conversion);
    }
  }

  /** @param {Queue} queue */
  function work(queue) {
    const done = workers[queue].then(() => convertAll(queue));
    workers[queue] = done.catch(() => {});
    return done;
  }

  events.on('videoQueued', ({ queue }) => {
    work(queue).catch((err) => log.error({ err }, 'Videos could not be converted'));
  });
  events.on('mediaRemoved', ({ paths }) => paths.forEach((path) => converting.get(path)?.abort()));

  return {
    /** @type {Job[]} For what a stopped process left, and for retries. */
    jobs: /** @type {Queue[]} */ (Object.keys(workers)).map((queue) => ({
      name: `convert ${queue} videos`,
      everySeconds: 5,
      run: () => work(queue),
    })),
    /** Stops ffmpeg, and leaves its work to the next process. */
    async close() {
      closing.abort();
      await Promise.all(Object.values(workers));
    },
  };
}
