import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** Whether ornament must give way to content. Large text makes any screen a short one. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
