import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { navigationStrings } from '../common/strings/navigation';
import { screenLayout } from './ScreenFrame';
import * as screens from './screens';
import { Tabs } from './Tabs';

/** @import { StackParams } from '../common/routes' */

const Stack = /** @type {ReturnType<typeof createStackNavigator<StackParams>>} */ (
  createStackNavigator()
);

/** Gives each person and each chat a screen of its own, so no draft carries over to another. */
const byUser = (/** @type {{ params: { userId: string } }} */ { params }) => params.userId;
const byMatch = (/** @type {{ params: { matchId: string } }} */ { params }) => params.matchId;

/**
 * The gate: a route that someone may not see does not exist for them, whatever link they follow.
 * @param {{ home: keyof StackParams, isModerator: boolean }} props
 */
export function RootStack({ home, isModerator }) {
  const reducedMotion = useReducedMotion();
  const isSignedIn = home !== 'Welcome';
  const hasProfile = home === 'Tabs';

  return (
    <Stack.Navigator
      initialRouteName={home}
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({
        title: navigationStrings.titles[route.name],
        headerShown: false,
        // Without this a browser scrolls the whole page, header and footer included.
        cardStyle: { flex: 1 },
        ...(reducedMotion && { animation: 'none' }),
      })}
    >
      {!isSignedIn && <Stack.Screen name="Welcome" component={screens.WelcomeScreen} />}
      {!isSignedIn && <Stack.Screen name="Appeal" component={screens.AppealScreen} />}
      {isSignedIn && !hasProfile && (
        <Stack.Screen name="Onboarding" component={screens.OnboardingScreen} />
      )}
      {hasProfile && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="ProfileDetail"
            component={screens.ProfileDetailScreen}
            getId={byUser}
          />
          <Stack.Screen name="SendGift" component={screens.SendGiftScreen} getId={byUser} />
          <Stack.Screen name="Report" component={screens.ReportScreen} getId={byUser} />
          <Stack.Screen name="Chat" component={screens.ChatScreen} getId={byMatch} />
          <Stack.Screen name="PlanDate" component={screens.PlanDateScreen} getId={byMatch} />
          <Stack.Screen
            name="DateCheckIn"
            component={screens.DateCheckInScreen}
            getId={({ params }) => params.checkInId}
          />
          <Stack.Screen
            name="MatchMoment"
            component={screens.MatchMomentScreen}
            getId={byMatch}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Notifications" component={screens.NotificationsScreen} />
          <Stack.Screen name="Notices" component={screens.NoticesScreen} />
          <Stack.Screen name="Store" component={screens.StoreScreen} />
          <Stack.Screen name="Causes" component={screens.CausesScreen} />
          <Stack.Screen
            name="Charity"
            component={screens.CharityScreen}
            getId={({ params }) => params.charityId}
          />
          <Stack.Screen
            name="GiftWay"
            component={screens.GiftWayScreen}
            getId={({ params }) => params.giftId}
          />
          <Stack.Screen name="ProfilePreview" component={screens.ProfilePreviewScreen} />
          <Stack.Screen name="EditProfile" component={screens.EditProfileScreen} />
          <Stack.Screen name="Video" component={screens.VideoScreen} />
          <Stack.Screen name="Verification" component={screens.VerificationScreen} />
          <Stack.Screen name="BlockedPeople" component={screens.BlockedPeopleScreen} />
          <Stack.Screen name="PastConnections" component={screens.PastConnectionsScreen} />
        </Stack.Group>
      )}
      {/* These outlast a change of home, so the key closes them when it changes. */}
      <Stack.Group navigationKey={home}>
        {isSignedIn && <Stack.Screen name="ChangeEmail" component={screens.ChangeEmailScreen} />}
        {isSignedIn && <Stack.Screen name="Settings" component={screens.SettingsScreen} />}
        {isSignedIn && <Stack.Screen name="Warning" component={screens.WarningScreen} />}
        {isModerator && (
          <Stack.Screen name="ModeratorQueue" component={screens.ModeratorQueueScreen} />
        )}
        {isModerator && (
          <Stack.Screen
            name="ModeratorMember"
            component={screens.ModeratorMemberScreen}
            getId={byUser}
          />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
