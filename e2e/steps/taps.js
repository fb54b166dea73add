import { expect } from '@playwright/test';

/**
 * A script clicks faster than a person reads, and the app would take that for a double tap. This
 * dates each click and key a second later than the last, so that no test has to wait. The second
 * half of a test's own double tap is dated by its gap, which a busy machine then cannot widen.
 */
export const spaceOutInput = (pageOrContext) =>
  pageOrContext.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
    let added = 0;
    let lastAt = 0;
    function date(event) {
      const gap = globalThis.inputGaps?.shift();
      added = gap ? lastAt + gap - get.call(event) : Math.max(added, 0) + 1000;
      lastAt = get.call(event) + added;
    }
    for (const type of ['pointerdown', 'keydown']) globalThis.addEventListener(type, date, true);
    Object.defineProperty(Event.prototype, 'timeStamp', {
      get() {
        return get.call(this) + added;
      },
    });
  });

/** The wait is real, so that the second input meets whatever the first brought up. */
async function twice(page, gap, input) {
  await page.evaluate((gaps) => (globalThis.inputGaps = gaps), [null, gap]);
  await input();
  await page.waitForTimeout(gap);
  await input();
}

/** Taps where `target` is, and `gap` milliseconds later in the same place. */
export async function doubleTap(target, gap) {
  await expect(target).toBeEnabled();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const page = target.page();
  await twice(page, gap, () => page.mouse.click(x + width / 2, y + height / 2));
}

export const doubleStrike = (page, key, gap) => twice(page, gap, () => page.keyboard.press(key));
