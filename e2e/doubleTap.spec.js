import { expect, test } from './fixtures.js';
import { JOURNEYS, recordChanges } from './journeys/index.js';
import { button, neighbours } from './journeys/steps.js';
import { doubleStrike, doubleTap } from './steps/taps.js';

for (const gap of [120, 250, 400]) {
  for (const [name, { sends, run }] of JOURNEYS) {
    const tag = gap === 250 ? [] : '@thorough';
    test(
      `taps ${gap} ms apart act once: ${name}`,
      { tag },
      async ({ demo, member, open, town }) => {
        const sent = [];
        async function start(...how) {
          const page = await open(...how);
          await recordChanges(page, demo, sent);
          return page;
        }
        const settled = (count) => expect.poll(() => sent.length).toBeGreaterThanOrEqual(count);
        const tap = (target) => doubleTap(target, gap);
        const strike = (page, key) => doubleStrike(page, key, gap);
        await run({ demo, member, town, start, tap, strike, settled });

        await settled(sends.length);
        expect(sent.map(({ route }) => route)).toEqual(sends);
      },
    );
  }
}

test('a deliberate tap on the next card, or on another button, acts at once', async ({
  member,
  open,
  town,
}) => {
  await neighbours({ member, town }, ['Ada', 'Bo', 'Cy', 'Dee', 'Eli']);
  const page = await open(await member());
  await doubleTap(button(page, 'Like Ada'), 600);
  await expect(button(page, 'Like Cy')).toBeVisible();

  await page.evaluate(() => (globalThis.inputGaps = [null, 120]));
  await button(page, 'Like Cy').click();
  await button(page, 'Pass on Dee').click();
  await expect(button(page, 'Like Eli')).toBeVisible();
});
