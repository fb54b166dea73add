import { useEffect, useImperativeHandle, useRef } from 'react';

/** @import { Take } from './types' */

/** Most browsers have one camera. */
export const canFlipCamera = /** @type {boolean} */ (false);

/** @type {import('react').CSSProperties} */
const MIRROR = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  // Uncropped, so that nothing is recorded that the member could not see.
  objectFit: 'contain',
  transform: 'scaleX(-1)',
};

/**
 * @param {MediaStream} stream
 * @returns {Take}
 */
function record(stream) {
  const recorder = new MediaRecorder(stream);
  return {
    file: new Promise((resolve, reject) => {
      recorder.onerror = reject;
      recorder.ondataavailable = ({ data: blob }) => {
        const { type, size } = blob;
        if (size === 0) reject(new Error('The camera gave no frames.'));
        else resolve({ uri: URL.createObjectURL(blob), name: 'video', type, size, blob });
      };
      // Recorded in one piece, the file knows its own length.
      recorder.start();
    }),
    stop: () => recorder.stop(),
  };
}

/** @param {MediaStream} stream */
const release = (stream) => stream.getTracks().forEach((track) => track.stop());

/**
 * It is async so that a page without HTTPS, which has no `mediaDevices`, rejects too.
 * @param {boolean} audio
 */
const openCamera = async (audio) =>
  navigator.mediaDevices.getUserMedia({
    audio,
    video: { facingMode: 'user', width: 1280, height: 720 },
  });

/** @param {import('./types').ViewfinderProps} props */
export function Viewfinder({ active, withSound, onStatus, ref }) {
  const video = useRef(/** @type {HTMLVideoElement | null} */ (null));

  useEffect(() => {
    const element = video.current;
    if (!active || !element) return undefined;
    let wanted = true;
    const opening = openCamera(withSound);
    opening.then(
      (stream) => {
        if (!wanted) return;
        element.srcObject = stream;
        stream.getVideoTracks()[0].onended = () => onStatus('unavailable');
      },
      ({ name }) => wanted && onStatus(name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      wanted = false;
      onStatus('starting');
      opening.then(release, () => {});
    };
  }, [active, withSound, onStatus]);

  useImperativeHandle(ref, () => ({
    record: () => record(/** @type {MediaStream} */ (video.current?.srcObject)),
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onStatus('ready')}
      style={MIRROR}
    />
  );
}
