import { findWarning } from '../moderation/sanctions.js';
import { findProfile, toOwnProfile } from '../profiles/ownProfile.js';
import { findRequest } from '../verification/requests.js';
import { findOwnVideo } from '../videos/videos.js';

/** @import { Me } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * @param {Scope} scope
 * @param {string} userId
 * @returns {Promise<Me>}
 */
export async function loadMe(scope, userId) {
  const [{ balance, consentedAt, ...user }, profile, video, request, warning] = await Promise.all([
    scope.db
      .selectFrom('users')
      .select(['id', 'role', 'email', 'balance', 'consentedAt'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    findProfile(scope, userId),
    findOwnVideo(scope, userId),
    findRequest(scope, userId),
    findWarning(scope, userId),
  ]);
  return {
    user,
    balance,
    profile: profile ? toOwnProfile(scope, profile) : null,
    needsConsent: Boolean(profile) && !consentedAt,
    video,
    warning,
    verification: { status: profile?.verification ?? 'none', reason: request?.reason ?? null },
    comparedPhotoPaths: profile?.comparedPhotoPaths ?? [],
  };
}
