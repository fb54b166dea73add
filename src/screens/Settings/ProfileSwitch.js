import { SwitchRow } from '../../components/forms/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { errorShown } from '../../redux/toasts/slice';

/** @import { ProfileChanges } from '../../common/rules' */

/**
 * A setting that is kept on the profile. It moves at once, and moves back if it cannot be saved.
 * @template {keyof ProfileChanges & keyof import('../../common/rules').OwnProfile} Name
 * @param {Pick<Parameters<typeof SwitchRow>[0], 'icon' | 'title' | 'subtitle'> & {
 *   name: Name,
 *   on: ProfileChanges[Name],
 *   off: ProfileChanges[Name],
 * }} props
 */
export function ProfileSwitch({ name, on, off, ...row }) {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const [update, { isLoading, originalArgs }] = useUpdateProfileMutation();

  /** @param {boolean} isOn */
  async function change(isOn) {
    if (isLoading) return;
    const { error } = await update({ [name]: isOn ? on : off });
    if (error) dispatch(errorShown(error));
  }

  const value = (isLoading ? originalArgs : profile)?.[name] === on;
  return <SwitchRow {...row} value={value} onChange={change} />;
}
