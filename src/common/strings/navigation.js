/** @import { RouteName } from '../routes' */

export const navigationStrings = {
  /** @type {Record<RouteName, string>} */
  titles: {
    Welcome: 'Welcome',
    Onboarding: 'Create your profile',
    Tabs: 'Discover',
    Discover: 'Discover',
    Gifts: 'Gifts',
    Matches: 'Matches',
    MyProfile: 'My Profile',
    ProfileDetail: 'Profile',
    SendGift: 'Send a gift',
    Store: 'Store',
    Causes: 'Causes',
    Chat: 'Chat',
    Notices: 'Notices',
    Notifications: 'Notifications',
    PlanDate: 'Plan a date',
    DateCheckIn: 'How did it go?',
    MatchMoment: 'It’s a match',
    Report: 'Report',
    ProfilePreview: 'Preview',
    EditProfile: 'Edit profile',
    Video: 'Video',
    Verification: 'Verification',
    ChangeEmail: 'Change e-mail',
    Settings: 'Settings',
    BlockedPeople: 'Blocked people',
    PastConnections: 'Past connections',
    Appeal: 'Your account',
    Warning: 'Your account',
    ModeratorQueue: 'Moderator Queue',
    ModeratorMember: 'Member',
  },
  tabWithNews: (/** @type {string} */ title, /** @type {number} */ count) =>
    `${title}, ${count} new`,
};
