import { navigationStrings } from '../../common/strings/navigation';
import { settingsStrings as strings } from '../../common/strings/settings';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { Section } from '../shared/profile/Section';
import { AccountSection } from './AccountSection';
import { PoliciesSection } from './PoliciesSection';
import { ProfileSwitch } from './ProfileSwitch';

const { titles } = navigationStrings;

/** @param {import('../../common/routes').ScreenProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const hasProfile = useAppSelector((state) => selectProfile(state) !== null);
  return (
    <Screen title={titles.Settings}>
      {hasProfile && (
        <Card padded={false}>
          <ListRow
            icon="notifications-outline"
            title={titles.Notifications}
            subtitle={strings.notifications.hint}
            onPress={() => navigation.navigate('Notifications')}
          />
        </Card>
      )}
      {hasProfile && (
        <Section title={strings.safety}>
          <Card padded={false}>
            <ProfileSwitch
              name="paused"
              on
              off={false}
              icon="pause-circle-outline"
              {...strings.pause}
            />
            <ProfileSwitch
              name="giftsFromVerifiedOnly"
              on
              off={false}
              icon="shield-checkmark-outline"
              {...strings.verifiedGifts}
            />
            <ListRow
              icon="ban-outline"
              title={titles.BlockedPeople}
              onPress={() => navigation.navigate('BlockedPeople')}
            />
            <ListRow
              icon="time-outline"
              title={titles.PastConnections}
              subtitle={strings.pastConnectionsHint}
              onPress={() => navigation.navigate('PastConnections')}
            />
          </Card>
        </Section>
      )}
      {hasProfile && (
        <Section title={strings.display}>
          <Card padded={false}>
            <ProfileSwitch
              name="distanceUnit"
              on="mi"
              off="km"
              icon="navigate-outline"
              title={strings.miles}
            />
          </Card>
        </Section>
      )}
      <PoliciesSection />
      <AccountSection />
    </Screen>
  );
}
