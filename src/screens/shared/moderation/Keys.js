import { View } from 'react-native';
import { makeStyles } from '../../../common/theme';
import { Decoration } from '../../../components/basics/Decoration';
import { Text } from '../../../components/basics/Text';
import { hasKeyboard } from '../../../components/browser/useShortcuts';

/** @param {{ name: string }} props the key that does what stands beside it */
export function KeyCap({ name }) {
  const styles = useStyles();
  if (!hasKeyboard) return null;
  return (
    <Decoration style={styles.cap}>
      <Text variant="caption" color="textMuted">
        {name.toUpperCase()}
      </Text>
    </Decoration>
  );
}

/** @param {{ keys: { name: string, label: string }[] }} props */
export function KeyLegend({ keys }) {
  const styles = useStyles();
  if (!hasKeyboard) return null;
  return (
    <View style={styles.legend}>
      {keys.map(({ name, label }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${label}: ${name}`}
          style={styles.entry}
        >
          <KeyCap name={name} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  cap: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.sm - space.xxs,
    backgroundColor: colors.surface,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    rowGap: space.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
