import { createContext, use } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/** Whether the server answers. The app provides it once, so that every Screen can say so. */
export const OnlineContext = createContext(true);

/** Kept to one slim line, since it may be shown for a long time. */
export function OfflineBanner() {
  const styles = useStyles();
  if (use(OnlineContext)) return null;
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      <Icon name="cloud-offline-outline" size={15} color="onInverse" />
      <Text variant="caption" color="onInverse" maxFontSizeMultiplier={1.5} style={styles.words}>
        {commonStrings.offline}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    padding: space.xs + space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
  },
  words: { flexShrink: 1 },
}));
