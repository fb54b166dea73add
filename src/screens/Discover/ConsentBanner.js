import { onboardingStrings } from '../../common/strings/onboarding';
import { RowBanner } from '../../components/feedback/RowBanner';
import { useAppDispatch } from '../../redux/hooks';
import { meChanged } from '../../redux/me/slice';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { RequestDialog } from '../shared/RequestDialog';

const { why, later } = onboardingStrings.consent;

/**
 * Asks a member whose profile was made without consent for it.
 * @param {{ asking: boolean, onAskingChange: (asking: boolean) => void }} props
 */
export function ConsentBanner({ asking, onAskingChange }) {
  const dispatch = useAppDispatch();
  const [save] = useUpdateProfileMutation();

  function finish() {
    onAskingChange(false);
    dispatch(meChanged({ needsConsent: false }));
  }

  return (
    <>
      <RowBanner
        icon="lock-closed-outline"
        message={later.banner}
        action={{ label: later.open, onPress: () => onAskingChange(true) }}
      />
      {asking && (
        <RequestDialog
          {...later.dialog}
          message={why}
          request={() => save({ consent: true })}
          onDone={finish}
          onCancel={() => onAskingChange(false)}
        />
      )}
    </>
  );
}
