import { sql } from 'kysely';
import { findRequest } from '../verification/requests.js';
import { loadMe } from './me.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */

const PAGE_SIZE = 500;

/**
 * Each list in the download: its table, the column that names the member, a unique column to page
 * by, and what is shown. Other people's words and doings are theirs, and are left out.
 * @type {Record<string, [table: string, owner: string, key: string, columns: string]>}
 */
const LISTS = {
  swipes: ['swipes', 'swiper_id', 'target_id', 'target_id, action, created_at'],
  giftsSent: [
    'gifts',
    'sender_id',
    'seq',
    'id, recipient_id, gift_type_id, charity_id, note, credits_spent, status, created_at',
  ],
  giftsReceived: [
    'gifts',
    'recipient_id',
    'seq',
    'id, sender_id, gift_type_id, charity_id, status, created_at, responded_at',
  ],
  matches: ['match_sides', 'user_id', 'id', 'id, other_id, origin, status, created_at'],
  messages: ['messages', 'sender_id', 'client_id', 'id, match_id, seq, body, sent_at'],
  credits: [
    'credit_ledger',
    'user_id',
    'id',
    'delta, reason, kind, gift_id, store_transaction_id, created_at',
  ],
  blocks: ['blocks', 'blocker_id', 'blocked_id', 'blocked_id, created_at'],
  reports: ['reports', 'reporter_id', 'seq', 'target_id, reason, text, status, created_at'],
};

/**
 * A member's data as JSON text, a page at a time, so that memory use does not grow with it.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function* downloadData(scope, userId) {
  yield JSON.stringify(await loadSummary(scope, userId)).slice(0, -1);
  for (const [name, list] of Object.entries(LISTS)) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const rows of readPages(scope, userId, list)) {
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
  return {
    exportedAt: scope.now,
    ...me,
    user: { ...me.user, ...account },
    verification: { ...(await findRequest(scope, userId)), ...me.verification },
  };
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {(typeof LISTS)[string]} list
 */
async function* readPages({ db }, userId, [table, owner, key, columns]) {
  let pastLast = sql`true`;
  for (;;) {
    /** @type {RawBuilder<{ pageKey: unknown }>} */
    const page = sql`
      select ${sql.raw(columns)}, ${sql.ref(key)} as page_key from ${sql.table(table)}
      where ${sql.ref(owner)} = ${userId} and ${pastLast}
      order by page_key limit ${PAGE_SIZE}`;
    const { rows } = await page.execute(db);
    if (rows.length) yield rows.map(({ pageKey: _, ...row }) => row);
    if (rows.length < PAGE_SIZE) return;
    pastLast = sql`${sql.ref(key)} > ${rows[PAGE_SIZE - 1].pageKey}`;
  }
}
