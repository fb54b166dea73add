import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { inFormTerms, toRequest } from '../../common/forms/profile';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { useAppDispatch } from '../../redux/hooks';
import { draftChanged, selectDraft } from '../../redux/profile/draftSlice';
import { useCreateProfileMutation } from '../../redux/profile/profileApi';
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
  const [heldUp, setHeldUp] = useState(false);
  const [createProfile, { isLoading: saving }] = useCreateProfileMutation();
  const form = useProfileForm(start.values);
  const queue = usePhotoUploads(form);
  const { watch, getValues } = form;

  useEffect(() => {
    // A copy, because the store freezes what it is given and the form changes its values in place.
    const save = () => dispatch(draftChanged({ values: JSON.parse(JSON.stringify(getValues())) }));
    return watch(save).unsubscribe;
  }, [dispatch, getValues, watch]);

  /** @param {number} next */
  function goTo(next) {
    setStep(next);
    setHeldUp(false);
    form.clearErrors('root');
    dispatch(draftChanged({ step: next }));
  }

  const finish = form.handleSubmit(
    async (values) => {
      const { error } = await createProfile(toRequest(values));
      if (!error) return;
      const refusal = inFormTerms(toFailure(error));
      goTo(firstStepWith((field) => field in refusal.fields) ?? step);
      showFieldErrors(form, refusal);
    },
    (errors) => goTo(firstStepWith((field) => field in errors) ?? step),
  );

  async function next() {
    const { name, fields } = STEPS[step];
    if (name === 'photos' && queue.holdUp) setHeldUp(true);
    else if (step === STEPS.length - 1) await finish();
    else if (await form.trigger(fields, { shouldFocus: true })) goTo(step + 1);
  }

  return {
    form,
    queue,
    step,
    saving,
    photosLapsed: start.photosLapsed,
    holdUp: heldUp ? queue.holdUp : undefined,
    next,
    back: step > 0 && !saving ? () => goTo(step - 1) : undefined,
  };
}
