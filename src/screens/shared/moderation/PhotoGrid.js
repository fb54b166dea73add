import { View } from 'react-native';
import { moderationStrings } from '../../../common/strings/moderation';
import { makeStyles } from '../../../common/theme';
import { Icon } from '../../../components/basics/Icon';
import { Text } from '../../../components/basics/Text';
import { Touchable } from '../../../components/buttons/Touchable';
import { Photo } from '../../../components/media/Photo';
import { KEYS } from './keyMap';
import { KeyCap } from './Keys';

/** @import { OwnPhoto } from '../../../common/rules' */

/**
 * Whole photos, uncropped, since what breaks a rule may be at an edge.
 * @param {object} props
 * @param {OwnPhoto[]} props.photos
 * @param {number} props.columns
 * @param {number} props.height of each photo
 * @param {{ paths: string[], onReveal: () => void }} [props.covered] likely explicit, until asked for
 * @param {(photo: OwnPhoto, number: number) => import('react').ReactNode} [props.renderAction]
 */
export function PhotoGrid({ photos, columns, height, covered, renderAction }) {
  const styles = useStyles();
  if (photos.length === 0) return <Text color="textMuted">{moderationStrings.noPhotos}</Text>;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.path} style={[styles.cell, { width: `${100 / columns}%` }]}>
          {covered?.paths.includes(photo.path) ? (
            <Touchable onPress={covered.onReveal} style={[styles.photo, styles.cover, { height }]}>
              <Icon name="eye-off-outline" color="textMuted" />
              <Text variant="label" align="center">
                {moderationStrings.reveal}
              </Text>
              <KeyCap name={KEYS.reveal} />
            </Touchable>
          ) : (
            <Photo
              url={photo.url}
              fit="contain"
              label={moderationStrings.photo(index + 1)}
              style={[styles.photo, { height }]}
            />
          )}
          {renderAction?.(photo, index + 1)}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { gap: space.sm, padding: space.xs },
  photo: { borderRadius: radius.md },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
