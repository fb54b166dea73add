import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { overviewStrings as strings } from '../../../common/strings/overview';
import { makeStyles } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';
import { Card } from '../../../components/layout/Card';
import { formatDate } from '../../../utils/format';

const CHART_HEIGHT = 64;
const EMPTY_BAR = 2;

/**
 * One figure's total, over a bar for each day.
 * @param {object} props
 * @param {keyof typeof strings.figures} props.figure
 * @param {import('../../../common/rules').DayFigures[]} props.days
 * @param {import('react-native').ViewStyle} props.style
 */
export function FigureCard({ figure, days, style }) {
  const styles = useStyles();
  const title = strings.figures[figure];
  const counts = days.map((day) => day[figure]);
  const most = Math.max(...counts);
  return (
    <Card style={style}>
      <View>
        <Text color="textMuted" heading={3}>
          {title}
        </Text>
        <Text variant="title">{strings.number(counts.reduce((sum, count) => sum + count, 0))}</Text>
        <Text variant="small" color="textMuted">
          {strings.todayAndMost(counts[counts.length - 1], most)}
        </Text>
      </View>
      <View accessible role="img" aria-label={strings.chart(title, counts)} style={styles.chart}>
        {counts.map((count, index) => (
          <View
            key={days[index].date}
            style={[
              styles.bar,
              count > 0 && styles.filled,
              { height: EMPTY_BAR + (count && (count / most) * (CHART_HEIGHT - EMPTY_BAR)) },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" color="textMuted">
          {formatDate(parseISO(days[0].date))}
        </Text>
        <Text variant="caption" color="textMuted">
          {strings.today}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderRadius: 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -space.sm },
}));
