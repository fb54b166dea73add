import { useEffect, useEffectEvent, useState } from 'react';
import { POSE_MINUTES } from '../../common/rules';
import { useRequestPoseMutation } from '../../redux/video/videoApi';

/** A pose is replaced early enough to leave time for filming it and looking it over. */
const FRESH_MS = (POSE_MINUTES - 2) * 60_000;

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
    if (data) setPose({ prompt: data.posePrompt, staleAt: Date.now() + FRESH_MS });
  }

  const renewStale = useEffectEvent(renew);
  useEffect(() => {
    if (!filming || !pose) return undefined;
    const timer = setTimeout(() => renewStale(), pose.staleAt - Date.now());
    return () => clearTimeout(timer);
  }, [filming, pose]);

  return { prompt: pose?.prompt, error: isLoading ? undefined : error, renew };
}
