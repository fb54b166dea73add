import { useState } from 'react';
import { MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS } from '../../common/rules';
import { videoStrings } from '../../common/strings/video';
import { pickVideo } from '../../utils/device/mediaPicker';

/** @import { LocalVideo } from '../../utils/device/localFile' */

/**
 * What the server would refuse. A length or size that the device cannot tell is left to it.
 * @param {LocalVideo} video
 */
function checkVideo({ durationSec, size = 0 }) {
  const seconds = Math.round(durationSec ?? 0);
  if (seconds > MAX_VIDEO_SECONDS) return videoStrings.tooLong(seconds);
  return size > MAX_VIDEO_BYTES ? videoStrings.tooLarge : undefined;
}

/** @param {(video: LocalVideo) => void} onPicked gets only a video within the limits */
export function useGallery(onPicked) {
  const [problem, setProblem] = useState(/** @type {string | undefined} */ (undefined));
  const [busy, setBusy] = useState(false);

  async function pick() {
    setProblem(undefined);
    setBusy(true);
    const result = await pickVideo().catch(() => null);
    setBusy(false);
    if (!result) setProblem(videoStrings.pickFailed);
    if (result?.status === 'denied') setProblem(videoStrings.galleryDenied);
    if (result?.status !== 'picked') return;
    const refusal = checkVideo(result.video);
    if (refusal) setProblem(refusal);
    else onPicked(result.video);
  }

  return {
    pick,
    busy,
    problem,
    denied: problem === videoStrings.galleryDenied,
    dismiss: () => setProblem(undefined),
  };
}
