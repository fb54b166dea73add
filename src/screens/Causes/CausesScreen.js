import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function CausesScreen() {
  return <Screen title={navigationStrings.titles.Causes}>{null}</Screen>;
}
