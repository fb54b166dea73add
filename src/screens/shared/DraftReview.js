import { StyleSheet } from 'react-native';
import { draftStrings } from '../../common/strings/video';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/basics/Text';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { isTemporary } from '../../utils/network/errors';
import { UploadProgress } from './UploadProgress';

/**
 * The look at a video before it is sent, and then its upload.
 * @param {object} props
 * @param {import('./useVideoDraft').VideoDraft} props.draft
 * @param {string} props.sendLabel
 * @param {string} [props.note]
 * @param {string} [props.warning] what sending costs
 * @param {import('react').ReactNode} props.children the ways to get another video
 */
export function DraftReview({ draft, sendLabel, note, warning, children }) {
  const { video, progress, failure } = draft;
  // Sending the same file again cannot change a refusal of the file itself.
  const refused = failure && !isTemporary(failure) && failure.code !== 'unexpected';
  const problem = failure && (refused ? failure.message : draftStrings.kept(failure.message));

  const footer =
    progress === null ? (
      <>
        <Banner tone="error" message={problem ?? undefined} />
        {!refused && (
          <Button label={failure ? draftStrings.retry : sendLabel} onPress={draft.send} />
        )}
        {children}
      </>
    ) : (
      <>
        <UploadProgress progress={progress} />
        <Button
          variant="quiet"
          compact
          label={draftStrings.cancel}
          // Once the server has the whole file, it is too late to take it back.
          disabled={progress >= 1}
          onPress={draft.cancel}
        />
      </>
    );

  return (
    <Screen title={draftStrings.preview} footer={footer}>
      <Banner message={warning} />
      {video && (
        <VideoPlayer
          url={video.uri}
          label={draftStrings.preview}
          failedMessage={refused ? undefined : draftStrings.noPreview}
          style={styles.player}
        />
      )}
      {Boolean(note) && (
        <Text variant="small" color="textMuted" align="center">
          {note}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ player: { flexGrow: 1, minHeight: 200 } });
