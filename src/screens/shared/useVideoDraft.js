import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { toFailure } from '../../utils/network/errors';

/** @import { Thunk } from '../../redux/types' */
/** @import { Upload } from '../../redux/video/uploads' */
/** @import { LocalVideo } from '../../utils/device/localFile' */
/** @import { Failure } from '../../utils/network/errors' */

/** @typedef {ReturnType<typeof useVideoDraft>} VideoDraft */

/**
 * A video on this device and its upload. It is kept until the server has it.
 * @param {(upload: Upload) => Thunk<Promise<void>>} upload
 */
export function useVideoDraft(upload) {
  const dispatch = useAppDispatch();
  const [video, setVideo] = useState(/** @type {LocalVideo | null} */ (null));
  const [progress, setProgress] = useState(/** @type {number | null} */ (null));
  const [failure, setFailure] = useState(/** @type {Failure | null} */ (null));
  const sending = useRef(/** @type {AbortController | null} */ (null));

  useEffect(
    () => () => {
      sending.current?.abort();
      if (video?.blob) URL.revokeObjectURL(video.uri);
    },
    [video],
  );

  async function send() {
    if (!video || sending.current) return;
    const { signal } = (sending.current = new AbortController());
    setFailure(null);
    setProgress(0);
    // Progress is throttled, so its last report can come after the answer.
    const onProgress = (/** @type {number} */ sent) =>
      setProgress((was) => (was === null ? was : sent));
    try {
      await dispatch(upload({ file: video, signal, onProgress }));
      setVideo(null);
    } catch (error) {
      if (!signal.aborted) setFailure(toFailure(error));
    } finally {
      sending.current = null;
      setProgress(null);
    }
  }

  return {
    video,
    /** From 0 to 1 while it is being sent, and otherwise null. */
    progress,
    failure,
    send,
    cancel: () => sending.current?.abort(),

    /** @param {LocalVideo | null} next */
    replace(next) {
      setFailure(null);
      setVideo(next);
    },
  };
}
