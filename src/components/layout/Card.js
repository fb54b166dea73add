import { View } from 'react-native';
import { makeStyles } from '../../common/theme';

/**
 * A raised surface. Rows bring their own padding, so a card of them sets `padded` to false.
 * @param {import('react-native').ViewProps & { padded?: boolean }} props
 */
export function Card({ padded = true, style, ...rest }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, padded && styles.padded, style]} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  padded: { padding: space.lg, gap: space.md },
}));
