import { expect, ok } from '../fixtures.js';
import { button, matchOf, meOf, neighbours, sees, sendRose } from './steps.js';

const DAY_MS = 86_400_000;

const onTop = (page, name) => expect(button(page, `Like ${name}`)).toBeVisible();

/** By the server's clock, which another test may have moved ahead. */
async function inTwoDays(member) {
  const { exportedAt } = await ok(member.get('/me/export'));
  return new Date(Date.parse(exportedAt) + 2 * DAY_MS).toISOString();
}

export const MEETING_JOURNEYS = {
  'liking, passing and matching': {
    sends: [
      ...['POST /swipes', 'POST /swipes', 'POST /swipes', 'DELETE /passes/{userId}'],
      ...['POST /swipes', 'POST /swipes', 'POST /swipes', 'PUT /discover/alert'],
    ],
    async run({ member, town, start, tap, strike, settled }) {
      const me = await member();
      const others = await neighbours({ member, town }, ['Ada', 'Bo', 'Cy', 'Dee', 'Eli']);
      await ok(others[3].post('/swipes', { targetId: me.id, action: 'like' }));
      const page = await start(me);
      await tap(button(page, 'Like Ada'));
      await onTop(page, 'Bo');
      await strike(page, 'ArrowRight');
      await tap(button(page, 'Pass on Cy'));
      await onTop(page, 'Dee');
      await settled(3);
      await tap(button(page, 'Undo your pass on Cy'));
      await tap(button(page, 'View Cy’s profile'));
      await expect(page).toHaveURL(`/people/${others[2].id}`);
      await tap(button(page, 'Pass on Cy'));
      await tap(button(page, 'Like Dee'));
      await sees(page, /You and .?Dee.? liked each other/);
      await tap(button(page, 'Keep browsing'));
      await expect(page).toHaveURL('/discover');
      await tap(button(page, 'Like Eli'));
      await settled(7);

      const alert = page.getByRole('switch', { name: 'Tell me when someone fits' });
      await tap(alert);
      await expect(alert).toBeChecked();
    },
  },

  'buying credits and sending a gift': {
    sends: ['POST /purchases', 'POST /gifts'],
    async run({ member, start, tap }) {
      const [ada, bo] = [await member({ credits: 10 }), await member({ displayName: 'Bo' })];
      const page = await start(ada, { path: `/people/${bo.id}` });
      await tap(button(page, 'Send a gift to Bo'));
      await tap(page.getByRole('radio', { name: /^Cocktail/ }));
      await tap(button(page, 'Buy 30 credits, Free'));
      await tap(button(page, 'Back to your gift'));
      await expect(page.getByRole('radio', { name: /^Cocktail/ })).toBeChecked();
      expect((await meOf(ada)).balance).toBe(40);
      await tap(button(page, 'Send cocktail · 20 credits'));
      await sees(page, 'Your cocktail is on its way');
      expect((await meOf(ada)).balance).toBe(20);
    },
  },

  'answering gifts, writing and unmatching': {
    sends: ['POST /gifts/{id}/decline', 'POST /gifts/{id}/accept', 'DELETE /matches/{id}'],
    async run({ member, town, start, tap }) {
      const me = await member();
      const senders = await neighbours({ member, town }, ['Ada', 'Bo', 'Cy', 'Dee'], {
        credits: 10,
      });
      for (const sender of senders) await sendRose(sender, me);
      const page = await start(me, { path: '/gifts' });
      await tap(button(page, /^Cy Rose/));
      await tap(button(page, 'Decline Cy’s gift'));
      await tap(button(page, 'Decline'));
      await sees(page, 'Gift declined');
      await tap(button(page, /^Bo Rose/));
      await tap(button(page, 'Accept Bo’s gift'));

      await page.getByRole('textbox', { name: 'Message' }).fill('Thank you');
      await tap(button(page, 'Send'));
      await sees(page, /· Sent$/);
      await expect(page.getByText('Thank you', { exact: true })).toHaveCount(1);
      await tap(button(page, 'Chat options'));
      await tap(button(page, 'Unmatch'));
      await tap(button(page, 'Unmatch'));
      await sees(page, 'Send a gift to get a conversation going.');
    },
  },

  'planning a date': {
    sends: [
      'PUT /matches/{id}/date',
      'DELETE /matches/{id}/date',
      'POST /matches/{id}/date/accept',
      'PUT /date-check-ins/{id}',
    ],
    async run({ demo, member, start, tap }) {
      const [ada, bo] = [await member(), await member({ displayName: 'Bo' })];
      const chat = `/matches/${(await matchOf(ada, bo)).id}`;
      const startsAt = await inTwoDays(ada);
      const page = await start(ada, { path: chat, timezoneId: 'UTC' });
      await tap(button(page, 'Plan a date'));
      await page.getByLabel('Where').fill('The boathouse');
      await page.getByLabel('When').fill(startsAt.slice(0, 16));
      await tap(button(page, 'Propose this date'));
      await tap(page.getByRole('button', { name: /^Waiting for Bo/ }));
      await tap(button(page, 'Withdraw'));
      await tap(button(page, 'Withdraw'));
      await expect(page.getByText('The boathouse')).toHaveCount(0);

      await ok(bo.put(`${chat}/date`, { place: 'The pier', startsAt }));
      await tap(button(page, 'Accept the date'));
      await sees(page, 'It’s a date');
      await ok(demo.api.post('/demo/clock', { advanceSeconds: 4 * 86_400 }));
      await page.reload();
      await tap(button(page, 'Answer'));
      for (const yes of ['Did you meet?', 'Did you feel safe?']) {
        await page.getByRole('radiogroup', { name: yes }).getByText('Yes').click();
      }
      await tap(button(page, 'Send'));
      await sees(page, /you can still tell a moderator/);
    },
  },

  'reporting, blocking and unblocking': {
    sends: ['POST /reports', 'POST /blocks', 'DELETE /blocks/{userId}'],
    async run({ member, start, tap }) {
      const [ada, dee] = [await member(), await member({ displayName: 'Dee' })];
      const page = await start(ada, { path: `/people/${dee.id}` });
      await tap(button(page, 'Report or block'));
      await tap(button(page, 'Report'));
      await page.getByRole('radio', { name: /Spam or scam/ }).click();
      await tap(button(page, 'Send report'));
      await sees(page, 'Thank you for telling us');
      await tap(button(page, 'Block Dee too'));
      await tap(button(page, 'Block'));
      await sees(page, 'You blocked Dee.');

      await page.goto('/settings/blocked');
      await tap(button(page, 'Unblock Dee'));
      await tap(button(page, 'Unblock'));
      await sees(page, 'You haven’t blocked anyone');
    },
  },
};
