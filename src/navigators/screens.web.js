// Discover comes with the app, and each other screen is fetched when it is needed.
import { lazy } from 'react';

export { DiscoverScreen } from '../screens/Discover/DiscoverScreen';

/** @import { ComponentType } from 'react' */

/** @type {(() => Promise<unknown>)[]} */
const loaders = [];

/**
 * @template {string} Name
 * @template {Record<Name, ComponentType<never>>} Module
 * @param {Name} name
 * @param {() => Promise<Module>} load
 * @param {{ preload?: boolean }} [options]
 */
function onDemand(name, load, { preload = true } = {}) {
  if (preload) loaders.push(load);
  return lazy(async () => ({ default: /** @type {ComponentType} */ ((await load())[name]) }));
}

/** Fetches the rest ahead of need, so that they open at once and with no connection. */
export function preloadScreens() {
  Promise.allSettled(loaders.map((load) => load()));
}

export const WelcomeScreen = onDemand(
  'WelcomeScreen',
  () => import('../screens/Welcome/WelcomeScreen'),
);
export const OnboardingScreen = onDemand(
  'OnboardingScreen',
  () => import('../screens/Onboarding/OnboardingScreen'),
);
export const GiftsScreen = onDemand('GiftsScreen', () => import('../screens/Gifts/GiftsScreen'));
export const MatchesScreen = onDemand(
  'MatchesScreen',
  () => import('../screens/Matches/MatchesScreen'),
);
export const MyProfileScreen = onDemand(
  'MyProfileScreen',
  () => import('../screens/MyProfile/MyProfileScreen'),
);
export const ProfileDetailScreen = onDemand(
  'ProfileDetailScreen',
  () => import('../screens/ProfileDetail/ProfileDetailScreen'),
);
export const SendGiftScreen = onDemand(
  'SendGiftScreen',
  () => import('../screens/SendGift/SendGiftScreen'),
);
export const StoreScreen = onDemand('StoreScreen', () => import('../screens/Store/StoreScreen'));
export const CharityScreen = onDemand(
  'CharityScreen',
  () => import('../screens/Charity/CharityScreen'),
);
export const GiftWayScreen = onDemand(
  'GiftWayScreen',
  () => import('../screens/GiftWay/GiftWayScreen'),
);
export const CausesScreen = onDemand(
  'CausesScreen',
  () => import('../screens/Causes/CausesScreen'),
);
export const ChatScreen = onDemand('ChatScreen', () => import('../screens/Chat/ChatScreen'));
export const NoticesScreen = onDemand(
  'NoticesScreen',
  () => import('../screens/Notices/NoticesScreen'),
);
export const NotificationsScreen = onDemand(
  'NotificationsScreen',
  () => import('../screens/Settings/NotificationsScreen'),
);
export const PlanDateScreen = onDemand(
  'PlanDateScreen',
  () => import('../screens/PlanDate/PlanDateScreen'),
);
export const DateCheckInScreen = onDemand(
  'DateCheckInScreen',
  () => import('../screens/DateCheckIn/DateCheckInScreen'),
);
export const MatchMomentScreen = onDemand(
  'MatchMomentScreen',
  () => import('../screens/MatchMoment/MatchMomentScreen'),
);
export const ReportScreen = onDemand(
  'ReportScreen',
  () => import('../screens/Report/ReportScreen'),
);
export const ProfilePreviewScreen = onDemand(
  'ProfilePreviewScreen',
  () => import('../screens/ProfilePreview/ProfilePreviewScreen'),
);
export const EditProfileScreen = onDemand(
  'EditProfileScreen',
  () => import('../screens/EditProfile/EditProfileScreen'),
);
export const VideoScreen = onDemand('VideoScreen', () => import('../screens/Video/VideoScreen'));
export const VerificationScreen = onDemand(
  'VerificationScreen',
  () => import('../screens/Verification/VerificationScreen'),
);
export const ChangeEmailScreen = onDemand(
  'ChangeEmailScreen',
  () => import('../screens/ChangeEmail/ChangeEmailScreen'),
);
export const SettingsScreen = onDemand(
  'SettingsScreen',
  () => import('../screens/Settings/SettingsScreen'),
);
export const BlockedPeopleScreen = onDemand(
  'BlockedPeopleScreen',
  () => import('../screens/BlockedPeople/BlockedPeopleScreen'),
);
export const PastConnectionsScreen = onDemand(
  'PastConnectionsScreen',
  () => import('../screens/PastConnections/PastConnectionsScreen'),
);
export const WarningScreen = onDemand(
  'WarningScreen',
  () => import('../screens/Warning/WarningScreen'),
);

// Few ever see these, so nobody else fetches them.
export const AppealScreen = onDemand(
  'AppealScreen',
  () => import('../screens/Appeal/AppealScreen'),
  { preload: false },
);
export const ModeratorQueueScreen = onDemand(
  'ModeratorQueueScreen',
  () => import('../screens/ModeratorQueue/ModeratorQueueScreen'),
  { preload: false },
);
export const ModeratorMemberScreen = onDemand(
  'ModeratorMemberScreen',
  () => import('../screens/ModeratorMember/ModeratorMemberScreen'),
  { preload: false },
);
