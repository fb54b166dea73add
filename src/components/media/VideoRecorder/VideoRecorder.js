import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { recorderStrings } from '../../../common/strings/recorder';
import { makeStyles } from '../../../common/theme';
import { formatDuration } from '../../../utils/format';
import { Appear } from '../../basics/Appear';
import { Chip } from '../../buttons/Chip';
import { IconButton } from '../../buttons/IconButton';
import { Banner } from '../../feedback/Banner';
import { Spinner } from '../../feedback/Spinner';
import { Text } from '../../basics/Text';
import { useAnnouncement } from '../../feedback/useAnnouncement';
import { CameraProblem } from './CameraProblem';
import { Shutter } from './Shutter';
import { useTake } from './useTake';
import { Viewfinder, canFlipCamera } from './Viewfinder';

/** @import { LocalVideo } from '../../../utils/device/localFile' */
/** @import { CameraStatus } from './types' */

/** A camera takes a moment to stop, and the file must still be within the limit. */
const MARGIN_SECONDS = 1;

/** @param {() => void} onChange */
function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
const isInForeground = () => AppState.currentState !== 'background';

/**
 * Fills its parent with the camera, which it holds only while its screen is in view.
 * @param {object} props
 * @param {number} props.limitSeconds the longest file that the server takes
 * @param {boolean} [props.selfie] the front camera alone, with no sound
 * @param {(video: LocalVideo) => void} props.onRecorded
 * @param {import('react').ReactNode} [props.children] stays over the top of the picture
 */
export function VideoRecorder({ limitSeconds, selfie = false, onRecorded, children }) {
  const styles = useStyles();
  const [status, setStatus] = useState(/** @type {CameraStatus} */ ('starting'));
  const [facing, setFacing] = useState(/** @type {'front' | 'back'} */ ('front'));
  const [attempt, setAttempt] = useState(0);
  const focused = useIsFocused();
  const active = useSyncExternalStore(watchAppState, isInForeground) && focused;
  const maxSeconds = limitSeconds - MARGIN_SECONDS;
  const live = active && status === 'ready';
  const take = useTake({ maxSeconds, live, onRecorded });
  const { phase, seconds } = take;
  const problem = status === 'denied' || status === 'unavailable';
  const running = phase === 'counting' || phase === 'recording';
  useAnnouncement(phase === 'recording' ? recorderStrings.recording : undefined);

  function retry() {
    setFacing('front');
    setAttempt(attempt + 1);
  }

  return (
    <View style={[styles.frame, !problem && styles.dark]}>
      <Viewfinder
        key={attempt}
        ref={take.viewfinder}
        active={active}
        facing={facing}
        withSound={!selfie}
        onStatus={setStatus}
      />
      {problem ? (
        <CameraProblem status={status} withSound={!selfie} onRetry={retry} />
      ) : (
        <View style={styles.controls}>
          {children}
          <Banner tone="error" message={phase === 'failed' ? recorderStrings.failed : undefined} />
          <View aria-live="assertive" style={styles.middle}>
            {status === 'starting' && <Spinner size="large" color="onPhoto" />}
            {phase === 'counting' && (
              <Appear key={take.countdown} style={styles.count}>
                <Text variant="display" color="onPhoto">
                  {take.countdown}
                </Text>
              </Appear>
            )}
          </View>
          <View style={styles.row}>
            {phase === 'recording' ? (
              <Chip
                tone="strong"
                icon="radio-button-on"
                label={recorderStrings.left(formatDuration(maxSeconds - seconds))}
              />
            ) : (
              <Chip tone="onPhoto" label={recorderStrings.upTo(limitSeconds)} />
            )}
          </View>
          <View style={styles.row}>
            <Shutter
              label={recorderStrings.shutter[phase]}
              running={running}
              disabled={!live}
              onPress={running ? take.stop : take.start}
            />
            {canFlipCamera && !selfie && !running && (
              <View style={styles.flip}>
                <IconButton
                  variant="onPhoto"
                  icon="camera-reverse-outline"
                  label={recorderStrings.flip}
                  onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
                />
              </View>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.xl },
  controls: { ...StyleSheet.absoluteFill, gap: space.md, padding: space.lg },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  count: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.photoControl,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  flip: { position: 'absolute', end: space.lg },
  dark: { backgroundColor: colors.photoShade },
}));
