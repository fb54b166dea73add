import { yupResolver } from '@hookform/resolvers/yup';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { dateSchema } from '../../common/forms/date';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { MAX_PLACE_LENGTH, concernAbout } from '../../common/rules';
import { dateStrings } from '../../common/strings/dates';
import { navigationStrings } from '../../common/strings/navigation';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { DateField } from '../../components/forms/DateField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { useProposeDateMutation } from '../../redux/dates/datesApi';
import { toLocalDateTime } from '../../utils/format';
import { toFailure } from '../../utils/network/errors';
import { ConcernDialog } from '../shared/ConcernDialog';
import { LeaveGuard } from '../shared/LeaveGuard';
import { SafetyTips } from '../shared/dates/SafetyTips';
import { concernAboutPlace } from '../shared/dates/PlaceWarning';

/** @import { DatePlan, Match } from '../../common/rules' */

const strings = dateStrings.form;

/** @param {{ match: Match, plan: DatePlan | null, onSent: () => void }} props */
export function DateForm({ match, plan, onSent }) {
  const [propose, { isLoading, isSuccess }] = useProposeDateMutation();
  const [showsTips, setShowsTips] = useState(false);
  const [concern, setConcern] = useState(/** @type {ReturnType<typeof concernAbout>} */ (null));
  const upcoming = plan && parseISO(plan.startsAt) > new Date() ? plan : null;
  const form = useForm({
    resolver: yupResolver(dateSchema),
    defaultValues: {
      place: upcoming && !concernAboutPlace(upcoming, match) ? upcoming.place : '',
      startsAt: upcoming ? toLocalDateTime(parseISO(upcoming.startsAt)) : '',
    },
  });
  const { field: time } = useController({ control: form.control, name: 'startsAt' });
  const { errors, isDirty } = form.formState;

  const send = form.handleSubmit(async ({ place, startsAt }) => {
    setConcern(null);
    const proposal = { place, startsAt: parseISO(startsAt).toISOString() };
    const { error } = await propose({ matchId: match.id, ...proposal });
    if (error) showFieldErrors(form, toFailure(error));
  });
  const submit = form.handleSubmit(({ place }) => {
    const found = concernAbout(place);
    return found ? setConcern(found) : send();
  });

  // After the render in which the guard lets go.
  const leave = useEffectEvent(onSent);
  useEffect(() => void (isSuccess && leave()), [isSuccess]);

  const footer = (
    <>
      <Banner tone="error" message={errors.root?.message} />
      <Button label={strings.send} busy={isLoading} onPress={submit} />
    </>
  );

  return (
    <Screen title={navigationStrings.titles.PlanDate} footer={footer}>
      <Text color="textMuted">{strings.intro(match.profile.displayName)}</Text>
      {upcoming?.status === 'agreed' && <Banner message={strings.replacesAgreed} />}
      <FormTextField
        control={form.control}
        name="place"
        label={strings.place}
        hint={strings.placeHint}
        placeholder={strings.placeExample}
        limit={MAX_PLACE_LENGTH}
        editable={!isLoading}
      />
      <DateField
        kind="appointment"
        label={strings.time}
        hint={strings.timeHint}
        error={errors.startsAt?.message}
        value={time.value}
        onChange={time.onChange}
      />
      <Button
        variant="quiet"
        icon="shield-outline"
        label={dateStrings.tips.title}
        onPress={() => setShowsTips(true)}
      />
      {showsTips && <SafetyTips onClose={() => setShowsTips(false)} />}
      {concern && <ConcernDialog concern={concern} onEdit={() => setConcern(null)} onSend={send} />}
      <LeaveGuard
        when={isDirty && !isSuccess}
        title={strings.leaveTitle}
        message={strings.leaveMessage}
      />
    </Screen>
  );
}
