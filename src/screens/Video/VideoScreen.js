import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function VideoScreen() {
  return <Screen title={navigationStrings.titles.Video}>{null}</Screen>;
}
