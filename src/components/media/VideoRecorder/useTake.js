import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** @import { LocalVideo } from '../../../utils/device/localFile' */
/** @import { Take, ViewfinderHandle } from './types' */

/** @typedef {'idle' | 'counting' | 'recording' | 'failed'} Phase */

const COUNT_FROM = 3;
const TICK_MS = 200;

/**
 * Whole seconds since `phase` last changed, by the clock, since timers drift on a busy device.
 * @param {Phase} phase
 */
function useSecondsIn(phase) {
  const [timer, setTimer] = useState({ phase, seconds: 0 });
  useEffect(() => {
    setTimer({ phase, seconds: 0 });
    if (phase !== 'counting' && phase !== 'recording') return undefined;
    const startedAt = Date.now();
    const interval = setInterval(() => {
      const seconds = Math.floor((Date.now() - startedAt) / 1000);
      setTimer((last) => (last.seconds === seconds ? last : { phase, seconds }));
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [phase]);
  return timer.phase === phase ? timer.seconds : 0;
}

/**
 * A countdown, and then a recording that ends on a press, at its limit, or when the camera is lost.
 * @param {{ maxSeconds: number, live: boolean, onRecorded: (video: LocalVideo) => void }} options
 */
export function useTake({ maxSeconds, live, onRecorded }) {
  const viewfinder = useRef(/** @type {ViewfinderHandle | null} */ (null));
  const take = useRef(/** @type {Take | undefined} */ (undefined));
  const [phase, setPhase] = useState(/** @type {Phase} */ ('idle'));
  const seconds = useSecondsIn(phase);
  const deliver = useEffectEvent(onRecorded);

  useEffect(() => {
    if (phase === 'counting' && !live) setPhase('idle');
    else if (phase === 'counting' && seconds >= COUNT_FROM) setPhase('recording');
    else if (phase === 'recording' && (!live || seconds >= maxSeconds)) take.current?.stop();
  }, [phase, live, seconds, maxSeconds]);

  useEffect(() => {
    if (phase !== 'recording') return undefined;
    let wanted = true;
    const current = (take.current = viewfinder.current?.record(maxSeconds));
    current?.file.then(
      (file) => wanted && deliver({ ...file, durationSec: null }),
      () => wanted && setPhase('failed'),
    );
    return () => {
      wanted = false;
      current?.stop();
    };
  }, [phase, maxSeconds]);

  return {
    viewfinder,
    phase,
    seconds,
    countdown: Math.max(1, COUNT_FROM - seconds),
    start: () => setPhase('counting'),
    stop: () => (phase === 'recording' ? take.current?.stop() : setPhase('idle')),
  };
}
