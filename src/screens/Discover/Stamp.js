import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { discoverStrings } from '../../common/strings/discover';
import { makeStyles } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';

const LOOKS = /** @type {const} */ ({
  like: { side: 1, icon: 'heart', ink: 'onAccent' },
  pass: { side: -1, icon: 'close', ink: 'onInverse' },
});

/**
 * Says what letting go would do. It grows as the card leans its way.
 * @param {object} props
 * @param {keyof typeof LOOKS} props.action
 * @param {Readonly<{ get: () => number }>} props.lean from -1, a pass, to 1, a like
 */
export function Stamp({ action, lean }) {
  const styles = useStyles();
  const { side, icon, ink } = LOOKS[action];
  const showing = useAnimatedStyle(() => {
    const amount = Math.max(0, lean.get() * side);
    return {
      opacity: Math.min(1, amount * 1.4),
      transform: [{ rotate: `${-10 * side}deg` }, { scale: 0.7 + 0.3 * amount }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[action], showing]}>
      <Icon name={icon} size={28} color={ink} />
      <Text variant="title" color={ink}>
        {discoverStrings.stamps[action]}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  stamp: {
    position: 'absolute',
    top: space.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
  like: { left: space.xl, backgroundColor: colors.accent },
  pass: { right: space.xl, backgroundColor: colors.inverse },
}));
