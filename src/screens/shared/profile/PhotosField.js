import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { PHOTO_COUNT } from '../../../common/rules';
import { profileStrings } from '../../../common/strings/profile';
import { makeStyles } from '../../../common/theme';
import { Icon } from '../../../components/basics/Icon';
import { Banner } from '../../../components/feedback/Banner';
import { Text } from '../../../components/basics/Text';
import { Touchable } from '../../../components/buttons/Touchable';
import { useAppSelector } from '../../../redux/hooks';
import { selectMe } from '../../../redux/me/slice';
import { announce } from '../../../utils/device/announce';
import { openSystemSettings } from '../../../utils/device/systemSettings';
import { photoGrid } from './photoGrid';
import { PhotoMenu } from './PhotoMenu';
import { PhotoReviewNote } from './PhotoReviewNote';
import { PhotoTile } from './PhotoTile';
import { UploadTile } from './UploadTile';

const strings = profileStrings.photos;
const CELLS = Array.from({ length: PHOTO_COUNT.max }, (_, index) => index);

/**
 * @param {object} props
 * @param {import('../../../common/forms/profile').ProfileControl} props.control
 * @param {import('./usePhotoUploads').PhotoUploads} props.queue
 */
export function PhotosField({ control, queue }) {
  const styles = useStyles();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const [width, setWidth] = useState(0);
  const [menuIndex, setMenuIndex] = useState(/** @type {number | null} */ (null));
  const grid = photoGrid(width);
  const me = useAppSelector(selectMe);
  const saved = me?.profile?.photos ?? [];
  const isInReview = (/** @type {string} */ path) =>
    saved.some((photo) => photo.path === path && photo.inReview);
  const awaitsComparison =
    (me?.verification.status === 'verified' || me?.verification.status === 'pending') &&
    photos.some(({ path }) => !saved.some((photo) => photo.path === path));
  const firstFree = photos.length + queue.uploads.length;

  /**
   * @param {number} from
   * @param {number | null} to null removes the photo
   */
  function move(from, to) {
    setMenuIndex(null);
    if (to === from) return;
    const next = photos.filter((_, index) => index !== from);
    if (to !== null) next.splice(to, 0, photos[from]);
    onChange(next);
    announce(to === null ? strings.removed : strings.moved(to + 1));
  }

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: grid.height }}
      >
        {photos.map((photo, index) => (
          <PhotoTile
            // A tile animates between cells, but not when the grid is measured.
            key={`${photo.path} ${width}`}
            url={photo.url}
            label={strings.place(index + 1, photos.length)}
            main={index === 0}
            inReview={isInReview(photo.path)}
            cell={grid.cell(index)}
            onPress={() => setMenuIndex(index)}
            onDrop={(left, top) =>
              move(index, Math.min(grid.indexAt(left, top), photos.length - 1))
            }
          />
        ))}
        {queue.uploads.map((upload, index) => (
          <UploadTile
            key={upload.id}
            upload={upload}
            cell={grid.cell(photos.length + index)}
            onRetry={() => queue.retry(upload)}
            onDiscard={() => queue.discard(upload)}
          />
        ))}
        {CELLS.slice(firstFree).map((index, order) => (
          // Every free cell adds photos, but a keyboard or a screen reader needs only one.
          <Touchable
            key={order}
            {...(order === 0
              ? { 'aria-label': strings.add }
              : { 'aria-hidden': true, tabIndex: -1 })}
            onPress={queue.pick}
            style={[styles.free, order === 0 && styles.next, grid.cell(index)]}
          >
            <Icon
              name={order === 0 ? 'add-circle' : 'add'}
              size={order === 0 ? 36 : 22}
              color={order === 0 ? 'accent' : 'borderStrong'}
            />
          </Touchable>
        ))}
      </View>
      <Banner tone="error" message={queue.problems.join('\n')} />
      {awaitsComparison ? <Banner message={strings.comparedFirst} /> : <PhotoReviewNote />}
      {queue.denied && (
        <Banner
          message={strings.denied}
          action={{ label: profileStrings.openSettings, onPress: openSystemSettings }}
        />
      )}
      <Text variant="small" color="textMuted">
        {photos.length > 0 ? strings.hint : strings.emptyHint}
      </Text>
      {menuIndex !== null && (
        <PhotoMenu
          index={menuIndex}
          count={photos.length}
          onMove={(to) => move(menuIndex, to)}
          onRemove={() => move(menuIndex, null)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  free: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  next: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
}));
