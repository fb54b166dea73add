// Every route's name and parameters. Names are plain strings, which the type checker holds to these.

/** @import { BottomTabScreenProps } from '@react-navigation/bottom-tabs' */
/** @import { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native' */
/** @import { StackNavigationProp, StackScreenProps } from '@react-navigation/stack' */

/**
 * @typedef {{
 *   Discover: undefined,
 *   Gifts: { box?: 'received' | 'sent' } | undefined,
 *   Matches: undefined,
 *   MyProfile: undefined,
 * }} TabParams
 */

/**
 * @typedef {{
 *   Welcome: undefined,
 *   Onboarding: undefined,
 *   Tabs: NavigatorScreenParams<TabParams> | undefined,
 *   ProfileDetail: { userId: string },
 *   SendGift: { userId: string, quote?: import('./rules').CauseId },
 *   Store: { forGift?: import('./rules').GiftTypeId } | undefined,
 *   Causes: undefined,
 *   Charity: { charityId: string },
 *   GiftWay: { giftId: string },
 *   Chat: { matchId: string },
 *   Notices: undefined,
 *   Notifications: undefined,
 *   PlanDate: { matchId: string },
 *   DateCheckIn: { checkInId: string },
 *   MatchMoment: { matchId: string },
 *   ProfilePreview: undefined,
 *   Report: { userId: string, displayName?: string, messageId?: string, reason?: import('./rules').ReportReason },
 *   EditProfile: undefined,
 *   Video: undefined,
 *   Verification: undefined,
 *   ChangeEmail: undefined,
 *   Settings: undefined,
 *   BlockedPeople: undefined,
 *   PastConnections: undefined,
 *   Appeal: undefined,
 *   Warning: undefined,
 *   ModeratorQueue: undefined,
 *   ModeratorMember: { userId: string },
 * }} StackParams
 */

/** @typedef {keyof StackParams | keyof TabParams} RouteName */
/** @typedef {StackNavigationProp<StackParams>} Navigation */

/**
 * @template {keyof StackParams} Name
 * @typedef {StackScreenProps<StackParams, Name>} ScreenProps
 */

/**
 * @template {keyof TabParams} Name
 * @typedef {CompositeScreenProps<BottomTabScreenProps<TabParams, Name>, StackScreenProps<StackParams>>} TabProps
 */

export {};
