import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function PastConnectionsScreen() {
  return <Screen title={navigationStrings.titles.PastConnections}>{null}</Screen>;
}
