import { sql } from 'kysely';
import { hasAlert } from '../discovery/alerts.js';
import { loadNotificationSettings } from '../notices/settings.js';
import { findRequest } from '../verification/requests.js';
import { loadMe } from './me.js';
import { withNames } from './names.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {Record<string, unknown>} Row */

const PAGE_SIZE = 500;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * A member's data as JSON text, a page at a time, so that memory use does not grow with it.
 * @param {Scope} scope
 * @param {string} userId
 * @param {(key: string, value: unknown) => unknown} [replacer] for all but the lists
 */
export async function* downloadData(scope, userId, replacer) {
  yield JSON.stringify(await loadSummary(scope, userId), replacer, 2).slice(0, -2);
  for (const [name, pages] of Object.entries(listsOf(scope, userId))) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const page of pages) {
      const rows = await withNames(scope, userId, page);
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
async function loadSummary(scope, userId) {
  const me = await loadMe(scope, userId);
  const account = await scope.db
    .selectFrom('users')
    .select(['authSubject', 'createdAt', 'termsAcceptedAt', 'consentedAt', 'lastActiveAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const devices = await scope.db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select('platform')
    .where('userId', '=', userId)
    .execute();
  return {
    exportedAt: scope.now,
    ...me,
    user: { ...me.user, ...account },
    verification: { ...(await findRequest(scope, userId)), ...me.verification },
    notifications: await loadNotificationSettings(scope, userId),
    devices,
    discoverAlert: await hasAlert(scope, userId),
  };
}

/**
 * Other people's words, swipes, blocks and reports are theirs, and are left out.
 * @param {Scope} scope
 * @param {string} userId
 */
function listsOf(scope, userId) {
  /** @type {(table: string, owner: string, key: string, columns: string) => ReturnType<typeof readPages>} */
  const own = (table, owner, key, columns) =>
    readPages(
      scope,
      (last) => sql`
        select ${sql.raw(columns)}, ${sql.ref(key)} as page_key from ${sql.table(table)}
        where ${sql.ref(owner)} = ${userId} and ${last ? sql`${sql.ref(key)} > ${last.pageKey}` : sql`true`}
        order by page_key`,
    );
  const gift =
    'id, gift_type_id, charity_id, credits_spent, pledge_amount, pledge_currency, created_at';
  // As in the API, a withdrawn gift has expired for its recipient, or it would reveal a block.
  const asRecipientSees = `case when withdrawn_for is null then status else 'expired' end as status,
    case when withdrawn_for is null then responded_at end as responded_at`;

  const messages = readPages(
    scope,
    ({ matchId = NIL_UUID, pageKey = 0 } = {}) => sql`
      select match_id, body, sent_at, seq as page_key
      from (select id from match_sides where user_id = ${userId} and id >= ${matchId} order by id) chat,
      lateral (
        select * from messages
        where match_id = chat.id and sender_id = ${userId}
          and seq > case chat.id when ${matchId} then ${pageKey}::int else 0 end
        order by seq limit ${PAGE_SIZE}
      ) sent
      order by chat.id, seq`,
  );

  return {
    formerNames: own('former_names', 'user_id', 'seq', 'display_name, replaced_at'),
    swipes: own('swipes', 'swiper_id', 'target_id', 'target_id, action, created_at'),
    giftsSent: own(
      'gifts',
      'sender_id',
      'seq',
      `${gift}, status, responded_at, recipient_id, note, withdrawn_for`,
    ),
    giftsReceived: own(
      'gifts',
      'recipient_id',
      'seq',
      `${gift}, ${asRecipientSees}, sender_id, quote, decline_reason`,
    ),
    matches: own('match_sides', 'user_id', 'id', 'id, other_id, origin, status, created_at'),
    messages,
    datesProposed: own(
      'date_plans',
      'proposed_by',
      'match_id',
      'match_id, place, starts_at, status',
    ),
    flaggedDatePlaces: readPages(
      scope,
      ({ matchId = NIL_UUID } = {}) => sql`
        select match_id, flagged_places from date_sides
        where user_id = ${userId} and flagged_places <> '{}' and match_id > ${matchId}
        order by match_id`,
    ),
    dateCheckIns: own('date_check_ins', 'user_id', 'id', 'other_id, starts_at, met, felt_safe'),
    credits: own(
      'credit_ledger',
      'user_id',
      'id',
      'delta, kind, gift_id, grant_reason, created_at',
    ),
    purchases: own('store_purchases', 'user_id', 'id', 'id, credits, refunded_share, granted_at'),
    notices: own('notices', 'user_id', 'seq', 'kind, details, created_at, seen_at'),
    blocks: own(
      'blocked_people',
      'blocker_id',
      'blocked_id',
      'blocked_id, display_name as blocked_name, created_at',
    ),
    sanctions: own('sanctions', 'user_id', 'id', 'kind, reason, created_at, ends_at, ended_at'),
    appeals: own('appeals', 'user_id', 'seq', 'text, status, answer, created_at'),
    reports: own('reports', 'reporter_id', 'seq', 'target_id, reason, text, status, created_at'),
  };
}

/**
 * @param {Scope} scope
 * @param {(last?: Row) => RawBuilder<unknown>} rowsAfter an ordered query that has a `page_key`
 * @returns {AsyncGenerator<Row[]>}
 */
async function* readPages({ db }, rowsAfter) {
  /** @type {Row | undefined} */
  let last;
  do {
    /** @type {RawBuilder<Row>} */
    const page = sql`${rowsAfter(last)} limit ${PAGE_SIZE}`;
    const { rows } = await page.execute(db);
    if (rows.length) yield rows.map(({ pageKey: _, ...row }) => row);
    last = rows[PAGE_SIZE - 1];
  } while (last);
}
