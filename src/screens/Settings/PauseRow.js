import { profileStrings } from '../../common/strings/profile';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { errorShown } from '../../redux/toasts/slice';

export function PauseRow() {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const [update, { isLoading, originalArgs }] = useUpdateProfileMutation();

  /** @param {boolean} paused */
  async function change(paused) {
    if (isLoading) return;
    const { error } = await update({ paused });
    if (error) dispatch(errorShown(error));
  }

  return (
    <SwitchRow
      icon="pause-circle-outline"
      title={profileStrings.pause}
      subtitle={profileStrings.pauseHint}
      value={Boolean((isLoading ? originalArgs : profile)?.paused)}
      onChange={change}
    />
  );
}
