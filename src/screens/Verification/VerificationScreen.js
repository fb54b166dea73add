import { useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { verificationStrings } from '../../common/strings/verification';
import { draftStrings } from '../../common/strings/video';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectMe } from '../../redux/me/slice';
import { uploadSelfie } from '../../redux/video/uploads';
import { CaptureSteps } from '../shared/CaptureSteps';
import { DraftReview } from '../shared/DraftReview';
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

  function start() {
    pose.renew();
    setFilming(true);
  }

  const status = verification?.status;
  const label = status === 'none' ? verificationStrings.start : verificationStrings.again;
  const canStart = status === 'none' || status === 'rejected';

  const review = (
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

  return (
    <CaptureSteps
      draft={draft}
      filming={filming}
      onCloseCamera={() => setFilming(false)}
      cameraTitle={TITLE}
      renderCamera={(onRecorded) => <SelfieCamera pose={pose} onRecorded={onRecorded} />}
      review={review}
    >
      <Screen
        title={TITLE}
        footer={canStart && <Button icon="videocam" label={label} onPress={start} />}
      >
        {verification && <Standing {...verification} />}
      </Screen>
    </CaptureSteps>
  );
}
