/** @import { LinkingOptions } from '@react-navigation/native' */
/** @import { StackParams } from '../common/routes' */

/**
 * Each screen's address in a browser.
 * @param {keyof StackParams} home goes under a screen that is opened directly, so back has a target
 * @returns {LinkingOptions<StackParams>}
 */
export const linkingFrom = (home) => ({
  prefixes: [],
  config: {
    initialRouteName: home,
    screens: {
      Welcome: 'welcome',
      Onboarding: 'onboarding',
      Tabs: {
        screens: { Discover: 'discover', Gifts: 'gifts', Matches: 'matches', MyProfile: 'me' },
      },
      ProfileDetail: 'people/:userId',
      SendGift: 'people/:userId/gift',
      Report: 'people/:userId/report',
      Store: 'store',
      Causes: 'causes',
      Charity: 'causes/:charityId',
      GiftWay: 'gifts/:giftId',
      Chat: 'matches/:matchId',
      PlanDate: 'matches/:matchId/date',
      DateCheckIn: 'dates/:checkInId',
      MatchMoment: 'matches/:matchId/new',
      ProfilePreview: 'me/preview',
      Notices: 'notices',
      Notifications: 'settings/notifications',
      EditProfile: 'me/edit',
      Video: 'me/video',
      Verification: 'me/verification',
      ChangeEmail: 'settings/email',
      Settings: 'settings',
      BlockedPeople: 'settings/blocked',
      PastConnections: 'settings/past-connections',
      Appeal: 'appeal',
      Warning: 'warning',
      ModeratorQueue: 'moderation',
      ModeratorMember: 'moderation/members/:userId',
    },
  },
});
