import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { calendarDate } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';
import { useTheme } from '../../common/theme';
import { formatDate, toCalendarDate } from '../../utils/format';
import { Field, useFieldStyles } from './Field';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

/**
 * A calendar date up to today, as `YYYY-MM-DD`, or an empty string before one is chosen.
 * @param {import('./Field').FieldText & {
 *   value: string,
 *   onChange: (value: string) => void,
 *   startAt?: string,
 * }} props `startAt` is where the picker opens while there is no value
 */
export function DateField({ value, onChange, startAt, ...text }) {
  const { dark } = useTheme();
  const field = useFieldStyles();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDate(calendarDate(value)) : commonStrings.chooseDate;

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
        mode="date"
        display="spinner"
        isDarkModeEnabled={dark}
        date={calendarDate(value || startAt || toCalendarDate(new Date()))}
        maximumDate={new Date()}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(toCalendarDate(date));
        }}
      />
    </Field>
  );
}
