const IDLE_AFTER_MS = 120_000;
const INPUTS = ['focus', 'keydown', 'pointerdown', 'pointermove', 'wheel'];

/**
 * A tab can stay in view for hours with nobody at the desk.
 * @type {typeof import('./attention').watchAttention}
 */
export function watchAttention(onChange) {
  const watching = new AbortController();
  let isIdle = false;
  let timer = setTimeout(goIdle, IDLE_AFTER_MS);

  function goIdle() {
    isIdle = true;
    onChange(false);
  }

  function onInput() {
    clearTimeout(timer);
    timer = setTimeout(goIdle, IDLE_AFTER_MS);
    if (isIdle) onChange(true);
    isIdle = false;
  }

  const options = { capture: true, passive: true, signal: watching.signal };
  for (const input of INPUTS) addEventListener(input, onInput, options);
  return () => {
    watching.abort();
    clearTimeout(timer);
  };
}
