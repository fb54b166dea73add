import { SECOND } from './clock.js';

/** Under the 30 seconds that supervisors commonly allow. */
const DRAIN_SECONDS = 25;

/**
 * Closes once, on Ctrl-C or a supervisor's stop, and then ends the process.
 * @param {() => Promise<unknown>} close
 * @param {import('pino').Logger} log
 */
export function closeOnSignal(close, log) {
  async function stop() {
    log.info('Stopping');
    setTimeout(() => {
      log.warn(`Work was still under way after ${DRAIN_SECONDS} seconds, and was cut off`);
      process.exit(1);
    }, DRAIN_SECONDS * SECOND);
    await close();
    process.exit(0);
  }
  /** @type {Promise<void> | undefined} */
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}
