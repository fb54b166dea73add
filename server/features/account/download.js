import { sql } from 'kysely';
import { loadNotificationSettings } from '../push/settings.js';
import { findRequest } from '../verification/requests.js';
import { loadMe } from './me.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * Rows of a table: those that fit `where`, paged by the unique column `key`.
 * @typedef {{ table: string, where: Record<string, unknown>, key: string, columns: string }} Rows
 */

const PAGE_SIZE = 500;

/**
 * A member's data as JSON text, a page at a time, so that memory use does not grow with it.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function* downloadData(scope, userId) {
  yield JSON.stringify(await loadSummary(scope, userId)).slice(0, -1);
  for (const [name, pages] of Object.entries(listsOf(scope, userId))) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const rows of pages) {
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
    .select(['authSubject', 'createdAt', 'termsAcceptedAt', 'lastActiveAt'])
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
    readPages(scope, { table, where: { [owner]: userId }, key, columns });
  const gift = 'id, gift_type_id, charity_id, credits_spent, status, created_at, responded_at';

  async function* messages() {
    for await (const matches of own('match_sides', 'user_id', 'id', 'id')) {
      for (const { id } of matches) {
        const where = { matchId: id, senderId: userId };
        yield* readPages(scope, {
          table: 'messages',
          where,
          key: 'seq',
          columns: 'match_id, body, sent_at',
        });
      }
    }
  }

  return {
    swipes: own('swipes', 'swiper_id', 'target_id', 'target_id, action, created_at'),
    giftsSent: own('gifts', 'sender_id', 'seq', `${gift}, recipient_id, note`),
    giftsReceived: own('gifts', 'recipient_id', 'seq', `${gift}, sender_id`),
    matches: own('match_sides', 'user_id', 'id', 'id, other_id, origin, status, created_at'),
    messages: messages(),
    credits: own('credit_ledger', 'user_id', 'id', 'delta, kind, gift_id, created_at'),
    purchases: own('store_purchases', 'user_id', 'id', 'id, credits, refunded_share, granted_at'),
    blocks: own('blocks', 'blocker_id', 'blocked_id', 'blocked_id, created_at'),
    reports: own('reports', 'reporter_id', 'seq', 'target_id, reason, text, status, created_at'),
  };
}

/**
 * @param {Scope} scope
 * @param {Rows} rows
 * @returns {AsyncGenerator<Record<string, unknown>[]>}
 */
async function* readPages({ db }, { table, where, key, columns }) {
  const filters = Object.entries(where).map(
    ([column, value]) => sql`${sql.ref(column)} = ${value}`,
  );
  let pastLast = sql`true`;
  for (;;) {
    /** @type {RawBuilder<{ pageKey: unknown }>} */
    const page = sql`
      select ${sql.raw(columns)}, ${sql.ref(key)} as page_key from ${sql.table(table)}
      where ${sql.join([...filters, pastLast], sql` and `)}
      order by page_key limit ${PAGE_SIZE}`;
    const { rows } = await page.execute(db);
    if (rows.length) yield rows.map(({ pageKey: _, ...row }) => row);
    if (rows.length < PAGE_SIZE) return;
    pastLast = sql`${sql.ref(key)} > ${rows[PAGE_SIZE - 1].pageKey}`;
  }
}
