import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function StoreScreen() {
  return <Screen title={navigationStrings.titles.Store}>{null}</Screen>;
}
