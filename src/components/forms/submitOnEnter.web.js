/** Safari ends a composition before its last key event, which only this code then marks. */
const COMPOSING_KEY_CODE = 229;

/** @type {typeof import('./submitOnEnter').submitOnEnter} */
export const submitOnEnter = (onSubmit) => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = /** @type {KeyboardEvent} */ (
      event.nativeEvent
    );
    // While composing, as in Japanese, Enter only picks the word.
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onSubmit();
  },
});
