import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function ChatScreen() {
  return <Screen title={navigationStrings.titles.Chat}>{null}</Screen>;
}
