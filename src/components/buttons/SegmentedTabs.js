import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

/**
 * @template {string} Value
 * @param {object} props
 * @param {readonly { value: Value, label: string, count?: number }[]} props.tabs
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 */
export function SegmentedTabs({ tabs, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              variant="label"
              color={selected ? 'onInverse' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {tab.count ? `${tab.label} ${tab.count}` : tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.touch / 2,
    backgroundColor: colors.surfaceMuted,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.inverse },
}));
