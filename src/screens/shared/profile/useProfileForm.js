import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { profileSchema } from '../../../common/forms/profile';

/** @import { ProfileForm, ProfileValues } from '../../../common/forms/profile' */

/**
 * @param {ProfileValues} defaultValues
 * @returns {ProfileForm}
 */
export function useProfileForm(defaultValues) {
  const form = useForm({ resolver: yupResolver(profileSchema), defaultValues });
  const { watch, getFieldState, trigger } = form;

  // The library rechecks as you type only after a submit, and Onboarding checks step by step.
  useEffect(() => {
    const watching = watch((_values, { name }) => {
      if (name && getFieldState(name).invalid) trigger(name);
    });
    return () => watching.unsubscribe();
  }, [watch, getFieldState, trigger]);

  return form;
}
