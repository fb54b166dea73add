import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { moderationStrings } from '../../../../common/strings/moderation';
import { photoReviewStrings } from '../../../../common/strings/photoReview';
import { useAppDispatch } from '../../../../redux/hooks';
import { selectIsModerator } from '../../../../redux/me/slice';
import { KEEP_FRESH } from '../../../../redux/moderation/moderationApi';
import { photoReviewApi } from '../../../../redux/moderation/photoReviewApi';
import { toastShown } from '../../../../redux/toasts/slice';

/** @import { ClaimedPhotos, PhotoVerdicts } from '../../../../common/rules' */
/** @import { Thunk } from '../../../../redux/types' */

const { claimPhotos, decidePhotos, releasePhotos } = photoReviewApi.endpoints;
const UNTRACKED = { track: false };

/** @type {Thunk<Promise<unknown>>} After a sign-out, the claims expire by themselves. */
const release = (dispatch, getState) =>
  selectIsModerator(getState())
    ? dispatch(releasePhotos.initiate(undefined, UNTRACKED))
    : Promise.resolve();

/**
 * The photos that the moderator holds. Nothing joins a grid that is on screen, so confirming it
 * never keeps a photo that they did not see.
 */
export function usePhotoGrid() {
  const dispatch = useAppDispatch();
  const [grid, setGrid] = useState(/** @type {Omit<ClaimedPhotos, 'gone'> | null} */ (null));
  const [error, setError] = useState(/** @type {unknown} */ (undefined));
  const latestRequest = useRef(0);
  const isDeciding = useRef(false);

  /** @param {ClaimedPhotos['items']} held */
  async function claim(held) {
    const request = (latestRequest.current += 1);
    const paths = held.map(({ photo }) => photo.path);
    const answer = await dispatch(claimPhotos.initiate(paths, UNTRACKED));
    if (request !== latestRequest.current) return;
    setError(answer.error);
    if (!answer.data) return;

    const { items, gone, waiting } = answer.data;
    for (const { path, outcome } of gone) {
      dispatch(toastShown(moderationStrings.gone(held[paths.indexOf(path)], outcome)));
    }
    if (held.length && !items.length) await claim([]);
    else setGrid({ items, waiting });
  }

  const renew = useEffectEvent(() => isDeciding.current || claim(grid?.items ?? []));
  useEffect(() => {
    renew();
    const timer = setInterval(() => renew(), KEEP_FRESH.pollingInterval);
    return () => {
      clearInterval(timer);
      dispatch(release);
    };
  }, [dispatch]);

  return {
    grid,
    error,
    reload: () => claim([]),
    takeBackSkipped: () => dispatch(release).then(() => claim([])),

    /**
     * @param {PhotoVerdicts} verdicts
     * @returns {Promise<unknown>} the failure, if they were not saved
     */
    async decide(verdicts) {
      isDeciding.current = true;
      // A renewal that is under way would report these photos as decided by someone else.
      latestRequest.current += 1;
      const { data, error: failure } = await dispatch(decidePhotos.initiate(verdicts, UNTRACKED));
      isDeciding.current = false;
      if (!data) return failure;
      if (data.missed.length) dispatch(toastShown(photoReviewStrings.missed(data.missed.length)));
      setGrid(null);
      await claim([]);
      return undefined;
    },
  };
}
