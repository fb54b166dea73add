import { useState } from 'react';
import { safetyStrings } from '../../common/strings/safety';
import { Checkbox } from '../../components/forms/Checkbox';
import { Field } from '../../components/forms/Field';
import { Card } from '../../components/layout/Card';
import { selectMessagesFrom } from '../../redux/safety/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatWhen } from '../../utils/format';

const LATEST_OFFERED = 5;

/**
 * The other person's latest messages on this device, and the one that the report began from.
 * @param {{ userId: string, value: string[], onChange: (messageIds: string[]) => void }} props
 */
export function MessageChoice({ userId, value, onChange }) {
  const held = useAppSelector((state) => selectMessagesFrom(state, userId));
  // Taken once, so that neither new messages nor an unmatch changes the list while it is read.
  const [offered] = useState(() =>
    held.filter(({ id }, index) => value.includes(id) || index >= held.length - LATEST_OFFERED),
  );
  if (!offered.length) return null;
  return (
    <Field label={safetyStrings.pointAt}>
      <Card role="group" aria-label={safetyStrings.pointAt}>
        {offered.map(({ id, body, sentAt }) => (
          <Checkbox
            key={id}
            label={body}
            hint={formatWhen(sentAt)}
            value={value.includes(id)}
            onChange={(on) => onChange(on ? [...value, id] : value.filter((other) => other !== id))}
          />
        ))}
      </Card>
    </Field>
  );
}
