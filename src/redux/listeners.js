import { listenToChat } from './chat/listeners';
import { listenToConnection } from './connection/listeners';
import { listenToPurchases } from './credits/listeners';
import { listenToDates } from './dates/listeners';
import { listenToGifts } from './gifts/listeners';
import { listenToMatches } from './matches/listeners';
import { listenToDeck } from './discover/deckListeners';
import { listenToRecheck } from './discover/recheck';
import { listenToSwipes } from './discover/swipeListeners';
import { listenToMe } from './me/listeners';
import { listenToNotices } from './notices/listeners';
import { listenToPush } from './push/listeners';
import { listenToRealtime } from './realtime/listeners';
import { listenToSafety } from './safety/listeners';
import { listenToSession } from './session/listeners';

/**
 * Each feature's reactions to actions. The session comes first, as the others send requests.
 * @type {((listen: import('./types').Listen) => void)[]}
 */
export const LISTENERS = [
  listenToSession,
  listenToConnection,
  listenToMe,
  listenToRealtime,
  listenToSafety,
  listenToGifts,
  listenToMatches,
  listenToChat,
  listenToDates,
  listenToPurchases,
  listenToNotices,
  listenToPush,
  listenToDeck,
  listenToRecheck,
  listenToSwipes,
];
