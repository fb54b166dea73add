import { randomUUID } from 'node:crypto';
import { COMMUNITY_RULES } from '../../../src/common/rules/index.js';
import { anyOf } from '../../platform/database/sql.js';
import { closePhotoFlags } from '../flags/flags.js';
import { pinMedia } from '../media/pins.js';
import { addNotice } from '../notices/add.js';
import { findProfile } from '../profiles/ownProfile.js';
import { detailsOf } from '../safety/evidence.js';
import { removePhotos, restorePhotos } from '../screening/verdicts.js';
import { decideVideo, restoreVideo } from '../videos/videos.js';
import { logDecision } from './log.js';

/** @import { CommunityRule, Removal, RestrictedPart } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { ProfileRow } from '../profiles/ownProfile.js' */
/** @import { Ruling } from './log.js' */

/**
 * What a removal took away, as it was.
 * @typedef {object} Removed
 * @property {string[]} photoPaths
 * @property {string[]} takenDownPaths those photos that their owner had already removed
 * @property {string} [videoPath]
 * @property {string} [displayName]
 * @property {string} [bio]
 * @property {Pick<ProfileRow, 'work' | 'causeNotes'>} [details]
 * @property {{ id: string, note: string | null }[]} giftNotes
 */

const BLANK = Object.freeze({ displayName: 'Member', bio: '', work: '', causeNotes: {} });

/**
 * A removal outside any case, as from the Photos tab or a member's page.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {Removal} removal
 * @param {Ruling & { rule: CommunityRule }} ruling
 * @returns {Promise<boolean>} whether any of it was there
 */
export async function removeByModerator(tx, userId, removal, ruling) {
  const id = randomUUID();
  const removed = await removeParts(tx, userId, removal, { decisionId: id, rule: ruling.rule });
  const action = describeRemoved(removed).join(', ');
  if (!action) return false;
  await closePhotoFlags(tx, removed.photoPaths, { upheld: true });
  const reason = ruling.reason ?? COMMUNITY_RULES[ruling.rule];
  await logDecision(tx, { ...ruling, reason }, { id, action, userId, undo: { removed } });
  return true;
}

/**
 * Takes parts off a profile and tells its owner the rule. The moderator's own words are not passed
 * on, since they could point to who reported. Photos that are not this member's are skipped.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {Removal} removal
 * @param {{ decisionId: string, rule: CommunityRule }} decision
 * @returns {Promise<Removed>}
 */
export async function removeParts(tx, userId, removal, { decisionId, rule }) {
  const reason = COMMUNITY_RULES[rule];
  const profile = await findProfile(tx, userId);
  const videoPath = (removal.video && profile?.approvedVideoPath) || undefined;
  const photos = await tx.db
    .selectFrom('media')
    .select('path')
    .where((eb) => eb.and({ ownerId: userId, kind: 'photo' }))
    .where('path', '=', anyOf(removal.photoPaths ?? []))
    .execute();
  const photoPaths = photos.map(({ path }) => path);
  await pinMedia(tx, decisionId, videoPath ? [...photoPaths, videoPath] : photoPaths);
  await removePhotos(tx, userId, photoPaths);
  if (videoPath) await decideVideo(tx, userId, { approved: false, reason });

  const removed = {
    photoPaths,
    takenDownPaths: photoPaths.filter((path) => !profile?.photoPaths.includes(path)),
    videoPath,
    ...(profile && (await blankTexts(tx, profile, removal))),
    giftNotes: removal.giftNotes ? await removeFlaggedNotes(tx, userId) : [],
  };
  const parts = partsOf(removed);
  if (parts.length) await addNotice(tx, userId, 'removal', { parts, reason });
  return removed;
}

/**
 * @param {Tx} tx
 * @param {ProfileRow} profile
 * @param {Removal} removal
 */
async function blankTexts(tx, profile, removal) {
  const { userId, displayName, bio, work, causeNotes } = profile;
  const texts = {
    ...(removal.displayName && displayName !== BLANK.displayName && { displayName }),
    ...(removal.bio && bio && { bio }),
  };
  const details = removal.details && detailsOf(profile).length ? { work, causeNotes } : undefined;
  const fields = /** @type {(keyof typeof BLANK)[]} */ (Object.keys({ ...texts, ...details }));
  await setTexts(tx, userId, Object.fromEntries(fields.map((field) => [field, BLANK[field]])));
  return { ...texts, details };
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {Partial<ProfileRow>} texts
 */
async function setTexts({ db, notify }, userId, texts) {
  if (!Object.keys(texts).length) return;
  await db.updateTable('profiles').set(texts).where('userId', '=', userId).execute();
  notify(userId, 'me:changed', {});
}

/**
 * @param {Tx} tx
 * @param {string} senderId
 */
async function removeFlaggedNotes({ db }, senderId) {
  const flagged = db
    .selectFrom('flags')
    .select('text')
    .where((eb) => eb.and({ userId: senderId, field: 'giftNote' }))
    .where('resolvedAt', 'is', null);
  const gifts = await db
    .selectFrom('gifts')
    .select(['id', 'note'])
    .where('senderId', '=', senderId)
    .where('note', 'in', flagged)
    .execute();
  await db
    .updateTable('gifts')
    .set({ note: null })
    .where('id', '=', anyOf(gifts.map(({ id }) => id)))
    .execute();
  return gifts;
}

/**
 * Puts back what was removed, wherever the member has not put something else.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {Removed} removed
 * @returns {Promise<RestrictedPart[]>} what came back
 */
export async function restoreParts(tx, userId, removed) {
  const profile = await findProfile(tx, userId);
  if (!profile) return [];
  const { displayName, bio, details, videoPath, giftNotes } = removed;
  const texts = {
    ...(displayName && profile.displayName === BLANK.displayName && { displayName }),
    ...(bio && !profile.bio && { bio }),
  };
  const freeDetails = detailsOf(profile).length ? undefined : details;
  await setTexts(tx, userId, { ...texts, ...freeDetails });
  for (const { id, note } of giftNotes) {
    // An erased recipient's gifts have no notes, and no `clientId` either.
    const gift = tx.db.updateTable('gifts').where('id', '=', id).where('clientId', 'is not', null);
    await gift.set({ note }).execute();
  }
  return partsOf({
    ...texts,
    details: freeDetails,
    giftNotes,
    photoPaths: await restorePhotos(tx, userId, removed.photoPaths, removed.takenDownPaths),
    videoPath: videoPath && (await restoreVideo(tx, userId, videoPath)) ? videoPath : undefined,
  });
}

/**
 * @param {Omit<Removed, 'takenDownPaths'>} removed
 * @returns {RestrictedPart[]}
 */
function partsOf({ photoPaths, videoPath, displayName, bio, details, giftNotes }) {
  const present = {
    photo: photoPaths.length,
    displayName,
    bio,
    details,
    giftNotes: giftNotes.length,
    video: videoPath,
  };
  return /** @type {(keyof typeof present)[]} */ (Object.keys(present)).filter(
    (part) => present[part],
  );
}

/** @type {Partial<Record<RestrictedPart, string>>} */
const LOG_NAMES = { displayName: 'name', giftNotes: 'gift note' };

/**
 * For the log, such as `['photo removed', 'bio removed']`.
 * @param {Removed} removed
 */
export const describeRemoved = (removed) =>
  partsOf(removed).map((part) => `${LOG_NAMES[part] ?? part} removed`);
