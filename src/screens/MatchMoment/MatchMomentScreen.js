import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function MatchMomentScreen() {
  return <Screen title={navigationStrings.titles.MatchMoment}>{null}</Screen>;
}
