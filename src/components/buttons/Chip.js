import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

/** @import { ReactNode } from 'react' */

const TONES = /** @type {const} */ ({
  neutral: { ground: 'surfaceMuted', ink: 'text' },
  accent: { ground: 'accentSoft', ink: 'accent' },
  strong: { ground: 'accent', ink: 'onAccent' },
  chosen: { ground: 'inverse', ink: 'onInverse' },
  credit: { ground: 'creditSoft', ink: 'credit' },
  success: { ground: 'successSoft', ink: 'success' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  onPhoto: { ground: 'photoControl', ink: 'onPhoto' },
});

/**
 * A tag; with `onPress` a small button; with `selected` too, a choice.
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof TONES} [props.tone]
 * @param {import('../basics/Icon').IconName} [props.icon]
 * @param {ReactNode} [props.leading] in place of an icon
 * @param {() => void} [props.onPress]
 * @param {boolean} [props.selected]
 * @param {'checkbox' | 'radio'} [props.choice] whether several can be selected, or one
 * @param {boolean} [props.disabled]
 * @param {string} [props.spokenLabel]
 * @param {boolean} [props.small] for a tag that lies over a picture, where it keeps to one line
 */
export function Chip({
  label,
  tone = 'neutral',
  icon,
  leading,
  onPress,
  selected,
  choice = 'checkbox',
  disabled,
  spokenLabel,
  small,
}) {
  const { colors } = useTheme();
  const { ground, ink } = TONES[selected ? 'chosen' : tone];
  const look = [styles.chip, small && styles.small, { backgroundColor: colors[ground] }];
  const shownIcon = icon ?? (selected ? 'checkmark' : undefined);
  const content = (
    <>
      {leading ?? (shownIcon && <Icon name={shownIcon} size={small ? 12 : 15} color={ink} />)}
      <Text
        variant={small ? 'caption' : 'label'}
        color={ink}
        numberOfLines={small ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  // A status that is newer than the app has no label.
  if (!label) return null;
  if (!onPress) {
    const spoken = spokenLabel && { accessible: true, 'aria-label': spokenLabel };
    return (
      <View role={spoken ? 'img' : undefined} {...spoken} style={look}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[look, styles.pressable]}
    >
      {content}
    </Touchable>
  );
}

/**
 * Chips that wrap onto further lines.
 * @param {import('react-native').ViewProps} props
 */
export function ChipRow({ style, ...rest }) {
  return <View {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.xl,
  },
  small: { flexShrink: 1, gap: space.xs, paddingHorizontal: space.sm + space.xxs },
  pressable: { minHeight: size.touch, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
