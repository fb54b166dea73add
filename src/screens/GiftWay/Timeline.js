import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';

const MARKS = /** @type {const} */ ({
  done: { name: 'checkmark-circle', color: 'success' },
  ahead: { name: 'ellipse-outline', color: 'borderStrong' },
  ended: { name: 'close-circle-outline', color: 'textMuted' },
});

/** @param {{ steps: import('./steps').Step[] }} props */
export function Timeline({ steps }) {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.timeline}>
      {steps.map(({ state, title, detail }, index) => {
        const next = steps[index + 1];
        return (
          <View key={title} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon {...MARKS[state]} size={26} />
              {next && <View style={[styles.line, next.state === 'done' && styles.travelled]} />}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <Text
                variant="bodyStrong"
                color={state === 'done' ? 'text' : 'textMuted'}
                align="left"
              >
                {title}
              </Text>
              {detail && (
                <Text variant="small" color="textMuted">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  timeline: { gap: 0 },
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: space.xxs, backgroundColor: colors.border },
  travelled: { backgroundColor: colors.success },
  words: { flex: 1 },
  spaced: { paddingBottom: space.xl },
}));
