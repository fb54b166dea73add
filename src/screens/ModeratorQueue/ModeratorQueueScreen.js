import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function ModeratorQueueScreen() {
  return <Screen title={navigationStrings.titles.ModeratorQueue}>{null}</Screen>;
}
