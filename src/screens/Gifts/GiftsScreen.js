import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function GiftsScreen() {
  return <Screen title={navigationStrings.titles.Gifts}>{null}</Screen>;
}
