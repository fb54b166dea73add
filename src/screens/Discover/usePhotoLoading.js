import { useCallback, useEffect, useState } from 'react';
import { Image } from 'react-native';
import { photoUri } from '../../components/media/photoUri';

/** @import { Card } from '../../common/rules' */
/** @import { PhotosToLoad } from '../../components/people/ProfileCard/PhotoCarousel' */

const CARDS_AHEAD = 4;
const URLS_REMEMBERED = 20;
/** Most cards are decided sooner, and their second photo would be wasted. */
const PAUSE_MS = 3000;

/**
 * Loads the deck's photos one at a time, so that none slows the one on screen: the top card's
 * first, then the next cards' first, and the top card's second once the member pauses on it.
 * @param {Card[]} cards
 */
export function usePhotoLoading(cards) {
  const [settled, setSettled] = useState(/** @type {string[]} */ ([]));
  const [pausedOn, setPausedOn] = useState(/** @type {string | undefined} */ (undefined));
  const markSettled = useCallback(
    (/** @type {string} */ url) =>
      setSettled((urls) => (urls.includes(url) ? urls : [url, ...urls].slice(0, URLS_REMEMBERED))),
    [],
  );

  const top = cards.at(0);
  const next = cards
    .slice(0, 1 + CARDS_AHEAD)
    .flatMap((card) => card.photos[0]?.url ?? [])
    .find((url) => !settled.includes(url));
  // The top card loads its own photo, and reports it.
  const toPrefetch = next === top?.photos[0]?.url ? undefined : next;

  useEffect(() => {
    if (!toPrefetch) return;
    // A photo that fails here is asked for again when its card is drawn.
    Promise.allSettled([Image.prefetch(photoUri(toPrefetch))]).then(() => markSettled(toPrefetch));
  }, [markSettled, toPrefetch]);

  const topId = top && top.photos.length > 1 ? top.userId : undefined;
  useEffect(() => {
    if (!topId) return undefined;
    const timer = setTimeout(() => setPausedOn(topId), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [topId]);

  /** @type {(card: Card) => PhotosToLoad} */
  function photosToLoad({ userId, photos }) {
    if (userId === top?.userId) return userId === pausedOn && !next ? 'next' : 'shown';
    return settled.includes(photos[0]?.url) ? 'shown' : 'none';
  }

  return { photosToLoad, markSettled };
}
