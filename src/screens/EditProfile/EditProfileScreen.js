import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function EditProfileScreen() {
  return <Screen title={navigationStrings.titles.EditProfile}>{null}</Screen>;
}
