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
   * Of these jobs, the names of those that are due. Only one of the processes gets each run.
   * @param {Job[]} candidates
   */
  async function claimDue(candidates) {
    const now = context.clock.realNow();
    const claimed = await context.db
      .insertInto('jobRuns')
      .values(
        candidates.map(({ name, everySeconds }) => ({
          name,
          dueAt: after(now, everySeconds * SECOND),
        })),
      )
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet((eb) => ({ dueAt: eb.ref('excluded.dueAt') }))
          .where('jobRuns.dueAt', '<=', now),
      )
      .returning('name')
      .execute();
    return claimed.map(({ name }) => name);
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
    const idle = jobs.filter((job) => !running.has(job));
    if (!idle.length) return;
    const due = claimDue(idle).catch((err) => context.log.error({ err }, 'Jobs cannot be started'));
    for (const job of idle) {
      const run = due
        .then((names) => (names?.includes(job.name) ? runAndRecord(job) : undefined))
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
