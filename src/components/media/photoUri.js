import { Dimensions, PixelRatio } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { PHOTO_WIDTHS } from '../../common/rules';
import { size } from '../../common/theme';
import { resolveUrl } from '../../utils/network/resolveUrl';

const { atob } = /** @type {{ atob(base64: string): string }} */ (
  /** @type {unknown} */ (globalThis)
);

/**
 * Where to load a picture from. A member's photo comes in the smallest size that is sharp here.
 * @param {string} url
 * @param {number} [width] in points, by default the screen's
 */
export function photoUri(url, width = Math.min(Dimensions.get('window').width, size.column)) {
  if (!url.includes('/card.jpg?')) return resolveUrl(url);
  const needed = PixelRatio.getPixelSizeForLayoutSize(width);
  const pixels = PHOTO_WIDTHS.find((stored) => stored >= needed) ?? Math.max(...PHOTO_WIDTHS);
  return resolveUrl(`${url}&width=${pixels}`);
}

/** @param {string} placeholder a ThumbHash in base64 */
export const placeholderUri = (placeholder) =>
  thumbHashToDataURL(Uint8Array.from(atob(placeholder), (byte) => byte.charCodeAt(0)));
