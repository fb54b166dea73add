/** A fake's controls: the fields of `initial()`, which `reset` restores, plus its `actions`. */
export function controls(initial, actions = {}) {
  const fake = { ...initial(), reset: () => void Object.assign(fake, initial()), ...actions };
  return fake;
}

/** Native modules reject with an error that carries a `code`. */
export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

/** What `NativeEventEmitter` requires of a module. */
export const emitterMethods = { addListener() {}, removeListeners() {} };

/** Adds `listener` to a set and returns the function that removes it. */
export function subscribe(listeners, listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
