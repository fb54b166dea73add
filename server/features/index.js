import { warnOldAddresses } from './account/changeEmail.js';
import { eraseDeletedAccounts } from './account/erase.js';
import { accountRoutes } from './account/routes.js';
import { appealRoutes } from './appeals/routes.js';
import { forgetOldSignIns } from './auth/jobs.js';
import { endExpiredReviews } from './auth/reviewSignIns.js';
import { authRoutes } from './auth/routes.js';
import { charityRoutes } from './charities/routes.js';
import { remindToReply } from './chat/reminders.js';
import { eraseClosedChats } from './chat/retention.js';
import { chatRoutes } from './chat/routes.js';
import { creditRoutes } from './credits/routes.js';
import { unlistAbsentMembers } from './discovery/absence.js';
import { alertToNewPeople } from './discovery/alerts.js';
import { dateJobs } from './dates/jobs.js';
import { dateRoutes } from './dates/routes.js';
import { clearLapsedSwipes } from './discovery/lapsedSwipes.js';
import { discoveryRoutes } from './discovery/routes.js';
import { countCities } from './figures/cities.js';
import { figureRoutes } from './figures/routes.js';
import { expireGifts, warnOfExpiringGifts } from './gifts/jobs.js';
import { giftRoutes } from './gifts/routes.js';
import { impactRoutes } from './impact/routes.js';
import { matchRoutes } from './matches/routes.js';
import { mediaRoutes } from './media/routes.js';
import { sweepScratchFolders } from './media/scratch.js';
import { processStoredPhotos } from './media/storedPhotos.js';
import { sweepMedia } from './media/sweep.js';
import { moderationJobs } from './moderation/jobs.js';
import { moderatedMemberRoutes } from './moderation/memberRoutes.js';
import { moderationRoutes } from './moderation/routes.js';
import { noticeRoutes } from './notices/routes.js';
import { payoutRoutes } from './payouts/routes.js';
import { placeRoutes } from './places/routes.js';
import { pledgeRoutes } from './pledges/routes.js';
import { profileRoutes } from './profiles/routes.js';
import { catchUpJobs } from './purchases/jobs.js';
import { purchaseRoutes } from './purchases/routes.js';
import { forgetEndedDevices } from './push/devices.js';
import { pushRoutes } from './push/routes.js';
import { forgetOldOutcomes } from './requests/outcomes.js';
import { requestRoutes } from './requests/routes.js';
import { forgetOldEvidence } from './safety/evidence.js';
import { safetyRoutes } from './safety/routes.js';
import { photoReviewRoutes } from './screening/routes.js';
import { serviceRoutes } from './service/routes.js';
import { revokeAppleTokens } from './socialSignIn/appleTokens.js';
import { forgetOldNonces } from './socialSignIn/nonces.js';
import { socialSignInRoutes } from './socialSignIn/routes.js';
import { verificationRoutes } from './verification/routes.js';
import { videoRoutes } from './videos/routes.js';

/** @import { Context } from '../platform/context.js' */
/** @import { Api } from '../platform/http/server.js' */
/** @import { Job } from '../platform/jobs.js' */

/** @typedef {(api: Api, context: Context) => void} Routes */

/** @type {Routes[]} */
export const ROUTES = [
  serviceRoutes,
  figureRoutes,
  requestRoutes,
  authRoutes,
  socialSignInRoutes,
  pushRoutes,
  noticeRoutes,
  accountRoutes,
  profileRoutes,
  placeRoutes,
  mediaRoutes,
  discoveryRoutes,
  giftRoutes,
  matchRoutes,
  chatRoutes,
  dateRoutes,
  creditRoutes,
  purchaseRoutes,
  charityRoutes,
  pledgeRoutes,
  payoutRoutes,
  impactRoutes,
  videoRoutes,
  verificationRoutes,
  safetyRoutes,
  moderationRoutes,
  photoReviewRoutes,
  moderatedMemberRoutes,
  appealRoutes,
];

/** @type {Job[]} */
export const JOBS = [
  countCities,
  expireGifts,
  warnOfExpiringGifts,
  forgetOldSignIns,
  endExpiredReviews,
  ...dateJobs,
  forgetOldNonces,
  forgetOldOutcomes,
  revokeAppleTokens,
  forgetEndedDevices,
  remindToReply,
  eraseClosedChats,
  ...catchUpJobs,
  sweepMedia,
  processStoredPhotos,
  sweepScratchFolders,
  forgetOldEvidence,
  ...moderationJobs,
  eraseDeletedAccounts,
  warnOldAddresses,
  clearLapsedSwipes,
  unlistAbsentMembers,
  alertToNewPeople,
];
