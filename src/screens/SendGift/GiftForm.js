import { useMemo } from 'react';
import { GIFT_COSTS, TEXT_LIMITS } from '../../common/rules';
import { sendGiftStrings as strings } from '../../common/strings/gifts';
import { navigationStrings } from '../../common/strings/navigation';
import { Button } from '../../components/buttons/Button';
import { CreditsPill } from '../../components/gifts/CreditsPill';
import { FormTextField } from '../../components/forms/FormTextField';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/basics/Text';
import { selectIsOnline } from '../../redux/connection/slice';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { CharityPicker } from './CharityPicker';
import { GiftPicker } from './GiftPicker';
import { GiftTerms } from './GiftTerms';
import { NoteGuard } from './NoteGuard';
import { rankCharities } from './rankCharities';
import { Recipient } from './Recipient';
import { useGiftForm } from './useGiftForm';

/** @import { Charity, FullCard } from '../../common/rules' */

const NOTE_SIZE = { minHeight: 84 };

/** @param {{ person: FullCard, charities: Charity[] } & import('./useGiftForm').GiftEvents} props */
export function GiftForm({ person, charities, ...events }) {
  const isOnline = useAppSelector(selectIsOnline);
  const myCauseIds = useAppSelector((state) => selectProfile(state)?.causeIds);
  const ranked = useMemo(
    () => rankCharities(charities, person.causeIds, myCauseIds ?? []),
    [charities, person.causeIds, myCauseIds],
  );
  const gift = useGiftForm(person.userId, ranked[0]?.charity.id, events);
  const { form, giftTypeId, affordable } = gift;
  const { errors } = form.formState;

  const footer = (
    <>
      {isOnline ? (
        <Banner tone="error" message={errors.root?.message ?? errors.charityId?.message} />
      ) : (
        <Text variant="small" color="textMuted" align="center">
          {strings.offline}
        </Text>
      )}
      <GiftTerms />
      <Button
        icon={affordable ? 'gift' : 'sparkles'}
        label={
          affordable
            ? strings.send(giftTypeId, GIFT_COSTS[giftTypeId])
            : strings.getCredits(giftTypeId)
        }
        busy={gift.sending}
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
      <GiftPicker value={giftTypeId} balance={gift.balance} onChange={gift.chooseGift} />
      <CharityPicker
        ranked={ranked}
        value={gift.charityId}
        onChange={(id) => form.setValue('charityId', id, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={strings.note}
        placeholder={strings.notePlaceholder}
        limit={TEXT_LIMITS.giftNote}
        multiline
        style={NOTE_SIZE}
      />
      <NoteGuard control={form.control} />
    </Screen>
  );
}
