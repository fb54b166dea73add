import { useEffect, useEffectEvent, useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { verificationStrings } from '../../common/strings/verification';
import { draftStrings } from '../../common/strings/video';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectMe, selectProfile } from '../../redux/me/slice';
import { uploadSelfie } from '../../redux/video/uploads';
import { CaptureSteps } from '../shared/CaptureSteps';
import { DraftReview } from '../shared/DraftReview';
import { useVideoDraft } from '../shared/useVideoDraft';
import { SelfieCamera } from './SelfieCamera';
import { Standing } from './Standing';
import { usePose } from './usePose';

const TITLE = navigationStrings.titles.Verification;

/** @param {import('../../common/routes').ScreenProps<'Verification'>} props */
export function VerificationScreen({ navigation }) {
  const hasPhoto = useAppSelector((state) => Boolean(selectProfile(state)?.photos.length));
  const verification = useAppSelector((state) => selectMe(state)?.verification);
  const [filming, setFilming] = useState(false);
  /** @type {import('../shared/useVideoDraft').VideoDraft} */
  const draft = useVideoDraft((upload) => uploadSelfie(upload, pose.prompt));
  // A selfie of the last pose would be judged against the new one.
  const pose = usePose({ filming, onRenew: () => draft.replace(null) });

  function start() {
    pose.renew();
    setFilming(true);
  }

  const status = verification?.status;
  const label = status === 'none' ? verificationStrings.start : verificationStrings.again;
  const canStart = status === 'none' || status === 'rejected';

  // Another device may send a selfie, or a moderator remove the last photo, while the camera is open.
  const stop = useEffectEvent(() => {
    setFilming(false);
    draft.replace(null);
  });
  const canFilm = canStart && hasPhoto;
  useEffect(() => {
    if (!canFilm) stop();
  }, [canFilm]);

  const footer = hasPhoto ? (
    <Button icon="videocam" label={label} onPress={start} />
  ) : (
    <>
      <Banner message={verificationStrings.needsPhoto} />
      <Button
        label={verificationStrings.addPhoto}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </>
  );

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
      <Screen title={TITLE} footer={canStart && footer}>
        {verification && <Standing {...verification} />}
      </Screen>
    </CaptureSteps>
  );
}
