import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { myProfileStrings as strings } from '../../common/strings/myProfile';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { CauseChips } from '../../components/people/CauseChips';
import { CreditsPill } from '../../components/gifts/CreditsPill';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/basics/Text';
import { useAppSelector } from '../../redux/hooks';
import { selectMe } from '../../redux/me/slice';
import { PhotoReviewNote } from '../shared/profile/PhotoReviewNote';
import { Section } from '../shared/profile/Section';
import { Portrait } from './Portrait';
import { StatusTile } from './StatusTile';

const { titles } = navigationStrings;

/** @param {import('../../common/routes').TabProps<'MyProfile'>} props */
export function MyProfileScreen({ navigation }) {
  const me = useAppSelector(selectMe);
  if (!me?.profile) return null;
  const { profile, balance, verification, user } = me;
  const videoStatus = me.video?.status ?? 'none';

  /** @param {'Store' | 'Causes' | 'Video' | 'Verification' | 'ModeratorQueue'} route */
  const linkTo = (route) => ({ title: titles[route], onPress: () => navigation.navigate(route) });

  return (
    <Screen
      title={titles.MyProfile}
      actions={
        <>
          <CreditsPill credits={balance} onPress={() => navigation.navigate('Store')} />
          <IconButton
            icon="settings-outline"
            label={titles.Settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {profile.paused && <Banner icon="pause-circle-outline" message={strings.paused} />}
      {profile.photos.length === 0 && <Banner tone="error" message={strings.noPhotos} />}
      <PhotoReviewNote />
      {user.role === 'moderator' && (
        <Card padded={false}>
          <ListRow icon="file-tray-full-outline" {...linkTo('ModeratorQueue')} />
        </Card>
      )}
      <Portrait profile={profile} verified={verification.status === 'verified'} />
      <Button
        icon="create-outline"
        label={strings.edit}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Button
        variant="secondary"
        icon="eye-outline"
        label={strings.preview}
        onPress={() => navigation.navigate('ProfilePreview')}
      />
      {!profile.lookingFor && Object.keys(profile.causeNotes ?? {}).length === 0 && (
        <Banner tone="accent" icon="bulb-outline" message={strings.addDetails} />
      )}
      <View style={styles.tiles}>
        <StatusTile
          icon="videocam-outline"
          status={videoStatus}
          {...strings.video[videoStatus]}
          {...linkTo('Video')}
        />
        <StatusTile
          icon="shield-checkmark-outline"
          status={verification.status}
          {...strings.verification[verification.status]}
          {...linkTo('Verification')}
        />
      </View>
      <Section title={strings.about}>
        <Text color={profile.bio ? 'text' : 'textMuted'}>{profile.bio || strings.noBio}</Text>
        <CauseChips causeIds={profile.causeIds} />
      </Section>
      <Card padded={false}>
        <ListRow
          icon="sparkles-outline"
          subtitle={strings.balance(commonStrings.credits(balance))}
          {...linkTo('Store')}
        />
        <ListRow icon="heart-outline" subtitle={strings.causesHint} {...linkTo('Causes')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
