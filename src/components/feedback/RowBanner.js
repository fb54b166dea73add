import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';

/**
 * A message with its action beside it, for a screen that has little height to spare.
 * @param {object} props
 * @param {import('../basics/Icon').IconName} props.icon
 * @param {string} props.message
 * @param {{ label: string, busy?: boolean, onPress: () => void }} props.action
 */
export function RowBanner({ icon, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={20} />
      <Text variant="small" maxFontSizeMultiplier={1.3} style={styles.words}>
        {message}
      </Text>
      <Button variant="quiet" compact {...action} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingStart: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  words: { flex: 1, paddingVertical: space.xs },
}));
