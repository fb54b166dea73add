import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { expect, expectAccessible, ok, test } from './fixtures.js';
import { button } from './steps/signUp.js';

const DAY_MS = 86_400_000;

// Neither zone has summer time: 19:30 in Tokyo is 16:00 in Kolkata, and 10:30 UTC.
const TOKYO = { timezoneId: 'Asia/Tokyo', locale: 'en-GB' };
const KOLKATA = { timezoneId: 'Asia/Kolkata', locale: 'en-GB' };

/** The demo's clock may have been moved ahead by another test. */
async function dayAhead(member, days) {
  const { exportedAt } = await ok(member.get('/me/export'));
  return new Date(Date.parse(exportedAt) + days * DAY_MS).toISOString().slice(0, 10);
}

test('two people in different time zones go from a gift to a date, and are asked the day after', async ({
  demo,
  member,
  open,
}) => {
  const ada = await member({ displayName: 'Ada', credits: 30 });
  const bo = await member({ displayName: 'Bo' });
  const adas = await open(ada, { ...TOKYO, permissions: ['clipboard-read', 'clipboard-write'] });
  const bos = await open(bo, { ...KOLKATA, path: '/gifts' });
  await button(adas, 'Send a gift to Bo').click();
  await button(adas, 'Send rose · 10 credits').click();
  await button(bos, 'Accept Ada’s gift').click();
  await expect(bos).toHaveURL(/\/matches\/./);
  await adas.goto(bos.url());

  const day = await dayAhead(ada, 2);
  await button(bos, 'Plan a date').click();
  await bos.getByLabel('When').fill('2020-01-01T12:00');
  await button(bos, 'Propose this date').click();
  await expect(bos.getByRole('alert')).toHaveText([/Say where/, /has passed/]);
  await bos.getByLabel('Where').fill('The boathouse');
  await bos.getByLabel('When').fill(`${day}T12:00`);
  await expectAccessible(bos);
  await button(bos, 'Propose this date').click();
  await expect(bos.getByRole('button', { name: /Waiting for Ada.*12:00/ })).toBeVisible();

  await adas.getByRole('button', { name: /Bo proposed a date.*15:30.*The boathouse/ }).click();
  await expectAccessible(adas);
  await button(adas, 'Propose another').click();
  await adas.getByLabel('Where').fill('Café Lumen, 2nd floor; by the window');
  await adas.getByLabel('When').fill(`${day}T19:30`);
  await button(adas, 'Propose this date').click();

  await expect(bos.getByRole('button', { name: /Ada proposed a date.*16:00/ })).toBeVisible();
  await button(bos, 'Accept the date').click();
  await expect(bos.getByRole('button', { name: /It’s a date.*16:00/ })).toBeVisible();
  await button(bos, 'Safety tips').click();
  await expect(bos.getByText('Meet in public, and stay there')).toBeVisible();
  await expectAccessible(bos);

  await adas.getByRole('button', { name: /It’s a date.*19:30/ }).click();
  const download = adas.waitForEvent('download');
  await button(adas, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('date.ics');
  const file = ICAL.parse(await readFile(await (await download).path(), 'utf8'));
  const entry = new ICAL.Event(new ICAL.Component(file).getFirstSubcomponent('vevent'));
  expect([entry.summary, entry.location, entry.startDate.toJSDate().toISOString()]).toEqual([
    'Date with Bo',
    'Café Lumen, 2nd floor; by the window',
    `${day}T10:30:00.000Z`,
  ]);
  await button(adas, 'Share with a friend').click();
  await expect(adas.getByText(/^Copied/)).toBeVisible();
  expect(await adas.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Who: Bo.*\nWhere: Café Lumen.*\nWhen: .*19:30 GMT\+9/,
  );

  await ok(demo.api.post('/demo/clock', { advanceSeconds: 4 * 86_400 }));
  await adas.reload();
  await button(adas, 'Answer').click();
  await adas.getByRole('radiogroup', { name: 'Did you meet?' }).getByText('Yes').click();
  await adas.getByRole('radiogroup', { name: 'Did you feel safe?' }).getByText('No').click();
  await expectAccessible(adas);
  await button(adas, 'Send').last().click();
  await button(adas, 'Report Bo').click();
  await expect(adas.getByRole('heading', { name: 'Report Bo' })).toBeVisible();
});

test('a chat of five days suggests a date once', async ({ demo, member, open }) => {
  const [ada, bo] = [await member(), await member({ displayName: 'Bo' })];
  await ok(ada.post('/swipes', { targetId: bo.id, action: 'like' }));
  const { match } = await ok(bo.post('/swipes', { targetId: ada.id, action: 'like' }));
  for (const one of [ada, bo]) {
    const message = { matchId: match.id, clientId: randomUUID(), body: 'Hello' };
    await (await one.connect()).emitWithAck('message:send', message);
  }
  await ok(demo.api.post('/demo/clock', { advanceSeconds: 5 * 86_400 }));

  const page = await open(ada, { path: `/matches/${match.id}` });
  await expect(page.getByText(/Ready to meet\?/)).toBeVisible();
  await expect
    .poll(async () => (await ok(ada.get(`/matches/${match.id}/date/overview`))).isSuggested)
    .toBe(false);
  await button(page, 'Propose a date').click();
  await expect(page.getByLabel('Where')).toBeVisible();
});
