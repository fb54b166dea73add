// Discover comes with the app, and the other screens are fetched when one is needed.
import { lazy, useState } from 'react';

export { DiscoverScreen } from '../screens/Discover/DiscoverScreen';

/** @import { ComponentType } from 'react' */

/**
 * `load` fetches a file of screens, and `screen` gives one of them at once.
 * @template {Record<string, ComponentType<never>>} Screens
 * @param {() => Promise<Screens>} fetchFile
 */
function onDemand(fetchFile) {
  /** @type {Screens | undefined} */
  let loaded;
  const load = async () => (loaded = await fetchFile());

  /** @param {keyof Screens} name */
  function screen(name) {
    const from = (/** @type {Screens} */ file) => /** @type {ComponentType} */ (file[name]);
    const Fetched = lazy(async () => ({ default: from(await load()) }));
    return function OnDemand(/** @type {object} */ props) {
      // `lazy` alone would show the spinner for 300 ms even when the file is already here.
      const [Screen] = useState(() => (loaded ? from(loaded) : Fetched));
      return <Screen {...props} />;
    };
  }
  return { load, screen };
}

const members = onDemand(() => import('./memberScreens'));

/** Fetches the members' screens ahead of need, so that they open at once and with no connection. */
export function preloadScreens() {
  members.load().catch(() => {});
}

export const OnboardingScreen = members.screen('OnboardingScreen');
export const GiftsScreen = members.screen('GiftsScreen');
export const MatchesScreen = members.screen('MatchesScreen');
export const MyProfileScreen = members.screen('MyProfileScreen');
export const ProfileDetailScreen = members.screen('ProfileDetailScreen');
export const SendGiftScreen = members.screen('SendGiftScreen');
export const StoreScreen = members.screen('StoreScreen');
export const CausesScreen = members.screen('CausesScreen');
export const CharityScreen = members.screen('CharityScreen');
export const GiftWayScreen = members.screen('GiftWayScreen');
export const ChatScreen = members.screen('ChatScreen');
export const NoticesScreen = members.screen('NoticesScreen');
export const NotificationsScreen = members.screen('NotificationsScreen');
export const PlanDateScreen = members.screen('PlanDateScreen');
export const DateCheckInScreen = members.screen('DateCheckInScreen');
export const MatchMomentScreen = members.screen('MatchMomentScreen');
export const ReportScreen = members.screen('ReportScreen');
export const ProfilePreviewScreen = members.screen('ProfilePreviewScreen');
export const EditProfileScreen = members.screen('EditProfileScreen');
export const VideoScreen = members.screen('VideoScreen');
export const VerificationScreen = members.screen('VerificationScreen');
export const ChangeEmailScreen = members.screen('ChangeEmailScreen');
export const SettingsScreen = members.screen('SettingsScreen');
export const BlockedPeopleScreen = members.screen('BlockedPeopleScreen');
export const PastConnectionsScreen = members.screen('PastConnectionsScreen');
export const WarningScreen = members.screen('WarningScreen');

export const WelcomeScreen = onDemand(() => import('../screens/Welcome/WelcomeScreen')).screen(
  'WelcomeScreen',
);

// Few ever see these, so nobody else fetches them.
export const AppealScreen = onDemand(() => import('../screens/Appeal/AppealScreen')).screen(
  'AppealScreen',
);
export const ModeratorQueueScreen = onDemand(
  () => import('../screens/ModeratorQueue/ModeratorQueueScreen'),
).screen('ModeratorQueueScreen');
export const ModeratorMemberScreen = onDemand(
  () => import('../screens/ModeratorMember/ModeratorMemberScreen'),
).screen('ModeratorMemberScreen');
