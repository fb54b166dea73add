import { StyleSheet } from 'react-native';
import { moderationStrings } from '../../../common/strings/moderation';
import { Text } from '../../../components/basics/Text';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import { PhotoGrid } from './PhotoGrid';
import { Section } from './Section';

/** @import { ReportedProfile } from '../../../common/rules' */

const MEDIA_HEIGHT = 160;

const textsOf = (/** @type {ReportedProfile} */ { displayName, bio, details }) =>
  [displayName, bio, ...details].filter(Boolean);

/** A URL's query is its signature, which changes with time. */
const fileOf = (/** @type {string | null | undefined} */ url) => url?.split('?')[0];

/**
 * What a profile had when it was reported and no longer has.
 * @param {{ filed: ReportedProfile, now: ReportedProfile | null }} props
 */
export function FiledProfile({ filed, now }) {
  const texts = textsOf(filed).filter((text) => !now || !textsOf(now).includes(text));
  const photos = filed.photos.filter(({ path }) => !now?.photos.some((kept) => kept.path === path));
  const videoUrl = fileOf(filed.videoUrl) === fileOf(now?.videoUrl) ? null : filed.videoUrl;
  if (!texts.length && !photos.length && !videoUrl) return null;
  return (
    <Section title={moderationStrings.changedSince}>
      {texts.map((text, index) => (
        <Text key={index}>{text}</Text>
      ))}
      {photos.length > 0 && <PhotoGrid photos={photos} columns={3} height={MEDIA_HEIGHT} />}
      {videoUrl && (
        <VideoPlayer url={videoUrl} label={moderationStrings.video} style={styles.video} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ video: { height: MEDIA_HEIGHT } });
