import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { detailStrings } from '../../common/strings/profileDetails';
import { space } from '../../common/theme';
import { CauseNoteField } from '../shared/profile/CauseNoteField';
import { CausePicker } from '../shared/profile/CausePicker';

/**
 * The causes, with one line asked for under the first that was chosen.
 * @param {{ form: import('../../common/forms/profile').ProfileForm }} props
 */
export function CausesStep({ form: { control, getValues } }) {
  const [first] = useWatch({ control, name: 'causeIds' });
  return (
    <CausePicker
      control={control}
      below={(id) =>
        (id === first || Boolean(getValues(`causeNotes.${id}`))) && (
          <View style={styles.note}>
            <CauseNoteField control={control} causeId={id} hint={detailStrings.causeNoteHint} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ note: { paddingTop: space.xs, paddingBottom: space.md } });
