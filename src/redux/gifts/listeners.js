import { serverEvent, socketConnected } from '../realtime/events';
import { refetchOn } from '../realtime/refetchOn';

/** @param {import('../types').Listen} listen */
export function listenToGifts(listen) {
  refetchOn(
    listen,
    ['Gifts'],
    [
      socketConnected,
      serverEvent['gift:received'],
      serverEvent['gift:updated'],
      serverEvent['match:closed'],
    ],
  );
  // The ledger and the tallies move whenever the balance does.
  refetchOn(listen, ['Charities', 'Credits'], [serverEvent['credits:changed'], socketConnected]);
}
