import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { navigationStrings } from '../common/strings/navigation';
import { screenLayout } from './ScreenFrame';
import * as screens from './screens';
import { Tabs } from './Tabs';

/** @import { StackParams } from '../common/routes' */

const Stack = /** @type {ReturnType<typeof createStackNavigator<StackParams>>} */ (
  createStackNavigator()
);

const PRELOAD_AFTER_MS = 1500;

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

  useEffect(() => {
    const timer = setTimeout(screens.preloadScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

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
      {!isSignedIn && <Stack.Screen name="Welcome" getComponent={() => screens.WelcomeScreen} />}
      {!isSignedIn && <Stack.Screen name="Appeal" getComponent={() => screens.AppealScreen} />}
      {isSignedIn && !hasProfile && (
        <Stack.Screen name="Onboarding" getComponent={() => screens.OnboardingScreen} />
      )}
      {hasProfile && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="ProfileDetail"
            getComponent={() => screens.ProfileDetailScreen}
            getId={byUser}
          />
          <Stack.Screen
            name="SendGift"
            getComponent={() => screens.SendGiftScreen}
            getId={byUser}
          />
          <Stack.Screen name="Report" getComponent={() => screens.ReportScreen} getId={byUser} />
          <Stack.Screen name="Chat" getComponent={() => screens.ChatScreen} getId={byMatch} />
          <Stack.Screen
            name="PlanDate"
            getComponent={() => screens.PlanDateScreen}
            getId={byMatch}
          />
          <Stack.Screen
            name="DateCheckIn"
            getComponent={() => screens.DateCheckInScreen}
            getId={({ params }) => params.checkInId}
          />
          <Stack.Screen
            name="MatchMoment"
            getComponent={() => screens.MatchMomentScreen}
            getId={byMatch}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Notifications" getComponent={() => screens.NotificationsScreen} />
          <Stack.Screen name="Notices" getComponent={() => screens.NoticesScreen} />
          <Stack.Screen name="Store" getComponent={() => screens.StoreScreen} />
          <Stack.Screen name="Causes" getComponent={() => screens.CausesScreen} />
          <Stack.Screen
            name="Charity"
            getComponent={() => screens.CharityScreen}
            getId={({ params }) => params.charityId}
          />
          <Stack.Screen
            name="GiftWay"
            getComponent={() => screens.GiftWayScreen}
            getId={({ params }) => params.giftId}
          />
          <Stack.Screen name="ProfilePreview" getComponent={() => screens.ProfilePreviewScreen} />
          <Stack.Screen name="EditProfile" getComponent={() => screens.EditProfileScreen} />
          <Stack.Screen name="Video" getComponent={() => screens.VideoScreen} />
          <Stack.Screen name="Verification" getComponent={() => screens.VerificationScreen} />
          <Stack.Screen name="BlockedPeople" getComponent={() => screens.BlockedPeopleScreen} />
          <Stack.Screen name="PastConnections" getComponent={() => screens.PastConnectionsScreen} />
        </Stack.Group>
      )}
      {/* These outlast a change of home, so the key closes them when it changes. */}
      <Stack.Group navigationKey={home}>
        {isSignedIn && (
          <Stack.Screen name="ChangeEmail" getComponent={() => screens.ChangeEmailScreen} />
        )}
        {isSignedIn && <Stack.Screen name="Settings" getComponent={() => screens.SettingsScreen} />}
        {isSignedIn && <Stack.Screen name="Warning" getComponent={() => screens.WarningScreen} />}
        {isModerator && (
          <Stack.Screen name="ModeratorQueue" getComponent={() => screens.ModeratorQueueScreen} />
        )}
        {isModerator && (
          <Stack.Screen
            name="ModeratorMember"
            getComponent={() => screens.ModeratorMemberScreen}
            getId={byUser}
          />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
