import { useEffect } from 'react';
import { recordInput, recordTyping } from './repeatedInput';

/** @param {Event} event */
function discard(event) {
  event.preventDefault();
  event.stopPropagation();
}

/** @param {KeyboardEvent} event */
function isActivation({ key, target }) {
  const isIn = (/** @type {string} */ field) => target instanceof Element && target.matches(field);
  return key === 'Enter' ? !isIn('textarea') : key === ' ' && !isIn('input, textarea');
}

/** @param {AbortSignal} signal */
function guardPage(signal) {
  const first = { capture: true, signal };
  let discardsClick = false;

  /** @param {PointerEvent} event */
  function onPointerDown({ clientX, clientY, timeStamp }) {
    discardsClick = recordInput({ x: clientX, y: clientY, at: timeStamp }, timeStamp);
  }

  /** @param {KeyboardEvent} event */
  function onKeyDown(event) {
    const { key, timeStamp } = event;
    discardsClick = false;
    if (recordInput({ key, at: timeStamp }, timeStamp) && isActivation(event)) discard(event);
  }

  /** @param {MouseEvent} event */
  function onClick(event) {
    // The app clicks hidden links and inputs itself, to save and pick files.
    if (!event.isTrusted) return;
    if (discardsClick) discard(event);
    discardsClick = false;
  }

  addEventListener('pointerdown', onPointerDown, first);
  addEventListener('keydown', onKeyDown, first);
  addEventListener('click', onClick, first);
  addEventListener('input', recordTyping, first);
}

/** @type {typeof import('./TapGuard').TapGuard} */
export const TapGuard = ({ children }) => {
  useEffect(() => {
    const mounted = new AbortController();
    guardPage(mounted.signal);
    return () => mounted.abort();
  }, []);
  return <>{children}</>;
};
