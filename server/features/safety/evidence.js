import { DAY, before } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { placesProposed } from '../dates/evidence.js';
import { unpinMedia } from '../media/pins.js';
import { requireProfile } from '../profiles/ownProfile.js';

/** @import { ExpressionOrFactory, SqlBool } from 'kysely' */
/** @import { Evidence } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { DB } from '../../platform/database/tables.js' */

/**
 * @typedef {object} FiledProfile
 * @property {string} displayName
 * @property {string} bio
 * @property {string[]} details
 * @property {string[]} photoPaths
 * @property {string | null} videoPath
 */

/**
 * As it is stored. A report from 1.0.0 has no profile and no places.
 * @typedef {Pick<Evidence, 'messages' | 'giftNote'> & { profile?: FiledProfile, datePlaces?: string[] }} FiledEvidence
 */

const COPIED_MESSAGES = 1000;
export const EVIDENCE_LIFETIME = 90 * DAY;

/**
 * A profile's free text, apart from the name and the bio.
 * @param {{ work: string, causeNotes: Record<string, string | undefined> }} profile
 */
export const detailsOf = ({ work, causeNotes }) =>
  [work, ...Object.values(causeNotes)].flatMap((text) => text || []);

/**
 * The target's profile as others see it, the pair's chat, even a closed one, and the target's
 * latest gift note and places for a date.
 * @param {Scope} scope
 * @param {string} reporterId
 * @param {string} targetId
 * @param {string[]} messageIds those that the reporter points at
 * @returns {Promise<Required<FiledEvidence>>}
 */
export async function gatherEvidence(scope, reporterId, targetId, messageIds) {
  const profile = await requireProfile(scope, targetId);
  const gift = await scope.db
    .selectFrom('gifts')
    .select('note')
    .where((eb) => eb.and({ senderId: targetId, recipientId: reporterId }))
    .where('note', 'is not', null)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    messages: await copyChat(scope, reporterId, targetId, messageIds),
    giftNote: gift?.note ?? null,
    datePlaces: await placesProposed(scope, targetId, reporterId),
    profile: {
      displayName: profile.displayName,
      bio: profile.bio,
      details: detailsOf(profile),
      photoPaths: profile.shownPhotoPaths,
      videoPath: profile.approvedVideoPath,
    },
  };
}

/**
 * The latest messages. Those pointed at come however old they are, so padding cannot push them out.
 * @param {Scope} scope
 * @param {string} reporterId
 * @param {string} targetId
 * @param {string[]} messageIds
 */
async function copyChat({ db }, reporterId, targetId, messageIds) {
  const match = db
    .selectFrom('matchSides')
    .select('id')
    .where((eb) => eb.and({ userId: reporterId, otherId: targetId }));
  const chat = db
    .selectFrom('messages')
    .select(['id', 'seq', 'senderId', 'body', 'sentAt'])
    .where('matchId', '=', match);
  const pointed = messageIds.length ? await chat.where('id', '=', anyOf(messageIds)).execute() : [];
  const latest = await chat
    .where((eb) => eb.not(eb('id', '=', anyOf(messageIds))))
    .orderBy('seq', 'desc')
    .limit(COPIED_MESSAGES - pointed.length)
    .execute();
  return [...pointed, ...latest]
    .sort((one, other) => one.seq - other.seq)
    .map(({ id, senderId, body, sentAt }) => ({
      fromTarget: senderId === targetId,
      body,
      sentAt: sentAt.toISOString(),
      ...(messageIds.includes(id) && { pointedAt: true }),
    }));
}

/**
 * Erases the evidence of resolved reports, unless it is on hold.
 * @param {Tx} tx
 * @param {ExpressionOrFactory<DB, 'reports', SqlBool>} which
 */
async function eraseEvidence(tx, which) {
  const erased = await tx.db
    .updateTable('reports')
    .set({ evidence: null })
    .where(which)
    .where((eb) => eb.and({ status: 'resolved', onHold: false }))
    .where('evidence', 'is not', null)
    .returning('id')
    .execute();
  await unpinMedia(
    tx,
    erased.map(({ id }) => id),
  );
}

/**
 * What erasing an account does to reports. Evidence that is still needed stays, and the job erases
 * it once the report is resolved. What others wrote about the member stays for its usual time.
 * @param {Tx} tx
 * @param {string} userId
 */
export async function eraseReportsOf(tx, userId) {
  await eraseEvidence(tx, (eb) => eb.or({ reporterId: userId, targetId: userId }));
  await tx.db
    .updateTable('reports')
    .set({ text: null })
    .where((eb) => eb.and({ reporterId: userId, onHold: false }))
    .execute();
}

/** @type {import('../../platform/jobs.js').Job} */
export const forgetOldEvidence = {
  name: 'forget old evidence',
  everySeconds: 3600,
  run: ({ transact }) =>
    transact(async (tx) => {
      const resolvedBy = before(tx.now, EVIDENCE_LIFETIME);
      await eraseEvidence(tx, (eb) =>
        eb.or([
          eb('resolvedAt', '<=', resolvedBy),
          eb.exists(
            eb
              .selectFrom('users')
              .select('users.id')
              .where('users.id', 'in', [eb.ref('reporterId'), eb.ref('targetId')])
              .where('erasedAt', 'is not', null),
          ),
        ]),
      );
      await tx.db
        .updateTable('reports')
        .set({ text: null })
        .where('text', 'is not', null)
        .where('resolvedAt', '<=', resolvedBy)
        .where('onHold', '=', false)
        .execute();
    }),
};
