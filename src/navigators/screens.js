// Every screen. Metro's inline requires run each file only when its screen is first shown.
export { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
export { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
export { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
export { GiftsScreen } from '../screens/Gifts/GiftsScreen';
export { MatchesScreen } from '../screens/Matches/MatchesScreen';
export { MyProfileScreen } from '../screens/MyProfile/MyProfileScreen';
export { ProfileDetailScreen } from '../screens/ProfileDetail/ProfileDetailScreen';
export { SendGiftScreen } from '../screens/SendGift/SendGiftScreen';
export { StoreScreen } from '../screens/Store/StoreScreen';
export { CausesScreen } from '../screens/Causes/CausesScreen';
export { CharityScreen } from '../screens/Charity/CharityScreen';
export { GiftWayScreen } from '../screens/GiftWay/GiftWayScreen';
export { ChatScreen } from '../screens/Chat/ChatScreen';
export { NoticesScreen } from '../screens/Notices/NoticesScreen';
export { NotificationsScreen } from '../screens/Settings/NotificationsScreen';
export { PlanDateScreen } from '../screens/PlanDate/PlanDateScreen';
export { DateCheckInScreen } from '../screens/DateCheckIn/DateCheckInScreen';
export { MatchMomentScreen } from '../screens/MatchMoment/MatchMomentScreen';
export { ReportScreen } from '../screens/Report/ReportScreen';
export { ProfilePreviewScreen } from '../screens/ProfilePreview/ProfilePreviewScreen';
export { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
export { VideoScreen } from '../screens/Video/VideoScreen';
export { VerificationScreen } from '../screens/Verification/VerificationScreen';
export { ChangeEmailScreen } from '../screens/ChangeEmail/ChangeEmailScreen';
export { SettingsScreen } from '../screens/Settings/SettingsScreen';
export { BlockedPeopleScreen } from '../screens/BlockedPeople/BlockedPeopleScreen';
export { PastConnectionsScreen } from '../screens/PastConnections/PastConnectionsScreen';
export { AppealScreen } from '../screens/Appeal/AppealScreen';
export { WarningScreen } from '../screens/Warning/WarningScreen';
export { ModeratorMemberScreen } from '../screens/ModeratorMember/ModeratorMemberScreen';
export { ModeratorQueueScreen } from '../screens/ModeratorQueue/ModeratorQueueScreen';

/** A phone has every screen in its bundle already. */
export function preloadScreens() {}
