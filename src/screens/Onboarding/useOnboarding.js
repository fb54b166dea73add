import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { completeValues, inFormTerms, toRequest } from '../../common/forms/profile';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { useAppDispatch } from '../../redux/hooks';
import { draftChanged, selectDraft } from '../../redux/profile/draftSlice';
import { useCheckAgeMutation, useCreateProfileMutation } from '../../redux/profile/profileApi';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';
import { usePhotoUploads } from '../shared/profile/usePhotoUploads';
import { useProfileForm } from '../shared/profile/useProfileForm';
import { STEPS, firstStepWith, resume } from './steps';

/** @import { Store } from '@reduxjs/toolkit' */
/** @import { RootState } from '../../redux/types' */

/** One form across all the steps, saved as a draft at every change. */
export function useOnboarding() {
  const dispatch = useAppDispatch();
  // Read once and not subscribed to, so that a keystroke renders only its own field.
  const store = /** @type {Store<RootState>} */ (useStore());
  const [start] = useState(() => resume(selectDraft(store.getState()), Date.now()));
  const [step, setStep] = useState(start.step);
  const [showsBlocker, setShowsBlocker] = useState(false);
  const [createProfile, { isLoading: saving }] = useCreateProfileMutation();
  const [checkAge] = useCheckAgeMutation();
  const form = useProfileForm(start.values);
  const queue = usePhotoUploads(form);
  const { watch, getValues } = form;

  useEffect(() => {
    const save = () => dispatch(draftChanged({ values: completeValues(getValues()) }));
    return watch(save).unsubscribe;
  }, [dispatch, getValues, watch]);

  /** @param {number} next */
  function goTo(next) {
    setStep(next);
    setShowsBlocker(false);
    form.clearErrors('root');
    dispatch(draftChanged({ step: next }));
  }

  const finish = form.handleSubmit(
    async (values) => {
      const { error } = await createProfile({ ...toRequest(values), createOnly: true });
      if (!error) return;
      const failure = toFailure(error);
      // The finished profile is being fetched, and Discover will then replace this screen.
      if (failure.code === 'profile_exists') return void dispatch(toastShown(failure.message));
      const refusal = inFormTerms(failure);
      const refused = Object.keys(refusal.fields).map((path) => path.split('.')[0]);
      goTo(firstStepWith((field) => refused.includes(field)) ?? step);
      showFieldErrors(form, refusal);
    },
    (errors) => goTo(firstStepWith((field) => field in errors) ?? step),
  );

  async function next() {
    const { name, fields } = STEPS[step];
    if (name === 'photos' && queue.uploadBlocker) return setShowsBlocker(true);
    if (step === STEPS.length - 1) return finish();
    if (await form.trigger(fields, { shouldFocus: true })) return goTo(step + 1);
    // The server flags an age under 18, which it would otherwise never hear of.
    const birthDate = getValues('birthDate');
    if (birthDate && form.getFieldState('birthDate').invalid) checkAge(birthDate);
  }

  return {
    form,
    queue,
    step,
    saving,
    photosExpired: start.photosExpired,
    uploadBlocker: showsBlocker ? queue.uploadBlocker : undefined,
    next,
    back: step > 0 && !saving ? () => goTo(step - 1) : undefined,
  };
}
