import { useIsFocused } from '@react-navigation/native';

const REFRESH_MS = 15_000;

/** Query options for figures that other members move, of which no event tells. */
export function useLiveFigures() {
  return { refetchOnMountOrArgChange: true, pollingInterval: useIsFocused() ? REFRESH_MS : 0 };
}
