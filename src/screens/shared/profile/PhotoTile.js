import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { profileStrings } from '../../../common/strings/profile';
import { makeStyles } from '../../../common/theme';
import { Photo } from '../../../components/media/Photo';
import { Text } from '../../../components/basics/Text';
import { Touchable } from '../../../components/buttons/Touchable';

const strings = profileStrings.photos;
const PHOTO_ASPECT = 3 / 4;
const HOLD_MS = 220;
const SETTLE = { duration: 180 };
const LIFTED_SCALE = 1.06;

/**
 * A photo that moves to its cell, and can be held and dragged to another.
 * @param {object} props
 * @param {string} props.url
 * @param {string} props.label
 * @param {boolean} props.main
 * @param {boolean} props.inReview
 * @param {import('./photoGrid').Cell} props.cell
 * @param {() => void} props.onPress
 * @param {(left: number, top: number) => void} props.onDrop
 */
export function PhotoTile({ url, label, main, inReview, cell, onPress, onDrop }) {
  const styles = useStyles();
  const { left, top, width, height } = cell;
  const x = useSharedValue(left);
  const y = useSharedValue(top);
  const lifted = useSharedValue(false);
  useEffect(() => {
    x.set(withTiming(left, SETTLE));
    y.set(withTiming(top, SETTLE));
  }, [left, top, x, y]);

  // A browser ends a drag with a click, which is not a press.
  const dragged = useRef(false);
  const markDragged = () => void (dragged.current = true);

  const drag = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    onActivate() {
      lifted.set(true);
      scheduleOnRN(markDragged);
    },
    onUpdate({ translationX, translationY }) {
      x.set(left + translationX);
      y.set(top + translationY);
    },
    onDeactivate() {
      scheduleOnRN(onDrop, x.get(), y.get());
      lifted.set(false);
      x.set(withTiming(left, SETTLE));
      y.set(withTiming(top, SETTLE));
    },
  });

  const motion = useAnimatedStyle(() => ({
    zIndex: lifted.get() ? 2 : 1,
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: withTiming(lifted.get() ? LIFTED_SCALE : 1, SETTLE) },
    ],
  }));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[styles.tile, { width, height }, motion]}>
        <Touchable
          aria-label={inReview ? `${label}, ${strings.inReview}` : label}
          onPressIn={() => (dragged.current = false)}
          onPress={() => !dragged.current && onPress()}
          style={styles.face}
        >
          <Photo
            url={url}
            width={Math.max(width, height * PHOTO_ASPECT)}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
          {(main || inReview) && (
            <View aria-hidden style={[styles.tag, inReview && styles.reviewTag]}>
              <Text variant="caption" color={inReview ? 'text' : 'onAccent'}>
                {inReview ? strings.inReview : strings.main}
              </Text>
            </View>
          )}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: { position: 'absolute', top: 0, left: 0 },
  face: { flex: 1, justifyContent: 'flex-end', alignItems: 'flex-start', borderRadius: radius.md },
  photo: { borderRadius: radius.md, pointerEvents: 'none' },
  tag: {
    margin: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  reviewTag: { backgroundColor: colors.surface },
}));
