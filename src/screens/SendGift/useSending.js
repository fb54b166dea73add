import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useFindSentGiftQuery, useSendGiftMutation } from '../../redux/gifts/giftsApi';
import { toFailure } from '../../utils/network/errors';

/** @import { GiftOrder } from '../../common/rules' */

/** @typedef {Omit<GiftOrder, 'clientId'>} Order */
/** @typedef {ReturnType<typeof useSending>} Sending */

/** Failures after which the gift may exist all the same. */
const IN_DOUBT = ['unconfirmed', 'internal', 'unavailable', 'unexpected'];
const ASK_AGAIN_MS = 5000;

/** Sends one gift. When the outcome is in doubt, it asks the server until it knows. */
export function useSending() {
  const [sendGift, attempt] = useSendGiftMutation();
  // A refused gift leaves no trace, so one id serves every try until a gift exists.
  const [clientId] = useState(() => newId());
  const failure = attempt.error ? toFailure(attempt.error) : undefined;
  const isInDoubt = Boolean(failure && IN_DOUBT.includes(failure.code));

  const [askAgainMs, setAskAgainMs] = useState(0);
  const { currentData: found } = useFindSentGiftQuery(
    isInDoubt ? { clientId, attemptId: attempt.requestId } : skipToken,
    { pollingInterval: askAgainMs },
  );
  const isUnconfirmed = isInDoubt && !found;
  if (Boolean(askAgainMs) !== isUnconfirmed) setAskAgainMs(isUnconfirmed ? ASK_AGAIN_MS : 0);

  return {
    send: (/** @type {Order} */ order) => sendGift({ ...order, clientId }),
    gift: attempt.data ?? found?.items[0],
    isSending: attempt.isLoading,
    isUnconfirmed,
    wasNotSent: isInDoubt && found?.items.length === 0,
    hasTried: !attempt.isUninitialized,
  };
}
