import { memo, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { discoverStrings as strings } from '../../common/strings/discover';
import { radius, shadow } from '../../common/theme';
import { isIgnoredInput } from '../../components/buttons/repeatedInput';
import { ProfileCard } from '../../components/people/ProfileCard';
import { webProps } from '../../components/browser/webProps';
import { Stamp } from './Stamp';
import { useCardMotion } from './useCardMotion';

/** @import { Card, CauseId } from '../../common/rules' */
/** @import { SwipeAction } from '../../redux/discover/swipesSlice' */

/**
 * @typedef {object} CardActions
 * @property {(card: Card, action: SwipeAction) => void} swipe
 * @property {(card: Card) => void} gift
 * @property {(card: Card) => void} open
 * @property {(card: Card) => void} play
 * @property {(held: boolean) => void} hold
 * @property {(card: Card) => void} gone it has flown out of sight
 * @property {(url: string) => void} photoSettled
 */

/**
 * @param {object} props
 * @param {Card} props.card
 * @param {CauseId[]} props.viewerCauseIds
 * @param {string} [props.coveredBy]
 * @param {SwipeAction} [props.exit]
 * @param {boolean} props.canLike
 * @param {import('../../components/people/ProfileCard/PhotoCarousel').PhotosToLoad} props.photosToLoad
 * @param {import('react-native-reanimated').SharedValue<import('./useCardMotion').Pull>} props.pull
 * @param {CardActions} props.actions
 */
function MovingCard({
  card,
  viewerCauseIds,
  coveredBy,
  exit,
  canLike,
  photosToLoad,
  pull,
  actions,
}) {
  const { userId, displayName } = card;
  const dragging = useRef(false);

  /** @param {boolean} held */
  function onHold(held) {
    actions.hold(held);
    // A mouse that drags from one of the card's buttons also clicks it, just after letting go.
    if (held) dragging.current = true;
    else setTimeout(() => (dragging.current = false));
  }

  const { pan, lean, style } = useCardMotion({
    userId,
    coveredBy,
    exit,
    canLike,
    pull,
    onHold,
    onSwipe: (action) => actions.swipe(card, action),
    onGone: useCallback(() => actions.gone(card), [actions, card]),
  });
  const isDeliberate = () => !dragging.current && !isIgnoredInput();
  const outOfReach = Boolean(coveredBy || exit);

  return (
    <View
      aria-hidden={outOfReach}
      {...webProps({ inert: outOfReach })}
      style={[StyleSheet.absoluteFill, outOfReach && styles.untouchable]}
    >
      <GestureDetector gesture={pan}>
        <Animated.View testID={outOfReach ? undefined : 'top-card'} style={[styles.card, style]}>
          <ProfileCard
            card={card}
            viewerCauseIds={viewerCauseIds}
            photosToLoad={photosToLoad}
            onPhotoSettled={actions.photoSettled}
            onOpen={() => isDeliberate() && actions.open(card)}
            onPlay={() => isDeliberate() && actions.play(card)}
            spokenActions={[
              { label: strings.like(displayName), run: () => actions.swipe(card, 'like') },
              { label: strings.pass(displayName), run: () => actions.swipe(card, 'pass') },
              { label: strings.giftTo(displayName), run: () => actions.gift(card) },
            ]}
          />
          <Stamp action="like" lean={lean} />
          <Stamp action="pass" lean={lean} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

export const SwipeCard = memo(MovingCard);

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radius.xl, boxShadow: shadow.card },
  untouchable: { pointerEvents: 'none' },
});
