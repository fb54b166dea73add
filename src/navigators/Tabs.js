import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationStrings } from '../common/strings/navigation';
import { makeStyles, useTheme } from '../common/theme';
import { Icon } from '../components/basics/Icon';
import { useAppSelector } from '../redux/hooks';
import { useGetBadgesQuery } from '../redux/me/meApi';
import { selectBadges } from '../redux/notices/badgesSlice';
import { screenLayout } from './ScreenFrame';
import * as screens from './screens';

/** @import { TabParams } from '../common/routes' */

const Tab = /** @type {ReturnType<typeof createBottomTabNavigator<TabParams>>} */ (
  createBottomTabNavigator()
);

const BAR_HEIGHT = 58;
const LARGEST_BADGE = 99;

/**
 * @param {keyof TabParams} name
 * @param {'compass' | 'gift' | 'chatbubbles' | 'person-circle'} icon
 * @param {number} [news]
 * @returns {import('@react-navigation/bottom-tabs').BottomTabNavigationOptions}
 */
function tabOptions(name, icon, news) {
  const title = navigationStrings.titles[name];
  return {
    title,
    tabBarAccessibilityLabel: news ? navigationStrings.tabWithNews(title, news) : title,
    tabBarBadge: news && news > LARGEST_BADGE ? `${LARGEST_BADGE}+` : news || undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={26}
        color={focused ? 'accent' : 'textMuted'}
      />
    ),
  };
}

export function Tabs() {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useGetBadgesQuery();
  const badges = useAppSelector(selectBadges);

  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Discover"
        getComponent={() => screens.DiscoverScreen}
        options={tabOptions('Discover', 'compass')}
      />
      <Tab.Screen
        name="Gifts"
        getComponent={() => screens.GiftsScreen}
        options={tabOptions('Gifts', 'gift', badges.giftsWaiting)}
      />
      <Tab.Screen
        name="Matches"
        getComponent={() => screens.MatchesScreen}
        options={tabOptions('Matches', 'chatbubbles', badges.unreadChats + badges.newMatches)}
      />
      <Tab.Screen
        name="MyProfile"
        getComponent={() => screens.MyProfileScreen}
        options={tabOptions('MyProfile', 'person-circle')}
      />
    </Tab.Navigator>
  );
}

const useStyles = makeStyles(({ colors, size, type }) => ({
  bar: { width: '100%', maxWidth: size.column, alignSelf: 'center', elevation: 0 },
  label: { ...type.caption, fontFamily: 'System' },
  badge: {
    top: -2,
    end: -10,
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontSize: 11,
    fontWeight: '600',
    boxShadow: `0 0 0 2px ${colors.background}`,
  },
}));
