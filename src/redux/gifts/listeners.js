import { isAnyOf } from '@reduxjs/toolkit';
import { toFailure } from '../../utils/network/errors';
import { api } from '../api';
import { creditsApi } from '../credits/creditsApi';
import { listRows } from '../listRows';
import { itemsOf } from '../paging';
import { serverEvent } from '../realtime/events';
import { refetchOn } from '../realtime/refetchOn';
import { GIFT_DETAILS, boxRequest, giftsApi } from './giftsApi';

/** @import { Listen } from '../types' */

/** A burst of changes to the balance causes one fetch. */
const GATHER_MS = 100;

const { getGifts, sendGift, acceptGift, declineGift } = giftsApi.endpoints;

const received = listRows(getGifts, boxRequest('received'), 'received');
const sent = listRows(getGifts, boxRequest('sent'), 'sent');
const ledger = listRows(creditsApi.endpoints.getLedger, { url: '/credits' });

/** @param {string} giftId */
const removeReceived = (giftId) => received.remove(({ id }) => id === giftId);

/**
 * Events change the lists in place, so a gift costs the same however far one has scrolled.
 * @param {Listen} listen
 */
function keepReceivedCurrent(listen) {
  listen({
    actionCreator: serverEvent['gift:received'],
    effect: ({ payload }, { dispatch }) => dispatch(received.append(payload)),
  });

  listen({
    actionCreator: serverEvent['gift:updated'],
    effect: ({ payload }, { dispatch }) => dispatch(removeReceived(payload.id)),
  });

  listen({
    matcher: acceptGift.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(removeReceived(meta.arg.originalArgs)),
  });

  listen({
    matcher: declineGift.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(removeReceived(payload.id)),
  });

  // The gift ended, or its sender left, without the app hearing of it.
  for (const { matchRejected } of [acceptGift, declineGift]) {
    listen({
      matcher: matchRejected,
      effect({ payload }, { dispatch }) {
        const isStale = ['gift_closed', 'not_found'].includes(toFailure(payload).code);
        if (isStale) dispatch(api.util.invalidateTags(['Gifts']));
      },
    });
  }
}

/** @param {Listen} listen */
function keepSentCurrent(listen) {
  // A new balance is the only sign of a gift that was sent from another device.
  listen({
    matcher: isAnyOf(serverEvent['credits:changed'], sendGift.matchFulfilled),
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(GATHER_MS);
      await Promise.all([dispatch(sent.refreshFirstPage()), dispatch(ledger.refreshFirstPage())]);
    },
  });

  // The event says neither whether the other person has gone nor which chat opened.
  listen({
    actionCreator: serverEvent['gift:updated'],
    async effect({ payload: gift }, { dispatch, getState, extra }) {
      await dispatch(sent.update(gift.id, (row) => void Object.assign(row, gift)));
      if (!sent.select(getState(), gift.id)) return;
      const whole = await extra.network.request({ url: `/gifts/${gift.id}` }).catch(() => ({}));
      await dispatch(sent.update(gift.id, (row) => void Object.assign(row, whole)));
    },
  });

  listen({
    actionCreator: serverEvent['match:closed'],
    async effect({ payload: { matchId } }, { dispatch, getState }) {
      const gone = { profile: null, matchId: null };
      for (const gift of itemsOf(getGifts.select('sent')(getState()).data)) {
        if (gift.matchId !== matchId) continue;
        await dispatch(sent.update(gift.id, (row) => void Object.assign(row, gone)));
      }
    },
  });
}

/** @param {Listen} listen */
export function listenToGifts(listen) {
  keepReceivedCurrent(listen);
  keepSentCurrent(listen);
  refetchOn(listen, ['Gifts'], [serverEvent['match:restored']]);
  // The tallies and my test credits move whenever the balance does.
  refetchOn(listen, ['Charities'], [serverEvent['credits:changed']]);

  refetchOn(listen, [GIFT_DETAILS], [serverEvent['gift:updated']]);

  for (const actionCreator of [serverEvent['gift:received'], serverEvent['gift:updated']]) {
    listen({
      actionCreator,
      effect({ payload: { senderId, recipientId } }, { dispatch }) {
        const people = [senderId, recipientId].map(
          (id) => /** @type {const} */ ({ type: 'Profile', id }),
        );
        dispatch(api.util.invalidateTags(people));
      },
    });
  }

  listen({
    actionCreator: serverEvent['notice:new'],
    effect({ payload }, { dispatch }) {
      if (payload.kind === 'payout') dispatch(api.util.invalidateTags(['Gifts', 'Charities']));
    },
  });
}
