import { onboardingStrings } from '../../common/strings/onboarding';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Field } from '../../components/forms/Field';

/**
 * Sentence starters for the bio.
 * @param {{ form: import('../../common/forms/profile').ProfileForm }} props
 */
export function BioIdeas({ form }) {
  /** @param {string} idea */
  function begin(idea) {
    form.setValue('bio', `${form.getValues('bio').trimEnd()}\n${idea} `.trimStart());
    form.setFocus('bio');
  }

  return (
    <Field label={onboardingStrings.ideasTitle}>
      <ChipRow>
        {onboardingStrings.ideas.map((idea) => (
          <Chip key={idea} label={`${idea}…`} onPress={() => begin(idea)} />
        ))}
      </ChipRow>
    </Field>
  );
}
