import { causeName } from '../common/rules';
import { commonStrings } from '../common/strings/common';
import { Chip, ChipRow } from './Chip';

/** @import { CauseId } from '../common/rules' */

/**
 * Someone's causes. Those that the viewer shares come first, with a heart.
 * @param {{ causeIds: CauseId[], viewerCauseIds?: CauseId[], onPhoto?: boolean }} props
 */
export function CauseChips({ causeIds, viewerCauseIds = [], onPhoto }) {
  const shared = causeIds.filter((id) => viewerCauseIds.includes(id));
  const others = causeIds.filter((id) => !shared.includes(id));
  return (
    <ChipRow>
      {shared.map((id) => (
        <Chip
          key={id}
          label={causeName(id)}
          spokenLabel={commonStrings.sharedCause(causeName(id))}
          icon="heart"
          tone={onPhoto ? 'strong' : 'accent'}
        />
      ))}
      {others.map((id) => (
        <Chip key={id} label={causeName(id)} tone={onPhoto ? 'onPhoto' : 'neutral'} />
      ))}
    </ChipRow>
  );
}
