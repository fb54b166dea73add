import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { space } from '../../common/theme';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/basics/Text';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { formatDuration } from '../../utils/format';
import { KEYS } from '../shared/moderation/keyMap';
import { useLayout } from '../shared/moderation/layout';
import { PhotoGrid } from '../shared/moderation/PhotoGrid';
import { Section } from '../shared/moderation/Section';

/** @import { VerificationItem, VideoItem } from '../../common/rules' */
/** @import { PlayerHandle } from '../../components/media/VideoPlayer' */

/**
 * A selfie or a profile video, beside the member's photos.
 * @param {{ item: VerificationItem | VideoItem, shown: boolean, takesKeys: boolean }} props
 */
export function MediaReview({ item, shown, takesKeys }) {
  const { wide, mediaHeight } = useLayout();
  const player = useRef(/** @type {PlayerHandle | null} */ (null));
  useShortcuts({ [KEYS.play]: () => player.current?.toggle() }, takesKeys);

  const isSelfie = 'posePrompt' in item;
  const photos = item.member?.photos ?? [];
  const columns = wide ? Math.ceil(Math.sqrt(photos.length)) : 1;
  // On a phone the next photo peeks in, to show that the column scrolls.
  const rowsInView = wide ? Math.ceil(photos.length / columns) : Math.min(photos.length, 1.6);
  const photoHeight = (mediaHeight + space.sm) / rowsInView - space.sm;

  return (
    <>
      <Banner
        tone="accent"
        icon={isSelfie ? 'hand-left-outline' : 'videocam-outline'}
        message={
          isSelfie
            ? `${moderationStrings.poseAskedFor}: ${item.posePrompt}`
            : moderationStrings.videoLength(formatDuration(item.durationSec))
        }
      />
      <View style={[styles.pair, { height: mediaHeight }]}>
        <VideoPlayer
          ref={player}
          url={item.mediaUrl}
          label={isSelfie ? moderationStrings.selfie : moderationStrings.video}
          autoPlay={shown}
          loop={isSelfie}
          style={wide ? styles.half : styles.most}
        />
        <ScrollView
          nestedScrollEnabled
          role="group"
          aria-label={moderationStrings.photos}
          tabIndex={wide ? undefined : 0}
          style={styles.half}
          contentContainerStyle={styles.photos}
        >
          <PhotoGrid photos={photos} columns={columns} height={photoHeight} />
        </ScrollView>
      </View>
      {Boolean(item.member?.bio) && (
        <Section title={moderationStrings.bio}>
          <Text>{item.member?.bio}</Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
  most: { flex: 1.3 },
  photos: { overflow: 'hidden' },
});
