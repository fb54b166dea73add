// The day after a date, each person is asked how it went. Only they can read their answers.
import { sql } from 'kysely';
import { DAY, before } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';
import { addNotices } from '../notices/add.js';

/** @import { CheckInAnswers, DateCheckIn } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Side } from './sides.js' */

const ASK_AFTER = DAY;
const BATCH = 200;

/**
 * @param {Tx} tx
 * @param {Side} side
 * @param {Date} startsAt
 */
export async function scheduleCheckIns({ db, now }, { matchId, userId, otherId }, startsAt) {
  /** @type {(asked: string, about: string) => import('kysely').InsertObject<import('../../platform/database/tables.js').DB, 'dateCheckIns'>} */
  const asking = (asked, about) => ({
    matchId,
    userId: asked,
    otherId: about,
    otherName: db.selectFrom('profiles').select('displayName').where('userId', '=', about),
    agreedAt: now,
    startsAt,
  });
  await db
    .insertInto('dateCheckIns')
    .values([asking(userId, otherId), asking(otherId, userId)])
    .execute();
}

/**
 * Once a date has begun, neither person can stop the other from being asked.
 * @param {Tx} tx
 * @param {string} matchId
 */
export async function cancelCheckIns({ db, now }, matchId) {
  await db
    .deleteFrom('dateCheckIns')
    .where('matchId', '=', matchId)
    .where('startsAt', '>', now)
    .execute();
}

/**
 * Resolves to how many were asked. A date whose match ended before it began is not asked about.
 * @param {Tx} tx
 */
export async function askDueCheckIns(tx) {
  /** @type {import('kysely').RawBuilder<{ id: string, matchId: string, userId: string }>} */
  const takeDue = sql`
    with due as materialized (
      select asked.id, closed_at < starts_at is true as was_called_off
      from date_check_ins asked join matches on matches.id = match_id
      where asked_at is null and starts_at <= ${before(tx.now, ASK_AFTER)}
      order by starts_at limit ${BATCH} for update of asked skip locked
    ), called_off as (
      delete from date_check_ins where id in (select id from due where was_called_off)
    )
    update date_check_ins set asked_at = ${tx.now}
    where id in (select id from due where not was_called_off)
    returning id, match_id, user_id`;
  const { rows } = await takeDue.execute(tx.db);
  const event = /** @type {const} */ ('check_in');
  // It names nobody, so it stays when the other person unmatches, blocks or leaves.
  const notices = rows.map(({ id, matchId, userId }) => ({
    userId,
    details: { matchId, event, checkInId: id },
  }));
  await addNotices(tx, 'date', notices);
  return rows.length;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
const askedOf = ({ db }, userId) =>
  db.selectFrom('dateCheckIns').where('userId', '=', userId).where('askedAt', 'is not', null);

/**
 * @param {Scope} scope
 * @param {Side} side
 */
export async function findOpenCheckIn(scope, { userId, matchId }) {
  const open = await askedOf(scope, userId)
    .select('id')
    .where('matchId', '=', matchId)
    .where('met', 'is', null)
    .orderBy('startsAt', 'desc')
    .executeTakeFirst();
  return open?.id ?? null;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} id
 * @returns {Promise<DateCheckIn>}
 */
export async function requireCheckIn(scope, userId, id) {
  const { matchId, otherId, otherName, startsAt, met, feltSafe } = await askedOf(scope, userId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return {
    id,
    matchId,
    person: { userId: otherId, displayName: otherName },
    startsAt: startsAt.toISOString(),
    answers: met === null || feltSafe === null ? null : { met, feltSafe },
  };
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} id
 * @param {CheckInAnswers} answers
 */
export async function answerCheckIn(tx, userId, id, { met, feltSafe }) {
  const checkIn = await requireCheckIn(tx, userId, id);
  await tx.db.updateTable('dateCheckIns').set({ met, feltSafe }).where('id', '=', id).execute();
  tx.notify(userId, 'date:updated', { matchId: checkIn.matchId });
  return { ...checkIn, answers: { met, feltSafe } };
}
