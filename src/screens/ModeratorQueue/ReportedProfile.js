import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { Chip } from '../../components/buttons/Chip';
import { Text } from '../../components/basics/Text';
import { hasKeyboard, useShortcuts } from '../../components/browser/useShortcuts';
import { VideoPlayer } from '../../components/media/VideoPlayer/VideoPlayer';
import { KEYS } from './keyMap';
import { KeyCap } from './Keys';
import { useLayout } from './layout';
import { PhotoGrid } from './PhotoGrid';
import { Section } from './Section';

/** @import { Removal, ReviewedMember } from '../../common/rules' */
/** @import { PlayerHandle } from '../../components/media/VideoPlayer/VideoPlayer' */

const MEDIA_HEIGHT = 246;

/** @param {{ label: string, spokenLabel?: string, keyName: string, marked: boolean, onPress: () => void }} props */
function Mark({ keyName, marked, ...chip }) {
  return (
    <View style={styles.mark}>
      <Chip
        {...chip}
        selected={marked}
        leading={hasKeyboard ? <KeyCap name={keyName} /> : undefined}
      />
    </View>
  );
}

/**
 * A reported member's profile, each part of which can be marked for removal.
 * @param {object} props
 * @param {ReviewedMember} props.member
 * @param {Removal} props.removal
 * @param {(removal: Removal) => void} props.onChange
 * @param {boolean} props.takesKeys
 */
export function ReportedProfile({ member, removal, onChange, takesKeys }) {
  const { wide } = useLayout();
  const player = useRef(/** @type {PlayerHandle | null} */ (null));
  const { photoPaths = [], bio = false, video = false } = removal;
  const markBio = () => onChange({ ...removal, bio: !bio });
  const markVideo = () => onChange({ ...removal, video: !video });

  /** @param {string} path */
  function markPhoto(path) {
    const others = photoPaths.filter((marked) => marked !== path);
    onChange({ ...removal, photoPaths: photoPaths.includes(path) ? others : [...others, path] });
  }

  useShortcuts(
    {
      ...Object.fromEntries(member.photos.map(({ path }, at) => [at + 1, () => markPhoto(path)])),
      ...(member.bio && { [KEYS.removeBio]: markBio }),
      ...(member.videoUrl && { [KEYS.removeVideo]: markVideo }),
      [KEYS.play]: () => player.current?.toggle(),
    },
    takesKeys,
  );

  return (
    <>
      <Text variant="small" color="textMuted">
        {moderationStrings.removalHint}
      </Text>
      <PhotoGrid
        photos={member.photos}
        columns={wide ? 3 : 2}
        height={MEDIA_HEIGHT}
        renderAction={({ path }, number) => (
          <Mark
            label={moderationStrings.remove}
            spokenLabel={moderationStrings.removePhoto(number)}
            keyName={String(number)}
            marked={photoPaths.includes(path)}
            onPress={() => markPhoto(path)}
          />
        )}
      />
      {Boolean(member.bio) && (
        <Section title={moderationStrings.bio}>
          <Text>{member.bio}</Text>
          <Mark
            label={moderationStrings.removeBio}
            keyName={KEYS.removeBio}
            marked={bio}
            onPress={markBio}
          />
        </Section>
      )}
      {member.videoUrl && (
        <Section title={moderationStrings.video}>
          <VideoPlayer
            ref={player}
            url={member.videoUrl}
            label={moderationStrings.video}
            style={styles.video}
          />
          <Mark
            label={moderationStrings.removeVideo}
            keyName={KEYS.removeVideo}
            marked={video}
            onPress={markVideo}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'flex-start' },
  video: { height: MEDIA_HEIGHT },
});
