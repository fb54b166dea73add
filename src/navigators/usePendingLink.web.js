import { useEffect } from 'react';
import { selectIsSocketConnected } from '../redux/connection/slice';
import { useAppSelector } from '../redux/hooks';
import { openPath } from '../utils/openPath';
import { linkingFrom } from './linking';

const LINK = 'pendingLink';
const WAS_HELD = 'pendingLinkWasHeld';

// The gate rewrites the address, so it is kept for the tab, where it also outlasts a reload.
if (!['/', '/welcome', '/onboarding'].includes(location.pathname)) {
  sessionStorage.setItem(LINK, location.pathname + location.search);
}

/** @type {typeof import('./usePendingLink').usePendingLink} */
export const usePendingLink = (navigation, { ready, home }) => {
  // A saved sign-in may turn out to have expired, so the link is kept until the server accepts it.
  const isAccepted = useAppSelector(selectIsSocketConnected);

  useEffect(() => {
    const link = sessionStorage.getItem(LINK);
    if (!link || !ready) return;
    if (home === 'Welcome' || home === 'Onboarding') return sessionStorage.setItem(WAS_HELD, 'yes');

    const wasHeld = sessionStorage.getItem(WAS_HELD);
    if (wasHeld) openPath(navigation, link, linkingFrom(home).config);
    if (wasHeld || isAccepted) [LINK, WAS_HELD].forEach((key) => sessionStorage.removeItem(key));
  }, [home, isAccepted, navigation, ready]);
};
