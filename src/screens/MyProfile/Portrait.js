import { StyleSheet, View } from 'react-native';
import { ageOn } from '../../common/rules';
import { myProfileStrings as strings } from '../../common/strings/myProfile';
import { makeStyles } from '../../common/theme';
import { NameLine } from '../../components/people/NameLine';
import { Photo } from '../../components/media/Photo';
import { PhotoShade } from '../../components/media/PhotoShade';
import { PlaceLine } from '../../components/people/PlaceLine';

/** @param {{ profile: import('../../common/rules').OwnProfile, verified: boolean }} props */
export function Portrait({ profile, verified }) {
  const styles = useStyles();
  const { photos, displayName, birthDate, city } = profile;
  return (
    <View style={styles.portrait}>
      <Photo
        url={photos.find(({ inReview }) => !inReview)?.url}
        label={strings.mainPhoto}
        fallbackIcon="person"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.caption}>
        <PhotoShade />
        <NameLine card={{ displayName, age: ageOn(birthDate, new Date()), verified }} onPhoto />
        <PlaceLine city={city} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  portrait: {
    width: '100%',
    aspectRatio: 0.95,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadow.card,
  },
  caption: { gap: space.xxs, padding: space.lg, paddingTop: 0 },
}));
