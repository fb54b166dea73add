import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { decisionSchema } from '../../../common/forms/report';
import { TEXT_LIMITS } from '../../../common/rules';
import { moderationStrings } from '../../../common/strings/moderation';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/basics/Text';
import { TextField } from '../../../components/forms/TextField';
import { useShortcuts } from '../../../components/browser/useShortcuts';
import { webProps } from '../../../components/browser/webProps';
import { KEYS } from './keyMap';
import { KeyCap, KeyLegend } from './Keys';

/**
 * Asks why. A common reason decides at once; any other is typed.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.confirmLabel
 * @param {{ note: string, common: string[] }} props.reasons
 * @param {string} [props.lastReason] of a decision that was not saved
 * @param {(reason: string) => void} props.onReason
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children] above the reasons
 */
export function ReasonSheet({
  title,
  confirmLabel,
  reasons,
  lastReason = '',
  onReason,
  onClose,
  children,
}) {
  const form = useForm({
    resolver: yupResolver(decisionSchema),
    defaultValues: { reason: lastReason },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  // The form's own `setFocus` waits a tick, in which a quick typist's digit would pick a reason.
  const input = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const submit = form.handleSubmit(({ reason }) => onReason(reason));
  useShortcuts(
    {
      ...Object.fromEntries(reasons.common.map((reason, at) => [at + 1, () => onReason(reason)])),
      [KEYS.write]: () => input.current?.focus(),
    },
    true,
  );

  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={submit} />
      <KeyLegend keys={[{ name: KEYS.write, label: moderationStrings.write }]} />
    </>
  );

  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <Text variant="small" color="textMuted">
        {reasons.note}
      </Text>
      {children}
      <Card padded={false}>
        {reasons.common.map((reason, at) => (
          <ListRow
            key={reason}
            title={reason}
            trailing={<KeyCap name={String(at + 1)} />}
            onPress={() => onReason(reason)}
          />
        ))}
      </Card>
      <TextField
        ref={input}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        label={moderationStrings.ownReason}
        limit={TEXT_LIMITS.decisionReason}
        enterKeyHint="done"
        submitBehavior="submit"
        {...webProps({ blurOnSubmit: false })}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
