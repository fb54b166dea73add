import { View } from 'react-native';
import { chartOf, formatMoney, formatMonth } from '../../common/rules';
import { charityStrings as strings } from '../../common/strings/charity';
import { makeStyles } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';

/** @type {Record<string, 'success' | 'danger' | undefined>} */
const INKS = { paid: 'success', overdue: 'danger' };

/**
 * The bars lie on their sides, so that long amounts and large text fit on any phone.
 * @param {{ impact: import('../../common/rules').CharityImpact, currency: string }} props
 */
export function MonthChart({ impact, currency }) {
  const styles = useStyles();
  return (
    <Card>
      <Text variant="label" heading={3}>
        {strings.chart}
      </Text>
      {chartOf(impact, currency).map(({ month, money, status, share }) => {
        const word = status ? strings.barStatuses[status] : '';
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={strings.bar(month, money, word)}
            style={styles.month}
          >
            <View style={styles.words}>
              <Text variant="small" color="textMuted">
                {formatMonth(month)}
              </Text>
              <Text variant="label" color={INKS[status ?? '']}>
                {[formatMoney(money), word].filter(Boolean).join(' · ')}
              </Text>
            </View>
            <View style={styles.track}>
              {status && (
                <View style={[styles.bar, styles[status], { width: `${share * 100}%` }]} />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  month: { gap: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  track: { height: space.md, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  bar: { minWidth: space.md, height: '100%', borderRadius: radius.pill },
  paid: { backgroundColor: colors.success },
  owed: { backgroundColor: colors.borderStrong },
  overdue: { backgroundColor: colors.danger },
}));
