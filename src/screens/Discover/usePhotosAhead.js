import { useEffect, useRef } from 'react';
import { Image } from 'react-native';
import { resolveUrl } from '../../utils/network/resolveUrl';

const CARDS_AHEAD = 10;

/**
 * Puts the first photo of the coming cards in the device's cache.
 * @param {import('../../common/rules').Card[]} cards
 */
export function usePhotosAhead(cards) {
  const asked = useRef(/** @type {string[]} */ ([]));
  useEffect(() => {
    const urls = cards.slice(0, CARDS_AHEAD).flatMap((card) => card.photos[0]?.url ?? []);
    const added = urls.filter((url) => !asked.current.includes(url));
    asked.current = urls;
    // A photo that fails here is asked for again when its card is drawn.
    Promise.allSettled(added.map((url) => Image.prefetch(resolveUrl(url))));
  }, [cards]);
}
