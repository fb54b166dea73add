import { useState } from 'react';
import { useTheme } from '../../common/theme';

/** Rules a line along a scroller's top once content has passed under it, so none looks cut off. */
export function useScrollEdge() {
  const { colors } = useTheme();
  const [scrolled, setScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: scrolled ? colors.border : 'transparent' },
    scrollEventThrottle: 16,
    /** @param {{ nativeEvent: import('react-native').NativeScrollEvent }} event */
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
  };
}
