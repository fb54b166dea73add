import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 240;

/** Whether large text on a narrow screen needs the room of the pictures beside it. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
