import { useController } from 'react-hook-form';
import { HEIGHT_RANGE_CM, TEXT_LIMITS } from '../../common/rules';
import { detailStrings as strings } from '../../common/strings/profileDetails';
import { FormTextField } from '../../components/forms/FormTextField';
import { Select } from '../../components/forms/Select';
import { ChoiceField } from '../shared/profile/ChoiceField';

const NO_HEIGHT = 'none';
const HEIGHTS = [
  { value: NO_HEIGHT, label: strings.notShown },
  ...Array.from({ length: HEIGHT_RANGE_CM.max - HEIGHT_RANGE_CM.min + 1 }, (_, index) => {
    const cm = HEIGHT_RANGE_CM.min + index;
    return { value: String(cm), label: strings.heightOf(cm) };
  }),
];

/** @param {{ control: import('../../common/forms/profile').ProfileControl }} props */
export function DetailsFields({ control }) {
  const { field: height } = useController({ control, name: 'heightCm' });
  return (
    <>
      <ChoiceField control={control} name="lookingFor" />
      <ChoiceField control={control} name="children" />
      <ChoiceField control={control} name="drinking" />
      <ChoiceField control={control} name="smoking" />
      <FormTextField
        control={control}
        name="work"
        label={strings.work}
        placeholder={strings.workPlaceholder}
        limit={TEXT_LIMITS.work}
      />
      <Select
        label={strings.height}
        options={HEIGHTS}
        value={String(height.value ?? NO_HEIGHT)}
        onChange={(cm) => height.onChange(cm === NO_HEIGHT ? null : Number(cm))}
      />
    </>
  );
}
