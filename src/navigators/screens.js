// Every screen. Metro's inline requires run each file only when its screen is first shown.
export * from './memberScreens';
export { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
export { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
export { AppealScreen } from '../screens/Appeal/AppealScreen';
export { ModeratorMemberScreen } from '../screens/ModeratorMember/ModeratorMemberScreen';
export { ModeratorQueueScreen } from '../screens/ModeratorQueue/ModeratorQueueScreen';

/** A phone has every screen in its bundle already. */
export function preloadScreens() {}
