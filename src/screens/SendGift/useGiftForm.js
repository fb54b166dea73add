import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { giftSchema } from '../../common/forms/gift';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { GIFT_COSTS } from '../../common/rules';
import { useAppSelector } from '../../redux/hooks';
import { selectBalance } from '../../redux/me/slice';
import { toFailure } from '../../utils/network/errors';

/** @import { CauseId, FullCard, GiftTypeId } from '../../common/rules' */
/** @import { RankedCharity } from './rankCharities' */

/**
 * @param {FullCard} person
 * @param {RankedCharity[]} ranked
 * @param {import('./useSending').Sending} sending
 * @param {CauseId} [firstQuotedId] the cause line that the member came from
 */
export function useGiftForm(person, ranked, sending, firstQuotedId) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const balance = useAppSelector(selectBalance);
  const [quotedId, setQuotedId] = useState(firstQuotedId);
  const [hasChosenCharity, setHasChosenCharity] = useState(false);

  /** @param {CauseId | undefined} causeId */
  const suggestedCharityId = (causeId) =>
    (ranked.find(({ charity }) => charity.cause === causeId) ?? ranked[0]).charity.id;

  const form = useForm({
    resolver: yupResolver(giftSchema),
    defaultValues: {
      giftTypeId: /** @type {GiftTypeId} */ ('rose'),
      charityId: suggestedCharityId(firstQuotedId),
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

  /** @param {string} id */
  function chooseCharity(id) {
    setHasChosenCharity(true);
    form.setValue('charityId', id, { shouldValidate: true });
  }

  /** @param {CauseId | undefined} causeId */
  function chooseQuote(causeId) {
    setQuotedId(causeId);
    if (!hasChosenCharity) form.setValue('charityId', suggestedCharityId(causeId));
  }

  const submit = form.handleSubmit(async (values) => {
    const text = quotedId && person.causeNotes?.[quotedId];
    const quote = quotedId && text ? { causeId: quotedId, text } : null;
    const { error } = await sending.send({ ...values, quote, recipientId: person.userId });
    if (!error) return;
    const failure = toFailure(error);
    if (failure.code === 'insufficient_credits') openStore();
    else showFieldErrors(form, failure);
  });

  return {
    form,
    giftTypeId,
    charityId,
    quotedId,
    balance,
    // While it is being sent, the balance may already be lower by this very gift.
    affordable: sending.isSending || GIFT_COSTS[giftTypeId] <= balance,
    chooseGift,
    chooseCharity,
    chooseQuote,
    openStore,
    submit,
  };
}
