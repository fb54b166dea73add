import { draftStrings } from '../../common/strings/video';
import { Screen } from '../../components/layout/Screen';
import { LeaveGuard } from './LeaveGuard';
import { useHardwareBack } from './useHardwareBack';

/** @import { ReactNode } from 'react' */
/** @import { LocalVideo } from '../../utils/device/localFile' */

/**
 * The steps that Video and Verification share: the camera while filming, the review while there is
 * a draft, and otherwise how things stand.
 * @param {object} props
 * @param {import('./useVideoDraft').VideoDraft} props.draft
 * @param {boolean} props.filming
 * @param {() => void} props.onCloseCamera
 * @param {string} props.cameraTitle
 * @param {(onRecorded: (video: LocalVideo) => void) => ReactNode} props.renderCamera
 * @param {ReactNode} props.review
 * @param {ReactNode} props.children
 */
export function CaptureSteps({
  draft,
  filming,
  onCloseCamera,
  cameraTitle,
  renderCamera,
  review,
  children,
}) {
  useHardwareBack(filming ? onCloseCamera : undefined);

  /** @param {LocalVideo} video */
  function keep(video) {
    draft.replace(video);
    onCloseCamera();
  }

  return (
    <>
      {filming && (
        <Screen title={cameraTitle} scroll={false} onBack={onCloseCamera}>
          {renderCamera(keep)}
        </Screen>
      )}
      {!filming && (draft.video ? review : children)}
      <LeaveGuard
        when={Boolean(draft.video)}
        title={draftStrings.leaveTitle}
        message={draftStrings.leaveMessage}
      />
    </>
  );
}
