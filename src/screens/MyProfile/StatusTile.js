import { View, useWindowDimensions } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Chip } from '../../components/buttons/Chip';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';

const NARROWEST = 136;

const TONES = /** @type {const} */ ({
  none: 'neutral',
  in_review: 'neutral',
  pending: 'neutral',
  approved: 'success',
  verified: 'success',
  rejected: 'danger',
});

/**
 * A link to Video or Verification that shows its status.
 * @param {object} props
 * @param {import('../../components/basics/Icon').IconName} props.icon
 * @param {string} props.title
 * @param {keyof typeof TONES} props.status
 * @param {string} [props.state]
 * @param {string} props.hint
 * @param {() => void} props.onPress
 */
export function StatusTile({ icon, title, status, state, hint, onPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={[title, state, hint].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.tile, { flexBasis: NARROWEST * fontScale }]}
    >
      <View style={styles.top}>
        <Icon name={icon} size={26} color="accent" />
        {state ? (
          <Chip label={state} tone={TONES[status]} />
        ) : (
          <Icon name="add-circle-outline" color="textMuted" />
        )}
      </View>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="small" color="textMuted">
        {hint}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xxs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  top: {
    minHeight: space.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: space.xs,
  },
}));
