import { useController } from 'react-hook-form';
import { onboardingStrings } from '../../common/strings/onboarding';
import { Text } from '../../components/basics/Text';
import { Banner } from '../../components/feedback/Banner';
import { Checkbox } from '../../components/forms/Checkbox';
import { Card } from '../../components/layout/Card';

/** @param {{ control: import('../../common/forms/profile').ProfileControl }} props */
export function ConsentField({ control }) {
  const { field, fieldState } = useController({ control, name: 'consent' });
  return (
    <Card>
      <Text variant="small" color="textMuted">
        {onboardingStrings.consent.why}
      </Text>
      <Checkbox
        label={onboardingStrings.consent.agree}
        value={field.value}
        onChange={field.onChange}
      />
      <Banner tone="error" message={fieldState.error?.message} />
    </Card>
  );
}
