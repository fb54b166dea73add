import { photoUri } from '../src/components/media/photoUri';
import { deckApi } from '../src/redux/discover/deckApi';
import { selectCards } from '../src/redux/discover/deckSlice';
import { selectProfile } from '../src/redux/me/slice';
import { selectIsSignedIn } from '../src/redux/session/slice';

/** @import { RunningStore } from '../src/redux/store' */

/**
 * Fetches what the first screen will ask for, before that screen has loaded.
 * @param {RunningStore} running
 */
export async function warmUp({ store, launched }) {
  await launched;
  const opensDiscover = ['/', '/discover'].includes(location.pathname);
  if (!selectIsSignedIn(store.getState())) await import('../src/screens/Welcome/WelcomeScreen');
  else if (opensDiscover && selectProfile(store.getState())) await loadFirstPhoto(store);
}

/** @param {RunningStore['store']} store */
async function loadFirstPhoto({ dispatch, getState }) {
  const fetching = dispatch(deckApi.endpoints.getDeck.initiate(undefined, { subscribe: false }));
  if (selectCards(getState()).length === 0) await fetching;
  const url = selectCards(getState())[0]?.photos[0]?.url;
  if (url) new Image().src = photoUri(url);
}
