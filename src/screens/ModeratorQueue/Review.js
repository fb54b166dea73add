import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { formatMoment } from '../shared/moderation/formatMoment';
import { KEYS } from '../shared/moderation/keyMap';
import { useLayout } from '../shared/moderation/layout';
import { MemberHeading } from '../shared/moderation/MemberHeading';

/**
 * The frame of one item. The next is mounted too, out of sight, so that its media loads meanwhile.
 * @param {object} props
 * @param {import('../../common/rules').QueueItem} props.item
 * @param {boolean} props.shown
 * @param {boolean} props.takesKeys
 * @param {string} [props.failure] why the last decision on it was not saved
 * @param {import('react').ReactNode} props.children
 */
export function Review({ item, shown, takesKeys, failure, children }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const { mediaHeight } = useLayout();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const offset = useRef(0);
  const scrollBy = (/** @type {number} */ y) =>
    scroller.current?.scrollTo({ y: offset.current + y, animated: false });
  const openMember = () => navigation.navigate('ModeratorMember', { userId: item.userId });
  useShortcuts(
    { arrowdown: () => scrollBy(mediaHeight), arrowup: () => scrollBy(-mediaHeight) },
    takesKeys,
    { repeatable: true },
  );
  useShortcuts({ [KEYS.member]: openMember }, takesKeys);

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
        <MemberHeading member={item.member}>
          <Text variant="small" color="textMuted">
            {formatMoment(item.createdAt)}
          </Text>
          <Button compact variant="quiet" label={moderationStrings.member} onPress={openMember} />
        </MemberHeading>
        <Banner tone="error" message={failure && moderationStrings.notSaved(failure)} />
        {children}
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
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
