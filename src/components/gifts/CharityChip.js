import { CharityLogo } from './CharityLogo';
import { Chip, ChipRow } from '../buttons/Chip';

/** @param {{ charity: import('../../common/rules').CharitySummary, onPress?: () => void }} props */
export function CharityChip({ charity, onPress }) {
  const logo = <CharityLogo charity={charity} size={22} />;
  return (
    <ChipRow>
      <Chip label={charity.name} leading={logo} onPress={onPress} />
    </ChipRow>
  );
}
