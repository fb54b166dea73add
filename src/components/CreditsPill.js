import { commonStrings } from '../common/strings/common';
import { Chip } from './Chip';

/** @param {{ credits: number, onPress?: () => void }} props a balance or a price */
export function CreditsPill({ credits, onPress }) {
  return (
    <Chip
      tone="credit"
      icon="sparkles"
      label={credits.toLocaleString('en')}
      spokenLabel={commonStrings.credits(credits)}
      onPress={onPress}
    />
  );
}
