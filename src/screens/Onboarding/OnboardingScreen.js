import { StyleSheet } from 'react-native';
import { navigationStrings } from '../../common/strings/navigation';
import { onboardingStrings as strings } from '../../common/strings/onboarding';
import { space } from '../../common/theme';
import { Appear } from '../../components/basics/Appear';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { BasicsFields } from '../shared/profile/BasicsFields';
import { BioField } from '../shared/profile/BioField';
import { CauseCount } from '../shared/profile/CausePicker';
import { ChoiceField } from '../shared/profile/ChoiceField';
import { PhotosField } from '../shared/profile/PhotosField';
import { PlaceField } from '../shared/profile/PlaceField';
import { useHardwareBack } from '../shared/useHardwareBack';
import { BioIdeas } from './BioIdeas';
import { CausesStep } from './CausesStep';
import { ConsentField } from './ConsentField';
import { StepHeading } from './StepHeading';
import { StepProgress } from './StepProgress';
import { STEPS } from './steps';
import { useOnboarding } from './useOnboarding';

/** @param {import('../../common/routes').ScreenProps<'Onboarding'>} props */
export function OnboardingScreen({ navigation }) {
  const { form, queue, step, saving, photosExpired, uploadBlocker, next, back } = useOnboarding();
  useHardwareBack(back);
  const { control, formState } = form;
  const { errors } = formState;
  const { name } = STEPS[step];

  // These have no field of their own to show an error beside.
  /** @type {Partial<Record<typeof name, string>>} */
  const stepProblems = {
    photos: uploadBlocker ?? errors.photos?.message,
    causes: errors.causeIds?.message,
    place: errors.place?.message,
  };

  return (
    <Screen
      key={name}
      title={<StepProgress step={step + 1} count={STEPS.length} />}
      onBack={back}
      actions={
        <IconButton
          icon="settings-outline"
          label={navigationStrings.titles.Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <Banner tone="error" message={stepProblems[name] ?? errors.root?.message} />
          {name === 'causes' && <CauseCount control={control} />}
          <Button
            label={step === STEPS.length - 1 ? strings.finish : strings.next}
            busy={saving}
            onPress={next}
          />
        </>
      }
    >
      <Appear style={styles.step}>
        <StepHeading step={STEPS[step]} />
        {name === 'basics' && <BasicsFields control={control} />}
        {name === 'bio' && <ChoiceField control={control} name="lookingFor" />}
        {name === 'bio' && <BioField control={control} />}
        {name === 'bio' && <BioIdeas form={form} />}
        {name === 'photos' && photosExpired && <Banner message={strings.photosExpired} />}
        {name === 'photos' && <PhotosField control={control} queue={queue} />}
        {name === 'causes' && <CausesStep form={form} />}
        {name === 'place' && <PlaceField control={control} />}
        {name === 'place' && <ConsentField control={control} />}
      </Appear>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { gap: space.lg } });
