import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 760;
/** The header, tabs, the item's heading and the buttons. */
const DESK_CHROME_HEIGHT = 330;
const LEAST_MEDIA_HEIGHT = 280;

/** Whether there is room for two full columns, and how tall media can be with no scrolling. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const wide = width >= DESK_WIDTH;
  const room = wide ? height - DESK_CHROME_HEIGHT : width * 0.8;
  return { wide, mediaHeight: Math.max(LEAST_MEDIA_HEIGHT, room) };
}
