import { StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { radius, space } from '../../common/theme';
import { Photo } from '../../components/media/Photo';
import { Text } from '../../components/basics/Text';

/** @import { OwnPhoto } from '../../common/rules' */

/**
 * Whole photos, uncropped, since what breaks a rule may be at an edge.
 * @param {object} props
 * @param {OwnPhoto[]} props.photos
 * @param {number} props.columns
 * @param {number} props.height of each photo
 * @param {(photo: OwnPhoto, number: number) => import('react').ReactNode} [props.renderAction]
 */
export function PhotoGrid({ photos, columns, height, renderAction }) {
  if (photos.length === 0) return <Text color="textMuted">{moderationStrings.noPhotos}</Text>;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.path} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Photo
            url={photo.url}
            fit="contain"
            label={moderationStrings.photo(index + 1)}
            style={[styles.photo, { height }]}
          />
          {renderAction?.(photo, index + 1)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { gap: space.sm, padding: space.xs },
  photo: { borderRadius: radius.md },
});
