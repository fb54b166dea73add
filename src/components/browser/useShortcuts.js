/** Whether the device is likely to have a keyboard, so that its keys are worth showing. */
export const hasKeyboard = /** @type {boolean} */ (false);

/**
 * Single keys for a browser, by lower-case `KeyboardEvent.key`. Phones have none.
 * @type {(handlers: Record<string, (() => void) | undefined>, enabled: boolean) => void}
 */
export const useShortcuts = () => {};
