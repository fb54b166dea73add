import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { commonStrings } from '../../../common/strings/common';
import { discoverStrings } from '../../../common/strings/discover';
import { makeStyles } from '../../../common/theme';
import { CauseChips } from '../CauseChips';
import { Chip } from '../../buttons/Chip';
import { IconButton } from '../../buttons/IconButton';
import { NameLine } from '../NameLine';
import { NoPortrait } from '../NoPortrait';
import { PhotoShade } from '../../media/PhotoShade';
import { PlaceLine } from '../PlaceLine';
import { Text } from '../../basics/Text';
import { useIsShortScreen } from '../../layout/useIsShortScreen';
import { useDistanceText } from '../useDistanceText';
import { PhotoCarousel } from './PhotoCarousel';
import { useTap } from './useTap';

/** @import { Card, CauseId } from '../../../common/rules' */

const strings = discoverStrings.card;

const CAUSES_SHOWN = { roomy: 3, tight: 1 };

/**
 * Someone as Discover shows them. It fills its parent.
 * @param {object} props
 * @param {Card} props.card
 * @param {CauseId[]} props.viewerCauseIds
 * @param {import('./PhotoCarousel').PhotosToLoad} props.photosToLoad
 * @param {(url: string) => void} props.onPhotoSettled
 * @param {() => void} props.onOpen
 * @param {() => void} props.onPlay
 * @param {{ label: string, run: () => void }[]} props.spokenActions what a screen reader offers in place of gestures
 */
export function ProfileCard({
  card,
  viewerCauseIds,
  photosToLoad,
  onPhotoSettled,
  onOpen,
  onPlay,
  spokenActions,
}) {
  const styles = useStyles();
  const isRoomy = !useIsShortScreen();
  const tap = useTap(onOpen);
  const { displayName, photos } = card;
  const distanceText = useDistanceText();
  const summary = [
    strings.nameAndAge(displayName, card.age),
    card.verified && commonStrings.verified,
    distanceText(card.distanceKm),
  ];

  return (
    <View style={styles.card}>
      {photos.length > 0 ? (
        <PhotoCarousel
          key={photos.length}
          photos={photos}
          load={photosToLoad}
          onSettled={onPhotoSettled}
          onPressMiddle={onOpen}
        />
      ) : (
        <NoPortrait style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.top}>
        <View style={styles.mark}>
          {card.giftPending && <Chip tone="accent" icon="gift" label={strings.giftWaiting} />}
        </View>
        {Boolean(card.videoUrl) && (
          <IconButton
            icon="play"
            variant="onPhoto"
            label={strings.play(displayName)}
            onPress={onPlay}
          />
        )}
      </View>
      <View style={styles.bottom}>
        <PhotoShade />
        <GestureDetector gesture={tap}>
          <View collapsable={false} style={styles.words}>
            <View
              accessible
              role="group"
              aria-label={summary.filter(Boolean).join(', ')}
              accessibilityActions={spokenActions.map(({ label }) => ({ name: label, label }))}
              onAccessibilityAction={({ nativeEvent }) =>
                spokenActions.find(({ label }) => label === nativeEvent.actionName)?.run()
              }
              style={styles.who}
            >
              <NameLine card={card} onPhoto />
              <PlaceLine city={card.city} distanceKm={card.distanceKm} />
            </View>
            {isRoomy && Boolean(card.bio) && (
              <Text color="onPhoto" numberOfLines={2}>
                {card.bio}
              </Text>
            )}
            <CauseChips
              causeIds={card.causeIds}
              viewerCauseIds={viewerCauseIds}
              limit={isRoomy ? CAUSES_SHOWN.roomy : CAUSES_SHOWN.tight}
              onPhoto
            />
          </View>
        </GestureDetector>
        <View style={styles.open}>
          <IconButton
            icon="arrow-up"
            variant="onPhoto"
            label={strings.open(displayName)}
            onPress={onOpen}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceMuted,
  },
  top: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.xl + space.xs,
    pointerEvents: 'box-none',
  },
  // The deck puts its undo button in the left corner.
  mark: {
    flex: 1,
    alignItems: 'flex-end',
    marginStart: size.touch + space.sm,
    pointerEvents: 'none',
  },
  bottom: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  words: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  who: { gap: space.xxs, paddingEnd: size.touch + space.sm },
  open: { position: 'absolute', top: space.xs, right: space.lg },
}));
