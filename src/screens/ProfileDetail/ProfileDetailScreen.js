import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function ProfileDetailScreen() {
  return <Screen title={navigationStrings.titles.ProfileDetail}>{null}</Screen>;
}
