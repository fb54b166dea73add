import { useEffect, useEffectEvent } from 'react';
import { isIgnoredInput } from '../buttons/repeatedInput';

export const hasKeyboard = matchMedia('(hover: hover)').matches;

/** @type {typeof import('./useShortcuts').useShortcuts} */
export const useShortcuts = (handlers, enabled, { repeatable } = {}) => {
  const onKeyDown = useEffectEvent((/** @type {KeyboardEvent} */ event) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    if (typing || event.altKey || event.ctrlKey || event.metaKey) return;
    const handler = handlers[event.key.toLowerCase()];
    // Held Enter presses the focused button over and over.
    if (handler || (event.repeat && event.key === 'Enter')) event.preventDefault();
    if (repeatable || !(event.repeat || isIgnoredInput())) handler?.();
  });

  useEffect(() => {
    if (!enabled) return undefined;
    const listener = (/** @type {KeyboardEvent} */ event) => onKeyDown(event);
    // Captured, because a focused button keeps some keys to itself.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [enabled]);
};
