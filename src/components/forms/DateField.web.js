import { useId } from 'react';
import { useTheme } from '../../common/theme';
import { toCalendarDate, toLocalDateTime } from '../../utils/format';
import { Field } from './Field';

/** @type {typeof import('./DateField').DateField} */
export const DateField = ({ kind = 'birthDate', value, onChange, label, hint, error }) => {
  const { colors, radius, size, space, type } = useTheme();
  const noteId = useId();
  const range =
    kind === 'birthDate'
      ? { type: 'date', max: toCalendarDate(new Date()) }
      : { type: 'datetime-local', min: toLocalDateTime(new Date()) };
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <input
        {...range}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.control,
          padding: `0 ${space.lg}px`,
          border: `1px solid ${error ? colors.danger : colors.borderStrong}`,
          borderRadius: radius.md,
          background: colors.surface,
          color: colors.text,
          fontSize: type.body.fontSize,
        }}
      />
    </Field>
  );
};
