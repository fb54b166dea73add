import { subYears } from 'date-fns/subYears';
import { useController } from 'react-hook-form';
import { GENDERS, PROFILE_CHECKS, TEXT_LIMITS, ageOn } from '../../../common/rules';
import { profileStrings as strings } from '../../../common/strings/profile';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Select } from '../../../components/forms/Select';
import { toCalendarDate } from '../../../utils/format';
import { toggled } from './toggled';

const TYPICAL_AGE = 30;
const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: strings.genders[value] }));

/** @param {{ control: import('../../../common/forms/profile').ProfileControl }} props */
export function BasicsFields({ control }) {
  const birthDate = useController({ control, name: 'birthDate' });
  const gender = useController({ control, name: 'gender' });
  const seeking = useController({ control, name: 'seekingGenders' });
  const now = new Date();
  const born = birthDate.field.value;

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={strings.name}
        limit={TEXT_LIMITS.displayName}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        label={strings.birthDate}
        hint={
          PROFILE_CHECKS.birthDate(born, now)
            ? strings.birthDateHint
            : strings.ageHint(ageOn(born, now))
        }
        error={birthDate.fieldState.error?.message}
        value={born}
        startAt={toCalendarDate(subYears(now, TYPICAL_AGE))}
        onChange={birthDate.field.onChange}
      />
      <Select
        label={strings.gender}
        error={gender.fieldState.error?.message}
        options={GENDER_OPTIONS}
        value={gender.field.value}
        onChange={gender.field.onChange}
      />
      <Field label={strings.seeking} error={seeking.fieldState.error?.message}>
        <ChipRow role="group" aria-label={strings.seeking}>
          {GENDERS.map((sought) => (
            <Chip
              key={sought}
              label={strings.sought[sought]}
              selected={seeking.field.value.includes(sought)}
              onPress={() => seeking.field.onChange(toggled(seeking.field.value, sought))}
            />
          ))}
        </ChipRow>
      </Field>
    </>
  );
}
