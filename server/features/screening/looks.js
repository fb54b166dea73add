// Photos that look alike share a "look". It is found once, when a photo arrives, so that every
// later question about look-alikes is a join on its id.
import { sql } from 'kysely';
import { takeLock } from '../../platform/database/locks.js';
import { anyOf } from '../../platform/database/sql.js';
import { keysOf, nearTo } from './fingerprint.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Media } from '../../platform/database/tables.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Fingerprint } from './fingerprint.js' */

/** In bits, of 256. Unrelated photos differ in about half. */
const ALIKE = 36;
/** A copy this close adds nothing to the index. */
const SAME = 8;
const MAX_ACCOUNTS_SHOWN = 50;

/**
 * The stored hashes that look like a picture.
 * @param {Pick<Scope, 'db'>} scope
 * @param {Fingerprint} fingerprint
 */
export async function findLookAlikes({ db }, { searchKeys, variants }) {
  /** @type {RawBuilder<{ lookId: number, hash: Uint8Array }>} */
  const query = sql`
    select look_id, hash from photo_hashes
    where id = any(array(select hash_id from photo_hash_keys where key = ${anyOf(searchKeys)}))`;
  const { rows } = await query.execute(db);
  const isAlike = nearTo(variants, ALIKE);
  return rows.filter(({ hash }) => isAlike(hash));
}

/**
 * Gives a photo the look of those that it resembles, or a new one.
 * @param {Tx} tx
 * @param {string} path
 * @param {Fingerprint} fingerprint
 */
export async function assignLook(tx, path, fingerprint) {
  const { db } = tx;
  const { hash } = fingerprint;
  // Two copies that arrive at once must find each other.
  await takeLock(db, 'photo looks');
  const alike = await findLookAlikes(tx, fingerprint);
  const [known, ...others] = new Set(alike.map(({ lookId }) => lookId));
  const lookId = known ?? (await newLookId(tx));
  if (others.length) await mergeLooks(tx, others, lookId);
  await db.updateTable('media').set({ lookId }).where('path', '=', path).execute();
  if (alike.map((stored) => stored.hash).some(nearTo(hash, SAME))) return;
  await db
    .insertInto('photoHashes')
    .values({ lookId, hash: Buffer.from(hash), keys: keysOf(hash) })
    .execute();
}

/**
 * @param {Tx} tx
 * @param {number[]} others
 * @param {number} lookId
 */
async function mergeLooks({ db }, others, lookId) {
  for (const table of /** @type {const} */ (['photoHashes', 'photoBans', 'media'])) {
    await db.updateTable(table).set({ lookId }).where('lookId', '=', anyOf(others)).execute();
  }
}

/** @param {Scope} scope */
async function newLookId({ db }) {
  /** @type {RawBuilder<number>} */
  const next = sql`nextval('photo_looks')`;
  return (await db.selectNoFrom(next.as('id')).executeTakeFirstOrThrow()).id;
}

/**
 * Why photos of this look are held, if they are.
 * @param {Scope} scope
 * @param {number} lookId
 * @returns {Promise<Media['hold']>}
 */
export async function findBan({ db }, lookId) {
  /** @type {RawBuilder<Media['hold']>} */
  const reason = sql`coalesce(
    (select max(reason) from photo_bans where look_id = ${lookId}),
    (select 'blocked_account' from media join users on users.id = owner_id
      where look_id = ${lookId} and is_barred(users) limit 1)
  )`;
  return (await db.selectNoFrom(reason.as('reason')).executeTakeFirstOrThrow()).reason;
}

/**
 * Other accounts, of any status, that have or had a photo that looks like one of this member's.
 * @param {Scope} scope
 * @param {string} userId
 * @returns {Promise<string[]>} their ids
 */
export async function accountsWithSamePhotos({ db }, userId) {
  const accounts = await db
    .selectFrom('media as mine')
    .innerJoin('media as theirs', 'theirs.lookId', 'mine.lookId')
    .innerJoin('users', 'users.id', 'theirs.ownerId')
    .select('users.id')
    .distinct()
    .where('mine.ownerId', '=', userId)
    .where('users.id', '<>', userId)
    .where('users.erasedAt', 'is', null)
    .where('mine.state', '<>', 'uploaded')
    .where('theirs.state', '<>', 'uploaded')
    .limit(MAX_ACCOUNTS_SHOWN)
    .execute();
  return accounts.map(({ id }) => id);
}
