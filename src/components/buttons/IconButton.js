import { size as sizes, makeStyles } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { Touchable } from './Touchable';

const INK = /** @type {const} */ ({
  plain: 'text',
  raised: 'text',
  primary: 'onAccent',
  onPhoto: 'onPhoto',
});

/**
 * @param {object} props
 * @param {import('../basics/Icon').IconName} props.icon
 * @param {string} props.label what a screen reader says
 * @param {() => void} props.onPress
 * @param {keyof typeof INK} [props.variant]
 * @param {import('../../common/theme').ColorName} [props.color]
 * @param {number} [props.size] its diameter
 * @param {boolean} [props.disabled]
 */
export function IconButton({ icon, label, variant = 'plain', color, size = sizes.touch, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={Math.max(24, size * 0.46)} color={color ?? INK[variant]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: {},
  raised: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow.card,
  },
  primary: { backgroundColor: colors.accent },
  onPhoto: { backgroundColor: colors.photoControl },
}));
