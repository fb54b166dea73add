import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { emailSchema } from '../../common/forms/signIn';
import { welcomeStrings } from '../../common/strings/welcome';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { Banner } from '../../components/feedback/Banner';
import { useRequestCodeMutation } from '../../redux/session/sessionApi';
import { toFailure } from '../../utils/network/errors';

/** @param {{ email: string, onSent: (email: string) => void }} props */
export function EmailStep({ email, onSent }) {
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const form = useForm({ resolver: yupResolver(emailSchema), defaultValues: { email } });

  const submit = form.handleSubmit(async (values) => {
    if (isLoading) return;
    const { error } = await requestCode(values);
    if (error) showFieldErrors(form, toFailure(error));
    else onSent(values.email);
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={welcomeStrings.email}
        placeholder={welcomeStrings.emailPlaceholder}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Banner tone="error" message={form.formState.errors.root?.message} />
      <Button label={welcomeStrings.sendCode} busy={isLoading} onPress={submit} />
    </>
  );
}
