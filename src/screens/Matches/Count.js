import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Text } from '../../components/basics/Text';

const LARGEST_COUNT = 99;

/** @param {{ value: number | string }} props a small pill, for what is unread or new */
export function Count({ value }) {
  return (
    <View style={useStyles().count}>
      <Text variant="caption" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
        {Number(value) > LARGEST_COUNT ? `${LARGEST_COUNT}+` : value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  count: {
    minWidth: 20,
    paddingHorizontal: space.xs + space.xxs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
