import { causeName } from '../../../common/rules';
import { profileDetailStrings } from '../../../common/strings/discover';
import { detailStrings as strings } from '../../../common/strings/profileDetails';
import { Text } from '../../../components/basics/Text';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { CharityChip } from '../../../components/gifts/CharityChip';
import { CauseChips } from '../../../components/people/CauseChips';
import { useGetCharitiesQuery } from '../../../redux/charities/charitiesApi';
import { StoryCard } from './StoryCard';

/** @import { Card, CauseId } from '../../../common/rules' */

/** @typedef {Pick<Card, 'causeIds' | 'causeNotes' | 'favouriteCharityId'>} Causes */

/**
 * Why each cause matters to someone, with those that the viewer shares first.
 * @param {{ card: Causes, viewerCauseIds: CauseId[], onQuote?: (causeId: CauseId) => void }} props
 */
export function CauseNoteCards({ card, viewerCauseIds, onQuote }) {
  const isShared = (/** @type {CauseId} */ id) => Number(viewerCauseIds.includes(id));
  // A card that an earlier release saved has no lines.
  const noted = card.causeIds.filter((id) => card.causeNotes?.[id]);
  return noted
    .sort((one, other) => isShared(other) - isShared(one))
    .map((id) => (
      <StoryCard key={id} title={strings.causeNote(causeName(id))}>
        <Text variant="heading">{card.causeNotes[id]}</Text>
        {onQuote && (
          <ChipRow>
            <Chip
              tone="accent"
              icon="gift-outline"
              label={strings.quote}
              spokenLabel={`${strings.quote}: ${causeName(id)}`}
              onPress={() => onQuote(id)}
            />
          </ChipRow>
        )}
      </StoryCard>
    ));
}

/** @param {{ card: Causes, viewerCauseIds: CauseId[] }} props */
export function CausesCard({ card: { causeIds, favouriteCharityId }, viewerCauseIds }) {
  const { data: charities } = useGetCharitiesQuery(undefined, { skip: !favouriteCharityId });
  const favourite = charities?.find(({ id }) => id === favouriteCharityId);
  const sharedCount = causeIds.filter((id) => viewerCauseIds.includes(id)).length;
  return (
    <StoryCard title={profileDetailStrings.causes}>
      {sharedCount > 0 && (
        <Text variant="heading">{profileDetailStrings.sharedCauses(sharedCount)}</Text>
      )}
      <CauseChips causeIds={causeIds} viewerCauseIds={viewerCauseIds} />
      {favourite && (
        <>
          <Text variant="label" color="textMuted" heading={3}>
            {strings.favourite}
          </Text>
          <CharityChip charity={favourite} />
        </>
      )}
    </StoryCard>
  );
}
