import { StyleSheet, View } from 'react-native';
import { videoStrings } from '../../common/strings/video';
import { space } from '../../common/theme';
import { Chip } from '../../components/buttons/Chip';
import { Text } from '../../components/basics/Text';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { Points, PortraitHero } from '../shared/Explainer';

const LOOKS = /** @type {const} */ ({
  in_review: { tone: 'neutral', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
});

/** @param {{ video: import('../../common/rules').OwnVideo | null }} props */
export function CurrentVideo({ video }) {
  if (!video) {
    const { idea, length, review } = videoStrings.tips;
    return (
      <>
        <PortraitHero
          icon="play"
          title={videoStrings.introTitle}
          message={videoStrings.introMessage}
        />
        <Points
          points={[
            { icon: 'bulb-outline', ...idea },
            { icon: 'timer-outline', ...length },
            { icon: 'eye-outline', ...review },
          ]}
        />
      </>
    );
  }

  // A newer server may know more statuses.
  const isKnown = video.status in LOOKS;
  const status = isKnown && (
    <Chip {...LOOKS[video.status]} label={videoStrings.status[video.status]} />
  );
  if (video.status === 'rejected') {
    return (
      <PortraitHero
        icon="videocam-off"
        status={status}
        title={videoStrings.rejectedTitle}
        message={videoStrings.rejectedMessage}
        reason={video.rejectReason}
      />
    );
  }
  return (
    <>
      {video.url ? (
        <VideoPlayer url={video.url} label={videoStrings.yourVideo} style={styles.player} />
      ) : (
        <PortraitHero
          icon="hourglass-outline"
          title={videoStrings.convertingTitle}
          message={videoStrings.convertingMessage}
        />
      )}
      {isKnown && (
        <View aria-live="polite" style={styles.status}>
          {status}
          <Text variant="small" color="textMuted" align="center">
            {video.status === 'approved' ? videoStrings.approved : videoStrings.inReview}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, minHeight: 200 },
  status: { alignItems: 'center', gap: space.sm },
});
