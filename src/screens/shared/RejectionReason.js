import { draftStrings } from '../../common/strings/video';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

/** @param {{ reason: string | null }} props */
export function RejectionReason({ reason }) {
  if (!reason) return null;
  return (
    <Card>
      <Text variant="label" color="textMuted">
        {draftStrings.reason}
      </Text>
      <Text>{reason}</Text>
    </Card>
  );
}
