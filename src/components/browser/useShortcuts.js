/** Whether the device is likely to have a keyboard, so that its keys are worth showing. */
export const hasKeyboard = /** @type {boolean} */ (false);

/**
 * Single keys for a browser, by lower-case `KeyboardEvent.key`. Phones have none. A key that is
 * held or struck twice acts once, unless it is `repeatable`, as keys that only scroll or move are.
 * @type {(handlers: Record<string, (() => void) | undefined>, enabled: boolean, options?: { repeatable?: boolean }) => void}
 */
export const useShortcuts = () => {};
