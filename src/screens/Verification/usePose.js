import { useEffect, useEffectEvent, useState } from 'react';
import { useRequestPoseMutation } from '../../redux/video/videoApi';

/** A pose is replaced early enough to leave time for filming it and looking it over. */
const SPARE_SECONDS = 120;

/**
 * The server's pose, renewed if it grows old while the camera is open. It is timed from its
 * arrival, since the device's clock may be set wrong.
 * @param {{ filming: boolean, onRenew: () => void }} options
 */
export function usePose({ filming, onRenew }) {
  const [requestPose, { error, isLoading }] = useRequestPoseMutation();
  const [pose, setPose] = useState(
    /** @type {{ prompt: string, staleAt: number } | null} */ (null),
  );

  async function renew() {
    onRenew();
    setPose(null);
    const { data } = await requestPose();
    if (!data) return;
    const { posePrompt, secondsLeft } = data;
    // The day's last pose has no replacement, so it is kept to its end.
    const seconds = secondsLeft > SPARE_SECONDS ? secondsLeft - SPARE_SECONDS : secondsLeft + 1;
    setPose({ prompt: posePrompt, staleAt: Date.now() + seconds * 1000 });
  }

  const renewStale = useEffectEvent(renew);
  useEffect(() => {
    if (!filming || !pose) return undefined;
    const timer = setTimeout(() => renewStale(), pose.staleAt - Date.now());
    return () => clearTimeout(timer);
  }, [filming, pose]);

  return { prompt: pose?.prompt, error: isLoading ? undefined : error, renew };
}
