import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { space } from '../../common/theme';
import { Chip } from '../../components/buttons/Chip';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/basics/Text';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { VerifiedBadge } from '../../components/people/VerifiedBadge';
import { formatDay, formatTime } from '../../utils/format';
import { Evidence } from './Evidence';
import { useLayout } from './layout';
import { MediaReview } from './MediaReview';
import { ReportedProfile } from './ReportedProfile';

/** @import { Removal } from '../../common/rules' */

/**
 * One item. The next one is mounted too, out of sight, so that its media loads meanwhile.
 * @param {object} props
 * @param {import('../../redux/moderation/moderationApi').Item} props.item
 * @param {boolean} props.shown
 * @param {boolean} props.takesKeys
 * @param {string} [props.failure] why the last decision on it was not saved
 * @param {Removal} props.removal
 * @param {(removal: Removal) => void} props.onRemovalChange
 */
export function Review({ item, shown, takesKeys, failure, removal, onRemovalChange }) {
  const { wide, mediaHeight } = useLayout();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const offset = useRef(0);
  const scrollBy = (/** @type {number} */ y) =>
    scroller.current?.scrollTo({ y: offset.current + y, animated: false });
  useShortcuts(
    { arrowdown: () => scrollBy(mediaHeight), arrowup: () => scrollBy(-mediaHeight) },
    takesKeys,
  );

  const { member, createdAt } = item;
  const column = [styles.stack, wide && styles.fill];
  return (
    <View aria-hidden={!shown} style={shown ? styles.fill : styles.waiting}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        role="group"
        aria-label={moderationStrings.item}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Text variant="heading" heading={2} style={styles.name}>
            {member
              ? moderationStrings.nameAndAge(member.displayName, member.age)
              : moderationStrings.erased}
          </Text>
          {member?.verified && <VerifiedBadge />}
          {member && member.status !== 'active' && (
            <Chip tone="danger" label={moderationStrings.accountStatus[member.status]} />
          )}
          <Text variant="small" color="textMuted" style={styles.time}>
            {moderationStrings.sent(formatDay(createdAt), formatTime(createdAt))}
          </Text>
        </View>
        <Banner tone="error" message={failure && moderationStrings.notSaved(failure)} />
        {'evidence' in item ? (
          <View style={[styles.pair, wide && styles.row]}>
            <View style={column}>
              <Evidence report={item} />
            </View>
            {member && (
              <View style={column}>
                <ReportedProfile
                  member={member}
                  removal={removal}
                  onChange={onRemovalChange}
                  takesKeys={takesKeys}
                />
              </View>
            )}
          </View>
        ) : (
          <MediaReview item={item} shown={shown} takesKeys={takesKeys} />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A phone builds no views under `display: none`, so it would load nothing.
  waiting:
    Platform.OS === 'web'
      ? { display: 'none' }
      : { ...StyleSheet.absoluteFill, transform: [{ translateY: 10_000 }] },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexShrink: 1 },
  time: { marginStart: 'auto' },
  pair: { gap: space.xl },
  row: { flexDirection: 'row' },
  stack: { gap: space.lg },
});
