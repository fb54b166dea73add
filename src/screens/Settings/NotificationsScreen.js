import { useEffect, useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { noticesStrings } from '../../common/strings/notices';
import { profileStrings } from '../../common/strings/profile';
import { settingsStrings } from '../../common/strings/settings';
import { Text } from '../../components/basics/Text';
import { Banner } from '../../components/feedback/Banner';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Screen } from '../../components/layout/Screen';
import { selectIsForeground } from '../../redux/connection/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  askForPush,
  useGetNotificationsQuery,
  useSetNotificationsMutation,
} from '../../redux/push/pushApi';
import { reportError } from '../../utils/device/crashReports';
import { hasPushPermission, pushAvailable } from '../../utils/device/push';
import { openSystemSettings } from '../../utils/device/systemSettings';
import { RowsCard } from './RowsCard';

const strings = settingsStrings.notifications;

const KINDS = /** @type {const} */ ([
  { kind: 'gifts', icon: 'gift-outline' },
  { kind: 'matches', icon: 'heart-outline' },
  { kind: 'messages', icon: 'chatbubble-outline' },
  { kind: 'reminders', icon: 'alarm-outline' },
  { kind: 'dates', icon: 'calendar-outline' },
  { kind: 'payouts', icon: 'receipt-outline' },
  { kind: 'nearby', icon: 'compass-outline' },
  { kind: 'reviews', icon: 'shield-checkmark-outline' },
  { kind: 'mail', icon: 'mail-outline' },
]);

export function NotificationsScreen() {
  const query = useGetNotificationsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [change] = useSetNotificationsMutation();
  return (
    <Screen title={navigationStrings.titles.Notifications}>
      {pushAvailable() && <PermissionBanner />}
      <Text color="textMuted">{strings.intro}</Text>
      <RowsCard query={query}>
        {(settings) =>
          KINDS.map(({ kind, icon }) => (
            <SwitchRow
              key={kind}
              icon={icon}
              title={noticesStrings.switches[kind]}
              subtitle={kind === 'mail' ? noticesStrings.mailHint : undefined}
              value={settings[kind]}
              onChange={(on) => change({ [kind]: on })}
            />
          ))
        }
      </RowsCard>
    </Screen>
  );
}

/** No push arrives while the system's permission is off, whatever the switches say. */
function PermissionBanner() {
  const dispatch = useAppDispatch();
  const foreground = useAppSelector(selectIsForeground);
  const [allowed, setAllowed] = useState(true);
  const [refused, setRefused] = useState(false);
  useEffect(() => {
    if (foreground) hasPushPermission().then(setAllowed, reportError);
  }, [foreground]);

  async function ask() {
    const granted = await dispatch(askForPush());
    setAllowed(granted);
    setRefused(!granted);
  }

  if (allowed) return null;
  return (
    <Banner
      tone="accent"
      icon="notifications-off-outline"
      message={strings.off}
      action={{
        label: refused ? profileStrings.openSettings : strings.turnOn,
        onPress: refused ? openSystemSettings : ask,
      }}
    />
  );
}
