import { sql } from 'kysely';
import { AWAY_DAYS } from '../../../src/common/rules/index.js';
import { noticeKind } from '../notices/noticeKind.js';

export const DISCOVERY_NOTICES = {
  away_soon: noticeKind({
    setting: 'reminders',
    title: 'Still looking?',
    body: `Profiles are hidden after ${AWAY_DAYS.hidden} days away. Open the app to stay visible.`,
    details: {},
    path: () => '/discover',
    mailText: () =>
      `We haven’t seen you for a while. After ${AWAY_DAYS.hidden} days away your profile is hidden and takes no new gifts. Open the app at any time to keep it visible or bring it back.`,
    mailAfter: 0,
    isCurrent: () => sql`(select absence <> 'none' from users where id = notices.user_id)`,
  }),

  someone_new: noticeKind({
    setting: 'nearby',
    title: 'Someone new is nearby',
    body: 'They fit your filters.',
    details: {},
    path: () => '/discover',
  }),
};
