/** @type {typeof import('./submitOnEnter').submitOnEnter} */
export const submitOnEnter = (onSubmit) => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = /** @type {KeyboardEvent} */ (event.nativeEvent);
    // While composing, as in Japanese, Enter only picks the word.
    if (key !== 'Enter' || shiftKey || isComposing) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onSubmit();
  },
});
