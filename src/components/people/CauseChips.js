import { StyleSheet, View } from 'react-native';
import { causeName } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';
import { space } from '../../common/theme';
import { Chip, ChipRow } from '../buttons/Chip';

/** @import { CauseId } from '../../common/rules' */

/**
 * Someone's causes. Those that the viewer shares come first, with a heart. Any past `limit` are counted.
 * @param {{ causeIds: CauseId[], viewerCauseIds?: CauseId[], onPhoto?: boolean, limit?: number }} props
 */
export function CauseChips({ causeIds, viewerCauseIds = [], onPhoto, limit = Infinity }) {
  const shared = causeIds.filter((id) => viewerCauseIds.includes(id));
  const ordered = [...shared, ...causeIds.filter((id) => !shared.includes(id))];
  const rest = ordered.slice(limit);
  const plain = onPhoto ? 'onPhoto' : 'neutral';
  const chips = ordered
    .slice(0, limit)
    .map((id) =>
      shared.includes(id) ? (
        <Chip
          key={id}
          label={causeName(id)}
          spokenLabel={commonStrings.sharedCause(causeName(id))}
          icon="heart"
          tone={onPhoto ? 'strong' : 'accent'}
          small={onPhoto}
        />
      ) : (
        <Chip key={id} label={causeName(id)} tone={plain} small={onPhoto} />
      ),
    );
  if (rest.length === 0) return <ChipRow>{chips}</ChipRow>;
  return (
    <ChipRow>
      {chips.slice(0, -1)}
      {/* The count is never cut short, and never wraps onto a line of its own. */}
      <View style={styles.last}>
        {chips.at(-1)}
        <View>
          <Chip
            label={commonStrings.moreCauses(rest.length)}
            spokenLabel={rest.map(causeName).join(', ')}
            tone={plain}
            small={onPhoto}
          />
        </View>
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  last: { maxWidth: '100%', flexDirection: 'row', gap: space.sm },
});
