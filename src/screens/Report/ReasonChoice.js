import { View } from 'react-native';
import { safetyStrings } from '../../common/strings/safety';
import { makeStyles } from '../../common/theme';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/basics/Icon';
import { ListRow } from '../../components/lists/ListRow';

/** @import { ReportReason } from '../../common/rules' */

const REASONS = /** @type {ReportReason[]} */ (Object.keys(safetyStrings.reasons));

/** @param {{ value: ReportReason | undefined, onChange: (reason: ReportReason) => void }} props */
export function ReasonChoice({ value, onChange }) {
  const styles = useStyles();
  return (
    <Card
      padded={false}
      role="radiogroup"
      aria-label={safetyStrings.reasonQuestion}
      style={styles.card}
    >
      {REASONS.map((reason) => {
        const chosen = reason === value;
        return (
          <View key={reason} style={chosen && styles.chosen}>
            <ListRow
              role="radio"
              aria-checked={chosen}
              title={safetyStrings.reasons[reason].title}
              subtitle={safetyStrings.reasons[reason].hint}
              trailing={
                <Icon
                  name={chosen ? 'radio-button-on' : 'radio-button-off'}
                  color={chosen ? 'accent' : 'borderStrong'}
                />
              }
              onPress={() => onChange(reason)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { padding: space.xs },
  chosen: { borderRadius: radius.lg - space.xs, backgroundColor: colors.accentSoft },
}));
