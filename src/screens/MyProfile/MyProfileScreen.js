import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function MyProfileScreen() {
  return <Screen title={navigationStrings.titles.MyProfile}>{null}</Screen>;
}
