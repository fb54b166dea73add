import { useState } from 'react';
import { inFormTerms } from '../../common/forms/profile';
import { showFieldErrors } from '../../common/forms/showFieldErrors';
import { editProfileStrings as strings } from '../../common/strings/myProfile';
import { useAppDispatch } from '../../redux/hooks';
import { useLazyGetMeQuery } from '../../redux/me/meApi';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';
import { usePhotoUploads } from '../shared/profile/usePhotoUploads';
import { useMergedProfileForm } from './useMergedProfileForm';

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
  const [outcome, setOutcome] = useState(/** @type {'saved' | 'editedSince' | null} */ (null));
  const [warning, setWarning] = useState(/** @type {string | undefined} */ (undefined));
  const [showsBlocker, setShowsBlocker] = useState(false);
  const [update, { isLoading: saving }] = useUpdateProfileMutation();
  const [fetchMe, { isFetching: checking }] = useLazyGetMeQuery();
  const { form, changes, mergeIn, save: saveWith } = useMergedProfileForm(profile);
  const queue = usePhotoUploads(form);
  const isEdited = () => Object.keys(changes()).length > 0;

  async function save() {
    setWarning(undefined);
    const { data, error } = await saveWith(update);
    if (!data) return showFieldErrors(form, inFormTerms(toFailure(error)));
    if (isEdited()) return setOutcome('editedSince');
    setOutcome('saved');
    dispatch(toastShown(strings.saved, 'success'));
  }

  async function submit() {
    setOutcome(null);
    setShowsBlocker(Boolean(queue.uploadBlocker));
    if (queue.uploadBlocker) return;
    // A list is sent whole, so it must hold what another device did to it while this one was offline.
    const sendsList = Object.values(changes()).some((value) => value && typeof value === 'object');
    const { data: latest = me, error } = sendsList ? await fetchMe() : {};
    if (error) return showFieldErrors(form, toFailure(error));
    if (sendsList && latest.profile) mergeIn(latest.profile);
    await form.handleSubmit(async () => {
      const loss = badgeWarning(latest, changes());
      if (loss) setWarning(loss);
      else await save();
    })();
  }

  return {
    form,
    queue,
    outcome,
    saving: saving || checking,
    hasUnsaved: () => isEdited() || queue.uploads.length > 0,
    uploadBlocker: showsBlocker ? queue.uploadBlocker : undefined,
    submit,
    badge: { warning, accept: save, decline: () => setWarning(undefined) },
  };
}
