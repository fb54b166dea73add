import { ScrollView, StyleSheet, View } from 'react-native';
import { overviewStrings as strings } from '../../../common/strings/overview';
import { space } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';
import { ErrorState, LoadingState } from '../../../components/feedback/StateViews';
import { Card } from '../../../components/layout/Card';
import { useGetOverviewQuery } from '../../../redux/overview/overviewApi';
import { CityCard } from './CityCard';
import { FigureCard } from './FigureCard';

const FIGURES = /** @type {(keyof typeof strings.figures)[]} */ (Object.keys(strings.figures));
const KEEP_FRESH = { pollingInterval: 60_000, refetchOnMountOrArgChange: true };

/** How the service is doing, in totals. It fills the space under the moderator's tabs. */
export function Overview() {
  const { data, error, refetch } = useGetOverviewQuery(undefined, KEEP_FRESH);
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const { days, cities, oldestWaiting: oldest } = data;

  return (
    // Focusable, because it holds no control by which a keyboard could scroll it.
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <Card style={styles.lines}>
        <Text color="textMuted">{strings.oldest}</Text>
        <Text variant="heading">
          {oldest
            ? strings.waited(strings.waitingIn[oldest.queue], oldest.minutes)
            : strings.nothingWaiting}
        </Text>
      </Card>

      <Section title={strings.period(days.length)} note={strings.periodNote}>
        {FIGURES.map((figure) => (
          <FigureCard key={figure} figure={figure} days={days} style={styles.cell} />
        ))}
      </Section>

      <Section title={strings.cities} note={cities.length ? strings.citiesNote : strings.noCities}>
        {cities.map((city) => (
          <CityCard key={city.name} city={city} style={styles.cell} />
        ))}
      </Section>
    </ScrollView>
  );
}

/** @param {{ title: string, note: string, children: import('react').ReactNode }} props */
function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.lines}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {note}
        </Text>
      </View>
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, gap: space.xl },
  section: { gap: space.md },
  lines: { gap: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 580 },
});
