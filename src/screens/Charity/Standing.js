import { StyleSheet, View } from 'react-native';
import { PAYMENT_STATUSES, formatMoney, standingOf } from '../../common/rules';
import { charityStrings as strings } from '../../common/strings/charity';
import { radius, space, useTheme } from '../../common/theme';
import { Text } from '../../components/basics/Text';

const TONES = /** @type {const} */ ({
  paid: { ground: 'successSoft', ink: 'success' },
  owed: { ground: 'surfaceMuted', ink: 'text' },
  overdue: { ground: 'dangerSoft', ink: 'danger' },
});

/** @param {{ totals: import('../../common/rules').CharityTotals[], through: string }} props */
export function Standing({ totals, through }) {
  const { colors } = useTheme();
  return (
    <View style={styles.standing}>
      <View>
        <Text variant="heading" heading={2}>
          {strings.money}
        </Text>
        <Text variant="small" color="textMuted">
          {strings.through(through)}
        </Text>
      </View>
      <View style={styles.tiles}>
        {PAYMENT_STATUSES.map((status) => {
          const amounts = totals
            .map((row) => standingOf(row)[status])
            .filter(({ amount }) => amount);
          if (!amounts.length) return null;
          const { ground, ink } = TONES[status];
          return (
            <View key={status} style={[styles.tile, { backgroundColor: colors[ground] }]}>
              <Text variant="label" color={ink}>
                {strings.standing[status]}
              </Text>
              {amounts.map((money) => (
                <Text key={money.currency} variant="title" color={ink}>
                  {formatMoney(money)}
                </Text>
              ))}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { gap: space.md, marginTop: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: 130,
    maxWidth: '100%',
    padding: space.lg,
    borderRadius: radius.lg,
  },
});
