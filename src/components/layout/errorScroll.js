// Scrolls an error into view. Screen and Sheet own the scroller; Field and Banner report errors.
import { createContext, use, useEffect, useRef, useState } from 'react';
import { space } from '../../common/theme';
import { webProps } from '../browser/webProps';

/** @import { ScrollView, View } from 'react-native' */

/** @typedef {(error: View) => () => void} TrackError returns what to call when the error is gone */

export const ErrorScrollContext = createContext(/** @type {TrackError | null} */ (null));

/**
 * @param {Pick<View, 'measureInWindow'>} view
 * @returns {Promise<{ top: number, bottom: number }>}
 */
const edgesOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** @param {() => number} coveredHeight */
function createErrorScroll(coveredHeight) {
  /** @type {ScrollView | null} */
  let scroller = null;
  let offset = 0;
  /** @type {Set<View>} */
  const shown = new Set();
  /** @type {Set<View>} */
  const due = new Set();

  async function scrollToFirstDue() {
    const errors = [...due].filter((error) => shown.has(error));
    due.clear();
    const viewport = errors.length > 0 && scroller?.getNativeScrollRef();
    if (!viewport) return;
    const [visible, ...places] = await Promise.all([viewport, ...errors].map(edgesOf));
    const [first] = places.sort((a, b) => a.top - b.top);
    const hiddenBelow = first.bottom + space.lg - (visible.bottom - coveredHeight());
    const hiddenAbove = visible.top + space.sm - first.top;
    // A field's error is at its bottom, so that end wins when the whole cannot fit.
    const distance = Math.max(hiddenBelow, Math.min(0, -hiddenAbove));
    if (distance !== 0) scroller?.scrollTo({ y: Math.max(0, offset + distance) });
  }

  /**
   * Waits for layout, and gathers the errors of one submission so that the topmost is chosen.
   * @param {View} error
   */
  function reveal(error) {
    if (due.size === 0) setTimeout(scrollToFirstDue);
    due.add(error);
  }

  // Submitting again with the same mistake changes no message, but should still lead to it.
  const revealAgain = () => shown.forEach(reveal);

  return {
    scroller: (/** @type {ScrollView | null} */ view) => void (scroller = view),
    onScroll: (/** @type {number} */ y) => void (offset = y),
    footerProps: { onTouchEnd: revealAgain, ...webProps({ onPointerUp: revealAgain }) },
    /** @type {TrackError} */
    track(error) {
      shown.add(error);
      reveal(error);
      return () => void shown.delete(error);
    },
  };
}

/** @param {() => number} [coveredHeight] how much of the scroller's bottom is hidden */
export function useErrorScroll(coveredHeight = () => 0) {
  const [errorScroll] = useState(() => createErrorScroll(coveredHeight));
  return errorScroll;
}

/**
 * Gives the ref for a view that shows `message`, and scrolls to it when that appears or changes.
 * @param {string | undefined} message
 */
export function useErrorInView(message) {
  const view = useRef(/** @type {View | null} */ (null));
  const track = use(ErrorScrollContext);
  useEffect(() => (message && view.current ? track?.(view.current) : undefined), [message, track]);
  return view;
}
