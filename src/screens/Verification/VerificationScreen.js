import { useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { verificationStrings } from '../../common/strings/verification';
import { draftStrings } from '../../common/strings/video';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectMe } from '../../redux/me/slice';
import { uploadSelfie } from '../../redux/video/uploads';
import { DraftReview } from '../shared/DraftReview';
import { LeaveGuard } from '../shared/LeaveGuard';
import { useHardwareBack } from '../shared/useHardwareBack';
import { useVideoDraft } from '../shared/useVideoDraft';
import { SelfieCamera } from './SelfieCamera';
import { Standing } from './Standing';
import { usePose } from './usePose';

const TITLE = navigationStrings.titles.Verification;

export function VerificationScreen() {
  const verification = useAppSelector((state) => selectMe(state)?.verification);
  const [filming, setFilming] = useState(false);
  const draft = useVideoDraft(uploadSelfie);
  // A selfie of the last pose would be judged against the new one.
  const pose = usePose({ filming, onRenew: () => draft.replace(null) });
  const closeCamera = () => setFilming(false);
  useHardwareBack(filming ? closeCamera : undefined);

  function start() {
    pose.renew();
    setFilming(true);
  }

  function step() {
    if (filming) {
      return (
        <Screen title={TITLE} scroll={false} onBack={closeCamera}>
          <SelfieCamera
            pose={pose}
            onRecorded={(video) => {
              draft.replace(video);
              closeCamera();
            }}
          />
        </Screen>
      );
    }
    if (draft.video) {
      return (
        <DraftReview
          draft={draft}
          sendLabel={verificationStrings.send}
          note={pose.prompt && verificationStrings.check(pose.prompt)}
        >
          {draft.failure?.code === 'pose_expired' ? (
            <Button label={verificationStrings.newPose} onPress={start} />
          ) : (
            <Button
              variant="secondary"
              compact
              label={draftStrings.recordAgain}
              onPress={() => setFilming(true)}
            />
          )}
        </DraftReview>
      );
    }
    const status = verification?.status;
    const label = status === 'none' ? verificationStrings.start : verificationStrings.again;
    const canStart = status === 'none' || status === 'rejected';
    return (
      <Screen
        title={TITLE}
        footer={canStart && <Button icon="videocam" label={label} onPress={start} />}
      >
        {verification && <Standing {...verification} />}
      </Screen>
    );
  }

  return (
    <>
      {step()}
      <LeaveGuard
        when={Boolean(draft.video)}
        title={draftStrings.leaveTitle}
        message={draftStrings.leaveMessage}
      />
    </>
  );
}
