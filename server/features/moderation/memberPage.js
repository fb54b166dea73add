import { sql } from 'kysely';
import { cleanEmail, cleanLine } from '../../../src/common/rules/index.js';
import { MINUTE, before } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { toPage } from '../../platform/http/paging.js';
import { UUID_PATTERN } from '../../platform/http/schemas.js';
import { accountsOnMailbox, hashMailbox } from '../auth/mailbox.js';
import { photoUrls } from '../media/urls.js';
import { accountsWithSamePhotos } from '../screening/looks.js';
import { loadMembers } from './reviewedMembers.js';

/** @import { InferResult } from 'kysely' */
/** @import { FoundMember, MemberPage, Page, PastDecision } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

const LOOK_UPS = /** @type {const} */ (['looked up', 'found in a search']);
/** A page that refreshes after each action is still one visit. */
const ONE_VISIT = 10 * MINUTE;
const LINKED_SHOWN = 50;

/** @param {Scope} scope */
const selectFound = ({ db }) =>
  db
    .selectFrom('users')
    .leftJoin('profiles', 'userId', 'id')
    .select(['id', 'displayName', 'city', 'photoPaths', 'status', 'createdAt'])
    .where('erasedAt', 'is', null);

/**
 * @param {Scope} scope
 * @param {InferResult<ReturnType<typeof selectFound>>} rows
 * @returns {FoundMember[]}
 */
const toFound = (scope, rows) =>
  rows.map(({ id, photoPaths, createdAt, ...member }) => ({
    ...member,
    userId: id,
    joinedAt: createdAt.toISOString(),
    thumbnailUrl: photoPaths?.[0]
      ? photoUrls(scope, photoPaths[0], 'moderator').thumbnailUrl
      : null,
  }));

/**
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {(typeof LOOK_UPS)[number]} action
 * @param {string[]} userIds
 */
async function logLookUp({ db, now }, moderatorId, action, userIds) {
  await sql`
    insert into decisions (moderator_id, user_id, action, created_at)
    select ${moderatorId}, member, ${action}, ${now} from unnest(${userIds}::uuid[]) member
    where not exists (
      select from decisions
      where user_id = member and moderator_id = ${moderatorId} and action = ${action}
        and created_at > ${before(now, ONE_VISIT)}
    )`.execute(db);
}

/**
 * By id, by any address of a mailbox, or by how a name begins.
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {PageRequest & { q: string }} search whose cursor is a count of rows to skip
 * @returns {Promise<Page<FoundMember>>}
 */
export async function searchMembers(scope, moderatorId, { q, cursor, limit }) {
  const skip = Number(cursor ?? 0);
  const [name, address] = [cleanLine(q), cleanEmail(q)];
  const storedName = sql`lower(display_name) collate "C"`;
  let query = selectFound(scope).where('id', '<>', moderatorId);
  if (new RegExp(`^${UUID_PATTERN}$`).test(address)) query = query.where('id', '=', address);
  else if (/^\S+@\S+$/.test(address)) {
    query = query.where('mailboxHash', '=', hashMailbox(scope.keys, address)).orderBy('number');
  } else {
    query = query
      .where(storedName, '>=', sql`lower(${name})`)
      .where(storedName, '<', sql`lower(${name}) || ${'\u{10FFFF}'}`)
      .orderBy(storedName)
      .orderBy('userId');
  }
  const rows = name
    ? await query
        .offset(skip)
        .limit(limit + 1)
        .execute()
    : [];
  const page = toPage(toFound(scope, rows), limit, () => skip + limit);
  await logLookUp(
    scope,
    moderatorId,
    'found in a search',
    page.items.map(({ userId }) => userId),
  );
  return page;
}

/**
 * Logs the look-up, or refuses it.
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {string} userId
 */
export async function lookUp(scope, moderatorId, userId) {
  if (userId === moderatorId) {
    throw new Refusal('forbidden', { message: 'You cannot moderate your own account.' });
  }
  const account = await scope.db
    .selectFrom('users')
    .select(['status', 'role', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', { message: 'There is no such account.' }),
    );
  await logLookUp(scope, moderatorId, 'looked up', [userId]);
  return account;
}

/**
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {string} userId
 * @returns {Promise<MemberPage>}
 */
export async function loadMemberPage(scope, moderatorId, userId) {
  const { createdAt, ...account } = await lookUp(scope, moderatorId, userId);
  const others = selectFound(scope).where('id', '<>', userId).orderBy('number').limit(LINKED_SHOWN);
  const sharingPhotos = await accountsWithSamePhotos(scope, userId);
  const [members, sameMailbox, samePhotos, sanctions] = await Promise.all([
    loadMembers(scope, [userId]),
    others.where('id', 'in', accountsOnMailbox(scope, userId)).execute(),
    others.where('id', '=', anyOf(sharingPhotos)).execute(),
    scope.db
      .selectFrom('sanctions')
      .select(['id', 'kind', 'reason', 'createdAt', 'endsAt'])
      .where('userId', 'in', accountsOnMailbox(scope, userId))
      .where((eb) => eb('userId', '=', userId).or('kind', '<>', 'warning'))
      .where('endedAt', 'is', null)
      .orderBy('createdAt')
      .execute(),
  ]);
  return {
    ...account,
    userId,
    joinedAt: createdAt.toISOString(),
    member: members.get(userId) ?? null,
    sameMailbox: toFound(scope, sameMailbox),
    samePhotos: toFound(scope, samePhotos),
    sanctions: sanctions.map(({ endsAt, ...sanction }) => ({
      ...sanction,
      createdAt: sanction.createdAt.toISOString(),
      until: endsAt?.toISOString() ?? null,
    })),
  };
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page
 * @returns {Promise<Page<PastDecision>>} newest first
 */
export async function listHistory({ db }, userId, { cursor, limit }) {
  const rows = await db
    .selectFrom('decisions')
    .leftJoin('users as moderator', 'moderator.id', 'moderatorId')
    .select(['decisions.id', 'seq', 'action', 'reason', 'decisions.createdAt', 'reversedAt'])
    .select(['moderatorId', 'email'])
    .select(
      sql`undo is not null and not exists (
      select from sanctions
      where id = (undo ->> 'imposed')::uuid and kind <> 'warning' and ended_at is not null
    )`.as('reversible'),
    )
    .where('userId', '=', userId)
    .where('action', 'not in', LOOK_UPS)
    .$if(Boolean(cursor), (query) => query.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.seq);
  return {
    items: items.map(({ moderatorId, email, createdAt, reversedAt, reversible, ...decision }) => ({
      ...decision,
      by: moderatorId ? (email ?? 'a moderator') : 'the operator',
      createdAt: createdAt.toISOString(),
      reversed: reversedAt !== null,
      reversible: Boolean(reversible),
    })),
    nextCursor,
  };
}
