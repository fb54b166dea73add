import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Text } from '../basics/Text';

/** @param {{ source: string, text: string }} props someone else's words, set off by a line */
export function Citation({ source, text }) {
  return (
    <View style={useStyles().citation}>
      <Text variant="caption" color="textMuted">
        {source}
      </Text>
      <Text variant="small">{text}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  citation: {
    alignSelf: 'stretch',
    gap: space.xxs,
    paddingStart: space.md,
    borderStartWidth: 2,
    borderColor: colors.accent,
  },
}));
