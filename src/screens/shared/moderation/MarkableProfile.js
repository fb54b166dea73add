import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../../common/strings/moderation';
import { Text } from '../../../components/basics/Text';
import { hasKeyboard, useShortcuts } from '../../../components/browser/useShortcuts';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import { KEYS, PART_KEYS } from './keyMap';
import { KeyCap } from './Keys';
import { useLayout } from './layout';
import { PhotoGrid } from './PhotoGrid';
import { Section } from './Section';

/** @import { Flag, Removal, ReviewedMember } from '../../../common/rules' */
/** @import { PlayerHandle } from '../../../components/media/VideoPlayer' */

/** @typedef {keyof typeof PART_KEYS} Part */

const MEDIA_HEIGHT = 220;
const PARTS = /** @type {Part[]} */ (Object.keys(PART_KEYS));

/** @param {Removal} removal */
export const countMarked = ({ photoPaths = [], ...parts }) =>
  photoPaths.length + Object.values(parts).filter(Boolean).length;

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
 * A member's profile as it is now, each part of which can be marked for removal.
 * @param {object} props
 * @param {ReviewedMember} props.member
 * @param {Flag[]} [props.flags] the open ones, which are named under their photos
 * @param {Removal} props.removal
 * @param {(removal: Removal) => void} props.onChange
 * @param {boolean} props.takesKeys
 */
export function MarkableProfile({ member, flags = [], removal, onChange, takesKeys }) {
  const { wide } = useLayout();
  const player = useRef(/** @type {PlayerHandle | null} */ (null));
  const [revealed, setRevealed] = useState(false);
  const { photoPaths = [] } = removal;
  // A flagged upload may not be on the profile yet.
  const everyPhoto = [...member.photos, ...flags.flatMap(({ photo }) => photo ?? [])];
  const photos = [...new Map(everyPhoto.map((photo) => [photo.path, photo])).values()];
  const explicit = flags.flatMap(({ kind, photo }) =>
    kind === 'explicit_photo' && photo ? photo.path : [],
  );
  const present = {
    displayName: true,
    bio: Boolean(member.bio),
    details: member.details.length > 0,
    giftNotes: flags.some(({ field }) => field === 'giftNote'),
    video: Boolean(member.videoUrl),
  };
  const parts = PARTS.filter((part) => present[part]);
  const markPart = (/** @type {Part} */ part) => onChange({ ...removal, [part]: !removal[part] });

  /** @param {string} path */
  function markPhoto(path) {
    const others = photoPaths.filter((marked) => marked !== path);
    onChange({ ...removal, photoPaths: photoPaths.includes(path) ? others : [...others, path] });
  }

  useShortcuts(
    {
      ...Object.fromEntries(photos.map(({ path }, at) => [at + 1, () => markPhoto(path)])),
      ...Object.fromEntries(parts.map((part) => [PART_KEYS[part], () => markPart(part)])),
      [KEYS.play]: () => player.current?.toggle(),
      [KEYS.reveal]: () => setRevealed(!revealed),
    },
    takesKeys,
  );

  return (
    <Section title={moderationStrings.profileNow}>
      <PhotoGrid
        photos={photos}
        columns={wide ? 3 : 2}
        height={MEDIA_HEIGHT}
        covered={revealed ? undefined : { paths: explicit, onReveal: () => setRevealed(true) }}
        renderAction={({ path }, number) => (
          <>
            <Mark
              label={moderationStrings.remove}
              spokenLabel={moderationStrings.removePhoto(number)}
              keyName={String(number)}
              marked={photoPaths.includes(path)}
              onPress={() => markPhoto(path)}
            />
            {flags
              .filter(({ photo }) => photo?.path === path)
              .map(({ id, kind }) => (
                <Text key={id} variant="small" color="danger">
                  {moderationStrings.flagKinds[kind]}
                </Text>
              ))}
          </>
        )}
      />
      {present.bio && (
        <Section title={moderationStrings.bio}>
          <Text>{member.bio}</Text>
        </Section>
      )}
      {present.details && (
        <Section title={moderationStrings.details}>
          {member.details.map((text, index) => (
            <Text key={index}>{text}</Text>
          ))}
        </Section>
      )}
      {member.videoUrl && (
        <VideoPlayer
          ref={player}
          url={member.videoUrl}
          label={moderationStrings.video}
          style={styles.video}
        />
      )}
      <ChipRow>
        {parts.map((part) => (
          <Mark
            key={part}
            label={moderationStrings.removePart[part]}
            keyName={PART_KEYS[part]}
            marked={Boolean(removal[part])}
            onPress={() => markPart(part)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'flex-start' },
  video: { height: MEDIA_HEIGHT },
});
