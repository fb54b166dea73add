import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { changesBetween, completeValues, toValues } from '../../common/forms/profile';
import { isSame, mergeProfiles } from '../../common/forms/profileMerge';
import { useProfileForm } from '../shared/profile/useProfileForm';

/** @import { ProfileValues } from '../../common/forms/profile' */
/** @import { OwnProfile, ProfileChanges } from '../../common/rules' */

/**
 * A form over the stored profile. When that changes, on another device or by a save, the form takes
 * in the change and keeps the member's own edits.
 * @param {OwnProfile} profile
 */
export function useMergedProfileForm(profile) {
  const [first] = useState(() => toValues(profile));
  const form = useProfileForm(first);
  const stored = useRef(first);
  const latest = useRef(profile);
  const isSaving = useRef(false);

  /**
   * @param {OwnProfile} newer
   * @param {ProfileValues} base what the edits to keep were made on
   */
  function mergeIn(newer, base = stored.current) {
    stored.current = toValues(newer);
    const mine = form.getValues();
    const merged = completeValues(mergeProfiles(base, mine, stored.current));
    for (const name of /** @type {(keyof ProfileValues)[]} */ (Object.keys(merged))) {
      if (!isSame(merged[name], mine[name])) form.setValue(name, merged[name]);
    }
  }

  const follow = useEffectEvent((/** @type {OwnProfile} */ newer) => {
    latest.current = newer;
    if (!isSaving.current) mergeIn(newer);
  });
  useEffect(() => follow(profile), [profile]);

  const changes = () => changesBetween(stored.current, form.getValues());

  /**
   * @template {{ data?: OwnProfile }} Answer
   * @param {(changes: ProfileChanges) => Promise<Answer>} send
   */
  async function save(send) {
    const sent = completeValues(form.getValues());
    isSaving.current = true;
    const answer = await send(changesBetween(stored.current, sent));
    isSaving.current = false;
    if (answer.data) mergeIn(answer.data, sent);
    else mergeIn(latest.current);
    return answer;
  }

  return { form, changes, mergeIn, save };
}
