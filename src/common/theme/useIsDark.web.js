// react-native-web asks the media query on every render. A render that falls between a change and
// its event makes Chromium drop the event, and leaves the page half light and half dark.
import { useSyncExternalStore } from 'react';

const query = window.matchMedia('(prefers-color-scheme: dark)');
/** @type {Set<() => void>} */
const listeners = new Set();
let isDark = query.matches;

query.addEventListener('change', ({ matches }) => {
  isDark = matches;
  for (const listener of listeners) listener();
});

/** @param {() => void} listener */
function subscribe(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** @type {typeof import('./useIsDark').useIsDark} */
export const useIsDark = () => useSyncExternalStore(subscribe, () => isDark);
