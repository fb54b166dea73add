/** @typedef {ReturnType<typeof createReadGate>} ReadGate */

/**
 * Holds queries at launch until the socket is listening. One that was answered sooner could miss an
 * event in between, and would have to be fetched again.
 */
export function createReadGate() {
  let release = () => {};
  /** @type {Promise<void>} */
  const opened = new Promise((resolve) => (release = resolve));
  const gate = {
    opened,
    isOpen: false,
    open() {
      gate.isOpen = true;
      release();
    },
  };
  return gate;
}
