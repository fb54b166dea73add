import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 30_000;

/** The time, for text such as "Now" and "Today". It renders again as time passes. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, TICK_MS);
    // Timers stop in the background.
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  return now;
}
