import { useController } from 'react-hook-form';
import { detailStrings as strings } from '../../../common/strings/profileDetails';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { Field } from '../../../components/forms/Field';

/**
 * An optional question. Tapping the chosen answer again takes it back.
 * @param {object} props
 * @param {import('../../../common/forms/profile').ProfileControl} props.control
 * @param {import('../../../common/rules').ChoiceName} props.name
 * @param {string} [props.hint]
 */
export function ChoiceField({ control, name, hint }) {
  const { field, fieldState } = useController({ control, name });
  const label = strings.questions[name];
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow role="radiogroup" aria-label={label}>
        {Object.entries(strings.answers[name]).map(([value, answer]) => (
          <Chip
            key={value}
            choice="radio"
            label={answer}
            selected={field.value === value}
            onPress={() => field.onChange(field.value === value ? null : value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
