import { useCallback, useEffect, useEffectEvent, useReducer } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { ask, permissions } from './permissions';
import { controls } from './support';

/**
 * Set `path` to the real file that a take produces, and `present` to false for no camera.
 * `mirrored` says whether the open camera's `preview` and `recording` are.
 */
export const camera = controls(() => ({ present: true, path: null, take: null, mirrored: null }), {
  reachMaxDuration: () => endTake().onFinished(camera.path, 'max-duration-reached'),
  failRecording: (error = new Error('Recording failed.')) => endTake().onError(error),
});

function endTake() {
  const { take } = camera;
  if (!take) throw new Error('The camera is not recording.');
  camera.take = null;
  return take;
}

const STATUSES = { granted: 'authorized', denied: 'denied' };

function usePermission(name) {
  const [, refresh] = useReducer((count) => count + 1, 0);
  useEffect(() => AppState.addEventListener('change', refresh).remove, []);
  const status = STATUSES[permissions.status[name]] ?? 'not-determined';
  return {
    status,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: useCallback(async () => {
      const granted = ask(name);
      refresh();
      return granted;
    }, [name]),
  };
}

const videoOutput = {
  async createRecorder(settings) {
    let used = false;
    return {
      get isRecording() {
        return used && camera.take !== null;
      },
      async startRecording(onFinished, onError) {
        if (used) throw new Error('A recorder records once.');
        used = true;
        camera.take = { settings, onFinished, onError };
      },
      stopRecording: async () => endTake().onFinished(camera.path, 'stopped'),
      cancelRecording: async () => void endTake(),
    };
  },
};

/**
 * One mode goes to both outputs. On Android "auto" is CameraX's "front only" for each, and a
 * preview ignores its mode before API 33. On iOS "auto" mirrors the front preview alone.
 */
function mirroring({ device, mirrorMode = 'auto', style }) {
  const isFront = device === 'front';
  const byMode = (auto) => ({ on: true, off: false, auto })[mirrorMode];
  const isAndroid = Platform.OS === 'android';
  const preview = isAndroid && Platform.Version < 33 ? isFront : byMode(isFront);
  const isFlipped = StyleSheet.flatten(style)?.transform?.some(({ scaleX }) => scaleX < 0);
  return { preview: isFlipped ? !preview : preview, recording: byMode(isAndroid && isFront) };
}

function Camera({ isActive, onStarted, onError, ...props }) {
  useEffect(() => void (camera.mirrored = mirroring(props)));
  const start = useEffectEvent(() =>
    camera.present ? onStarted?.() : onError(new Error('No camera exists at that position.')),
  );
  useEffect(() => void (isActive && start()), [isActive]);
  return <View testID="camera" isActive={isActive} {...props} />;
}

export const cameraLibrary = {
  Camera,
  CommonResolutions: {
    HD_16_9: { width: 720, height: 1280 },
    FHD_16_9: { width: 1080, height: 1920 },
  },
  useCameraPermission: () => usePermission('camera'),
  useMicrophonePermission: () => usePermission('microphone'),
  useVideoOutput: () => videoOutput,
};
