/**
 * Closes once, on Ctrl-C or a supervisor's stop, and then ends the process.
 * @param {() => Promise<unknown>} close
 */
export function closeOnSignal(close) {
  /** @type {Promise<never> | undefined} */
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
  }
}
