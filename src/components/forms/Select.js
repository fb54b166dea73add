import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { space, useTheme } from '../../common/theme';
import { Field, useFieldStyles } from './Field';
import { Icon } from '../basics/Icon';

/**
 * One of a few options, in the platform's own picker: a wheel on iOS and a menu elsewhere.
 * @template {string} Value
 * @param {import('./Field').FieldText & {
 *   options: readonly { value: Value, label: string }[],
 *   value: Value | '' | undefined,
 *   onChange: (value: Value) => void,
 * }} props
 */
export function Select({ options, value, onChange, ...text }) {
  const { colors } = useTheme();
  const field = useFieldStyles();
  const outline = [field.box, Boolean(text.error) && field.invalid];
  // A browser's menu draws its own outline; a phone's needs one around it.
  const isBrowser = Platform.OS === 'web';

  return (
    <Field {...text}>
      <View style={!isBrowser && [outline, styles.frame]}>
        <Picker
          aria-label={text.label}
          accessibilityLabel={text.label}
          mode="dropdown"
          selectedValue={value ?? ''}
          onValueChange={(chosen) => chosen && onChange(chosen)}
          dropdownIconColor={colors.textMuted}
          itemStyle={[field.value, styles.wheel]}
          style={[isBrowser && outline, field.value]}
        >
          {!value && <Picker.Item value="" label={commonStrings.choose} />}
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
        {isBrowser && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" size={18} color="textMuted" />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  arrow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: space.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  wheel: { height: 132 },
});
