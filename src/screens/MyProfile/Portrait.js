import { StyleSheet, View } from 'react-native';
import { ageOn } from '../../common/rules';
import { myProfileStrings as strings } from '../../common/strings/myProfile';
import { makeStyles, useTheme } from '../../common/theme';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';

/** @param {{ profile: import('../../common/rules').OwnProfile, verified: boolean }} props */
export function Portrait({ profile, verified }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { photos, displayName, birthDate, city } = profile;
  return (
    <View style={styles.portrait}>
      <Photo
        url={photos[0]?.url}
        label={strings.mainPhoto}
        fallbackIcon="person"
        style={StyleSheet.absoluteFill}
      />
      <Gradient
        colors={[colors.photoClear, colors.photoControl, colors.photoShade]}
        locations={[0, 0.35, 1]}
        style={styles.caption}
      >
        <View style={styles.row}>
          <Text variant="title" color="onPhoto" heading={2} style={styles.shrink}>
            {strings.nameAndAge(displayName, ageOn(birthDate, new Date()))}
          </Text>
          {verified && <VerifiedBadge size={22} onPhoto />}
        </View>
        <View style={styles.row}>
          <Icon name="location" size={15} color="onPhoto" />
          <Text variant="small" color="onPhoto" style={styles.shrink}>
            {city}
          </Text>
        </View>
      </Gradient>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  portrait: {
    minHeight: 380,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadow.card,
  },
  caption: { gap: space.xs, padding: space.lg, paddingTop: space.xxxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs },
  shrink: { flexShrink: 1 },
}));
