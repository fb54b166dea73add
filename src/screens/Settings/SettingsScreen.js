import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function SettingsScreen() {
  return <Screen title={navigationStrings.titles.Settings}>{null}</Screen>;
}
