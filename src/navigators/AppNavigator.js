import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { commonStrings } from '../common/strings/common';
import { useTheme } from '../common/theme';
import { OnlineContext } from '../components/feedback/OfflineBanner';
import { DistanceUnitContext } from '../components/people/useDistanceText';
import { Toast } from '../components/feedback/Toast';
import { useGetConfigQuery } from '../redux/config/configApi';
import { selectIsOutdated } from '../redux/config/slice';
import { selectIsOnline } from '../redux/connection/slice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectIsModerator, selectMe } from '../redux/me/slice';
import { selectIsSignedIn } from '../redux/session/slice';
import { selectToast, toastDismissed } from '../redux/toasts/slice';
import { UpdateScreen } from '../screens/Update/UpdateScreen';
import { AccountLoading } from './AccountLoading';
import { linkingFrom } from './linking';
import { RootStack } from './RootStack';
import { useMatchNews } from './useMatchNews';
import { usePendingLink } from './usePendingLink';
import { usePushTaps } from './usePushTaps';
import { useSanctionScreens } from './useSanctionScreens';

/** @import { NavigationContainerRefWithCurrent } from '@react-navigation/native' */
/** @import { StackParams } from '../common/routes' */

/**
 * @param {import('../redux/types').RootState} state
 * @returns {keyof StackParams | null} the first screen, or null until the account has loaded
 */
function selectHome(state) {
  if (!selectIsSignedIn(state)) return 'Welcome';
  const me = selectMe(state);
  if (!me) return null;
  if (me.profile) return 'Tabs';
  return selectIsModerator(state) ? 'ModeratorQueue' : 'Onboarding';
}

const documentTitle = {
  formatter: (/** @type {{ title?: string } | undefined} */ options) =>
    [options?.title, commonStrings.appName].filter(Boolean).join(' · '),
};

/** @param {{ home: keyof StackParams }} props */
function Routes({ home }) {
  const { colors, dark } = useTheme();
  const isModerator = useAppSelector(selectIsModerator);
  /** @type {NavigationContainerRefWithCurrent<StackParams>} */
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  usePushTaps(navigation, { ready, hasProfile: home === 'Tabs' });
  useMatchNews(navigation);
  usePendingLink(navigation, { ready, home });
  useSanctionScreens(navigation, ready);
  const linking = useMemo(() => linkingFrom(home), [home]);
  const theme = useMemo(() => {
    const { accent, background, border, text } = colors;
    const roles = { primary: accent, notification: accent, card: background };
    return { ...DefaultTheme, dark, colors: { ...roles, background, border, text } };
  }, [colors, dark]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
    >
      <RootStack home={home} isModerator={isModerator} />
    </NavigationContainer>
  );
}

function Content() {
  // The config names the oldest version that the server still serves.
  useGetConfigQuery();
  const home = useAppSelector(selectHome);
  if (useAppSelector(selectIsOutdated)) return <UpdateScreen />;
  return home ? <Routes home={home} /> : <AccountLoading />;
}

function Toasts() {
  const dispatch = useAppDispatch();
  const dismiss = useCallback(() => dispatch(toastDismissed()), [dispatch]);
  return <Toast toast={useAppSelector(selectToast)} onDone={dismiss} />;
}

export function AppNavigator() {
  const { dark } = useTheme();
  const online = useAppSelector(selectIsOnline);
  const distanceUnit = useAppSelector((state) => selectMe(state)?.profile?.distanceUnit);
  return (
    <OnlineContext value={online}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <DistanceUnitContext value={distanceUnit}>
        <Content />
      </DistanceUnitContext>
      <Toasts />
    </OnlineContext>
  );
}
