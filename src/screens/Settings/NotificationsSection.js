import { useEffect, useState } from 'react';
import { profileStrings } from '../../common/strings/profile';
import { settingsStrings } from '../../common/strings/settings';
import { Banner } from '../../components/feedback/Banner';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { selectIsForeground } from '../../redux/connection/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  askForPush,
  useGetNotificationsQuery,
  useSetNotificationsMutation,
} from '../../redux/push/pushApi';
import { reportError } from '../../utils/device/crashReports';
import { hasPushPermission } from '../../utils/device/push';
import { openSystemSettings } from '../../utils/device/systemSettings';
import { Section } from '../shared/profile/Section';
import { RowsCard } from './RowsCard';

const strings = settingsStrings.notifications;

const KINDS = /** @type {const} */ ([
  { kind: 'gifts', icon: 'gift-outline' },
  { kind: 'matches', icon: 'heart-outline' },
  { kind: 'messages', icon: 'chatbubble-outline' },
  { kind: 'reviews', icon: 'shield-checkmark-outline' },
]);

export function NotificationsSection() {
  const query = useGetNotificationsQuery();
  const [change] = useSetNotificationsMutation();
  return (
    <Section title={strings.title}>
      <PermissionBanner />
      <RowsCard query={query}>
        {(settings) =>
          KINDS.map(({ kind, icon }) => (
            <SwitchRow
              key={kind}
              icon={icon}
              title={strings.kinds[kind]}
              value={settings[kind]}
              onChange={(on) => change({ [kind]: on })}
            />
          ))
        }
      </RowsCard>
    </Section>
  );
}

/** The switches mean nothing while the system holds notifications back. */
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
