import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function OnboardingScreen() {
  return <Screen title={navigationStrings.titles.Onboarding}>{null}</Screen>;
}
