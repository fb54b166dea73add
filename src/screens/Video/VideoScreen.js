import { useState } from 'react';
import { MAX_VIDEO_SECONDS } from '../../common/rules';
import { navigationStrings } from '../../common/strings/navigation';
import { videoStrings } from '../../common/strings/video';
import { Screen } from '../../components/layout/Screen';
import { VideoRecorder } from '../../components/media/VideoRecorder';
import { useAppSelector } from '../../redux/hooks';
import { selectMe } from '../../redux/me/slice';
import { uploadVideo } from '../../redux/video/uploads';
import { CaptureSteps } from '../shared/CaptureSteps';
import { DraftReview } from '../shared/DraftReview';
import { useVideoDraft } from '../shared/useVideoDraft';
import { CurrentVideo } from './CurrentVideo';
import { DeleteVideo } from './DeleteVideo';
import { Sources } from './Sources';
import { useGallery } from './useGallery';

export function VideoScreen() {
  const current = useAppSelector((state) => selectMe(state)?.video ?? null);
  const [filming, setFilming] = useState(false);
  const draft = useVideoDraft(uploadVideo);
  const gallery = useGallery(draft.replace);
  const hasVideo = Boolean(current && current.status !== 'rejected');
  const isApproved = current?.status === 'approved';

  function record() {
    gallery.dismiss();
    setFilming(true);
  }

  const review = (
    <DraftReview
      draft={draft}
      sendLabel={isApproved ? videoStrings.replaceApproved : videoStrings.upload}
      warning={isApproved ? videoStrings.replacesApproved : undefined}
      note={hasVideo && !isApproved ? videoStrings.replaces : undefined}
    >
      <Sources another gallery={gallery} onRecord={record} />
    </DraftReview>
  );

  return (
    <CaptureSteps
      draft={draft}
      filming={filming}
      onCloseCamera={() => setFilming(false)}
      cameraTitle={videoStrings.record}
      renderCamera={(onRecorded) => (
        <VideoRecorder limitSeconds={MAX_VIDEO_SECONDS} onRecorded={onRecorded} />
      )}
      review={review}
    >
      <Screen
        title={navigationStrings.titles.Video}
        actions={current && <DeleteVideo />}
        footer={<Sources another={hasVideo} gallery={gallery} onRecord={record} />}
      >
        <CurrentVideo video={current} />
      </Screen>
    </CaptureSteps>
  );
}
