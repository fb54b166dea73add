import { StyleSheet } from 'react-native';
import { TEXT_LIMITS, causeName } from '../../../common/rules';
import { detailStrings as strings } from '../../../common/strings/profileDetails';
import { FormTextField } from '../../../components/forms/FormTextField';

/**
 * @param {object} props
 * @param {import('../../../common/forms/profile').ProfileControl} props.control
 * @param {import('../../../common/rules').CauseId} props.causeId
 * @param {string} [props.hint]
 */
export function CauseNoteField({ control, causeId, hint }) {
  return (
    <FormTextField
      control={control}
      name={`causeNotes.${causeId}`}
      label={strings.causeNote(causeName(causeId))}
      placeholder={strings.causeNotePlaceholder}
      hint={hint}
      limit={TEXT_LIMITS.causeNote}
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: 92 } });
