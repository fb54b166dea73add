import { sql } from 'kysely';
import { Type } from 'typebox';
import { RESTRICTED_PARTS, moderationWords } from '../../../src/common/rules/index.js';
import { OneOf, Time } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

const Parts = Type.Array(OneOf(RESTRICTED_PARTS));
const OPEN_APP = 'Open the app to read it.';
const path = () => '/notices';

/** A member whose account is back must not be greeted with the news that it is blocked. */
const isStillInForce = () => sql`(
  select case details -> 'parts' ->> 0
    when 'account' then status = 'blocked' or suspended_until is not null
    when 'discover' then restricted_at is not null
    else true
  end
  from users where id = notices.user_id
)`;

export const MODERATION_NOTICES = {
  warning: noticeKind({
    setting: null,
    title: 'A warning from our moderators',
    body: OPEN_APP,
    details: { reason: Type.String() },
    mailText: moderationWords.warning,
    path,
  }),
  removal: noticeKind({
    setting: null,
    title: 'A change to your account',
    body: OPEN_APP,
    details: { parts: Parts, reason: Type.String(), until: Type.Optional(Time) },
    mailText: moderationWords.removal,
    isCurrent: isStillInForce,
    path,
  }),
  restored: noticeKind({
    setting: null,
    title: 'A decision about your account was lifted',
    body: OPEN_APP,
    details: { parts: Parts },
    mailText: moderationWords.restored,
    path,
  }),
  appeal_refused: noticeKind({
    setting: null,
    title: 'Your appeal was reviewed',
    body: OPEN_APP,
    details: { reason: Type.String() },
    mailText: moderationWords.appeal_refused,
    path,
  }),
  report_outcome: noticeKind({
    setting: null,
    title: 'Your report was reviewed',
    body: OPEN_APP,
    details: { upheld: Type.Boolean() },
    mailText: moderationWords.report_outcome,
    path,
  }),
  scam_warning: noticeKind({
    setting: null,
    title: 'Never send money to someone you met here',
    body: OPEN_APP,
    // The name is kept, since the member must know whom this is about.
    details: { displayName: Type.String() },
    outlivesPerson: true,
    // A mail names nobody.
    mailText: () => moderationWords.scam_warning({}),
    path,
  }),
};
