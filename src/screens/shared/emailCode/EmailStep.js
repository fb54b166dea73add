import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { showFieldErrors } from '../../../common/forms/showFieldErrors';
import { emailSchema } from '../../../common/forms/signIn';
import { welcomeStrings } from '../../../common/strings/welcome';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { FormTextField } from '../../../components/forms/FormTextField';
import { toFailure } from '../../../utils/network/errors';

/**
 * @param {object} props
 * @param {{ email: string, sendCode: string }} props.labels
 * @param {string} props.email to start with
 * @param {(body: { email: string }) => Promise<{ error?: unknown }>} props.requestCode
 * @param {(email: string, whyNotSent?: string) => void} props.onNext also past the limit on codes,
 *   since an earlier one may still work
 */
export function EmailStep({ labels, email, requestCode, onNext }) {
  const form = useForm({ resolver: yupResolver(emailSchema), defaultValues: { email } });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    const { error } = await requestCode(values);
    const failure = error ? toFailure(error) : undefined;
    if (!failure || failure.code === 'rate_limited') onNext(values.email, failure?.message);
    else showFieldErrors(form, failure);
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={labels.email}
        placeholder={welcomeStrings.emailPlaceholder}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      <Banner tone="error" message={errors.root?.message} />
      <Button label={labels.sendCode} busy={isSubmitting} onPress={submit} />
    </>
  );
}
