/**
 * Runs a handler when its arrow key is pressed, in a browser. Phones have no such keys.
 * @param {Partial<Record<`Arrow${'Left' | 'Right' | 'Up' | 'Down'}`, () => void>>} _handlers
 */
export function useArrowKeys(_handlers) {}
