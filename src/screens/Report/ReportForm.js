import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { reportSchema } from '../../common/forms/report';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { TEXT_LIMITS } from '../../common/rules';
import { safetyStrings } from '../../common/strings/safety';
import { Button } from '../../components/buttons/Button';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/basics/Text';
import { useReportMemberMutation } from '../../redux/safety/safetyApi';
import { toFailure } from '../../utils/network/errors';
import { LeaveGuard } from '../shared/LeaveGuard';
import { MessageChoice } from './MessageChoice';
import { ReasonChoice } from './ReasonChoice';

/** @import { ReportReason } from '../../common/rules' */

/**
 * @param {object} props
 * @param {{ userId: string, displayName: string }} props.person
 * @param {{ reason?: ReportReason, messageId?: string }} props.start when it began from a message
 * @param {(reason: ReportReason) => void} props.onSent
 */
export function ReportForm({ person, start, onSent }) {
  const [report, { isLoading }] = useReportMemberMutation();
  const defaultValues = /** @type {{ reason: ReportReason, text: string }} */ ({
    reason: start.reason,
    text: '',
  });
  const form = useForm({ resolver: yupResolver(reportSchema), defaultValues });
  const [messageIds, setMessageIds] = useState(start.messageId ? [start.messageId] : []);
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const { errors, dirtyFields } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    const { error } = await report({ targetId: person.userId, ...values, messageIds });
    if (error) showFieldErrors(form, toFailure(error));
    else onSent(values.reason);
  });

  // The reasons may be scrolled out of view, so a missing one is said beside the button.
  const footer = (
    <>
      <Banner tone="error" message={(errors.reason ?? errors.root)?.message} />
      <Button label={safetyStrings.sendReport} busy={isLoading} onPress={submit} />
    </>
  );

  return (
    <Screen title={safetyStrings.reportTitle(person.displayName)} footer={footer}>
      <Text color="textMuted">{safetyStrings.reportIntro}</Text>
      <Field label={safetyStrings.reasonQuestion}>
        <ReasonChoice value={reason.value} onChange={reason.onChange} />
      </Field>
      <MessageChoice userId={person.userId} value={messageIds} onChange={setMessageIds} />
      <FormTextField
        control={form.control}
        name="text"
        multiline
        label={safetyStrings.details}
        hint={safetyStrings.detailsHint}
        limit={TEXT_LIMITS.reportText}
      />
      <Banner icon="call-outline" message={safetyStrings.emergency} />
      <LeaveGuard
        when={Boolean(dirtyFields.text)}
        title={safetyStrings.leaveTitle}
        message={safetyStrings.leaveMessage}
      />
    </Screen>
  );
}
