import { ScrollView, StyleSheet } from 'react-native';
import { commonStrings } from '../../../common/strings/common';
import { recorderStrings } from '../../../common/strings/recorder';
import { makeStyles } from '../../../common/theme';
import { canOpenSystemSettings, openSystemSettings } from '../../../utils/device/systemSettings';
import { EmptyState } from '../../feedback/StateViews';

/**
 * Covers the viewfinder when there is no camera to show, and says how to get one.
 * @param {{ status: 'denied' | 'unavailable', withSound: boolean, onRetry: () => void }} props
 */
export function CameraProblem({ status, withSound, onRetry }) {
  const styles = useStyles();
  const needs = withSound ? recorderStrings.cameraAndMicrophone : recorderStrings.camera;
  const retry = { label: commonStrings.retry, onPress: onRetry };
  const denied = canOpenSystemSettings
    ? {
        message: recorderStrings.allowInSettings(needs),
        action: { label: recorderStrings.openSettings, onPress: openSystemSettings },
      }
    : { message: recorderStrings.allowInBrowser(needs), action: retry };

  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content}>
      {status === 'denied' ? (
        <EmptyState icon="videocam-off-outline" title={recorderStrings.allow(needs)} {...denied} />
      ) : (
        <EmptyState
          icon="videocam-off-outline"
          title={recorderStrings.unavailableTitle}
          message={recorderStrings.unavailableMessage(needs)}
          action={retry}
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
