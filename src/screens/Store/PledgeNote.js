import { storeStrings } from '../../common/strings/store';
import { Banner } from '../../components/feedback/Banner';
import { usePledgeTerms } from '../shared/usePledgeTerms';

export function PledgeNote() {
  const terms = usePledgeTerms();
  if (!terms?.perCredit) return null;
  const message = storeStrings.pledge(terms.perCredit, terms.testCredits);
  return <Banner tone="success" icon="heart-outline" message={message} />;
}
