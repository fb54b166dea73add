import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { calendarDate } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';
import { useTheme } from '../../common/theme';
import { formatAppointment, formatDate, toCalendarDate, toLocalDateTime } from '../../utils/format';
import { Field, useFieldStyles } from './Field';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

const KINDS = /** @type {const} */ ({
  birthDate: {
    mode: 'date',
    today: 'maximumDate',
    read: calendarDate,
    write: toCalendarDate,
    show: formatDate,
  },
  appointment: {
    mode: 'datetime',
    today: 'minimumDate',
    read: parseISO,
    write: toLocalDateTime,
    show: formatAppointment,
  },
});

/**
 * A birth date is a day up to today, as `YYYY-MM-DD`. An appointment is a local time to come, as
 * `YYYY-MM-DDTHH:mm`. Either is an empty string before one is chosen.
 * @param {import('./Field').FieldText & {
 *   kind?: keyof typeof KINDS,
 *   value: string,
 *   onChange: (value: string) => void,
 *   startAt?: string,
 * }} props `startAt` is where the picker opens while there is no value
 */
export function DateField({ kind = 'birthDate', value, onChange, startAt, ...text }) {
  const { dark } = useTheme();
  const field = useFieldStyles();
  const [open, setOpen] = useState(false);
  const { mode, today, read, write, show } = KINDS[kind];
  const shown = value ? show(read(value)) : commonStrings.chooseDate;

  return (
    <Field {...text}>
      <Touchable
        aria-label={text.label}
        aria-valuetext={shown}
        onPress={() => setOpen(true)}
        style={[field.box, Boolean(text.error) && field.invalid]}
      >
        <Text color={value ? 'text' : 'textMuted'}>{shown}</Text>
      </Touchable>
      <DateTimePickerModal
        isVisible={open}
        mode={mode}
        display="spinner"
        isDarkModeEnabled={dark}
        date={read(value || startAt || write(new Date()))}
        {...{ [today]: new Date() }}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(write(date));
        }}
      />
    </Field>
  );
}
