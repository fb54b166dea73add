import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AGE_RANGE, DEFAULT_FILTERS, DISTANCE_RANGE_KM } from '../../common/rules';
import { discoverStrings } from '../../common/strings/discover';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { Checkbox } from '../../components/forms/Checkbox';
import { Banner } from '../../components/feedback/Banner';
import { Sheet } from '../../components/overlays/Sheet';
import { Slider } from '../../components/forms/Slider';
import { useDistanceText } from '../../components/people/useDistanceText';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { toFailure } from '../../utils/network/errors';

/** @import { Filters } from '../../common/rules' */

const strings = discoverStrings.filters;

/**
 * Mounted only while it is open, so that it starts from what is saved.
 * @param {{ saved: Filters, onClose: () => void }} props
 */
export function FilterSheet({ saved, onClose }) {
  const [changes, setChanges] = useState(/** @type {Partial<Filters>} */ ({}));
  const distanceText = useDistanceText();
  const [save, { isLoading, error }] = useUpdateProfileMutation();
  const { ageMin, ageMax, maxDistanceKm, verifiedOnly } = { ...saved, ...changes };
  const change = (/** @type {Partial<Filters>} */ more) =>
    setChanges((all) => ({ ...all, ...more }));

  async function apply() {
    const result = await save({ ageMin, ageMax, maxDistanceKm, verifiedOnly });
    if (!result.error) onClose();
  }

  const footer = (
    <>
      <Banner tone="error" message={error && toFailure(error).message} />
      <View style={styles.buttons}>
        <Button variant="secondary" label={strings.reset} onPress={() => change(DEFAULT_FILTERS)} />
        <Button label={strings.apply} busy={isLoading} onPress={apply} style={styles.apply} />
      </View>
    </>
  );

  return (
    <Sheet visible title={strings.title} onClose={onClose} footer={footer}>
      <Card>
        <Slider
          label={strings.distance}
          {...DISTANCE_RANGE_KM}
          value={maxDistanceKm}
          valueText={distanceText(maxDistanceKm)}
          onChange={(km) => change({ maxDistanceKm: km })}
        />
        {/* Each end of the range pushes the other along, so they cannot cross. */}
        <Slider
          label={strings.youngest}
          {...AGE_RANGE}
          value={ageMin}
          valueText={String(ageMin)}
          onChange={(age) => change({ ageMin: age, ageMax: Math.max(age, ageMax) })}
        />
        <Slider
          label={strings.oldest}
          {...AGE_RANGE}
          value={ageMax}
          valueText={String(ageMax)}
          onChange={(age) => change({ ageMax: age, ageMin: Math.min(age, ageMin) })}
        />
      </Card>
      <Card>
        <Checkbox
          label={strings.verifiedOnly}
          hint={strings.verifiedHint}
          value={verifiedOnly}
          onChange={(value) => change({ verifiedOnly: value })}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  apply: { flex: 1 },
});
