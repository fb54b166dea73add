import { StyleSheet, View } from 'react-native';
import { recorderStrings } from '../../common/strings/recorder';
import { videoStrings } from '../../common/strings/video';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { openSystemSettings } from '../../utils/device/systemSettings';

/**
 * The two ways to get a video: large for a first one, and side by side for another.
 * @param {object} props
 * @param {ReturnType<typeof import('./useGallery').useGallery>} props.gallery
 * @param {() => void} props.onRecord
 * @param {boolean} props.another
 */
export function Sources({ gallery, onRecord, another }) {
  const look = another && { compact: true, style: styles.half };
  return (
    <>
      <Banner
        tone="error"
        message={gallery.problem}
        action={
          gallery.denied
            ? { label: recorderStrings.openSettings, onPress: openSystemSettings }
            : undefined
        }
      />
      <View style={[styles.buttons, another && styles.row]}>
        <Button
          {...look}
          variant={another ? 'secondary' : 'primary'}
          icon={another ? undefined : 'videocam'}
          label={another ? videoStrings.recordAnother : videoStrings.record}
          onPress={onRecord}
        />
        <Button
          {...look}
          variant="secondary"
          icon={another ? undefined : 'images-outline'}
          label={another ? videoStrings.chooseAnother : videoStrings.choose}
          busy={gallery.busy}
          onPress={gallery.pick}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1, paddingHorizontal: space.sm },
});
