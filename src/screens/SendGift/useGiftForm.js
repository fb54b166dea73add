import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { giftSchema } from '../../common/forms/gift';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { GIFT_COSTS } from '../../common/rules';
import { sendGiftStrings } from '../../common/strings/gifts';
import { useSendGiftMutation } from '../../redux/gifts/giftsApi';
import { useAppSelector } from '../../redux/hooks';
import { selectBalance } from '../../redux/me/slice';
import { toFailure } from '../../utils/network/errors';

/** @import { Gift, GiftTypeId } from '../../common/rules' */

/**
 * @typedef {object} GiftEvents
 * @property {(unanswered: boolean) => void} onUnanswered whether a try may have reached the server
 * @property {(gift: Gift) => void} onSent
 */

/**
 * @param {string} recipientId
 * @param {string} firstCharityId
 * @param {GiftEvents} events
 */
export function useGiftForm(recipientId, firstCharityId, { onUnanswered, onSent }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const balance = useAppSelector(selectBalance);
  const [sendGift, { isLoading, error }] = useSendGiftMutation();
  // A refused gift leaves no trace, so one id serves every try until a gift exists.
  const [clientId] = useState(() => newId());
  const form = useForm({
    resolver: yupResolver(giftSchema),
    defaultValues: {
      giftTypeId: /** @type {GiftTypeId} */ ('rose'),
      charityId: firstCharityId,
      note: '',
    },
  });
  const [giftTypeId, charityId] = useWatch({
    control: form.control,
    name: ['giftTypeId', 'charityId'],
  });

  const openStore = (forGift = giftTypeId) => navigation.navigate('Store', { forGift });

  /** @param {GiftTypeId} id */
  function chooseGift(id) {
    form.setValue('giftTypeId', id);
    if (GIFT_COSTS[id] > balance) openStore(id);
  }

  const submit = form.handleSubmit(async (values) => {
    onUnanswered(true);
    const answer = await sendGift({ ...values, recipientId, clientId });
    if (answer.data) return onSent(answer.data);
    const failure = toFailure(answer.error);
    if (failure.code === 'unconfirmed')
      return form.setError('root', { message: sendGiftStrings.unconfirmed });
    onUnanswered(false);
    return failure.code === 'insufficient_credits' ? openStore() : showFieldErrors(form, failure);
  });

  // If the reply was lost, the credits may be spent already, and trying again costs no more.
  const mayBePaid = isLoading || toFailure(error).code === 'unconfirmed';
  return {
    form,
    giftTypeId,
    charityId,
    balance,
    affordable: mayBePaid || GIFT_COSTS[giftTypeId] <= balance,
    sending: isLoading,
    chooseGift,
    openStore,
    submit,
  };
}
