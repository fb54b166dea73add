import { appealStrings } from '../../common/strings/appeal';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';

/** @param {{ reason: string }} props */
export function ModeratorsReason({ reason }) {
  return (
    <Card>
      <Text variant="label" color="textMuted">
        {appealStrings.reason}
      </Text>
      <Text variant="bodyStrong">{reason}</Text>
    </Card>
  );
}
