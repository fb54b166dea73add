import { makeStyles } from '../../common/theme';
import { Decoration } from '../basics/Decoration';
import { Icon } from '../basics/Icon';
import { Spinner } from '../feedback/Spinner';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

/** @import { StyleProp, ViewStyle } from 'react-native' */
/** @import { IconName } from '../basics/Icon' */

const INK = /** @type {const} */ ({
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  quiet: 'accent',
  danger: 'danger',
});

/** Buttons are often in footers, which must leave room for the content above them. */
const LARGEST_SCALE = 1.5;

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof INK} [props.variant]
 * @param {IconName} [props.icon]
 * @param {boolean} [props.compact]
 * @param {boolean} [props.busy] shows a spinner and ignores presses, but keeps the keyboard's focus
 * @param {boolean} [props.disabled]
 * @param {string} [props.spokenLabel] for screen readers, when the label needs its context
 * @param {StyleProp<ViewStyle>} [props.style] for its place in a layout
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  spokenLabel,
  style,
}) {
  const styles = useStyles();
  const ink = INK[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {busy && (
        <Decoration>
          <Spinner color={ink} />
        </Decoration>
      )}
      {icon && !busy && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
      <Text
        variant={compact ? 'label' : 'bodyStrong'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={LARGEST_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  tinted: { backgroundColor: colors.accentSoft },
  quiet: {},
  danger: { backgroundColor: colors.dangerSoft },
}));
