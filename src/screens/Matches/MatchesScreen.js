import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function MatchesScreen() {
  return <Screen title={navigationStrings.titles.Matches}>{null}</Screen>;
}
