import { useRef, useState } from 'react';

/** @import { FlashListRef } from '@shopify/flash-list' */
/** @import { NativeScrollEvent, NativeSyntheticEvent } from 'react-native' */
/** @import { Row } from './rows' */

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.3;

/**
 * Keeps a chat at its end until the member scrolls back. The distance from the end cannot tell
 * that alone, since a burst of messages moves the end faster than the list follows.
 */
export function useFollowEnd() {
  const list = useRef(/** @type {FlashListRef<Row> | null} */ (null));
  const last = useRef({ offset: 0, height: 0, isFollowing: true });
  const [isFollowing, setIsFollowing] = useState(true);

  /** @param {boolean} follows */
  function setFollowing(follows) {
    last.current.isFollowing = follows;
    setIsFollowing(follows);
  }

  const scrollToEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });

  /** @param {NativeSyntheticEvent<NativeScrollEvent>} event */
  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const [offset, height] = [contentOffset.y, contentSize.height];
    const isNearEnd = height - offset <= layoutMeasurement.height * (1 + NEAR_END);
    // Rows that turn out shorter than estimated also move the offset back, by as much.
    const shrunkBy = Math.max(0, last.current.height - height);
    const scrolledBack = last.current.offset - offset > shrunkBy;
    Object.assign(last.current, { offset, height });
    if (isNearEnd || scrolledBack) setFollowing(isNearEnd);
  }

  const keepAtEnd = () => void (last.current.isFollowing && scrollToEnd());

  return {
    isFollowing,
    goToEnd() {
      setFollowing(true);
      scrollToEnd();
    },
    listProps: { ref: list, onScroll, onContentSizeChange: keepAtEnd, onLayout: keepAtEnd },
  };
}
