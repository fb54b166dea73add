/**
 * Has a browser ask before the page is closed or reloaded. A phone has no such moment.
 * @param {boolean} _active
 */
export function useUnloadWarning(_active) {}
