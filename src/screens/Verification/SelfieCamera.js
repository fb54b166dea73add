import { MAX_SELFIE_SECONDS } from '../../common/rules';
import { verificationStrings } from '../../common/strings/verification';
import { space } from '../../common/theme';
import { Card } from '../../components/layout/Card';
import { ErrorState, LoadingState } from '../../components/feedback/StateViews';
import { Text } from '../../components/basics/Text';
import { VideoRecorder } from '../../components/media/VideoRecorder';

/**
 * @param {object} props
 * @param {ReturnType<typeof import('./usePose').usePose>} props.pose
 * @param {(video: import('../../utils/device/localFile').LocalVideo) => void} props.onRecorded
 */
export function SelfieCamera({ pose, onRecorded }) {
  if (pose.error) return <ErrorState error={pose.error} onRetry={pose.renew} />;
  if (!pose.prompt) return <LoadingState />;
  return (
    <VideoRecorder selfie limitSeconds={MAX_SELFIE_SECONDS} onRecorded={onRecorded}>
      <Card style={{ gap: space.xxs, paddingVertical: space.md }}>
        <Text variant="label" color="accent" align="center">
          {verificationStrings.yourPose}
        </Text>
        <Text variant="heading" heading={2} align="center">
          {pose.prompt}
        </Text>
      </Card>
    </VideoRecorder>
  );
}
