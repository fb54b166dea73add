import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '../../../common/rules';
import { profileStrings } from '../../../common/strings/profile';
import { FormTextField } from '../../../components/forms/FormTextField';

/** @param {{ control: import('../../../common/forms/profile').ProfileControl }} props */
export function BioField({ control }) {
  return (
    <FormTextField
      control={control}
      name="bio"
      label={profileStrings.bio}
      placeholder={profileStrings.bioPlaceholder}
      limit={TEXT_LIMITS.bio}
      multiline
      style={styles.bio}
    />
  );
}

const styles = StyleSheet.create({ bio: { minHeight: 160, lineHeight: 23 } });
