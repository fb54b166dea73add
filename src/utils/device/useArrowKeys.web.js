import { useEffect, useEffectEvent } from 'react';

/** @type {typeof import('./useArrowKeys').useArrowKeys} */
export const useArrowKeys = (handlers) => {
  const onKeyDown = useEffectEvent((/** @type {KeyboardEvent} */ event) => {
    const handler = handlers[/** @type {keyof typeof handlers} */ (event.key)];
    // A held key would decide on people unseen, and Alt with an arrow is the browser's Back.
    if (!handler || event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    const listener = (/** @type {KeyboardEvent} */ event) => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
};
