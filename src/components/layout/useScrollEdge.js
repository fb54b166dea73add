import { useState } from 'react';
import { useTheme } from '../../common/theme';

/**
 * Draws a line along a scroller's top once content has passed under it, so none looks cut off.
 * @param {(offset: number) => void} [onScroll]
 */
export function useScrollEdge(onScroll) {
  const { colors } = useTheme();
  const [scrolled, setScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: scrolled ? colors.border : 'transparent' },
    scrollEventThrottle: 16,
    /** @param {{ nativeEvent: import('react-native').NativeScrollEvent }} event */
    onScroll({ nativeEvent: { contentOffset } }) {
      setScrolled(contentOffset.y > 0);
      onScroll?.(contentOffset.y);
    },
  };
}
