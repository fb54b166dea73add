import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { appealSchema } from '../../common/forms/report';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { TEXT_LIMITS } from '../../common/rules';
import { appealStrings } from '../../common/strings/appeal';
import { navigationStrings } from '../../common/strings/navigation';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/forms/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { useSendAppealMutation } from '../../redux/appeals/appealsApi';
import { refusalClosed, selectRefusal } from '../../redux/appeals/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { formatDate, formatTime } from '../../utils/format';
import { toFailure } from '../../utils/network/errors';
import { LeaveGuard } from '../shared/LeaveGuard';
import { ModeratorsReason } from '../shared/ModeratorsReason';

/**
 * Why a proven sign-in was refused, and the member's one appeal.
 * @param {import('../../common/routes').ScreenProps<'Appeal'>} props
 */
export function AppealScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const { reason = '', until, appealToken, appeal } = useAppSelector(selectRefusal) ?? {};
  const [sendAppeal, { isLoading, isSuccess }] = useSendAppealMutation();
  const form = useForm({ resolver: yupResolver(appealSchema), defaultValues: { text: '' } });
  const { errors, isDirty } = form.formState;
  useEffect(() => () => void dispatch(refusalClosed()), [dispatch]);

  const token = isSuccess ? undefined : appealToken;
  const submit = form.handleSubmit(async ({ text }) => {
    const { error } = await sendAppeal({ token: String(token), text });
    if (error) showFieldErrors(form, toFailure(error));
  });

  function standing() {
    if (isSuccess || appeal?.status === 'open') return appealStrings.waiting;
    return appeal?.answer ? `${appealStrings.refused} ${appeal.answer}` : appealStrings.used;
  }

  const footer = token ? (
    <>
      <Banner tone="error" message={errors.root?.message} />
      <Button label={appealStrings.send} busy={isLoading} onPress={submit} />
    </>
  ) : (
    <Button label={appealStrings.done} onPress={navigation.goBack} />
  );

  return (
    <Screen title={navigationStrings.titles.Appeal} footer={footer}>
      <Text variant="title" heading={2}>
        {until ? appealStrings.suspendedTitle : appealStrings.blockedTitle}
      </Text>
      {until && (
        <Text>{appealStrings.suspendedUntil(`${formatDate(until)}, ${formatTime(until)}`)}</Text>
      )}
      <ModeratorsReason reason={reason} />
      {token ? (
        <>
          <Text color="textMuted">{appealStrings.intro}</Text>
          <FormTextField
            control={form.control}
            name="text"
            multiline
            label={appealStrings.textLabel}
            limit={TEXT_LIMITS.reportText}
          />
        </>
      ) : (
        <Banner icon="mail-outline" message={standing()} />
      )}
      <LeaveGuard
        when={Boolean(token) && isDirty}
        title={appealStrings.leaveTitle}
        message={appealStrings.leaveMessage}
      />
    </Screen>
  );
}
