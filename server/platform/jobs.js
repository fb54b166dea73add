import { SECOND, after } from './clock.js';

/** @import { Context } from './context.js' */

/**
 * A sweep over whatever is due. It must be safe to repeat, to cut short and to overlap.
 * @typedef {{ name: string, everySeconds: number, run: (context: Context) => Promise<unknown> }} Job
 */

const TICK_MS = 5 * SECOND;

/**
 * @param {Context} context
 * @param {Job[]} jobs
 */
export function createJobRunner(context, jobs) {
  /** @type {Map<Job, Promise<unknown>>} */
  const running = new Map();
  /** @type {NodeJS.Timeout | undefined} */
  let timer;

  /**
   * Only one of the processes gets each run.
   * @param {Job} job
   */
  function claimRun({ name, everySeconds }) {
    const now = context.clock.realNow();
    const dueAt = after(now, everySeconds * SECOND);
    return context.db
      .insertInto('jobRuns')
      .values({ name, dueAt })
      .onConflict((conflict) =>
        conflict.column('name').doUpdateSet({ dueAt }).where('jobRuns.dueAt', '<=', now),
      )
      .returning('name')
      .executeTakeFirst();
  }

  /** @param {Job} job */
  async function runAndRecord({ name, run }) {
    await run(context);
    await context.db
      .updateTable('jobRuns')
      .set({ succeededAt: context.clock.realNow() })
      .where('name', '=', name)
      .execute();
  }

  function tick() {
    for (const job of jobs.filter((candidate) => !running.has(candidate))) {
      const run = claimRun(job)
        .then((isClaimed) => isClaimed && runAndRecord(job))
        .catch((err) => context.log.error({ err, job: job.name }, 'A job failed'))
        .finally(() => running.delete(job));
      running.set(job, run);
    }
  }

  return {
    all: jobs,
    start() {
      timer = setInterval(tick, TICK_MS);
    },
    /** Runs every job now, whether or not it is due. */
    async runAll() {
      for (const job of jobs) await job.run(context);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}
