import { View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

/** @param {{ credits: number, onPress: () => void }} props the balance, in a header */
export function CreditsPill({ credits, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={commonStrings.credits(credits)} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="sparkles" size={14} color="credit" />
        <Text variant="label" color="credit" maxFontSizeMultiplier={1.3}>
          {credits.toLocaleString('en')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.creditSoft,
  },
}));
