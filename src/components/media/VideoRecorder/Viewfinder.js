import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraPermission,
  useMicrophonePermission,
  useVideoOutput,
} from 'react-native-vision-camera';

/** @import { CameraVideoOutput } from 'react-native-vision-camera' */
/** @import { CameraStatus, Take, ViewfinderProps } from './types' */

export const canFlipCamera = /** @type {boolean} */ (true);

/**
 * @param {CameraVideoOutput} output
 * @param {number} maxDuration
 * @returns {Take}
 */
function record(output, maxDuration) {
  const creating = output.createRecorder({ maxDuration });
  /** @type {Promise<string>} */
  const path = new Promise((resolve, reject) => {
    creating.then((recorder) => recorder.startRecording(resolve, reject)).catch(reject);
  });
  return {
    file: path.then((at) => ({ uri: `file://${at}`, name: 'video.mp4', type: 'video/mp4' })),
    // Stopping throws once the take has ended by itself, and `file` already says how it ended.
    stop: () => void creating.then((recorder) => recorder.stopRecording()).catch(() => {}),
  };
}

/**
 * Asks for the camera and then the microphone, since a system shows one prompt at a time.
 * @param {boolean} withSound
 */
function useAccess(withSound) {
  const camera = useCameraPermission();
  const microphone = useMicrophonePermission();
  const missing = (withSound ? [camera, microphone] : [camera]).find((one) => !one.hasPermission);
  const request = missing?.canRequestPermission ? missing.requestPermission : undefined;
  // Android leaves a first refusal undetermined, so the answer is kept here.
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    request?.().then((granted) => setRefused(!granted));
  }, [request]);

  if (!missing) return 'granted';
  return request && !refused ? 'asking' : 'denied';
}

/** @param {ViewfinderProps} props */
export function Viewfinder({ active, facing, withSound, onStatus, ref }) {
  const access = useAccess(withSound);
  const [session, setSession] = useState(/** @type {CameraStatus} */ ('starting'));
  const output = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    enableAudio: withSound,
    fileType: 'mp4',
  });

  useImperativeHandle(ref, () => ({ record: (maxSeconds) => record(output, maxSeconds) }));

  const status = /** @type {const} */ ({
    asking: 'starting',
    denied: 'denied',
    granted: session,
  })[access];
  useEffect(() => onStatus(status), [status, onStatus]);

  if (access !== 'granted') return null;
  // On Android "auto" mirrors the front camera's recording as well as its preview. From Android 13,
  // "off" unmirrors both, so the preview is flipped back.
  const mirrorMode = Platform.OS === 'android' ? 'off' : 'auto';
  const flipsPreview = Platform.OS === 'android' && Platform.Version >= 33 && facing === 'front';
  return (
    <Camera
      // Not `useCameraDevice`, which gives the same answer for "still looking" and "none".
      device={facing}
      outputs={[output]}
      isActive={active}
      resizeMode="cover"
      // Android's default surface ignores the frame's round corners.
      implementationMode="compatible"
      onStarted={() => setSession('ready')}
      onError={() => setSession('unavailable')}
      mirrorMode={mirrorMode}
      style={[StyleSheet.absoluteFill, flipsPreview && styles.flipped]}
    />
  );
}

const styles = StyleSheet.create({ flipped: { transform: [{ scaleX: -1 }] } });
