import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** Whether decoration should be hidden to leave room for content. Large text makes any screen a short one. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
