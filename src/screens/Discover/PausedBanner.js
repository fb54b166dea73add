import { discoverStrings } from '../../common/strings/discover';
import { RowBanner } from '../../components/feedback/RowBanner';
import { useAppDispatch } from '../../redux/hooks';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { errorShown } from '../../redux/toasts/slice';

const strings = discoverStrings.paused;

export function PausedBanner() {
  const dispatch = useAppDispatch();
  const [save, { isLoading }] = useUpdateProfileMutation();

  async function resume() {
    const { error } = await save({ paused: false });
    if (error) dispatch(errorShown(error));
  }

  return (
    <RowBanner
      icon="pause-circle-outline"
      message={strings.banner}
      action={{ label: strings.resume, busy: isLoading, onPress: resume }}
    />
  );
}
