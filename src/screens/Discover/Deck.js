import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { discoverStrings as strings } from '../../common/strings/discover';
import { space } from '../../common/theme';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { useReplacementGuard } from '../../components/buttons/useReplacementGuard';
import { selectIsOnline } from '../../redux/connection/slice';
import { decide } from '../../redux/discover/decide';
import { CARDS_IN_VIEW, selectCards } from '../../redux/discover/deckSlice';
import { selectLikesRenewAt } from '../../redux/discover/likeLimitSlice';
import { deckBusyChanged } from '../../redux/discover/matchNewsSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { DecisionBar } from '../shared/DecisionBar';
import { SwipeCard } from './SwipeCard';
import { UndoButton } from './UndoButton';
import { usePhotoLoading } from './usePhotoLoading';

/** @import { Card, CauseId } from '../../common/rules' */
/** @import { Navigation } from '../../common/routes' */
/** @import { SwipeAction } from '../../redux/discover/swipesSlice' */

/** One more than can be seen, so that a card is laid out before a drag uncovers it. */
const CARDS_DRAWN = CARDS_IN_VIEW + 1;

/**
 * The stack of cards and its buttons. A swipe counts at once, and its card flies off afterwards,
 * so the next one never waits for an animation.
 * @param {object} props
 * @param {CauseId[]} props.viewerCauseIds
 * @param {boolean} props.covered a sheet is open over it
 * @param {(userId: string) => void} props.onPlay
 * @param {import('react').ReactNode} props.whenEmpty
 */
export function Deck({ viewerCauseIds, covered, onPlay, whenEmpty }) {
  const dispatch = useAppDispatch();
  /** @type {Navigation} */
  const navigation = useNavigation();
  const focused = useIsFocused();
  const online = useAppSelector(selectIsOnline);
  const cards = useAppSelector(selectCards);
  const canLike = useAppSelector(selectLikesRenewAt) === null;
  const [leaving, setLeaving] = useState(/** @type {{ card: Card, exit: SwipeAction }[]} */ ([]));
  const pull = useSharedValue({ userId: '', amount: 0 });
  const top = cards.at(0);
  const { photosToLoad, markSettled } = usePhotoLoading(cards);

  /** @type {import('./SwipeCard').CardActions} */
  const actions = useMemo(
    () => ({
      swipe(card, exit) {
        if (exit === 'like' && !canLike) return;
        setLeaving((others) => [
          ...others.filter((other) => other.card.userId !== card.userId),
          { card, exit },
        ]);
        dispatch(decide(card, exit));
      },
      gift: ({ userId }) => void (online && navigation.navigate('SendGift', { userId })),
      open: ({ userId }) => navigation.navigate('ProfileDetail', { userId }),
      play: ({ userId }) => onPlay(userId),
      hold: (held) => void dispatch(deckBusyChanged(held)),
      gone: (card) => setLeaving((all) => all.filter((other) => other.card !== card)),
      photoSettled: markSettled,
    }),
    [canLike, dispatch, markSettled, navigation, online, onPlay],
  );

  // If the top card is removed during a drag, its gesture never ends, so reset the flag here.
  useEffect(() => void dispatch(deckBusyChanged(covered)), [covered, dispatch, top?.userId]);
  useReplacementGuard(top?.userId);
  useAnnouncement(top && focused ? strings.card.nameAndAge(top.displayName, top.age) : undefined);
  useShortcuts(
    top
      ? {
          arrowleft: () => actions.swipe(top, 'pass'),
          arrowright: () => actions.swipe(top, 'like'),
          arrowup: () => actions.gift(top),
          arrowdown: () => actions.open(top),
        }
      : {},
    focused && !covered,
  );

  const waiting = cards
    .filter(({ userId }) => !leaving.some(({ card }) => card.userId === userId))
    .slice(0, CARDS_DRAWN)
    .map((card, index, all) => ({ card, coveredBy: all[index - 1]?.userId }));
  const bottomFirst = [...leaving, ...waiting].reverse();

  return (
    <View style={styles.deck}>
      <View style={styles.stack}>
        {!top && whenEmpty}
        {bottomFirst.map((place) => (
          <SwipeCard
            key={place.card.userId}
            {...place}
            viewerCauseIds={viewerCauseIds}
            canLike={canLike}
            photosToLoad={photosToLoad(place.card)}
            pull={pull}
            actions={actions}
          />
        ))}
        <UndoButton onPhoto={Boolean(top)} />
      </View>
      {top && (
        <DecisionBar
          name={top.displayName}
          onSwipe={(action) => actions.swipe(top, action)}
          onGift={() => actions.gift(top)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: {
    flex: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  stack: { flex: 1, zIndex: 1 },
});
