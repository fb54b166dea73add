import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { GIFT_COSTS, TEXT_LIMITS } from '../../common/rules';
import { sendGiftStrings as strings } from '../../common/strings/gifts';
import { navigationStrings } from '../../common/strings/navigation';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/StateViews';
import { FormTextField } from '../../components/forms/FormTextField';
import { CreditsPill } from '../../components/gifts/CreditsPill';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { Screen } from '../../components/layout/Screen';
import { useIsCramped } from '../../components/layout/useIsCramped';
import { selectIsOnline } from '../../redux/connection/slice';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { CharityPicker } from './CharityPicker';
import { GiftPicker } from './GiftPicker';
import { GiftTerms } from './GiftTerms';
import { NoteGuard } from './NoteGuard';
import { QuotePicker } from './QuotePicker';
import { rankCharities } from './rankCharities';
import { Recipient } from './Recipient';
import { useGiftForm } from './useGiftForm';

/** @import { CauseId, Charity, FullCard } from '../../common/rules' */

const NOTE_SIZE = { minHeight: 84 };

/**
 * @param {object} props
 * @param {FullCard} props.person
 * @param {Charity[]} props.charities
 * @param {import('./useSending').Sending} props.sending
 * @param {CauseId} [props.quotedId]
 */
export function GiftForm({ person, charities, sending, quotedId }) {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const isOnline = useAppSelector(selectIsOnline);
  const myCauseIds = useAppSelector((state) => selectProfile(state)?.causeIds);
  const ranked = useMemo(
    () => rankCharities(charities, person, myCauseIds ?? []),
    [charities, person, myCauseIds],
  );
  const gift = useGiftForm(person, ranked, sending, quotedId);
  const { form, giftTypeId, affordable } = gift;
  const { errors } = form.formState;
  const locked = sending.isSending;

  // The form keeps its values, and comes back if the gift turns out not to have been sent.
  if (sending.isUnconfirmed) {
    return (
      <Screen title={navigationStrings.titles.SendGift}>
        <EmptyState
          art={<GiftMedallion giftTypeId={giftTypeId} size={120} />}
          title={strings.checking(giftTypeId)}
          message={strings.checkingMessage}
        >
          <Button variant="secondary" label={strings.goBack} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const refusal = sending.wasNotSent ? strings.notSent : errors.root?.message;
  const footer = (
    <>
      {isOnline ? (
        <Banner tone="error" message={refusal ?? errors.charityId?.message} />
      ) : (
        <Text variant="small" color="textMuted" align="center">
          {strings.offline}
        </Text>
      )}
      <GiftTerms giftTypeId={giftTypeId} />
      <Button
        icon={affordable ? 'gift' : 'sparkles'}
        compact={isCramped}
        label={
          affordable
            ? strings.send(giftTypeId, GIFT_COSTS[giftTypeId])
            : strings.getCredits(giftTypeId)
        }
        busy={locked}
        disabled={!isOnline}
        onPress={affordable ? gift.submit : gift.openStore}
      />
    </>
  );

  return (
    <Screen
      title={navigationStrings.titles.SendGift}
      actions={<CreditsPill credits={gift.balance} onPress={gift.openStore} />}
      footer={footer}
    >
      <Recipient person={person} giftTypeId={giftTypeId} />
      <GiftPicker
        value={giftTypeId}
        balance={gift.balance}
        disabled={locked}
        onChange={gift.chooseGift}
      />
      <CharityPicker
        ranked={ranked}
        value={gift.charityId}
        disabled={locked}
        onChange={gift.chooseCharity}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={strings.note}
        placeholder={strings.notePlaceholder}
        limit={TEXT_LIMITS.giftNote}
        readOnly={locked}
        multiline
        style={NOTE_SIZE}
      />
      <QuotePicker
        person={person}
        value={gift.quotedId}
        disabled={locked}
        onChange={gift.chooseQuote}
      />
      {!locked && <NoteGuard control={form.control} />}
    </Screen>
  );
}
