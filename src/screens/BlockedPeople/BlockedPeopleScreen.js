import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function BlockedPeopleScreen() {
  return <Screen title={navigationStrings.titles.BlockedPeople}>{null}</Screen>;
}
