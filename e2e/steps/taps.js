/**
 * A script clicks faster than a person reads, and the app would take that for a double tap. This
 * dates each click and key a second later than the last, so that no test has to wait.
 */
export const spaceOutInput = (pageOrContext) =>
  pageOrContext.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
    let added = 0;
    for (const type of ['pointerdown', 'keydown']) {
      globalThis.addEventListener(type, () => (added += 1000), true);
    }
    Object.defineProperty(Event.prototype, 'timeStamp', {
      get() {
        return get.call(this) + added;
      },
    });
  });
