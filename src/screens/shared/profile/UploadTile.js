import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { profileStrings } from '../../../common/strings/profile';
import { makeStyles, useTheme } from '../../../common/theme';
import { Icon } from '../../../components/basics/Icon';
import { IconButton } from '../../../components/buttons/IconButton';
import { Photo } from '../../../components/media/Photo';
import { Text } from '../../../components/basics/Text';
import { Touchable } from '../../../components/buttons/Touchable';

const strings = profileStrings.photos;

/**
 * A photo that is still on this device: going up, or waiting for another try.
 * @param {object} props
 * @param {import('./usePhotoUploads').Upload} props.upload
 * @param {import('./photoGrid').Cell} props.cell
 * @param {() => void} props.onRetry
 * @param {() => void} props.onDiscard
 */
export function UploadTile({ upload: { file, progress, failure }, cell, onRetry, onDiscard }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, cell]}>
      <Photo url={file.uri} style={StyleSheet.absoluteFill} />
      {failure ? (
        <Touchable aria-label={strings.retryFile(file.name)} onPress={onRetry} style={styles.veil}>
          <Icon name="refresh" color="onPhoto" />
          <Text variant="label" color="onPhoto">
            {strings.retry}
          </Text>
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={strings.uploading(file.name)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.veil}
        >
          <Bar progress={progress} width={cell.width * 0.7} color={colors.onPhoto} />
        </View>
      )}
      <View style={styles.corner}>
        <IconButton
          icon="close"
          color="onPhoto"
          label={strings.discardFile(file.name)}
          onPress={onDiscard}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: { position: 'absolute', overflow: 'hidden', borderRadius: radius.md },
  veil: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.xl,
    backgroundColor: colors.photoControl,
  },
  corner: { position: 'absolute', top: 0, right: 0 },
}));
