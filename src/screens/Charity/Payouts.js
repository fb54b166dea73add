import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../common/rules';
import { charityStrings as strings } from '../../common/strings/charity';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Citation } from '../../components/gifts/Citation';
import { Card } from '../../components/layout/Card';
import { useOpenLink } from '../shared/useOpenLink';

const SHOWN_AT_FIRST = 3;

/** @param {{ payouts: import('../../common/rules').Payout[] }} props latest first */
export function Payouts({ payouts }) {
  const openLink = useOpenLink();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? payouts : payouts.slice(0, SHOWN_AT_FIRST);
  return (
    <View style={styles.payouts}>
      <Text variant="heading" heading={2}>
        {strings.payouts}
      </Text>
      {shown.map((payout) => (
        <Card key={payout.id}>
          <View style={styles.row}>
            <Text variant="title">{formatMoney(payout)}</Text>
            <Button
              variant="tinted"
              compact
              icon="receipt-outline"
              label={strings.receipt}
              spokenLabel={strings.receiptFor(payout)}
              onPress={() => openLink(payout.receiptUrl)}
            />
          </View>
          <View>
            <Text variant="small">{strings.payout(payout)}</Text>
            <Text variant="small" color="textMuted">
              {strings.reference(payout.reference)}
            </Text>
          </View>
          {payout.note && (
            <Citation source={strings.noteFrom(payout.charityName)} text={payout.note} />
          )}
        </Card>
      ))}
      {shown.length < payouts.length && (
        <Button
          variant="quiet"
          compact
          label={strings.allPayouts(payouts.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  payouts: { gap: space.md, marginTop: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
