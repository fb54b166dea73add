import { useState } from 'react';
import { changesBetween, inFormTerms, toValues } from '../../common/forms/profile';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { editProfileStrings as strings } from '../../common/strings/myProfile';
import { useAppDispatch } from '../../redux/hooks';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';
import { usePhotoUploads } from '../shared/profile/usePhotoUploads';
import { useProfileForm } from '../shared/profile/useProfileForm';

/** @import { Me, OwnProfile, ProfileChanges } from '../../common/rules' */

/**
 * @param {Me} me
 * @param {ProfileChanges} changes
 * @returns {string | undefined} why saving these would undo a verification, if it would
 */
function badgeWarning({ verification: { status }, comparedPhotoPaths }, { birthDate, photoPaths }) {
  if (status !== 'verified' && status !== 'pending') return undefined;
  if (birthDate) return strings.badge.birthDate;
  const losesAll = photoPaths && !photoPaths.some((path) => comparedPhotoPaths.includes(path));
  return losesAll ? strings.badge.photos : undefined;
}

/**
 * @param {Me} me
 * @param {OwnProfile} profile
 */
export function useEditProfile(me, profile) {
  const dispatch = useAppDispatch();
  const [saved, setSaved] = useState(() => toValues(profile));
  const [isDone, setDone] = useState(false);
  const [warning, setWarning] = useState(/** @type {string | undefined} */ (undefined));
  const [heldUp, setHeldUp] = useState(false);
  const [update, { isLoading: saving }] = useUpdateProfileMutation();
  const form = useProfileForm(saved);
  const queue = usePhotoUploads(form);
  const changes = () => changesBetween(saved, form.getValues());

  async function save() {
    setWarning(undefined);
    const { data, error } = await update(changes());
    if (!data) return showFieldErrors(form, inFormTerms(toFailure(error)));
    const values = toValues(data);
    setSaved(values);
    form.reset(values);
    setDone(true);
    dispatch(toastShown(strings.saved, 'success'));
  }

  const submit = form.handleSubmit(async () => {
    setHeldUp(Boolean(queue.holdUp));
    if (queue.holdUp) return;
    const loss = badgeWarning(me, changes());
    if (loss) setWarning(loss);
    else await save();
  });

  return {
    form,
    queue,
    isDone,
    saving,
    hasUnsaved: () => Object.keys(changes()).length > 0 || queue.uploads.length > 0,
    holdUp: heldUp ? queue.holdUp : undefined,
    submit,
    badge: { warning, accept: save, decline: () => setWarning(undefined) },
  };
}
