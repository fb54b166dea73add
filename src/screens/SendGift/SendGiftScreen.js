import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function SendGiftScreen() {
  return <Screen title={navigationStrings.titles.SendGift}>{null}</Screen>;
}
