import { useController } from 'react-hook-form';
import { onboardingStrings } from '../../common/strings/onboarding';
import { Banner } from '../../components/feedback/Banner';
import { Checkbox } from '../../components/forms/Checkbox';
import { Card } from '../../components/layout/Card';

/** @param {{ control: import('../../common/forms/profile').ProfileControl }} props */
export function ConsentField({ control }) {
  const { field, fieldState } = useController({ control, name: 'consent' });
  return (
    <Card>
      <Checkbox {...onboardingStrings.consent} value={field.value} onChange={field.onChange} />
      <Banner tone="error" message={fieldState.error?.message} />
    </Card>
  );
}
