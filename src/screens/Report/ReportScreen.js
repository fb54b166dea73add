import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/Screen';

export function ReportScreen() {
  return <Screen title={navigationStrings.titles.Report}>{null}</Screen>;
}
