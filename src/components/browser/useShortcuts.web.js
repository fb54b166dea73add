import { useEffect, useEffectEvent } from 'react';

export const hasKeyboard = matchMedia('(hover: hover)').matches;

/** @type {typeof import('./useShortcuts').useShortcuts} */
export const useShortcuts = (handlers, enabled) => {
  const onKeyDown = useEffectEvent((/** @type {KeyboardEvent} */ event) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    if (typing || event.altKey || event.ctrlKey || event.metaKey) return;
    const handler = handlers[event.key.toLowerCase()];
    // A held key would decide on things unseen. Held Enter presses the focused button over and over.
    if (handler || (event.repeat && event.key === 'Enter')) event.preventDefault();
    if (!event.repeat) handler?.();
  });

  useEffect(() => {
    if (!enabled) return undefined;
    const listener = (/** @type {KeyboardEvent} */ event) => onKeyDown(event);
    // Captured, because a focused button keeps some keys to itself.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [enabled]);
};
