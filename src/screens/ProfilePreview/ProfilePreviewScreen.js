import { ageOn } from '../../common/rules';
import { myProfileStrings as strings } from '../../common/strings/myProfile';
import { navigationStrings } from '../../common/strings/navigation';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectMe } from '../../redux/me/slice';
import { ProfileStory } from '../shared/profile/ProfileStory';

/** @param {import('../../common/routes').ScreenProps<'ProfilePreview'>} props */
export function ProfilePreviewScreen({ navigation }) {
  const me = useAppSelector(selectMe);
  if (!me?.profile) return null;
  const { profile, video, verification } = me;
  const card = {
    ...profile,
    age: ageOn(profile.birthDate, new Date()),
    verified: verification.status === 'verified',
    photos: profile.photos.filter((photo) => !photo.inReview),
    videoUrl: video?.status === 'approved' ? video.url : null,
  };
  const isPartial = card.photos.length < profile.photos.length || video?.status === 'in_review';

  return (
    <Screen
      title={navigationStrings.titles.ProfilePreview}
      footer={
        <Button
          icon="create-outline"
          label={strings.edit}
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <Banner
        icon="eye-outline"
        message={[strings.previewNote, isPartial && strings.previewHidden]
          .filter(Boolean)
          .join(' ')}
      />
      <ProfileStory card={card} />
    </Screen>
  );
}
