import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function VerificationScreen() {
  return <Screen title={navigationStrings.titles.Verification}>{null}</Screen>;
}
