import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function DiscoverScreen() {
  return <Screen title={navigationStrings.titles.Discover}>{null}</Screen>;
}
