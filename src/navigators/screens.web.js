// Discover comes with the app, and the other screens are fetched when one is needed.
import { onDemand } from './onDemand.web';

const welcome = onDemand(() => import('../screens/Welcome/WelcomeScreen'));
const members = onDemand(() => import('./memberScreens'));
// Few ever see these, so nobody else fetches them.
const appeal = onDemand(() => import('../screens/Appeal/AppealScreen'));
const queue = onDemand(() => import('../screens/ModeratorQueue/ModeratorQueueScreen'));
const memberPage = onDemand(() => import('../screens/ModeratorMember/ModeratorMemberScreen'));

/** Fetches the members' screens ahead of need, so that they open at once and with no connection. */
export function preloadScreens() {
  members.load().catch(() => {});
}

export { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
export const WelcomeScreen = welcome.screen('WelcomeScreen');
export const AppealScreen = appeal.screen('AppealScreen');
export const ModeratorQueueScreen = queue.screen('ModeratorQueueScreen');
export const ModeratorMemberScreen = memberPage.screen('ModeratorMemberScreen');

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
