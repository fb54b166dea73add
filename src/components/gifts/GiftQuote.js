import { View } from 'react-native';
import { causeName } from '../../common/rules';
import { giftsStrings } from '../../common/strings/gifts';
import { makeStyles } from '../../common/theme';
import { Text } from '../basics/Text';

/** @param {{ quote: import('../../common/rules').Gift['quote'] }} props the cause line replied to */
export function GiftQuote({ quote }) {
  const styles = useStyles();
  if (!quote) return null;
  return (
    <View style={styles.quote}>
      <Text variant="caption" color="textMuted">
        {giftsStrings.inReplyTo(causeName(quote.causeId))}
      </Text>
      <Text variant="small">{quote.text}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  quote: {
    alignSelf: 'stretch',
    gap: space.xxs,
    paddingStart: space.md,
    borderStartWidth: 2,
    borderColor: colors.accent,
  },
}));
