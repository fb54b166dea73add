import { dateStrings } from '../../../common/strings/dates';
import { safetyStrings } from '../../../common/strings/safety';
import { Banner } from '../../../components/feedback/Banner';
import { Sheet } from '../../../components/overlays/Sheet';
import { Points } from '../Explainer';

/** @param {{ onClose: () => void }} props */
export function SafetyTips({ onClose }) {
  return (
    <Sheet visible title={dateStrings.tips.title} onClose={onClose}>
      <Points points={[...dateStrings.tips.points]} />
      <Banner icon="call-outline" message={safetyStrings.emergency} />
    </Sheet>
  );
}
