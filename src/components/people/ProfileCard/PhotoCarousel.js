import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { discoverStrings } from '../../../common/strings/discover';
import { makeStyles } from '../../../common/theme';
import { Decoration } from '../../basics/Decoration';
import { Photo } from '../../media/Photo';
import { useTap } from './useTap';

/** @import { SharedValue } from 'react-native-reanimated' */
/** @import { CarouselRef } from 'react-native-reanimated-carousel' */

/** @typedef {'none' | 'shown' | 'next'} PhotosToLoad `next` adds the one after the photo shown */

const strings = discoverStrings.card;

/** The share of the width, on each side, where a tap turns the page. */
const EDGE = 0.35;
const TURN = /** @type {const} */ ({ type: 'timing', duration: 180 });
const ACTIONS = [
  { name: 'next', label: strings.nextPhoto },
  { name: 'previous', label: strings.previousPhoto },
];

/** @param {{ index: number, progress: SharedValue<number> }} props */
function PageMark({ index, progress }) {
  const styles = useStyles();
  const lit = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(progress.get() - index)),
  }));
  return (
    <View style={styles.mark}>
      <Animated.View style={[styles.light, lit]} />
    </View>
  );
}

/**
 * Fills its parent with someone's photos. They turn by a tap on an edge and never by a drag,
 * which belongs to the card.
 * @param {object} props
 * @param {import('../../../common/rules').Photo[]} props.photos
 * @param {PhotosToLoad} props.load until a photo is turned, after which the next is always loaded
 * @param {(url: string) => void} props.onSettled a photo has loaded or failed
 * @param {() => void} props.onPressMiddle
 */
export function PhotoCarousel({ photos, load, onSettled, onPressMiddle }) {
  const styles = useStyles();
  const carousel = useRef(/** @type {CarouselRef | null} */ (null));
  // Left to measure itself, the carousel can miss its size in a browser and pile up its pages.
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const [hasTurned, setHasTurned] = useState(false);
  const progress = useSharedValue(0);
  const lastToLoad = hasTurned ? page + 1 : { none: -1, shown: 0, next: 1 }[load];

  /** @param {number} step */
  function turn(step) {
    const index = Math.max(0, Math.min(photos.length - 1, page + step));
    setPage(index);
    setHasTurned(true);
    carousel.current?.scrollTo({ index, animated: true });
  }

  const tap = useTap(({ x }) => {
    const across = x / width;
    if (photos.length > 1 && across < EDGE) turn(-1);
    else if (photos.length > 1 && across > 1 - EDGE) turn(1);
    else onPressMiddle();
  });

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={strings.photo(page + 1, photos.length)}
        accessibilityActions={photos.length > 1 ? ACTIONS : []}
        onAccessibilityAction={({ nativeEvent }) =>
          turn(nativeEvent.actionName === 'next' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        style={StyleSheet.absoluteFill}
      >
        <Decoration style={styles.fill}>
          {width > 0 && (
            <Carousel
              key={width}
              defaultIndex={page}
              ref={carousel}
              data={photos}
              loop={false}
              scrollEnabled={false}
              renderWindowSize={3}
              animation={TURN}
              progress={progress}
              style={[styles.pages, { width }]}
              renderItem={({ item: { url, placeholder }, index }) => (
                <Photo
                  url={url}
                  placeholder={placeholder}
                  deferred={index > lastToLoad}
                  onSettled={() => onSettled(url)}
                  style={styles.fill}
                />
              )}
            />
          )}
          {photos.length > 1 && (
            <View style={styles.marks}>
              {photos.map((_photo, index) => (
                <PageMark key={index} index={index} progress={progress} />
              ))}
            </View>
          )}
        </Decoration>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  fill: { flex: 1 },
  pages: { height: '100%' },
  marks: {
    position: 'absolute',
    top: space.md,
    left: space.xl,
    right: space.xl,
    flexDirection: 'row',
    gap: space.xs,
  },
  mark: {
    flex: 1,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.photoControl,
  },
  light: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onPhoto },
}));
