import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { editProfileStrings as strings } from '../../common/strings/myProfile';
import { navigationStrings } from '../../common/strings/navigation';
import { detailStrings } from '../../common/strings/profileDetails';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectMe } from '../../redux/me/slice';
import { BasicsFields } from '../shared/profile/BasicsFields';
import { BioField } from '../shared/profile/BioField';
import { PhotosField } from '../shared/profile/PhotosField';
import { PlaceField } from '../shared/profile/PlaceField';
import { Section } from '../shared/profile/Section';
import { CausesField } from './CausesField';
import { DetailsFields } from './DetailsFields';
import { DiscardGuard } from './DiscardGuard';
import { FavouriteField } from './FavouriteField';
import { useEditProfile } from './useEditProfile';

/** @import { Me, OwnProfile } from '../../common/rules' */

export function EditProfileScreen() {
  const me = useAppSelector(selectMe);
  return me?.profile ? <Editor me={me} profile={me.profile} /> : null;
}

/** @param {{ me: Me, profile: OwnProfile }} props */
function Editor({ me, profile }) {
  const navigation = useNavigation();
  const editing = useEditProfile(me, profile);
  const { form, queue, outcome, badge } = editing;
  const { control, formState } = form;
  const { errors } = formState;
  // These have no field of their own to show an error beside.
  const problem = errors.photos ?? errors.causeIds ?? errors.place ?? errors.root;

  // In an effect, so that DiscardGuard has rendered and no longer asks about the saved changes.
  useEffect(() => {
    if (outcome === 'saved') navigation.goBack();
  }, [outcome, navigation]);

  return (
    <Screen
      title={navigationStrings.titles.EditProfile}
      footer={
        <>
          <Banner tone="error" message={editing.uploadBlocker ?? problem?.message} />
          {outcome === 'editedSince' && <Banner message={strings.editedSince} />}
          <Button label={strings.save} busy={editing.saving} onPress={editing.submit} />
        </>
      }
    >
      <Section title={strings.photos}>
        <PhotosField control={control} queue={queue} />
      </Section>
      <Section title={strings.about}>
        <BioField control={control} />
        <BasicsFields control={control} />
      </Section>
      <Section title={strings.causes}>
        <CausesField control={control} />
        <FavouriteField control={control} />
      </Section>
      <Section title={strings.details}>
        <Text variant="small" color="textMuted">
          {detailStrings.optional}
        </Text>
        <DetailsFields control={control} />
      </Section>
      <Section title={strings.place}>
        <PlaceField control={control} />
      </Section>
      <DiscardGuard control={control} hasUnsaved={editing.hasUnsaved} />
      <ConfirmDialog
        visible={Boolean(badge.warning)}
        title={
          me.verification.status === 'pending' ? strings.badge.pendingTitle : strings.badge.title
        }
        message={badge.warning ?? ''}
        confirmLabel={strings.badge.confirm}
        onConfirm={badge.accept}
        onCancel={badge.decline}
      />
    </Screen>
  );
}
