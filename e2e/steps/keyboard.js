import { expect } from '../fixtures.js';

/** More than any screen has, so that reaching it means a trap or a control that Tab skips. */
const MOST_TAB_STOPS = 80;

async function tabTo(target) {
  await expect(target).toBeVisible();
  const isFocused = () => target.evaluate((node) => node === node.ownerDocument.activeElement);
  for (let stops = 0; stops < MOST_TAB_STOPS && !(await isFocused()); stops++) {
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

export async function pressKey(target, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function typeInto(target, text) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}
